/** A measured value. Without a limit it is printed for information, such as a peer's result. */
export interface Figure {
  readonly label: string;
  readonly value: number;
  readonly unit?: string;
  readonly maximum?: number;
  readonly minimum?: number;
  /** The direction of a baseline comparison. The default is true only with a `minimum`. */
  readonly isHigherBetter?: boolean;
  /** The fraction by which the value may be worse than its baseline. The default is 0.001. */
  readonly baselineTolerance?: number;
  /** Another implementation's result, which no baseline records. */
  readonly isPeer?: boolean;
}

export function createExactFigure(label: string, value: number, expected: number): Figure {
  return { label, value, minimum: expected, maximum: expected };
}

function hasLimit(figure: Figure): boolean {
  return figure.maximum !== undefined || figure.minimum !== undefined;
}

/** A NaN `value` misses every limit. */
export function isLimitMissed(figure: Figure): boolean {
  const { value, minimum = -Infinity, maximum = Infinity } = figure;
  return hasLimit(figure) && !(value >= minimum && value <= maximum);
}

/** Rounds to the printed precision: an integer is exact, any other value has 4 significant digits. */
export function roundValue(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(4));
}

function formatQuantity(value: number, unit = ''): string {
  return `${roundValue(value)} ${unit}`.trim();
}

function formatVerdict(figure: Figure): string {
  if (!hasLimit(figure)) {
    return '';
  }
  const limits = [
    figure.minimum === undefined ? '' : `>= ${formatQuantity(figure.minimum, figure.unit)}`,
    figure.maximum === undefined ? '' : `<= ${formatQuantity(figure.maximum, figure.unit)}`,
  ];
  return `${isLimitMissed(figure) ? 'MISSED' : 'ok    '}  ${limits.filter(Boolean).join(', ')}`;
}

/** Prints each figure beside its limit and sets a non-zero exit code when one is missed. */
export function reportFigures(figures: readonly Figure[]): void {
  const labelWidth = Math.max(...figures.map((figure) => figure.label.length));
  for (const figure of figures) {
    const quantity = formatQuantity(figure.value, figure.unit).padStart(14);
    const line = `${figure.label.padEnd(labelWidth)}  ${quantity}  ${formatVerdict(figure)}`;
    console.log(line.trimEnd());
  }
  const checkedCount = figures.filter(hasLimit).length;
  const missedCount = figures.filter(isLimitMissed).length;
  console.log(`${checkedCount - missedCount} passed, ${missedCount} failed`);
  if (missedCount > 0 || checkedCount === 0) {
    process.exitCode = 1;
  }
}
