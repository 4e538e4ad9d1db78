import {
  createNativeEvent,
  createNativeModule,
} from '../../../test/support/native/createNativeEvent';
import { convertNativeFix, createLocationProvider } from './createLocationProvider';

const CACHED_FIX = { timestampMs: -60_000, latitudeDeg: 1, longitudeDeg: 2, accuracyM: 5 };

const MINIMAL_FIX = { timestampMs: 5000, latitudeDeg: 48.8584, longitudeDeg: 2.2945, accuracyM: 4 };
const MISSING_VALUES = {
  ellipsoidHeightM: null,
  verticalAccuracyM: null,
  speedMps: null,
  courseDeg: null,
  courseAccuracyDeg: null,
};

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
    provider: createLocationProvider({ nativeModule, platform: 'ios' }),
  };
}

test('delivers a cached fix with its original timestamp', () => {
  const { nativeModule, listener, provider } = createFixture();
  provider.subscribeToFixes(1000, listener);
  nativeModule.onFix.emitEvent(CACHED_FIX);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ timestampMs: -60_000 }));
});

test('reports a repeated state of the location switch once', () => {
  const { nativeModule, listener, provider } = createFixture();
  provider.subscribeToEnabled(listener);
  for (const isEnabled of [false, false, true]) {
    nativeModule.onEnabledChange.emitEvent({ isEnabled });
  }
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each(['android', 'ios'])('keeps every value of a complete fix on %s', (platform) => {
  const values = {
    ellipsoidHeightM: -30,
    verticalAccuracyM: 6,
    speedMps: 0,
    courseDeg: 0,
    courseAccuracyDeg: 12,
  };
  expect(convertNativeFix({ ...MINIMAL_FIX, ...values }, platform)).toEqual({
    timestampMs: 5000,
    lat: 48.8584,
    lon: 2.2945,
    accuracyM: 4,
    ...values,
  });
});

test('converts the values that Android omits to null', () => {
  expect(convertNativeFix(MINIMAL_FIX, 'android')).toMatchObject(MISSING_VALUES);
});

test('converts the values that iOS marks as invalid to null', () => {
  const fix = {
    ...MINIMAL_FIX,
    ellipsoidHeightM: 0,
    verticalAccuracyM: -1,
    speedMps: -1,
    courseDeg: -1,
    courseAccuracyDeg: -1,
  };
  expect(convertNativeFix(fix, 'ios')).toMatchObject(MISSING_VALUES);
});

test('keeps an Android height that has no vertical accuracy', () => {
  expect(
    convertNativeFix({ ...MINIMAL_FIX, ellipsoidHeightM: 80 }, 'android').ellipsoidHeightM,
  ).toBe(80);
});

test.each([-1, undefined])('rejects a fix whose accuracyM is %s', (accuracyM) => {
  expect(convertNativeFix({ ...MINIMAL_FIX, accuracyM }, 'ios')).toBeNull();
});

describe('the other providers of Android', () => {
  function startAndroidFixes() {
    const nativeModule = createNativeModule('startUpdates', 'setFallbackEnabled', 'onFix');
    const clock = { getMonotonicTimeMs: jest.fn(() => 0) };
    const ticks = createNativeEvent();
    const ticker = { subscribeToTicks: ticks };
    createLocationProvider({ nativeModule, clock, ticker, platform: 'android' }).subscribeToFixes(
      5000,
      jest.fn(),
    );
    return { nativeModule, clock, ticks };
  }

  test('run from the start', () => {
    expect(startAndroidFixes().nativeModule.setFallbackEnabled.mock.calls).toEqual([[true]]);
  });

  test.each([
    ['gps', 5, 10_000, false],
    ['gps', 5, 11_000, true],
    ['gps', 60, 1000, true],
    ['fused', 5, 1000, true],
  ])(
    'after a %s fix of ±%d m and %d ms, are enabled: %s',
    (provider, accuracyM, elapsedMs, expected) => {
      const { nativeModule, clock, ticks } = startAndroidFixes();
      nativeModule.onFix.emitEvent({ ...CACHED_FIX, provider, accuracyM, timestampMs: 0 });
      ticks.emitEvent();
      clock.getMonotonicTimeMs.mockReturnValue(elapsedMs);
      ticks.emitEvent();
      expect(nativeModule.setFallbackEnabled).toHaveBeenLastCalledWith(expected);
    },
  );
});
