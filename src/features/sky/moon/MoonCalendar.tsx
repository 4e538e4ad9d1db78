import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  computeEpochMonth,
  computeFirstEpochDay,
  listMoonDays,
} from '../../../core/astronomy/moonCalendar';
import { AppText } from '../../../ui/components/AppText';
import { IconButton } from '../../../ui/components/IconButton';
import { InlineButton } from '../../../ui/components/InlineButton';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { Observer } from '../../observer/model/Observer';
import { formatEpochDay } from './formatEpochDay';
import { COLUMN_WIDTH, MoonDayCell } from './MoonDayCell';

const DAYS_PER_WEEK = 7;
/** 1900-01-01. */
const MONDAY_EPOCH_DAY = -25_567;

/** In a narrow layout, a label would break the month's name. */
function TodayButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const action = { label: useLocalization().t('units.today'), onPress };
  return useIsNarrowLayout() ? (
    <IconButton icon="calendar-today" color="primary" {...action} />
  ) : (
    <InlineButton {...action} />
  );
}

interface MoonCalendarProps {
  readonly observer: Observer;
  readonly todayEpochDay: number;
  readonly selectedEpochDay: number;
  /** Null selects today. */
  readonly onSelect: (epochDay: number | null) => void;
}

export function MoonCalendar({
  observer,
  todayEpochDay,
  selectedEpochDay,
  onSelect,
}: MoonCalendarProps): ReactElement {
  const { feedback } = useRuntime();
  const { t, formatter } = useLocalization();
  const [monthOffset, setMonthOffset] = useState(
    () => computeEpochMonth(selectedEpochDay) - computeEpochMonth(todayEpochDay),
  );
  const epochMonth = computeEpochMonth(todayEpochDay) + monthOffset;
  const days = useMemo(
    () => listMoonDays(epochMonth, observer.timeZone),
    [epochMonth, observer.timeZone],
  );
  const firstEpochDay = computeFirstEpochDay(epochMonth);
  const monthName = formatMonth(monthOffset);

  function formatMonth(offset: number): string {
    const epochDay = computeFirstEpochDay(computeEpochMonth(todayEpochDay) + offset);
    return formatEpochDay(epochDay, formatter, { month: 'long', year: 'numeric' });
  }

  function showMonth(offset: number): void {
    setMonthOffset(offset);
    feedback.announceEvent(formatMonth(offset));
  }

  function showToday(): void {
    showMonth(0);
    onSelect(null);
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="titleMedium" style={styles.monthName}>
          {monthName}
        </AppText>
        {(monthOffset !== 0 || selectedEpochDay !== todayEpochDay) && (
          <TodayButton onPress={showToday} />
        )}
        <IconButton
          icon="chevron-left"
          label={t('sky.moon.previousMonth')}
          onPress={() => showMonth(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('sky.moon.nextMonth')}
          onPress={() => showMonth(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <AppText
            key={index}
            variant="labelMedium"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatEpochDay(MONDAY_EPOCH_DAY + index, formatter, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={monthName} style={styles.grid}>
        {Array.from({ length: (firstEpochDay - MONDAY_EPOCH_DAY) % DAYS_PER_WEEK }, (_, index) => (
          <View key={index} style={styles.column} />
        ))}
        {days.map((day) => (
          <MoonDayCell
            key={day.epochDay}
            day={day}
            latitudeDeg={observer.lat}
            isToday={day.epochDay === todayEpochDay}
            isSelected={day.epochDay === selectedEpochDay}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingTop: 4,
    paddingBottom: 2,
  },
  monthName: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4, paddingBottom: 8 },
  column: { width: COLUMN_WIDTH },
});
