import { useAppTheme } from '../../../ui/theme/AppTheme';

/** Maps a `#RRGGBB` colour of a drawing to the colour that the current theme shows. */
export type SceneColorMapper = (color: string) => string;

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
