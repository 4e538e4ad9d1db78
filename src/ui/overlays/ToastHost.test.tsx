import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { startRuntime } from '../../../test/support/startRuntime';
import { RuntimeContext } from '../hooks/useRuntime';
import { createAppTheme } from '../theme/AppTheme';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});

const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

async function showToastBelowOverlay() {
  const { runtime } = await startRuntime();
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ThemeProvider theme={createAppTheme('dark', 'latin')}>
          {children}
          <ToastHost />
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </RuntimeContext>
  );
  await render(<Overlay label="Sheet" onDismiss={jest.fn()} />, { wrapper });
  await act(async () => runtime.feedback.showToast({ message: 'Saved' }));
}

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
