import { GPS_EPHEMERIS } from '../../../../test/support/data/referenceEphemerides';
import { addSeconds } from '../model/GpsTime';
import { EphemerisStore } from './EphemerisStore';

const START = GPS_EPHEMERIS.referenceTime;

function createEphemeris(offsetS, overrides = {}) {
  return { ...GPS_EPHEMERIS, referenceTime: addSeconds(START, offsetS), ...overrides };
}

function createStore(ephemerides) {
  const store = new EphemerisStore();
  ephemerides.forEach((ephemeris) => store.addEphemeris(ephemeris));
  return store;
}

test('finds the ephemeris with the nearest reference time', () => {
  const expected = createEphemeris(7200);
  const store = createStore([createEphemeris(0), expected, createEphemeris(14_400)]);
  expect(store.findEphemeris('G11', addSeconds(START, 5000))).toBe(expected);
});

test('finds no GPS ephemeris three hours after its reference time', () => {
  expect(createStore([GPS_EPHEMERIS]).findEphemeris('G11', addSeconds(START, 10_800))).toBeNull();
});

test('does not fall back to an older record when the satellite becomes unhealthy', () => {
  const store = createStore([createEphemeris(0), createEphemeris(3600, { health: 63 })]);
  expect(store.findEphemeris('G11', addSeconds(START, 3000))).toBeNull();
});

test('reports a repeated ephemeris as not new', () => {
  const store = new EphemerisStore();
  expect([store.addEphemeris(createEphemeris(0)), store.addEphemeris(createEphemeris(0))]).toEqual([
    true,
    false,
  ]);
});

test.each([{ sqrtSemiMajorAxis: 0 }, { eccentricity: 1.2 }, { satelliteId: 'X01' }])(
  'ignores a record with %o',
  (overrides) => {
    expect(createStore([createEphemeris(0, overrides)]).listEphemerides(START)).toEqual([]);
  },
);

test('keeps Galileo I/NAV when F/NAV has the same reference time', () => {
  const inav = createEphemeris(0, { satelliteId: 'E01', galileoMessage: 'inav' });
  expect(createStore([inav, { ...inav, galileoMessage: 'fnav' }]).findEphemeris('E01', START)).toBe(
    inav,
  );
});

test('evicts the first of five ephemerides of a satellite', () => {
  const store = createStore([0, 1, 2, 3, 4].map((day) => createEphemeris(day * 86_400)));
  expect(store.findEphemeris('G11', START)).toBeNull();
});

test('lists only the ephemerides that are valid', () => {
  const store = createStore([GPS_EPHEMERIS, createEphemeris(-86_400, { satelliteId: 'G12' })]);
  expect(store.listEphemerides(START)).toEqual([GPS_EPHEMERIS]);
});
