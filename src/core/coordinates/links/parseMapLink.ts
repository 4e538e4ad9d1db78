import type { LocationParseResult } from '../LocationParseResult';
import type { LinkReader } from './linkReaders';
import { MAP_SITES, UNKNOWN_SITE } from './mapSites';
import { isSearchText } from './parsePlaceQuery';
import { type Link, splitLink } from './splitLink';

function applyReaders(link: Link, readers: readonly LinkReader[] = []): LocationParseResult[] {
  return readers.flatMap((read) => read(link) ?? []);
}

function isFromCoordinates(result: LocationParseResult): boolean {
  return 'location' in result || (!isSearchText(result) && result.error !== 'needs_network');
}

/** Returns the destination, else the pin, else the viewport centre, else what is needed for one. */
export function parseMapLink(url: string): LocationParseResult {
  // The query of Android's navigation intent has no question mark.
  const link = splitLink(url.replace(/^google\.navigation:/i, '$&?'));
  const site = MAP_SITES.find(({ pattern }) => pattern.test(link.host + link.path)) ?? UNKNOWN_SITE;
  const destinations = applyReaders(link, site.destinationReaders);
  if (destinations.length > 0) {
    return destinations[0];
  }
  const results = applyReaders(link, site.readers);
  return results.find(isFromCoordinates) ?? results[0] ?? { error: 'no_location' };
}
