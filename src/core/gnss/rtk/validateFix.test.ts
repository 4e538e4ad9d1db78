import { isCandidateValid } from './validateFix';

const VARIANCE_M2 = 1e-4;
/** Its residuals are as large as modelled. */
const CANDIDATE = {
  ambiguityCount: 12,
  cost: 9,
  position: {
    covarianceM2: [
      [VARIANCE_M2, 0, 0],
      [0, VARIANCE_M2, 0],
      [0, 0, VARIANCE_M2],
    ],
  },
};

test.each([
  [8, 13, false],
  [8, 18, true],
  [7, 18, false],
  [7, 23, true],
])(
  'with %d satellites, the validity of a cost margin of %d is %p',
  (satelliteCount, costMargin, expected) => {
    expect(isCandidateValid({ ...CANDIDATE, satelliteCount, costMargin }, 0)).toBe(expected);
  },
);
