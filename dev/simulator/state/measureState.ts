import type { Vector3 } from '../../../src/core/math/vector3';
import type { ArTrackingState } from '../../../src/core/measure/ArFrame';
import type { DisplayMetrics } from '../../../src/core/measure/rulerScale';
import type { ArAvailability } from '../../../src/services/media/AugmentedReality';

export interface MeasureState {
  readonly arAvailability: ArAvailability;
  /** ARCore needs a privacy notice; ARKit does not. The app reads it at startup. */
  readonly usesArCore: boolean;
  readonly arTrackingState: ArTrackingState;
  /** A running AR session reports an error. */
  readonly hasArSessionFault: boolean;
  /** Added to every world coordinate. A change simulates the jump of a relocalisation. */
  readonly arWorldOffsetM: Vector3;
  readonly displayMetrics: DisplayMetrics;
}

export const DEFAULT_MEASURE_STATE: MeasureState = {
  arAvailability: 'available',
  usesArCore: false,
  arTrackingState: 'tracking',
  hasArSessionFault: false,
  arWorldOffsetM: { x: 0, y: 0, z: 0 },
  displayMetrics: { widthPx: 1170, heightPx: 2532, pxPerDp: 3, reportedPxPerInch: 460 },
};
