import { startRuntime } from '../../../test/support/startRuntime';
import { estimateAreaErrorM2, formatArea, formatLandArea } from './formatArea';

async function getLocalization(units = 'metric') {
  const { runtime } = await startRuntime();
  runtime.store.updateSettings({ units });
  return runtime.localization.getValue();
}

const WALKED_LOOP = { areaM2: 886_743, errorM2: estimateAreaErrorM2(4349, 4) };

test.each([
  { areaM2: 886_743, perimeterM: 4349, accuracyM: 4, expected: '887,000' },
  { areaM2: 3505.3, perimeterM: 222, accuracyM: 0.018, expected: '3,505' },
  { areaM2: 24.337, perimeterM: 20, accuracyM: 0.014, expected: '24.34' },
  { areaM2: 24.337, perimeterM: 20, accuracyM: 0.3, expected: '24' },
  { areaM2: 3505.3, perimeterM: 222, accuracyM: null, expected: '3,505' },
])(
  'shows $areaM2 m² with corners of ±$accuracyM m as $expected',
  async ({ areaM2, perimeterM, accuracyM, expected }) => {
    const area = { areaM2, errorM2: estimateAreaErrorM2(perimeterM, accuracyM) };

    expect(formatArea(area, await getLocalization()).value).toBe(expected);
  },
);

test('keeps one digit of an area that is smaller than its error', async () => {
  expect(formatArea({ areaM2: 4.2, errorM2: 30 }, await getLocalization()).value).toBe('4');
});

test('rounds in the displayed unit', async () => {
  expect(formatArea(WALKED_LOOP, await getLocalization('imperial')).value).toBe('9,540,000');
});

test('rounds hectares to the same error', async () => {
  expect(formatLandArea(WALKED_LOOP, await getLocalization())).toBe('88.7 ha');
});
