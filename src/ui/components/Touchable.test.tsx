import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, DoubleTapGuard } from './DoubleTapGuard';
import { Touchable } from './Touchable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the `onPress` mock. */
async function renderTouchable(props = {}) {
  const onPress = jest.fn();
  await render(
    <Touchable {...props} onPress={onPress}>
      <Text>Save</Text>
    </Touchable>,
    { wrapper: DoubleTapGuard },
  );
  return onPress;
}

const tapPosition = (pageX, pageY) =>
  fireEvent.press(screen.getByText('Save'), { nativeEvent: { pageX, pageY } });

test('a double tap is one press', async () => {
  const onPress = await renderTouchable();

  await tapPosition(100, 700);
  await tapPosition(112, 690);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a quick tap at another position is a press', async () => {
  const onPress = await renderTouchable();

  await tapPosition(100, 700);
  await tapPosition(148, 700);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap after the interval is a press', async () => {
  const onPress = await renderTouchable();

  await tapPosition(100, 700);
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  await tapPosition(100, 700);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([{ isRepeatable: true }, { role: 'switch' }])(
  'each tap counts with %j',
  async (props) => {
    const onPress = await renderTouchable(props);

    await tapPosition(100, 700);
    await tapPosition(100, 700);

    expect(onPress).toHaveBeenCalledTimes(2);
  },
);

test('each press without coordinates counts', async () => {
  const onPress = await renderTouchable();

  await tapPosition(0, 0);
  await tapPosition(0, 0);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['tab', 'menuitem'])('a %s has the button trait on iOS', async (role) => {
  await renderTouchable({ role });

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
