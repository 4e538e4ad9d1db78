import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollViewInstance, TextInput } from 'react-native';

import { openOverlayCount } from '../overlays/overlayState';

/** Room for the frame of a field and one line of error text. */
const INPUT_BOTTOM_MARGIN = 40;

/**
 * Returns the ref for a `ScrollView` that the keyboard shortens. iOS does not itself scroll a
 * focused multiline input into the remaining space.
 */
export function useScrollToFocusedInput(): RefObject<ScrollViewInstance | null> {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      // The input of a dialog can be a descendant of the scroll view, but does not move with it.
      if (!input || !scrollView?.contains(input) || openOverlayCount.getValue() > 0) {
        return;
      }
      const requiredBottom = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN;
      const hiddenHeight = requiredBottom - scrollView.getBoundingClientRect().bottom;
      if (hiddenHeight > 0) {
        scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
      }
    });
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
