import { attachName, combineInterpretations } from '../combineResults';
import type { LocationParseResult } from '../LocationParseResult';
import { parseCoordinateText } from '../parseCoordinateText';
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
  /** In order of precedence: pins, then the viewport centre, then links without coordinates. */
  readonly readers: readonly LinkReader[];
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
    readFragmentViewport,
    readPathViewport,
  ],
};

export const MAP_SITES: readonly MapSite[] = [
  {
    pattern: createSitePattern(
      String.raw`goo\.gl|g\.co|g\.page|share\.google|maps\.apple|binged\.it|her\.is|ge0\.me`,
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
      readPathViewport,
      createQueryReader('viewpoint', 'cbll', 'll', 'center'),
      createNetworkOnlyReader(/[?&](?:cid|ftid|mid|pb|query_place_id)=|\/data=/),
    ],
  },
  {
    pattern: createSitePattern(String.raw`maps\.apple\.com`, 'maps:'),
    destinationReaders: [readDestinationParameter],
    readers: [
      readApplePin,
      createQueryReader('address', 'q', 'query'),
      createQueryReader('center'),
      createNetworkOnlyReader(/[?&](?:auid|place-id)=|^\/p\//),
    ],
  },
  {
    pattern: createSitePattern(String.raw`(?:openstreetmap|osm)\.org`),
    destinationReaders: [createPatternReader(`[?&]route=[^&#]*;${PAIR}`), createQueryReader('to')],
    readers: [
      createAxisReader(['mlat'], ['mlon']),
      createQueryReader('marker', 'query'),
      readLabelledParameters,
      readFragmentViewport,
      createNetworkOnlyReader(/^\/(?:node|way|relation|note|changeset|go)\//),
    ],
  },
  {
    pattern: createSitePattern(String.raw`osmand\.net`),
    destinationReaders: [createQueryReader('finish', 'end')],
    readers: [createQueryReader('pin'), readLabelledParameters, readFragmentViewport],
  },
  {
    pattern: createSitePattern(String.raw`omaps\.app|comaps\.at`, 'om:'),
    readers: [createQueryReader('ll'), createPatternReader(`^/${PAIR}`), readShortLink],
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
      createPatternReader(`[?&]cp=${DEGREES}~${DEGREES}`),
    ],
  },
  {
    pattern: createSitePattern(String.raw`waze\.com`, 'waze:'),
    destinationReaders: [createPatternReader(String.raw`[?&]to=ll\.${PAIR}`)],
    readers: [
      createQueryReader('ll', 'latlng', 'q'),
      createNetworkOnlyReader(/^\/ul\/h|[?&](?:place|to)=/),
    ],
  },
  {
    pattern: createSitePattern(String.raw`here\.com`),
    destinationReaders: [
      createPatternReader(`^/(?:r|directions)/[^?]*[/:]${PAIR}[^/?]*(?:[?]|$)`),
      createNetworkOnlyReader(/^\/(?:r|directions)\//),
    ],
    readers: [createPatternReader(`(?:^/l/|[?&]map=)${PAIR}`), createNetworkOnlyReader(/^\/p\//)],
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
      createPatternReader(`[?&]ll=${PAIR}`, 'lon'),
      createNetworkOnlyReader(/\/(?:-|org)\//),
    ],
  },
  {
    pattern: createSitePattern(String.raw`mapy\.(?:cz|com)`),
    destinationReaders: [createNetworkOnlyReader(/[?&]rc=/)],
    readers: [
      createPatternReader(`[?&](?:id|end|center)=${PAIR}`, 'lon'),
      createQueryReader('q'),
      createAxisReader(['y'], ['x']),
      createNetworkOnlyReader(/^\/s\/|[?&]id=/),
    ],
  },
  {
    pattern: createSitePattern(String.raw`geocaching\.com`),
    readers: [createQueryReader('ll'), readLabelledParameters, readShortLink],
  },
  { pattern: createSitePattern(String.raw`plus\.codes`), readers: [readPlusCodePath] },
  {
    pattern: createSitePattern(String.raw`geohack\.toolforge\.org`),
    readers: [readGeoHackParameter],
  },
];
