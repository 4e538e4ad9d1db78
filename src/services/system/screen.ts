import type { DisplayMetrics } from '../../core/measure/rulerScale';

export interface Display {
  /** Describes the whole display, system bars included, at its current scaling. */
  getMetrics(): DisplayMetrics;
}

export interface ScreenReader {
  isRunning(): boolean;
  /** Has no effect while no screen reader is running. */
  announceText(text: string): void;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until every caller has invoked the release function that it received. */
  acquireLock(): () => void;
}
