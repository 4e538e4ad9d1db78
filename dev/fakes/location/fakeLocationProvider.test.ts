import { computeInitialBearingDeg } from '../../../src/core/geodesy/bearing';
import { computeDistanceM } from '../../../src/core/geodesy/distance';
import { createFakeServices } from '../../createFakeServices';
import { Simulator } from '../../simulator/Simulator';

function recordFixes(intervalMs, state = {}) {
  const simulator = new Simulator({ state: { permissions: { location: 'granted' }, ...state } });
  const fixes = [];
  const { locationProvider } = createFakeServices(simulator);
  locationProvider.subscribeToFixes(intervalMs, (fix) => fixes.push(fix));
  return { simulator, fixes };
}

test('delivers one fix per interval', () => {
  const { simulator, fixes } = recordFixes(5000);

  simulator.advanceTime(15_000);

  expect(fixes.map((fix) => fix.timestampMs - fixes[0].timestampMs)).toEqual([0, 5000, 10_000]);
});

test('reports a position that was set without waiting for the interval', () => {
  const { simulator, fixes } = recordFixes(30_000);
  simulator.advanceTime(100);

  simulator.setState({ position: { lat: 40, lon: -3 } });
  simulator.advanceTime(100);

  expect(fixes.at(-1)).toMatchObject({ lat: 40, lon: -3 });
});

test.each([{ hasSatelliteSignal: false }, { isLocationEnabled: false }, { permissions: {} }])(
  'delivers no fix with %j',
  (state) => {
    const { simulator, fixes } = recordFixes(1000, state);

    simulator.advanceTime(5000);

    expect(fixes).toEqual([]);
  },
);

test('moves 15 m along the heading in 20 steps', () => {
  const { simulator, fixes } = recordFixes(1000, { trueHeadingDeg: 70 });
  simulator.advanceTime(1000);

  simulator.walkSteps(20);
  simulator.advanceTime(1000);

  expect(computeDistanceM(fixes[0], fixes.at(-1))).toBeCloseTo(15, 1);
  expect(computeInitialBearingDeg(fixes[0], fixes.at(-1))).toBeCloseTo(70, 1);
});

test('reports the course of the vehicle, not the heading of the phone', () => {
  const { simulator, fixes } = recordFixes(1000, { travelMode: 'driving', courseOffsetDeg: 90 });

  simulator.advanceTime(10_000);

  expect(fixes.at(-1).courseDeg).toBeCloseTo(42, 3);
});

test('reports the height change of an elevator ride', () => {
  const { simulator, fixes } = recordFixes(1000);
  simulator.advanceTime(1000);

  simulator.rideElevator(-9);
  simulator.advanceTime(1000);

  expect(fixes.at(-1).ellipsoidHeightM - fixes[0].ellipsoidHeightM).toBeCloseTo(-9, 3);
});
