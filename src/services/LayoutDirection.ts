export interface LayoutDirection {
  /** The direction that the running app was started with. */
  isRightToLeft(): boolean;
  /** Stores the direction and restarts the app, because React Native reads it only at startup. */
  restartWithDirection(isRightToLeft: boolean): void;
}
