import { createPhoto, MONTMARTRE_TAGS } from '../support/data/createPhoto';
import { dropPin, waitForMissingTiles } from '../support/screens/mapSetup';
import {
  openAddTarget,
  openTargetList,
  pressButton,
  previewImport,
  selectSourceTab,
} from '../support/screens/targetScreens';
import { test } from './fixtures';

const PERMISSIONS = { location: 'granted', camera: 'granted', photoLocation: 'granted' } as const;
const CSV_TEXT = `Nom;Latitude;Longitude;Altitude;Commentaires;Places
Refuge du Goûter;45,851;6,8306;3835;Réserver;120
Lac Blanc;95,981;6,889
Aiguille du Midi;45,8786;6,8874;3842
Camp; 2;45,92;6,87
Mer de Glace;45,9139;6,9372`;
const TRUNCATED_GPX_TEXT =
  '<gpx><trk><trkpt lat="45.9" lon="6.8"/><trkpt lat="45.91" lon="6.8"/><trk';

test('search', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  const { page, t } = phone;
  await openTargetList(phone);
  await pressButton(phone, 'targets.add');
  await captureScreen('add');
  const field = page.getByRole('searchbox');
  await field.fill('mont');
  await page.getByText(t('targets.sources.library')).waitFor();
  await captureScreen('add-search');
  await field.fill('https://www.google.com/maps/search/Mont+Saint-Michel/@48.8566,2.3522,12z');
  await page.getByText(t('targets.coordinates.mapCenter')).waitFor();
  await captureScreen('add-search-link');
  await field.fill('W9P5+6W Dakar');
  await page.getByText(t('targets.coordinates.completedByPosition')).waitFor();
  await captureScreen('add-search-namesake');
  await field.fill('https://www.openstreetmap.org/#map=12/45.9237/6.8694');
  await captureScreen('add-search-map-center');
  await field.fill('48.8584, 2.2945 120 m 245°');
  await page.getByLabel(t('common.name'), { exact: true }).fill('Cache');
  await captureScreen('add-search-offset');
  await page.getByText(t('targets.form.pin')).click();
  await page.getByLabel(t('targets.form.altitude.metric')).scrollIntoViewIfNeeded();
  await captureScreen('add-pin');
});

test('empty states and coordinates', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  const { page, t } = phone;
  await openTargetList(phone);
  await captureScreen('list-empty');
  await pressButton(phone, 'targets.collections.title');
  await captureScreen('collections-empty');
  await pressButton(phone, 'common.actions.back');
  await openAddTarget(phone, 'coords');
  const field = page.getByLabel(t('targets.coordinates.label'));
  await field.fill('48°52′26″N 2°17′42″E');
  await page.getByLabel(t('common.name'), { exact: true }).fill('Arc de Triomphe');
  await captureScreen('add-coordinates');
  await field.fill('91, 10');
  await captureScreen('add-coordinates-error');
  await field.fill('33S 500000 4000000');
  await captureScreen('add-coordinates-ambiguous');
  await field.fill('V75V+8Q Paris, France');
  await captureScreen('add-coordinates-plus-code');
});

test('map and QR code', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { isAirplaneMode: true, permissions: PERMISSIONS },
  });
  await openAddTarget(phone, 'map');
  await waitForMissingTiles(phone, 'offline');
  await captureScreen('add-map');
  await dropPin(phone, 0.25, 0.5);
  await captureScreen('add-map-pin');
  await pressButton(phone, 'targets.map.usePin');
  await captureScreen('add-map-form');
  await phone.simulator.setState({ isMapLoadFailing: true });
  await pressButton(phone, 'targets.place.change');
  await phone.page.getByText(phone.t('map.unavailable.title')).waitFor();
  await captureScreen('add-map-unavailable');
  await phone.simulator.setState({ cameraQrText: 'https://example.org/menu' });
  await selectSourceTab(phone, 'qr');
  await phone.page.getByText(phone.t('targets.qr.noLocation')).waitFor();
  await captureScreen('add-qr-error');
});

test('photo', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { permissions: PERMISSIONS } });
  await openAddTarget(phone, 'photo');
  await captureScreen('add-photo');
  await phone.queueFileToPick(createPhoto());
  await pressButton(phone, 'targets.photo.choose');
  await captureScreen('add-photo-no-location');
  await phone.queueFileToPick(createPhoto(MONTMARTRE_TAGS));
  await pressButton(phone, 'targets.photo.chooseAnother');
  await captureScreen('add-photo-form');
  await phone.page.getByLabel(phone.t('common.name'), { exact: true }).fill('Sunset spot');
  await pressButton(phone, 'targets.form.save');
  await openTargetList(phone);
  await phone.page.getByRole('button', { name: 'Sunset spot' }).click();
  await captureScreen('detail-photo');
  await pressButton(phone, 'targets.photo.expand');
  await captureScreen('detail-photo-expanded');
});

test('note and library', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ simulatorState: { isAirplaneMode: true } });
  const { page, simulator, t } = phone;
  await openAddTarget(phone, 'note');
  await captureScreen('add-note-offline');
  const field = page.getByLabel(t('targets.note.label'));
  await field.fill('Picnic on Sunday at 48.8462, 2.3372');
  await page.getByText(t('targets.note.coordinatesFound')).waitFor();
  await captureScreen('add-note-coordinates');
  await simulator.setState({ isAirplaneMode: false });
  await field.fill('tower');
  await pressButton(phone, 'targets.note.search');
  await page.getByText(t('targets.sources.library')).waitFor();
  await captureScreen('add-note-results');
  await simulator.setState({ geocoderOutcome: 'rate_limited' });
  await field.fill('12 rue Cler');
  await pressButton(phone, 'targets.note.search');
  await page.getByRole('button', { name: t('targets.note.enterCoordinates') }).waitFor();
  await captureScreen('add-note-unavailable');
  await selectSourceTab(phone, 'library');
  await page.getByRole('searchbox').fill('xyzzy');
  await page.getByText(t('targets.library.emptyTitle')).waitFor();
  await captureScreen('add-library-empty');
  await page.getByRole('searchbox').fill('mont');
  await page.getByText(t('targets.sort.distance')).waitFor();
  await captureScreen('add-library');
});

test('list and collections', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  const { page, t } = phone;
  await openTargetList(phone);
  await captureScreen('list');
  await page.getByRole('button', { name: 'Hotel' }).click({ delay: 700 });
  await captureScreen('list-menu');
  await page.getByRole('menuitem', { name: t('targets.actions.move') }).click();
  await captureScreen('list-move');
  await page.getByRole('radio', { name: 'Paris weekend' }).click();
  await page.getByRole('searchbox').fill('xyzzy');
  await captureScreen('list-no-match');
  await pressButton(phone, 'targets.collections.title');
  await captureScreen('collections');
  await page.getByRole('button', { name: 'Paris weekend' }).click();
  await captureScreen('collections-actions');
  await page.getByRole('menuitem', { name: t('common.actions.delete') }).click();
  await captureScreen('collections-delete');
});

test('detail and edit', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openTargetList(phone);
  await phone.page.getByRole('button', { name: 'Eiffel Tower' }).click();
  await pressButton(phone, 'targets.detail.expandMap');
  await phone.page.getByText(phone.t('map.noTiles.uncovered')).waitFor();
  await captureScreen('detail-map');
  await pressButton(phone, 'common.actions.back');
  await captureScreen('detail');
  await phone.page.getByText(phone.t('targets.share.action')).scrollIntoViewIfNeeded();
  await captureScreen('detail-scrolled');
  await pressButton(phone, 'targets.share.action');
  await captureScreen('detail-share');
  await phone.page.keyboard.press('Escape');
  await pressButton(phone, 'targets.edit');
  await captureScreen('edit');
  await phone.page.getByLabel(phone.t('common.name'), { exact: true }).fill('');
  await pressButton(phone, 'targets.form.save');
  await captureScreen('edit-invalid');
  await pressButton(phone, 'common.actions.close');
  await captureScreen('edit-discard');
});

test('import', async ({ openApp, captureScreen }) => {
  const phone = await openApp({ sampleData: ['targets'] });
  await openTargetList(phone);
  await pressButton(phone, 'common.actions.more');
  await phone.page.getByRole('menuitem', { name: phone.t('targetImport.title') }).click();
  await captureScreen('import');
  await phone.evaluate(({ simulator }) => {
    const malformedText = `<gpx><trk>${'<trkpt lat="1" lon="2"/>'.repeat(900_000)}</gpx>`;
    simulator.filesToPick.push({
      name: 'Alps.gpx',
      bytes: new TextEncoder().encode(malformedText),
    });
  });
  await pressButton(phone, 'targetImport.choose');
  await captureScreen('import-reading');
  await phone.page.getByText(phone.t('targetImport.refused')).waitFor();
  await captureScreen('import-refused');
  await phone.queueFileToPick({ name: 'Chamonix 2027.csv', bytes: Buffer.from(CSV_TEXT) });
  await pressButton(phone, 'targetImport.chooseAnother');
  await captureScreen('import-preview');
  const confirmLabel = phone.t('targetImport.confirm', { count: 4, value: '4' });
  await phone.page.getByRole('button', { name: confirmLabel }).click();
  await captureScreen('import-done');
  await previewImport(phone, 'Morning walk.gpx', TRUNCATED_GPX_TEXT);
  await phone.page.getByText(phone.t('targetImport.truncated')).waitFor();
  await captureScreen('import-truncated');
});

test('projection', async ({ openApp, captureScreen }) => {
  const phone = await openApp({
    sampleData: ['targets'],
    simulatorState: { hasSatelliteSignal: false },
  });
  const { page, simulator, t } = phone;
  await openAddTarget(phone, 'projection');
  await captureScreen('projection-no-position');
  await simulator.setState({ hasSatelliteSignal: true });
  await page.getByRole('textbox').first().fill('120');
  await page.getByRole('textbox', { name: t('guidance.bearingField.label') }).fill('245');
  await page.getByText(t('targets.projection.caption')).waitFor();
  await captureScreen('projection');
});
