import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('renders the onboarded app in the language of the setup', async () => {
  const { t } = await renderApp({ language: 'fr' });

  expect(await screen.findByText(t('common.tabs.tools'))).toBeOnTheScreen();
});
