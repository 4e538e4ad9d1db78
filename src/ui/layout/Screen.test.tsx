import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from './Screen';

/** The scroll view is scrolled by 100 and ends at y = 400. Returns its `scrollTo`. */
async function showKeyboard({ inputBottom, containsInput = true }) {
  const scrollTo = jest.fn();
  const { result } = await renderHook(useScrollToFocusedInput);
  result.current.current = {
    scrollTo,
    scrollTop: 100,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls a covered input and its error line above the keyboard', async () => {
  expect(await showKeyboard({ inputBottom: 600 })).toHaveBeenCalledWith({ y: 340, animated: true });
});

test('does not scroll for a visible input', async () => {
  expect(await showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

test('does not scroll for an input of another screen', async () => {
  expect(await showKeyboard({ inputBottom: 600, containsInput: false })).not.toHaveBeenCalled();
});
