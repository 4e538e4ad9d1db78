import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { AccessibilityInfo, Dimensions } from 'react-native';

import type { Display, ScreenReader, ScreenWakeLock } from '../../services/system/screen';
import type { Spec as AndroidSpec } from '../specs/NativeDisplayAndroid';
import type { Spec as IosSpec } from '../specs/NativeDisplayPanelIOS';

/** Every iPhone that runs iOS 16 and is not in `IPHONE_PANELS`. */
const DEFAULT_IPHONE_PX_PER_INCH = 460;
/** With Display Zoom, the height in points is rounded. */
const PANEL_HEIGHT_TOLERANCE_PX = 5;

const IPHONE_PANELS = [
  { heightPx: 1334, pxPerInch: 326 }, // 8, SE
  { heightPx: 1792, pxPerInch: 326 }, // XR, 11
  { heightPx: 1920, pxPerInch: 401 }, // 8 Plus
  { heightPx: 2340, pxPerInch: 476 }, // 12 mini, 13 mini
  { heightPx: 2436, pxPerInch: 458 }, // X, XS, 11 Pro
  { heightPx: 2688, pxPerInch: 458 }, // XS Max, 11 Pro Max
  { heightPx: 2778, pxPerInch: 458 }, // 12 Pro Max, 13 Pro Max, 14 Plus
];

/** iOS reports no physical density, so the panel's height in physical pixels identifies it. */
function computeIphonePointsPerInch(heightPt: number, nativeScale: number): number {
  const panel = IPHONE_PANELS.find(
    ({ heightPx }) => Math.abs(heightPx - heightPt * nativeScale) <= PANEL_HEIGHT_TOLERANCE_PX,
  );
  return (panel?.pxPerInch ?? DEFAULT_IPHONE_PX_PER_INCH) / nativeScale;
}

/** Each of `androidModule` and `iosModule` is absent on the other platform. */
export function createDisplay(
  dimensions: Pick<typeof Dimensions, 'get'>,
  androidModule: AndroidSpec | null | undefined,
  iosModule: IosSpec | null | undefined,
): Display {
  return {
    getMetrics: () => {
      const { width, height, scale } = dimensions.get('screen');
      return {
        widthPx: width * scale,
        heightPx: height * scale,
        pxPerDp: scale,
        reportedPxPerInch:
          androidModule?.getVerticalPxPerInch() ??
          scale * computeIphonePointsPerInch(height, iosModule?.getNativeScale() ?? scale),
      };
    },
  };
}

export function createScreenReader(
  accessibilityInfo: Pick<
    typeof AccessibilityInfo,
    'addEventListener' | 'announceForAccessibility' | 'isScreenReaderEnabled'
  >,
): ScreenReader {
  let isRunning = false;
  const setRunning = (isEnabled: boolean): void => {
    isRunning = isEnabled;
  };
  accessibilityInfo.isScreenReaderEnabled().then(setRunning, console.error);
  accessibilityInfo.addEventListener('screenReaderChanged', setRunning);
  return {
    isRunning: () => isRunning,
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
