import type { AppLifecycle } from './AppLifecycle';
import type { AugmentedReality } from './AugmentedReality';
import type { Camera } from './Camera';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { Database } from './Database';
import type { DeviceLocale } from './DeviceLocale';
import type { Display } from './Display';
import type { FilePicker } from './FilePicker';
import type { FileStorage } from './FileStorage';
import type { Geocoder } from './Geocoder';
import type { Haptics } from './Haptics';
import type { ImageDecoder } from './ImageDecoder';
import type { IncomingLinks } from './IncomingLinks';
import type { LayoutDirection } from './LayoutDirection';
import type { LocationProvider } from './LocationProvider';
import type { MapRenderer } from './MapRenderer';
import type { MotionSensors } from './MotionSensors';
import type { Permissions } from './Permissions';
import type { RandomSource } from './RandomSource';
import type { ScreenReader } from './ScreenReader';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { ShareSheet } from './ShareSheet';
import type { Ticker } from './Ticker';

/** Every device and network capability. An entry point creates the object and passes it in. */
export interface Services {
  readonly appLifecycle: AppLifecycle;
  readonly augmentedReality: AugmentedReality;
  readonly camera: Camera;
  readonly clipboard: Clipboard;
  readonly clock: Clock;
  readonly connectivity: Connectivity;
  readonly database: Database;
  readonly deviceLocale: DeviceLocale;
  readonly display: Display;
  readonly filePicker: FilePicker;
  readonly fileStorage: FileStorage;
  /** Null in a build that has no geocoder address. */
  readonly geocoder: Geocoder | null;
  readonly haptics: Haptics;
  readonly imageDecoder: ImageDecoder;
  readonly incomingLinks: IncomingLinks;
  readonly layoutDirection: LayoutDirection;
  readonly locationProvider: LocationProvider;
  readonly mapRenderer: MapRenderer;
  readonly motionSensors: MotionSensors;
  readonly permissions: Permissions;
  readonly randomSource: RandomSource;
  readonly screenReader: ScreenReader;
  readonly screenWakeLock: ScreenWakeLock;
  readonly shareSheet: ShareSheet;
  readonly ticker: Ticker;
}
