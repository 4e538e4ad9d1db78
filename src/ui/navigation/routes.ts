import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { MapCamera } from '../../core/map/viewport';
import type { PickedPhoto } from '../../runtime/pickPhoto';
import type { PickedFile } from '../../services/media/fileExchange';
import type { IncomingFile } from '../../services/system/IncomingRequests';
import type { MapDownload } from '../../store/offlineMaps';

/** `file` comes from another app. Without it, the user picks one. */
type ImportParams = { file: PickedFile } | undefined;

export type TabRoutes = {
  Compass: undefined;
  Targets: undefined;
  Track: undefined;
  Sky: undefined;
  Tools: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  /** Also available during onboarding, which defers most files. */
  OpenFile: IncomingFile | { deferredPath: string };
  /** `requestTimestampMs` is the monotonic time of the quick action. */
  MarkHere: { requestTimestampMs: number };

  Calibration: undefined;
  Navigate: { destinationId: string };

  /** `text` is any location text, such as a `geo:` link. `originTargetId` is for a projection. */
  AddTarget:
    | {
        tab?: 'library' | 'projection';
        text?: string;
        photo?: PickedPhoto;
        originTargetId?: string;
      }
    | undefined;
  Collections: undefined;
  EditTarget: { targetId: string };
  ImportTargets: ImportParams;
  TargetDetail: { targetId: string };
  TargetMap: { targetId: string };

  TrackDetail: { trackId: string };
  TrackMap: { trackId: string };

  Satellites: undefined;
  SkySearch: { kind?: 'star' | 'deepSky' | 'satellite' } | undefined;
  SkyObject: { objectId: string };
  SkyMap: { objectId?: string; unixTimeMs?: number } | undefined;
  Qibla: undefined;
  CameraOverlay: { destinationId?: string } | undefined;

  Link: undefined;
  /** `name` is the user's validated name in the session. */
  ScanInvitation: { name: string };

  /** `offlineMapId` opens the map on that area instead of the user's position. */
  Map: { offlineMapId?: string } | undefined;
  /** The user frames an area, starting at `camera`, unless `preset` gives a route or a map to update. */
  DownloadMap:
    | { camera?: MapCamera; preset?: Pick<MapDownload, 'name' | 'area' | 'replacedMapId'> }
    | undefined;
  OfflineMaps: ImportParams;
  TripPreparation: undefined;

  Measure: undefined;
  MeasurementDetail: { measurementId: string };
  MeasurementHistory: undefined;
  RulerCalibration: undefined;

  PrecisePosition: undefined;
  Corrections: undefined;
  Receiver: undefined;
  ExternalReceiver: undefined;
  /** With `collectionId`, the point joins that collection and the screen returns to its boundary. */
  AveragePoint: { collectionId: string } | undefined;
  Boundary: { collectionId: string } | { trackId: string };
  StakeOut: { targetId: string };
  Settings: undefined;
  SaveBackup: undefined;
  /** Also available during onboarding. */
  RestoreBackup: ImportParams;
  About: undefined;
  Licenses: undefined;
  Privacy: undefined;
  Watch: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

/** A feature opens another feature's screen by its route name. */
export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
