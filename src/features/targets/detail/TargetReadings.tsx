import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWithinPositionError } from '../../../core/compass/selectCompassItems';
import { computeInitialBearingDeg } from '../../../core/geodesy/bearing';
import { computeDistanceM } from '../../../core/geodesy/distance';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { Position } from '../../../runtime/position/PositionState';
import type { Target } from '../../../store/targets';
import { Reading } from '../../../ui/components/Reading';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';

interface TargetReadingsProps {
  readonly target: Target;
  readonly position: Position | null;
  readonly isStale: boolean;
}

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

export function TargetReadings({ target, position, isStale }: TargetReadingsProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const formatBearing = useBearingFormat();
  const color = isStale ? 'onSurfaceVariant' : 'onSurface';
  const altitudeM = position?.altitudeM ?? null;
  const hasBearing = position !== null && !isWithinPositionError(position, target);
  return (
    <View style={styles.row}>
      <Reading
        size="medium"
        color={color}
        label={t('targets.detail.distance')}
        quantity={position && formatter.formatDistance(computeDistanceM(position, target))}
      />
      <Reading
        size="medium"
        color={color}
        label={t('targets.detail.direction')}
        quantity={hasBearing ? formatBearing(computeInitialBearingDeg(position, target)) : null}
      />
      <Reading
        size="medium"
        color={color}
        label={t('targets.detail.height')}
        quantity={
          target.alt === null || altitudeM === null
            ? null
            : formatHeightDifference(target.alt - altitudeM, localization)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 12,
    paddingStart: 8,
    paddingEnd: 24,
    paddingVertical: 4,
  },
});
