import type { EnglishResources } from '../../../i18n/resources';

export const PUBLIC_DOMAIN = 'Public domain';

export interface DataSource {
  readonly name: string;
  /** Absent where the source states none. */
  readonly license?: string;
}

interface DataCredit {
  readonly subject: keyof EnglishResources['settings']['about']['subjects'];
  readonly sources: readonly DataSource[];
}

const GEONAMES = { name: 'GeoNames (geonames.org)', license: 'CC BY 4.0' };
const WIKIPEDIA = { name: 'Wikipedia', license: 'CC BY-SA 4.0' };
const OPENSTREETMAP = { name: '© OpenStreetMap contributors', license: 'ODbL 1.0' };

/** docs/credits.md lists the same sources. */
export const DATA_CREDITS: readonly DataCredit[] = [
  {
    subject: 'streetMap',
    sources: [
      OPENSTREETMAP,
      { name: '© OpenMapTiles', license: 'CC BY 4.0' },
      { name: 'OpenFreeMap' },
    ],
  },
  { subject: 'worldOutline', sources: [{ name: 'Natural Earth', license: PUBLIC_DOMAIN }] },
  { subject: 'cities', sources: [GEONAMES] },
  { subject: 'countryNames', sources: [{ name: 'Unicode CLDR', license: 'Unicode License' }] },
  {
    subject: 'landmarks',
    sources: [
      { name: 'Wikidata', license: 'CC0' },
      WIKIPEDIA,
      { name: 'Worth a Journey', license: 'CC BY 4.0' },
      GEONAMES,
    ],
  },
  { subject: 'placeSearch', sources: [OPENSTREETMAP, GEONAMES] },
  {
    subject: 'magneticModel',
    sources: [{ name: 'WMM2025, NOAA and BGS', license: PUBLIC_DOMAIN }],
  },
  { subject: 'geoid', sources: [{ name: 'EGM96, NGA', license: PUBLIC_DOMAIN }] },
  {
    subject: 'stars',
    sources: [
      { name: 'd3-celestial, Olaf Frohn', license: 'BSD-3-Clause' },
      { name: 'XHIP, E. Anderson and C. Francis' },
      { name: 'Cross Index, Kostjuk' },
      { name: 'International Astronomical Union' },
      WIKIPEDIA,
      { name: 'SEDS Messier data, H. Frommert' },
      { name: 'Milky Way Outline Catalog, J. R. Vieira' },
    ],
  },
  {
    subject: 'skyPhotographs',
    sources: [
      { name: 'M31: LEE ang HG731GZ', license: 'CC BY 3.0' },
      {
        name: 'M33, M42, M45: HG731GZ',
        license: 'CC BY 3.0',
      },
      {
        name: 'M83: TRAPPIST/E. Jehin/ESO',
        license: 'CC BY 4.0',
      },
      { name: 'M44: Giuseppe Donatiello', license: 'CC0' },
      { name: 'M8, M17, M94, M104: Dylan O’Donnell', license: PUBLIC_DOMAIN },
      { name: 'USGS Astrogeology, Clementine', license: PUBLIC_DOMAIN },
    ],
  },
  { subject: 'satellites', sources: [{ name: 'CelesTrak' }] },
  { subject: 'timeZones', sources: [{ name: 'Timezone Boundary Builder', license: 'ODbL 1.0' }] },
  {
    subject: 'fonts',
    sources: [
      { name: 'IBM Plex Sans', license: 'OFL 1.1' },
      { name: 'Go Noto Kurrent', license: 'OFL 1.1' },
      { name: 'Material Design Icons', license: 'Apache 2.0' },
    ],
  },
];

/** The licences of `DATA_CREDITS` that require a link to their terms. */
export const LICENSE_URLS = {
  'CC BY 3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'ODbL 1.0': 'https://opendatacommons.org/licenses/odbl/1-0/',
};
