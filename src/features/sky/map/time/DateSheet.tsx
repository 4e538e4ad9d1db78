import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeEpochDay, moveToEpochDay } from '../../../../core/astronomy/civilTime';
import { MS_PER_MINUTE } from '../../../../core/units/time';
import { useUnixTimeMs } from '../../../../ui/hooks/clockHooks';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../../ui/overlays/BottomSheet';
import { MoonCalendar } from '../../moon/MoonCalendar';
import type { TimeControlProps } from './TimeScale';

interface DateSheetProps extends TimeControlProps {
  readonly onDismiss: () => void;
}

/** Changes the date of `unixTimeMs` and keeps its time of day. */
export function DateSheet({
  unixTimeMs,
  observer,
  onChange,
  onDismiss,
}: DateSheetProps): ReactElement {
  const { t } = useLocalization();
  const { timeZone } = observer;
  const todayEpochDay = computeEpochDay(useUnixTimeMs(MS_PER_MINUTE), timeZone);

  function selectDay(epochDay: number | null): void {
    onChange(moveToEpochDay(unixTimeMs, epochDay ?? todayEpochDay, timeZone));
    onDismiss();
  }

  return (
    <BottomSheet title={t('skyMap.time.chooseDate')} onDismiss={onDismiss}>
      <View style={styles.calendar}>
        <MoonCalendar
          observer={observer}
          todayEpochDay={todayEpochDay}
          selectedEpochDay={computeEpochDay(unixTimeMs, timeZone)}
          onSelect={selectDay}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Six weeks fit, so that the month buttons stay in place from month to month.
  calendar: { minHeight: 416 },
});
