import { fireEvent } from '@testing-library/react-native';

/** Presses `element` twice with the coordinates of a finger, which `fireEvent.press` lacks. */
export async function doubleTapElement(element) {
  await fireEvent.press(element, { nativeEvent: { pageX: 200, pageY: 700 } });
  await fireEvent.press(element, { nativeEvent: { pageX: 206, pageY: 692 } });
}
