import type { SlicedWork } from '../state/SlicedWork';

export interface JsonLimits {
  /** Of arrays and objects. */
  readonly depth: number;
  /** Of the parsed value, estimated. */
  readonly memoryByteCount: number;
}

const CHUNK_LENGTH = 16_384;

/**
 * Approximate heap use on 64-bit V8, by the character that introduces an object, a member, an array
 * or a further value.
 */
const BYTE_COUNTS: Readonly<Partial<Record<string, number>>> = {
  '{': 64,
  ':': 40,
  '[': 56,
  ',': 16,
};

/**
 * Scans `text` before `JSON.parse`, which cannot be interrupted and can need 25 times the memory of
 * its input. It does not validate the syntax.
 */
export function* findExceededJsonLimit(
  text: string,
  limits: JsonLimits,
): SlicedWork<keyof JsonLimits | null> {
  let index = 0;
  let depth = 0;
  let memoryByteCount = 0;
  let isInString = false;

  function scanChunk(): void {
    const endIndex = Math.min(index + CHUNK_LENGTH, text.length);
    for (; index < endIndex && depth <= limits.depth; index++) {
      const character = text[index];
      if (character === '"') {
        isInString = !isInString;
      } else if (isInString) {
        index += character === '\\' ? 1 : 0;
      } else if (character === ']' || character === '}') {
        depth -= 1;
      } else {
        depth += character === '[' || character === '{' ? 1 : 0;
        memoryByteCount += BYTE_COUNTS[character] ?? 0;
      }
    }
  }

  while (index < text.length) {
    scanChunk();
    if (depth > limits.depth) {
      return 'depth';
    }
    if (memoryByteCount > limits.memoryByteCount) {
      return 'memoryByteCount';
    }
    yield 0;
  }
  return null;
}
