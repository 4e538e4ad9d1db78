import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../components/Icon';
import type { ColorToken } from '../theme/colors';

interface BearingArrowProps {
  readonly trueBearingDeg: number;
  /** From `useAnimatedTrueHeading`, which a list calls once for all of its rows. */
  readonly trueHeadingDeg: SharedValue<number>;
  readonly color?: ColorToken;
}

/** The small arrow in a list row that points to a place as the phone turns. */
export function BearingArrow({
  trueBearingDeg,
  trueHeadingDeg,
  color,
}: BearingArrowProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${trueBearingDeg - trueHeadingDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Icon name="navigation" size={20} color={color} />
    </Animated.View>
  );
}
