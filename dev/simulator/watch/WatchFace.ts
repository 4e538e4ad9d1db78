import type { DistanceText, GuidanceState } from '../../../src/core/watch-protocol/messages';

export type FaceKind =
  | Exclude<GuidanceState, 'guiding'>
  | 'connecting'
  | 'noPhone'
  | 'noHeading'
  | 'unreliableCompass'
  | 'offCourse'
  | 'onCourse';

/** The content of the guidance screen. */
export interface WatchFace {
  readonly kind: FaceKind;
  readonly name: string;
  readonly distance: DistanceText | null;
  /** In [-180, 180), positive to the right. */
  readonly turnDeg: number | null;
  /** The phone's text, which replaces the watch's own text for `kind`. */
  readonly caption: string | null;
  /** Whole minutes since the last guidance message. */
  readonly ageMinutes: number;
}
