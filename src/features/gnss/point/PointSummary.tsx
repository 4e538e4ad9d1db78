import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeGroundAltitudeM } from '../../../core/survey/stakeOut';
import { AnnouncedText, AppText } from '../../../ui/components/AppText';
import { ListGroup } from '../../../ui/components/ListGroup';
import { Reading } from '../../../ui/components/Reading';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useRingSize } from '../../../ui/guidance/useRingSize';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Average } from '../model/observeAverage';
import { formatFixAccuracy } from '../status/fixDisplay';
import { formatPreciseCoordinates } from '../status/PreciseCoordinates';
import { ScatterPlot } from './ScatterPlot';

/** The app bar, the accuracy, the card, the fields and the footer, with their spacing. */
const HEIGHT_WITHOUT_PLOT = 534;

interface PointSummaryProps {
  readonly average: Average;
  /** Null while the field is invalid. */
  readonly poleHeightM: number | null;
  /** On a small screen they precede the position, so that the pole height is seen before saving. */
  readonly fields: ReactElement;
}

export function PointSummary({
  average: { point, status },
  poleHeightM,
  fields,
}: PointSummaryProps): ReactElement {
  const { t, formatter } = useLocalization();
  const plotSize = useRingSize(HEIGHT_WITHOUT_PLOT);
  const isNarrow = useIsNarrowLayout();
  const altitudeM =
    point === null || poleHeightM === null ? null : computeGroundAltitudeM(point, poleHeightM);
  const fractionDigitCount = point?.fixType === 'fixed' ? 2 : 1;
  return (
    <>
      <View style={styles.instrument}>
        <Reading
          size={isNarrow ? 'large' : 'hero'}
          align="center"
          quantity={point && formatFixAccuracy(point, formatter)}
        />
        <ScatterPlot point={point} isLive={status === 'averaging'} size={plotSize} />
        <View style={[styles.captions, !isNarrow && styles.cornerCaptions]}>
          <View accessible>
            <AppText variant="labelMedium" color="onSurfaceVariant">
              {t('survey.point.samples')}
            </AppText>
            <AppText variant="titleMedium">
              {formatter.formatNumber(point?.sampleCount ?? 0)}
            </AppText>
          </View>
          {(status === 'averaging' || status === 'moving') && (
            <View accessible>
              <AppText variant="labelMedium" color="onSurfaceVariant" align="end">
                {t(`survey.point.${status}`)}
              </AppText>
              <AnnouncedText
                variant="titleMedium"
                color={status === 'moving' ? 'warning' : 'onSurface'}
                align="end"
              >
                {t('survey.point.holdStill')}
              </AnnouncedText>
            </View>
          )}
        </View>
      </View>
      {isNarrow && fields}
      <ListGroup>
        <ReadingRow
          label={t('survey.point.position')}
          value={point && formatPreciseCoordinates(point, formatter)}
          script="latin"
        />
        <ReadingRow
          label={t(poleHeightM === 0 ? 'survey.point.altitude' : 'survey.point.groundAltitude')}
          value={
            altitudeM === null ? null : formatter.formatLength(altitudeM, { fractionDigitCount })
          }
        />
      </ListGroup>
      {!isNarrow && fields}
    </>
  );
}

const styles = StyleSheet.create({
  instrument: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  captions: {
    alignSelf: 'stretch',
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  cornerCaptions: { marginTop: -28 },
});
