import type { LatLon } from '../geodesy/LatLon';
import { combineOccurrences, CROSS_NOTATION_TOLERANCE_M } from './combineResults';
import { extractLinks } from './links/extractLinks';
import type { LocationParseResult } from './LocationParseResult';
import { removeFormatControls } from './normalizeCoordinateText';
import { parseContactCard } from './parseContactCard';
import { parseCoordinateText } from './parseCoordinateText';

/** In UTF-16 code units. The largest QR code holds 7,089 characters. */
export const MAXIMUM_LOCATION_TEXT_LENGTH = 10_000;

const CONTACT_CARD = /^BEGIN:V(?:CARD|CALENDAR|EVENT)\b/i;
/** QR code payloads of other kinds, whose fields can contain any numbers. */
const OTHER_PAYLOAD = /^(?:wifi|tel|sms|smsto|mms|mailto|matmsg|mecard|otpauth|bitcoin):\S/i;

/**
 * Reads one position from typed, pasted or scanned `text`, and never throws. `reference` is the
 * current position, used only for a short Plus Code. See docs/formats/location-text.md.
 */
export function parseLocation(text: string, reference?: LatLon): LocationParseResult {
  if (text.length > MAXIMUM_LOCATION_TEXT_LENGTH) {
    return { error: 'no_location' };
  }
  const visibleText = removeFormatControls(text).trim();
  if (OTHER_PAYLOAD.test(visibleText)) {
    return { error: 'no_location' };
  }
  if (CONTACT_CARD.test(visibleText)) {
    return parseContactCard(visibleText);
  }
  const links = extractLinks(visibleText);
  return combineOccurrences(
    [links.result, parseCoordinateText(links.remainingText, reference)],
    CROSS_NOTATION_TOLERANCE_M,
  );
}
