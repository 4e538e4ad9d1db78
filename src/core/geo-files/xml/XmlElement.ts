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
  /** The decoded character data before the first child element. */
  text: string;
}

const ATTRIBUTE = /\s+([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;

/** The values are not decoded, because the formats need only numeric attributes. */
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
