import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useAppTheme } from '../../theme/AppTheme';
import { createTickPath, listTickAngles } from '../polarGeometry';
import type { DialPartProps } from './dialGeometry';
import { DialDrawing } from './DialLayer';

const TICK_SERIES = [
  { anglesDeg: listTickAngles(2, 10), length: 6, width: 1, color: 'outline' },
  { anglesDeg: listTickAngles(10, 30), length: 10, width: 1.25, color: 'onSurfaceVariant' },
  { anglesDeg: listTickAngles(30), length: 14, width: 2, color: 'onSurface' },
] as const;

interface DialTicksProps extends DialPartProps {
  /** For a dial that has no heading. */
  readonly isDimmed?: boolean;
}

export const DialTicks = memo(function DialTicks({
  radius,
  isDimmed = false,
}: DialTicksProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <DialDrawing radius={radius}>
      {TICK_SERIES.map(({ anglesDeg, length, width, color }) => (
        <Path
          key={length}
          d={createTickPath(anglesDeg, radius - 2, length)}
          stroke={colors[isDimmed ? 'outlineVariant' : color]}
          strokeWidth={width}
        />
      ))}
    </DialDrawing>
  );
});
