import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToSeaLevelAltitudeM } from '../../../core/geodesy/geoid';
import type { AveragedPoint } from '../../../core/gnss/averaging/PointAverager';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import { ListGroup } from '../../../ui/components/ListGroup';
import { Reading } from '../../../ui/components/Reading';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { formatPreciseAccuracy } from '../model/formatPreciseAccuracy';
import { formatPreciseCoordinates } from '../status/PreciseCoordinates';

export function PointSummary({ point }: { readonly point: AveragedPoint | null }): ReactElement {
  const { t, formatter } = useLocalization();
  const altitudeM =
    point && convertToSeaLevelAltitudeM(point.position, point.position.ellipsoidHeightM);
  const digitCount = point?.fixType === 'fixed' ? 2 : 1;

  function formatLength(lengthM: number | null, fractionDigitCount: number): Quantity | null {
    return lengthM === null ? null : formatter.formatLength(lengthM, { fractionDigitCount });
  }

  return (
    <>
      <View style={styles.accuracy}>
        <Reading
          size="hero"
          align="center"
          label={t('gnss.accuracy')}
          quantity={point && formatPreciseAccuracy(point.accuracyM, formatter)}
        />
      </View>
      <ListGroup>
        <ReadingRow
          label={t('gnss.point.position')}
          value={point && formatPreciseCoordinates(point, formatter)}
          script="latin"
        />
        <ReadingRow label={t('gnss.point.altitude')} value={formatLength(altitudeM, digitCount)} />
        <ReadingRow
          label={t('gnss.point.fixType')}
          value={t(`gnss.fix.${point?.fixType ?? 'none'}`)}
        />
        <ReadingRow
          label={t('gnss.point.samples')}
          value={formatter.formatNumber(point?.sampleCount ?? 0)}
        />
        <ReadingRow
          label={t('gnss.point.scatter')}
          value={formatLength(point?.scatterM ?? null, digitCount + 1)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  accuracy: { flexGrow: 1, justifyContent: 'center', paddingVertical: 8 },
});
