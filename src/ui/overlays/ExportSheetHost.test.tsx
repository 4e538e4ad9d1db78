import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { exportFile } from '../../runtime/exportFile';

const CSV_FILE = { baseName: 'Trip', extension: 'csv', mimeType: 'text/csv', content: 'name' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Save to this phone', {}, 'File saved'],
  ['Save to this phone', { cancelsSaving: true }, undefined],
  ['Save to this phone', { isDiskFull: true }, 'That didn’t work. Try again.'],
  ['Send with another app', { shareOutcome: 'unknown' }, undefined],
])('"%s" with %j ends with the toast %j', async (label, simulatorState, expected) => {
  const { runtime, simulator } = await renderApp();
  await act(() => exportFile(runtime, CSV_FILE));
  simulator.setState(simulatorState);

  await fireEvent.press(screen.getByText(label));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(runtime.feedback.toast.getValue()?.message).toBe(expected);
});
