import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { createRawGnss } from './createRawGnss';

function createNativeModule() {
  return {
    getSupport: () => ({}),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    onEpoch: createNativeEvent(),
    onNavigationMessage: createNativeEvent(),
    onSatelliteStatus: createNativeEvent(),
    onUnsupported: createNativeEvent(),
  };
}

test('has no measurements on iOS', () => {
  expect(createRawGnss(null).hasMeasurements()).toBe(false);
});

test('leaves the support unknown before Android 12', () => {
  expect(createRawGnss(createNativeModule()).hasMeasurements()).toBeNull();
});

test('separates the timestamp from an epoch', () => {
  const nativeModule = createNativeModule();
  const onEpoch = jest.fn();
  createRawGnss(nativeModule).subscribeToMeasurements({ onEpoch });
  nativeModule.onEpoch.emitEvent({ timestampMs: 5, clock: {}, measurements: [] });
  expect(onEpoch.mock.calls).toEqual([[{ clock: {}, measurements: [] }, 5]]);
});
