import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAXIMUM_POINT_COUNT } from '../../../core/measure/outline';
import type { BoundaryResult } from '../../../core/survey/boundary';
import { truncateText } from '../../../core/text/unicode';
import { simplifyPolyline } from '../../../core/track/drawing/simplifyPolyline';
import { MAXIMUM_MEASUREMENT_NAME_LENGTH } from '../../../store/measurements';
import { Banner } from '../../../ui/components/Banner';
import { InlineButton } from '../../../ui/components/InlineButton';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../ui/layout/Screen';
import { estimateAreaErrorM2, formatArea, formatLandArea } from '../../measure/formatArea';
import { formatBoundaryLength } from '../../measure/formatMeasurement';
import { MeasurementReading } from '../../measure/MeasurementReading';
import { AreaPlan } from '../../measure/plan/AreaPlan';
import { useSaveMeasurement } from '../../measure/useSaveMeasurement';

/** Of the perimeter. It is about 1 dp in a plan. */
const PLAN_TOLERANCE_RATIO = 0.001;

interface SaveBoundaryButtonProps {
  readonly name: string;
  readonly boundary: BoundaryResult | null;
  readonly accuracyM: number | null;
}

/** An app bar action. Renders nothing while there is no area. */
export function SaveBoundaryButton({
  name,
  boundary,
  accuracyM,
}: SaveBoundaryButtonProps): ReactElement | null {
  const { t } = useLocalization();
  const saveMeasurement = useSaveMeasurement();
  if (boundary === null || 'failure' in boundary) {
    return null;
  }
  const { areaM2, perimeterM, vertices } = boundary;
  // A measurement's y axis points up, so north is -z.
  const shape =
    vertices.length > MAXIMUM_POINT_COUNT
      ? { planVertices: simplifyPolyline(vertices, PLAN_TOLERANCE_RATIO * perimeterM) }
      : { points: vertices.map(({ eastM, northM }) => ({ x: eastM, y: 0, z: -northM })) };
  const draft = {
    name: truncateText(name, MAXIMUM_MEASUREMENT_NAME_LENGTH),
    value: areaM2,
    perimeterM,
    accuracyM: accuracyM ?? undefined,
    ...shape,
  };
  return (
    <InlineButton
      label={t('common.actions.save')}
      onPress={() => saveMeasurement({ ...draft, kind: 'area' })}
    />
  );
}

interface BoundaryViewProps {
  readonly boundary: BoundaryResult;
  readonly source: 'collection' | 'track';
  /** Null when unknown. */
  readonly accuracyM: number | null;
}

export function BoundaryView({ boundary, source, accuracyM }: BoundaryViewProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const plan = (
    <AreaPlan
      vertices={boundary.vertices}
      isSurveyed
      hasArea={!('failure' in boundary)}
      formatLength={(lengthM) => formatBoundaryLength(lengthM, accuracyM, formatter)}
      hasCorners={source === 'collection'}
    />
  );
  if ('failure' in boundary) {
    return (
      <ScreenContent style={styles.content}>
        <Banner
          isCollapsible
          icon="vector-polygon"
          tone={boundary.failure === 'too_few_points' ? undefined : 'warning'}
          title={t(`survey.boundary.failures.${boundary.failure}`)}
          message={
            boundary.failure === 'too_large' ? undefined : t(`survey.boundary.advice.${source}`)
          }
        />
        {plan}
      </ScreenContent>
    );
  }
  const area = {
    areaM2: boundary.areaM2,
    errorM2: estimateAreaErrorM2(boundary.perimeterM, accuracyM),
  };
  return (
    <ScreenContent style={styles.content}>
      <MeasurementReading
        label={t('measure.kinds.area')}
        quantity={formatArea(area, localization)}
        caption={formatLandArea(area, localization)}
      />
      {plan}
      <ListGroup>
        <ReadingRow
          label={t('measure.detail.perimeter')}
          value={formatBoundaryLength(boundary.perimeterM, accuracyM, formatter)}
        />
        <ReadingRow
          label={t(`survey.boundary.accuracy.${source}`)}
          value={
            accuracyM === null
              ? t('survey.boundary.accuracy.unknown')
              : formatter.formatPreciseAccuracy(accuracyM)
          }
        />
      </ListGroup>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4, gap: 12 },
});
