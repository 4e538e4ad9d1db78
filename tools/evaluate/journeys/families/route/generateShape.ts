import type { NoiseGenerator } from '../../../../../dev/simulator/NoiseGenerator';
import { toRadians } from '../../../../../src/core/math/angles';
import {
  addPlaneVectors,
  createPlaneVector,
  type PlaneVector,
  ZERO_PLANE_VECTOR,
} from '../../../../../src/core/math/planeVector';

export const SHAPE_NAMES = [
  'one_way',
  'loop',
  'out_and_back',
  'figure_eight',
  'switchbacks',
] as const;
export type ShapeName = (typeof SHAPE_NAMES)[number];

function connectLegs(legs: readonly PlaneVector[]): PlaneVector[] {
  const corners = [ZERO_PLANE_VECTOR];
  legs.forEach((leg, index) => corners.push(addPlaneVectors(corners[index], leg)));
  return corners;
}

/** Its legs deviate by up to 70° from north, so it never crosses itself. */
function generatePath(random: NoiseGenerator, legCount: number): PlaneVector[] {
  return connectLegs(
    Array.from({ length: legCount }, () =>
      createPlaneVector(random.generateInRange([-70, 70]), random.generateInRange([30, 120])),
    ),
  );
}

function generateLoop(random: NoiseGenerator): PlaneVector[] {
  const radiusM = random.generateInRange([50, 140]);
  const cornerCount = random.chooseElement([4, 6, 12]);
  const corners = Array.from({ length: cornerCount }, (_, index) =>
    createPlaneVector((360 * index) / cornerCount, radiusM * random.generateInRange([0.8, 1.2])),
  );
  return [...corners, corners[0]];
}

/** It starts at the crossing or at the tip of a lobe. */
function generateFigureEight(random: NoiseGenerator): PlaneVector[] {
  const lobeLengthM = random.generateInRange([80, 150]);
  const startDeg = random.chooseElement([0, 90]);
  return Array.from({ length: 25 }, (_, index) => {
    const angleRad = toRadians(startDeg + 15 * index);
    return {
      eastM: (lobeLengthM * Math.sin(2 * angleRad)) / 2,
      northM: lobeLengthM * Math.sin(angleRad),
    };
  });
}

/** Two hairpins on the same side are 25–60 m apart. */
function generateSwitchbacks(random: NoiseGenerator): PlaneVector[] {
  const widthM = random.generateInRange([50, 110]);
  const northM = random.generateInRange([12.5, 30]);
  return connectLegs(
    Array.from({ length: 6 }, (_, index) => ({ eastM: widthM * (-1) ** index, northM })),
  );
}

/** Returns the corners of a route of about 300–900 m. */
export function generateShape(random: NoiseGenerator, shapeName: ShapeName): PlaneVector[] {
  switch (shapeName) {
    case 'one_way':
      return generatePath(random, 7);
    case 'loop':
      return generateLoop(random);
    case 'out_and_back': {
      const path = generatePath(random, 4);
      return [...path, ...path.slice(0, -1).reverse()];
    }
    case 'figure_eight':
      return generateFigureEight(random);
    case 'switchbacks':
      return generateSwitchbacks(random);
  }
}
