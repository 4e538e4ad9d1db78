import type { DisplayMetrics } from '../core/measure/rulerScale';

export interface Display {
  /** Describes the whole display, system bars included, at its current scaling. */
  getMetrics(): DisplayMetrics;
}
