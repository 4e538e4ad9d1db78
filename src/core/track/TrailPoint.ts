import type { PlaneVector } from '../math/planeVector';

/** Satellites alone, satellites with dead reckoning, or dead reckoning alone. */
export const POSITION_SOURCES = ['gnss', 'fused', 'dr'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

/** `eastM` and `northM` are in the trail frame, which trailFrame.ts defines. */
export interface TrailPoint extends PlaneVector {
  /** Null for an imported point without a time. */
  readonly unixTimeMs: number | null;
  /** Height above the start. */
  readonly heightM: number | null;
  /** Radius of 68% confidence. It is relative to the start while the track has no origin. */
  readonly accuracyM: number;
  readonly source: PositionSource;
  /** The way from the previous point was not recorded. */
  readonly isAfterGap: boolean;
}
