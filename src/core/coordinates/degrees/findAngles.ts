import type { Axis } from '../LocationParseResult';
import type { Token, TokenKind } from './tokenizeText';
import { AXIS_LABELS, type Hemisphere, HEMISPHERE_WORDS } from './vocabulary';

/** The numeric part of an angle. */
interface AngleValue {
  /** Degrees with any sign, then any minutes and seconds. Only the last has a fraction. */
  readonly components: readonly string[];
  /** The unit marks and colons, in order. */
  readonly marks: readonly TokenKind[];
  /** Exclusive token index. */
  readonly endIndex: number;
}

/** One interpretation of the tokens in [`startIndex`, `endIndex`) as a latitude or longitude. */
export interface Angle extends AngleValue {
  readonly startIndex: number;
  /** Token index of the degrees. */
  readonly numberIndex: number;
  readonly label?: Axis;
  readonly hemisphere?: Hemisphere;
  readonly isHemispherePrefix?: boolean;
}

/** The marks that can follow degrees, minutes and seconds. Seconds are often typed with '. */
const COMPONENT_MARKS: readonly (readonly TokenKind[])[] = [
  ['degreeMark', 'digitColon'],
  ['minuteMark', 'digitColon'],
  ['secondMark', 'minuteMark'],
];

const INTEGER = /^[+-]?\d+$/;
const UNSIGNED_INTEGER = /^\d+$/;
const MINUTES_OR_SECONDS = /^\d{1,3}(?:[.,]\d+)?$/;

/** The number at `index`, and also that number with the fraction after a decimal comma. */
function readNumbers(
  tokens: readonly Token[],
  index: number,
): { text: string; endIndex: number }[] {
  if (tokens[index]?.kind !== 'number') {
    return [];
  }
  const { text } = tokens[index];
  const numbers = [{ text, endIndex: index + 1 }];
  const fractionText = tokens[index + 1]?.kind === 'digitComma' ? tokens[index + 2].text : '';
  if (INTEGER.test(text) && UNSIGNED_INTEGER.test(fractionText)) {
    numbers.push({ text: `${text},${fractionText}`, endIndex: index + 3 });
  }
  return numbers;
}

/** Every value that extends `prefix` by one or more components. */
function readValues(tokens: readonly Token[], prefix: AngleValue): AngleValue[] {
  const componentIndex = prefix.components.length;
  return readNumbers(tokens, prefix.endIndex)
    .filter(({ text }) => componentIndex === 0 || MINUTES_OR_SECONDS.test(text))
    .flatMap(({ text, endIndex }) => {
      const nextKind = tokens[endIndex]?.kind;
      const hasMark = COMPONENT_MARKS[componentIndex].includes(nextKind);
      const value = {
        components: [...prefix.components, text],
        marks: hasMark ? [...prefix.marks, nextKind] : prefix.marks,
        endIndex: hasMark ? endIndex + 1 : endIndex,
      };
      const canContinue = INTEGER.test(text) && value.components.length < COMPONENT_MARKS.length;
      return canContinue ? [value, ...readValues(tokens, value)] : [value];
    });
}

/** `angle`, followed by its extensions over an adjacent hemisphere and label on `side`. */
function attachMarkers(tokens: readonly Token[], angle: Angle, side: 'before' | 'after'): Angle[] {
  const isBefore = side === 'before';
  const token: Token | undefined = tokens[isBefore ? angle.startIndex - 1 : angle.endIndex];
  const span = isBefore ? { startIndex: angle.startIndex - 1 } : { endIndex: angle.endIndex + 1 };
  if (token?.kind === 'hemisphere' && angle.hemisphere === undefined) {
    const hemisphere = HEMISPHERE_WORDS.get(token.text);
    const extendedAngle = { ...angle, ...span, hemisphere, isHemispherePrefix: isBefore };
    return [angle, ...attachMarkers(tokens, extendedAngle, side)];
  }
  if (token?.kind === 'label' && angle.label === undefined) {
    const extendedAngle = { ...angle, ...span, label: AXIS_LABELS.get(token.text) };
    return [angle, ...attachMarkers(tokens, extendedAngle, side)];
  }
  return [angle];
}

/** Every run of `tokens` that is a well-formed angle, ordered by `numberIndex`. Runs overlap. */
export function findAngles(tokens: readonly Token[]): Angle[] {
  return tokens.flatMap((token, index) =>
    token.kind === 'number'
      ? readValues(tokens, { components: [], marks: [], endIndex: index })
          .map((value) => ({ ...value, startIndex: index, numberIndex: index }))
          .flatMap((angle) => attachMarkers(tokens, angle, 'before'))
          .flatMap((angle) => attachMarkers(tokens, angle, 'after'))
      : [],
  );
}

export function countFractionDigits({ components }: Angle): number {
  return components[components.length - 1].split(/[.,]/)[1]?.length ?? 0;
}

export function hasAxisMarker(angle: Angle): boolean {
  return angle.hemisphere !== undefined || angle.label !== undefined;
}

export function hasDegreeMark(angle: Angle): boolean {
  return angle.marks.includes('degreeMark');
}
