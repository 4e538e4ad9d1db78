import type { Dimensions } from 'react-native';

import type { Display } from '../../services/system/screen';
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
