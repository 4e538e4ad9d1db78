import { type ReactElement, useId } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { normalizeSignedDegrees } from '../../core/math/angles';
import { computeFaceRadius, type DialPartProps } from '../../ui/instruments/dial/dialGeometry';
import { DialDrawing } from '../../ui/instruments/dial/DialLayer';
import { computePolarPoint } from '../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../ui/theme/AppTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TurnSectorProps extends DialPartProps {
  readonly turnDeg: SharedValue<number>;
}

/** The part of the dial's face between the index and the Qibla. */
export function TurnSector({ radius, turnDeg }: TurnSectorProps): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const faceRadius = computeFaceRadius(radius);
  // The angle is rounded, so that the paths are rebuilt only once per degree.
  const arcPath = useDerivedValue(() => {
    const angleDeg = Math.trunc(normalizeSignedDegrees(turnDeg.get()));
    const { x, y } = computePolarPoint(angleDeg, faceRadius);
    const sweepFlag = angleDeg > 0 ? 1 : 0;
    return `M0 ${-faceRadius}A${faceRadius} ${faceRadius} 0 0 ${sweepFlag} ${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  const arcProps = useAnimatedProps(() => ({ d: arcPath.get() }));
  const sectorProps = useAnimatedProps(() => ({ d: `${arcPath.get()}L0 0Z` }));
  return (
    <DialDrawing radius={radius}>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={faceRadius} gradientUnits="userSpaceOnUse">
          <Stop offset={0.2} stopColor={colors.primary} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.22} />
        </RadialGradient>
      </Defs>
      <AnimatedPath animatedProps={sectorProps} fill={`url(#${gradientId})`} />
      <AnimatedPath
        animatedProps={arcProps}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </DialDrawing>
  );
}
