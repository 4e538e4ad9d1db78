import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createElementFile } from '../../../test/support/data/satelliteElements';
import { renderApp } from '../../../test/support/renderApp';
import { MS_PER_HOUR } from '../../core/units/time';

const TROMSO = { position: { lat: 69.6492, lon: 18.9553 }, timeZone: 'Europe/Oslo' };
/** The bundled elements are expired at this time, whichever release refreshed them. */
const EXPIRED_TIME = '2026-01-15T17:00+01:00';
const TASK_TIMEOUT = { timeout: 60_000 };

async function renderSky(time: string, simulatorState = {}) {
  const app = await renderApp({ unixTimeMs: Date.parse(time), simulatorState });
  await fireEvent.press(screen.getByText('Sky'));
  await app.advanceTime(2000);
  return app;
}

async function pressText(text: string | RegExp) {
  const [element] = await screen.findAllByText(text, {}, TASK_TIMEOUT);
  await fireEvent.press(element);
}

test('Tonight follows a fix that arrives after a place was chosen in Qibla', async () => {
  const { simulator, advanceTime } = await renderSky('2027-01-15T21:41+01:00', {
    hasSatelliteSignal: false,
    timeZone: 'Europe/Madrid',
  });
  await pressText('Qibla');
  await pressText('Choose a place instead');
  await pressText('Madrid');
  await pressText('Tonight');

  await act(async () => simulator.setState({ hasSatelliteSignal: true }));
  await advanceTime(3000);

  expect(screen.getByText('Sunset 17:21')).toBeOnTheScreen();
});

test('the sky map asks where the user is after a journey without signal', async () => {
  const { simulator, advanceTime } = await renderSky('2027-01-15T21:41+01:00');
  await act(async () =>
    simulator.setState({ hasSatelliteSignal: false, timeZone: 'America/New_York' }),
  );
  simulator.skipTime(9 * MS_PER_HOUR);
  await advanceTime(2000);

  await fireEvent.press(screen.getByRole('button', { name: 'Sky map' }));

  expect(screen.getByText('Where are you now?')).toBeOnTheScreen();
});

test('dates the first sunrise after the polar night', async () => {
  await renderSky('2027-01-14T11:00+01:00', TROMSO);

  expect(screen.getByLabelText(/^Sun,.*Rises\stomorrow\s11:35/)).toBeOnTheScreen();
});

test('does not say that the Sun stays up in the last polar night', async () => {
  await renderSky('2027-01-14T20:00+01:00', TROMSO);

  expect(screen.getByLabelText('Polar night, Sunrise 11:35')).toBeOnTheScreen();
});

test('Tonight and Moon give one phase name on the eve of a full moon', async () => {
  await renderSky('2027-02-20T20:00+01:00');
  expect(screen.getByLabelText(/^Moon, waxing gibbous/)).toBeOnTheScreen();

  await pressText('Moon');

  expect(screen.getByTestId('moon-summary')).toHaveTextContent(/Waxing gibbous/);
});

test('Events leads with the next visible event, which goes to the calendar', async () => {
  const { simulator, t } = await renderSky('2027-08-03T15:00+02:00');

  await pressText('Events');
  await pressText('Add to calendar');
  await pressText(t('common.export.share'));

  await waitFor(() => expect(simulator.sharedFiles).toHaveLength(1), TASK_TIMEOUT);
  expect(new TextDecoder().decode(simulator.sharedFiles[0].bytes)).toMatch(
    /DTSTART:20270813T.*SUMMARY:Perseid meteors.*BEGIN:VALARM/s,
  );
});

test('one tap on the Space Station updates its elements and lists its passes', async () => {
  await renderSky(EXPIRED_TIME);
  await pressText('Space Station');

  await pressText('Update');

  expect(await screen.findByText('Visible in the next 7 days', {}, TASK_TIMEOUT)).toBeOnTheScreen();
});

test('an import without the Space Station reports its own age', async () => {
  const { simulator } = await renderSky(EXPIRED_TIME);
  simulator.filesToPick.push(
    createElementFile({ NORAD_CAT_ID: 100_001, EPOCH: '2026-01-15T00:00:00' }),
  );

  await pressText('All passes and updates');
  await pressText('Import file');

  expect(await screen.findByText(/^Space Station · Data from/, {}, TASK_TIMEOUT)).toBeOnTheScreen();
});

test('an update on a full disk gives a plain message and a retry', async () => {
  const { simulator, t, advanceTime } = await renderSky(EXPIRED_TIME);
  await act(async () => simulator.setState({ isDiskFull: true }));
  await pressText('Update');
  await screen.findByText(/^Your phone may be full/, {}, TASK_TIMEOUT);
  expect(screen.queryByText(/ENOSPC/)).toBeNull();

  await act(async () => simulator.setState({ isDiskFull: false }));
  // The store repeats its own failed write, which removes its banner's retry button.
  await advanceTime(6000);
  await pressText(t('common.actions.retry'));

  expect(await screen.findByText('Data under a day old', {}, TASK_TIMEOUT)).toBeOnTheScreen();
});
