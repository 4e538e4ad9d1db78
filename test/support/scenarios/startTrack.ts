import { commitImport } from '../../../src/features/targets/model/commitImport';
import { ImportSession } from '../../../src/features/targets/model/ImportSession';
import { flushPromises, launchRuntime, startRuntime } from '../startRuntime';

/** A recording with no fix, whose walker faces north. */
export async function startTrack(state = {}) {
  const phone = await startRuntime({ trueHeadingDeg: 0, hasSatelliteSignal: false, ...state });
  phone.runtime.track.startTrack();
  await flushPromises();
  phone.simulator.advanceTime(4000);
  return phone;
}

export function walkSteps(simulator, stepCount, trueHeadingDeg = 0) {
  simulator.rotatePhone({ trueHeadingDeg });
  simulator.walkSteps(stepCount);
  simulator.advanceTime(1000);
}

export async function waitUntilOpened(runtime) {
  do {
    await flushPromises();
  } while (runtime.track.getPhase() === 'opening');
}

/** Terminates the app without waiting for its writes, and launches it again. */
export async function relaunchApp(simulator) {
  const runtime = await launchRuntime(simulator);
  await waitUntilOpened(runtime);
  return runtime;
}

export async function importTrackFile({ simulator, runtime }, file) {
  const importSession = new ImportSession(runtime);
  simulator.filesToPick.push(file);
  await importSession.chooseFile();
  const { plan } = importSession.state.getValue();
  await commitImport(runtime, plan, { kind: 'collection', collectionId: null });
  return plan;
}

export async function followFirstTrack({ simulator, runtime }, direction) {
  runtime.track.followTrack(runtime.store.tracks.getValue()[0].id, direction);
  await waitUntilOpened(runtime);
  simulator.advanceTime(4000);
}
