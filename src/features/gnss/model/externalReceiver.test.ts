import {
  SIMULATED_BLUETOOTH_RECEIVERS,
  SIMULATED_RECEIVER,
  SIMULATED_RECEIVER_NMEA_PORT,
} from '../../../../dev/simulator/gnss/simulatedServers';
import { startGnss } from '../../../../test/support/scenarios/startGnss';
import { launchRuntime } from '../../../../test/support/startRuntime';
import { computeDistanceM } from '../../../core/geodesy/distance';
import { loadTrack } from '../../track/model/loadTrack';
import { observeAverage } from './observeAverage';
import { observeStakeOut } from './observeStakeOut';
import { observeSurveyFix } from './observeSurveyFix';
import { saveAveragedPoint } from './surveyPoints';

const PERMISSIONS = { location: 'granted', bluetooth: 'granted', localNetwork: 'granted' };
const POINT_DETAILS = { name: 'Corner 1', collectionId: null, poleHeightM: 2 };
const OUTAGES = [
  ['is silent', { nmeaOutputMode: 'silent' }],
  ['repeats one epoch', { nmeaOutputMode: 'frozen' }],
  ['is turned off', { isExternalReceiverOn: false }],
  ['loses the sky', { hasSatelliteSignal: false }],
];

/** A phone that, like an iPhone, has no raw measurements. */
async function startPhone(state = {}) {
  const gnss = await startGnss({
    rawGnssSupport: 'unsupported',
    permissions: PERMISSIONS,
    ...state,
  });
  return { ...gnss, surveyFix: observeSurveyFix(gnss.runtime, gnss.runtime.gnss.state) };
}

async function startFixedReceiver(state = {}) {
  const gnss = await startPhone(state);
  gnss.runtime.gnss.selectBluetoothReceiver(SIMULATED_BLUETOOTH_RECEIVERS[0]);
  await gnss.saveCaster();
  await gnss.advanceSeconds(8);
  return gnss;
}

async function startAverage({ surveyFix, advanceSeconds }) {
  const average = observeAverage(surveyFix);
  average.retainSource();
  await advanceSeconds(5);
  return average;
}

function startStakeOut({ surveyFix, simulator }) {
  const stakeOut = observeStakeOut(surveyFix, { ...simulator.getState().position, alt: null }, 0);
  stakeOut.retainSource();
  return stakeOut;
}

describe('NMEA receiver', () => {
  test('reconnects after an app restart, with no screen open', async () => {
    const { runtime, simulator, advanceSeconds } = await startFixedReceiver();
    await runtime.store.flushChanges();
    runtime.gnss.stopReceiver();

    const { position } = await launchRuntime(simulator);
    await advanceSeconds(2);
    await advanceSeconds(8);

    expect(position.state.getValue().position.fixType).toBe('fixed');
  });

  test('fixes over Bluetooth on the forwarded corrections', async () => {
    const { getState, simulator } = await startFixedReceiver();
    expect(getState().fix.fixType).toBe('fixed');
    expect(computeDistanceM(getState().fix, simulator.getState().position)).toBeLessThan(0.03);
  });

  test('fixes over TCP on the forwarded corrections', async () => {
    const gnss = await startPhone();
    gnss.runtime.gnss.saveExternalReceiver({
      ...SIMULATED_RECEIVER,
      port: SIMULATED_RECEIVER_NMEA_PORT,
    });
    await gnss.saveCaster();
    await gnss.advanceSeconds(8);
    expect(gnss.getState().fix.fixType).toBe('fixed');
  });

  test.each(OUTAGES)('has no fix within 3 s when it %s', async (_description, changes) => {
    const { simulator, advanceSeconds, getState } = await startFixedReceiver();
    simulator.setState(changes);
    await advanceSeconds(3);
    expect(getState().fix).toBeNull();
  });

  test('is not reported as receiving while it is silent', async () => {
    const { simulator, advanceSeconds, getState } = await startFixedReceiver();
    simulator.setState({ nmeaOutputMode: 'silent' });
    await advanceSeconds(6);
    expect(getState().receiverStream.status).toBe('failed');
  });

  test('is not reported as fixed on corrections older than 30 s', async () => {
    const { simulator, advanceSeconds, getState } = await startFixedReceiver();
    simulator.setState({ casterMode: 'down' });
    await advanceSeconds(33);
    expect(getState().fix).toMatchObject({ fixType: 'float', accuracyM: 0.2 });
  });

  test('claims no centimetres on other screens without GST', async () => {
    const { runtime } = await startFixedReceiver({ nmeaOutputMode: 'noAccuracy' });
    expect(runtime.position.currentFix.getValue()).toMatchObject({
      fixType: 'fixed',
      accuracyM: 1,
    });
  });

  test('reconnects within 7 s after a long outage, with no screen open', async () => {
    const { simulator, advanceSeconds, closeScreen, runtime } = await startFixedReceiver();
    simulator.setState({ isBluetoothOn: false });
    await advanceSeconds(10);
    closeScreen();
    await advanceSeconds(120);
    simulator.setState({ isBluetoothOn: true });
    await advanceSeconds(7);
    expect(runtime.gnss.retainedState.getValue().receiverStream.status).toBe('receiving');
  });

  test('feeds a track while the screen is off', async () => {
    const { simulator, advanceSeconds, closeScreen, runtime } = await startFixedReceiver();
    closeScreen();
    runtime.track.startTrack();
    await advanceSeconds(3);
    simulator.setState({ isForeground: false, travelMode: 'walking' });
    await advanceSeconds(40);
    const { trail } = await loadTrack(runtime, runtime.store.tracks.getValue()[0].id);
    expect(trail.getPointCount()).toBeGreaterThan(10);
    expect(trail.getPoint(trail.getPointCount() - 1).accuracyM).toBeLessThan(0.5);
  });

  test('disconnects in the background while nothing records', async () => {
    const { simulator } = await startFixedReceiver();
    simulator.setState({ isForeground: false });
    expect(simulator.getActiveResources()).not.toContain('bluetoothConnection');
  });
});

describe('saving a point', () => {
  test("averages the system's fixes on a phone without raw measurements", async () => {
    const gnss = await startPhone();
    const { point } = (await startAverage(gnss)).getValue();
    const target = saveAveragedPoint(gnss.runtime.store, point, POINT_DETAILS);
    expect(target).toMatchObject({ fixType: null, accuracyM: 4, alt: expect.closeTo(33, 2) });
    expect(target.readingCount).toBeGreaterThanOrEqual(5);
  });

  test('stores no accuracy for a receiver without GST', async () => {
    const gnss = await startFixedReceiver({ nmeaOutputMode: 'noAccuracy' });
    const { point } = (await startAverage(gnss)).getValue();
    expect(saveAveragedPoint(gnss.runtime.store, point, POINT_DETAILS)).toMatchObject({
      fixType: 'fixed',
      accuracyM: null,
    });
  });

  test("does not use the phone's position in place of a silent receiver's", async () => {
    const average = await startAverage(await startFixedReceiver({ nmeaOutputMode: 'silent' }));
    expect(average.getValue()).toMatchObject({ status: 'waiting', point: null });
  });

  test('keeps the point when the user walks away', async () => {
    const gnss = await startFixedReceiver();
    const average = await startAverage(gnss);
    const { position } = gnss.simulator.getState();
    gnss.simulator.walkSteps(10);
    expect(average.getValue().status).toBe('departed');
    expect(computeDistanceM(average.getValue().point, position)).toBeLessThan(0.02);
  });
});

describe('staking out', () => {
  test.each(OUTAGES)(
    'withdraws the confirmation when the receiver %s',
    async (_description, changes) => {
      const gnss = await startFixedReceiver();
      const stakeOut = startStakeOut(gnss);
      expect(stakeOut.getValue().isOnPoint).toBe(true);
      gnss.simulator.setState(changes);
      await gnss.advanceSeconds(3);
      expect(stakeOut.getValue()).toBeNull();
    },
  );

  test('does not confirm the point without GST', async () => {
    const stakeOut = startStakeOut(await startFixedReceiver({ nmeaOutputMode: 'noAccuracy' }));
    expect(stakeOut.getValue()).toMatchObject({ isOnPoint: false, fix: { fixType: 'fixed' } });
  });
});
