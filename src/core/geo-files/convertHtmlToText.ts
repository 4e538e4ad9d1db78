import { decodeHTML } from 'entities/lib/decode.js';

/** Bounds the memory of the replacements. It leaves room for an embedded photo. */
export const MAXIMUM_HTML_LENGTH = 2_000_000;

/** Text such as "depth <3 m" or "<name@example.org>" has none of these tags, and stays as it is. */
const COMMON_TAG = /<\/?(?:a|b|br|div|em|font|h\d|html|i|img|li|p|span|strong|table|u)[\s/>]/i;
const HIDDEN_CONTENT = /<!--[^]*?(?:-->|$)|<(script|style)\b[^]*?(?:<\/\1>|$)/gi;
const BLOCK_TAG = /<\/?(?:br|div|h\d|hr|li|p|tr)\b[^<>]*>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const LINK = /<a(\s[^<>]*)>([^<]*)<\/a>/gi;
const WEB_ADDRESS = /href="(https?:[^"]*)"/i;
const ANY_TAG = /<\/?[a-z][^<>]*>/gi;

function formatLink(_link: string, attributeText: string, label: string): string {
  const url = WEB_ADDRESS.exec(attributeText)?.[1];
  return url === undefined || url === label ? label : `${label} (${url})`;
}

/** Converts a KML description, which is HTML or plain text. A web link keeps its address. */
export function convertHtmlToText(description: string): string {
  if (description.length > MAXIMUM_HTML_LENGTH || !COMMON_TAG.test(description)) {
    return description;
  }
  const text = description
    .replace(HIDDEN_CONTENT, '')
    .replace(/\s+/g, ' ')
    .replace(LINK, formatLink)
    .replace(BLOCK_TAG, '\n')
    .replace(CELL_END_TAG, ' ')
    .replace(ANY_TAG, '');
  return decodeHTML(text)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}
