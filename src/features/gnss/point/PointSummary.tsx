import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToSeaLevelAltitudeM } from '../../../core/geodesy/geoid';
import type { AveragedPoint } from '../../../core/gnss/averaging/PointAverager';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { Reading, UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { formatPreciseAccuracy } from '../model/formatPreciseAccuracy';
import { PreciseCoordinates } from '../status/PreciseCoordinates';

export function PointSummary({ point }: { readonly point: AveragedPoint | null }): ReactElement {
  const { t, formatter } = useLocalization();
  const altitudeM =
    point && convertToSeaLevelAltitudeM(point.position, point.position.ellipsoidHeightM);
  const digitCount = point?.fixType === 'fixed' ? 2 : 1;

  function formatLength(lengthM: number | null, fractionDigitCount: number): string {
    return lengthM === null
      ? UNKNOWN_VALUE
      : formatter.formatLength(lengthM, { fractionDigitCount }).text;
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
        <ListRow
          accessible
          icon="crosshairs-gps"
          title={t('gnss.point.position')}
          value={point ? undefined : UNKNOWN_VALUE}
          stacksTrailing
          trailing={
            point && <PreciseCoordinates position={point.position} accuracyM={point.accuracyM} />
          }
        />
        <ListRow
          accessible
          icon="image-filter-hdr"
          title={t('gnss.point.altitude')}
          value={formatLength(altitudeM, digitCount)}
        />
        <ListRow
          accessible
          icon="satellite-variant"
          title={t('gnss.point.fixType')}
          value={t(`gnss.fix.${point?.fixType ?? 'none'}`)}
        />
        <ListRow
          accessible
          icon="counter"
          title={t('gnss.point.samples')}
          value={formatter.formatNumber(point?.sampleCount ?? 0)}
        />
        <ListRow
          accessible
          icon="scatter-plot-outline"
          title={t('gnss.point.scatter')}
          value={formatLength(point?.scatterM ?? null, digitCount + 1)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  accuracy: { flexGrow: 1, justifyContent: 'center', paddingVertical: 8 },
});
