import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../ui/components/AppText';
import { Card } from '../../../../ui/components/Card';
import { Icon } from '../../../../ui/components/Icon';
import { IconButton } from '../../../../ui/components/IconButton';
import { InlineButton } from '../../../../ui/components/InlineButton';
import { Touchable } from '../../../../ui/components/Touchable';
import { useIsNarrowLayout } from '../../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../../ui/theme/metrics';
import { useSkyFormatter } from '../../useSkyFormatter';
import { DateSheet } from './DateSheet';
import { type TimeControlProps, TimeScale } from './TimeScale';

/** Keeps the date on one line, so that the bar does not cover the centre of the map. */
const MAXIMUM_DATE_FONT_SCALE = 1.5;

interface TimeBarProps extends TimeControlProps {
  /** Returns the map to the present. */
  readonly onReset: () => void;
}

/** Shows and changes the map's time while that is not the present. */
export function TimeBar({ onReset, ...controlProps }: TimeBarProps): ReactElement {
  const { unixTimeMs, observer } = controlProps;
  const { t } = useLocalization();
  const { formatDate, formatTime } = useSkyFormatter(observer);
  const isNarrow = useIsNarrowLayout();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const resetAction = { label: t('skyMap.time.reset'), onPress: onReset };
  return (
    <Card fill="surfaceVariant" style={styles.bar}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('skyMap.time.chooseDate')}
          onPress={() => setIsChoosingDate(true)}
          style={styles.dateButton}
        >
          <AppText
            variant="titleMedium"
            maxFontSizeMultiplier={MAXIMUM_DATE_FONT_SCALE}
            style={styles.date}
          >
            {t('units.dayAndTime', {
              day: formatDate(unixTimeMs, { day: 'numeric', month: 'short', year: 'numeric' }),
              time: formatTime(unixTimeMs),
            })}
          </AppText>
          <Icon name="chevron-down" size={20} color="onSurfaceVariant" />
        </Touchable>
        {isNarrow ? (
          <IconButton icon="close" {...resetAction} />
        ) : (
          <InlineButton {...resetAction} />
        )}
      </View>
      <TimeScale {...controlProps} />
      {isChoosingDate && <DateSheet {...controlProps} onDismiss={() => setIsChoosingDate(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.banner },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 6 },
  dateButton: {
    flexShrink: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingStart: 10,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  date: { flexShrink: 1 },
});
