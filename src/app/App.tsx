import { type ReactElement, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useObservable } from '../ui/hooks/useObservable';
import { ToastHost } from '../ui/overlays/ToastHost';
import { createAppTheme } from '../ui/theme/AppTheme';
import type { AppRuntime } from './createRuntime';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { StoreGate } from './StoreGate';

export function App({ runtime }: { readonly runtime: AppRuntime }): ReactElement {
  const settings = useObservable(runtime.store.settings);
  const theme = useMemo(
    () => createAppTheme(settings.theme, settings.language === 'ar' ? 'arabic' : 'latin'),
    [settings.theme, settings.language],
  );
  return (
    <RuntimeProvider runtime={runtime}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={theme}>
            <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary>
              <StoreGate>
                <RootNavigator />
                <ToastHost />
              </StoreGate>
            </ErrorBoundary>
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
