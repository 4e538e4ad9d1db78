import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import { Reading } from '../../../ui/components/Reading';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { ActiveTrack } from '../model/ActiveTrack';
import { describeFloorChange } from '../model/describeFloorChange';
import { isHike } from '../model/hike';
import { useIndoorFloorCount, useRecordedAscentM } from './liveHeights';

/** Three large values fit one row if they have this many characters together. */
const MAXIMUM_LARGE_CHARACTER_COUNT = 9;

interface LabelledReading {
  readonly label: string;
  readonly quantity: Omit<Quantity, 'text'> | null;
}

/** Distance, steps, and the height: in floors indoors, and as the ascent outdoors or on a hike. */
export function LiveReadings({ track }: { readonly track: ActiveTrack }): ReactElement {
  const localization = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const floorCount = useIndoorFloorCount(track);
  const ascentM = useRecordedAscentM(track);
  const { t, formatter } = localization;
  const { distance, steps, hasCoordinates, isHiking } = useLiveReading(
    track.status,
    ({ state }) => ({
      distance: formatter.formatDistance(state.distanceM),
      steps: formatter.formatNumber(state.stepCount),
      hasCoordinates: state.origin !== null,
      isHiking: isHike(track.getMetadata(), state.distanceM),
    }),
  );
  const readings: LabelledReading[] = [
    { label: t('track.readings.distance'), quantity: distance },
    { label: t('track.readings.steps'), quantity: { value: steps, unit: '', spokenText: steps } },
  ];
  if (floorCount !== null && !isHiking) {
    const quantity = describeFloorChange(floorCount, localization);
    readings.push({ label: t('track.readings.floors'), quantity });
  } else if (hasCoordinates) {
    const quantity = ascentM === null ? null : formatter.formatLength(ascentM);
    readings.push({ label: t('track.hike.ascent'), quantity });
  }
  const characterCount = readings.map(({ quantity }) => quantity?.value).join('').length;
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
