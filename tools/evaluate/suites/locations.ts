import path from 'node:path';

import { parseLocation } from '../../../src/core/coordinates/parseLocation';
import type { Figure } from '../../report/figures';
import { isExpectedResult, readLocationCases } from '../locationCases';
import type { SuiteContext } from '../SuiteContext';

export function evaluateSuite(context: SuiteContext): Figure[] {
  const cases = readLocationCases(path.join(context.dataDirectory, 'locations.jsonl'));
  const outcomes = cases.map((locationCase) => {
    const { id, input, reference } = locationCase;
    const result = parseLocation(input, reference);
    const kind = id.replace(/_\d+$/, '');
    return { id, kind, result, isCorrect: isExpectedResult(result, locationCase) };
  });

  const outputEntries = outcomes.map(({ id, result }) => [
    id,
    'location' in result ? result.location : { error: result.error },
  ]);
  context.writeOutput(
    'locations.json',
    `${JSON.stringify(Object.fromEntries(outputEntries), null, 2)}\n`,
  );

  for (const { id, result } of outcomes.filter(({ isCorrect }) => !isCorrect)) {
    console.log(`${id}: unexpected result ${JSON.stringify(result)}`);
  }
  const kindFigures = Array.from(new Set(outcomes.map(({ kind }) => kind)), (kind) => {
    const kindOutcomes = outcomes.filter((outcome) => outcome.kind === kind);
    const correctCount = kindOutcomes.filter(({ isCorrect }) => isCorrect).length;
    return { label: `${kind}, correct cases`, value: correctCount, minimum: kindOutcomes.length };
  });
  const totalCorrectCount = outcomes.filter(({ isCorrect }) => isCorrect).length;
  return [...kindFigures, { label: `Correct cases of ${cases.length}`, value: totalCorrectCount }];
}
