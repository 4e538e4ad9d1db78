import { ZERO_PLANE_VECTOR } from '../../../../../src/core/math/planeVector';
import type { Family } from '../../Family';
import type { Journey } from '../../Journey';
import { openTrackScreen, waitUntilTrackOpened } from '../../openTrackScreen';
import { Site } from '../../Site';
import { computeTimeoutMs, SimulatedUser } from '../../user/SimulatedUser';
import { Garage } from './Garage';
import {
  type Absence,
  type Departure,
  generateScenario,
  type ParkingScenario,
} from './generateScenario';

const CABIN_DURATION_MS = 8000;
const BRAKING_DURATION_MS = 8000;
/** The ride back ends about 100 m per kilometre from where the first one began. */
const RETURN_RIDE_TURN_DEG = 174;
/** The user allows this much more time for elevators and stairs. */
const FLOOR_TIMEOUT_MS = 60_000;

interface ParkingContext {
  readonly journey: Journey;
  readonly site: Site;
  readonly garage: Garage;
  readonly user: SimulatedUser;
}

async function leaveGarage(
  { journey, site, garage, user }: ParkingContext,
  departure: Departure,
): Promise<void> {
  const { track } = journey.runtime;
  journey.setState({ pressureOffsetHpa: departure.cabinPressureHpa });
  if (departure.isMarkedAsCar) {
    track.startParking('Parked car');
  } else {
    track.startTrack();
  }
  if (departure.recording !== 'finishes_itself') {
    track.keepParkingRecording();
  }
  await journey.advanceTime(CABIN_DURATION_MS);
  journey.setState({ pressureOffsetHpa: 0 });
  if (departure.isLocked) {
    user.lockPhone();
  }
  for (const corner of garage.corners) {
    await site.walkTo(corner);
    if (corner === garage.corners[0]) {
      journey.setState({ travelMode: 'still' });
      await journey.advanceTime(departure.stopDurationMs);
    }
  }
  await garage.goToFloor(0);
}

function endRecording(journey: Journey, { recording }: Departure): void {
  if (recording === 'paused') {
    journey.runtime.track.pauseTrack();
  } else if (recording === 'stopped') {
    journey.runtime.track.stopTrack();
  } else if (recording === 'killed') {
    journey.terminateApp();
  }
}

async function walkAway(journey: Journey, departure: Departure): Promise<void> {
  for (const leg of departure.streetLegs) {
    journey.turnBody(leg.turnDeg);
    journey.setState({ travelMode: 'walking' });
    await journey.advanceTime(leg.durationMs);
    if (leg === departure.streetLegs[0]) {
      endRecording(journey, departure);
    }
  }
  journey.setState({ travelMode: 'still' });
}

async function rideWithoutSignal(journey: Journey, durationMs: number): Promise<void> {
  if (durationMs > 0) {
    journey.setState({ travelMode: 'driving' });
    await journey.advanceTime(durationMs);
    journey.setState({ travelMode: 'still' });
    await journey.advanceTime(BRAKING_DURATION_MS);
    journey.turnBody(RETURN_RIDE_TURN_DEG);
  }
}

async function simulateAbsence(
  { journey, garage, user }: ParkingContext,
  absence: Absence,
): Promise<void> {
  user.lockPhone();
  garage.hasStreetSignal = !absence.isIndoors && absence.rideDurationMs === 0;
  await rideWithoutSignal(journey, absence.rideDurationMs);
  await journey.advanceRestTime(absence.restDurationMs);
  await rideWithoutSignal(journey, absence.rideDurationMs);
  garage.hasStreetSignal = true;
}

async function startReturn({ journey, user }: ParkingContext, departure: Departure): Promise<void> {
  await user.unlockPhone();
  if (departure.recording === 'killed') {
    await journey.restartApp();
    await waitUntilTrackOpened(journey);
  }
  const { store, track } = journey.runtime;
  if (departure.isMarkedAsCar) {
    track.returnToCar();
  } else if (departure.recording === 'stopped') {
    track.followTrack(store.tracks.getValue()[0].id, 'to_start');
  } else {
    track.startReturn();
  }
}

async function playScenario(scenario: ParkingScenario, journey: Journey): Promise<void> {
  const { departure, absence, garage: plan } = scenario;
  const { scorer, simulator } = journey;
  const site = new Site(journey);
  const garage = new Garage(journey, site, plan);
  const user = new SimulatedUser(journey, scenario.user, scenario.noiseSeed, garage);
  const context = { journey, site, garage, user };
  scorer.setDestination({ ...simulator.getState(), floorHeightM: Math.abs(plan.floorHeightM) });

  garage.startWorld();
  await leaveGarage(context, departure);
  const exit = site.getUserPosition();
  await walkAway(journey, departure);
  await simulateAbsence(context, absence);

  await startReturn(context, departure);
  await waitUntilTrackOpened(journey);
  openTrackScreen(journey, user, scenario.user.attention);
  const neededDistanceM = plan.legs.reduce(
    (sumM, leg) => sumM + leg.lengthM,
    site.getDistanceM(exit),
  );
  scorer.startGuidance(neededDistanceM);
  if (absence.returnsOverCar && plan.carFloorIndex > 0) {
    await site.walkTo(ZERO_PLANE_VECTOR);
  }
  await user.followCues(computeTimeoutMs(neededDistanceM) + FLOOR_TIMEOUT_MS * plan.carFloorIndex);
}

/** Record the way from a car that has no signal, stay away, and return to it. */
export const family: Family<ParkingScenario> = {
  minimumSuccessPercent: 95,
  generateScenario,
  playScenario,
};
