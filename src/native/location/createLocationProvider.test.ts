import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { createLocationProvider } from './createLocationProvider';

const CACHED_FIX = { timestampMs: -60_000, latitudeDeg: 1, longitudeDeg: 2, accuracyM: 5 };

function createFixture() {
  const nativeModule = {
    startEnabledUpdates: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    onFix: createNativeEvent(),
    onEnabledChange: createNativeEvent(),
  };
  return {
    nativeModule,
    listener: jest.fn(),
    provider: createLocationProvider(nativeModule, {}, 'ios'),
  };
}

test('delivers a cached fix with its original timestamp', () => {
  const { nativeModule, listener, provider } = createFixture();
  provider.subscribeToFixes(1000, listener);
  nativeModule.onFix.emitEvent(CACHED_FIX);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ timestampMs: -60_000 }));
});

test('delivers no fix after the subscription ends', () => {
  const { nativeModule, listener, provider } = createFixture();
  const unsubscribe = provider.subscribeToFixes(1000, listener);
  unsubscribe();
  nativeModule.onFix.emitEvent(CACHED_FIX);
  expect(listener).not.toHaveBeenCalled();
});

test('stops the receiver when the subscription ends', () => {
  const { nativeModule, listener, provider } = createFixture();
  const unsubscribe = provider.subscribeToFixes(1000, listener);
  unsubscribe();
  expect(nativeModule.stopUpdates).toHaveBeenCalledTimes(1);
});

test('reports a repeated state of the location switch once', () => {
  const { nativeModule, listener, provider } = createFixture();
  provider.subscribeToEnabled(listener);
  for (const isEnabled of [false, false, true]) {
    nativeModule.onEnabledChange.emitEvent({ isEnabled });
  }
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
