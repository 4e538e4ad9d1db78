import { expectWithin } from '../../../../../test/support/data/trailFixtures';
import { waitUntilOpened, walkSteps } from '../../../../../test/support/scenarios/startTrack';
import {
  rideDown,
  walkOutOfGarage,
  walkToCar,
} from '../../../../../test/support/scenarios/walkThroughGarage';
import { flushPromises, startRuntime } from '../../../../../test/support/startRuntime';
import { computeDistanceM } from '../../../../core/geodesy/distance';
import { selectParkingTrack, trackMetadataSchema } from '../../../../store/tracks';

describe('a parked car', () => {
  /** The user ends 75 m east of the elevator. */
  async function parkCar(prepareTrack = () => undefined) {
    const phone = await startRuntime({ trueHeadingDeg: 0, hasSatelliteSignal: false });
    phone.runtime.track.startParking('Van');
    prepareTrack(phone.runtime.track);
    await flushPromises();
    phone.simulator.advanceTime(4000);
    walkOutOfGarage(phone);
    const elevator = phone.simulator.getState().position;
    walkSteps(phone.simulator, 100, 90);
    await flushPromises();
    return { ...phone, elevator };
  }

  async function returnToCar({ simulator, runtime }) {
    runtime.track.returnToCar();
    await waitUntilOpened(runtime);
    simulator.advanceTime(4000);
    return runtime.track.guidance.getValue();
  }

  test('is saved by itself on the street, with its entrance and depth', async () => {
    const { runtime, elevator } = await parkCar();
    const car = selectParkingTrack(runtime.store.tracks.getValue());
    expect(trackMetadataSchema.validateSync(car, { strict: true }).state).toBe('finished');
    expect(computeDistanceM(car.parking.entrance, elevator)).toBeLessThan(3);
    expectWithin(car.parking.heightM, -9, 0.6);
  });

  test('keeps recording if the user has asked for that', async () => {
    const { runtime } = await parkCar((track) => track.keepParkingRecording());
    expect(runtime.track.getPhase()).toBe('recording');
  });

  test('continues its recording from the toast', async () => {
    const { simulator, runtime } = await parkCar();
    runtime.feedback.toast.getValue().actions[0].onPress();
    await waitUntilOpened(runtime);
    walkSteps(simulator, 100, 90);
    expect(runtime.store.tracks.getValue()).toMatchObject([{ name: 'Van', state: 'recording' }]);
  });

  test('is approached in a straight line to its entrance', async () => {
    const phone = await parkCar();
    walkSteps(phone.simulator, 100, 0);
    const guidance = await returnToCar(phone);
    expect(guidance).toMatchObject({ status: 'approaching', destinationName: 'Van' });
    expectWithin(guidance.bearingDeg, 225, 3);
  });

  test('is approached along the trail once the shortcut is cancelled', async () => {
    const phone = await parkCar((track) => track.keepParkingRecording());
    walkSteps(phone.simulator, 100, 0);
    await returnToCar(phone);
    phone.runtime.track.cancelShortcut();
    phone.simulator.advanceTime(1000);
    expectWithin(phone.runtime.track.guidance.getValue().bearingDeg, 180, 5);
  });

  test('is forgotten once it is reached', async () => {
    const phone = await parkCar();
    await returnToCar(phone);
    walkSteps(phone.simulator, 100, 270);
    rideDown(phone);
    walkToCar(phone);
    phone.runtime.track.stopTrack();
    expect(selectParkingTrack(phone.runtime.store.tracks.getValue())).toBeUndefined();
  });

  test('is kept when the guidance is stopped on the way', async () => {
    const phone = await parkCar();
    await returnToCar(phone);
    walkSteps(phone.simulator, 20, 270);
    phone.runtime.track.stopTrack();
    expect(selectParkingTrack(phone.runtime.store.tracks.getValue()).name).toBe('Van');
  });
});
