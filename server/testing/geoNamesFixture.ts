interface FixturePlace {
  readonly name: string;
  readonly alternateNames?: string;
  readonly lat: number | string;
  readonly lon: number | string;
  /** A country code and a GeoNames first-level code, such as "US.TX". */
  readonly region: string;
  readonly population: number;
}

export function formatGeoNamesLine(place: FixturePlace): string {
  const { name, alternateNames = '', lat, lon, population } = place;
  const [countryCode, regionCode] = place.region.split('.');
  return [
    ...[1, name, name, alternateNames, lat, lon, 'P', 'PPL', countryCode, '', regionCode],
    ...['', '', '', population, '', 0, 'UTC', '2020-01-01'],
  ].join('\t');
}

// prettier-ignore
const FIXTURE_PLACES: readonly FixturePlace[] = [
  { name: 'London', alternateNames: 'Londres,لندن', lat: 51.51, lon: -0.13, region: 'GB.ENG', population: 9e6 },
  { name: 'London', lat: 42.98, lon: -81.23, region: 'CA.08', population: 4e5 },
  { name: 'Paris', lat: 33.66, lon: -95.56, region: 'US.TX', population: 25_000 },
  { name: 'Paris', lat: 48.85, lon: 2.35, region: 'FR.11', population: 2e6 },
  { name: 'Parisot', lat: 44.26, lon: 1.86, region: 'FR.76', population: 500 },
  { name: 'Philadelphia', lat: 39.95, lon: -75.16, region: 'US.PA', population: 16e5 },
  { name: 'Saint-Étienne', lat: 45.43, lon: 4.39, region: 'FR.84', population: 17e4 },
  { name: 'San Francisco', lat: 37.77, lon: -122.42, region: 'US.CA', population: 8e5 },
  { name: 'Sydney', lat: -33.87, lon: 151.21, region: 'AU.02', population: 5e6 },
  { name: 'Łódź', lat: 51.77, lon: 19.47, region: 'PL.74', population: 7e5 },
  { name: 'Alexandria', alternateNames: 'الإسكندرية', lat: 31.2, lon: 29.92, region: 'EG.06', population: 5e6 },
  { name: 'Eastmost', lat: -16, lon: 179.9, region: 'FJ.03', population: 500 },
  { name: 'Westmost', lat: -16, lon: -179, region: 'FJ.03', population: 500 },
  { name: 'Arctic Camp', lat: 89, lon: 170, region: '.', population: 10 },
  { name: 'Floe Camp', lat: 86, lon: -10, region: '.', population: 10 },
  { name: 'Antarctic Camp', lat: -78, lon: 166, region: 'AQ.', population: 10 },
];

export const FIXTURE_DUMP = FIXTURE_PLACES.map(formatGeoNamesLine).join('\n');
