import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { MS_PER_HOUR } from '../../core/units/time';

const getOrbitsCard = () => within(screen.getByLabelText('GPS orbits'));

async function renderTripPreparation(simulatorState = {}) {
  const app = await renderApp({ simulatorState });
  await fireEvent.press(screen.getByText('Tools'));
  await fireEvent.press(screen.getByText('Before a trip'));
  return app;
}

async function downloadOrbits() {
  await fireEvent.press(getOrbitsCard().getByText('Download'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows the end of validity of downloaded orbits', async () => {
  await renderTripPreparation();
  await downloadOrbits();
  expect(getOrbitsCard().getByText(/^Good until/)).toBeOnTheScreen();
});

test('marks orbits as outdated after 4 h', async () => {
  const { simulator, advanceTime } = await renderTripPreparation();
  const downloadTimeMs = Date.UTC(2028, 0, 1, 12);
  simulator.setUnixTime(downloadTimeMs);
  await downloadOrbits();

  simulator.setUnixTime(downloadTimeMs + 4 * MS_PER_HOUR);
  await advanceTime(1000);

  expect(getOrbitsCard().getByText('Out of date or incomplete')).toBeOnTheScreen();
});

test('does not confirm orbits that a full disk refused', async () => {
  const { simulator } = await renderTripPreparation();
  simulator.setState({ isDiskFull: true });
  await downloadOrbits();
  expect(getOrbitsCard().getByText('Not downloaded')).toBeOnTheScreen();
});

test('offers no orbits to a phone without raw measurements', async () => {
  await renderTripPreparation({ rawGnssSupport: 'unsupported' });
  expect(getOrbitsCard().queryByText('Download')).toBeNull();
});
