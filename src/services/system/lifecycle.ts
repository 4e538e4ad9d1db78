import type { Unsubscribe } from '../Unsubscribe';

export interface AppLifecycle {
  /** True while the app is visible, also behind a system prompt. */
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Selects the Android foreground service type that is added to `location`. */
export type BackgroundPurpose = 'step_counting' | 'device_connection';

/** Android shows it while the app runs in the background. iOS shows its location indicator. */
export interface BackgroundNotification {
  readonly title: string;
  readonly text: string;
}

export interface BackgroundRequest extends BackgroundNotification {
  readonly purposes: readonly BackgroundPurpose[];
  /** The label of the notification's button, if it has one. */
  readonly actionLabel?: string;
}

/**
 * An Android setting that defeats background execution. iOS has none.
 * - `battery_saver`: Battery Saver stops or throttles location while the screen is off.
 * - `background_restricted`: the app's battery use is restricted, so its service gets stopped.
 */
export type BackgroundRestriction = 'battery_saver' | 'background_restricted';

/** Keeps sensors, fixes, sockets and `Ticker` running while the app is not visible. */
export interface BackgroundExecution {
  /**
   * Starts the execution or replaces its request. Rejects if the system refuses, as it does while
   * the app is not visible or lacks the permissions.
   */
  startExecution(request: BackgroundRequest): Promise<void>;
  stopExecution(): void;
  /** Calls `listener` when the user presses the notification's button. */
  subscribeToAction(listener: () => void): Unsubscribe;
  /** Calls `listener` when the system ends the execution, and not for `stopExecution`. */
  subscribeToInterruption(listener: () => void): Unsubscribe;
  getRestriction(): BackgroundRestriction | null;
  /** Calls `listener` when Battery Saver is switched. The other restriction has no event. */
  subscribeToBatterySaver(listener: () => void): Unsubscribe;
  /** Opens the system screen on which the user can remove `restriction`. */
  openSettings(restriction: BackgroundRestriction): Promise<void>;
}

/** The `geo:` links that other apps open with this one. */
export interface IncomingLinks {
  /** Calls `listener` with the link that launched the app, if any, and with each later link. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}
