import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

test('renders the onboarded app in the language of the setup', async () => {
  const { t } = await renderApp({ language: 'fr' });

  expect(await screen.findByRole('tab', { name: t('common.tabs.compass') })).toBeOnTheScreen();
});
