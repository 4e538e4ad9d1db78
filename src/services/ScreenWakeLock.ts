export interface ScreenWakeLock {
  /** Keeps the screen on until every caller has invoked the release function that it received. */
  acquireLock(): () => void;
}
