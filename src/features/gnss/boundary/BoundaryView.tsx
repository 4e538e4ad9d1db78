import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_POINT_COUNT } from '../../../core/measure/outline';
import type { BoundaryResult } from '../../../core/survey/boundary';
import { truncateText } from '../../../core/text/unicode';
import { simplifyPolyline } from '../../../core/track/drawing/simplifyPolyline';
import { METRES_PER_FOOT } from '../../../core/units/length';
import { MAXIMUM_MEASUREMENT_NAME_LENGTH } from '../../../store/measurements';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { InlineButton } from '../../../ui/components/InlineButton';
import { ListGroup } from '../../../ui/components/ListGroup';
import { Reading } from '../../../ui/components/Reading';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../ui/layout/Screen';
import { formatBoundaryLength, WHOLE_NUMBER_AREA_M2 } from '../../measure/formatMeasurement';
import { AreaPlan } from '../../measure/plan/AreaPlan';
import { useSaveMeasurement } from '../../measure/useSaveMeasurement';

/** `landUnitM2` is a hectare or an acre. */
const AREA_UNITS = {
  metric: { name: 'squareMetre', unitM2: 1, landUnitM2: 10_000 },
  imperial: {
    name: 'squareFoot',
    unitM2: METRES_PER_FOOT ** 2,
    landUnitM2: 43_560 * METRES_PER_FOOT ** 2,
  },
} as const;
/** Of the perimeter. It is about 1 dp in a plan. */
const PLAN_TOLERANCE_RATIO = 0.001;

function AreaReading({ areaM2 }: { readonly areaM2: number }): ReactElement {
  const { t, formatter, units } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const { name, unitM2, landUnitM2 } = AREA_UNITS[units];
  const isSmall = areaM2 < WHOLE_NUMBER_AREA_M2;
  const quantity = formatter.formatQuantity(areaM2 / unitM2, name, {
    fractionDigitCount: isSmall ? 1 : 0,
  });
  return (
    <View>
      <Reading
        size={isNarrow || quantity.value.length > 6 ? 'large' : 'hero'}
        align="center"
        label={t('measure.kinds.area')}
        quantity={quantity}
      />
      {!isSmall && (
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t(`survey.boundary.landArea.${units}`, {
            value: formatter.formatNumber(areaM2 / landUnitM2, 2),
          })}
        </AppText>
      )}
    </View>
  );
}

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
  const { t, formatter } = useLocalization();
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
  return (
    <ScreenContent style={styles.content}>
      <AreaReading areaM2={boundary.areaM2} />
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
