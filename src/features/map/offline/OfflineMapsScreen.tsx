import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { AnnouncedBanner, Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { StateView } from '../../../ui/components/StateView';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { OfflineMapIllustration } from '../../../ui/illustrations/placeIllustrations';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import {
  importOfflineMap,
  type MapImportError,
  MAXIMUM_MAP_BYTE_COUNT,
} from '../model/offlineMapFiles';
import { formatFileSize } from './describeOfflineMap';
import { OfflineMapList } from './OfflineMapList';

export function OfflineMapsScreen(): ReactElement {
  const runtime = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const showFailure = useFailureToast();
  const maps = useObservable(runtime.store.offlineMaps);
  const [isImporting, setIsImporting] = useState(false);
  const [importError, setImportError] = useState<MapImportError | null>(null);

  async function addMap(): Promise<void> {
    setImportError(null);
    setIsImporting(true);
    const result = await importOfflineMap(runtime).finally(() => setIsImporting(false));
    if (result.status === 'added') {
      runtime.feedback.confirmSave({
        message: t('map.offlineMaps.added', { name: result.map.name }),
      });
    } else if (result.status !== 'cancelled') {
      setImportError(result.status);
    }
  }

  return (
    <Screen
      footer={
        <Button
          icon="plus"
          label={t('map.offlineMaps.add')}
          isDisabled={isImporting}
          onPress={() => void addMap().catch(showFailure)}
        />
      }
    >
      <AppBar title={t('map.offlineMaps.title')} />
      <ScreenContent style={styles.content}>
        {isImporting && (
          <Banner
            icon="pending"
            title={t('map.offlineMaps.adding')}
            message={t('map.offlineMaps.addingMessage')}
          />
        )}
        {importError && (
          <AnnouncedBanner
            tone="error"
            icon="alert-circle"
            title={t('map.offlineMaps.errorTitle')}
            message={t(`map.offlineMaps.errors.${importError}`, {
              maximum: formatFileSize(MAXIMUM_MAP_BYTE_COUNT, localization),
            })}
          />
        )}
        {maps.length === 0 ? (
          <StateView
            illustration={<OfflineMapIllustration />}
            title={t('map.offlineMaps.emptyTitle')}
            message={t('map.offlineMaps.emptyMessage')}
          />
        ) : (
          <OfflineMapList maps={maps} />
        )}
        <AppText
          variant="bodyMedium"
          color="onSurfaceVariant"
          align={maps.length === 0 ? 'center' : 'start'}
          style={styles.help}
        >
          {t('map.offlineMaps.help')}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  help: { paddingHorizontal: 4 },
});
