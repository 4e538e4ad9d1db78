import { type Extraction, extractMatches } from '../extractMatches';
import { parseGeoUri } from './parseGeoUri';
import { parseMapLink } from './parseMapLink';

const LINK_START = [
  String.raw`geo:(?=\S)`,
  String.raw`(?:google\.navigation:|maps:(?=\?))`,
  String.raw`[a-z]{2,20}://`,
  // A host and a path without a scheme. "Lat.Long/" is a header, not a host.
  String.raw`(?!lat\.|long?\.)(?:[a-z][\w-]{0,30}\.){1,4}[a-z]{2,6}[/?](?=\S)`,
].join('|');

/** A link ends at white space, except in a label in parentheses and after a comma in a pair. */
const LINK_BODY = String.raw`(?:\([^()\n]{0,200}\)|(?<=[:=@/][+-]?[\d.]{1,25}), (?=[+-]?\d)|[^\s<>])*`;
const LINK_PATTERN = new RegExp(String.raw`\b(?:${LINK_START})${LINK_BODY}`, 'gi');

const SENTENCE_PUNCTUATION = `.,;:!?'"’”»]*،؛؟`;

/** Removes the punctuation of the surrounding sentence, including an unmatched parenthesis. */
function trimLink(url: string): string {
  let unmatchedParenthesisCount = url.split(')').length - url.split('(').length;
  let length = url.length;
  for (; length > 0; length--) {
    const character = url[length - 1];
    if (character === ')' && unmatchedParenthesisCount > 0) {
      unmatchedParenthesisCount--;
    } else if (!SENTENCE_PUNCTUATION.includes(character)) {
      break;
    }
  }
  return url.slice(0, length);
}

/** Extracts every geo URI and URL. The numbers in an unrelated URL are never coordinates. */
export function extractLinks(text: string): Extraction {
  return extractMatches(text, LINK_PATTERN, ([url]) =>
    /^geo:/i.test(url) ? parseGeoUri(trimLink(url)) : parseMapLink(trimLink(url)),
  );
}
