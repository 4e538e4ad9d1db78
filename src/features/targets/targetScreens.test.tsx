import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPhoto, MONTMARTRE_TAGS } from '../../../test/support/createPhoto';
import { renderApp } from '../../../test/support/renderApp';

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

test('puts the address of a launch link in the Note tab without sending it', async () => {
  const { simulator } = await launchWithLink('geo:0,0?q=Gare+de+Lyon');

  expect(screen.getByLabelText('Address, place or message')).toHaveDisplayValue('Gare de Lyon');
  expect(simulator.getEventDetails('geocoderRequest')).toEqual([]);
});

test('finds library places in a note when the build has no geocoder', async () => {
  const { runtime } = await launchWithLink('geo:40,-3');
  runtime.services.geocoder = null;

  await fireEvent.press(screen.getByRole('tab', { name: /Note/ }));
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
  await fireEvent.press(await screen.findByLabelText(/^Colour, /));

  await fireEvent.press(screen.getByText('Pink'));

  expect(await screen.findByLabelText('Colour, Pink')).toBeOnTheScreen();
});
