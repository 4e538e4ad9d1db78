import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import { Reading } from '../../../ui/components/Reading';
import { getLegColor } from '../../../ui/guidance/Guidance';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';

function formatHeightDifference(differenceM: number, { t, formatter }: Localization): Quantity {
  const length = formatter.formatLength(Math.abs(differenceM));
  if (length.value === formatter.formatNumber(0)) {
    return length;
  }
  const key = differenceM > 0 ? 'targets.detail.higher' : 'targets.detail.lower';
  return {
    ...length,
    unit: t(key, { length: length.unit }),
    spokenText: t(key, { length: length.spokenText }),
  };
}

export function TargetReadings({ leg }: { readonly leg: Leg | null }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const formatBearing = useBearingFormat();
  const heightDifferenceM = leg?.heightDifferenceM ?? null;
  const distance = leg && formatLegDistance(leg, localization);
  const bearing =
    leg === null || leg.bearingCertainty === 'unknown' ? null : formatBearing(leg.trueBearingDeg);
  const height =
    heightDifferenceM === null ? null : formatHeightDifference(heightDifferenceM, localization);
  const readingProps = { size: 'medium', color: getLegColor(leg) } as const;
  return (
    <View style={[styles.row, height === null && styles.pair]}>
      <Reading {...readingProps} label={t('targets.detail.distance')} quantity={distance} />
      <Reading {...readingProps} label={t('targets.detail.direction')} quantity={bearing} />
      {height && <Reading {...readingProps} label={t('targets.detail.height')} quantity={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 12,
    paddingStart: 8,
    paddingEnd: 24,
    paddingVertical: 4,
  },
  pair: { justifyContent: 'flex-start', columnGap: 48 },
});
