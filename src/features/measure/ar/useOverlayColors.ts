import { useAppTheme } from '../../../ui/theme/AppTheme';
import { type Palette, PALETTES } from '../../../ui/theme/colors';

/** Drawings on a camera image keep the dark palette in the light theme. */
export function useOverlayColors(): Palette {
  return useAppTheme().isNight ? PALETTES.night : PALETTES.dark;
}
