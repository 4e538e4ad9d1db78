import type { SlicedWork } from '../state/SlicedWork';
import { CHUNK_BYTE_COUNT } from './decodeText';
import { GeoFileError, MAXIMUM_NESTING_DEPTH } from './GeoFileError';

/** Consecutive elements or members, as byte indexes. With `child`, it is one that contains it. */
export interface JsonPart {
  readonly start: number;
  readonly end: number;
  readonly child: JsonContainer | null;
}

/** An array or an object of more than `CHUNK_BYTE_COUNT`, brackets included. */
export interface JsonContainer {
  readonly isArray: boolean;
  readonly start: number;
  readonly end: number;
  readonly parts: readonly JsonPart[];
}

interface OpenContainer {
  readonly isArray: boolean;
  readonly start: number;
  readonly parts: JsonPart[];
  partStart: number;
  /** Of the current element or member. */
  itemStart: number;
  /** The value of the current item, if it is a large container. */
  child: JsonContainer | null;
  /** Of what is parsed at one time: an object's members, or the current part of an array. */
  memoryByteCount: number;
  peakMemoryByteCount: number;
}

/** Approximate heap use on 64-bit V8. A character is held as source text and as a value. */
const MEMORY_BYTE_COUNTS = { container: 64, item: 56, character: 4 };
const MAXIMUM_MEMORY_BYTE_COUNT = 50_000_000;
const SLICE_BYTE_COUNT = 16_384;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

function openContainer(isArray: boolean, start: number): OpenContainer {
  return {
    isArray,
    start,
    parts: [],
    partStart: start + 1,
    itemStart: start + 1,
    child: null,
    memoryByteCount: MEMORY_BYTE_COUNTS.container,
    peakMemoryByteCount: 0,
  };
}

/** Adds the parts that end at `end`: the small items so far, and any item with a large value. */
function endPart(container: OpenContainer, end: number): void {
  const { parts, partStart, itemStart, child } = container;
  if (child !== null && itemStart > partStart) {
    // The byte before an item is its separator.
    parts.push({ start: partStart, end: itemStart - 1, child: null });
  }
  parts.push({ start: child === null ? partStart : itemStart, end, child });
  const characterCount = end - partStart - (child === null ? 0 : child.end - child.start);
  container.memoryByteCount += MEMORY_BYTE_COUNTS.character * characterCount;
  container.partStart = end + 1;
  container.child = null;
  container.peakMemoryByteCount = Math.max(
    container.peakMemoryByteCount,
    container.memoryByteCount,
  );
  if (container.memoryByteCount > MAXIMUM_MEMORY_BYTE_COUNT) {
    const message = `A JSON value needs more than ${MAXIMUM_MEMORY_BYTE_COUNT} bytes of memory`;
    throw new GeoFileError('too_complex', message);
  }
  if (container.isArray) {
    container.memoryByteCount = 0;
  }
}

function endItem(container: OpenContainer, separatorIndex: number): void {
  container.memoryByteCount += MEMORY_BYTE_COUNTS.item;
  if (container.child !== null || separatorIndex - container.partStart > CHUNK_BYTE_COUNT) {
    endPart(container, separatorIndex);
  }
  container.itemStart = separatorIndex + 1;
}

function closeContainer(container: OpenContainer, parent: OpenContainer, index: number): void {
  const { isArray, start, parts } = container;
  if (index - start > CHUNK_BYTE_COUNT) {
    endPart(container, index);
    parent.child = { isArray, start, end: index + 1, parts };
  }
  parent.memoryByteCount += Math.max(container.memoryByteCount, container.peakMemoryByteCount);
}

/**
 * Divides a JSON text into parts that `JSON.parse` can read quickly and in little memory. The result
 * is an array without brackets, whose elements are the documents, one on each line. It checks only
 * the nesting.
 */
export function* indexJson(bytes: Uint8Array): SlicedWork<JsonContainer> {
  const root = openContainer(true, -1);
  const ancestors: OpenContainer[] = [];
  let container = root;
  let isInString = false;

  function readBracket(byte: number, index: number): void {
    if (byte === OPENING_BRACKET || byte === OPENING_BRACE) {
      if (ancestors.push(container) > MAXIMUM_NESTING_DEPTH) {
        throw new GeoFileError('too_deep', `Values nest more than ${MAXIMUM_NESTING_DEPTH} deep`);
      }
      container = openContainer(byte === OPENING_BRACKET, index);
      return;
    }
    const parent = ancestors.pop();
    if (parent === undefined || container.isArray !== (byte === CLOSING_BRACKET)) {
      throw new GeoFileError('malformed', `Invalid JSON: unmatched bracket at byte ${index}`);
    }
    closeContainer(container, parent, index);
    container = parent;
    if (
      parent === root &&
      (bytes[index + 1] === LINE_FEED || bytes[index + 1] === CARRIAGE_RETURN)
    ) {
      endItem(root, index + 1);
    }
  }

  /** Returns the index of the first unread byte. */
  function readSlice(startIndex: number): number {
    const endIndex = Math.min(bytes.length, startIndex + SLICE_BYTE_COUNT);
    let index = startIndex;
    for (; index < endIndex; index++) {
      const byte = bytes[index];
      if (isInString) {
        if (byte === BACKSLASH) {
          index += 1;
        } else if (byte === QUOTE) {
          isInString = false;
        }
      } else if (byte === QUOTE) {
        isInString = true;
      } else if (byte === COMMA) {
        endItem(container, index);
      } else if (
        byte === OPENING_BRACKET ||
        byte === CLOSING_BRACKET ||
        byte === OPENING_BRACE ||
        byte === CLOSING_BRACE
      ) {
        readBracket(byte, index);
      }
    }
    return index;
  }

  for (let index = 0; index < bytes.length; index = readSlice(index)) {
    yield 0;
  }
  if (container !== root) {
    throw new GeoFileError('malformed', 'Invalid JSON: the text ends inside a value');
  }
  endPart(root, bytes.length);
  return { isArray: true, start: -1, end: bytes.length, parts: root.parts };
}
