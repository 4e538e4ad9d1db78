import { type ReactElement, useEffect, useMemo } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '../ui/components/DoubleTapGuard';
import { useObservable } from '../ui/hooks/useObservable';
import { createAppTheme } from '../ui/theme/AppTheme';
import type { AppRuntime } from './createRuntime';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { StoreGate } from './StoreGate';

const COLOR_SCHEMES = { system: 'auto', dark: 'dark', light: 'light', night: 'dark' } as const;

export function App({ runtime }: { readonly runtime: AppRuntime }): ReactElement {
  const settings = useObservable(runtime.store.settings);
  // Android starts with a dark override (MainApplication.kt), which hides the phone's own scheme.
  useEffect(() => Appearance.setColorScheme(COLOR_SCHEMES[settings.theme]), [settings.theme]);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = settings.theme === 'system' ? systemThemeName : settings.theme;
  const theme = useMemo(
    () => createAppTheme(themeName, settings.language === 'ar' ? 'arabic' : 'latin'),
    [themeName, settings.language],
  );
  return (
    <RuntimeProvider runtime={runtime}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={theme}>
            <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
            <DoubleTapGuard>
              <ErrorBoundary>
                <StoreGate>
                  <RootNavigator />
                </StoreGate>
              </ErrorBoundary>
            </DoubleTapGuard>
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
