import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useIsScreenActive } from '../hooks/screenActivity';
import { createAppTheme, useAppTheme } from './AppTheme';

interface DarkThemeScopeProps extends PropsWithChildren {
  /** False for a part of a screen, which leaves the status bar unchanged. */
  readonly isFullScreen?: boolean;
}

/** Keeps a sky or camera view dark in the light theme. The night theme stays red. */
export function DarkThemeScope({
  isFullScreen = true,
  children,
}: DarkThemeScopeProps): ReactElement {
  const theme = useAppTheme();
  const isScreenActive = useIsScreenActive();
  const darkTheme = useMemo(
    () => (theme.dark ? theme : createAppTheme('dark', theme.script)),
    [theme],
  );
  return (
    <ThemeProvider theme={darkTheme}>
      {isFullScreen && isScreenActive && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeProvider>
  );
}
