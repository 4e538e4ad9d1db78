import { computeDestination } from '../geodesy/bearing';
import {
  findClosestToHeading,
  selectCompassItems,
  selectCompassItemsByPriority,
} from './selectCompassItems';

const ORIGIN = { lat: 48.853, lon: 2.3055 };

function selectDistancesM(accuracyM: number, distancesM: number[]) {
  const items = distancesM.map((distanceM) => computeDestination(ORIGIN, 90, distanceM));
  const { hereItems, pinnedItems } = selectCompassItems({ ...ORIGIN, accuracyM }, items);
  return {
    here: hereItems.map(({ distanceM }) => Math.round(distanceM)),
    pinned: pinnedItems.map(({ distanceM }) => Math.round(distanceM)),
  };
}

test('pins the 8 nearest items, nearest first', () => {
  const { pinned } = selectDistancesM(4, [900, 800, 700, 600, 500, 400, 300, 200, 100]);
  expect(pinned).toEqual([100, 200, 300, 400, 500, 600, 700, 800]);
});

test('an item within the position error is here', () => {
  expect(selectDistancesM(20, [19, 21])).toEqual({ here: [19], pinned: [21] });
});

test('a coarse fix puts no item beyond 50 m here', () => {
  expect(selectDistancesM(2000, [49, 51])).toEqual({ here: [49], pinned: [51] });
});

test('items that are here do not count toward the pin limit', () => {
  expect(selectDistancesM(4, [...Array(20).fill(1), 100]).pinned).toEqual([100]);
});

test('a priority item keeps its pin beside 8 nearer items', () => {
  const [priorityItem, ...otherItems] = [900, 10, 20, 30, 40, 50, 60, 70, 80].map((distanceM) =>
    computeDestination(ORIGIN, 90, distanceM),
  );
  const { pinnedItems } = selectCompassItemsByPriority(
    { ...ORIGIN, accuracyM: 4 },
    [priorityItem],
    otherItems,
  );
  expect(pinnedItems.map(({ item }) => item)).toEqual([...otherItems.slice(0, 7), priorityItem]);
});

test('finds the item closest to the heading across north', () => {
  const items = [{ bearingDeg: 330 }, { bearingDeg: 5 }];
  expect(findClosestToHeading(items, 355)).toBe(items[1]);
});

test('finds no item closest to the heading in an empty list', () => {
  expect(findClosestToHeading([], 0)).toBeUndefined();
});
