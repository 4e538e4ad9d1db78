import { combineWithViewport } from '../combineResults';
import { type Extraction, extractMatches } from '../extractMatches';
import type { LocationParseResult } from '../LocationParseResult';
import { findParameter, type LinkReader } from './linkReaders';
import { MAP_SITES, UNKNOWN_SITE } from './mapSites';
import { parseGeoUri } from './parseGeoUri';
import { isSearchText } from './parsePlaceQuery';
import { type Link, splitLink } from './splitLink';

const LINK_START = [
  String.raw`geo:(?=\S)`,
  String.raw`(?:google\.navigation:|maps:(?=\?))`,
  String.raw`[a-z][a-z\d]{1,19}://`,
  // A host and a path without a scheme. "Lat.Long/" is a header, not a host.
  String.raw`(?!lat\.|long?\.)(?:[a-z][\w-]{0,30}\.){1,4}[a-z]{2,6}[/?](?=\S)`,
].join('|');

/** A link ends at white space, except in a label in parentheses and after a comma in a pair. */
const LINK_BODY = String.raw`(?:\([^()\n]{0,200}\)|(?<=[:=@/][+-]?[\d.]{1,25}), (?=[+-]?\d)|[^\s<>])*`;
const LINK_PATTERN = new RegExp(String.raw`\b(?:${LINK_START})${LINK_BODY}`, 'gi');

const SENTENCE_PUNCTUATION = `.,;:!?'"’”»]*،؛؟`;

function applyReaders(link: Link, readers: readonly LinkReader[] = []): LocationParseResult[] {
  return readers.flatMap((read) => read(link) ?? []);
}

function isFromCoordinates(result: LocationParseResult): boolean {
  return 'location' in result || (!isSearchText(result) && result.error !== 'needs_network');
}

/** Consent pages, mail filters and social networks wrap a link in a parameter of their own. */
function unwrapRedirect(link: Link): Link {
  const targetUrl = findParameter(link, ['continue', 'url', 'u', 'q']) ?? '';
  return /^https?:\/\//i.test(targetUrl) ? splitLink(targetUrl) : link;
}

/** Returns the destination, else the pin, else the error for a search or an object, else the viewport. */
function parseMapLink(url: string): LocationParseResult {
  // The query of Android's navigation intent has no question mark.
  const link = unwrapRedirect(splitLink(url.replace(/^google\.navigation:/i, '$&?')));
  const site = MAP_SITES.find(({ pattern }) => pattern.test(link.host + link.path)) ?? UNKNOWN_SITE;
  const destinations = applyReaders(link, site.destinationReaders);
  if (destinations.length > 0) {
    return destinations[0];
  }
  const results = applyReaders(link, site.readers);
  const [viewport] = applyReaders(link, site.viewportReaders);
  return combineWithViewport(results.find(isFromCoordinates) ?? results[0], viewport);
}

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
