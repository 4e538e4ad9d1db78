import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ScreenSize } from '../../core/projection/screenGeometry';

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
