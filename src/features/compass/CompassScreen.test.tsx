import { act, fireEvent, screen } from '@testing-library/react-native';

import { doubleTapElement } from '../../../test/support/doubleTapElement';
import { renderApp } from '../../../test/support/renderApp';
import { createOutdatedCalibration } from '../../../test/support/screens/compassSetup';
import { computeDestination } from '../../core/geodesy/bearing';
import { MS_PER_HOUR } from '../../core/units/time';
import { addTarget } from '../../store/targets';

const TEXT_UPDATE_INTERVAL_MS = 200;

/** Renders the app with the sample targets, and runs it until it has a fix and a heading. */
async function renderCompass(setup = {}) {
  const app = await renderApp({ sampleData: ['targets'], ...setup });
  const refreshText = () => act(async () => jest.advanceTimersByTime(TEXT_UPDATE_INTERVAL_MS));
  async function runSensors(durationMs: number) {
    await app.advanceTime(durationMs);
    await refreshText();
  }
  async function markHere() {
    await pressButton('Mark here');
    await app.advanceTime(1000);
  }
  await runSensors(4000);
  return { ...app, markHere, refreshText, runSensors };
}

const pressButton = (label: string) => fireEvent.press(screen.getByText(label));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('rendering', () => {
  test('sensor samples cause no render', async () => {
    const { simulator, advanceTime, onRender, runtime } = await renderCompass();
    // Motion shortens the refresh interval, and a fix does cause a render.
    simulator.setState({ hasSatelliteSignal: false, trueHeadingDeg: 90 });
    onRender.mockClear();

    await advanceTime(3000);

    expect(runtime.heading.getValue().trueHeadingDeg).toBeCloseTo(90, -1);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('one text refresh renders the result of all earlier samples', async () => {
    const { simulator, advanceTime, onRender, refreshText } = await renderCompass();
    simulator.setState({ hasSatelliteSignal: false, trueHeadingDeg: 50 });
    await advanceTime(3000);
    onRender.mockClear();

    await refreshText();

    expect(onRender).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('target-card')).toHaveTextContent(/Parked carAhead, 1\d° right/);
  });
});

describe('states', () => {
  test.each([
    ['Location is blocked', { permissions: { location: 'blocked' } }],
    ['Location is approximate', { permissions: { location: 'approximate' } }],
    ['Phone location is off', { isLocationEnabled: false }],
    ['Finding where you are', { hasSatelliteSignal: false }],
    ['Weak satellite signal', { fixAccuracyM: 120 }],
    ['Ahead, 5° left', { hasGyroscope: false }],
    ['62° ENE', { hasMagnetometer: false }],
    [
      'Compass may be wrong',
      { systemCalibrationErrorUt: { x: 0, y: 0, z: -35 }, isLocationEnabled: false },
    ],
  ])('shows "%s" for %j', async (expected, simulatorState) => {
    await renderCompass({ simulatorState });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('says that the dial shows the direction of travel in a vehicle', async () => {
    const { runSensors } = await renderCompass({ simulatorState: { travelMode: 'driving' } });

    await runSensors(30_000);

    expect(screen.getByText('Direction of travel')).toBeOnTheScreen();
  });

  test('a hidden target has no pin', async () => {
    const { runtime } = await renderCompass();
    expect(screen.getByLabelText(/^Hotel/)).toBeOnTheScreen();

    await act(async () => runtime.store.targets.updateEntity('hotel', { showOnCompass: false }));

    expect(screen.queryByLabelText(/^Hotel/)).toBeNull();
  });

  test('notes an outdated magnetic model', async () => {
    await renderCompass({ unixTimeMs: Date.UTC(2031, 0, 1) });

    expect(screen.getByText('Model outdated')).toBeOnTheScreen();
  });

  test('reports an outdated calibration', async () => {
    const { runtime, simulator, runSensors } = await renderCompass();
    const calibration = createOutdatedCalibration(simulator.getState());
    await act(async () => runtime.store.magnetometerCalibration.setValue(calibration));

    await runSensors(10_000);

    expect(screen.getByText('Calibration is out of date')).toBeOnTheScreen();
  });

  test('marks distances as approximate after the signal is lost', async () => {
    const { simulator, runSensors } = await renderCompass();
    simulator.setState({ hasSatelliteSignal: false });

    await runSensors(50_000);

    expect(screen.getByText('~240 m')).toBeOnTheScreen();
  });

  test('does not call a target "Here" with a 500 m fix', async () => {
    const { runtime, simulator } = await renderCompass({
      sampleData: [],
      simulatorState: { fixAccuracyM: 500 },
    });
    const place = computeDestination(simulator.getState().position, 0, 16);

    await act(async () => addTarget(runtime.store, { name: 'Tent', source: 'coords', ...place }));

    expect(screen.getByLabelText('Tent, about 16 metres')).toBeOnTheScreen();
    expect(screen.queryByText('Here')).toBeNull();
  });

  test('a 120 m fix gives the same distance on the dial, the list, the detail and Navigate', async () => {
    await renderCompass({ simulatorState: { fixAccuracyM: 120 } });
    expect(screen.getByText('~240 m')).toBeOnTheScreen();

    await pressButton('Targets');
    expect(screen.getByText('~240 m')).toBeOnTheScreen();

    await pressButton('Parked car');
    expect(screen.getByLabelText(/^Distance.* about 240 metres$/)).toBeOnTheScreen();

    await pressButton('Navigate');
    expect(screen.getByLabelText('about 240 metres')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  test('a turn through north plays one tick', async () => {
    const { simulator, runSensors } = await renderCompass();
    simulator.setState({ trueHeadingDeg: 20 });

    await runSensors(3000);

    expect(simulator.getEventDetails('haptic')).toEqual(['tick']);
  });

  test('a turn is announced once', async () => {
    const { simulator, runSensors } = await renderCompass();
    simulator.setState({ trueHeadingDeg: 45 });

    await runSensors(5000);
    await runSensors(10_000);

    expect(simulator.getEventDetails('announcement')).toEqual([
      expect.stringMatching(/^Facing 4\d degrees north-east\. True north\.$/),
    ]);
  });
});

describe('Mark here', () => {
  test('saves the altitude and the 90% radius of the fix', async () => {
    const { markHere, runtime } = await renderCompass({ sampleData: [] });

    await markHere();

    expect(runtime.store.targets.getValue()).toMatchObject([
      { lat: expect.closeTo(48.853, 6), alt: expect.closeTo(35), accuracyM: 7, source: 'here' },
    ]);
  });

  test('plays a medium haptic', async () => {
    const { markHere, simulator } = await renderCompass();

    await markHere();

    expect(simulator.getEventDetails('haptic')).toEqual(['pulse']);
  });

  test('gives each target its own name', async () => {
    const { markHere } = await renderCompass();

    await markHere();
    await markHere();

    expect(screen.getByText('Mark 2 saved here')).toBeOnTheScreen();
  });

  test('saves one target on a double tap', async () => {
    const { advanceTime, runtime } = await renderCompass({ sampleData: [] });

    await doubleTapElement(screen.getByText('Mark here'));
    await advanceTime(1000);

    expect(runtime.store.targets.getValue()).toHaveLength(1);
  });

  test('names the mark after the car when the user confirms that they parked', async () => {
    const { markHere, runtime, simulator, runSensors } = await renderCompass({ sampleData: [] });
    simulator.setState({ travelMode: 'driving' });
    await runSensors(10_000);
    simulator.setState({ travelMode: 'still' });
    await runSensors(7000);

    await markHere();
    await pressButton('Yes');

    expect(runtime.store.targets.getValue()).toMatchObject([{ name: 'Parked car' }]);
  });

  test('renames the target from the toast', async () => {
    const { markHere, runtime } = await renderCompass({ sampleData: [] });

    await markHere();
    await pressButton('Rename');
    await fireEvent.changeText(screen.getByDisplayValue('Mark 1'), ' Tent ');
    await pressButton('Save');

    expect(runtime.store.targets.getValue()).toMatchObject([{ name: 'Tent' }]);
  });

  test.each([
    ['Save a rough position?', { fixAccuracyM: 120 }],
    ['Save your last position?', { hasSatelliteSignal: false }],
  ])('saves only after asking "%s"', async (question, stateChanges) => {
    const { markHere, runtime, simulator, runSensors } = await renderCompass({ sampleData: [] });
    simulator.setState(stateChanges);
    await runSensors(50_000);

    await markHere();
    expect(screen.getByText(question)).toBeOnTheScreen();
    expect(runtime.store.targets.getValue()).toHaveLength(0);

    await pressButton('Save anyway');
    await act(async () => jest.runOnlyPendingTimers());
    expect(runtime.store.targets.getValue()).toHaveLength(1);
  });
});

describe('My position', () => {
  test('copies the coordinates in the format of the settings', async () => {
    const { simulator } = await renderCompass({ settings: { coordinateFormat: 'dms' } });

    await pressButton('My position');
    await pressButton('Copy');

    expect(simulator.getState().clipboardText).toMatch(/^48°\s?51.*N.*2°\s?18.*E$/);
  });

  test('shares the coordinates with a geo URI', async () => {
    const { simulator } = await renderCompass();

    await pressButton('My position');
    await pressButton('Share');

    expect(simulator.getEventDetails('sharedText')).toEqual([
      expect.stringMatching(/^48.85300, 2.30550\n.*\ngeo:48.853,2.3055$/s),
    ]);
  });

  test('shares a 2-hour-old position with its time, accuracy and altitude', async () => {
    const unixTimeMs = Date.UTC(2026, 5, 15, 10, 30);
    const { simulator, runSensors } = await renderCompass({ unixTimeMs });
    simulator.setState({ hasSatelliteSignal: false });
    simulator.skipTime(2 * MS_PER_HOUR);
    await runSensors(2000);

    await pressButton('No satellite signal');
    await pressButton('Details');
    // On iOS the action of a dialog waits until the dialog has closed.
    await act(async () => jest.runOnlyPendingTimers());
    await pressButton('Share');

    expect(simulator.getEventDetails('sharedText')[0].split('\n').slice(1, -1)).toEqual([
      'My last known position, on 15 Jun 2026, 12:30 CEST',
      expect.stringMatching(/^Accuracy: ±4\sm then, ±180\skm now$/),
      expect.stringMatching(/^Altitude: 35\sm$/),
    ]);
  });
});

test('warns about Battery Saver only while a bearing is locked', async () => {
  const { t } = await renderCompass({ simulatorState: { isBatterySaverOn: true } });
  const title = t('common.background.battery_saver.title');
  expect(screen.queryByText(title)).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: t('compass.bearing.lock') }));

  expect(screen.getByText(title)).toBeOnTheScreen();
});
