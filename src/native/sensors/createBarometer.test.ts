import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { createBarometer } from './createBarometer';

function subscribeToBarometer(platform) {
  const nativeModule = {
    onSample: createNativeEvent(),
    startUpdates: jest.fn(),
  };
  const listener = jest.fn();
  createBarometer(nativeModule, platform).subscribeToSamples(listener);
  return { nativeModule, listener };
}

test.each([
  ['android', 1002.5],
  ['ios', 100.25],
])('converts the pressure of %s to hPa', (platform, pressure) => {
  const { nativeModule, listener } = subscribeToBarometer(platform);
  nativeModule.onSample.emitEvent({ timestampMs: 7, pressure });
  expect(listener).toHaveBeenCalledWith({ timestampMs: 7, pressureHpa: 1002.5 });
});
