import { applyReplacements } from '../normalizeCoordinateText';

/** Applied in order. */
const NOTATION_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Longitude first: WKT "POINT(2.29 48.85)", GeoJSON and "x=2.29 y=48.85".
  [/\bPOINT ?Z? ?\( ?(-?[\d.]+) (-?[\d.]+)(?: -?[\d.]+)? ?\)/gi, ' lon $1 lat $2;'],
  [/"coordinates" ?:\s?\[\s?(-?[\d.]+),\s?(-?[\d.]+)/g, ' lon $1 lat $2;'],
  [/\bx"? ?[:=]/gi, ' lon '],
  [/\by"? ?[:=]/gi, ' lat '],
  // Fused labels: "LatLng(48.85, 2.29)", "lonlat".
  [/\b(lat|lng|long?)_?(lat|lng|long?)\b/gi, '$1 $2'],
  [/\bde (?=l(?:at|ong)itud)|\bWGS[ -]?84\b/gi, ''],
  // Units as letters or words: "48d51m30s", "48 deg 51 min 30 sec".
  [/(\d) ?d ?(\d{1,2}) ?m ?(\d[\d.,]{0,12}) ?s/g, `$1°$2'$3"`],
  [/(\d) ?d ?(\d[\d.,]{0,12}) ?[m']/g, "$1°$2'"],
  [/(\d) ?(?:deg(?:rees?|r[ée]s?)?|grados?|درجة|درجات)(?![a-zé])/gi, '$1°'],
  [/°,? ?(\d[\d.,]{0,12}) ?(?:min(?:ut[eo]s?)?|دقيقة|دقائق)(?![a-z])/gi, "°$1'"],
  [/',? ?(\d[\d.,]{0,12}) ?(?:sec(?:onde?s?)?|segundos?|ثانية)(?![a-z])/gi, `'$1"`],
  [/(\d)o(?= ?\d[\d.,]{0,12} ?')/g, '$1°'],
  // The unit mark before the fraction, as on nautical charts: "51'.504".
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  // Fixed-width fields: "485130N 0021740E" and NMEA's "4851.504,N,00217.670,E".
  [
    /\b(\d\d)(\d\d)(\d\d(?:\.\d+)?) ?([NS])[ ,/]{0,2}(\d{3})(\d\d)(\d\d(?:\.\d+)?) ?([EW])\b/g,
    '$1:$2:$3$4 $5:$6:$7$8',
  ],
  [
    /\b(\d\d)(\d\d(?:\.\d+)?)[ ,]?([NS])[ ,/]{0,2}(\d{3})(\d\d(?:\.\d+)?)[ ,]?([EW])\b/g,
    '$1:$2$3 $4:$5$6',
  ],
  // Hyphens between components: "48-51-30N", "48-51.5N".
  [/(?<![\d.,])(\d{1,3})-(\d\d)-(\d\d(?:\.\d+)? ?[NSEWO])(?![a-z])/g, '$1:$2:$3'],
  [/(?<![\d.,])(\d{1,3})-(\d\d(?:\.\d+)? ?[NSEWO])(?![a-z])/g, '$1:$2'],
  // A sign as a word, or detached from its number after a separator: "48.85, - 2.29".
  [/(?:\b(?:minus|moins|menos)|سالب) (?=\d)/gi, ' -'],
  [/([,;=(] ?[+-]) (?=\d)/g, '$1'],
];

/** Rewrites the less common notations of normalised `text` into those that `tokenizeText` reads. */
export function rewriteNotations(text: string): string {
  return applyReplacements(text, NOTATION_REPLACEMENTS);
}
