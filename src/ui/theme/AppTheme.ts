import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import type { ThemeName } from '../../store/settings';
import type { TargetColour } from '../../store/targets';
import { type Palette, PALETTES, TARGET_PALETTES } from './colors';
import { getFontFamily, type Script } from './typography';

export type AppTheme = MD3Theme & {
  readonly name: ThemeName;
  /** The night theme draws outlines in place of bright fills. */
  readonly isNight: boolean;
  readonly script: Script;
  readonly colors: Palette;
  readonly targetColors: Readonly<Record<TargetColour, string>>;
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
      inversePrimary: palette.primary,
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

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
