import { launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import { MS_PER_HOUR } from '../../../core/units/time';
import {
  releaseUnsavedDestination,
  setUnsavedDestination,
  UNSAVED_DESTINATION_ID,
} from './unsavedDestination';

const HUT = { name: 'Höttinger Alm', icon: 'home', lat: 47.3, lon: 11.37 };

async function startGuidanceToHut() {
  const { runtime, simulator } = await startRuntime();
  const { guidanceSession, store } = runtime;
  setUnsavedDestination(store, HUT);
  guidanceSession.startGuidance(guidanceSession.getGuide(UNSAVED_DESTINATION_ID));

  async function restartApp(downtimeMs = 0) {
    await store.flushChanges();
    simulator.terminateApp();
    simulator.skipTime(downtimeMs);
    return launchRuntime(simulator);
  }

  return { runtime, restartApp };
}

function findGuidedDestination({ destinations, guidanceSession }) {
  return destinations.findDestination(guidanceSession.activeGuide.getValue()?.destinationId);
}

test('guidance continues after the Map screen releases the place', async () => {
  const { runtime } = await startGuidanceToHut();
  releaseUnsavedDestination(runtime.store);
  expect(findGuidedDestination(runtime)).toMatchObject(HUT);
});

test('guidance continues after a restart', async () => {
  const { restartApp } = await startGuidanceToHut();
  expect(findGuidedDestination(await restartApp())).toMatchObject(HUT);
});

test('a release after Stop deletes the place', async () => {
  const { runtime } = await startGuidanceToHut();
  runtime.guidanceSession.stopGuidance();
  releaseUnsavedDestination(runtime.store);
  expect(runtime.destinations.findDestination(UNSAVED_DESTINATION_ID)).toBeUndefined();
});

test('a launch that is too late to resume the guidance deletes the place', async () => {
  const { restartApp } = await startGuidanceToHut();
  const { destinations } = await restartApp(13 * MS_PER_HOUR);
  expect(destinations.findDestination(UNSAVED_DESTINATION_ID)).toBeUndefined();
});

test('another place has another revision, which restarts the guidance', async () => {
  const { runtime } = await startGuidanceToHut();
  const { revision } = findGuidedDestination(runtime);
  setUnsavedDestination(runtime.store, { ...HUT, lat: 47.31 });
  expect(findGuidedDestination(runtime).revision).not.toBe(revision);
});
