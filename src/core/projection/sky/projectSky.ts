import type { DeepSkyObject, Star } from '../../astronomy/SkyObject';
import { convertEnuToEcef } from '../../geodesy/ecef';
import { toDegrees } from '../../math/angles';
import { clampToRange } from '../../math/numbers';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../../math/vector3';
import { sampleAltitudeDeg } from '../../terrain/Horizon';
import { computeStereographicFocalLength, projectDirection, type Projection } from '../Projection';
import { containsPoint, type ScreenPoint } from '../screenGeometry';
import { computeViewAngles, computeViewAxes, convertAnglesToDirection } from '../viewRotation';
import type {
  HorizonTick,
  ProjectedSelection,
  SkyFrame,
  SkyFrameInputs,
  SkySelection,
} from './SkyFrame';
import type { SkyScene } from './SkyScene';
import { type ConstellationFigure, getSymbolCatalog, type SkySymbol } from './SkySymbol';
import { SymbolProjector } from './SymbolProjector';

export const DEFAULT_FIELD_OF_VIEW_DEG = 50;
export const MINIMUM_FIELD_OF_VIEW_DEG = 10;
export const MAXIMUM_FIELD_OF_VIEW_DEG = 110;

/** The line of sight is above the middle of the screen, because a panel covers the bottom. */
const CENTER_HEIGHT_FRACTION = 0.44;
const DEFAULT_MAGNITUDE_LIMIT = 6.2;
/** Doubling the zoom shows 1/4 of the area, and the star count triples per magnitude: log₃ 4. */
const MAGNITUDES_PER_ZOOM_DOUBLING = 1.3;
/** The ground fades as the view altitude falls from 0° to -15°, to show objects below it. */
const GROUND_FADE_END_DEG = -15;
const MINIMUM_GROUND_OPACITY = 0.45;
/** 1 - cos 16°: a figure 16° off centre scores the same as a centred one whose `rank` is 1 more. */
const FEATURED_RANK_PENALTY = 0.04;
const TANGENT_STEP_RAD = 0.001;
const NADIR: Vector3 = { x: 0, y: 0, z: -1 };
const IDENTITY_AXES: SkyScene['enuAxes'] = {
  east: { x: 1, y: 0, z: 0 },
  north: { x: 0, y: 1, z: 0 },
  up: { x: 0, y: 0, z: 1 },
};
const TICK_STEP_DEG = 5;

/** The unit screen vector at `origin` along the great circle to `destination`. */
function projectTangent(
  projection: Projection,
  origin: Vector3,
  destination: Vector3,
): ScreenPoint | null {
  const tangent = computeCrossProduct(computeCrossProduct(origin, destination), origin);
  const step = scaleVector(normalizeVector(tangent), TANGENT_STEP_RAD);
  const start = projectDirection(projection, origin);
  const end = projectDirection(projection, addVectors(origin, step));
  if (start === null || end === null) {
    return null;
  }
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

function projectHorizonTicks(
  projection: Projection,
  { size, northBearingDeg }: SkyFrameInputs,
): HorizonTick[] {
  const screen = { left: 0, top: 0, right: size.width, bottom: size.height };
  const ticks: HorizonTick[] = [];
  for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += TICK_STEP_DEG) {
    const direction = convertAnglesToDirection({
      azimuthDeg: azimuthDeg + northBearingDeg,
      altitudeDeg: 0,
    });
    const point = projectDirection(projection, direction);
    const normal =
      point && containsPoint(screen, point) && projectTangent(projection, direction, NADIR);
    if (normal) {
      ticks.push({ azimuthDeg, point, normal });
    }
  }
  return ticks;
}

function computeMoonLimbAngleDeg(
  projection: Projection,
  { bodies, sunDirection }: SkyScene,
): number {
  const moon = bodies.find(({ object }) => object.id === 'moon');
  const tangent = moon && projectTangent(projection, moon.direction, sunDirection);
  return tangent ? toDegrees(Math.atan2(tangent.x, -tangent.y)) : 0;
}

function projectSelection(projection: Projection, selection: SkySelection): ProjectedSelection {
  const { direction } = selection;
  const { right, up } = projection.axes;
  const screenAngleRad = Math.atan2(
    computeDotProduct(direction, right),
    computeDotProduct(direction, up),
  );
  return {
    ...selection,
    point: projectDirection(projection, direction),
    screenAngleDeg: toDegrees(screenAngleRad),
  };
}

/** Tests whether a unit vector in the frame of `east`, `north` and `up` points into the ground. */
function createGroundTest(
  { east, north, up }: SkyScene['enuAxes'],
  { skylineDeg }: SkyFrameInputs,
): (direction: Vector3) => boolean {
  if (skylineDeg === undefined) {
    return (direction) => computeDotProduct(direction, up) < 0;
  }
  return (direction) => {
    const azimuthRad = Math.atan2(
      computeDotProduct(direction, east),
      computeDotProduct(direction, north),
    );
    const altitudeRad = Math.asin(computeDotProduct(direction, up));
    return toDegrees(altitudeRad) < sampleAltitudeDeg(skylineDeg, toDegrees(azimuthRad));
  };
}

function computeGroundOpacity({ hiddenLayers, rotation }: SkyFrameInputs): number {
  if (hiddenLayers.includes('ground')) {
    return 0;
  }
  const { altitudeDeg } = computeViewAngles(rotation);
  const fadeFraction = clampToRange(altitudeDeg / GROUND_FADE_END_DEG, 0, 1);
  return 1 - fadeFraction * (1 - MINIMUM_GROUND_OPACITY);
}

/** A binary search in `symbols`, which are ordered brightest first. */
function countVisibleSymbols(
  symbols: readonly SkySymbol<Star | DeepSkyObject>[],
  magnitudeLimit: number,
): number {
  let lowIndex = 0;
  let highIndex = symbols.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (symbols[middleIndex].object.magnitude <= magnitudeLimit) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function listShownFigures(inputs: SkyFrameInputs): readonly ConstellationFigure[] {
  const { hiddenLayers, selection, constellationDesignations } = inputs;
  const { figures } = getSymbolCatalog();
  if (constellationDesignations !== undefined) {
    return figures.filter(({ object }) => constellationDesignations.includes(object.designation));
  }
  return hiddenLayers.includes('constellations')
    ? figures.filter(({ object }) => object.id === selection?.object.id)
    : figures;
}

function findFeaturedFigure(
  figures: readonly ConstellationFigure[],
  selection: SkySelection | null,
  forward: Vector3,
): ConstellationFigure | undefined {
  const scores = figures.map(
    ({ axis, object }) => computeDotProduct(axis, forward) - FEATURED_RANK_PENALTY * object.rank,
  );
  const selectedFigure = figures.find(({ object }) => object.id === selection?.object.id);
  return selectedFigure ?? figures[scores.indexOf(Math.max(...scores))];
}

export function projectSky(inputs: SkyFrameInputs): SkyFrame {
  const { scene, selection, hiddenLayers, fieldOfViewDeg, size } = inputs;
  const { stars, deepSkyObjects } = getSymbolCatalog();
  const axes = computeViewAxes(inputs.rotation);
  const projection: Projection = {
    kind: 'stereographic',
    axes,
    center: inputs.center ?? { x: size.width / 2, y: size.height * CENTER_HEIGHT_FRACTION },
    focalLength: computeStereographicFocalLength(fieldOfViewDeg, size.width),
  };
  // Rotating the three view axes to J2000 avoids rotating every star to ENU.
  const equatorialAxes = {
    right: convertEnuToEcef(axes.right, scene.enuAxes),
    up: convertEnuToEcef(axes.up, scene.enuAxes),
    forward: convertEnuToEcef(axes.forward, scene.enuAxes),
  };
  const groundOpacity = computeGroundOpacity(inputs);
  const isGroundOpaque = groundOpacity === 1;
  const enuProjector = new SymbolProjector(
    projection,
    size,
    isGroundOpaque ? createGroundTest(IDENTITY_AXES, inputs) : null,
  );
  const equatorialProjector = new SymbolProjector(
    { ...projection, axes: equatorialAxes },
    size,
    isGroundOpaque ? createGroundTest(scene.enuAxes, inputs) : null,
  );
  const magnitudeLimit =
    DEFAULT_MAGNITUDE_LIMIT +
    MAGNITUDES_PER_ZOOM_DOUBLING * Math.log2(DEFAULT_FIELD_OF_VIEW_DEG / fieldOfViewDeg);
  const deepSkyCount = hiddenLayers.includes('deepSky')
    ? 0
    : countVisibleSymbols(deepSkyObjects, magnitudeLimit);
  const figures = listShownFigures(inputs);
  const featuredFigure = findFeaturedFigure(figures, selection, equatorialAxes.forward);
  return {
    projection,
    equatorialAxes,
    magnitudeLimit,
    groundOpacity,
    stars: equatorialProjector.projectSymbols(stars, countVisibleSymbols(stars, magnitudeLimit)),
    deepSkyObjects: equatorialProjector.projectSymbols(deepSkyObjects, deepSkyCount),
    bodies: enuProjector.projectSymbols(scene.bodies),
    satellites: enuProjector.projectSymbols(inputs.satellites),
    constellations: equatorialProjector.projectSymbols(figures),
    figurePoints: equatorialProjector.projectFigures(
      figures.filter((figure) => figure !== featuredFigure),
    ),
    featuredFigurePoints: equatorialProjector.projectFigures(
      featuredFigure ? [featuredFigure] : [],
    ),
    horizonTicks: projectHorizonTicks(projection, inputs),
    moonLimbAngleDeg: computeMoonLimbAngleDeg(projection, scene),
    selection: selection && projectSelection(projection, selection),
  };
}
