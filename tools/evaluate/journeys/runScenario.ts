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
}

export interface ScenarioResult extends Score, Pick<Scenario, 'tags' | 'isArrivalExpected'> {
  readonly id: ScenarioId;
}

/** The arguments that reproduce the scenario. */
export function formatScenarioId({ seed, familyName, scenarioIndex }: ScenarioId): string {
  return `--seed ${seed} --family ${familyName} --scenario ${scenarioIndex}`;
}

export async function runScenario(
  family: Family,
  id: ScenarioId,
  writeTrace?: TraceWriter,
): Promise<ScenarioResult> {
  const scenario = family.generateScenario(
    createNoiseStream(id.seed, `${id.familyName}:${id.scenarioIndex}`),
  );
  writeTrace?.(inspect(scenario, { depth: null, breakLength: 100 }));
  const journey = await Journey.startJourney(scenario, writeTrace);
  try {
    await family.playScenario(scenario, journey);
  } catch (error) {
    throw new Error(`The scenario ${formatScenarioId(id)} threw ${inspect(error)}`, {
      cause: error,
    });
  } finally {
    journey.terminateApp();
  }
  const { tags, isArrivalExpected } = scenario;
  return { id, tags, isArrivalExpected, ...journey.scorer.getScore() };
}
