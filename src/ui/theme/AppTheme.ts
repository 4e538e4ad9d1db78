import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import type { DestinationColour } from '../../runtime/destinations/Destination';
import type { ThemeName } from '../../store/settings';
import { type Palette, PALETTES, TARGET_PALETTES } from './colors';
import { getFontFamily, type Script } from './typography';

export type AppTheme = MD3Theme & {
  readonly name: ThemeName;
  /** The night theme draws outlines in place of bright fills. */
  readonly isNight: boolean;
  readonly script: Script;
  readonly colors: Palette;
  readonly targetColors: Readonly<Record<DestinationColour, string>>;
};

export function createAppTheme(name: ThemeName, script: Script): AppTheme {
  const baseTheme = name === 'light' ? MD3LightTheme : MD3DarkTheme;
  const palette = PALETTES[name];
  const { surface } = palette;
  return {
    ...baseTheme,
    name,
    isNight: name === 'night',
    script,
    targetColors: TARGET_PALETTES[name],
    fonts: configureFonts({
      config: { fontFamily: getFontFamily(script, 400), fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      onError: palette.background,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      backdrop: name === 'light' ? '#00000073' : '#000000B3',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export interface PinColors {
  readonly fill: string;
  readonly outline: string;
  readonly glyph: string;
}

/**
 * A pin has the same bright fill in the dark and light themes, because a darker orange or yellow
 * reads as brown. In the light theme its outline provides the contrast. Null gives a neutral pin.
 */
export function getPinColors(colour: DestinationColour | null, theme: AppTheme): PinColors {
  const { background, onSurface } = theme.colors;
  if (theme.isNight) {
    return { fill: background, outline: onSurface, glyph: onSurface };
  }
  if (colour === null) {
    return { fill: onSurface, outline: onSurface, glyph: background };
  }
  const fill = TARGET_PALETTES.dark[colour];
  return { fill, outline: theme.dark ? fill : onSurface, glyph: PALETTES.dark.background };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
