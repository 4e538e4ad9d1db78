import type { ReactNode } from 'react';

/** Anything that has a pin on the dial. */
export interface DialItem {
  readonly id: string;
  /** Clockwise from true north. */
  readonly bearingDeg: number;
  readonly distanceM: number;
  /** A square of `PIN_SIZE`. */
  readonly badge: ReactNode;
  /** Of the leader line and the dot. */
  readonly color: string;
  /** The short text beside the badge, such as the distance. */
  readonly label: string;
  readonly accessibilityLabel: string;
  /** Mutes `label`. */
  readonly isStale: boolean;
}
