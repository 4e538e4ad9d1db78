import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { computeIntervalFraction } from '../../../core/astronomy/timeSearch';
import { MS_PER_DAY } from '../../../core/units/time';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { getFontFamily, TYPE_SCALE } from '../../../ui/theme/typography';
import {
  DAYS_PER_SECOND,
  FIRST_YEAR,
  LAST_YEAR,
  type Playback,
  PLAYBACK_INTERVAL,
} from './usePlayback';

const SLIDER_HEIGHT = 64;
/** Half the width of the first and last labels. */
const TRACK_INSET = 18;
const TICK_BOTTOM_Y = 32;
const LABEL_BASELINE_Y = 56;
const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
const DECADES = YEARS.filter((year) => year % 10 === 0);

interface DateSliderProps {
  readonly playback: Playback;
  /** The time that the texts show. */
  readonly displayedTimeMs: number;
}

/** A screen reader adjusts it by the distance of one second of playback. */
export function DateSlider({
  playback: { timeMs, speed, seekTime },
  displayedTimeMs,
}: DateSliderProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { colors } = useAppTheme();
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const trackWidth = width - 2 * TRACK_INSET;
  const fraction = useSharedValue(computeIntervalFraction(PLAYBACK_INTERVAL, timeMs.getValue()));
  useLiveListener(timeMs, (unixTimeMs) =>
    fraction.set(computeIntervalFraction(PLAYBACK_INTERVAL, unixTimeMs)),
  );
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 0.5) * trackWidth }],
  }));

  function handleTouch({ x }: { x: number }): void {
    const { startTimeMs, endTimeMs } = PLAYBACK_INTERVAL;
    seekTime(startTimeMs + ((x - TRACK_INSET) / trackWidth) * (endTimeMs - startTimeMs));
  }
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: handleTouch,
    onUpdate: handleTouch,
  });

  const computeX = (year: number): number =>
    TRACK_INSET + trackWidth * computeIntervalFraction(PLAYBACK_INTERVAL, Date.UTC(year, 0));
  const createTicks = (years: number[], length: number): string =>
    years.map((year) => `M${computeX(year)} ${TICK_BOTTOM_Y}v${-length}`).join('');

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('sky.orbits.date')}
        aria-valuemin={FIRST_YEAR}
        aria-valuemax={LAST_YEAR}
        aria-valuenow={new Date(displayedTimeMs).getUTCFullYear()}
        aria-valuetext={formatter.formatDate(displayedTimeMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTime(
            timeMs.getValue() +
              (nativeEvent.actionName === 'increment' ? 1 : -1) *
                DAYS_PER_SECOND[speed] *
                MS_PER_DAY,
          )
        }
        style={styles.slider}
      >
        <Svg width={width} height={SLIDER_HEIGHT}>
          <Path d={createTicks(YEARS, 9)} stroke={colors.outline} />
          <Path d={createTicks(DECADES, 16)} stroke={colors.onSurface} strokeWidth={1.25} />
          {DECADES.map((year) => (
            <SvgText
              key={year}
              x={computeX(year)}
              y={LABEL_BASELINE_Y}
              textAnchor="middle"
              fontFamily={getFontFamily('latin', 400)}
              fontSize={TYPE_SCALE.labelMedium.fontSize}
              fill={colors.onSurfaceVariant}
            >
              {year}
            </SvgText>
          ))}
        </Svg>
        <Animated.View style={[styles.marker, { backgroundColor: colors.primary }, markerStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { alignItems: 'center' },
  marker: { position: 'absolute', top: 4, width: 4, height: 34, borderRadius: 2 },
});
