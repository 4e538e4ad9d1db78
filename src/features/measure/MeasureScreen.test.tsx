import { act, fireEvent, screen } from '@testing-library/react-native';

import { computeAimingAttitude, RUG_CORNERS_M } from '../../../dev/fakes/media/ar/room';
import { doubleTapElement } from '../../../test/support/doubleTapElement';
import { renderApp } from '../../../test/support/renderApp';

const TEXT_UPDATE_INTERVAL_MS = 200;

const pressText = (text: string) => fireEvent.press(screen.getByText(text));
const refreshText = () => act(async () => jest.advanceTimersByTime(TEXT_UPDATE_INTERVAL_MS));

async function renderMeasure(simulatorState = {}) {
  const app = await renderApp({
    simulatorState: { permissions: { camera: 'granted' }, ...simulatorState },
  });
  await pressText('Tools');
  await pressText('Measure');

  async function changeState(changes) {
    await act(async () => app.simulator.setState(changes));
    await app.advanceTime(2000);
    await refreshText();
  }
  async function addPoint(pointM) {
    await changeState(computeAimingAttitude(pointM));
    await pressText('Add point');
  }
  return { ...app, changeState, addPoint };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('distance and area', () => {
  test('AR frames cause no render', async () => {
    const { simulator, advanceTime, onRender, addPoint } = await renderMeasure({
      hasSatelliteSignal: false,
    });
    await addPoint(RUG_CORNERS_M[0]);
    simulator.setState(computeAimingAttitude(RUG_CORNERS_M[1]));
    onRender.mockClear();

    await advanceTime(2000);

    expect(onRender).not.toHaveBeenCalled();
    await refreshText();
    expect(screen.getByLabelText('2.00 metres')).toBeTruthy();
  });

  test('a relocalisation between two points does not change their distance', async () => {
    const { addPoint, changeState } = await renderMeasure();

    await addPoint(RUG_CORNERS_M[0]);
    await changeState({ arWorldOffsetM: { x: 0.3, y: 0, z: -0.5 } });
    await addPoint(RUG_CORNERS_M[1]);

    expect(screen.getByLabelText('2.00 metres')).toBeTruthy();
  });

  test('no point can be added in the dark', async () => {
    const { changeState } = await renderMeasure();

    await changeState({ arTrackingState: 'insufficient_light' });

    expect(screen.getByText('Too dark. Turn on a light.')).toBeTruthy();
    expect(screen.getByRole('button', { name: /Add point/ })).toBeDisabled();
  });

  test('a tab change with unsaved points keeps the camera until it is confirmed', async () => {
    const { simulator, addPoint } = await renderMeasure();
    await addPoint(RUG_CORNERS_M[0]);
    await addPoint(RUG_CORNERS_M[1]);

    await pressText('Ruler');
    expect(simulator.getActiveResources()).toContain('arSession');
    await pressText('Discard');
    await act(async () => jest.runOnlyPendingTimers());
    expect(simulator.getActiveResources()).not.toContain('arSession');
  });

  test('ARCore starts only after its privacy notice', async () => {
    const { simulator } = await renderMeasure({ usesArCore: true });

    expect(simulator.getActiveResources()).not.toContain('arSession');
    await pressText('Continue');
    expect(simulator.getActiveResources()).toContain('arSession');
  });

  test('the tab is hidden without AR support', async () => {
    await renderMeasure({ arAvailability: 'unsupported' });

    expect(screen.queryByText('Distance & area')).toBeNull();
    expect(screen.getByText('Calibrate')).toBeTruthy();
  });
});

describe('level', () => {
  async function renderLevel(attitude) {
    const app = await renderMeasure({ arAvailability: 'unsupported', ...attitude });
    await pressText('Level');
    await app.changeState(attitude);
    return app;
  }

  test('plays one haptic on reaching level', async () => {
    const { simulator, changeState } = await renderLevel({ pitchDeg: 3 });

    await changeState({ pitchDeg: 0 });

    expect(simulator.getEventDetails('haptic')).toEqual(['tick']);
  });

  test('saves the locked reading after the phone has moved', async () => {
    const { runtime, changeState } = await renderLevel({ pitchDeg: 3 });

    await pressText('Lock');
    await changeState({ pitchDeg: 30 });
    await pressText('Save');

    expect(runtime.store.measurements.getValue()).toMatchObject([{ kind: 'level', value: 3 }]);
  });

  test('zeroing on a 2° slope removes a camera bump of 1.5°', async () => {
    const { changeState, advanceTime } = await renderLevel({
      pitchDeg: 1.5 + 2,
      trueHeadingDeg: 0,
    });

    await pressText('Zero');
    await pressText('Continue');
    await advanceTime(1200);
    await changeState({ pitchDeg: 1.5 - 2, trueHeadingDeg: 180 });
    await pressText('Continue');
    await changeState({});

    expect(screen.getByLabelText('2.0 degrees')).toBeTruthy();
  });
});

test.each(['Ruler', 'Level'])('%s saves one measurement on a double tap', async (tabLabel) => {
  const { runtime, advanceTime } = await renderMeasure();
  await pressText(tabLabel);
  await advanceTime(2000);
  await refreshText();

  await doubleTapElement(screen.getByText('Save'));

  expect(runtime.store.measurements.getValue()).toHaveLength(1);
});

test('Reset keeps the saved ruler calibration until Save', async () => {
  const { runtime } = await renderMeasure();
  await pressText('Ruler');
  await pressText('Calibrate');
  await fireEvent.press(screen.getAllByText('Save').at(-1));
  await pressText('Calibrate');

  await pressText('Reset');
  expect(runtime.store.rulerCalibration.getValue()).not.toBeNull();
  await fireEvent.press(screen.getAllByText('Save').at(-1));
  expect(runtime.store.rulerCalibration.getValue()).toBeNull();
});
