import { startRuntime } from '../../../../test/support/startRuntime';
import { computeDestination } from '../../../core/geodesy/bearing';
import { addTarget } from '../../../store/targets';
import { createTargetDestination } from '../../targets/model/targetDestinations';
import { describeItem } from './describeItem';
import {
  findNearbyLandmarks,
  listLandmarkItems,
  listSkyItems,
  listTargetItems,
} from './overlayItems';

const PARIS = { lat: 48.853, lon: 2.3055 };
const POSITION_STATE = {
  position: {
    ...PARIS,
    timestampMs: 0,
    accuracyM: 8,
    altitudeM: 35,
    ellipsoidHeightM: 80,
    verticalAccuracyM: 6,
    speedMps: 0,
    courseDeg: null,
    courseAccuracyDeg: null,
  },
  status: 'active',
};

async function createTargets(positions: readonly { lat: number; lon: number }[]) {
  const { runtime } = await startRuntime();
  return positions.map(({ lat, lon }, index) =>
    createTargetDestination(
      addTarget(runtime.store, { lat, lon, name: `Target ${index}`, source: 'coords' }),
    ),
  );
}

function listNames(items: readonly { name: string }[]) {
  return items.map(({ name }) => name);
}

test('adds the selected target to the 24 nearest', async () => {
  const targets = await createTargets(
    Array.from({ length: 40 }, (_, index) => computeDestination(PARIS, 90, 100 * (index + 1))),
  );

  const items = listTargetItems(POSITION_STATE, targets, targets[39].id);

  expect(listNames(items).slice(23)).toEqual(['Target 23', 'Target 39']);
});

test('marks a target within the position error as here', async () => {
  const targets = await createTargets([computeDestination(PARIS, 90, 6)]);

  expect(listTargetItems(POSITION_STATE, targets, null)).toMatchObject([{ leg: { isHere: true } }]);
});

test('omits a landmark that a target already marks', async () => {
  const places = findNearbyLandmarks(PARIS, 'en').slice(0, 2);
  const targetItems = listTargetItems(POSITION_STATE, await createTargets([places[0]]), null);

  expect(listNames(listLandmarkItems(POSITION_STATE, places, targetItems))).toEqual([
    places[1].name,
  ]);
});

test('labels no planet or star by day', async () => {
  const { runtime } = await startRuntime();

  const items = listSkyItems(
    PARIS,
    Date.parse('2027-01-15T14:00:00Z'),
    runtime.localization.getValue(),
  );

  expect(listNames(items)).toEqual(['Sun', 'Moon']);
});

test('states no angle for a target that is 100 m from a 500 m fix', async () => {
  const { runtime } = await startRuntime();
  const position = { ...POSITION_STATE.position, accuracyM: 500 };
  const targets = await createTargets([computeDestination(PARIS, 90, 100)]);
  const [item] = listTargetItems({ ...POSITION_STATE, position }, targets, null);

  const { spokenText } = describeItem(item, 0, runtime.localization.getValue());

  expect(spokenText).toBe('about 100 metres');
});
