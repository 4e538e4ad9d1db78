import { getNamedStars } from '../../../core/astronomy/catalogs';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import { getBody, NAKED_EYE_PLANET_IDS, type SkyObject } from '../../../core/astronomy/SkyObject';
import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { listLibraryPlacesNear } from '../../../core/library/nearbyPlaces';
import type { Language } from '../../../core/locale/Language';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import { computeElevationAngleDeg } from '../../../core/projection/elevationAngle';
import type { ViewAngles } from '../../../core/projection/viewRotation';
import type { PathBodyId } from '../../../core/terrain/DailyPath';
import { convertSlopeToDegrees } from '../../../core/terrain/Horizon';
import { NEAR_FIELD_RADIUS_M, type Viewpoint } from '../../../core/terrain/Viewpoint';
import type { VisiblePeak } from '../../../core/terrain/visiblePeaks';
import type { Localization } from '../../../i18n/Localization';
import type { LocatedDestination } from '../../../runtime/destinations/Destination';
import { computeLeg, type Leg, selectNearestLegs } from '../../../runtime/destinations/Leg';
import type { Position, PositionState } from '../../../runtime/position/PositionState';
import { formatSkyObjectName } from '../../sky/model/skyNames';

const MAXIMUM_DOCKED_DISTANCE_M = 100_000;
const MAXIMUM_TARGET_COUNT = 24;
const MAXIMUM_LANDMARK_COUNT = 12;
const MAXIMUM_PEAK_COUNT = 80;
/** Half of the widest view, plus the turn until the next selection of peaks. */
const PEAK_SECTOR_RADIUS_DEG = 50;
const LANDMARK_RADIUS_M = 20_000;
const MOUNTAIN_RADIUS_M = 200_000;
/** A target this close to a library place stands for it. */
const DUPLICATE_RADIUS_M = 200;
const FAINTEST_STAR_MAGNITUDE = 1;
/** The end of civil twilight, when the brightest stars appear. */
const STARLIGHT_SUN_ALTITUDE_DEG = -6;
const LANDMARK_FIELDS = {
  kind: 'landmark',
  colour: 'gray',
  showOnCompass: false,
  showOnWatch: false,
} as const;

interface BaseItem extends ViewAngles {
  /** Unique across all kinds. A ground item has the ID of its destination. */
  readonly id: string;
  readonly name: string;
}

/** A destination in the scene. It has no marker while `leg.isHere`. */
interface GroundItem extends BaseItem {
  readonly kind: 'target' | 'link' | 'landmark' | 'peak';
  readonly leg: Leg;
  /** When false, the height is unknown and `altitudeDeg` is 0. */
  readonly hasElevation: boolean;
}

interface SkyItem extends BaseItem {
  readonly kind: 'sky';
  readonly object: SkyObject;
  readonly unixTimeMs: number;
  readonly latitudeDeg: number;
}

export type OverlayItem = GroundItem | SkyItem;

/** Each kind of item is one layer, as is each path. The peaks' layer includes the ridge line. */
export type OverlayLayer = OverlayItem['kind'] | PathBodyId;

/** Whether `item` has an edge marker without being selected. */
export function isDockedByDefault(item: OverlayItem): boolean {
  return (
    (item.kind === 'target' || item.kind === 'link') &&
    item.leg.distanceM <= MAXIMUM_DOCKED_DISTANCE_M
  );
}

function createGroundItem(kind: GroundItem['kind'], leg: Leg, position: Position): GroundItem {
  const { id, name, altitudeM = null } = leg.destination;
  const elevationDeg = computeElevationAngleDeg({
    distanceM: leg.distanceM,
    observerAltitudeM: position.altitudeM,
    targetAltitudeM: altitudeM,
    verticalAccuracyM: position.verticalAccuracyM,
  });
  const angles = { azimuthDeg: leg.trueBearingDeg, altitudeDeg: elevationDeg ?? 0 };
  return { ...angles, kind, id, name, leg, hasElevation: elevationDeg !== null };
}

/** The `maximumCount` nearest of `destinations`, nearest first. Empty without a position. */
export function listGroundItems(
  kind: GroundItem['kind'],
  positionState: PositionState,
  destinations: readonly LocatedDestination[],
  maximumCount?: number,
): GroundItem[] {
  const { position } = positionState;
  const legs = selectNearestLegs(positionState, destinations, maximumCount);
  return position === null ? [] : legs.map((leg) => createGroundItem(kind, leg, position));
}

/** The nearest targets, and the one with `selectedItemId` however far it is. */
export function listTargetItems(
  positionState: PositionState,
  targets: readonly LocatedDestination[],
  selectedItemId: string | null,
): GroundItem[] {
  const items = listGroundItems('target', positionState, targets, MAXIMUM_TARGET_COUNT);
  const selectedTarget = targets.find(({ id }) => id === selectedItemId);
  return selectedTarget && !items.some(({ id }) => id === selectedItemId)
    ? [...items, ...listGroundItems('target', positionState, [selectedTarget])]
    : items;
}

/** Landmarks are not registered, so the user saves one before navigating to it. */
export function findNearbyLandmarks(position: LatLon, language: Language): LocatedDestination[] {
  return [
    listLibraryPlacesNear(position, LANDMARK_RADIUS_M, ['landmark', 'holySite'], language),
    listLibraryPlacesNear(position, MOUNTAIN_RADIUS_M, ['mountain'], language),
  ]
    .flatMap((places) => places.slice(0, MAXIMUM_LANDMARK_COUNT))
    .map((place) => ({
      ...place,
      ...LANDMARK_FIELDS,
      id: `landmark:${place.id}`,
      icon: place.category,
    }));
}

function isMarked(place: LatLon, targetItems: readonly GroundItem[]): boolean {
  return targetItems.some(
    ({ leg }) => computeSphericalDistanceM(leg.destination, place) <= DUPLICATE_RADIUS_M,
  );
}

/** Omits the `landmarks` that one of `targetItems` already marks. */
export function listLandmarkItems(
  positionState: PositionState,
  landmarks: readonly LocatedDestination[],
  targetItems: readonly GroundItem[],
): GroundItem[] {
  const unmarkedLandmarks = landmarks.filter((landmark) => !isMarked(landmark, targetItems));
  return listGroundItems('landmark', positionState, unmarkedLandmarks);
}

function formatPeakId({ place }: VisiblePeak): string {
  return `peak:${place.lat},${place.lon},${place.name}`;
}

/** The first of `peaks` around `viewAzimuthDeg`, and the selected one in any direction. */
export function selectPeaksInSector(
  peaks: readonly VisiblePeak[],
  viewAzimuthDeg: number,
  selectedItemId: string | null,
): VisiblePeak[] {
  const sectorPeaks = peaks
    .filter(
      ({ azimuthDeg }) =>
        Math.abs(normalizeSignedDegrees(azimuthDeg - viewAzimuthDeg)) <= PEAK_SECTOR_RADIUS_DEG,
    )
    .slice(0, MAXIMUM_PEAK_COUNT);
  const selectedPeak = peaks.find((peak) => formatPeakId(peak) === selectedItemId);
  return selectedPeak && !sectorPeaks.includes(selectedPeak)
    ? [selectedPeak, ...sectorPeaks]
    : sectorPeaks;
}

/** Omits the `peaks` that are saved as one of `targetItems`. */
export function listPeakItems(
  positionState: PositionState,
  peaks: readonly VisiblePeak[],
  targetItems: readonly GroundItem[],
): GroundItem[] {
  return peaks.flatMap((peak): GroundItem[] => {
    const { place, azimuthDeg, altitudeDeg } = peak;
    const { name } = place;
    const id = formatPeakId(peak);
    const leg = computeLeg(positionState, {
      ...place,
      ...LANDMARK_FIELDS,
      id,
      icon: 'mountain' as const,
    });
    const namesakes = targetItems.filter((item) => item.name === name);
    return leg === null || isMarked(place, namesakes)
      ? []
      : [{ kind: 'peak', id, name, azimuthDeg, altitudeDeg, leg, hasElevation: true }];
  });
}

/** Puts an item whose height is unknown on the terrain instead of at eye level. */
export function applyTerrainHeight(item: GroundItem, viewpoint: Viewpoint): GroundItem {
  const point = item.hasElevation ? null : viewpoint.locatePoint(item.leg.destination);
  if (point === null || point.distanceM < NEAR_FIELD_RADIUS_M) {
    return item;
  }
  const slope = viewpoint.computeSlope(
    point.distanceM,
    item.leg.destination.altitudeM ?? point.heightM,
  );
  return { ...item, altitudeDeg: convertSlopeToDegrees(slope), hasElevation: true };
}

/** The Sun and the Moon while they are up, and after dusk the bright planets and stars. */
export function listSkyItems(
  position: LatLon,
  unixTimeMs: number,
  localization: Localization,
): SkyItem[] {
  const sunAltitudeDeg = computeHorizontalPosition(
    getBody('sun'),
    position,
    unixTimeMs,
  ).altitudeDeg;
  const planets = sunAltitudeDeg < 0 ? NAKED_EYE_PLANET_IDS.map(getBody) : [];
  const stars =
    sunAltitudeDeg < STARLIGHT_SUN_ALTITUDE_DEG
      ? getNamedStars().filter(({ magnitude }) => magnitude <= FAINTEST_STAR_MAGNITUDE)
      : [];
  return [getBody('sun'), getBody('moon'), ...planets, ...stars]
    .map((object): SkyItem => ({
      ...computeHorizontalPosition(object, position, unixTimeMs),
      kind: 'sky',
      id: `sky:${object.id}`,
      name: formatSkyObjectName(object, localization),
      object,
      unixTimeMs,
      latitudeDeg: position.lat,
    }))
    .filter(({ altitudeDeg }) => altitudeDeg > 0);
}
