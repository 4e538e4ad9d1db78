import { readExportedFile } from '../../../../test/support/readExportedFile';
import { startRuntime } from '../../../../test/support/startRuntime';
import { parseLocation } from '../../../core/coordinates/parseLocation';
import { parseGeoFile } from '../../../core/geo-files/parseGeoFile';
import { computeDistanceM } from '../../../core/geodesy/distance';
import { completeWork } from '../../../core/state/SlicedWork';
import { addTarget, NO_SURVEY, targetSchema } from '../../../store/targets';
import { commitImport } from './commitImport';
import { EXPORT_FORMATS, exportTargets, formatTargetMessage } from './exportTargets';

const CORNER = {
  name: 'Corner 1',
  lat: 48.853002141,
  lon: 2.305497362,
  alt: 33.021,
  note: '',
  accuracyM: 0.014,
  fixType: 'fixed',
  measuredAt: '2026-05-08T10:41:00.000Z',
  readingCount: 48,
  poleHeightM: 2,
};

test.each(EXPORT_FORMATS)(
  'a surveyed target is whole after a %s export and import',
  async (format) => {
    const { runtime } = await startRuntime();
    const target = addTarget(runtime.store, { ...CORNER, source: 'gnss' });
    await exportTargets(runtime, { name: 'Field', targets: [target], format });
    runtime.store.targets.deleteEntity(target.id);
    const { bytes } = await readExportedFile(runtime);
    const { waypoints } = completeWork(parseGeoFile(bytes));
    await commitImport(
      runtime,
      { newWaypoints: waypoints, newTracks: [] },
      { kind: 'collection', collectionId: null },
    );
    expect(runtime.store.targets.getValue()).toMatchObject([CORNER]);
  },
);

describe.each(EXPORT_FORMATS)('a %s export', (format) => {
  test.each(['measuredAt', 'poleHeightM'])('keeps %s as the only survey field', async (field) => {
    const { runtime } = await startRuntime();
    const survey = { ...NO_SURVEY, [field]: CORNER[field] };
    const draft = { name: 'Corner 1', lat: 1, lon: 2, source: 'file', ...survey };
    const targets = [addTarget(runtime.store, draft)];
    await exportTargets(runtime, { name: 'Field', targets, format });
    const { bytes } = await readExportedFile(runtime);
    expect(completeWork(parseGeoFile(bytes)).waypoints).toMatchObject([{ survey }]);
  });
});

test("the backup's schema keeps the survey fields", async () => {
  const { runtime } = await startRuntime();
  const target = addTarget(runtime.store, { ...CORNER, source: 'gnss' });
  expect(targetSchema.validateSync(target, { stripUnknown: true })).toMatchObject(CORNER);
});

test('the shared text of a surveyed target reads back within 1 mm', () => {
  const { location } = parseLocation(formatTargetMessage(CORNER));
  expect(computeDistanceM(location, CORNER)).toBeLessThan(0.001);
});
