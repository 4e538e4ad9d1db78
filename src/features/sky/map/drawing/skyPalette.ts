import { PALETTES } from '../../../../ui/theme/colors';

const DEFAULT_PALETTE = {
  zenith: '#02040B',
  lowSky: '#091530',
  horizon: '#1F4058',
  daylight: '#0A2140',
  twilight: '#C8702E',
  milkyWay: '#8E9FCB',
  ground: '#04080B',
  groundAtHorizon: '#09141B',
  horizonLine: '#6F97B0',
  figure: '#9DBDF0',
  deepSky: '#E9A8CB',
  satellite: '#DCE3E8',
  objectName: '#E4EAF2',
  constellationName: '#9DBDF0',
};

export type SkyPalette = Readonly<typeof DEFAULT_PALETTE>;

const NIGHT_PALETTE: SkyPalette = {
  zenith: '#000000',
  lowSky: '#000000',
  horizon: '#120000',
  daylight: '#0A0000',
  twilight: '#380000',
  milkyWay: '#8C0000',
  ground: '#000000',
  groundAtHorizon: '#000000',
  horizonLine: PALETTES.night.outline,
  figure: PALETTES.night.onSurfaceVariant,
  deepSky: PALETTES.night.onSurfaceVariant,
  satellite: PALETTES.night.onSurface,
  objectName: PALETTES.night.onSurface,
  constellationName: PALETTES.night.onSurfaceVariant,
};

export function selectSkyPalette(isNight: boolean): SkyPalette {
  return isNight ? NIGHT_PALETTE : DEFAULT_PALETTE;
}
