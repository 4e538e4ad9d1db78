import {
  exportBackup,
  listStoredFiles,
  openBackup,
  readUserData,
  restoreBackup,
  startEmptyPhone,
  startPopulatedPhone,
  storePhoto,
} from '../../../../test/support/scenarios/backupScenario';
import { launchRuntime } from '../../../../test/support/startRuntime';
import { addTarget } from '../../../store/targets';
import { deleteTrack } from '../../../store/tracks';

const INTERCEPTED_METHODS = {
  fileStorage: ['readBytes', 'writeBytes', 'appendBytes', 'moveFile', 'deletePath'],
  database: ['executeTransaction'],
};

let file;
let restoredData;
/** The storage calls of an uninterrupted restore. */
let stepNames;
let commitIndex;

async function startUsedPhone() {
  const phone = await startEmptyPhone();
  const photoUri = await storePhoto(phone.runtime, Uint8Array.of(1, 2, 3));
  addTarget(phone.runtime.store, { name: 'Refuge', lat: 45, lon: 6, source: 'photo', photoUri });
  await phone.runtime.store.flushChanges();
  return { ...phone, initialData: await readUserData(phone.runtime) };
}

/** Calls `listener` before each storage call. If it throws, the call rejects. */
function interceptSteps({ services }, listener) {
  let stepIndex = 0;
  for (const [serviceName, methodNames] of Object.entries(INTERCEPTED_METHODS)) {
    for (const methodName of methodNames) {
      const callMethod = services[serviceName][methodName];
      services[serviceName][methodName] = async (...parameters) => {
        listener(stepIndex++, methodName);
        return callMethod(...parameters);
      };
    }
  }
}

async function restoreWithInterruption(interruptedIndex, interruptStep) {
  const phone = await startUsedPhone();
  interceptSteps(phone.runtime, (index) => index === interruptedIndex && interruptStep(phone));
  return { ...phone, finalState: await restoreBackup(phone, file) };
}

async function readPhoneState(simulator, runtime) {
  const fileCount = (await listStoredFiles(simulator, '')).length;
  return { data: await readUserData(runtime), fileCount };
}

beforeAll(async () => {
  // The cleanup of a terminated process logs that its storage is closed.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const source = await startPopulatedPhone();
  deleteTrack(source.runtime.store, 'sample-track-river');
  file = await exportBackup(source);
  restoredData = await readUserData(source.runtime);

  const phone = await startUsedPhone();
  stepNames = [];
  interceptSteps(phone.runtime, (_index, methodName) => stepNames.push(methodName));
  await restoreBackup(phone, file);
  commitIndex = stepNames.indexOf('executeTransaction');
  expect(commitIndex).toBeGreaterThan(5);
});

test('a failure of any step up to the commit changes neither the store nor the files', async () => {
  for (let stepIndex = 0; stepIndex <= commitIndex; stepIndex++) {
    const { simulator, runtime, initialData, finalState } = await restoreWithInterruption(
      stepIndex,
      () => {
        throw new Error('ENOSPC');
      },
    );

    const expected = { data: initialData, fileCount: 1 };
    expect(finalState.failure.code).toBe('disk_full');
    expect(await readPhoneState(simulator, runtime)).toEqual(expected);
    expect(await readPhoneState(simulator, await launchRuntime(simulator))).toEqual(expected);
  }
});

test('a termination before any step leaves all of the old data, or all of the new after the commit', async () => {
  for (const stepIndex of stepNames.keys()) {
    const { simulator, initialData } = await restoreWithInterruption(stepIndex, (phone) =>
      phone.simulator.terminateApp(),
    );

    const expected =
      stepIndex <= commitIndex
        ? { data: initialData, fileCount: 1 }
        : { data: restoredData, fileCount: 2 };
    expect(await readPhoneState(simulator, await launchRuntime(simulator))).toEqual(expected);
  }
});

test('a commit that failed on a full disk is not repeated once there is space', async () => {
  const phone = await startUsedPhone();
  const session = await openBackup(phone, file);
  phone.simulator.setState({ isDiskFull: true });
  await session.restoreBackup('replace');

  phone.simulator.setState({ isDiskFull: false });
  await phone.runtime.store.flushChanges();

  expect(session.state.getValue().failure.code).toBe('disk_full');
  expect(await readUserData(await launchRuntime(phone.simulator))).toEqual(phone.initialData);
});

test('memory and disk agree after a setting changes during the commit', async () => {
  const { simulator, runtime } = await restoreWithInterruption(commitIndex, (phone) =>
    queueMicrotask(() => phone.runtime.store.updateSettings({ stepLengthM: 0.9 })),
  );

  const expected = await readUserData(runtime);
  expect(await readUserData(await launchRuntime(simulator))).toEqual(expected);
});
