import { GPS_EPHEMERIS } from '../../../../test/support/data/referenceEphemerides';
import { getGroupDelayS } from './groupDelay';

// The carriers are 154 (L1), 120 (L2), 118 (E5b) and 115 (E5a) times 10.23 MHz.
test.each([
  ['G01', undefined, '1C', 10],
  ['G01', undefined, '2W', 10 * (154 / 120) ** 2],
  ['E01', 'inav', '1C', 20],
  ['E01', 'inav', '7Q', 20 * (154 / 118) ** 2],
  ['E01', 'fnav', '1C', 10],
  ['E01', 'fnav', '5Q', 10 * (154 / 115) ** 2],
  ['C10', undefined, '2I', 10],
  ['C10', undefined, '7I', 20],
  ['C10', undefined, '6I', 0],
])(
  '%s with message %s delays signal %s by %d ns',
  (satelliteId, galileoMessage, signalCode, expectedNanos) => {
    const ephemeris = {
      ...GPS_EPHEMERIS,
      satelliteId,
      galileoMessage,
      groupDelayS: 10e-9,
      secondGroupDelayS: 20e-9,
    };
    expect(getGroupDelayS(ephemeris, signalCode) * 1e9).toBeCloseTo(expectedNanos, 6);
  },
);
