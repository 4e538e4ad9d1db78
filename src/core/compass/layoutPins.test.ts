import fc from 'fast-check';

import { toRadians } from '../math/angles';
import { layoutPins } from './layoutPins';
import { spreadPins } from './spreadPins';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const DEFAULT_SCENE = { bearingsDeg: [0], trueHeadingDeg: 0, faceRadius: 120, labelWidth: 36 };

const sceneArbitrary = fc.record({
  bearingsDeg: fc.array(fc.integer({ min: 0, max: 359 }), { maxLength: 8 }),
  trueHeadingDeg: fc.integer({ min: 0, max: 359 }),
  faceRadius: fc.integer({ min: 89, max: 150 }),
  labelWidth: fc.integer({ min: 20, max: 64 }),
});

/** The placements with their screen coordinates. */
function layoutScene(scene: Partial<typeof DEFAULT_SCENE>) {
  const { bearingsDeg, labelWidth, ...view } = { ...DEFAULT_SCENE, ...scene };
  const items = bearingsDeg.map((trueBearingDeg, index) => ({ trueBearingDeg, distanceM: index }));
  const pins = spreadPins(items, view.faceRadius).map((pin) => ({ ...pin, labelWidth }));
  return layoutPins(pins, view).map((placement) => {
    const angleRad = toRadians(placement.bearingDeg - view.trueHeadingDeg);
    const y = -placement.radius * Math.cos(angleRad);
    const labelY = placement.labelOffsetY === null ? null : y + placement.labelOffsetY;
    return { ...placement, x: placement.radius * Math.sin(angleRad), y, labelY };
  });
}

function listOrderedPairs<Item>(items: Item[]) {
  return items.flatMap((first) =>
    items.filter((second) => second !== first).map((second) => [first, second]),
  );
}

test.each([
  { trueHeadingDeg: 0, expected: 26 },
  { trueHeadingDeg: 180, expected: -26 },
])('a label faces the centre at heading $trueHeadingDeg', ({ trueHeadingDeg, expected }) => {
  expect(layoutScene({ trueHeadingDeg })).toMatchObject([{ radius: 94, labelOffsetY: expected }]);
});

test('the labels of two displaced pins face away from their dots', () => {
  const placements = layoutScene({ bearingsDeg: [62, 68], trueHeadingDeg: 312 });
  expect(placements.map((placement) => placement.labelOffsetY)).toEqual([-26, 26]);
});

test.each([[[62, 68]], [[62, 65, 68]]])(
  'pins at %j keep their labels at every heading',
  (bearingsDeg) => {
    const headingsWithHiddenLabelDeg = [...Array(360).keys()].filter((trueHeadingDeg) =>
      layoutScene({ bearingsDeg, trueHeadingDeg }).some(({ labelY }) => labelY === null),
    );
    expect(headingsWithHiddenLabelDeg).toEqual([]);
  },
);

test('pin centres are at least 48 dp apart', () => {
  fc.assert(
    fc.property(sceneArbitrary, (scene) =>
      listOrderedPairs(layoutScene(scene)).every(
        ([first, second]) => Math.hypot(first.x - second.x, first.y - second.y) >= 48,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('labels clear the face edge by 5 dp', () => {
  fc.assert(
    fc.property(sceneArbitrary, (scene) =>
      layoutScene(scene).every(
        ({ x, labelY }) =>
          labelY === null ||
          Math.hypot(Math.abs(x) + scene.labelWidth / 2, Math.abs(labelY) + 7) <=
            scene.faceRadius - 5,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('labels do not intersect each other', () => {
  fc.assert(
    fc.property(sceneArbitrary, (scene) =>
      listOrderedPairs(layoutScene(scene)).every(
        ([first, second]) =>
          first.labelY === null ||
          second.labelY === null ||
          Math.abs(first.x - second.x) >= scene.labelWidth ||
          Math.abs(first.labelY - second.labelY) >= 14,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('labels do not cover other pins', () => {
  fc.assert(
    fc.property(sceneArbitrary, (scene) =>
      listOrderedPairs(layoutScene(scene)).every(
        ([first, second]) =>
          first.labelY === null ||
          Math.abs(first.x - second.x) >= scene.labelWidth / 2 + 16 ||
          Math.abs(first.labelY - second.y) >= 7 + 16,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('no label touches the magnetic marker', () => {
  fc.assert(
    fc.property(sceneArbitrary, (scene) => {
      const radius = scene.faceRadius - 8;
      const markerX = radius * Math.sin(toRadians(-scene.trueHeadingDeg));
      const markerY = -radius * Math.cos(toRadians(scene.trueHeadingDeg));
      const pins = layoutScene({ ...scene, magneticMarker: { bearingDeg: 0, radius } });

      const touchingPins = pins.filter(
        ({ x, labelY }) =>
          labelY !== null &&
          Math.abs(x - markerX) < scene.labelWidth / 2 + 8 &&
          Math.abs(labelY - markerY) < 7 + 8,
      );
      expect(touchingPins).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
