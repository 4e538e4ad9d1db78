import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CSV_MIME_TYPE } from '../../../core/geo-files/csvText';
import { exportFile } from '../../../runtime/exportFile';
import type { Measurement } from '../../../store/measurements';
import { Button } from '../../../ui/components/Button';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { Reading } from '../../../ui/components/Reading';
import { StateView } from '../../../ui/components/StateView';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { MeasurementIllustration } from '../../../ui/illustrations/toolIllustrations';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { formatMeasurement } from '../formatMeasurement';
import { formatMeasurementsCsv } from './formatMeasurementsCsv';
import { MeasurementThumbnail } from './MeasurementThumbnail';

function sortNewestFirst(measurements: readonly Measurement[]): Measurement[] {
  return [...measurements]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .reverse();
}

function MeasurementRow({ measurement }: { readonly measurement: Measurement }): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<MeasurementThumbnail measurement={measurement} />}
      title={measurement.name}
      subtitle={localization.formatter.formatDayAndTime(Date.parse(measurement.createdAt))}
      trailing={<Reading size="small" quantity={formatMeasurement(measurement, localization)} />}
      stacksTrailing
      maximumLineCount={2}
      onPress={() => navigation.navigate('MeasurementDetail', { measurementId: measurement.id })}
    />
  );
}

export function MeasurementHistoryScreen(): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const storedMeasurements = useObservable(runtime.store.measurements);
  const measurements = useMemo(() => sortNewestFirst(storedMeasurements), [storedMeasurements]);
  const isEmpty = measurements.length === 0;

  function exportMeasurements(): void {
    exportFile(runtime, {
      baseName: t('measure.history.title'),
      extension: 'csv',
      mimeType: CSV_MIME_TYPE,
      content: formatMeasurementsCsv(measurements),
    }).catch(showFailure);
  }

  const exportButton = (
    <Button
      variant="tonal"
      icon="tray-arrow-up"
      label={t('measure.history.export')}
      onPress={exportMeasurements}
    />
  );

  return (
    <Screen footer={!isEmpty && exportButton}>
      <AppBar title={t('measure.history.title')} />
      {isEmpty ? (
        <ScreenContent>
          <StateView
            illustration={<MeasurementIllustration />}
            title={t('measure.history.empty.title')}
            message={t('measure.history.empty.message')}
            primaryAction={{ label: t('measure.history.empty.action'), onPress: navigation.goBack }}
          />
        </ScreenContent>
      ) : (
        <FlatList
          data={measurements}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === measurements.length - 1}>
              <MeasurementRow measurement={item} />
            </ListGroupItem>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
