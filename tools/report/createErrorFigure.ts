import type { Figure } from './figures';

/** The figure is NaN, and so missed, when `errors` is empty or contains NaN. */
export function createErrorFigure(
  name: string,
  errors: number[],
  maximum: number,
  unit: string,
): Figure {
  const value = errors.length === 0 ? NaN : Math.max(...errors.map(Math.abs));
  return { label: `${name}, largest error of ${errors.length}`, value, unit, maximum };
}
