import type { MapPalette } from '../../../core/map/createStreetLayers';
import type { ThemeName } from '../../../store/settings';
import { type Palette, PALETTES } from '../../../ui/theme/colors';

function pickThemeColors(
  palette: Palette,
): Pick<MapPalette, 'background' | 'grid' | 'label' | 'placeLabel'> {
  return {
    background: palette.background,
    grid: palette.outlineVariant,
    label: palette.onSurfaceVariant,
    placeLabel: palette.onSurface,
  };
}

export const MAP_PALETTES: Record<ThemeName, MapPalette> = {
  dark: {
    ...pickThemeColors(PALETTES.dark),
    land: '#15191B',
    water: '#122A3F',
    vegetation: '#152A1E',
    building: '#1F2528',
    path: '#454E54',
    minorRoad: '#2E353A',
    majorRoad: '#434C52',
    border: '#566066',
    waterLabel: '#8FB0D0',
  },
  light: {
    ...pickThemeColors(PALETTES.light),
    land: '#E9EEEC',
    water: '#B5D5EC',
    vegetation: '#C9E4CC',
    building: '#D8DFDC',
    path: '#9FAAA8',
    minorRoad: '#FFFFFF',
    majorRoad: '#FFF6DA',
    border: '#8B9699',
    waterLabel: '#24537A',
  },
  night: {
    ...pickThemeColors(PALETTES.night),
    land: '#160000',
    water: '#000000',
    vegetation: '#1E0000',
    building: '#260000',
    path: '#560000',
    minorRoad: '#3C0000',
    majorRoad: '#5A0000',
    border: '#7A0000',
    waterLabel: PALETTES.night.onSurfaceVariant,
  },
};
