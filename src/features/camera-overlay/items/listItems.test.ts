import { startRuntime } from '../../../../test/support/startRuntime';
import { computeDestination } from '../../../core/geodesy/bearing';
import { addTarget } from '../../../store/targets';
import {
  findNearbyLandmarks,
  listLandmarkItems,
  listLinkItems,
  listSkyItems,
  listTargetItems,
} from './listItems';
import { createItemId } from './OverlayItem';

const PARIS = { lat: 48.853, lon: 2.3055 };
const VIEWPOINT = {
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
  isFixLost: false,
};

async function createTargets(positions: readonly { lat: number; lon: number }[]) {
  const { runtime } = await startRuntime();
  return positions.map(({ lat, lon }, index) =>
    addTarget(runtime.store, { lat, lon, name: `Target ${index}`, source: 'coords' }),
  );
}

function listNames(items: readonly { name: string }[]) {
  return items.map(({ name }) => name);
}

test('adds the selected target to the 24 nearest', async () => {
  const targets = await createTargets(
    Array.from({ length: 40 }, (_, index) => computeDestination(PARIS, 90, 100 * (index + 1))),
  );

  const items = listTargetItems(VIEWPOINT, targets, createItemId('target', targets[39].id));

  expect(listNames(items).slice(23)).toEqual(['Target 23', 'Target 39']);
});

test('marks a target within the position error as here', async () => {
  const targets = await createTargets([computeDestination(PARIS, 90, 6)]);

  expect(listTargetItems(VIEWPOINT, targets, null)).toMatchObject([{ isHere: true }]);
});

test('omits a landmark that a target already marks', async () => {
  const places = findNearbyLandmarks(PARIS, 'en').slice(0, 2);
  const targetItems = listTargetItems(VIEWPOINT, await createTargets([places[0]]), null);

  expect(listNames(listLandmarkItems(VIEWPOINT, places, targetItems))).toEqual([places[1].name]);
});

test('marks the distance to an outdated peer position as stale', () => {
  const fix = {
    ...computeDestination(PARIS, 90, 80),
    accuracyM: 5,
    altitudeM: null,
    ageMs: 60_000,
    isCurrent: false,
  };
  const peer = { id: 'peer', name: 'Sam', status: 'stale', lastSeenAgeMs: 60_000, fix } as const;

  expect(listLinkItems(VIEWPOINT, [peer], null)).toMatchObject([{ name: 'Sam', isStale: true }]);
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
