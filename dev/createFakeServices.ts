import type { Services } from '../src/services/Services';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeAugmentedReality } from './fakes/ar/fakeAugmentedReality';
import { createFakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeBackgroundExecution } from './fakes/fakeBackgroundExecution';
import { createFakeBarometer } from './fakes/fakeBarometer';
import { createFakeCamera } from './fakes/fakeCamera';
import { createFakeClipboard } from './fakes/fakeClipboard';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeConnectivity } from './fakes/fakeConnectivity';
import { createFakeCryptography } from './fakes/fakeCryptography';
import { createFakeDatabase } from './fakes/fakeDatabase';
import { createFakeDeviceLocale } from './fakes/fakeDeviceLocale';
import { createFakeDisplay } from './fakes/fakeDisplay';
import { createFakeFilePicker } from './fakes/fakeFilePicker';
import { createFakeFileStorage } from './fakes/fakeFileStorage';
import { createFakeHaptics } from './fakes/fakeHaptics';
import { createFakeImageDecoder } from './fakes/fakeImageDecoder';
import { createFakeIncomingLinks } from './fakes/fakeIncomingLinks';
import { createFakeLayoutDirection } from './fakes/fakeLayoutDirection';
import { createFakeLocationProvider } from './fakes/fakeLocationProvider';
import { createFakeMapRenderer } from './fakes/fakeMapRenderer';
import { createFakeMotionSensors } from './fakes/fakeMotionSensors';
import { createFakePermissions } from './fakes/fakePermissions';
import { createFakeRandomSource } from './fakes/fakeRandomSource';
import { createFakeRawGnss } from './fakes/fakeRawGnss';
import { createFakeSatelliteDownloader } from './fakes/fakeSatelliteDownloader';
import { createFakeScreenReader } from './fakes/fakeScreenReader';
import { createFakeScreenWakeLock } from './fakes/fakeScreenWakeLock';
import { createFakeSecretStorage } from './fakes/fakeSecretStorage';
import { createFakeShareSheet } from './fakes/fakeShareSheet';
import { createFakeTicker } from './fakes/fakeTicker';
import { createFakeWatchTransport } from './fakes/fakeWatchTransport';
import { createFakeLinkServices } from './fakes/link/fakeLinkServices';
import type { Simulator } from './simulator/Simulator';

/** Starts an app process on `simulator`. An earlier process is terminated; the disk is kept. */
export function createFakeServices(simulator: Simulator): Services {
  simulator.terminateApp();
  const fileStorage = createFakeFileStorage(simulator);
  return {
    ...createFakeLinkServices(simulator),
    appLifecycle: createFakeAppLifecycle(simulator),
    augmentedReality: createFakeAugmentedReality(simulator, fileStorage),
    backgroundExecution: createFakeBackgroundExecution(simulator),
    barometer: createFakeBarometer(simulator),
    camera: createFakeCamera(simulator),
    clipboard: createFakeClipboard(simulator),
    clock: createFakeClock(simulator),
    connectivity: createFakeConnectivity(simulator),
    cryptography: createFakeCryptography(),
    database: createFakeDatabase(simulator),
    deviceLocale: createFakeDeviceLocale(simulator),
    display: createFakeDisplay(simulator),
    filePicker: createFakeFilePicker(simulator, fileStorage),
    fileStorage,
    geocoder: createFakeGeocoder(simulator),
    haptics: createFakeHaptics(simulator),
    imageDecoder: createFakeImageDecoder(fileStorage),
    incomingLinks: createFakeIncomingLinks(simulator),
    layoutDirection: createFakeLayoutDirection(simulator),
    locationProvider: createFakeLocationProvider(simulator),
    mapRenderer: createFakeMapRenderer(simulator),
    motionSensors: createFakeMotionSensors(simulator),
    permissions: createFakePermissions(simulator),
    randomSource: createFakeRandomSource(simulator),
    rawGnss: createFakeRawGnss(simulator),
    satelliteDownloader: createFakeSatelliteDownloader(simulator),
    screenReader: createFakeScreenReader(simulator),
    screenWakeLock: createFakeScreenWakeLock(simulator),
    secretStorage: createFakeSecretStorage(simulator),
    shareSheet: createFakeShareSheet(simulator, fileStorage),
    ticker: createFakeTicker(simulator),
    watchTransport: createFakeWatchTransport(simulator),
  };
}
