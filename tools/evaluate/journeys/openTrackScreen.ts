import { setImmediate as flushPromises } from 'node:timers/promises';

import { describeTrailGuidance } from '../../../src/features/track/model/guidance/describeTrailGuidance';
import type { TrailGuidance } from '../../../src/features/track/model/guidance/TrailGuidance';
import type { Localization } from '../../../src/i18n/Localization';
import type { Journey } from './Journey';
import { type Cue, parseSentence, subscribeToSpokenCues } from './user/Cue';
import type { SimulatedUser } from './user/SimulatedUser';
import { subscribeToPocketCues } from './user/subscribeToPocketCues';
import type { Attention } from './user/UserTraits';

/** Reads only what the screen draws: the arrow and the distance to the next corner, or else a text. */
function readShownCue(guidance: TrailGuidance, localization: Localization): Cue | null {
  const { maneuver, turnDeg, legDistanceM, nextTurn, nextFloorChange } = guidance;
  if (turnDeg === null || maneuver.kind === 'arrive' || nextFloorChange?.distanceM === 0) {
    return parseSentence(describeTrailGuidance(guidance, localization));
  }
  const distanceM =
    'distanceM' in maneuver ? maneuver.distanceM : (nextTurn?.distanceM ?? legDistanceM);
  return { kind: 'turn', turnDeg: Math.round(turnDeg), distanceM };
}

/** Reading a track takes real time, so the simulated time stands still to keep a run repeatable. */
export async function waitUntilTrackOpened({ runtime }: Journey): Promise<void> {
  do {
    await flushPromises();
  } while (runtime.track.getPhase() === 'opening');
}

/** Passes what the Track screen shows or says to `user`, and an arrival also to the scorer. */
export function openTrackScreen(journey: Journey, user: SimulatedUser, attention: Attention): void {
  const { runtime, scorer, simulator } = journey;
  function handleCue(cue: Cue | null): void {
    if (cue !== null) {
      user.perceiveCue(cue);
    }
    if (cue?.kind === 'arrived') {
      scorer.recordArrival(cue.statedRadiusM);
    }
  }

  if (attention === 'pocket') {
    subscribeToPocketCues(simulator, handleCue);
    return;
  }
  if (attention === 'listening') {
    subscribeToSpokenCues(simulator, handleCue);
    return;
  }
  journey.openScreen(() =>
    runtime.track.guidance.subscribe((guidance) =>
      handleCue(guidance && readShownCue(guidance, runtime.localization.getValue())),
    ),
  );
}
