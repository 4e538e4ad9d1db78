import { RUG_CORNERS_M } from '../../../../dev/fakes/media/ar/room';
import { flushPromises, launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import { addMeasurement, measurementSchema } from '../../../store/measurements';
import { formatMeasurement } from '../formatMeasurement';
import { attachPickedPhoto } from '../model/attachPickedPhoto';
import { attachSnapshot } from '../model/outlineMeasurement';
import { createShareText } from './describeMeasurement';
import { formatMeasurementsCsv } from './formatMeasurementsCsv';

const RUG = { name: 'Rug', kind: 'area', value: 2.8, points: RUG_CORNERS_M };
const SHELF = { name: 'Shelf', kind: 'level', value: 0.5, pitchDeg: 0.3, rollDeg: -0.4 };
const CAMERA = {
  positionM: { x: 0, y: 1, z: 0 },
  cameraToWorld: { x: 0, y: 0, z: 0, w: 1 },
  projectionMatrix: Array(16).fill(1),
};

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

async function saveMeasurement(draft = RUG) {
  const { runtime, simulator } = await startRuntime();
  return { runtime, simulator, measurement: addMeasurement(runtime.store, draft) };
}

async function saveWithSnapshot() {
  const app = await saveMeasurement();
  const { fileStorage } = app.runtime.services;
  const view = { captureSnapshot: (path) => fileStorage.writeBytes(path, Uint8Array.of(1)) };
  await attachSnapshot(app.runtime, { measurementId: app.measurement.id, view, camera: CAMERA });
  await app.runtime.store.flushChanges();
  return app;
}

describe('text', () => {
  test.each([
    [RUG, '30.1\u00a0ft²'],
    [{ ...RUG, kind: 'distance', value: 2 }, '6\u00a0ft\u00a06.7\u00a0in'],
    [{ ...RUG, kind: 'distance', value: 0.15 }, '5.9\u00a0in'],
    [{ ...RUG, kind: 'distance', value: 0.609 }, '2\u00a0ft\u00a00.0\u00a0in'],
    [{ name: 'Screw', kind: 'distance', value: 0.064 }, '2.52\u00a0in'],
  ])('formats measurement %# in imperial units', async (draft, expected) => {
    const { runtime, measurement } = await saveMeasurement(draft);

    runtime.store.updateSettings({ units: 'imperial' });

    expect(formatMeasurement(measurement, runtime.localization.getValue()).text).toBe(expected);
  });

  test('the shared text of an area has its perimeter and sides', async () => {
    const { runtime, measurement } = await saveMeasurement();

    const text = createShareText(measurement, runtime.localization.getValue());

    expect(text).toMatch(/^Rug: 2.80\sm²\nPerimeter: 6.80\sm\nSide 1: 2.00\sm\nSide 2: 1.40\sm/);
  });

  test('the CSV escapes a formula in a name, but not a negative angle', async () => {
    const { measurement } = await saveMeasurement({ ...SHELF, name: '=1+1' });

    expect(formatMeasurementsCsv([measurement])).toContain(`"'=1+1",level,0.5,deg,,,0.3,-0.4,2027`);
  });
});

describe('photos', () => {
  test('a restart keeps the snapshot file', async () => {
    const { simulator } = await saveWithSnapshot();

    const { store, services } = await launchRuntime(simulator);

    const [{ photoUri }] = store.measurements.getValue();
    expect(await services.fileStorage.listFiles('photos')).toEqual([photoUri]);
  });

  test('a reloaded measurement with a snapshot matches its schema', async () => {
    const { simulator } = await saveWithSnapshot();

    const [measurement] = (await launchRuntime(simulator)).store.measurements.getValue();

    expect(measurementSchema.validateSync(measurement, { strict: true })).toMatchObject({
      points: RUG_CORNERS_M,
      photoCamera: CAMERA,
    });
  });

  test('deleting a measurement deletes its photo', async () => {
    const { runtime, measurement } = await saveWithSnapshot();

    runtime.store.measurements.deleteEntity(measurement.id);
    await flushPromises();

    expect(await runtime.services.fileStorage.listFiles('photos')).toEqual([]);
  });

  test('a picked photo has no camera to draw the outline with', async () => {
    const { runtime, simulator, measurement } = await saveWithSnapshot();
    simulator.filesToPick.push({ name: 'IMG_1.PNG', bytes: new Uint8Array(ONE_PIXEL_PNG) });

    await attachPickedPhoto(runtime, measurement.id);

    expect(runtime.store.measurements.getEntity(measurement.id)).toMatchObject({
      photoUri: expect.stringMatching(/\.png$/),
      photoCamera: null,
    });
  });

  test('a failed snapshot reports its cause', async () => {
    const { runtime, measurement } = await saveMeasurement();
    const view = { captureSnapshot: () => Promise.reject(new Error('ENOSPC')) };

    await attachSnapshot(runtime, { measurementId: measurement.id, view, camera: CAMERA });
    await runtime.store.flushChanges();
    await flushPromises();

    expect(runtime.feedback.toast.getValue()).toMatchObject({
      message: 'Saved without a photo',
      details: 'ENOSPC',
    });
  });
});

test.each([
  [-3, 4, /back: −3\.0°\n.*side: 4\.0°/],
  [3, -4, /back: 3\.0°\n.*side: −4\.0°/],
])('the text of pitch %d° and roll %d° keeps their signs', async (pitchDeg, rollDeg, expected) => {
  const { runtime, measurement } = await saveMeasurement({
    name: 'Shelf',
    kind: 'level',
    value: 5,
    pitchDeg,
    rollDeg,
  });

  expect(createShareText(measurement, runtime.localization.getValue())).toMatch(expected);
});
