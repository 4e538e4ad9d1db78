import type { NoiseGenerator } from '../../../../../dev/simulator/NoiseGenerator';
import { locateOnLine } from '../../../../../src/core/guidance/bearingLine';
import { MS_PER_SECOND } from '../../../../../src/core/units/time';
import type { Family, Scenario } from '../../Family';
import { generateNoiseSeed, generatePhoneState } from '../../generatePhone';
import type { Journey } from '../../Journey';
import { type CueListener, subscribeToSpokenCues } from '../../user/Cue';
import { SimulatedUser } from '../../user/SimulatedUser';
import { subscribeToPocketCues } from '../../user/subscribeToPocketCues';
import { type Attention, generateUserTraits } from '../../user/UserTraits';
import { openCompassScreen } from '../target/screens';

const LINE_LENGTH_M = 1000;
const FIX_TIMEOUT_MS = 120_000;
const WALK_TIMEOUT_MS = 2_640_000;
const VEER_INTERVAL_S = 2;

interface BearingScenario extends Scenario {
  readonly trueBearingDeg: number;
  /** The time on the Compass screen between the first position and the lock. */
  readonly lockDelayMs: number;
  /** Without landmarks, a walker curves to one side. Positive to the right. */
  readonly veerDegPerS: number;
}

function generateScenario(random: NoiseGenerator): BearingScenario {
  const simulatorState = {
    ...generatePhoneState(random),
    hasOfflineVoices: random.generateBoolean(0.7),
  };
  const user = generateUserTraits(random);
  return {
    noiseSeed: generateNoiseSeed(random),
    simulatorState,
    settings: {},
    user,
    trueBearingDeg: Math.round(random.generateInRange([0, 359])),
    lockDelayMs: random.generateInRange([5000, 45_000]),
    veerDegPerS: random.generateInRange([-0.5, 0.5]),
    isArrivalExpected: false,
    tags: [
      user.attention,
      simulatorState.hasMultipath ? 'multipath' : 'open_sky',
      ...(simulatorState.hasOfflineVoices ? [] : ['no_voice']),
    ],
  };
}

function subscribeToCues(journey: Journey, attention: Attention, listener: CueListener): void {
  if (attention === 'pocket') {
    subscribeToPocketCues(journey.simulator, listener);
  } else if (attention === 'listening') {
    subscribeToSpokenCues(journey.simulator, listener);
  } else {
    journey.openScreen(() =>
      journey.runtime.bearingLock.guidance.subscribe((guidance) => {
        const steering = guidance?.steering;
        const turnDeg = steering?.alignment === 'turn' ? Math.round(steering.turnDeg) : 0;
        const distanceM = LINE_LENGTH_M - (guidance?.progress?.progressM ?? 0);
        listener(steering ? { kind: 'turn', turnDeg, distanceM } : { kind: 'walk' });
      }),
    );
  }
}

async function playScenario(scenario: BearingScenario, journey: Journey): Promise<void> {
  const { runtime, scorer, simulator } = journey;
  const { bearingLock, magneticField } = runtime;
  const { trueBearingDeg, veerDegPerS } = scenario;
  const user = new SimulatedUser(journey, scenario.user, scenario.noiseSeed);
  const trueLine = { origin: simulator.getState().position, trueBearingDeg };
  const hasEnded = (): boolean =>
    locateOnLine(trueLine, simulator.getState().position).progressM >= LINE_LENGTH_M;

  function scheduleVeer(): void {
    const veerTimeMs = journey.getTimeMs() + VEER_INTERVAL_S * MS_PER_SECOND;
    journey.scheduleAction(
      () => journey.getTimeMs() >= veerTimeMs,
      () => {
        journey.turnBody(veerDegPerS * VEER_INTERVAL_S);
        scheduleVeer();
      },
    );
  }

  openCompassScreen(journey);
  await journey.waitUntil(() => magneticField.getValue() !== null, FIX_TIMEOUT_MS);
  await journey.advanceTime(scenario.lockDelayMs);
  subscribeToCues(journey, scenario.user.attention, (cue) => user.perceiveCue(cue));
  bearingLock.lockBearing(trueBearingDeg - bearingLock.getDialReference().offsetDeg);
  scorer.recordLineOffset(Infinity);
  journey.scheduleAction(hasEnded, () => {
    scorer.recordLineOffset(
      Math.abs(locateOnLine(trueLine, simulator.getState().position).offsetM),
    );
    user.perceiveCue({ kind: 'arrived', statedRadiusM: 0 });
  });
  scheduleVeer();
  user.perceiveCue({ kind: 'walk' });
  await user.followCues(WALK_TIMEOUT_MS);
}

/** Type a bearing and hold it for 1 km. */
export const family: Family<BearingScenario> = {
  minimumSuccessPercent: 99,
  scenarioFraction: 0.25,
  generateScenario,
  playScenario,
};
