import { attachName, combineInterpretations } from '../combineResults';
import type { LocationParseResult } from '../LocationParseResult';
import { parseCoordinateText } from '../parseCoordinateText';
import {
  readGe0Path,
  readHerePlacePath,
  readOsmShortCode,
  readOsmShortCodeMarker,
  readWazeGeohash,
} from './encodedLinkReaders';
import {
  readDestinationParameter,
  readDirectionsPath,
  readPathViewport,
  readPlacePath,
  readSearchPath,
} from './googleMapsReaders';
import {
  createAxisReader,
  createNetworkOnlyReader,
  createPatternReader,
  createQueryReader,
  DEGREES,
  findParameter,
  type LinkReader,
} from './linkReaders';
import { isSearchText, parsePlaceQuery } from './parsePlaceQuery';
import { decodePercentEncoding, type Link } from './splitLink';

export interface MapSite {
  /** Matched against the host followed by the path. */
  readonly pattern: RegExp;
  /** Read a route's destination. Even an address overrides `readers`, which give another point. */
  readonly destinationReaders?: readonly LinkReader[];
  /** In order of precedence: pins, then searches and object IDs. */
  readonly readers?: readonly LinkReader[];
  /** Read the centre of the map. The first result applies. */
  readonly viewportReaders?: readonly LinkReader[];
}

const PAIR = `${DEGREES},[ +]?${DEGREES}`;
const COUNTRY_DOMAIN = String.raw`(?:com?\.)?[a-z]{2,3}`;

/** Matches any of the regular expressions `sources`, with any subdomain and any further path. */
function createSitePattern(...sources: string[]): RegExp {
  return new RegExp(String.raw`^(?:[\w-]+\.){0,3}(?:${sources.join('|')})(?:/|$)`);
}

const readLabelledParameters = createAxisReader(
  ['lat', 'latitude'],
  ['lon', 'lng', 'long', 'longitude'],
);
/** `#map=ZOOM/LAT/LON` of OpenStreetMap; `#ZOOM/LAT/LON` of Leaflet and MapLibre. */
const readFragmentViewport = createPatternReader(
  String.raw`(?:[#&](?:map|marker)=[\d.]{1,6}/|#[\d.]{1,6}/(?=-?\d+\.))${DEGREES}/${DEGREES}`,
);
const readShortLink = createNetworkOnlyReader(/^\/./);

/** With a pin, Apple Maps uses `q` as its label. */
function readApplePin(link: Link): LocationParseResult | null {
  const pinText = findParameter(link, ['coordinate', 'll']);
  const label = findParameter(link, ['name', 'q']);
  const name = label !== undefined && isSearchText(parsePlaceQuery(label)) ? label : undefined;
  return pinText === undefined ? null : attachName(parsePlaceQuery(pinText), name);
}

/** The `+` in the path belongs to the code. */
function readPlusCodePath(link: Link): LocationParseResult {
  return parseCoordinateText(decodePercentEncoding(link.path.slice(1)));
}

/** `params=48_51_30_N_2_17_40_E_type:landmark`, the target of Wikipedia's coordinate links. */
function readGeoHackParameter(link: Link): LocationParseResult | null {
  const value = link.parameters.get('params');
  return value === undefined ? null : parseCoordinateText(value.replaceAll('_', ' '));
}

/** Sites differ in the order of the axes, so on an unknown site both orders are candidates. */
function readUnorderedPair(link: Link): LocationParseResult | null {
  const names = 'll|q|center|centre|loc|location|coords?|coordinates|marker|pin|point|position';
  const source = String.raw`[?&#](?:${names})=(?=-?\d+\.\d{3})${PAIR}`;
  const results = [createPatternReader(source, 'lat'), createPatternReader(source, 'lon')].flatMap(
    (read) => read(link) ?? [],
  );
  return results.length === 0 ? null : combineInterpretations(results);
}

export const UNKNOWN_SITE: Omit<MapSite, 'pattern'> = {
  readers: [
    createAxisReader(['mlat'], ['mlon']),
    readLabelledParameters,
    createPatternReader(`[?&#]lat(?:lng|lon)=${PAIR}`),
    readUnorderedPair,
  ],
  viewportReaders: [readFragmentViewport, readPathViewport],
};

export const MAP_SITES: readonly MapSite[] = [
  {
    pattern: createSitePattern(
      String.raw`goo\.gl|g\.co|g\.page|share\.google|maps\.apple|binged\.it|her\.is`,
      String.raw`w3w\.co|what3words\.com|coord\.info|bit\.ly|tinyurl\.com|t\.co`,
      // These use the GCJ-02 and BD-09 datums, which are hundreds of metres from WGS 84.
      String.raw`amap\.com|map\.baidu\.com|map\.qq\.com`,
    ),
    readers: [readShortLink],
  },
  {
    pattern: createSitePattern(
      String.raw`google\.${COUNTRY_DOMAIN}/maps|maps\.google\.${COUNTRY_DOMAIN}`,
      String.raw`comgooglemaps:|google\.navigation:`,
    ),
    destinationReaders: [readDestinationParameter, readDirectionsPath],
    readers: [
      readPlacePath,
      readSearchPath,
      createNetworkOnlyReader(/[?&]q=place_id:/),
      createQueryReader('q', 'query'),
      createQueryReader('viewpoint', 'cbll'),
      createNetworkOnlyReader(/[?&](?:cid|ftid|query_place_id)=|!1s0x/),
    ],
    viewportReaders: [
      readPathViewport,
      createQueryReader('ll', 'center'),
      createNetworkOnlyReader(/[?&](?:mid|pb)=|\/data=/),
    ],
  },
  {
    pattern: createSitePattern(String.raw`maps\.apple\.com`, 'maps:'),
    destinationReaders: [readDestinationParameter],
    readers: [
      readApplePin,
      createQueryReader('address', 'q', 'query'),
      createNetworkOnlyReader(/[?&](?:auid|place-id)=|^\/p\//),
    ],
    viewportReaders: [createQueryReader('center')],
  },
  {
    pattern: createSitePattern(String.raw`(?:openstreetmap|osm)\.org`),
    destinationReaders: [createPatternReader(`[?&]route=[^&#]*;${PAIR}`), createQueryReader('to')],
    readers: [
      createAxisReader(['mlat'], ['mlon']),
      createQueryReader('marker', 'query'),
      readOsmShortCodeMarker,
      createNetworkOnlyReader(/[/?&](?:node|way|relation|note|changeset)[/=]\d/),
    ],
    viewportReaders: [readLabelledParameters, readFragmentViewport, readOsmShortCode],
  },
  {
    pattern: createSitePattern(String.raw`osmand\.net`),
    destinationReaders: [createQueryReader('finish', 'end')],
    readers: [createQueryReader('pin'), readLabelledParameters],
    viewportReaders: [readFragmentViewport],
  },
  {
    pattern: createSitePattern(String.raw`omaps\.app|comaps\.at|ge0\.me`, 'om:|cm:|comaps:|ge0:'),
    readers: [
      createQueryReader('ll', 'query'),
      createPatternReader(`^/${PAIR}`),
      readGe0Path,
      readShortLink,
    ],
  },
  {
    pattern: createSitePattern(String.raw`bing\.com/maps|maps\.bing\.com`),
    destinationReaders: [
      createPatternReader(String.raw`~pos\.${DEGREES}_${DEGREES}[^~&]*(?:&|$)`),
      createNetworkOnlyReader(/[?&]rtp=/),
    ],
    readers: [
      createPatternReader(String.raw`[?&]sp=point\.${DEGREES}_${DEGREES}(?:_([^_&~]+))?`),
      createQueryReader('q', 'where1'),
      createNetworkOnlyReader(/[?&](?:ss|ypid)=/),
    ],
    viewportReaders: [createPatternReader(`[?&]cp=${DEGREES}~${DEGREES}`)],
  },
  {
    pattern: createSitePattern(String.raw`waze\.com`, 'waze:'),
    destinationReaders: [createPatternReader(String.raw`[?&]to=ll\.${PAIR}`)],
    readers: [
      // Beside a search, `ll` is only the area to search in.
      createQueryReader('q', 'll', 'latlng'),
      readWazeGeohash,
      createNetworkOnlyReader(/^\/ul\/h|[?&](?:place|to)=/),
    ],
    viewportReaders: [createQueryReader('ll')],
  },
  {
    pattern: createSitePattern(String.raw`here\.com`),
    destinationReaders: [
      createPatternReader(`^/(?:r|directions)/[^?]*[/:]${PAIR}[^/?]*(?:[?]|$)`),
      createNetworkOnlyReader(/^\/(?:r|directions)\//),
    ],
    readers: [
      createPatternReader(`^/l/${PAIR}`),
      readHerePlacePath,
      readSearchPath,
      createNetworkOnlyReader(/^\/p\//),
    ],
    viewportReaders: [createPatternReader(`[?&]map=${PAIR}`)],
  },
  {
    pattern: createSitePattern(
      String.raw`yandex\.${COUNTRY_DOMAIN}/maps|maps\.yandex\.${COUNTRY_DOMAIN}`,
    ),
    destinationReaders: [
      createPatternReader(`[?&]rtext=[^&]*~${PAIR}(?:&|$)`),
      createNetworkOnlyReader(/[?&]rtext=/),
    ],
    readers: [
      createPatternReader(String.raw`[?&](?:pt|(?:whatshere|poi)\[point\])=${PAIR}`, 'lon'),
      createQueryReader('text'),
      readSearchPath,
      createNetworkOnlyReader(/\/(?:-|org|geo|house)\/|[?&]oid=/),
    ],
    viewportReaders: [createPatternReader(`[?&]ll=${PAIR}`, 'lon')],
  },
  {
    pattern: createSitePattern(String.raw`mapy\.(?:cz|com)`),
    destinationReaders: [createNetworkOnlyReader(/[?&]rc=/)],
    readers: [
      createPatternReader(`[?&](?:id|end|center)=${PAIR}`, 'lon'),
      createQueryReader('q'),
      createNetworkOnlyReader(/^\/s\/|[?&]id=/),
    ],
    viewportReaders: [createAxisReader(['y'], ['x'])],
  },
  {
    pattern: createSitePattern(String.raw`geocaching\.com`),
    viewportReaders: [createQueryReader('ll'), readLabelledParameters, readShortLink],
  },
  {
    pattern: createSitePattern(String.raw`gaiagps\.com`),
    readers: [createNetworkOnlyReader(/[?&](?:\w+Id|pubLink)=|^\/(?:public|datasummary|hike)\//)],
    viewportReaders: [createPatternReader(String.raw`[?&]loc=[\d.]+/${DEGREES}/${DEGREES}`, 'lon')],
  },
  {
    pattern: createSitePattern(String.raw`(?:caltopo|sartopo)\.com`),
    viewportReaders: [createQueryReader('ll'), createNetworkOnlyReader(/^\/[mp]\//)],
  },
  {
    pattern: createSitePattern(String.raw`strava\.com/heatmap`),
    viewportReaders: [createPatternReader(String.raw`#[\d.]+/${DEGREES}/${DEGREES}`, 'lon')],
  },
  { pattern: createSitePattern(String.raw`plus\.codes`), readers: [readPlusCodePath] },
  {
    pattern: createSitePattern(String.raw`geohack\.toolforge\.org`),
    readers: [readGeoHackParameter],
  },
];
