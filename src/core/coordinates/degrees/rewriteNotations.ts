import { applyReplacements } from '../normalizeCoordinateText';

const NUMBER = String.raw`-?\d+(?:\.\d+)?(?:[eE][+-]?\d+)?`;
/** "Meeting point (48.85 2.29)" is prose: after a word, only an upper-case keyword counts. */
const WKT_KEYWORD = String.raw`(?:MULTI)?(?:POINT|LINESTRING|POLYGON)|(?<![A-Za-z] )(?:[Mm]ulti)?(?:[Pp]oint|LineString|Polygon)`;

/** The notations whose tuples are longitude, latitude and any further values. */
const GEOMETRY = new RegExp(
  [
    // WKT has a space inside a tuple. With a comma, "Point(48.85, 2.29)" is an ordinary pair.
    String.raw`\b(?:${WKT_KEYWORD}) ?[ZMzm]{0,2} ?\({1,3} ?${NUMBER} [-+\deE.,() ]+\)`,
    // PostGIS.
    String.raw`ST_(?:Make)?Point\([^)]+`,
    // GeoJSON, also as a Python or JavaScript literal.
    String.raw`(?:["']coordinates["']|Point["'],\s?coordinates) ?:\s?[[(][-+\deE.,()[\]\s]+`,
    // KML.
    String.raw`<(?:coordinates|gx:coord)>[^<]+`,
  ].join('|'),
  'g',
);
const TUPLE = new RegExp(String.raw`(?<![\d.])(${NUMBER})(,\s?| )(${NUMBER})(?:\2${NUMBER})*`, 'g');

/** Applied in order. */
const NOTATION_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Cartesian labels: "x=2.29 y=48.85". The header "X,Y:" reduces to its first label.
  [/\b([xy]) ?[,/]? ?[xy]\)? ?(?=[:=])/gi, '$1'],
  [/\bx"? ?[:=]/gi, ' lon '],
  [/\by"? ?[:=]/gi, ' lat '],
  // Fused labels: "LatLng(48.85, 2.29)", "lonlat".
  [/\b(lat|lng|long?)_?(lat|lng|long?)\b/gi, '$1 $2'],
  [/\bde (?=l(?:at|ong)itud)|\bWGS[ -]?84\b/gi, ''],
  // Units as letters or words: "48d51m30s", "48 deg 51 min 30 sec".
  [/(\d) ?d ?(\d{1,2}) ?m ?(\d[\d.,]{0,12}) ?s/g, `$1°$2'$3"`],
  [/(\d) ?d ?(\d[\d.,]{0,12}) ?[m']/g, "$1°$2'"],
  [/(\d) ?(?:deg(?:rees?|r[ée]s?)?|grados?|درجة|درجات)(?![a-zé])/gi, '$1°'],
  [/°,? ?(?:و ?)?(\d[\d.,]{0,12}) ?(?:min(?:ut[eo]s?)?|دقيقة|دقائق)(?![a-z])/gi, "°$1'"],
  [/',? ?(?:و ?)?(\d[\d.,]{0,12}) ?(?:sec(?:onde?s?)?|segundos?|ثانية)(?![a-z])/gi, `'$1"`],
  [/(\d)o(?= ?\d[\d.,]{0,12} ?')/g, '$1°'],
  // The unit mark before the fraction, as on nautical charts: 51'.504 and 30"2 N.
  [/(\d)"(\d{1,3})(?= ?[NSEWO]\b)/g, '$1.$2"'],
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  // Thousandths of a minute after another separator, as geocachers type them: "N 48 51 504".
  [
    /\b([NS] ?\d\d?)[°. ]+(\d\d)[.' ]+(\d{3})[,\s]+([EWO] ?\d{1,3})[°. ]+(\d\d)[.' ]+(\d{3})\b/g,
    '$1°$2.$3 $4°$5.$6',
  ],
  // Fixed-width fields: "N485130 E0021740", "485130N 0021740E" and NMEA's "4851.504,N,00217.670,E".
  [/\b([NS])(\d{4,6}(?:\.\d+)?)[ ,/]{0,2}([EW])([01]\d{4,6}(?:\.\d+)?)\b/g, '$2$1 $4$3'],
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
  // A space that a URL encoded as a plus sign: "48.85N+2.29W".
  [/([\d°'"][NS])\+(?=\d)/g, '$1 '],
  // A sign as a word, in parentheses, or detached after a separator: "48.85, - 2.29".
  [/(?:\b(?:minus|moins|menos|negative)|سالب|ناقص|\(-\)) ?(?=\d)/gi, ' -'],
  [/([,;=(] ?[+-]) (?=\d)/g, '$1'],
];

/** Labels the values of each geometry in normalised `text`: "POINT(2 48)" has "lon 2 lat 48". */
function labelGeometryAxes(text: string): string {
  return text.replace(GEOMETRY, (geometry) => geometry.replace(TUPLE, ' lon $1 lat $3;'));
}

/** Rewrites the less common notations of normalised `text` into those that `tokenizeText` reads. */
export function rewriteNotations(text: string): string {
  return applyReplacements(labelGeometryAxes(text), NOTATION_REPLACEMENTS);
}
