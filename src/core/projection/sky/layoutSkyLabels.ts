import { FEATURED_SATELLITES } from '../../astronomy/satellites/Satellite';
import type { SkyObject } from '../../astronomy/SkyObject';
import {
  type LabelRequest,
  layoutLabels,
  listCandidatesAround,
  type PlacedLabel,
} from '../layoutLabels';
import {
  containsPoint,
  createBoundingSquare,
  type ScreenPoint,
  type ScreenRectangle,
  type ScreenSize,
} from '../screenGeometry';
import type { HorizonTick, ProjectedSymbol, SkyFrame } from './SkyFrame';
import type { SkyLayer } from './SkyScene';

export const RETICLE_RADIUS = 26;
export const SELECTION_RADII = { identified: 21, guiding: 21, near: 21, found: 36 };

const SYMBOL_LABEL_GAP_DP = 6;
const HORIZON_LABEL_DISTANCE_DP = 22;
// Stars and deep-sky objects are named when they are this much brighter than the magnitude limit.
const STAR_NAME_MAGNITUDE_MARGIN = 4;
const DEEP_SKY_NAME_MAGNITUDE_MARGIN = 1.5;
/** A label may cover a star whose radius is below 1.6 dp, that is, fainter than magnitude 2.8. */
const MINIMUM_OBSTACLE_RADIUS_DP = 1.6;
/** From a constellation's label point, in label widths and heights, best first. */
const CONSTELLATION_LABEL_OFFSETS: readonly ScreenPoint[] = [0, -0.25, 0.25].flatMap((x) =>
  [0, 1, -1, 2, -2].map((y) => ({ x, y })),
);

export type SkyLabelContent =
  | {
      readonly style: 'object' | 'constellation' | 'selection' | 'found';
      readonly object: SkyObject;
    }
  | { readonly style: 'compassPoint' | 'azimuth'; readonly azimuthDeg: number };

export interface SkyLabelRequest extends LabelRequest {
  readonly content: SkyLabelContent;
}

export type SkyLabel = PlacedLabel<SkyLabelRequest>;

export interface SkyLabelOptions {
  readonly hiddenLayers: readonly SkyLayer[];
  /** The part of the map that no control covers. */
  readonly bounds: ScreenRectangle;
  readonly previousLabels: readonly SkyLabel[];
  readonly measureLabel: (content: SkyLabelContent) => ScreenSize;
}

export function getSkyLabelId(content: SkyLabelContent): string {
  return `${content.style}/${'object' in content ? content.object.id : content.azimuthDeg}`;
}

/** A long name that moved aside by half its width would lie on the neighbouring figure. */
function listConstellationCandidates({ x, y }: ScreenPoint, size: ScreenSize): ScreenPoint[] {
  return CONSTELLATION_LABEL_OFFSETS.map((offset) => ({
    x: x + offset.x * size.width,
    y: y + offset.y * size.height,
  }));
}

function createSymbolRequest(
  symbol: ProjectedSymbol,
  content: SkyLabelContent,
  { measureLabel }: SkyLabelOptions,
): SkyLabelRequest {
  const size = measureLabel(content);
  const candidates =
    content.style === 'constellation'
      ? listConstellationCandidates(symbol, size)
      : listCandidatesAround(symbol, symbol.radius + SYMBOL_LABEL_GAP_DP, size);
  return { id: getSkyLabelId(content), content, size, candidates };
}

function createHorizonRequest(
  { azimuthDeg, point, normal }: HorizonTick,
  { measureLabel }: SkyLabelOptions,
): SkyLabelRequest {
  const content: SkyLabelContent = {
    style: azimuthDeg % 45 === 0 ? 'compassPoint' : 'azimuth',
    azimuthDeg,
  };
  const center = {
    x: point.x + normal.x * HORIZON_LABEL_DISTANCE_DP,
    y: point.y + normal.y * HORIZON_LABEL_DISTANCE_DP,
  };
  return { id: getSkyLabelId(content), content, size: measureLabel(content), candidates: [center] };
}

/** The symbols that get a name label, highest priority first. */
function listNamedSymbols(frame: SkyFrame): ProjectedSymbol[] {
  const starLimit = frame.magnitudeLimit - STAR_NAME_MAGNITUDE_MARGIN;
  const deepSkyLimit = frame.magnitudeLimit - DEEP_SKY_NAME_MAGNITUDE_MARGIN;
  return [
    ...frame.bodies,
    ...frame.satellites.filter(({ object }) => object.id in FEATURED_SATELLITES),
    ...frame.stars.filter(({ object }) => object.names !== null && object.magnitude <= starLimit),
    ...frame.deepSkyObjects.filter(({ object }) => object.magnitude <= deepSkyLimit),
    ...frame.constellations,
  ];
}

function getSelectionSymbol({ selection }: SkyFrame): ProjectedSymbol | null {
  return selection?.point
    ? { ...selection.point, object: selection.object, radius: SELECTION_RADII[selection.state] }
    : null;
}

/** The areas of `symbols`, of the selection and of the reticle. */
function listObstacles(frame: SkyFrame, symbols: readonly ProjectedSymbol[]): ScreenRectangle[] {
  const obstacles = [...symbols, getSelectionSymbol(frame)]
    .filter((symbol) => symbol !== null)
    .map((symbol) => createBoundingSquare(symbol, symbol.radius));
  if (frame.selection?.state === 'guiding') {
    obstacles.push(createBoundingSquare(frame.projection.center, RETICLE_RADIUS));
  }
  return obstacles;
}

function isBodyRequest({ content }: SkyLabelRequest): boolean {
  return 'object' in content && content.object.kind === 'body';
}

/**
 * Priority: the selection, compass points, bodies, stars, deep sky, constellations, azimuths.
 * Only the name of a body that has no other position covers a bright star.
 */
export function layoutSkyLabels(frame: SkyFrame, options: SkyLabelOptions): SkyLabel[] {
  const { bounds, hiddenLayers, previousLabels } = options;
  const horizonRequests = frame.horizonTicks
    .filter(({ azimuthDeg }) => azimuthDeg % 15 === 0)
    .map((tick) => createHorizonRequest(tick, options));
  const symbolRequests = (hiddenLayers.includes('names') ? [] : listNamedSymbols(frame))
    .filter(
      (symbol) => containsPoint(bounds, symbol) && symbol.object.id !== frame.selection?.object.id,
    )
    .map((symbol) => {
      const style = symbol.object.kind === 'constellation' ? 'constellation' : 'object';
      return createSymbolRequest(symbol, { style, object: symbol.object }, options);
    });
  const requests = [
    ...horizonRequests.filter(({ content }) => content.style === 'compassPoint'),
    ...symbolRequests,
    ...horizonRequests.filter(({ content }) => content.style === 'azimuth'),
  ];
  const selectionSymbol = getSelectionSymbol(frame);
  if (selectionSymbol !== null) {
    const style = frame.selection?.state === 'found' ? 'found' : 'selection';
    requests.unshift(
      createSymbolRequest(selectionSymbol, { style, object: selectionSymbol.object }, options),
    );
  }
  const brightStars = frame.stars.filter(({ radius }) => radius >= MINIMUM_OBSTACLE_RADIUS_DP);
  const labels = layoutLabels(requests, {
    bounds,
    previousLabels,
    obstacles: listObstacles(frame, [...frame.bodies, ...frame.deepSkyObjects, ...brightStars]),
  });
  const omittedBodyRequests = requests
    .filter(isBodyRequest)
    .filter((request) => !labels.some((label) => label.request === request));
  const bodyLabels = layoutLabels(omittedBodyRequests, {
    bounds,
    previousLabels,
    obstacles: [...listObstacles(frame, frame.bodies), ...labels.map(({ rectangle }) => rectangle)],
  });
  return [...labels, ...bodyLabels];
}
