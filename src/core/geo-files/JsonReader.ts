import { getErrorMessage } from '../errors/getErrorMessage';
import { decodeText } from './decodeText';
import { GeoFileError } from './GeoFileError';
import type { JsonContainer, JsonPart } from './indexJson';

const DOCUMENT_BOUNDARY = /\}(?:\r\n?|\n)\{/g;

/** Stands for a large array. Each iteration parses its elements again, a part at a time. */
export class LazyArray implements Iterable<unknown> {
  constructor(private readonly createIterator: () => Iterator<unknown>) {}

  [Symbol.iterator](): Iterator<unknown> {
    return this.createIterator();
  }
}

/** Gives the values that `JSON.parse` would, except that a large array is a `LazyArray`. */
export class JsonReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  /** The fraction of the text that has been parsed. */
  getProgress(): number {
    return this.offset / this.bytes.length;
  }

  readArray({ parts }: JsonContainer): LazyArray {
    return new LazyArray(() => this.iterateElements(parts));
  }

  private *iterateElements(parts: readonly JsonPart[]): Generator<unknown> {
    for (const part of parts) {
      this.offset = Math.max(this.offset, part.start);
      const elements = this.parsePart<unknown[]>('[', part, ']');
      yield* part.child === null ? elements : [this.readContainer(part.child)];
    }
  }

  private readObject({ parts }: JsonContainer): object {
    return Object.fromEntries(
      parts.flatMap((part) => {
        const entries = Object.entries(this.parsePart<object>('{', part, '}'));
        return part.child === null ? entries : [[entries[0][0], this.readContainer(part.child)]];
      }),
    );
  }

  private readContainer(container: JsonContainer): unknown {
    return container.isArray ? this.readArray(container) : this.readObject(container);
  }

  /** The value of a `child` is null. */
  private parsePart<Value>(
    opening: string,
    { start, end, child }: JsonPart,
    closing: string,
  ): Value {
    const decodeRange = (from: number, to: number): string =>
      decodeText(this.bytes.subarray(from, to));
    const text =
      child === null
        ? decodeRange(start, end).replace(DOCUMENT_BOUNDARY, '},{')
        : `${decodeRange(start, child.start)} null ${decodeRange(child.end, end)}`;
    try {
      return JSON.parse(opening + text + closing);
    } catch (error) {
      throw new GeoFileError('malformed', `Invalid JSON: ${getErrorMessage(error)}`);
    }
  }
}
