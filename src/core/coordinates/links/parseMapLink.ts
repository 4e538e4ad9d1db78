import type { LocationParseResult } from '../LocationParseResult';
import { findParameter, type LinkReader } from './linkReaders';
import { MAP_SITES, UNKNOWN_SITE } from './mapSites';
import { isSearchText } from './parsePlaceQuery';
import { type Link, splitLink } from './splitLink';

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

/** Returns the destination, else the pin, else the viewport centre, else what is needed for one. */
export function parseMapLink(url: string): LocationParseResult {
  // The query of Android's navigation intent has no question mark.
  const link = unwrapRedirect(splitLink(url.replace(/^google\.navigation:/i, '$&?')));
  const site = MAP_SITES.find(({ pattern }) => pattern.test(link.host + link.path)) ?? UNKNOWN_SITE;
  const destinations = applyReaders(link, site.destinationReaders);
  if (destinations.length > 0) {
    return destinations[0];
  }
  const results = applyReaders(link, site.readers);
  return results.find(isFromCoordinates) ?? results[0] ?? { error: 'no_location' };
}
