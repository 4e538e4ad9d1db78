import { readFileSync } from 'node:fs';

import { DATABASE_KEY } from '../../../../dev/fakes/storage/fakeDatabase';
import { Simulator } from '../../../../dev/simulator/Simulator';
import {
  NODE_CRYPTOGRAPHY,
  openBackup,
  readUserData,
  startEmptyPhone,
} from '../../../../test/support/scenarios/backupScenario';
import { launchRuntime } from '../../../../test/support/startRuntime';
import { loadTrack } from '../../track/model/loadTrack';

const FIXTURE_PASSPHRASE = 'crème brûlée à Chamonix';

function readFixture(fileName) {
  return readFileSync(`test/fixtures/version-1/${fileName}`);
}

const EXPECTED_DATA = JSON.parse(readFixture('expected.json'));

async function restoreFixtureBackup() {
  const phone = await startEmptyPhone(NODE_CRYPTOGRAPHY);
  const file = { name: 'backup.navbackup', bytes: readFixture('backup.navbackup') };
  await (await openBackup(phone, file, FIXTURE_PASSPHRASE)).restoreBackup('replace');
  return phone.runtime;
}

async function openFixtureDatabase() {
  const simulator = new Simulator();
  const { disk } = simulator.host;
  await disk.writeEntry(DATABASE_KEY, new Uint8Array(readFixture('database.sqlite')));
  await disk.writeEntry('files/photos/hotel.jpg', Buffer.from('hotel photo'));
  await disk.writeEntry('files/photos/rug.jpg', Buffer.from('rug photo'));
  return launchRuntime(simulator);
}

describe.each([
  ['backup', restoreFixtureBackup],
  ['database', openFixtureDatabase],
])('the version 1 %s', (_name, openFixture) => {
  let runtime;

  beforeAll(async () => {
    runtime = await openFixture();
  });

  test('gives every entity, value and photo', async () => {
    expect(await readUserData(runtime)).toMatchObject(EXPECTED_DATA);
  });

  test('gives a trail that ends 15 m west and 90 m north of its start', async () => {
    const { trail } = await loadTrack(runtime, 'sample-track-car-park');

    expect(trail.getLastPoint()).toMatchObject({ eastM: -15, northM: 90 });
  });
});

test('the version 1 database gives the state of the device', async () => {
  const { store } = await openFixtureDatabase();

  expect(store.offlineMaps.getValue()).toMatchObject([{ name: 'Paris' }]);
  expect(store.rulerCalibration.getValue().pxPerMm).toBe(18.1);
  expect(store.magnetometerCalibration.getValue().offsetUt).toEqual([12, -7, 30]);
});
