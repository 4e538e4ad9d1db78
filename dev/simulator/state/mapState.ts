import type { OnlineMapSource } from '../../../src/core/map/style/createMapStyle';
import { BUILD_CONFIGURATION } from '../../../src/native/buildConfiguration';

export interface MapState {
  /** Whether the preview may contact `onlineMapSource`. The app reads both when it starts. */
  readonly isMapOnline: boolean;
  readonly onlineMapSource: OnlineMapSource | null;
  /** A map that is opened fails to load. */
  readonly isMapLoadFailing: boolean;
}

export const DEFAULT_MAP_STATE: MapState = {
  isMapOnline: false,
  onlineMapSource: BUILD_CONFIGURATION.onlineMap,
  isMapLoadFailing: false,
};
