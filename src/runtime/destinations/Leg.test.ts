import { startRuntime } from '../../../test/support/startRuntime';
import { computeDestination } from '../../core/geodesy/bearing';
import { computeLeg, formatLegDistance } from './Leg';

const ORIGIN = { lat: 48.853, lon: 2.3055, altitudeM: 35, accuracyM: 5 };
const PLACE = computeDestination(ORIGIN, 62, 240);

test.each([
  { status: 'active', accuracyM: 30, isCurrent: undefined, expected: 'exact' },
  { status: 'active', accuracyM: 31, isCurrent: undefined, expected: 'approximate' },
  { status: 'searching', accuracyM: 120, isCurrent: undefined, expected: 'approximate' },
  { status: 'active', accuracyM: 5, isCurrent: false, expected: 'approximate' },
])(
  'status $status, accuracyM $accuracyM and isCurrent $isCurrent give the distanceCertainty $expected',
  ({ status, accuracyM, isCurrent, expected }) => {
    const leg = computeLeg({ status, position: { ...ORIGIN, accuracyM } }, { ...PLACE, isCurrent });

    expect(leg.distanceCertainty).toBe(expected);
  },
);

test.each([
  [135, 100],
  [40, null],
  [undefined, null],
])('altitudeM %s gives heightDifferenceM %s', (altitudeM, expected) => {
  const leg = computeLeg({ status: 'active', position: ORIGIN }, { ...PLACE, altitudeM });

  expect(leg.heightDifferenceM).toBe(expected);
});

test.each([
  ['exact', '240\u00a0m', '240 metres'],
  ['approximate', '~240\u00a0m', 'about 240 metres'],
  ['stale', '~240\u00a0m', 'about 240 metres'],
])('a leg of distanceCertainty %s reads "%s"', async (distanceCertainty, text, spokenText) => {
  const { runtime } = await startRuntime();

  const distance = formatLegDistance(
    { distanceM: 240, distanceCertainty },
    runtime.localization.getValue(),
  );

  expect(distance).toMatchObject({ text, spokenText });
});
