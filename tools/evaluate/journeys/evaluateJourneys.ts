import { availableParallelism } from 'node:os';

import type { Figure } from '../../report/figures';
import { listFamilyNames, loadFamily } from './loadFamily';
import { runInWorkers } from './runInWorkers';
import { createFigures, describeFailures, describeResult, isFailure } from './summarizeResults';

const DEFAULT_SEED = 1;
const DEFAULT_SCENARIO_COUNT = 200;
/** The share of the scenarios that is repeated in a pocket, unless `--user` asks for all. */
const DEFAULT_POCKET_FRACTION = 0.25;

export const JOURNEY_USAGE =
  'journeys [--seed N] [--family NAME] [--user mixed|pocket] [--count N | --scenario INDEX] [--workers N]';

export const JOURNEY_OPTIONS = {
  seed: { type: 'string' },
  family: { type: 'string' },
  user: { type: 'string' },
  count: { type: 'string' },
  scenario: { type: 'string' },
  workers: { type: 'string' },
} as const;

export type JourneyArguments = Partial<Record<keyof typeof JOURNEY_OPTIONS, string>>;

/** The run that `baselines/journeys.json` records. */
export const BASELINE_RUN: JourneyArguments = { seed: '1', count: '40' };

function parseInteger(
  optionName: string,
  text: string | undefined,
  minimum: number,
): number | undefined {
  if (text !== undefined && !(/^\d{1,15}$/.test(text) && Number(text) >= minimum)) {
    throw new Error(`--${optionName} must be an integer of at least ${minimum}, received ${text}`);
  }
  return text === undefined ? undefined : Number(text);
}

/** The values of `isInPocket` that `--user` selects. */
function parseUser(text: string | undefined): boolean[] {
  if (text !== undefined && text !== 'mixed' && text !== 'pocket') {
    throw new Error(`--user must be mixed or pocket, received ${text}`);
  }
  return text === undefined ? [false, true] : [text === 'pocket'];
}

/** Prints the conditions and events of the scenario `--scenario`. Resolves to whether it passed. */
export async function traceJourney(values: JourneyArguments): Promise<boolean> {
  const seed = parseInteger('seed', values.seed, 0) ?? DEFAULT_SEED;
  const scenarioIndex = parseInteger('scenario', values.scenario, 0);
  if (values.family === undefined || scenarioIndex === undefined) {
    throw new Error('A trace needs both --family and --scenario');
  }
  const familyName = values.family;
  const { family, runScenario } = await loadFamily(familyName);
  const [isInPocket] = parseUser(values.user);
  const result = await runScenario(
    family,
    { seed, familyName, scenarioIndex, isInPocket },
    console.log,
  );
  console.log(describeResult(result));
  return !isFailure(result);
}

/** Prints each failure with the arguments that reproduce it. */
export async function evaluateJourneys(values: JourneyArguments): Promise<Figure[]> {
  const seed = parseInteger('seed', values.seed, 0) ?? DEFAULT_SEED;
  const scenarioCount = parseInteger('count', values.count, 1) ?? DEFAULT_SCENARIO_COUNT;
  const familyNames = values.family === undefined ? listFamilyNames() : [values.family];
  const workerCount = parseInteger('workers', values.workers, 1) ?? availableParallelism();
  const figures: Figure[] = [];
  for (const familyName of familyNames) {
    const { family } = await loadFamily(familyName);
    const familyCount = scenarioCount * (family.scenarioFraction ?? 1);
    const pocketValues = parseUser(values.user);
    const ids = pocketValues.flatMap((isInPocket) => {
      const fraction = isInPocket && values.user === undefined ? DEFAULT_POCKET_FRACTION : 1;
      return Array.from({ length: Math.ceil(familyCount * fraction) }, (_, scenarioIndex) => ({
        seed,
        familyName,
        scenarioIndex,
        isInPocket,
      }));
    });
    const familyResults = await runInWorkers(familyName, ids, workerCount);
    for (const isInPocket of pocketValues) {
      const results = familyResults.filter(({ id }) => id.isInPocket === isInPocket);
      describeFailures(results).forEach((line) => console.log(line));
      const label = isInPocket ? `${familyName}, in a pocket` : familyName;
      figures.push(...createFigures(label, family, results));
    }
  }
  return figures;
}
