export interface LocalNotification {
  /** A notification replaces the previous one that has the same `tag`, and alerts again. */
  readonly tag: string;
  readonly title: string;
  readonly text: string;
}

/** Alerts with sound that reach a locked phone. A tap opens the app. */
export interface Notifications {
  /** Has no effect without the `notifications` permission, or on iOS while the app is visible. */
  showNotification(notification: LocalNotification): void;
  /** An unknown `tag` is not an error. */
  removeNotification(tag: string): void;
}
