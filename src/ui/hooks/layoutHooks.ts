import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { ScreenSize } from '../../core/projection/screenGeometry';

const MINIMUM_REGULAR_HEIGHT = 700;
const MINIMUM_LARGE_FONT_SCALE = 1.4;
const MINIMUM_REGULAR_WINDOW_WIDTH = 360;

/** Whether a short window or large text leaves no room for an illustration and a large heading. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MINIMUM_REGULAR_HEIGHT;
}

/** Whether large text in a short window makes a fixed footer hide too much of the content. */
export function useIsCrampedLayout(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() && height < MINIMUM_REGULAR_HEIGHT;
}

/** Whether the system text size is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MINIMUM_LARGE_FONT_SCALE;
}

/** Whether a narrow phone or large text leaves little room for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MINIMUM_REGULAR_WINDOW_WIDTH;
}

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useViewSize(): [ScreenSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ScreenSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}

/** As `useViewSize`, but it ignores a loss of height at the same width, such as a toast causes. */
export function useTallestViewSize(): ReturnType<typeof useViewSize> {
  const [size, handleLayout] = useViewSize();

  function handleTallerLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width !== size?.width || height > size.height) {
      handleLayout(event);
    }
  }

  return [size, handleTallerLayout];
}
