import type { AppState } from 'react-native';

import type { AppLifecycle } from '../../services/system/lifecycle';
import type { Spec } from '../specs/NativeAppVisibilityAndroid';
import { subscribeToEvent } from '../subscribeToEvent';

/** `AppState` is unsuitable on Android: it reports `background` behind a permission prompt. */
export function createAndroidAppLifecycle(nativeModule: Spec): AppLifecycle {
  return {
    isForeground: () => nativeModule.isVisible(),

    subscribeToForeground: (listener) =>
      subscribeToEvent(nativeModule.onVisibilityChange, ({ isVisible }) => listener(isVisible)),
  };
}

/** The state `inactive`, behind a system prompt or the app switcher, counts as foreground. */
export function createIosAppLifecycle(
  appState: Pick<typeof AppState, 'addEventListener' | 'currentState'>,
): AppLifecycle {
  return {
    isForeground: () => appState.currentState !== 'background',

    subscribeToForeground: (listener) => {
      let wasForeground = appState.currentState !== 'background';
      const subscription = appState.addEventListener('change', (state) => {
        const isForeground = state !== 'background';
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
