import {
  addPlaneVectors,
  computePlaneDistanceM,
  createPlaneVector,
  type PlaneVector,
} from '../../../../../src/core/math/planeVector';
import { completeWork } from '../../../../../src/core/state/SlicedWork';
import { Route } from '../../../../../src/core/track/guidance/Route';
import { START_POINT } from '../../../../../src/core/track/TrackEstimator';
import { planTrackImport } from '../../../../../src/features/track/model/planTrackImport';
import { putTrack } from '../../../../../src/store/tracks';
import type { Family } from '../../Family';
import type { Journey } from '../../Journey';
import { openTrackScreen, waitUntilTrackOpened } from '../../openTrackScreen';
import { Site } from '../../Site';
import { computeTimeoutMs, SimulatedUser } from '../../user/SimulatedUser';
import {
  type Deviation,
  generateScenario,
  type Join,
  type RouteScenario,
} from './generateScenario';

/** An out-and-back is joined on its way out. */
const MAXIMUM_JOIN_FRACTIONS = { out_and_back: 0.3, other: 0.6 };
const DEVIATION_START_RADIUS_M = 15;
/** On a circular route, the end counts only after this share of the needed distance. */
const MINIMUM_COMPLETED_FRACTION = 0.7;

/** A deviation's way, from where it leaves the route to where the user obeys the app again. */
interface OwnWay {
  readonly points: readonly PlaneVector[];
  /** The progress at the first point. */
  readonly startM: number;
  /** The length that it adds to the route. Negative if it saves some. */
  readonly extraDistanceM: number;
}

function createTrueRoute(corners: readonly PlaneVector[]): Route {
  const route = new Route();
  corners.forEach((corner, index) => route.appendVertex({ ...START_POINT, ...corner }, index));
  return route;
}

/** Negative on the last leg of a loop. */
function computeJoinProgressM(
  route: Route,
  { kind, fraction }: Join,
  isOutAndBack: boolean,
): number {
  if (kind === 'last_leg') {
    return -(15 + 25 * fraction);
  }
  const maximumFraction = MAXIMUM_JOIN_FRACTIONS[isOutAndBack ? 'out_and_back' : 'other'];
  return kind === 'start' ? 0 : fraction * maximumFraction * route.getLengthM();
}

function planOwnWay(
  route: Route,
  deviation: Deviation,
  joinM: number,
  isOutAndBack: boolean,
): OwnWay {
  const { kind, fraction, lengthM, detourBearingDeg } = deviation;
  const routeLengthM = route.getLengthM();
  const lastM = isOutAndBack ? routeLengthM / 2 - 10 : routeLengthM - lengthM - 30;
  const startM = lastM - (fraction * (lastM - joinM)) / 2;
  const start = route.getPositionAt(startM);
  if (kind === 'shortcut') {
    const end = route.getPositionAt(startM + lengthM);
    return {
      startM,
      points: [start, end],
      extraDistanceM: computePlaneDistanceM(start, end) - lengthM,
    };
  }
  if (kind === 'detour') {
    const detour = createPlaneVector(detourBearingDeg, lengthM / 2);
    return {
      startM,
      points: [0, 1, 0.5].map((factor) => addPlaneVectors(start, detour, factor)),
      extraDistanceM: lengthM,
    };
  }
  return {
    startM,
    points: Array.from({ length: 11 }, (_, index) =>
      route.getPositionAt(startM - (index * lengthM) / 10),
    ),
    extraDistanceM: isOutAndBack ? 2 * startM - routeLengthM : 2 * Math.min(lengthM, startM),
  };
}

function importRoute({ runtime: { store } }: Journey, site: Site, scenario: RouteScenario): string {
  const points = scenario.corners.map((corner) => ({
    ...site.convertToLatLon(corner),
    alt: null,
    unixTimeMs: null,
  }));
  const segment = scenario.direction === 'to_end' ? points : points.reverse();
  const [track] = completeWork(
    planTrackImport(
      { tracks: [{ name: 'Route', note: '', segments: [segment] }], routes: [], waypoints: [] },
      { savedTracks: [], defaultName: '', importUnixTimeMs: 0 },
    ),
  ).newTracks;
  putTrack(store, track);
  return track.metadata.id;
}

/** Until most of a circular route is walked, an arrival is scored against its farthest corner. */
function setDestination(journey: Journey, site: Site, corners: readonly PlaneVector[]): void {
  const { scorer, simulator } = journey;
  const end = corners[corners.length - 1];
  const scoreAgainst = (position: PlaneVector): void =>
    scorer.setDestination({ ...simulator.getState(), position: site.convertToLatLon(position) });
  const [farthest] = [...corners].sort(
    (a, b) => computePlaneDistanceM(b, end) - computePlaneDistanceM(a, end),
  );
  scoreAgainst(computePlaneDistanceM(corners[0], end) < 1 ? farthest : end);
  journey.scheduleAction(
    () => (scorer.getScore().distanceRatio ?? 0) >= MINIMUM_COMPLETED_FRACTION,
    () => scoreAgainst(end),
  );
}

async function playScenario(scenario: RouteScenario, journey: Journey): Promise<void> {
  const { corners, join, deviation } = scenario;
  const isOutAndBack = scenario.shapeName === 'out_and_back';
  const site = new Site(journey);
  const user = new SimulatedUser(journey, scenario.user, scenario.noiseSeed);
  const route = createTrueRoute(corners);
  const joinM = computeJoinProgressM(route, join, isOutAndBack);
  const ownWay = deviation && planOwnWay(route, deviation, joinM, isOutAndBack);
  const neededDistanceM = route.getLengthM() - joinM + (ownWay?.extraDistanceM ?? 0);
  const joinPosition = route.getPositionAt(joinM < 0 ? route.getLengthM() + joinM : joinM);

  journey.setState({ position: site.convertToLatLon(addPlaneVectors(joinPosition, join.offset)) });
  journey.scorer.startGuidance(neededDistanceM);
  setDestination(journey, site, corners);
  journey.runtime.track.followTrack(importRoute(journey, site, scenario), scenario.direction);
  await waitUntilTrackOpened(journey);
  openTrackScreen(journey, user, scenario.user.attention);

  const deadlineMs = journey.getTimeMs() + computeTimeoutMs(neededDistanceM);
  const getWalkedM = (): number => (journey.scorer.getScore().distanceRatio ?? 0) * neededDistanceM;
  // A figure eight passes its crossing twice, and a deviation belongs to one of the passes.
  const isDeviationDue = (): boolean =>
    ownWay !== null &&
    site.getDistanceM(ownWay.points[0]) <= DEVIATION_START_RADIUS_M &&
    getWalkedM() >= (ownWay.startM - joinM) / 2;
  await user.followCues(deadlineMs - journey.getTimeMs(), isDeviationDue);
  if (ownWay !== null && isDeviationDue()) {
    journey.traceEvent(`user: starts the ${deviation?.kind}`);
    for (const point of ownWay.points) {
      await site.walkTo(point);
    }
    journey.traceEvent('user: obeys again');
    await user.followCues(deadlineMs - journey.getTimeMs());
  }
}

/** Import a route and follow it to its end. */
export const family: Family<RouteScenario> = {
  minimumSuccessPercent: 99,
  maximumDistanceRatio: 1.1,
  generateScenario,
  playScenario,
};
