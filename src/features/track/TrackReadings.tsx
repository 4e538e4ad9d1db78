import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import { Reading } from '../../ui/components/Reading';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { describeFloorChange } from './describeFloorChange';

/** Three large values fit one row if they have this many characters together. */
const MAXIMUM_LARGE_CHARACTER_COUNT = 9;

interface LabelledReading {
  readonly label: string;
  readonly quantity: Omit<Quantity, 'text'>;
}

/** A null value is omitted. */
interface TrackReadingsProps {
  readonly distanceM: number;
  readonly stepCount: number | null;
  readonly floorChange?: number | null;
  readonly durationMs?: number | null;
}

export function TrackReadings({
  distanceM,
  stepCount,
  floorChange = null,
  durationMs = null,
}: TrackReadingsProps): ReactElement {
  const localization = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const { t, formatter } = localization;
  const readings: LabelledReading[] = [
    { label: t('track.readings.distance'), quantity: formatter.formatDistance(distanceM) },
  ];
  if (stepCount !== null) {
    const value = formatter.formatNumber(stepCount);
    readings.push({
      label: t('track.readings.steps'),
      quantity: { value, unit: '', spokenText: value },
    });
  }
  if (floorChange !== null) {
    readings.push({
      label: t('track.readings.floors'),
      quantity: describeFloorChange(floorChange, localization),
    });
  }
  if (durationMs !== null) {
    readings.push({
      label: t('track.readings.duration'),
      quantity: formatter.formatDuration(durationMs),
    });
  }
  const characterCount = readings.map(({ quantity }) => quantity.value).join('').length;
  const isLarge = !isNarrow && characterCount <= MAXIMUM_LARGE_CHARACTER_COUNT;
  return (
    <View style={styles.row}>
      {readings.map((reading) => (
        <View key={reading.label} style={styles.cell}>
          <Reading {...reading} size={isLarge ? 'large' : 'medium'} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingStart: 8, columnGap: 12 },
  cell: { flexGrow: 1 },
});
