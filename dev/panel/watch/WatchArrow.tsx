import type { ReactElement } from 'react';

import { ARROW_PATH, ARROW_VIEW_BOX, LEFT_HALF_PATH } from '../../../src/ui/guidance/arrowGeometry';

export function WatchArrow({ turnDeg, size }: { turnDeg: number; size: number }): ReactElement {
  return (
    <svg
      aria-hidden
      className="watch-arrow"
      width={size}
      height={size}
      viewBox={ARROW_VIEW_BOX}
      style={{ rotate: `${turnDeg}deg` }}
    >
      <path d={ARROW_PATH} opacity={0.8} />
      <path d={LEFT_HALF_PATH} />
    </svg>
  );
}
