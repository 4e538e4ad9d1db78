import { PositionMarker } from '../../../../../src/features/compass/model/PositionMarker';
import { formatTargetDestinationId } from '../../../../../src/runtime/destinations/Destination';
import type { Target } from '../../../../../src/store/targets';
import type { Family } from '../../Family';
import type { Journey } from '../../Journey';
import { type Cue, subscribeToSpokenCues } from '../../user/Cue';
import { computeTimeoutMs, SimulatedUser } from '../../user/SimulatedUser';
import { subscribeToPocketCues } from '../../user/subscribeToPocketCues';
import {
  type Absence,
  generateScenario,
  type Marking,
  type Outage,
  type TargetScenario,
} from './generateScenario';
import { openCompassScreen, openNavigateScreen } from './screens';

const BRAKING_TIMEOUT_MS = 10_000;
const LOCATING_TIMEOUT_MS = 60_000;
const MARK_RETRY_DELAY_MS = 10_000;
/** The attempts outlast the longest outage and a cold start. */
const MAXIMUM_MARK_ATTEMPT_COUNT = 15;

function scheduleSignalReturn(journey: Journey, delayMs: number): void {
  const returnTimeMs = journey.getTimeMs() + delayMs;
  journey.scheduleAction(
    () => journey.getTimeMs() >= returnTimeMs,
    () => journey.setState({ hasSatelliteSignal: true }),
  );
}

function scheduleOutage(journey: Journey, { startDistanceM, durationMs }: Outage): void {
  journey.scheduleAction(
    () => journey.scorer.getDistanceM() <= startDistanceM,
    () => {
      journey.setState({ hasSatelliteSignal: false });
      scheduleSignalReturn(journey, durationMs);
    },
  );
}

async function approachSpot(
  journey: Journey,
  user: SimulatedUser,
  marking: Marking,
): Promise<void> {
  openCompassScreen(journey);
  await journey.advanceTime(marking.startupDurationMs);
  if (marking.isLocked) {
    user.lockPhone();
  }
  journey.setState({
    travelMode: marking.approachMode,
    hasSatelliteSignal: marking.outageDurationMs === null,
  });
  await journey.advanceTime(marking.approachDurationMs);
  if (marking.approachMode === 'driving') {
    journey.setState({ travelMode: 'still' });
    await journey.waitUntil(() => journey.isAtRest(), BRAKING_TIMEOUT_MS);
  }
  await user.unlockPhone();
  await journey.advanceTime(marking.tapDelayMs);
}

/** One tap. The true target is where the user is at the tap, however long the app then takes. */
async function tapMarkHere(journey: Journey, savesAnyway: boolean): Promise<Target | undefined> {
  const { runtime, scorer, simulator } = journey;
  const marker = new PositionMarker(runtime);
  scorer.setDestination(simulator.getState());
  journey.traceEvent('user: taps Mark here');
  marker.markPosition();
  await journey.waitUntil(() => marker.state.getValue().phase !== 'locating', LOCATING_TIMEOUT_MS);

  const state = marker.state.getValue();
  journey.traceEvent(`mark: ${state.phase}`);
  if (state.phase === 'marked') {
    scorer.recordSave(state.target, state.target.accuracyM ?? 0);
  } else {
    scorer.recordQuestion();
  }
  if (savesAnyway && 'position' in state) {
    marker.savePosition(state.position);
  }
  marker.resetState();
  return runtime.store.targets.getValue().at(0);
}

/** After a question, the user stops and tries again, unless the spot has no signal at all. */
async function markSpot(
  journey: Journey,
  { outageDurationMs }: Marking,
): Promise<Target | undefined> {
  if (outageDurationMs === Infinity) {
    return tapMarkHere(journey, true);
  }
  if (outageDurationMs !== null) {
    scheduleSignalReturn(journey, outageDurationMs);
  }
  for (let attemptIndex = 0; attemptIndex < MAXIMUM_MARK_ATTEMPT_COUNT; attemptIndex += 1) {
    const target = await tapMarkHere(journey, false);
    if (target !== undefined) {
      return target;
    }
    journey.setState({ travelMode: 'still' });
    await journey.advanceTime(MARK_RETRY_DELAY_MS);
  }
  return undefined;
}

async function leaveSpot(journey: Journey, user: SimulatedUser, absence: Absence): Promise<void> {
  if (absence.isLocked) {
    user.lockPhone();
  }
  for (const { turnDeg, durationMs } of absence.legs) {
    journey.turnBody(turnDeg);
    journey.setState({ travelMode: 'walking' });
    await journey.advanceTime(durationMs);
  }
  // Ends an outage of the marking, so that it cannot overlap one of the way back.
  journey.cancelScheduledActions();
  journey.setState({ travelMode: 'still', hasSatelliteSignal: true });
  user.lockPhone();
  if (absence.isAppTerminated) {
    journey.terminateApp();
  }
  await journey.advanceRestTime(absence.restDurationMs);
}

async function returnToTarget(
  journey: Journey,
  user: SimulatedUser,
  scenario: TargetScenario,
  target: Target,
): Promise<void> {
  const { scorer, simulator } = journey;
  function handleCue(cue: Cue): void {
    user.perceiveCue(cue);
    if (cue.kind === 'arrived') {
      scorer.recordArrival(cue.statedRadiusM);
    }
  }

  if (scenario.outage !== null) {
    scheduleOutage(journey, scenario.outage);
  }
  await user.unlockPhone();
  if (scenario.absence.isAppTerminated) {
    await journey.restartApp();
  }
  const neededDistanceM = scorer.getDistanceM();
  scorer.startGuidance(neededDistanceM);
  const destinationId = formatTargetDestinationId(target.id);
  if (scenario.user.attention === 'listening') {
    subscribeToSpokenCues(simulator, handleCue);
    openNavigateScreen(journey, destinationId);
  } else if (scenario.user.attention === 'pocket') {
    subscribeToPocketCues(simulator, handleCue);
    openNavigateScreen(journey, destinationId);
  } else {
    openNavigateScreen(journey, destinationId, handleCue);
  }
  await user.followCues(computeTimeoutMs(neededDistanceM));
}

async function playScenario(scenario: TargetScenario, journey: Journey): Promise<void> {
  const user = new SimulatedUser(journey, scenario.user, scenario.noiseSeed);
  await approachSpot(journey, user, scenario.marking);
  const target = await markSpot(journey, scenario.marking);
  if (target !== undefined) {
    await leaveSpot(journey, user, scenario.absence);
    await returnToTarget(journey, user, scenario, target);
  }
}

/** Mark here, leave, and come back with Navigate. */
export const family: Family<TargetScenario> = {
  minimumSuccessPercent: 99,
  generateScenario,
  playScenario,
};
