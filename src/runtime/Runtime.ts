import type { MagneticField } from '../core/geodesy/magneticField';
import type { EventStream } from '../core/state/EventStream';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../core/state/Observable';
import type { Localization } from '../i18n/Localization';
import type { Connectivity, NetworkState } from '../services/network/Connectivity';
import type { Services } from '../services/Services';
import type { AppLifecycle } from '../services/system/lifecycle';
import { type AppStore, createAppStore } from '../store/AppStore';
import { BackgroundHolds } from './BackgroundHolds';
import { BackgroundMonitor } from './BackgroundMonitor';
import { DataDeletion } from './DataDeletion';
import {
  createDestinationRegistry,
  type DestinationRegistry,
} from './destinations/DestinationRegistry';
import type { ExportedFile } from './exportFile';
import { Feedback } from './Feedback';
import { GuidanceOutput } from './guidance/GuidanceOutput';
import { observeVoice } from './guidance/observeVoice';
import { observeLocalization } from './localization';
import { createSensorFusion, observeMotion, type SensorFusion } from './orientation/motion';
import { MotionSampler } from './orientation/MotionSampler';
import { type Heading, observeHeading } from './orientation/observeHeading';
import { PermissionTracker } from './PermissionTracker';
import { PhotoStorage } from './photos';
import { createStepStream, type UserStep } from './position/createStepStream';
import { MagneticFieldTracker } from './position/MagneticFieldTracker';
import { observeLocationAccess } from './position/PositionState';
import { PositionTracker } from './position/PositionTracker';
import { RideEndDetector } from './position/RideEndDetector';

function observeForeground(appLifecycle: AppLifecycle): Observable<boolean> {
  const isForeground = createObservable(appLifecycle.isForeground());
  appLifecycle.subscribeToForeground(isForeground.setValue);
  return isForeground;
}

/** Null until the system has reported a state. */
function observeNetwork(connectivity: Connectivity): Observable<NetworkState | null> {
  const network: MutableObservable<NetworkState | null> = createObservable<NetworkState | null>(
    null,
    () => connectivity.subscribeToState(network.setValue),
  );
  return network;
}

/** What every feature builds on. A sensor runs only while one of these has a listener. */
export interface Runtime extends SensorFusion {
  readonly services: Services;
  readonly store: AppStore;
  readonly localization: Observable<Localization>;
  readonly dataDeletion: DataDeletion;
  readonly destinations: DestinationRegistry;
  readonly feedback: Feedback;
  readonly guidanceOutput: GuidanceOutput;
  /** The file that the user is offered to save or share; see `exportFile`. */
  readonly pendingExport: MutableObservable<ExportedFile | null>;
  readonly permissions: PermissionTracker;
  readonly photos: PhotoStorage;
  readonly isForeground: Observable<boolean>;
  readonly background: BackgroundHolds;
  readonly backgroundMonitor: BackgroundMonitor;
  readonly network: Observable<NetworkState | null>;
  readonly motionSampler: MotionSampler;
  readonly isMoving: Observable<boolean>;
  readonly steps: EventStream<UserStep>;
  readonly position: PositionTracker;
  readonly rideEndDetector: RideEndDetector;
  readonly magneticField: Observable<MagneticField | null>;
  readonly heading: Observable<Heading | null>;
}

export function createSharedRuntime(services: Services): Runtime {
  const store = createAppStore(services);
  const permissions = new PermissionTracker(services);
  const localization = observeLocalization(store.settings, services);
  const feedback = new Feedback(services, store, localization);
  const isForeground = observeForeground(services.appLifecycle);
  const motionSampler = new MotionSampler(services.motionSensors, isForeground);
  const magneticFieldTracker = new MagneticFieldTracker(store, services);
  const magneticField = magneticFieldTracker.field;
  const { orientation, motionBatches } = createSensorFusion({
    motionSensors: services.motionSensors,
    motionSampler,
    magneticField,
    calibration: store.magnetometerCalibration,
  });
  const isMoving = observeMotion(motionSampler.accelerometerSamples);
  const steps = createStepStream({ motionBatches, magneticField, settings: store.settings });
  const position = new PositionTracker({
    services,
    settings: store.settings,
    access: observeLocationAccess(permissions.observeStatus('location'), services.locationProvider),
    isForeground,
    motionSamples: motionSampler.accelerometerSamples,
    isMoving,
    steps,
    magneticField: magneticFieldTracker,
  });
  const background = new BackgroundHolds({
    execution: services.backgroundExecution,
    localization,
    isForeground,
    permissions,
    ticker: services.ticker,
  });
  return {
    services,
    store,
    localization,
    dataDeletion: new DataDeletion({ services, store, feedback, localization }),
    destinations: createDestinationRegistry(localization),
    feedback,
    guidanceOutput: new GuidanceOutput({
      services,
      feedback,
      settings: store.settings,
      isForeground,
      voice: observeVoice(services.audioOutput, localization, isForeground),
    }),
    pendingExport: createObservable<ExportedFile | null>(null),
    permissions,
    photos: new PhotoStorage(store, services.fileStorage),
    isForeground,
    background,
    backgroundMonitor: new BackgroundMonitor({
      services,
      status: background.status,
      isForeground,
      localization,
    }),
    network: observeNetwork(services.connectivity),
    motionSampler,
    isMoving,
    steps,
    position,
    rideEndDetector: new RideEndDetector(position.currentFix, services.clock),
    magneticField,
    orientation,
    motionBatches,
    heading: observeHeading({ orientation, positionState: position.state, magneticField }),
  };
}
