import type { BodyId } from '../../../core/astronomy/SkyObject';
import { useAppTheme } from '../../../ui/theme/AppTheme';

/** The ground of every sky drawing, in the light theme too. */
export const NIGHT_SKY_COLOR = '#070C1A';
export const MOON_SHADOW_COLOR = '#2B3135';
export const STARLIGHT_COLOR = '#FFFFFF';

export const BODY_COLORS: Readonly<Record<BodyId | 'earth', string>> = {
  sun: '#FFD98A',
  moon: '#E6E4DC',
  mercury: '#B9B2A8',
  venus: '#F6E3B4',
  earth: '#5CEBBB',
  mars: '#E8875A',
  jupiter: '#EFD9B4',
  saturn: '#EBD5A0',
  uranus: '#A5DEE5',
  neptune: '#7C9CF5',
};

/** Each colour applies up to its B−V index. */
const STAR_COLORS = [
  { maximumIndex: 0.1, color: '#B5CCFF' },
  { maximumIndex: 0.5, color: '#EEF1FF' },
  { maximumIndex: 1.1, color: '#FFE9B8' },
];
const RED_STAR_COLOR = '#FFB57A';

/** Maps a `#RRGGBB` colour of a drawing to the colour that the current theme shows. */
export type SceneColorMapper = (color: string) => string;

export function selectStarColor(colorIndex: number): string {
  return (
    STAR_COLORS.find(({ maximumIndex }) => colorIndex <= maximumIndex)?.color ?? RED_STAR_COLOR
  );
}

function convertToNightRed(color: string): string {
  const [red, green, blue] = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  const luma = 0.3 * red + 0.59 * green + 0.11 * blue;
  return `rgb(${Math.round(luma * 0.9)}, ${Math.round(luma * 0.08)}, ${Math.round(luma * 0.04)})`;
}

function keepColor(color: string): string {
  return color;
}

/** The night theme turns every colour into a red of the same brightness. */
export function useSceneColor(): SceneColorMapper {
  return useAppTheme().isNight ? convertToNightRed : keepColor;
}
