import type { NameFrame } from '../../../core/map/selectNameSides';
import type { ScreenRectangle, ScreenSize } from '../../../core/projection/screenGeometry';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { BUTTON_PITCH, computeColumnHeight } from './CameraButtons';

const SCALE_BAR_AREA = { width: 120, height: 36 };
const ATTRIBUTION_AREA = { width: 220, height: 26 };
const COLUMN_WIDTH = SCREEN_MARGIN + BUTTON_PITCH;

interface ViewLayout {
  /** The heights in dp that a toolbar and a panel cover. */
  readonly topInset: number;
  readonly bottomInset?: number;
  /** It has only the button that expands it. */
  readonly isStatic: boolean;
  /** The height of an instrument above the scale bar. */
  readonly instrumentHeight?: number;
}

/** Where a map or grid of `size` has room for names, in dp from its centre. */
export function createNameFrame(
  { width, height }: ScreenSize,
  { topInset, bottomInset = 0, isStatic, instrumentHeight = 0 }: ViewLayout,
): NameFrame {
  const view = {
    left: -width / 2,
    top: topInset - height / 2,
    right: width / 2,
    bottom: height / 2 - bottomInset,
  };
  const { left, top, right, bottom } = view;

  function listButtonAreas(): ScreenRectangle[] {
    const column = { ...view, left: right - COLUMN_WIDTH };
    if (isStatic) {
      return [{ ...column, bottom: top + BUTTON_PITCH }];
    }
    const columnTop = bottom - SCALE_BAR_AREA.height - computeColumnHeight(2);
    const secondColumn = {
      ...view,
      left: column.left - BUTTON_PITCH,
      top: bottom - SCALE_BAR_AREA.height - BUTTON_PITCH,
    };
    return bottom - top < computeColumnHeight(1)
      ? [column, secondColumn]
      : [{ ...column, top: columnTop }];
  }

  const scaleBar = {
    ...view,
    top: bottom - SCALE_BAR_AREA.height,
    right: left + SCALE_BAR_AREA.width,
  };
  const attribution = {
    ...view,
    top: bottom - ATTRIBUTION_AREA.height,
    left: right - ATTRIBUTION_AREA.width,
  };
  const instrument = { ...view, right: left + COLUMN_WIDTH, top: scaleBar.top - instrumentHeight };
  return { view, controlAreas: [scaleBar, attribution, instrument, ...listButtonAreas()] };
}
