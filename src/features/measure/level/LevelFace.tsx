import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Observable } from '../../../core/state/Observable';
import {
  createCenteredViewBox,
  createTickPath,
  listTickAngles,
} from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { LevelReading } from '../model/observeLevel';

const TICK_SERIES = [
  { anglesDeg: listTickAngles(2, 30), length: 5, width: 1, color: 'outline' },
  { anglesDeg: listTickAngles(30, 90), length: 11, width: 1.25, color: 'onSurfaceVariant' },
  { anglesDeg: listTickAngles(90), length: 16, width: 2, color: 'onSurface' },
] as const;

export interface InstrumentProps {
  readonly size: number;
  readonly isLevel: boolean;
  readonly source: Observable<LevelReading | null>;
}

export function computeFaceRadius(size: number): number {
  return 0.41 * size;
}

/** The bezel and cross hairs of both instruments. `children` are SVG elements around (0, 0). */
export function LevelFace({
  size,
  isLevel,
  children,
}: PropsWithChildren<Omit<InstrumentProps, 'source'>>): ReactElement {
  const { colors } = useAppTheme();
  const bezelRadius = size / 2 - 1;
  const faceRadius = computeFaceRadius(size);
  return (
    <Svg viewBox={createCenteredViewBox(size)} style={StyleSheet.absoluteFill}>
      <Circle r={bezelRadius} fill={colors.surface} stroke={colors.outlineVariant} />
      {TICK_SERIES.map(({ anglesDeg, length, width, color }) => (
        <Path
          key={length}
          d={createTickPath(anglesDeg, bezelRadius - 5, length)}
          stroke={colors[color]}
          strokeWidth={width}
        />
      ))}
      <Circle
        r={faceRadius}
        fill={isLevel ? colors.primaryContainer : colors.background}
        stroke={isLevel ? colors.primary : colors.outlineVariant}
      />
      <Path
        d={createTickPath(listTickAngles(90), faceRadius, faceRadius)}
        stroke={colors.outlineVariant}
      />
      {children}
    </Svg>
  );
}
