import type { Observer } from '../observer/model/Observer';

/** The place and the current time for which a view shows the sky. */
export interface SkyViewProps {
  readonly observer: Observer;
  readonly nowMs: number;
}
