import { decodeHTML } from 'entities/lib/decode.js';

/** Text such as "depth <3 m" or "<name@example.org>" has none of these tags, and stays as it is. */
const COMMON_TAG = /<\/?(?:a|b|br|div|em|font|h\d|html|i|img|li|p|span|strong|table|u)[\s/>]/i;
const HIDDEN_CONTENT = /<!--[^]*?(?:-->|$)|<(script|style)\b[^]*?(?:<\/\1>|$)/gi;
const BLOCK_TAG = /<\/?(?:br|div|h\d|hr|li|p|tr)\b[^<>]*>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const WEB_LINK = /<a\s[^<>]*?href="(https?:[^"<>]*)"[^<>]*>([^<]*)<\/a>/gi;
const ANY_TAG = /<\/?[a-z][^<>]*>/gi;

/** Converts a KML description, which is HTML or plain text. A web link keeps its address. */
export function convertHtmlToText(description: string): string {
  if (!COMMON_TAG.test(description)) {
    return description;
  }
  const text = description
    .replace(HIDDEN_CONTENT, '')
    .replace(/\s+/g, ' ')
    .replace(WEB_LINK, (_link, url, label) => (label === url ? url : `${label} (${url})`))
    .replace(BLOCK_TAG, '\n')
    .replace(CELL_END_TAG, ' ')
    .replace(ANY_TAG, '');
  return decodeHTML(text)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}
