import { decodeXML } from 'entities/lib/decode.js';

import { GeoFileError, MAXIMUM_NESTING_DEPTH } from './GeoFileError';

export interface XmlElement {
  /** Without its namespace prefix. */
  readonly name: string;
  readonly qualifiedName: string;
  /** The unparsed part of the start tag after the name. */
  readonly attributeText: string;
  /** Index of the start tag in the document. */
  readonly offset: number;
  readonly parent: XmlElement | null;
  readonly children: XmlElement[];
  /** The reader's count of retained nodes before the start tag. */
  readonly precedingNodeCount: number;
  /** The decoded character data before the first child element. */
  text: string;
}

/** Elements, text sections and entity references in memory at one time, of about 200 bytes each. */
const MAXIMUM_NODE_COUNT = 250_000;
/** Longer text is a list of coordinates, whose line endings are not worth a copy. */
const MAXIMUM_NORMALIZED_TEXT_LENGTH = 1_000_000;

const ATTRIBUTE = /\s+([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;

const START_TAG = /<([^\s<>/]+)((?:\s[^"'<>]*(?:(?:"[^"<]*"|'[^'<]*')[^"'<>]*){0,500})?\/?)>/y;

/** The values are not decoded, because no attribute that the formats need has an entity. */
export function parseAttributes({ attributeText }: XmlElement): Map<string, string> {
  const attributes = new Map<string, string>();
  ATTRIBUTE.lastIndex = 0;
  for (let match = ATTRIBUTE.exec(attributeText); match; match = ATTRIBUTE.exec(attributeText)) {
    attributes.set(match[1], match[2] ?? match[3]);
  }
  return attributes;
}

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}

/** Trimmed. Empty when there is no such child. */
export function getChildText(element: XmlElement, name: string): string {
  return findChild(element, name)?.text.trim() ?? '';
}

/** Returns a function from an index of `text` to its line, from 1. Indices must not decrease. */
export function createLineCounter(text: string): (offset: number) => number {
  const lineEnding = text.includes('\n') ? '\n' : '\r';
  let lineNumber = 1;
  let lineEnd = text.indexOf(lineEnding);
  return (offset) => {
    while (lineEnd !== -1 && lineEnd < offset) {
      lineNumber += 1;
      lineEnd = text.indexOf(lineEnding, lineEnd + 1);
    }
    return lineNumber;
  };
}

function normalizeLineEndings(characters: string): string {
  return characters.length <= MAXIMUM_NORMALIZED_TEXT_LENGTH && characters.includes('\r')
    ? characters.replace(/\r\n?/g, '\n')
    : characters;
}

/**
 * A pull parser. Unlike a DOM parser it can pause between elements, and it keeps no element that it
 * has returned. It expands no entity that a document declares, and loads no external resource.
 */
export class XmlReader {
  private root: XmlElement | null = null;
  private offset = 0;
  private depth = 0;
  private nodeCount = 0;
  private openElement: XmlElement | null = null;
  private isBeforeFirstChild = false;
  /** A tag that starts after this index is truncated. */
  private readonly lastTagEnd: number;

  constructor(private readonly text: string) {
    this.lastTagEnd = text.lastIndexOf('>');
  }

  /** The fraction of the document that has been read. */
  getProgress(): number {
    return this.offset / this.text.length;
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

  /** Reads the character data before the next `<`. Returns false when there is no more markup. */
  private skipToMarkup(): boolean {
    const markupStart = this.text.indexOf('<', this.offset);
    if (markupStart === -1 || markupStart > this.lastTagEnd) {
      return false;
    }
    if (this.isBeforeFirstChild) {
      const characters = normalizeLineEndings(this.text.slice(this.offset, markupStart));
      this.appendText(characters.includes('&') ? this.decodeEntities(characters) : characters);
    }
    this.offset = markupStart;
    return true;
  }

  /** Returns the element that the markup ends, if any. */
  private readMarkup(): XmlElement | null {
    switch (this.text[this.offset + 1]) {
      case '/':
        return this.readEndTag();
      case '?':
        this.readSection('<?', '?>');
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
      this.appendText(normalizeLineEndings(this.readSection('<![CDATA[', ']]>')));
    } else if (this.text.startsWith('<!--', this.offset)) {
      this.readSection('<!--', '-->');
    } else if (this.readSection('<!', '>').includes('ENTITY')) {
      throw this.createError('Entity declarations are not supported');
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
      offset: this.offset,
      parent: this.openElement,
      children: [],
      precedingNodeCount: this.nodeCount,
      text: '',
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
    const qualifiedName = this.readSection('</', '>').trimEnd();
    const element = this.openElement;
    if (element?.qualifiedName !== qualifiedName) {
      throw this.createError('An end tag does not match its start tag');
    }
    this.openElement = element.parent;
    this.depth -= 1;
    this.isBeforeFirstChild = false;
    return element;
  }

  /** The text between `opening`, at the current offset, and `closing`. Empty if it is truncated. */
  private readSection(opening: string, closing: string): string {
    const contentStart = this.offset + opening.length;
    const contentEnd = this.text.indexOf(closing, contentStart);
    if (contentEnd === -1) {
      this.offset = this.text.length;
      return '';
    }
    this.offset = contentEnd + closing.length;
    return this.text.slice(contentStart, contentEnd);
  }

  private appendText(characters: string): void {
    if (this.openElement !== null && this.isBeforeFirstChild) {
      this.openElement.text += characters;
      this.countNodes(1);
    }
  }

  private decodeEntities(characters: string): string {
    this.countNodes(characters.split('&', MAXIMUM_NODE_COUNT + 1).length);
    return decodeXML(characters);
  }

  private countNodes(addedCount: number): void {
    this.nodeCount += addedCount;
    if (this.nodeCount > MAXIMUM_NODE_COUNT) {
      throw new GeoFileError('too_complex', `More than ${MAXIMUM_NODE_COUNT} retained XML nodes`);
    }
  }

  private createError(message: string): GeoFileError {
    return new GeoFileError('malformed', message, createLineCounter(this.text)(this.offset));
  }
}
