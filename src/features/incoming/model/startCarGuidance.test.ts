import { walkSteps } from '../../../../test/support/scenarios/startTrack';
import { flushPromises, launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import { addTarget } from '../../../store/targets';
import { startCarGuidance } from './startCarGuidance';

function addMark({ runtime, simulator }, icon = 'car') {
  simulator.skipTime(1000);
  return addTarget(runtime.store, { name: 'Mark', lat: 48, lon: 2, source: 'here', icon });
}

async function recordParkingWalk({ runtime, simulator }) {
  simulator.skipTime(1000);
  runtime.track.startParking('Parked car');
  await flushPromises();
  walkSteps(simulator, 20);
}

const startPhone = () => startRuntime({ hasSatelliteSignal: false });
const requestGuidance = ({ store, track }) => startCarGuidance(store, track);

test('finds no car among other targets', async () => {
  const phone = await startPhone();
  addMark(phone, 'flag');

  expect(await requestGuidance(phone.runtime)).toBeNull();
});

test('leads to the later of two marked cars', async () => {
  const phone = await startPhone();
  addMark(phone);
  const { id } = addMark(phone);

  expect(await requestGuidance(phone.runtime)).toEqual({
    kind: 'destination',
    destinationId: `target:${id}`,
  });
});

test('prefers a marked car to an earlier walk from a car', async () => {
  const phone = await startPhone();
  await recordParkingWalk(phone);
  addMark(phone);

  expect((await requestGuidance(phone.runtime)).kind).toBe('destination');
});

test('returns along the walk from the latest car after a restart', async () => {
  const phone = await startPhone();
  addMark(phone);
  await recordParkingWalk(phone);
  await phone.runtime.store.flushChanges();
  const runtime = await launchRuntime(phone.simulator);

  await requestGuidance(runtime);

  expect(runtime.track.getPhase()).toBe('returning');
});
