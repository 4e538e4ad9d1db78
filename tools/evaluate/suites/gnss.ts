import type { Figure } from '../../report/figures';
import { evaluateRtk } from '../gnss/evaluateRtk';
import { evaluateSinglePoint } from '../gnss/evaluateSinglePoint';
import type { SuiteContext } from '../SuiteContext';

export function evaluateSuite(context: SuiteContext): Figure[] {
  return [...evaluateSinglePoint(context), ...evaluateRtk(context)];
}
