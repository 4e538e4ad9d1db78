import { act } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { renderApp } from '../../test/support/renderApp';

test("the system's views take the colour scheme of the chosen theme", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await renderApp({ theme: 'light' });

  expect(setColorScheme).toHaveBeenLastCalledWith('light');
});

test('the automatic theme removes the dark override with which Android starts', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { runtime } = await renderApp({ theme: 'night' });

  await act(async () => runtime.store.updateSettings({ theme: 'system' }));

  expect(setColorScheme.mock.calls.slice(-2)).toEqual([['dark'], ['auto']]);
});
