import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { RadarPoint } from './radarLayout';

/** The distances in dp from a pin's centre at which a label touches the pin or its name. */
const NAMED_PIN_DISTANCES = { beside: 40, above: 25, below: 41 };
const UNNAMED_PIN_DISTANCES = { beside: 30, above: 21, below: 21 };
const FADE_DISTANCE = 4;

interface RingLabelProps {
  readonly distanceM: number;
  /** Below the centre of the radar. */
  readonly offsetY: number;
  readonly pinPoints: readonly RadarPoint[];
  readonly arePinsNamed: boolean;
  readonly trueHeadingDeg: SharedValue<number>;
}

/** The distance of one ring. It fades out as a pin approaches. */
export function RingLabel({
  distanceM,
  offsetY,
  pinPoints,
  arePinsNamed,
  trueHeadingDeg,
}: RingLabelProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatter } = useLocalization();
  const contactDistances = arePinsNamed ? NAMED_PIN_DISTANCES : UNNAMED_PIN_DISTANCES;
  const fadeStyle = useAnimatedStyle(() => {
    let minimumGap = FADE_DISTANCE;
    for (const { trueBearingDeg, radius } of pinPoints) {
      const { x, y } = computePolarPoint(trueBearingDeg - trueHeadingDeg.get(), radius);
      const gap = Math.max(
        0,
        Math.abs(x) - contactDistances.beside,
        y - offsetY - contactDistances.above,
        offsetY - y - contactDistances.below,
      );
      minimumGap = Math.min(minimumGap, gap);
    }
    return { opacity: minimumGap / FADE_DISTANCE };
  });
  return (
    <Animated.View
      style={[
        styles.label,
        { backgroundColor: colors.background, transform: [{ translateY: offsetY }] },
        fadeStyle,
      ]}
    >
      <AppText color="onSurfaceVariant" allowFontScaling={false} style={styles.text}>
        {formatter.formatDistance(distanceM).text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', paddingHorizontal: 3, borderRadius: 7 },
  text: { fontSize: 11, lineHeight: 15 },
});
