import { MAXIMUM_HTML_LENGTH } from './convertHtmlToText';

export interface XmlElement {
  /** Without its namespace prefix. */
  readonly name: string;
  readonly qualifiedName: string;
  /** The unparsed part of the start tag after the name. */
  readonly attributeText: string;
  /** Of the start tag, from 1. */
  readonly lineNumber: number;
  readonly parent: XmlElement | null;
  readonly children: XmlElement[];
  /** The reader's count of retained nodes before the start tag. */
  readonly precedingNodeCount: number;
  /** The decoded character data before the first child element. */
  text: string;
  /** The continuation of a `text` that is longer than a chunk. Each part is decoded on demand. */
  deferredTexts: (() => string)[] | null;
}

const ATTRIBUTE = /\s+([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;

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

/** The whole character data of `element`, in parts. */
export function* iterateTextParts({ text, deferredTexts }: XmlElement): Generator<string> {
  yield text;
  for (const decodePart of deferredTexts ?? []) {
    yield decodePart();
  }
}

/** Trimmed. Text that is too long to give any label or note is cut above that length. */
export function getText(element: XmlElement): string {
  if (element.deferredTexts === null) {
    return element.text.trim();
  }
  let text = '';
  for (const part of iterateTextParts(element)) {
    text += text === '' ? part.trimStart() : part;
    if (text.length > MAXIMUM_HTML_LENGTH) {
      return text;
    }
  }
  return text.trimEnd();
}

/** Empty when there is no such child. */
export function getChildText(element: XmlElement, name: string): string {
  const child = findChild(element, name);
  return child === undefined ? '' : getText(child);
}
