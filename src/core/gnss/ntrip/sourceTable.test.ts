import { parseSourceTable, rankMountpoints } from './sourceTable';

function formatRecord(name, position, format = 'RTCM 3.2') {
  return `STR;${name};Town;${format};1004(1);2;GPS;NET;FRA;${position};1;0;Receiver;none;B;N;9600;\r\r\n`;
}

test('reads only STR records', () => {
  expect(
    parseSourceTable(`CAS;example.org;2101\r\n${formatRecord('A', '48.5;2.25')}ENDSOURCETABLE`),
  ).toEqual([
    {
      name: 'A',
      identifier: 'Town',
      format: 'RTCM 3.2',
      isSupported: true,
      position: { lat: 48.5, lon: 2.25 },
      requiresPosition: true,
    },
  ]);
});

test.each([
  ['40;255', { lat: 40, lon: -105 }],
  ['0.00;0.00', null],
  [';', null],
])('reads the position %j', (text, expected) => {
  expect(parseSourceTable(formatRecord('A', text))[0].position).toEqual(expected);
});

test('ranks by distance, before unlocated and unsupported mountpoints', () => {
  const table =
    formatRecord('CMR', '48;2', 'CMR+') +
    formatRecord('UNLOCATED', '0;0') +
    formatRecord('FAR', '40;2') +
    formatRecord('NEAR', '47;2');
  const ranked = rankMountpoints(parseSourceTable(table), { lat: 48, lon: 2 });
  expect(ranked.map(({ name }) => name)).toEqual(['NEAR', 'FAR', 'UNLOCATED', 'CMR']);
});
