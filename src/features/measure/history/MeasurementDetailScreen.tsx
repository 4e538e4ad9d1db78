import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSurveyedBoundary, type Measurement } from '../../../store/measurements';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { IconEmblem, StateView } from '../../../ui/components/StateView';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { formatLandArea, getSavedArea } from '../formatArea';
import { formatMeasurement, formatSavedLength } from '../formatMeasurement';
import { MeasurementReading } from '../MeasurementReading';
import { attachPickedPhoto } from '../model/attachPickedPhoto';
import { AreaPlan } from '../plan/AreaPlan';
import { listPlanVertices } from '../plan/planGeometry';
import { listProperties } from './describeMeasurement';
import { MeasurementActions } from './MeasurementActions';
import { MeasurementPhoto } from './MeasurementPhoto';
import { KIND_ICONS } from './MeasurementThumbnail';
import { shareMeasurement } from './shareMeasurement';

function MeasurementDetail({ measurement }: { readonly measurement: Measurement }): ReactElement {
  const runtime = useRuntime();
  const localization = useLocalization();
  const showFailure = useFailureToast();
  const { t, formatter } = localization;
  const { name, photoUri, createdAt } = measurement;
  const properties = listProperties(measurement, localization);
  const isSurveyed = isSurveyedBoundary(measurement);
  const vertices = listPlanVertices(measurement);
  const hasPicture = vertices.length > 0 || photoUri !== null;

  const footer = (
    <ButtonRow>
      {photoUri === null && (
        <Button
          variant="tonal"
          icon="image-plus-outline"
          label={t('measure.photo.add')}
          onPress={() => void attachPickedPhoto(runtime, measurement.id).catch(showFailure)}
        />
      )}
      <Button
        icon="share-variant-outline"
        label={t('common.actions.share')}
        onPress={() => void shareMeasurement(runtime, measurement).catch(showFailure)}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <AppBar title={name}>
        <MeasurementActions measurement={measurement} />
      </AppBar>
      <ScreenContent style={[styles.content, !hasPicture && styles.centered]}>
        {!hasPicture && (
          <View style={styles.emblem}>
            <IconEmblem icon={KIND_ICONS[measurement.kind]} tone="primary" />
          </View>
        )}
        <MeasurementReading
          label={formatter.formatDayAndTime(Date.parse(createdAt))}
          quantity={formatMeasurement(measurement, localization)}
          caption={isSurveyed ? formatLandArea(getSavedArea(measurement), localization) : null}
        />
        {vertices.length > 0 && (
          <View style={styles.plan}>
            <AreaPlan
              vertices={vertices}
              isSurveyed={isSurveyed}
              hasArea
              hasCorners={measurement.points.length > 0}
              formatLength={(lengthM) => formatSavedLength(lengthM, measurement, localization)}
            />
          </View>
        )}
        {properties.length > 0 && (
          <ListGroup>
            {properties.map(({ label, value }) => (
              <ReadingRow key={label} label={label} value={value} />
            ))}
          </ListGroup>
        )}
        {photoUri !== null && (
          <MeasurementPhoto key={photoUri} measurement={measurement} photoUri={photoUri} />
        )}
      </ScreenContent>
    </Screen>
  );
}

export function MeasurementDetailScreen({
  route,
}: StackScreenProps<'MeasurementDetail'>): ReactElement {
  const { t } = useLocalization();
  const measurement = useEntity(useRuntime().store.measurements, route.params.measurementId);
  if (measurement !== undefined) {
    return <MeasurementDetail measurement={measurement} />;
  }
  return (
    <Screen>
      <AppBar />
      <ScreenContent>
        <StateView
          icon="trash-can-outline"
          tone="neutral"
          title={t('measure.detail.deleted')}
          message={t('measure.detail.deletedMessage')}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, gap: 16 },
  centered: { justifyContent: 'center' },
  emblem: { alignItems: 'center' },
  plan: { width: '100%', aspectRatio: 1.2 },
});
