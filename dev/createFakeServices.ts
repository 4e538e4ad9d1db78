import type { Services } from '../src/services/Services';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeLinkServices } from './fakes/link/fakeLinkServices';
import { createFakeLocationProvider } from './fakes/location/fakeLocationProvider';
import { createFakeRawGnss } from './fakes/location/fakeRawGnss';
import { createFakeAugmentedReality } from './fakes/media/ar/fakeAugmentedReality';
import { createFakeCamera } from './fakes/media/camera/fakeCamera';
import { createFakeAudioOutput } from './fakes/media/fakeAudioOutput';
import { createFakeFilePicker } from './fakes/media/fakeFilePicker';
import { createFakeImageDecoder } from './fakes/media/fakeImageDecoder';
import { createFakeShareSheet } from './fakes/media/fakeShareSheet';
import { createFakeMapRenderer } from './fakes/media/map/fakeMapRenderer';
import { createFakeBluetooth } from './fakes/network/fakeBluetooth';
import { createFakeConnectivity } from './fakes/network/fakeConnectivity';
import { createFakeEphemerisDownloader } from './fakes/network/fakeEphemerisDownloader';
import { createFakeSatelliteDownloader } from './fakes/network/fakeSatelliteDownloader';
import { createFakeTileDownloader } from './fakes/network/fakeTileDownloader';
import { createFakeBarometer } from './fakes/sensors/fakeBarometer';
import { createFakeMotionSensors } from './fakes/sensors/fakeMotionSensors';
import { createFakeCryptography, createFakeRandomSource } from './fakes/storage/fakeCryptography';
import { createFakeDatabase } from './fakes/storage/fakeDatabase';
import { createFakeFileStorage } from './fakes/storage/fakeFileStorage';
import { createFakeSecretStorage } from './fakes/storage/fakeSecretStorage';
import { createFakeAppLifecycle } from './fakes/system/fakeAppLifecycle';
import { createFakeBackgroundExecution } from './fakes/system/fakeBackgroundExecution';
import { createFakeClipboard } from './fakes/system/fakeClipboard';
import { createFakeHaptics } from './fakes/system/fakeHaptics';
import { createFakeIncomingLinks } from './fakes/system/fakeIncomingLinks';
import { createFakeIncomingRequests } from './fakes/system/fakeIncomingRequests';
import { createFakeDeviceLocale, createFakeLayoutDirection } from './fakes/system/fakeLocale';
import { createFakeNotifications } from './fakes/system/fakeNotifications';
import { createFakePermissions } from './fakes/system/fakePermissions';
import {
  createFakeDisplay,
  createFakeScreenReader,
  createFakeScreenWakeLock,
} from './fakes/system/fakeScreen';
import { createFakeClock, createFakeTicker } from './fakes/system/fakeTime';
import { createFakeWatchTransport } from './fakes/watch/fakeWatchTransport';
import type { Simulator } from './simulator/Simulator';

/** Starts an app process on `simulator`. An earlier process is terminated; the disk is kept. */
export function createFakeServices(simulator: Simulator): Services {
  simulator.terminateApp();
  const fileStorage = createFakeFileStorage(simulator);
  return {
    ...createFakeLinkServices(simulator),
    appLifecycle: createFakeAppLifecycle(simulator),
    audioOutput: createFakeAudioOutput(simulator),
    augmentedReality: createFakeAugmentedReality(simulator, fileStorage),
    backgroundExecution: createFakeBackgroundExecution(simulator),
    barometer: createFakeBarometer(simulator),
    bluetooth: createFakeBluetooth(simulator),
    camera: createFakeCamera(simulator),
    clipboard: createFakeClipboard(simulator),
    clock: createFakeClock(simulator),
    connectivity: createFakeConnectivity(simulator),
    cryptography: createFakeCryptography(),
    database: createFakeDatabase(simulator),
    deviceLocale: createFakeDeviceLocale(simulator),
    display: createFakeDisplay(simulator),
    ephemerisDownloader: createFakeEphemerisDownloader(simulator),
    filePicker: createFakeFilePicker(simulator, fileStorage),
    fileStorage,
    geocoder: createFakeGeocoder(simulator),
    haptics: createFakeHaptics(simulator),
    imageDecoder: createFakeImageDecoder(fileStorage),
    incomingLinks: createFakeIncomingLinks(simulator),
    incomingRequests: createFakeIncomingRequests(simulator, fileStorage),
    layoutDirection: createFakeLayoutDirection(simulator),
    locationProvider: createFakeLocationProvider(simulator),
    mapRenderer: createFakeMapRenderer(simulator),
    motionSensors: createFakeMotionSensors(simulator),
    notifications: createFakeNotifications(simulator),
    permissions: createFakePermissions(simulator),
    randomSource: createFakeRandomSource(simulator),
    rawGnss: createFakeRawGnss(simulator),
    satelliteDownloader: createFakeSatelliteDownloader(simulator),
    screenReader: createFakeScreenReader(simulator),
    screenWakeLock: createFakeScreenWakeLock(simulator),
    secretStorage: createFakeSecretStorage(simulator),
    shareSheet: createFakeShareSheet(simulator, fileStorage),
    ticker: createFakeTicker(simulator),
    tileDownloader: createFakeTileDownloader(simulator),
    watchTransport: createFakeWatchTransport(simulator),
  };
}
