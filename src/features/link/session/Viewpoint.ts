import type { SharedValue } from 'react-native-reanimated';

import type { PositionState } from '../../../runtime/position/PositionState';

/** Where the user is and faces. All rows share one subscription to it. */
export interface Viewpoint {
  readonly positionState: PositionState;
  readonly trueHeadingDeg: SharedValue<number> | null;
}
