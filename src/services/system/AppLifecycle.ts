import type { Unsubscribe } from '../Unsubscribe';

export interface AppLifecycle {
  /** True while the app is visible, also behind a system prompt. */
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
