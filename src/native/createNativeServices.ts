import * as fileSystem from '@dr.pogodin/react-native-fs';
import { open as openConnection } from '@op-engineering/op-sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import * as netInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import {
  AccessibilityInfo,
  AppState,
  Dimensions,
  I18nManager,
  Linking,
  PermissionsAndroid,
  Platform,
  Vibration,
} from 'react-native';
import BleManager from 'react-native-ble-manager';
import hapticFeedback from 'react-native-haptic-feedback';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import * as nfcLibrary from 'react-native-nfc-manager';
import { Images } from 'react-native-nitro-image';
import * as permissionLibrary from 'react-native-permissions';
import * as base64 from 'react-native-quick-base64';
import { createCipheriv, createDecipheriv, randomBytes, scrypt } from 'react-native-quick-crypto';
import Restart from 'react-native-restart';
import Share from 'react-native-share';
import * as watchConnectivity from 'react-native-watch-connectivity';
import Zeroconf from 'react-native-zeroconf';

import type { Services } from '../services/Services';
import { BUILD_CONFIGURATION } from './buildConfiguration';
import { createNfc } from './link/createNfc';
import { createPeerDiscovery } from './link/createPeerDiscovery';
import { createTcpServer } from './link/createTcpServer';
import { createWifi } from './link/createWifi';
import { createLocationProvider } from './location/createLocationProvider';
import { createRawGnss } from './location/createRawGnss';
import { createArView } from './media/ar/createArView';
import { createAugmentedReality } from './media/ar/createAugmentedReality';
import { createCamera } from './media/camera/createCamera';
import { createAudioOutput } from './media/createAudioOutput';
import { createFilePicker } from './media/createFilePicker';
import { createImageDecoder } from './media/createImageDecoder';
import { createShareSheet } from './media/createShareSheet';
import { decodeWithSkia } from './media/decodeWithSkia';
import { createMapRenderer } from './media/map/createMapRenderer';
import { createBluetooth } from './network/bluetooth/createBluetooth';
import { createConnectivity } from './network/createConnectivity';
import { createEphemerisDownloader } from './network/createEphemerisDownloader';
import { createHttpGeocoder } from './network/createHttpGeocoder';
import { createSatelliteDownloader } from './network/createSatelliteDownloader';
import { createTcpClient } from './network/createTcpClient';
import { createTileDownloader } from './network/createTileDownloader';
import { createBarometer } from './sensors/createBarometer';
import { createMotionSensors } from './sensors/createMotionSensors';
import NativeArView, { Commands as arViewCommands } from './specs/ArViewNativeComponent';
import { nativeAppVisibility } from './specs/NativeAppVisibilityAndroid';
import { nativeAudio } from './specs/NativeAudio';
import { nativeAugmentedReality } from './specs/NativeAugmentedReality';
import { nativeBackgroundExecution } from './specs/NativeBackgroundExecution';
import { nativeBarometer } from './specs/NativeBarometer';
import { nativeBluetoothSerial } from './specs/NativeBluetoothSerialAndroid';
import { nativeDisplay } from './specs/NativeDisplayAndroid';
import { nativeDisplayPanel } from './specs/NativeDisplayPanelIOS';
import { nativeFileRange } from './specs/NativeFileRangeAndroid';
import { nativeIncomingRequests } from './specs/NativeIncomingRequests';
import { nativeLocation } from './specs/NativeLocation';
import { nativeMonotonicClock } from './specs/NativeMonotonicClock';
import { nativeMotionSensors } from './specs/NativeMotionSensors';
import { nativeNotifications } from './specs/NativeNotifications';
import { nativeRawGnss } from './specs/NativeRawGnssAndroid';
import { nativeTagEmulation } from './specs/NativeTagEmulationAndroid';
import { nativeTcpSockets } from './specs/NativeTcpSockets';
import { nativeTicker } from './specs/NativeTicker';
import { nativeVibrator } from './specs/NativeVibratorAndroid';
import { nativeWearDataLayer } from './specs/NativeWearDataLayerAndroid';
import { nativeWifi } from './specs/NativeWifi';
import { nativeWifiDirectDiscovery } from './specs/NativeWifiDirectDiscoveryAndroid';
import { createCryptography, createRandomSource } from './storage/createCryptography';
import { createDatabase } from './storage/createDatabase';
import { createDataDirectory } from './storage/createDataDirectory';
import { createFileStorage } from './storage/createFileStorage';
import { createSecretStorage } from './storage/createSecretStorage';
import { createAndroidPermissions } from './system/createAndroidPermissions';
import { createAndroidAppLifecycle, createIosAppLifecycle } from './system/createAppLifecycle';
import { createBackgroundExecution } from './system/createBackgroundExecution';
import { createClipboard } from './system/createClipboard';
import { createHaptics } from './system/createHaptics';
import { createIncomingLinks } from './system/createIncomingLinks';
import { createIncomingRequests } from './system/createIncomingRequests';
import { createIosPermissions } from './system/createIosPermissions';
import { createNotifications } from './system/createNotifications';
import { createDeviceLocale, createLayoutDirection } from './system/locale';
import { createDisplay, createScreenReader, createScreenWakeLock } from './system/screen';
import { createClock, createTicker } from './system/time';
import { createAppleWatchTransport } from './watch/createAppleWatchTransport';
import { createWearTransport } from './watch/createWearTransport';

const RESTART_REASON = 'layout_direction';

/** Passes each native module and device library to its adapter. Adapters import only their types. */
export function createNativeServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const appLifecycle = nativeAppVisibility
    ? createAndroidAppLifecycle(nativeAppVisibility)
    : createIosAppLifecycle(AppState);
  const clock = createClock(nativeMonotonicClock);
  const dataDirectory = createDataDirectory(fileSystem, platform);
  const fileStorage = createFileStorage(fileSystem, base64, dataDirectory, nativeFileRange);
  const peerDiscovery = createPeerDiscovery(() => new Zeroconf());
  const permissions =
    Platform.OS === 'android'
      ? createAndroidPermissions(permissionLibrary, PermissionsAndroid, Platform.Version)
      : createIosPermissions(permissionLibrary, peerDiscovery);
  const { geocoderUrl } = BUILD_CONFIGURATION;
  const randomSource = createRandomSource((byteCount) => randomBytes(byteCount));
  const ticker = createTicker(nativeTicker);

  return {
    appLifecycle,
    audioOutput: createAudioOutput({
      nativeModule: nativeAudio,
      base64,
      linking: Linking,
      platform,
    }),
    augmentedReality: createAugmentedReality({
      nativeModule: nativeAugmentedReality,
      ArView: createArView(NativeArView, arViewCommands, dataDirectory),
      linking: Linking,
      platform,
    }),
    backgroundExecution: createBackgroundExecution(nativeBackgroundExecution, Linking),
    barometer: createBarometer(nativeBarometer, platform),
    bluetooth: createBluetooth({
      manager: BleManager,
      platform,
      serialModule: nativeBluetoothSerial ?? null,
      base64,
    }),
    camera: createCamera(),
    clipboard: createClipboard(Clipboard),
    clock,
    connectivity: createConnectivity(netInfo, platform),
    cryptography: createCryptography(() => ({ createCipheriv, createDecipheriv, scrypt })),
    database: createDatabase(openConnection, dataDirectory, fileStorage),
    deviceLocale: createDeviceLocale(localize),
    display: createDisplay(Dimensions, nativeDisplay, nativeDisplayPanel),
    ephemerisDownloader: createEphemerisDownloader(BUILD_CONFIGURATION.ephemerisUrl),
    filePicker: createFilePicker({
      documentPicker,
      imagePicker,
      fileSystem,
      dataDirectory,
      permissions,
      randomSource,
      platform,
    }),
    fileStorage,
    geocoder: geocoderUrl === null ? null : createHttpGeocoder(geocoderUrl),
    haptics: createHaptics({
      androidVibrator: nativeVibrator,
      hapticFeedback,
      vibration: Vibration,
      appLifecycle,
      platform,
    }),
    imageDecoder: createImageDecoder(
      (path) => Images.loadFromFileAsync(path),
      dataDirectory,
      decodeWithSkia,
    ),
    incomingLinks: createIncomingLinks(
      Linking,
      // A restart on Android starts a new process, with no launch link.
      async () => platform === 'ios' && (await Restart.getReason()) === RESTART_REASON,
    ),
    incomingRequests: createIncomingRequests({
      nativeModule: nativeIncomingRequests,
      fileSystem,
      dataDirectory,
      permissions,
      platform,
    }),
    layoutDirection: createLayoutDirection(I18nManager, () => Restart.restart(RESTART_REASON)),
    locationProvider: createLocationProvider({
      nativeModule: nativeLocation,
      linking: Linking,
      clock,
      ticker,
      platform,
    }),
    mapRenderer: createMapRenderer(BUILD_CONFIGURATION.onlineMap),
    motionSensors: createMotionSensors(nativeMotionSensors, platform),
    nfc: createNfc(nfcLibrary, nativeTagEmulation, platform),
    notifications: createNotifications(nativeNotifications),
    peerDiscovery,
    permissions,
    randomSource,
    rawGnss: createRawGnss(nativeRawGnss),
    satelliteDownloader: createSatelliteDownloader(),
    screenReader: createScreenReader(AccessibilityInfo),
    screenWakeLock: createScreenWakeLock(keepAwake),
    secretStorage: createSecretStorage(keychain),
    shareSheet: createShareSheet(Share, fileStorage, platform),
    tcpClient: createTcpClient(nativeTcpSockets, base64),
    tcpServer: createTcpServer(nativeTcpSockets, base64),
    ticker,
    tileDownloader: createTileDownloader(fetch),
    watchTransport: nativeWearDataLayer
      ? createWearTransport(nativeWearDataLayer)
      : createAppleWatchTransport(watchConnectivity),
    wifi: createWifi(nativeWifi, nativeWifiDirectDiscovery, Linking, platform),
  };
}
