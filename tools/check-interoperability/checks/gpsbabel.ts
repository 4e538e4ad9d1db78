import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';

import { createFakeServices } from '../../../dev/createFakeServices';
import { Simulator } from '../../../dev/simulator/Simulator';
import { formatGpx } from '../../../src/core/geo-files/formatGpx';
import type { GeoFile, GeoTrack, Survey } from '../../../src/core/geo-files/GeoFile';
import { parseGeoFile } from '../../../src/core/geo-files/parseGeoFile';
import { type Language, LANGUAGES } from '../../../src/core/locale/Language';
import { createObservable } from '../../../src/core/state/Observable';
import { completeWork } from '../../../src/core/state/SlicedWork';
import {
  exportTargets,
  type TargetExport,
} from '../../../src/features/targets/model/exportTargets';
import type { ExportedFile } from '../../../src/runtime/exportFile';
import { createAppStore } from '../../../src/store/AppStore';
import { addCollection } from '../../../src/store/collections';
import { addTarget } from '../../../src/store/targets';

const COLLECTION_NAME = 'Été & رحلة';

const PLACES = [
  {
    name: 'A&B',
    note: '<b>"Gate" 2</b>\nSecond line',
    lat: 48.858370123,
    lon: 2.294481456,
    alt: 35.5,
  },
  { name: 'الكعبة المشرفة', note: 'باب الملك فهد', lat: 21.4225, lon: 39.8262, alt: null },
  { name: 'Refuge du Goûter', note: 'L’été, 3 835 m', lat: 45.851, lon: 6.8306, alt: 3835 },
  { name: '¿Cañón? ⛺', note: '', lat: -15.6094, lon: -71.9089, alt: -430.25 },
];

const CORNER = { name: 'Corner 1', note: '', lat: 48.853002141, lon: 2.305497362, alt: 33.021 };
const CORNER_SURVEY: Survey = {
  accuracyM: 0.014,
  fixType: 'fixed',
  measuredAt: '2027-01-08T10:41:00.000Z',
  readingCount: 48,
  poleHeightM: 2,
};

const TRACK: GeoTrack = {
  name: 'A&B',
  note: 'Two segments',
  segments: [
    [
      { lat: -16.8, lon: 179.9999, alt: 12.5, unixTimeMs: Date.UTC(2027, 0, 15, 20, 41, 0, 250) },
      { lat: -16.8001, lon: -179.9999, alt: null, unixTimeMs: Date.UTC(2027, 0, 15, 20, 42) },
    ],
    [{ lat: 0.0000001, lon: 0, alt: 0, unixTimeMs: null }],
  ],
};

function convertFile(
  input: Uint8Array | string,
  inputFormat: string,
  outputFormat: string,
): GeoFile {
  const programArguments = ['-i', inputFormat, '-f', '-', '-o', outputFormat, '-F', '-'];
  return completeWork(parseGeoFile(execFileSync('gpsbabel', programArguments, { input })));
}

/** The bytes that an app exports when it is set to `language`. */
async function exportPlaces(
  places: typeof PLACES,
  language: Language,
  format: TargetExport['format'],
): Promise<Uint8Array> {
  const simulator = new Simulator({ state: { preferredLanguages: [language] } });
  const services = createFakeServices(simulator);
  const store = createAppStore(services);
  const collectionId = addCollection(store, COLLECTION_NAME).id;
  const targets = places.map((place) =>
    addTarget(store, { ...place, collectionId, source: 'coords' }),
  );
  const pendingExport = createObservable<ExportedFile | null>(null);
  await exportTargets(
    { pendingExport, services, store },
    { name: COLLECTION_NAME, targets, format },
  );
  return services.fileStorage.readBytes(pendingExport.getValue()?.path ?? '');
}

function listPlaces({ waypoints }: GeoFile): object[] {
  return waypoints.map(({ name, note, lat, lon, alt }) => ({ name, note, lat, lon, alt }));
}

async function convertCorner(
  format: TargetExport['format'],
  gpsbabelFormat: string,
): Promise<object> {
  const bytes = await exportPlaces([{ ...CORNER, ...CORNER_SURVEY }], 'fr', format);
  return listPlaces(convertFile(bytes, gpsbabelFormat, 'gpx'))[0];
}

export async function runCheck(): Promise<void> {
  for (const language of LANGUAGES) {
    const file = convertFile(await exportPlaces(PLACES, language, 'gpx'), 'gpx', 'gpx');
    deepStrictEqual(listPlaces(file), PLACES);
    deepStrictEqual(new Set(file.waypoints.map(({ group }) => group)), new Set([COLLECTION_NAME]));
  }

  // GPSBabel's CSV reader does not support a line break inside a quoted cell.
  const singleLinePlaces = PLACES.filter(({ note }) => !note.includes('\n'));
  const csvBytes = await exportPlaces(singleLinePlaces, 'fr', 'csv');
  deepStrictEqual(listPlaces(convertFile(csvBytes, 'unicsv', 'gpx')), singleLinePlaces);

  // No survey field may be taken for a coordinate, the altitude or the name.
  deepStrictEqual(await convertCorner('gpx', 'gpx'), CORNER);
  deepStrictEqual(await convertCorner('csv', 'unicsv'), CORNER);
  // GPSBabel 1.8 takes a GeoJSON altitude from the fourth coordinate, so that is not compared.
  deepStrictEqual({ ...(await convertCorner('geojson', 'geojson')), alt: CORNER.alt }, CORNER);

  const { tracks } = convertFile(formatGpx({ name: 'Track', tracks: [TRACK] }), 'gpx', 'gpx');
  deepStrictEqual(
    tracks.map((track) => ({ ...track, segments: track.segments.map((points) => [...points]) })),
    [TRACK],
  );
}
