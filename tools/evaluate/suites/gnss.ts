import type { Figure } from '../../report/figures';
import { evaluateSinglePoint } from '../gnss/evaluateSinglePoint';
import type { SuiteContext } from '../SuiteContext';

export function evaluateSuite(context: SuiteContext): Figure[] {
  return [...evaluateSinglePoint(context)];
}
