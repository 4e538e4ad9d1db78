import fc from 'fast-check';

import { listOverlappingLabels } from '../../../../test/support/browser/listOverlappingLabels';
import { getBody } from '../../astronomy/SkyObject';
import { HORIZON_RAY_COUNT } from '../../terrain/Horizon';
import { createViewRotation } from '../viewRotation';
import { findObjectAt } from './findObjectAt';
import { layoutSkyLabels } from './layoutSkyLabels';
import { projectSky } from './projectSky';
import type { SkyFrame, SkyFrameInputs } from './SkyFrame';
import { createSkyScene, needsSunWarning } from './SkyScene';

const PARIS = { lat: 48.853, lon: 2.3055 };
const SYDNEY = { lat: -33.87, lon: 151.21 };
const EVENING_MS = Date.parse('2027-01-15T20:41:00Z');
const PARIS_SCENE = createSkyScene(PARIS, EVENING_MS);

function projectView(
  azimuthDeg: number,
  altitudeDeg: number,
  changes: Partial<SkyFrameInputs> = {},
) {
  return projectSky({
    scene: PARIS_SCENE,
    satellites: [],
    selection: null,
    hiddenLayers: [],
    northBearingDeg: 0,
    rotation: createViewRotation({ azimuthDeg, altitudeDeg }),
    fieldOfViewDeg: 50,
    size: { width: 390, height: 844 },
    ...changes,
  });
}

function getStar(frame: SkyFrame, name: string) {
  const star = frame.stars.find(({ object }) => object.names?.en === name);
  if (star === undefined) {
    throw new Error(`frame.stars has no star named "${name}"`);
  }
  return star;
}

function layoutFrame(frame: SkyFrame) {
  const bounds = { left: 0, top: 100, right: 390, bottom: 800 };
  return layoutSkyLabels(frame, {
    hiddenLayers: [],
    bounds,
    previousLabels: [],
    measureLabel: () => ({ width: 70, height: 17 }),
  });
}

test('omits the stars behind the skyline', () => {
  const skylineDeg = new Float32Array(HORIZON_RAY_COUNT).fill(30, 0, HORIZON_RAY_COUNT / 2);

  const names = projectView(155, 30, { skylineDeg }).stars.map(({ object }) => object.names?.en);

  expect(names.filter((name) => name === 'Sirius' || name === 'Betelgeuse')).toEqual([
    'Betelgeuse',
  ]);
});

// Polaris is 0.63° from the pole, which is 5 dp at this zoom.
test.each([PARIS, { lat: 78.22, lon: 15.65 }])(
  'Polaris is due north, as high as the latitude $lat',
  (location) => {
    const frame = projectView(0, location.lat, { scene: createSkyScene(location, EVENING_MS) });
    const { x, y } = getStar(frame, 'Polaris');

    expect(Math.hypot(x - frame.projection.center.x, y - frame.projection.center.y)).toBeLessThan(
      6,
    );
  },
);

test.each([
  { location: PARIS, time: '2027-01-15T21:45:00Z', azimuthDeg: 180, expectedSign: -1 },
  { location: SYDNEY, time: '2027-01-15T11:50:00Z', azimuthDeg: 0, expectedSign: 1 },
])(
  'orients Orion for the latitude $location.lat',
  ({ location, time, azimuthDeg, expectedSign }) => {
    const frame = projectView(azimuthDeg, 48, {
      scene: createSkyScene(location, Date.parse(time)),
    });
    const betelgeuse = getStar(frame, 'Betelgeuse');
    const rigel = getStar(frame, 'Rigel');

    expect([betelgeuse.x - rigel.x, betelgeuse.y - rigel.y].map(Math.sign)).toEqual([
      expectedSign,
      expectedSign,
    ]);
  },
);

test('the ground hides the stars below the horizon', () => {
  const frame = projectView(180, 0.01);

  expect(Math.max(...frame.stars.map(({ y }) => y))).toBeLessThan(frame.projection.center.y + 1);
});

test('a downward view shows the stars below the horizon', () => {
  expect(projectView(312, -90).stars.map(({ object }) => object.names?.en)).toContain('Acrux');
});

test('the evening crescent is lit from the lower right in Paris', () => {
  const scene = createSkyScene(PARIS, Date.parse('2027-01-11T17:05:00Z'));

  expect(Math.abs(projectView(220, 20, { scene }).moonLimbAngleDeg - 135)).toBeLessThan(20);
});

test('sky labels never overlap in any direction or zoom', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: 10, max: 110 }),
      (azimuthDeg, altitudeDeg, fieldOfViewDeg) => {
        expect(
          listOverlappingLabels(
            layoutFrame(projectView(azimuthDeg, altitudeDeg, { fieldOfViewDeg })),
          ),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('the name of a constellation always spans its label point', () => {
  const frame = projectView(146, 33, { fieldOfViewDeg: 110 });

  const displacedLabels = layoutFrame(frame).filter(({ request, rectangle }) =>
    frame.constellations.some(
      ({ object, x }) =>
        request.id.endsWith(object.id) && (x < rectangle.left || x > rectangle.right),
    ),
  );

  expect(displacedLabels).toEqual([]);
});

test('names a planet that bright stars surround', () => {
  const frame = projectView(88, 17);
  const jupiter = frame.bodies.find(({ object }) => object.id === 'jupiter');
  const stars = [-20, 0, 20].flatMap((offsetX) =>
    [-20, 0, 20].map((offsetY) => ({
      ...frame.stars[0],
      x: jupiter.x + offsetX,
      y: jupiter.y + offsetY,
      radius: 3,
    })),
  );

  const labels = layoutFrame({
    ...frame,
    stars: stars.map((star) => ({ ...star, object: { ...star.object, names: null } })),
  });

  expect(labels.map(({ request }) => request.id)).toContain('object/jupiter');
});

test('a tap 15 dp from Sirius identifies it', () => {
  const frame = projectView(146, 33);
  const { x, y, object } = getStar(frame, 'Sirius');

  expect(findObjectAt({ x, y: y - 15 }, frame, [])).toBe(object);
});

test('a tap on the name of a constellation identifies it', () => {
  const frame = projectView(146, 33);
  const labels = layoutFrame(frame);
  const [{ rectangle }] = labels.filter(({ request }) => request.id.endsWith('constellation:Ori'));

  expect(findObjectAt({ x: rectangle.left + 5, y: rectangle.top + 5 }, frame, labels)?.id).toBe(
    'constellation:Ori',
  );
});

// The Moon eclipses the Sun at about 10:00 UTC on that day.
test.each([
  { bodyId: 'sun', time: '2027-08-02T00:00:00Z', expected: true },
  { bodyId: 'moon', time: '2027-08-02T12:00:00Z', expected: true },
  { bodyId: 'moon', time: '2027-08-02T00:00:00Z', expected: false },
  { bodyId: 'saturn', time: '2027-08-02T12:00:00Z', expected: false },
] as const)('the Sun warning for $bodyId at $time is $expected', ({ bodyId, time, expected }) => {
  expect(needsSunWarning(getBody(bodyId), PARIS, Date.parse(time))).toBe(expected);
});
