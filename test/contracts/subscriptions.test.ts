import { createLocationProvider } from '../../src/native/location/createLocationProvider';
import { createRawGnss } from '../../src/native/location/createRawGnss';
import { createBarometer } from '../../src/native/sensors/createBarometer';
import { createMotionSensors } from '../../src/native/sensors/createMotionSensors';
import { createAndroidAppLifecycle } from '../../src/native/system/createAppLifecycle';
import { createTicker } from '../../src/native/system/time';
import { createNativeModule } from '../support/native/createNativeEvent';
import { describeContract } from '../support/native/describeContract';
import {
  defineSourceTests,
  defineSubscriptionTests,
  isStarted,
} from '../support/native/subscriptionContract';

const ANY_NUMBER = expect.any(Number);

describeContract(
  'Ticker',
  {
    fake: ({ ticker }, simulator) => ({
      subscribe: ticker.subscribeToTicks,
      triggerEvent: () => simulator.advanceTime(1000),
      isRunning: () => simulator.resources.hasResource('ticker'),
    }),
    adapter() {
      const { startTicks, stopTicks, onTick } = createNativeModule(
        'startTicks',
        'stopTicks',
        'onTick',
      );
      return {
        subscribe: createTicker({ startTicks, stopTicks, onTick }).subscribeToTicks,
        triggerEvent: onTick.queueEvent,
        isRunning: () => isStarted(startTicks, stopTicks),
      };
    },
  },
  (createFixture) => defineSourceTests(createFixture, undefined),
);

describeContract(
  'MotionSensors',
  {
    fake: ({ motionSensors }, simulator) => ({
      subscribe: motionSensors.subscribeToSamples,
      triggerEvent: () => simulator.advanceTime(40),
      isRunning: () => simulator.resources.hasResource('motionSensors'),
    }),
    adapter() {
      const nativeModule = createNativeModule('startUpdates', 'stopUpdates', 'onSampleBatch');
      return {
        subscribe: createMotionSensors(nativeModule, 'android').subscribeToSamples,
        triggerEvent: () => nativeModule.onSampleBatch.queueEvent({ values: [0, 1000, 0, 0, 9.8] }),
        isRunning: () => isStarted(nativeModule.startUpdates, nativeModule.stopUpdates),
      };
    },
  },
  (createFixture) =>
    defineSourceTests(
      createFixture,
      expect.arrayContaining([
        {
          sensor: 'accelerometer',
          timestampMs: ANY_NUMBER,
          x: ANY_NUMBER,
          y: ANY_NUMBER,
          z: ANY_NUMBER,
        },
      ]),
    ),
);

describeContract(
  'Barometer',
  {
    fake: ({ barometer }, simulator) => ({
      subscribe: barometer.subscribeToSamples,
      triggerEvent: () => simulator.advanceTime(1000),
      isRunning: () => simulator.resources.hasResource('barometer'),
    }),
    adapter() {
      const nativeModule = createNativeModule('startUpdates', 'stopUpdates', 'onSample');
      return {
        subscribe: createBarometer(nativeModule, 'ios').subscribeToSamples,
        triggerEvent: () =>
          nativeModule.onSample.queueEvent({ timestampMs: 1000, pressure: 100.9 }),
        isRunning: () => isStarted(nativeModule.startUpdates, nativeModule.stopUpdates),
      };
    },
  },
  (createFixture) =>
    defineSourceTests(createFixture, {
      timestampMs: ANY_NUMBER,
      pressureHpa: expect.closeTo(1000, -2),
    }),
);

describeContract(
  'LocationProvider fixes',
  {
    fake: ({ locationProvider }, simulator) => ({
      subscribe: (listener) => locationProvider.subscribeToFixes(1000, listener),
      triggerEvent: () => simulator.advanceTime(1000),
      isRunning: () => simulator.resources.hasResource('locationFixes'),
    }),
    adapter() {
      const nativeModule = createNativeModule('startUpdates', 'stopUpdates', 'onFix');
      const provider = createLocationProvider({ nativeModule, platform: 'ios' });
      const fix = { timestampMs: 1000, latitudeDeg: 48, longitudeDeg: 2, accuracyM: 5 };
      return {
        subscribe: (listener) => provider.subscribeToFixes(1000, listener),
        triggerEvent: () => nativeModule.onFix.queueEvent(fix),
        isRunning: () => isStarted(nativeModule.startUpdates, nativeModule.stopUpdates),
      };
    },
  },
  (createFixture) =>
    defineSourceTests(
      createFixture,
      expect.objectContaining({ lat: ANY_NUMBER, lon: ANY_NUMBER, accuracyM: ANY_NUMBER }),
    ),
);

describeContract(
  'LocationProvider switch',
  {
    fake: ({ locationProvider }, simulator) => ({
      subscribe: locationProvider.subscribeToEnabled,
      triggerEvent: () => simulator.setState({ isLocationEnabled: false }),
    }),
    adapter() {
      const nativeModule = createNativeModule('startEnabledUpdates', 'onEnabledChange');
      return {
        subscribe: createLocationProvider({ nativeModule }).subscribeToEnabled,
        triggerEvent: () => nativeModule.onEnabledChange.queueEvent({ isEnabled: false }),
      };
    },
  },
  (createFixture) => defineSubscriptionTests(createFixture, false),
);

function subscribeToEpochTimestamps(rawGnss, listener) {
  return rawGnss.subscribeToMeasurements({
    onEpoch: (_epoch, timestampMs) => listener(timestampMs),
    onNavigationMessage: jest.fn(),
    onSatelliteStatus: jest.fn(),
  });
}

describeContract(
  'RawGnss',
  {
    fake: ({ rawGnss }, simulator) => ({
      subscribe: (listener) => subscribeToEpochTimestamps(rawGnss, listener),
      triggerEvent: () => simulator.advanceTime(1000),
      isRunning: () => simulator.resources.hasResource('rawGnss'),
    }),
    adapter() {
      const nativeModule = createNativeModule(
        'startUpdates',
        'stopUpdates',
        'onEpoch',
        'onNavigationMessage',
        'onSatelliteStatus',
        'onUnsupported',
      );
      return {
        subscribe: (listener) => subscribeToEpochTimestamps(createRawGnss(nativeModule), listener),
        triggerEvent: () => nativeModule.onEpoch.queueEvent({ timestampMs: 1000 }),
        isRunning: () => isStarted(nativeModule.startUpdates, nativeModule.stopUpdates),
      };
    },
  },
  (createFixture) => defineSourceTests(createFixture, ANY_NUMBER),
);

describeContract(
  'AppLifecycle',
  {
    fake: ({ appLifecycle }, simulator) => ({
      subscribe: appLifecycle.subscribeToForeground,
      triggerEvent: () => simulator.setState({ isForeground: false }),
    }),
    adapter() {
      const nativeModule = createNativeModule('onVisibilityChange');
      return {
        subscribe: createAndroidAppLifecycle(nativeModule).subscribeToForeground,
        triggerEvent: () => nativeModule.onVisibilityChange.queueEvent({ isVisible: false }),
      };
    },
  },
  (createFixture) => defineSubscriptionTests(createFixture, false),
);
