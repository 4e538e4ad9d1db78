import { attachName, combineOccurrences } from './combineResults';
import { extractLinks } from './links/extractLinks';
import { parseGeoUri } from './links/parseGeoUri';
import type { LocationParseResult } from './LocationParseResult';

/** `GEO:lat;lon` in vCard 3 and iCalendar; `GEO:geo:lat,lon` in vCard 4. */
const GEO_PROPERTY = /^(?:\w+\.)?GEO(?:;[^:\r\n]*)?:(?:geo:)?(.*)$/gim;
const NAME_PROPERTY = /^(?:FN|SUMMARY)(?:;[^:\r\n]*)?:(.*)$/im;

/** Reads the GEO property of a vCard or iCalendar object or, without one, a map link in it. */
export function parseContactCard(text: string): LocationParseResult {
  const unfoldedText = text.replace(/\r?\n[ \t]/g, '').replace(/\\([,;:\\])/g, '$1');
  const geoResults = Array.from(unfoldedText.matchAll(GEO_PROPERTY), ([, value]) =>
    parseGeoUri(`geo:${value}`),
  );
  const result =
    geoResults.length > 0 ? combineOccurrences(geoResults) : extractLinks(unfoldedText).result;
  return attachName(result, NAME_PROPERTY.exec(unfoldedText)?.[1]);
}
