import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_LOCATION_STATE } from '../../../dev/simulator/state/locationState';
import { createPhoto, MONTMARTRE_TAGS } from '../../../test/support/data/createPhoto';
import { renderApp } from '../../../test/support/renderApp';
import { MAXIMUM_PIN_COUNT } from '../../core/compass/pinMetrics';
import { addCollection } from '../../store/collections';
import { addTarget } from '../../store/targets';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchWithLink(incomingLink) {
  const app = await renderApp({ simulatorState: { incomingLink } });
  await screen.findByText('Coordinates');
  return app;
}

test('opens a geo link that arrives while the app runs', async () => {
  const { simulator } = await renderApp();

  await act(async () => simulator.setState({ incomingLink: 'geo:40,-3' }));

  expect(await screen.findByText('40.00000, -3.00000')).toBeOnTheScreen();
});

test('saving a geo link returns to the unsaved form that it covered', async () => {
  const { simulator } = await launchWithLink('geo:40,-3');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Unsaved');
  await act(async () => simulator.setState({ incomingLink: 'geo:41,-4' }));
  await screen.findByText('41.00000, -4.00000');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'From the link');

  await fireEvent.press(screen.getByText('Save target'));

  expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
});

test('previews coordinates at the current position as "Here"', async () => {
  const { lat, lon } = DEFAULT_LOCATION_STATE.position;
  const { advanceTime } = await launchWithLink(`geo:${lat},${lon}`);

  await advanceTime(4000);

  expect(await screen.findByText('Here')).toBeOnTheScreen();
});

test('puts the address of a launch link in the Note tab without sending it', async () => {
  const { simulator } = await launchWithLink('geo:0,0?q=Gare+de+Lyon');

  expect(screen.getByLabelText('Address, place or message')).toHaveDisplayValue('Gare de Lyon');
  expect(simulator.getEventDetails('geocoderRequest')).toEqual([]);
});

test('finds library places in a note when the build has no geocoder', async () => {
  const { runtime } = await launchWithLink('geo:40,-3');
  runtime.services.geocoder = null;

  await fireEvent.press(screen.getByRole('button', { name: /Note/ }));
  await fireEvent.changeText(screen.getByLabelText('Address, place or message'), 'Off to Kyoto');

  expect(await screen.findByText('City · Japan')).toBeOnTheScreen();
  expect(screen.getByText('Address search is unavailable')).toBeOnTheScreen();
});

test('replaces the suggested name with the one that "Look up name" finds', async () => {
  const { simulator } = await launchWithLink('geo:40,-3');
  simulator.filesToPick.push(createPhoto(MONTMARTRE_TAGS));
  await fireEvent.press(screen.getByText('Photo'));
  await fireEvent.press(screen.getByText('Choose a photo'));

  await fireEvent.press(await screen.findByText('Look up name'));

  expect(await screen.findByDisplayValue('Gare du Nord')).toBeOnTheScreen();
});

test('a screen reader action opens the menu of a listed target', async () => {
  await renderApp({ sampleData: ['targets'] });
  await fireEvent.press(screen.getByText('Targets'));

  await fireEvent(screen.getByRole('button', { name: /Side door/ }), 'accessibilityAction');

  expect(screen.getByText('Hide on compass')).toBeOnTheScreen();
});

test('announces that a photo has no location', async () => {
  const { simulator, t } = await launchWithLink('geo:40,-3');
  simulator.filesToPick.push(createPhoto());
  await fireEvent.press(screen.getByText('Photo'));

  await fireEvent.press(screen.getByText('Choose a photo'));

  await screen.findByText('Drop a pin on the map');
  expect(simulator.getEventDetails('announcement')).toContain(t('targets.photo.noLocation'));
});

test('the night theme offers the colours by name', async () => {
  await renderApp({ theme: 'night', simulatorState: { incomingLink: 'geo:40,-3' } });
  await fireEvent.press(await screen.findByText('Colour and icon'));
  await fireEvent.press(screen.getByLabelText(/^Colour, /));

  await fireEvent.press(screen.getByText('Pink'));

  expect(await screen.findByLabelText('Colour, Pink')).toBeOnTheScreen();
});

describe('target detail', () => {
  async function openDetail(draft) {
    const app = await renderApp();
    await act(async () =>
      addTarget(app.runtime.store, { name: 'Pillar', source: 'gnss', ...draft }),
    );
    await fireEvent.press(screen.getByText('Targets'));
    await fireEvent.press(screen.getByRole('button', { name: /Pillar/ }));
    await app.advanceTime(4000);
    return app;
  }

  test('shows no direction to a target at the current position', async () => {
    await openDetail(DEFAULT_LOCATION_STATE.position);

    expect(await screen.findByLabelText('Distance, 0 metres')).toBeOnTheScreen();
    expect(screen.getByLabelText('Direction, Unknown')).toBeOnTheScreen();
  });

  test.each([
    ['Latitude, longitude', '48.9, 2.3', 33.214],
    ['Altitude (m)', '-12,5', -12.5],
    ['Altitude (m)', '', null],
  ])('setting the field %j to %j gives the altitude %p', async (label, text, expectedAltitudeM) => {
    const { runtime } = await openDetail({ lat: 48.8, lon: 2.2, alt: 33.214 });
    await fireEvent.press(screen.getByLabelText('Edit target'));

    await fireEvent.changeText(screen.getByLabelText(label), text);
    await fireEvent.press(screen.getByText('Save target'));

    expect(screen.queryByText('Save target')).toBeNull();
    expect(runtime.store.targets.getValue()[0].alt).toBe(expectedAltitudeM);
  });

  test('an edit that adds a space to the coordinates keeps the measured position', async () => {
    const measuredPosition = { lat: 48.85841234, lon: 2.29451234, alt: 33.21, accuracyM: 0.02 };
    const { runtime } = await openDetail(measuredPosition);
    await fireEvent.press(screen.getByLabelText('Edit target'));

    await fireEvent.changeText(
      screen.getByLabelText('Latitude, longitude'),
      '48.85841234, 2.29451234 ',
    );
    await fireEvent.press(screen.getByText('Save target'));

    expect(runtime.store.targets.getValue()).toMatchObject([measuredPosition]);
  });
});

describe('saving a distant target', () => {
  async function saveDistantTarget(nearbyTargetCount) {
    const { runtime, advanceTime } = await launchWithLink('geo:40,-3');
    await act(async () => {
      for (let index = 0; index < nearbyTargetCount; index += 1) {
        addTarget(runtime.store, { name: 'Nearby', lat: 48.86, lon: 2.3, source: 'coords' });
      }
    });
    await advanceTime(4000);
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Farm');
    await fireEvent.press(screen.getByText('Save target'));
  }

  test('shows no toast when the target gets a pin', async () => {
    await saveDistantTarget(MAXIMUM_PIN_COUNT - 1);

    expect(screen.queryByText('“Farm” saved')).toBeNull();
  });

  test('offers to open a target that gets no pin', async () => {
    await saveDistantTarget(MAXIMUM_PIN_COUNT);
    expect(screen.getByText('“Farm” saved')).toBeOnTheScreen();

    await fireEvent.press(screen.getByText('View'));

    expect(await screen.findByRole('heading', { name: 'Farm' })).toBeOnTheScreen();
  });
});

describe('renaming a collection', () => {
  async function typeNewName(name) {
    const { runtime } = await renderApp({ sampleData: ['targets'] });
    await act(async () => addCollection(runtime.store, 'alps'));
    await fireEvent.press(screen.getByText('Targets'));
    await fireEvent.press(screen.getByLabelText('Collections'));
    await fireEvent.press(screen.getByText('alps'));
    await fireEvent.press(screen.getByText('Rename'));
    await fireEvent.changeText(await screen.findByDisplayValue('alps'), name);
  }

  test('rejects the name of another collection', async () => {
    await typeNewName('PARIS WEEKEND ');

    expect(screen.getByText('You already have a collection with this name.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('accepts its own name in another letter case', async () => {
    await typeNewName('Alps');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

test('a new target clears the search of the list', async () => {
  const { runtime } = await renderApp({ sampleData: ['targets'] });
  await fireEvent.press(screen.getByText('Targets'));
  await fireEvent.changeText(screen.getByLabelText('Search targets'), 'hotel');

  await act(async () => addTarget(runtime.store, { name: 'Hut', lat: 1, lon: 2, source: 'file' }));

  expect(screen.getByLabelText('Search targets')).toHaveDisplayValue('');
});

describe('the search field of Add target', () => {
  function enterSearchText(text) {
    return fireEvent.changeText(screen.getByLabelText('Search or paste'), text);
  }

  async function openWithSearchText(text) {
    const app = await renderApp();
    await fireEvent.press(screen.getByText('Add target'));
    await enterSearchText(text);
    await app.advanceTime(1000);
    return app;
  }

  test('saves the place that a search link names, not its viewport', async () => {
    const { runtime, advanceTime } = await openWithSearchText(
      'https://www.google.com/maps/search/Mont+Saint-Michel/@48.8566,2.3522,12z',
    );

    await fireEvent.press(await screen.findByRole('button', { name: /Mont.Saint.Michel/ }));
    await advanceTime(1000);
    await fireEvent.press(screen.getByText('Save target'));

    expect(runtime.store.targets.getValue()).toMatchObject([
      { lon: expect.closeTo(-1.51, 1), source: 'library' },
    ]);
  });

  test.each([
    ['48.8584, 2.2945', /^Near Eiffel Tower/],
    ['https://www.openstreetmap.org/#map=15/48.8584/2.2945', 'The middle of this map'],
    ['48.8584, 2.2945 120 m 245°', /^120\sm at .?245°.? from true north, starting at .?48.85840/],
  ])('explains how it read %j', async (text, expectedText) => {
    await openWithSearchText(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps its text when the clipboard is empty', async () => {
    await openWithSearchText('48.8584, 2.2945');

    await fireEvent.press(screen.getByLabelText('Paste'));

    await screen.findByText('There’s no text to paste.');
    expect(screen.getByLabelText('Search or paste')).toHaveDisplayValue('48.8584, 2.2945');
  });

  test.each([
    ['replaces an edited name for another place', 'geo:41,-4(Mill)', 'Mill'],
    ['keeps an edited name when a digit is corrected', '41, -3', 'Farm'],
  ])('%s', async (_description, nextText, expectedName) => {
    await openWithSearchText('40, -3');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Farm');

    await enterSearchText(nextText);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
  });
});
