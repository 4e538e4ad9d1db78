import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { RadarPoint } from './radarLayout';

/** The distances in dp from a pin's centre at which a label touches the pin or its name. */
const CONTACT_DISTANCES = { beside: 40, above: 25, below: 41 };
const FADE_DISTANCE = 4;

interface RingLabelProps {
  readonly distanceM: number;
  /** Below the centre of the radar. */
  readonly offsetY: number;
  readonly pinPoints: readonly RadarPoint[];
  readonly trueHeadingDeg: SharedValue<number>;
}

/** The distance of one ring. It fades out as a pin approaches. */
export function RingLabel({
  distanceM,
  offsetY,
  pinPoints,
  trueHeadingDeg,
}: RingLabelProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatter } = useLocalization();
  const fadeStyle = useAnimatedStyle(() => {
    let minimumGap = FADE_DISTANCE;
    for (const { trueBearingDeg, radius } of pinPoints) {
      const { x, y } = computePolarPoint(trueBearingDeg - trueHeadingDeg.get(), radius);
      const gap = Math.max(
        0,
        Math.abs(x) - CONTACT_DISTANCES.beside,
        y - offsetY - CONTACT_DISTANCES.above,
        offsetY - y - CONTACT_DISTANCES.below,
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
