import { getNamedStars } from '../../../core/astronomy/catalogs';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import { getBody, NAKED_EYE_PLANET_IDS } from '../../../core/astronomy/SkyObject';
import { selectCompassItems } from '../../../core/compass/selectCompassItems';
import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import { listLibraryPlacesNear } from '../../../core/library/nearbyPlaces';
import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import { type Peer, selectLocatedPeers } from '../../../core/link-protocol/Peer';
import type { Language } from '../../../core/locale/Language';
import { isFixInaccurate } from '../../../core/position/fixQuality';
import { computeElevationAngleDeg } from '../../../core/projection/elevationAngle';
import type { Localization } from '../../../i18n/Localization';
import type { Position } from '../../../runtime/position/PositionState';
import type { Target } from '../../../store/targets';
import { formatSkyObjectName } from '../../sky/model/skyNames';
import {
  createItemId,
  type LandmarkItem,
  type LinkItem,
  type PlaceSighting,
  type SkyItem,
  type TargetItem,
} from './OverlayItem';

const MAXIMUM_TARGET_COUNT = 24;
const MAXIMUM_LANDMARK_COUNT = 12;
const LANDMARK_RADIUS_M = 20_000;
const MOUNTAIN_RADIUS_M = 200_000;
/** A target this close to a library place stands for it. */
const DUPLICATE_RADIUS_M = 200;
const FAINTEST_STAR_MAGNITUDE = 1;
/** The end of civil twilight, when the brightest stars appear. */
const STARLIGHT_SUN_ALTITUDE_DEG = -6;

export interface Viewpoint {
  readonly position: Position;
  readonly isFixLost: boolean;
}

interface Place extends LatLon {
  /** Above mean sea level. */
  readonly alt: number | null;
}

/** The `maximumCount` nearest of `places`, nearest first. */
function computeSightings<Source extends Place>(
  { position, isFixLost }: Viewpoint,
  places: readonly Source[],
  maximumCount = places.length,
): { readonly source: Source; readonly sighting: PlaceSighting }[] {
  const { hereItems, pinnedItems } = selectCompassItems(position, places, maximumCount);
  const isStale = isFixLost || isFixInaccurate(position);
  return [...hereItems, ...pinnedItems].map(({ item, bearingDeg, distanceM }, index) => {
    const elevationDeg = computeElevationAngleDeg({
      distanceM,
      observerAltitudeM: position.altitudeM,
      targetAltitudeM: item.alt,
      verticalAccuracyM: position.verticalAccuracyM,
    });
    const sighting = {
      azimuthDeg: bearingDeg,
      altitudeDeg: elevationDeg ?? 0,
      hasElevation: elevationDeg !== null,
      distanceM,
      isHere: index < hereItems.length,
      isStale,
    };
    return { source: item, sighting };
  });
}

/** The nearest targets, and the one with `selectedItemId` however far it is. */
export function listTargetItems(
  viewpoint: Viewpoint,
  targets: readonly Target[],
  selectedItemId: string | null,
): TargetItem[] {
  const sightings = computeSightings(viewpoint, targets, MAXIMUM_TARGET_COUNT);
  const selectedTarget = targets.find(({ id }) => createItemId('target', id) === selectedItemId);
  if (selectedTarget && !sightings.some(({ source }) => source === selectedTarget)) {
    sightings.push(...computeSightings(viewpoint, [selectedTarget]));
  }
  return sightings.map(({ source: target, sighting }) => ({
    ...sighting,
    kind: 'target',
    id: createItemId('target', target.id),
    name: target.name,
    target,
  }));
}

export function listLinkItems(
  viewpoint: Viewpoint,
  peers: readonly Peer[],
  meetingPoint: MeetingPoint | null,
): LinkItem[] {
  const places = [
    ...selectLocatedPeers(peers).map((peer) => ({
      ...peer.fix,
      id: peer.id,
      name: peer.name,
      peer,
    })),
    ...(meetingPoint ? [{ ...meetingPoint, id: 'meetingPoint', isCurrent: true, peer: null }] : []),
  ].map((place) => ({ ...place, alt: place.altitudeM }));
  return computeSightings(viewpoint, places).map(
    ({ source: { id, name, peer, isCurrent }, sighting }) => ({
      ...sighting,
      isStale: sighting.isStale || !isCurrent,
      kind: 'link',
      id: createItemId('link', id),
      name,
      peer,
    }),
  );
}

export function findNearbyLandmarks(position: LatLon, language: Language): LibraryPlace[] {
  const landmarks = listLibraryPlacesNear(
    position,
    LANDMARK_RADIUS_M,
    ['landmark', 'holySite'],
    language,
  );
  const mountains = listLibraryPlacesNear(position, MOUNTAIN_RADIUS_M, ['mountain'], language);
  return [landmarks, mountains].flatMap((places) => places.slice(0, MAXIMUM_LANDMARK_COUNT));
}

/** Omits the places that one of `targetItems` already marks. */
export function listLandmarkItems(
  viewpoint: Viewpoint,
  places: readonly LibraryPlace[],
  targetItems: readonly TargetItem[],
): LandmarkItem[] {
  const unmarkedPlaces = places
    .filter((place) =>
      targetItems.every(
        ({ target }) => computeSphericalDistanceM(target, place) > DUPLICATE_RADIUS_M,
      ),
    )
    .map((place) => ({ ...place, alt: place.altitudeM }));
  return computeSightings(viewpoint, unmarkedPlaces).map(({ source: place, sighting }) => ({
    ...sighting,
    kind: 'landmark',
    id: createItemId('landmark', place.id),
    name: place.name,
    place,
  }));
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
      id: createItemId('sky', object.id),
      name: formatSkyObjectName(object, localization),
      object,
      unixTimeMs,
      latitudeDeg: position.lat,
    }))
    .filter(({ altitudeDeg }) => altitudeDeg > 0);
}
