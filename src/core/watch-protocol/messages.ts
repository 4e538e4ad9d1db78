import type { CourseTolerance } from '../guidance/onCourse';
import type { Language } from '../locale/Language';

/** A destination as the watch lists it. It has no coordinates. */
export interface WatchEntry {
  readonly id: string;
  readonly name: string;
  readonly colour: string;
  /** With null or an unknown name, the watch shows the first letter of `name`. */
  readonly icon: string | null;
}

/** What the watch persists. */
export interface WatchList {
  /** A hash of `language` and `entries`. */
  readonly revision: string;
  readonly language: Language;
  readonly entries: readonly WatchEntry[];
}

export interface ListPage extends WatchList {
  readonly type: 'list';
  readonly pageIndex: number;
  readonly pageCount: number;
}

export interface DistanceText {
  readonly value: string;
  readonly unit: string;
  readonly spokenText: string;
}

interface WatchReading {
  readonly distance: DistanceText | null;
  readonly trueBearingDeg: number | null;
}

/** What the watch needs to turn a true bearing into an arrow. */
export interface HeadingReference {
  /** Positive east. */
  readonly declinationDeg: number;
  /** The true direction of travel. Null below walking speed. */
  readonly courseDeg: number | null;
}

export interface WatchRow extends WatchReading {
  readonly entry: WatchEntry;
}

/** The rows that precede the rest of the persisted list. */
export interface Overview {
  readonly type: 'overview';
  readonly rows: readonly WatchRow[];
  readonly reference: HeadingReference;
}

/** `approximate`: the arrow is a hint, which the watch never confirms as the course. */
export type GuidanceState =
  'guiding' | 'approximate' | 'arrived' | 'noPosition' | 'openPhone' | 'unavailable';

export interface DestinationReading extends WatchReading {
  readonly state: GuidanceState;
  /** Replaces the watch's own line below the distance. */
  readonly caption: string | null;
}

export interface WatchGuidance extends DestinationReading {
  readonly type: 'guidance';
  readonly destinationId: string;
  readonly name: string;
  readonly reference: HeadingReference;
  readonly tolerance: CourseTolerance;
  readonly playsHaptics: boolean;
}

/** docs/formats/watch-protocol.md describes each message. */
export type PhoneMessage =
  | { readonly type: 'probe' }
  | { readonly type: 'show'; readonly destinationId: string | null }
  | ListPage
  | Overview
  | WatchGuidance;

/** The only message that a watch sends. It is complete, so a lost one needs no retransmission. */
export interface WatchStatus {
  /** Acknowledges the persisted list. Null before the first one. */
  readonly revision: string | null;
  /** The destination that the watch follows. Null on the list. */
  readonly destinationId: string | null;
  /** False in ambient mode and while the watch app is not visible. */
  readonly isActive: boolean;
}
