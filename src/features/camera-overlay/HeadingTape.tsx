import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { normalizeDegrees } from '../../core/math/angles';
import {
  type CompassObservable,
  selectHeadingDeg,
} from '../../runtime/orientation/observeCompassState';
import { AppText } from '../../ui/components/AppText';
import { useAnimatedAngle } from '../../ui/hooks/useAnimatedAngle';
import { useLiveListener } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useSettings } from '../../ui/hooks/useSettings';
import { computeScaleLabelOpacity } from '../../ui/orientation/computeScaleLabelOpacity';
import { useAppTheme } from '../../ui/theme/AppTheme';

const DP_PER_DEGREE = 8;
const LABEL_STEP_DEG = 10;
/** The labels continue this far past north on both sides, which covers a tape of 800 dp. */
const OVERLAP_DEG = 50;
const LABEL_ANGLES_DEG = Array.from(
  { length: (360 + 2 * OVERLAP_DEG) / LABEL_STEP_DEG + 1 },
  (_, index) => index * LABEL_STEP_DEG - OVERLAP_DEG,
);
const MAJOR_TICK_LENGTH = 12;
const MINOR_TICK_LENGTH = 6;

function createTapePath(halfSpanDeg: number, stepDeg: number, length: number): string {
  return Array.from(
    { length: (2 * halfSpanDeg) / stepDeg + 1 },
    (_, index) => `M${index * stepDeg * DP_PER_DEGREE} 0v${length}`,
  ).join('');
}

interface TapeLabelProps {
  /** Outside [0, 360) where the tape continues past north. */
  readonly angleDeg: number;
  readonly headingDeg: SharedValue<number>;
  readonly tapeWidth: number;
}

function TapeLabel({ angleDeg, headingDeg, tapeWidth }: TapeLabelProps): ReactElement {
  const { formatter } = useLocalization();
  const fadeStyle = useAnimatedStyle(() => {
    const offset = DP_PER_DEGREE * (angleDeg - normalizeDegrees(headingDeg.get()));
    return { opacity: computeScaleLabelOpacity(offset, tapeWidth) };
  });
  const transform = [{ translateX: angleDeg * DP_PER_DEGREE }];
  return (
    <Animated.View style={[styles.label, { transform }, fadeStyle]}>
      {angleDeg % 90 === 0 ? (
        <AppText variant="titleMedium" weight={600} allowFontScaling={false}>
          {formatter.formatBearing(normalizeDegrees(angleDeg)).unit}
        </AppText>
      ) : (
        <AppText variant="labelMedium" weight={400} script="latin" allowFontScaling={false}>
          {normalizeDegrees(angleDeg)}
        </AppText>
      )}
    </Animated.View>
  );
}

/** A compass scale that slides under a fixed index. The header speaks its value. */
export const HeadingTape = memo(function HeadingTape({
  compass,
}: {
  readonly compass: CompassObservable;
}): ReactElement {
  const { colors } = useAppTheme();
  const { northRef } = useSettings();
  const { width } = useWindowDimensions();
  const [headingDeg, setHeading] = useAnimatedAngle();
  useLiveListener(compass, (state) => {
    if (state !== null) {
      setHeading(selectHeadingDeg(state, northRef));
    }
  });
  // The ticks repeat, so a strip that is one period wider than the screen on each side suffices.
  const halfSpanDeg =
    LABEL_STEP_DEG * (Math.ceil(width / (2 * DP_PER_DEGREE * LABEL_STEP_DEG)) + 1);
  const tickStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -DP_PER_DEGREE * (headingDeg.get() % LABEL_STEP_DEG) }],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -DP_PER_DEGREE * normalizeDegrees(headingDeg.get()) }],
  }));
  return (
    <View aria-hidden style={styles.tape}>
      <Animated.View style={[styles.ticks, tickStyle]}>
        <Svg width={2 * halfSpanDeg * DP_PER_DEGREE} height={MAJOR_TICK_LENGTH}>
          <Path
            d={createTapePath(halfSpanDeg, 1, MINOR_TICK_LENGTH)}
            stroke={colors.onSurfaceVariant}
          />
          <Path
            d={createTapePath(halfSpanDeg, 5, MAJOR_TICK_LENGTH)}
            stroke={colors.onSurface}
            strokeWidth={1.25}
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.labels, labelStyle]}>
        {LABEL_ANGLES_DEG.map((angleDeg) => (
          <TapeLabel key={angleDeg} angleDeg={angleDeg} headingDeg={headingDeg} tapeWidth={width} />
        ))}
      </Animated.View>
      <View style={[styles.index, { backgroundColor: colors.primary }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tape: { height: 52, alignItems: 'center', overflow: 'hidden' },
  ticks: { position: 'absolute', top: 10 },
  labels: {
    position: 'absolute',
    top: 24,
    width: '100%',
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { position: 'absolute' },
  index: { width: 3, height: 24, borderRadius: 1.5 },
});
