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

/** Labels the values of each geometry in normalised `text`: "POINT(2 48)" has "lon 2 lat 48". */
export function labelGeometryAxes(text: string): string {
  return text.replace(GEOMETRY, (geometry) => geometry.replace(TUPLE, ' lon $1 lat $3;'));
}
