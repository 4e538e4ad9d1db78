import { type ReactElement, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { computeDayInterval, computeEpochDay } from '../../../../core/astronomy/civilTime';
import { MS_PER_HOUR, MS_PER_MINUTE, roundTime } from '../../../../core/units/time';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { computeScaleLabelOpacity } from '../../../../ui/orientation/computeScaleLabelOpacity';
import { useAppTheme } from '../../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../../../ui/theme/metrics';
import { getFontFamily, TYPE_SCALE } from '../../../../ui/theme/typography';
import type { Observer } from '../../../observer/model/Observer';
import { useSkyFormatter } from '../../useSkyFormatter';

const DP_PER_HOUR = 64;
const HOUR_TICK_PATH = 'M0 6v14';
const QUARTER_TICK_PATH = [1, 2, 3].map((index) => `M${(index * DP_PER_HOUR) / 4} 13v7`).join('');
const LABEL_BASELINE_Y = 37;

export interface TimeControlProps {
  readonly unixTimeMs: number;
  readonly observer: Observer;
  readonly onChange: (unixTimeMs: number) => void;
}

/** An endless scale of hours that slides under a fixed index. A screen reader steps by an hour. */
export function TimeScale({ unixTimeMs, observer, onChange }: TimeControlProps): ReactElement {
  const { t } = useLocalization();
  const { colors, script } = useAppTheme();
  const { formatDayAndTime, formatTime } = useSkyFormatter(observer);
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const dragStartTimeRef = useRef(unixTimeMs);

  function handleDragStart(): void {
    dragStartTimeRef.current = unixTimeMs;
  }
  function handleDrag({ translationX }: { translationX: number }): void {
    const draggedTimeMs = dragStartTimeRef.current - (translationX / DP_PER_HOUR) * MS_PER_HOUR;
    onChange(roundTime(draggedTimeMs, MS_PER_MINUTE));
  }
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: handleDragStart,
    onUpdate: handleDrag,
  });

  // Hours count from local midnight, because a UTC offset need not be a whole number of hours.
  const day = computeDayInterval(computeEpochDay(unixTimeMs, observer.timeZone), observer.timeZone);
  const hourOfDay = (unixTimeMs - day.startTimeMs) / MS_PER_HOUR;
  const firstHour = Math.floor(hourOfDay - width / (2 * DP_PER_HOUR));
  const hours = Array.from(
    { length: Math.ceil(width / DP_PER_HOUR) + 1 },
    (_, index) => firstHour + index,
  );

  function renderHour(hour: number): ReactElement {
    const offset = (hour - hourOfDay) * DP_PER_HOUR;
    return (
      <G key={hour} transform={`translate(${width / 2 + offset} 0)`}>
        <Path d={HOUR_TICK_PATH} stroke={colors.onSurface} strokeWidth={1.25} />
        <Path d={QUARTER_TICK_PATH} stroke={colors.outline} />
        <SvgText
          y={LABEL_BASELINE_Y}
          textAnchor="middle"
          fontFamily={getFontFamily(script, 400)}
          fontSize={TYPE_SCALE.labelMedium.fontSize}
          fill={colors.onSurfaceVariant}
          opacity={computeScaleLabelOpacity(offset, width)}
        >
          {formatTime(day.startTimeMs + hour * MS_PER_HOUR)}
        </SvgText>
      </G>
    );
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('skyMap.time.scale')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil((day.endTimeMs - day.startTimeMs) / MS_PER_HOUR)}
        aria-valuenow={Math.floor(hourOfDay)}
        aria-valuetext={formatDayAndTime(unixTimeMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(unixTimeMs + (nativeEvent.actionName === 'increment' ? 1 : -1) * MS_PER_HOUR)
        }
      >
        <Svg width={width} height={MINIMUM_TOUCH_SIZE}>
          {hours.map(renderHour)}
          <Path
            d={`M${width / 2} 2v20`}
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
