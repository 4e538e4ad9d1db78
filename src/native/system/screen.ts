import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { AccessibilityInfo, Dimensions } from 'react-native';

import type { Display, ScreenReader, ScreenWakeLock } from '../../services/system/screen';
import type { Spec } from '../specs/NativeDisplayAndroid';

/** iOS reports no physical density. These are the densities of most iPhones at each scale. */
function estimateIphonePxPerInch(pxPerDp: number): number {
  return pxPerDp >= 3 ? 460 : 326;
}

/** `androidModule` is absent on iOS. */
export function createDisplay(
  dimensions: Pick<typeof Dimensions, 'get'>,
  androidModule: Spec | null | undefined,
): Display {
  return {
    getMetrics: () => {
      const { width, height, scale } = dimensions.get('screen');
      return {
        widthPx: width * scale,
        heightPx: height * scale,
        pxPerDp: scale,
        reportedPxPerInch: androidModule?.getVerticalPxPerInch() ?? estimateIphonePxPerInch(scale),
      };
    },
  };
}

export function createScreenReader(
  accessibilityInfo: Pick<typeof AccessibilityInfo, 'announceForAccessibility'>,
): ScreenReader {
  return {
    announceText: (text) => accessibilityInfo.announceForAccessibility(text),
  };
}

export function createScreenWakeLock(
  library: Pick<typeof KeepAwake, 'activateKeepAwake' | 'deactivateKeepAwake'>,
): ScreenWakeLock {
  const activeLocks = new Set<symbol>();

  return {
    acquireLock: () => {
      const lock = Symbol('screen wake lock');
      activeLocks.add(lock);
      library.activateKeepAwake();
      return () => {
        activeLocks.delete(lock);
        if (activeLocks.size === 0) {
          library.deactivateKeepAwake();
        }
      };
    },
  };
}
