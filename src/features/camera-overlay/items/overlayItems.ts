import { getNamedStars } from '../../../core/astronomy/catalogs';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import { getBody, NAKED_EYE_PLANET_IDS, type SkyObject } from '../../../core/astronomy/SkyObject';
import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { listLibraryPlacesNear } from '../../../core/library/nearbyPlaces';
import type { Language } from '../../../core/locale/Language';
import { computeElevationAngleDeg } from '../../../core/projection/elevationAngle';
import type { ViewAngles } from '../../../core/projection/viewRotation';
import type { Localization } from '../../../i18n/Localization';
import type { LocatedDestination } from '../../../runtime/destinations/Destination';
import { type Leg, selectNearestLegs } from '../../../runtime/destinations/Leg';
import type { Position, PositionState } from '../../../runtime/position/PositionState';
import { formatSkyObjectName } from '../../sky/model/skyNames';

const MAXIMUM_DOCKED_DISTANCE_M = 100_000;
const MAXIMUM_TARGET_COUNT = 24;
const MAXIMUM_LANDMARK_COUNT = 12;
const LANDMARK_RADIUS_M = 20_000;
const MOUNTAIN_RADIUS_M = 200_000;
/** A target this close to a library place stands for it. */
const DUPLICATE_RADIUS_M = 200;
const FAINTEST_STAR_MAGNITUDE = 1;
/** The end of civil twilight, when the brightest stars appear. */
const STARLIGHT_SUN_ALTITUDE_DEG = -6;

interface BaseItem extends ViewAngles {
  /** Unique across all kinds. A ground item has the ID of its destination. */
  readonly id: string;
  readonly name: string;
}

/** A destination in the scene. It has no marker while `leg.isHere`. */
interface GroundItem extends BaseItem {
  readonly kind: 'target' | 'link' | 'landmark';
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

/** Each kind of item is one layer. */
export type OverlayLayer = OverlayItem['kind'];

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
      id: `landmark:${place.id}`,
      kind: 'landmark',
      colour: 'gray',
      icon: place.category,
      showOnCompass: false,
      showOnWatch: false,
    }));
}

/** Omits the `landmarks` that one of `targetItems` already marks. */
export function listLandmarkItems(
  positionState: PositionState,
  landmarks: readonly LocatedDestination[],
  targetItems: readonly GroundItem[],
): GroundItem[] {
  const unmarkedLandmarks = landmarks.filter((landmark) =>
    targetItems.every(
      ({ leg }) => computeSphericalDistanceM(leg.destination, landmark) > DUPLICATE_RADIUS_M,
    ),
  );
  return listGroundItems('landmark', positionState, unmarkedLandmarks);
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
