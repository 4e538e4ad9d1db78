import { decodeXML } from 'entities/lib/decode.js';

import { CHUNK_BYTE_COUNT, decodeText, findTextBoundary } from './decodeText';
import { GeoFileError, MAXIMUM_NESTING_DEPTH } from './GeoFileError';
import type { XmlElement } from './XmlElement';

/** Elements, text sections and entity references in memory at one time, of about 200 bytes each. */
const MAXIMUM_NODE_COUNT = 250_000;
/** Long text counts as a node for each of this many characters. */
const CHARACTERS_PER_NODE = 100;

const START_TAG = /<([^\s<>/]+)((?:\s[^"'<>]*(?:(?:"[^"<]*"|'[^'<]*')[^"'<>]*){0,500})?\/?)>/y;

const AMPERSAND = 0x26;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
/** Longer than an entity reference, and than the end of a CDATA section or a comment. */
const LOOKAHEAD_BYTE_COUNT = 32;

type TextConverter = (characters: string) => string;

/** An end for the chunk at `startIndex` that splits no tag, entity reference or section end. */
function findChunkEnd(bytes: Uint8Array, startIndex: number): number {
  const minimumIndex = startIndex + CHUNK_BYTE_COUNT;
  const markupOffset = bytes
    .subarray(minimumIndex, minimumIndex + CHUNK_BYTE_COUNT)
    .indexOf(LESS_THAN);
  if (markupOffset !== -1) {
    return minimumIndex + markupOffset;
  }
  // Without a `<`, this is long character data.
  const textIndex = minimumIndex + CHUNK_BYTE_COUNT;
  const lookaheadBytes = bytes.subarray(textIndex, textIndex + LOOKAHEAD_BYTE_COUNT + 1);
  const delimiterOffset = lookaheadBytes.findIndex(
    (byte) => byte === AMPERSAND || byte === LESS_THAN || byte === GREATER_THAN,
  );
  if (delimiterOffset === -1) {
    return findTextBoundary(bytes, textIndex + LOOKAHEAD_BYTE_COUNT / 2);
  }
  return textIndex + delimiterOffset + (lookaheadBytes[delimiterOffset] === GREATER_THAN ? 1 : 0);
}

function normalizeLineEndings(characters: string): string {
  return characters.includes('\r') ? characters.replace(/\r\n?/g, '\n') : characters;
}

function unescapeText(characters: string): string {
  const text = normalizeLineEndings(characters);
  return text.includes('&') ? decodeXML(text) : text;
}

function deferText(element: XmlElement, getPart: () => string): void {
  element.deferredTexts ??= [];
  element.deferredTexts.push(getPart);
}

/**
 * A pull parser. Unlike a DOM parser it can pause between elements, it keeps no element that it has
 * returned, and it decodes one chunk at a time. It expands no entity that a document declares, and
 * loads no external resource.
 */
export class XmlReader {
  /** The document up to its last `>`. What follows is truncated. */
  private readonly bytes: Uint8Array;
  private chunkStart = 0;
  private chunkEnd = 0;
  /** The decoded chunk. */
  private text = '';
  /** An index of `text`. */
  private offset = 0;
  private lineEnding: string | null = null;
  private lineNumber = 1;
  /** The index in `text` of the end of line `lineNumber`, or -1. */
  private lineEnd = -1;
  private root: XmlElement | null = null;
  private depth = 0;
  private nodeCount = 0;
  private openElement: XmlElement | null = null;
  private isBeforeFirstChild = false;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes.subarray(0, bytes.lastIndexOf(GREATER_THAN) + 1);
  }

  /** The fraction of the document that has been read. */
  getProgress(): number {
    return (this.chunkStart + this.offset) / this.bytes.length;
  }

  /** Reads up to the root's start tag. */
  readRoot(): XmlElement {
    while (this.root === null) {
      if (!this.skipToMarkup()) {
        throw this.createError('The document has no root element');
      }
      this.readMarkup();
    }
    return this.root;
  }

  /**
   * Returns the next element of `recordNames` to end, or null at the end of the document. Every
   * other element becomes a child of its parent.
   */
  readRecord(recordNames: ReadonlySet<string>): XmlElement | null {
    while (this.skipToMarkup()) {
      const element = this.readMarkup();
      if (element !== null) {
        if (recordNames.has(element.name)) {
          this.nodeCount = element.precedingNodeCount;
          return element;
        }
        element.parent?.children.push(element);
        this.countNodes(1);
      }
    }
    return null;
  }

  /** Innermost first. After the last record, the list is empty unless the document is truncated. */
  listOpenElements(): XmlElement[] {
    const elements: XmlElement[] = [];
    for (let element = this.openElement; element !== null; element = element.parent) {
      elements.push(element);
    }
    return elements;
  }

  /** Returns false at the end of the document. */
  private readChunk(): boolean {
    this.offset = this.text.length;
    if (this.chunkEnd === this.bytes.length) {
      return false;
    }
    this.countLines();
    this.chunkStart = this.chunkEnd;
    this.chunkEnd = findChunkEnd(this.bytes, this.chunkStart);
    this.text = decodeText(this.bytes.subarray(this.chunkStart, this.chunkEnd));
    this.offset = 0;
    this.lineEnding ??= this.text.includes('\r') && !this.text.includes('\n') ? '\r' : '\n';
    this.lineEnd = this.text.indexOf(this.lineEnding);
    return true;
  }

  /** Returns the number of the line at `offset`. */
  private countLines(): number {
    while (this.lineEnd !== -1 && this.lineEnd < this.offset) {
      this.lineNumber += 1;
      this.lineEnd = this.text.indexOf(this.text[this.lineEnd], this.lineEnd + 1);
    }
    return this.lineNumber;
  }

  /**
   * Advances to the next `delimiter`, or returns false at the end of the document. With
   * `convertText`, the characters before it are text of the open element.
   */
  private skipTo(delimiter: string, convertText?: TextConverter): boolean {
    do {
      const delimiterIndex = this.text.indexOf(delimiter, this.offset);
      if (convertText !== undefined && this.isBeforeFirstChild) {
        this.appendText(delimiterIndex === -1 ? this.text.length : delimiterIndex, convertText);
      }
      if (delimiterIndex !== -1) {
        this.offset = delimiterIndex;
        return true;
      }
    } while (this.readChunk());
    return false;
  }

  private skipToMarkup(): boolean {
    return this.skipTo('<', unescapeText);
  }

  private skipSection(opening: string, closing: string, convertText?: TextConverter): void {
    this.offset += opening.length;
    if (this.skipTo(closing, convertText)) {
      this.offset += closing.length;
    }
  }

  /** Returns the element that the markup ends, if any. */
  private readMarkup(): XmlElement | null {
    switch (this.text[this.offset + 1]) {
      case '/':
        return this.readEndTag();
      case '?':
        this.skipSection('<?', '?>');
        return null;
      case '!':
        this.readDeclaration();
        return null;
      default:
        return this.readStartTag();
    }
  }

  private readDeclaration(): void {
    if (this.text.startsWith('<![CDATA[', this.offset)) {
      this.skipSection('<![CDATA[', ']]>', normalizeLineEndings);
    } else if (this.text.startsWith('<!--', this.offset)) {
      this.skipSection('<!--', '-->');
    } else if (this.text.startsWith('<!ENTITY', this.offset)) {
      throw this.createError('Entity declarations are not supported');
    } else {
      // The rest of a DOCTYPE is skipped like text, which leaves its own declarations to be read.
      this.offset += '<!'.length;
      this.skipTo('<');
    }
  }

  private readStartTag(): XmlElement | null {
    START_TAG.lastIndex = this.offset;
    const match = START_TAG.exec(this.text);
    if (match === null) {
      throw this.createError('Malformed start tag');
    }
    const qualifiedName = match[1];
    const element: XmlElement = {
      name: qualifiedName.slice(qualifiedName.indexOf(':') + 1),
      qualifiedName,
      attributeText: match[2],
      lineNumber: this.countLines(),
      parent: this.openElement,
      children: [],
      precedingNodeCount: this.nodeCount,
      text: '',
      deferredTexts: null,
    };
    this.root ??= element;
    this.offset = START_TAG.lastIndex;
    const isEmpty = element.attributeText.endsWith('/');
    this.isBeforeFirstChild = !isEmpty;
    if (isEmpty) {
      return element;
    }
    this.openElement = element;
    this.depth += 1;
    if (this.depth > MAXIMUM_NESTING_DEPTH) {
      throw new GeoFileError('too_deep', `Elements nest more than ${MAXIMUM_NESTING_DEPTH} deep`);
    }
    return null;
  }

  private readEndTag(): XmlElement {
    const tagEnd = this.text.indexOf('>', this.offset);
    const qualifiedName = this.text.slice(this.offset + '</'.length, tagEnd).trimEnd();
    const element = this.openElement;
    if (tagEnd === -1 || element?.qualifiedName !== qualifiedName) {
      throw this.createError('An end tag does not match its start tag');
    }
    this.offset = tagEnd + 1;
    this.openElement = element.parent;
    this.depth -= 1;
    this.isBeforeFirstChild = false;
    return element;
  }

  /** Appends the characters from `offset` to `endOffset` to the open element. */
  private appendText(endOffset: number, convertText: TextConverter): void {
    const element = this.openElement;
    if (element === null || endOffset === this.offset) {
      return;
    }
    if (endOffset - this.offset === this.text.length) {
      const chunk = this.bytes.subarray(this.chunkStart, this.chunkEnd);
      deferText(element, () => convertText(decodeText(chunk)));
      return;
    }
    const characters = this.text.slice(this.offset, endOffset);
    const text = convertText(characters);
    const entityCount = text === characters ? 0 : characters.split('&').length - 1;
    this.countNodes(Math.ceil(characters.length / CHARACTERS_PER_NODE) + entityCount);
    if (element.deferredTexts === null) {
      element.text += text;
    } else {
      deferText(element, () => text);
    }
  }

  private countNodes(addedCount: number): void {
    this.nodeCount += addedCount;
    if (this.nodeCount > MAXIMUM_NODE_COUNT) {
      throw new GeoFileError('too_complex', `More than ${MAXIMUM_NODE_COUNT} retained XML nodes`);
    }
  }

  private createError(message: string): GeoFileError {
    return new GeoFileError('malformed', message, this.countLines());
  }
}
