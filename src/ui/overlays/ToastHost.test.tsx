import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { startRuntime } from '../../../test/support/startRuntime';
import { RuntimeContext } from '../hooks/useRuntime';
import { createAppTheme } from '../theme/AppTheme';
import { Overlay } from './Overlay';
import { ToastAnchor, ToastHost } from './ToastHost';

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});

const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

async function showToast(content) {
  const { runtime } = await startRuntime();
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ThemeProvider theme={createAppTheme('dark', 'latin')}>
          <ToastHost>{children}</ToastHost>
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </RuntimeContext>
  );
  await render(content, { wrapper });
  await act(async () => runtime.feedback.showToast({ message: 'Saved' }));
}

const showToastBelowOverlay = () => showToast(<Overlay label="Sheet" onDismiss={jest.fn()} />);

test('shows the toast once, inside the anchor', async () => {
  await showToast(<ToastAnchor testID="footer" />);
  expect(within(screen.getByTestId('footer')).getByText('Saved')).toBe(screen.getByText('Saved'));
});

test('keeps the toast when its anchor unmounts', async () => {
  await showToast(<ToastAnchor />);
  await screen.rerender(<></>);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('keeps a toast while an overlay covers it', async () => {
  await showToastBelowOverlay();
  await advanceTime(60_000);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('dismisses the toast 4 s after the overlay closes', async () => {
  await showToastBelowOverlay();
  await screen.rerender(<></>);
  await advanceTime(4000);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('dismisses the toast when its message is pressed', async () => {
  await showToastBelowOverlay();
  await screen.rerender(<></>);
  await fireEvent.press(screen.getByText('Saved'));
  expect(screen.queryByText('Saved')).toBeNull();
});
