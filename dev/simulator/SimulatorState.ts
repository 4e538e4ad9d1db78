import { DEFAULT_CAMERA_STATE } from './state/cameraState';
import { DEFAULT_DEVICE_STATE } from './state/deviceState';
import { DEFAULT_GNSS_STATE } from './state/gnssState';
import { DEFAULT_LINK_STATE } from './state/linkState';
import { DEFAULT_LOCATION_STATE } from './state/locationState';
import { DEFAULT_MAP_STATE } from './state/mapState';
import { DEFAULT_MEASURE_STATE } from './state/measureState';
import { DEFAULT_MOTION_STATE } from './state/motionState';
import { DEFAULT_PERMISSION_STATE } from './state/permissionState';
import { DEFAULT_REALISM_STATE } from './state/realismState';
import { DEFAULT_SKY_STATE } from './state/skyState';
import { DEFAULT_TARGET_SOURCE_STATE } from './state/targetSourceState';
import { DEFAULT_TRACK_STATE } from './state/trackState';
import { DEFAULT_WATCH_STATE } from './state/watchState';

/** One entry per file of `state/`. Keys are unique across files, and values are JSON. */
export const DEFAULT_SIMULATOR_STATE = {
  ...DEFAULT_CAMERA_STATE,
  ...DEFAULT_DEVICE_STATE,
  ...DEFAULT_GNSS_STATE,
  ...DEFAULT_LINK_STATE,
  ...DEFAULT_LOCATION_STATE,
  ...DEFAULT_MAP_STATE,
  ...DEFAULT_MEASURE_STATE,
  ...DEFAULT_MOTION_STATE,
  ...DEFAULT_PERMISSION_STATE,
  ...DEFAULT_REALISM_STATE,
  ...DEFAULT_SKY_STATE,
  ...DEFAULT_TARGET_SOURCE_STATE,
  ...DEFAULT_TRACK_STATE,
  ...DEFAULT_WATCH_STATE,
};

export type SimulatorState = Readonly<typeof DEFAULT_SIMULATOR_STATE>;
