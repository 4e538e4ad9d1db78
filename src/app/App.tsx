import { type ReactElement, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '../runtime/Runtime';
import { useObservable } from '../ui/hooks/useObservable';
import { RuntimeContext } from '../ui/hooks/useRuntime';
import { ToastHost } from '../ui/overlays/ToastHost';
import { createAppTheme } from '../ui/theme/AppTheme';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { StoreGate } from './StoreGate';

export function App({ runtime }: { readonly runtime: Runtime }): ReactElement {
  const settings = useObservable(runtime.store.settings);
  const theme = useMemo(
    () => createAppTheme(settings.theme, settings.language === 'ar' ? 'arabic' : 'latin'),
    [settings.theme, settings.language],
  );
  return (
    <RuntimeContext value={runtime}>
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
    </RuntimeContext>
  );
}
