import { GroupSimulation } from './GroupSimulation';
import { NETWORK_TYPES } from './SimulatedRadio';

describe.each(NETWORK_TYPES)('6 phones for 40 minutes, network type %s', (networkType) => {
  let result;

  beforeAll(async () => {
    const options = { networkType, phoneCount: 6, durationS: 2400, seed: 1 };
    result = await new GroupSimulation(options).runSimulation();
  });

  test('reach each other within 30 s of each event', () => {
    expect(result.recoveries.filter(({ durationS }) => durationS > 30)).toEqual([]);
  });

  test('list no phone twice', () => {
    expect(result.duplicateListingCount).toBe(0);
  });

  test('show each signal exactly once', () => {
    expect(result.expectedCount).toBeGreaterThan(30);
    expect(result).toMatchObject({ lostCount: 0, surplusCount: 0 });
  });
});
