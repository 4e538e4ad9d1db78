import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { startRuntime } from '../../../test/support/startRuntime';
import { RuntimeContext } from '../hooks/useRuntime';
import { createAppTheme } from '../theme/AppTheme';
import { Banner, CollapsedBannerContext } from './Banner';

async function renderBannerInShortSpace({ isCollapsible }) {
  const { runtime } = await startRuntime();
  await render(
    <RuntimeContext value={runtime}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ThemeProvider theme={createAppTheme('dark', 'latin')}>
          <CollapsedBannerContext value={true}>
            <Banner
              isCollapsible={isCollapsible}
              icon="alert"
              title="Battery Saver is on"
              message="Turn it off."
              action={{ label: 'Settings', onPress: jest.fn() }}
            />
          </CollapsedBannerContext>
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </RuntimeContext>,
  );
}

test('keeps the message of a banner that is not collapsible', async () => {
  await renderBannerInShortSpace({ isCollapsible: false });
  expect(screen.getByText('Turn it off.')).toBeOnTheScreen();
});

test('hides the message of a collapsed banner', async () => {
  await renderBannerInShortSpace({ isCollapsible: true });
  expect(screen.queryByText('Turn it off.')).toBeNull();
});

test('opens the message and the action when a collapsed banner is pressed', async () => {
  await renderBannerInShortSpace({ isCollapsible: true });
  await fireEvent.press(screen.getByText('Battery Saver is on'));
  expect(screen.getByText('Turn it off.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
