import { inspect } from 'node:util';

import { createNoiseStream } from '../../../dev/simulator/NoiseGenerator';
import type { Family, Scenario } from './Family';
import { Journey, type TraceWriter } from './Journey';
import type { Score } from './Scorer';

/** Identifies a scenario, whatever else a run contains. */
export interface ScenarioId {
  readonly seed: number;
  readonly familyName: string;
  readonly scenarioIndex: number;
  readonly isInPocket?: boolean;
}

export interface ScenarioResult extends Score, Pick<Scenario, 'tags' | 'isArrivalExpected'> {
  readonly id: ScenarioId;
}

/** The arguments that reproduce the scenario. */
export function formatScenarioId({
  seed,
  familyName,
  scenarioIndex,
  isInPocket,
}: ScenarioId): string {
  return `--seed ${seed} --family ${familyName} --scenario ${scenarioIndex}${isInPocket ? ' --user pocket' : ''}`;
}

/** The same conditions for a user who has switched the sound on and has a locked phone in a pocket. */
export function moveToPocket(scenario: Scenario): Scenario {
  const { noiseSeed, settings, tags, user } = scenario;
  const carryMode = noiseSeed % 2 === 0 ? 'front_pocket' : 'back_pocket';
  return {
    ...scenario,
    user: { ...user, attention: 'pocket', carryMode },
    settings: { ...settings, speaksDirections: true, playsDirectionTone: true },
    tags: tags.filter((tag) => !tag.startsWith(user.attention)),
  };
}

export async function runScenario(
  family: Family,
  id: ScenarioId,
  writeTrace?: TraceWriter,
): Promise<ScenarioResult> {
  const drawnScenario = family.generateScenario(
    createNoiseStream(id.seed, `${id.familyName}:${id.scenarioIndex}`),
  );
  const scenario = id.isInPocket ? moveToPocket(drawnScenario) : drawnScenario;
  writeTrace?.(inspect(scenario, { depth: null, breakLength: 100 }));
  const journey = await Journey.startJourney(scenario, writeTrace);
  try {
    await family.playScenario(scenario, journey);
  } catch (error) {
    throw new Error(`The scenario ${formatScenarioId(id)} threw ${inspect(error)}`, {
      cause: error,
    });
  } finally {
    journey.endJourney();
  }
  const { tags, isArrivalExpected } = scenario;
  return { id, tags, isArrivalExpected, ...journey.scorer.getScore() };
}
