import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { MS_PER_DAY, MS_PER_HOUR } from '../../core/units/time';

const FACING_QIBLA_IN_LONDON = {
  position: { lat: 51.507, lon: -0.128 },
  timeZone: 'Europe/London',
  trueHeadingDeg: 119,
};
const NEW_YORK = { position: { lat: 40.713, lon: -74.006 }, timeZone: 'America/New_York' };
const QUESTION = 'Where are you now?';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderQibla(simulatorState = FACING_QIBLA_IN_LONDON, settings = {}) {
  const { simulator, advanceTime } = await renderApp({ simulatorState, settings });

  async function runSensors() {
    await fireEvent(screen.getByTestId('qibla-view'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });
    for (let secondIndex = 0; secondIndex < 5; secondIndex++) {
      await advanceTime(1000);
      await act(async () => jest.advanceTimersByTime(200));
    }
  }

  /** Suspends the app for `durationMs`, and resumes it without a signal. */
  async function resumeAppIndoors(durationMs: number, changes = {}) {
    await act(async () => simulator.setState({ isForeground: false }));
    simulator.skipTime(durationMs);
    simulator.clearEvents();
    await act(async () => simulator.setState({ ...changes, hasSatelliteSignal: false }));
    await act(async () => simulator.setState({ isForeground: true }));
    await runSensors();
  }

  await fireEvent.press(screen.getByText('Tools'));
  await fireEvent.press(screen.getByText('Qibla'));
  await runSensors();
  return { simulator, runSensors, resumeAppIndoors };
}

test.each([
  ['3 days later in New York', 3 * MS_PER_DAY, NEW_YORK],
  ['9 hours later in New York', 9 * MS_PER_HOUR, NEW_YORK],
  ['3 days later with an unchanged time zone', 3 * MS_PER_DAY, { position: NEW_YORK.position }],
])('asks about the place and confirms nothing %s', async (_, durationMs, changes) => {
  const { simulator, resumeAppIndoors } = await renderQibla();

  await resumeAppIndoors(durationMs, changes);

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(simulator.getEventDetails('haptic')).toEqual([]);
});

test('guides again once the user confirms the place', async () => {
  const { resumeAppIndoors, runSensors } = await renderQibla();
  await resumeAppIndoors(3 * MS_PER_DAY);

  await fireEvent.press(screen.getByText('I’m still there'));
  await runSensors();

  expect(screen.getByText('Facing the Qibla')).toBeOnTheScreen();
});

test('does not ask a user who opens it at home each day', async () => {
  const { resumeAppIndoors } = await renderQibla();

  for (let dayIndex = 0; dayIndex < 4; dayIndex++) {
    await resumeAppIndoors(MS_PER_DAY);
  }

  expect(screen.getByText('Facing the Qibla')).toBeOnTheScreen();
});

test('shows and speaks the age of a stored place', async () => {
  const { simulator, resumeAppIndoors } = await renderQibla();

  await resumeAppIndoors(5 * MS_PER_HOUR);

  expect(screen.getByText('5.0 h ago')).toBeOnTheScreen();
  expect(simulator.getEventDetails('announcement').join()).toMatch(/Last place: .*5.0\sh ago/);
});

test('does not confirm from a 2-hour-old position in Jeddah, an hour from Mecca', async () => {
  const { resumeAppIndoors } = await renderQibla({
    position: { lat: 21.4225, lon: 39.2 },
    timeZone: 'Asia/Riyadh',
    trueHeadingDeg: 90,
  });

  await resumeAppIndoors(2 * MS_PER_HOUR);

  expect(screen.getByText('Roughly this way')).toBeOnTheScreen();
});

test('gives no turn under strong magnetic interference', async () => {
  await renderQibla({ ...FACING_QIBLA_IN_LONDON, hasMagneticDisturbance: true });

  expect(screen.getByText('Magnetic interference')).toBeOnTheScreen();
  expect(screen.queryByText(/^Turn/)).toBeNull();
});

test('shows and speaks the same bearing from magnetic north', async () => {
  const { simulator } = await renderQibla(
    { ...NEW_YORK, hasMagnetometer: false },
    { northRef: 'magnetic' },
  );

  expect(screen.getByText(/^Face 71°/)).toBeOnTheScreen();
  expect(simulator.getEventDetails('announcement').join()).toMatch(/71 degrees.*magnetic north/);
});
