import type { PointerEvent, ReactElement } from 'react';

import { normalizeDegrees, toDegrees } from '../../../src/core/math/angles';
import type { Attitude } from '../../simulator/state/motionState';

interface HeadingDialProps {
  readonly attitude: Attitude;
  readonly onChange: (trueHeadingDeg: number) => void;
}

/** The phone from above, with north up. The Heading slider is its keyboard equivalent. */
export function HeadingDial({ attitude, onChange }: HeadingDialProps): ReactElement {
  function turnToPointer({
    buttons,
    clientX,
    clientY,
    currentTarget,
    pointerId,
  }: PointerEvent): void {
    if (buttons === 0) {
      return;
    }
    currentTarget.setPointerCapture(pointerId);
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const angleRad = Math.atan2(clientX - left - width / 2, top + height / 2 - clientY);
    onChange(normalizeDegrees(Math.round(toDegrees(angleRad))));
  }

  const { trueHeadingDeg, pitchDeg, rollDeg } = attitude;
  return (
    <div
      className="heading-dial"
      aria-hidden
      onPointerDown={turnToPointer}
      onPointerMove={turnToPointer}
    >
      <div className="heading-pointer" style={{ rotate: `${trueHeadingDeg}deg` }}>
        <div style={{ transform: `rotateX(${-pitchDeg}deg) rotateY(${rollDeg}deg)` }} />
      </div>
    </div>
  );
}
