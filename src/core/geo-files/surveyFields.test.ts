import { parseContent } from '../../../test/support/data/geoFiles';
import { formatGeoJson } from './formatGeoJson';
import { formatGpx } from './formatGpx';
import { formatWaypointCsv } from './formatWaypointCsv';

const TYPED_POINT = {
  name: 'Gate',
  note: 'a},{"b"\n<c>',
  group: '',
  lat: 48.8,
  lon: 2.3,
  alt: null,
  unixTimeMs: null,
};
const MEASURED_POINT = {
  name: 'Corner 1',
  note: '',
  group: 'North field',
  lat: 48.853002141,
  lon: 2.305497362,
  alt: 33.021,
  unixTimeMs: null,
  survey: {
    accuracyM: 0.014,
    fixType: 'fixed',
    measuredAt: '2027-01-08T10:41:00.000Z',
    readingCount: 48,
    poleHeightM: 0,
  },
};

test.each([
  ['GPX', (waypoints) => formatGpx({ name: 'Field', waypoints })],
  ['CSV', formatWaypointCsv],
  ['GeoJSON', formatGeoJson],
])('reads back the survey fields of a %s export', (_format, formatFile) => {
  expect(parseContent(formatFile([MEASURED_POINT, TYPED_POINT]))).toMatchObject({
    waypoints: [MEASURED_POINT, { ...TYPED_POINT, survey: undefined }],
    hasExplicitGroups: true,
  });
});

test('writes no survey columns for unmeasured waypoints', () => {
  expect(formatWaypointCsv([TYPED_POINT])).toContain('notes,collection\r\n');
});

test('reads survey cells with decimal commas', () => {
  const { waypoints } = parseContent('name;lat;lon;accuracy_m;fix_type\nA;48,8;2,3;0,014;FIXED');
  expect(waypoints[0].survey).toMatchObject({ accuracyM: 0.014, fixType: 'fixed' });
});

test('keeps an invalid survey cell in the note', () => {
  const { waypoints } = parseContent('name,lat,lon,accuracy_m,fix_type\nA,48.8,2.3,2,DGPS');
  expect(waypoints[0]).toMatchObject({ note: 'fix_type: DGPS', survey: { accuracyM: 2 } });
});

test.each(['accuracy,source', 'accuracy_ft,fix_type'])('does not read %s as metres', (headers) => {
  const { waypoints } = parseContent(`name,lat,lon,${headers}\nA,48.8,2.3,0.9,fixed`);
  expect(waypoints[0]).toMatchObject({ survey: undefined, note: expect.stringContaining('0.9') });
});

test('keeps an ambiguous reading count in the note', () => {
  const { waypoints } = parseContent('lat;lon;accuracy_m;fix_type;readings\n48;2;1;fixed;1,000');
  expect(waypoints[0]).toMatchObject({ note: 'readings: 1,000', survey: { readingCount: null } });
});
