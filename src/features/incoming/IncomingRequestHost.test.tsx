import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPhoto, MONTMARTRE_TAGS } from '../../../test/support/data/createPhoto';
import { createPmtiles } from '../../../test/support/data/createPmtiles';
import { renderApp } from '../../../test/support/renderApp';
import { exportBackup, startEmptyPhone } from '../../../test/support/scenarios/backupScenario';

const PLACES_FILE = { name: 'Huts.csv', bytes: Buffer.from('name,lat,lon\nHut,45.9,6.8') };
let backupFile;

beforeAll(async () => {
  backupFile = await exportBackup(await startEmptyPhone());
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function launchWithFile(file, setup = {}) {
  return renderApp(setup, ({ otherApps }) => otherApps.sendFile(file));
}

function launchWithQuickAction(id, setup = {}) {
  return renderApp(setup, ({ otherApps }) => otherApps.pressQuickAction(id));
}

describe('a file', () => {
  test('opens its preview at a cold start', async () => {
    await launchWithFile(PLACES_FILE);

    expect(await screen.findByText('Import 1 target')).toBeOnTheScreen();
  });

  test('opens its preview when onboarding ends', async () => {
    const { runtime } = await launchWithFile(PLACES_FILE, { isFreshInstall: true });
    await screen.findByText('Your file is waiting');
    await fireEvent.press(screen.getByText('Continue'));

    await act(async () => runtime.store.hasCompletedOnboarding.setValue(true));

    expect(await screen.findByText('Import 1 target')).toBeOnTheScreen();
  });

  test('that is a backup asks for its passphrase during onboarding', async () => {
    const { t } = await launchWithFile(backupFile, { isFreshInstall: true });

    expect(await screen.findByText(t('backup.restore.unlock'))).toBeOnTheScreen();
  });

  test('that is a map is added to the offline maps', async () => {
    await launchWithFile({ name: 'Paris.pmtiles', bytes: createPmtiles() });

    expect(await screen.findByText('Paris')).toBeOnTheScreen();
  });

  test('that is a photo fills the target form', async () => {
    await launchWithFile(createPhoto(MONTMARTRE_TAGS));

    expect(await screen.findByDisplayValue(/^Near /)).toBeOnTheScreen();
  });

  test('that its sender withholds shows an error', async () => {
    await renderApp({}, ({ otherApps }) => {
      otherApps.sendFile(PLACES_FILE);
      otherApps.revokeFileAccess();
    });

    expect(await screen.findByText(/The other app didn’t hand it over/)).toBeOnTheScreen();
  });
});

describe('shared text', () => {
  test('with coordinates previews them', async () => {
    const { simulator } = await renderApp();

    await act(async () => simulator.otherApps.sendText('We are at 40.41680, -3.70380'));

    expect(await screen.findByText('40.41680, -3.70380')).toBeOnTheScreen();
  });

  test('without coordinates lists the places that it mentions', async () => {
    await renderApp({}, ({ otherApps }) => otherApps.sendText('See you at the Eiffel Tower!'));

    expect(await screen.findByText('Eiffel Tower')).toBeOnTheScreen();
  });
});

describe('the quick actions', () => {
  test('have titles in the language of the app', async () => {
    const { runtime, simulator } = await renderApp();

    await act(async () => runtime.store.updateSettings({ language: 'fr' }));

    expect(simulator.otherApps.quickActions.map(({ title }) => title)).toEqual([
      'Marquer ici',
      'Retour à la voiture',
      'Qibla',
    ]);
  });

  test('are absent during onboarding', async () => {
    const { simulator } = await renderApp({ isFreshInstall: true });

    expect(simulator.otherApps.quickActions).toEqual([]);
  });

  test('Mark here saves the position once the app is visible', async () => {
    const { runtime, simulator, advanceTime } = await launchWithQuickAction('markHere', {
      simulatorState: { isForeground: false },
    });

    await act(async () => simulator.setState({ isForeground: true }));
    await advanceTime(3000);

    expect(runtime.store.targets.getValue()).toHaveLength(1);
  });

  test('Mark here saves nothing when the app becomes visible minutes later', async () => {
    const { simulator, advanceTime } = await launchWithQuickAction('markHere', {
      simulatorState: { isForeground: false },
    });
    simulator.skipTime(120_000);

    await act(async () => simulator.setState({ isForeground: true }));
    await advanceTime(3000);

    expect(screen.getByText('Nothing is marked')).toBeOnTheScreen();
  });

  test('Mark here saves again while its earlier result is still shown', async () => {
    const { runtime, simulator, advanceTime } = await launchWithQuickAction('markHere');
    await advanceTime(3000);

    await act(async () => simulator.otherApps.pressQuickAction('markHere'));
    await advanceTime(3000);

    expect(runtime.store.targets.getValue()).toHaveLength(2);
  });

  test.each(['geo:markHere', 'geo://MarkHere?requestTimestampMs=1000000'])(
    'Mark here does not run for the link %s',
    async (incomingLink) => {
      const { runtime, advanceTime } = await renderApp({ simulatorState: { incomingLink } });
      await screen.findByText('Coordinates');

      await advanceTime(3000);

      expect(runtime.store.targets.getValue()).toEqual([]);
    },
  );

  test('Back to the car says so when there is none', async () => {
    await launchWithQuickAction('backToCar');

    expect(await screen.findByText(/No parked car is saved/)).toBeOnTheScreen();
  });

  test.each([
    ['backToCar', 'Parked car'],
    ['qibla', 'Qibla'],
  ])('%s opens the screen "%s"', async (id, expected) => {
    await launchWithQuickAction(id, { sampleData: ['targets'] });

    expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
  });
});
