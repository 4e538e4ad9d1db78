import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapDownload, OfflineMap } from '../../../store/offlineMaps';
import { AnnouncedBanner, Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { ProgressBar } from '../../../ui/components/progressIndicators';
import { Reading } from '../../../ui/components/Reading';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { StateView } from '../../../ui/components/StateView';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { OfflineMapIllustration } from '../../../ui/illustrations/placeIllustrations';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useRouteFile } from '../../../ui/navigation/useRouteFile';
import { MapCreditsSheet } from '../canvas/MapCreditsSheet';
import { DownloadFailureBanner } from '../download/DownloadFailureBanner';
import { useDownloadProgress, useFreeByteCount } from '../download/downloadHooks';
import { sumByteCounts } from '../model/download/MapDownloader';
import {
  importMapFile,
  importOfflineMap,
  type MapImportError,
  type MapImportResult,
  MAXIMUM_MAP_BYTE_COUNT,
} from '../model/offlineMapFiles';
import { useMapModel } from '../useMapModel';
import { formatFileSize } from './describeOfflineMap';
import { OfflineMapRow } from './OfflineMapRow';

function StorageSummary({ maps }: { readonly maps: readonly OfflineMap[] }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const freeByteCount = useFreeByteCount();
  const usedByteCount = maps.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return (
    <View style={styles.summary}>
      <Reading
        size="large"
        label={t('map.offlineMaps.used')}
        quantity={formatFileSize(usedByteCount, localization)}
      />
      <Reading
        size="small"
        align="flex-end"
        label={t('map.offlineMaps.free')}
        quantity={freeByteCount === null ? null : formatFileSize(freeByteCount, localization)}
      />
    </View>
  );
}

function UnfinishedDownload({ download }: { readonly download: MapDownload }): ReactElement {
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const progress = useDownloadProgress();
  const isPaused = useObservable(useMapModel().downloader.failure) !== null;
  const status = t(isPaused ? 'map.download.paused' : 'map.download.running');
  return (
    <View>
      <SectionHeader title={t('map.offlineMaps.unfinished')} />
      <Card>
        <ListRow
          leading={
            <IconTile
              icon={isPaused ? 'pause' : 'download'}
              tone={isPaused ? 'neutral' : 'primary'}
            />
          }
          title={download.name}
          subtitle={`${status} · ${formatFileSize(sumByteCounts(progress), localization).text}`}
          hasChevron
          onPress={() => navigation.navigate('DownloadMap')}
        />
        <View style={styles.progress}>
          <ProgressBar isFullWidth label={status} fraction={progress.fraction} />
          <DownloadFailureBanner download={download} />
        </View>
      </Card>
    </View>
  );
}

export function OfflineMapsScreen(): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const showFailure = useFailureToast();
  const maps = useObservable(runtime.store.offlineMaps);
  const download = useObservable(runtime.store.mapDownload);
  const [isImporting, setIsImporting] = useState(false);
  const [importError, setImportError] = useState<MapImportError | null>(null);
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  const canDownload = runtime.services.mapRenderer.onlineSource !== null;
  const sortedMaps = [...maps].sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );

  async function reportImport(pendingResult: Promise<MapImportResult>): Promise<void> {
    setImportError(null);
    setIsImporting(true);
    const result = await pendingResult.finally(() => setIsImporting(false));
    if (result.status === 'added') {
      runtime.feedback.confirmSave({
        message: t('map.offlineMaps.added', { name: result.map.name }),
      });
    } else if (result.status !== 'cancelled') {
      setImportError(result.status);
    }
  }

  useRouteFile((file) => reportImport(importMapFile(runtime, file)));

  const footer = (
    <>
      <Button
        variant={canDownload ? 'tonal' : 'filled'}
        icon="file-import-outline"
        label={t('map.offlineMaps.add')}
        isDisabled={isImporting}
        onPress={() => void reportImport(importOfflineMap(runtime)).catch(showFailure)}
      />
      {canDownload && (
        <Button
          icon="download"
          label={t('map.download.title')}
          isDisabled={download !== null}
          onPress={() => navigation.navigate('DownloadMap')}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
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
              maximum: formatFileSize(MAXIMUM_MAP_BYTE_COUNT, localization).text,
            })}
          />
        )}
        {maps.length === 0 && download === null && (
          <StateView
            illustration={<OfflineMapIllustration />}
            title={t('map.offlineMaps.emptyTitle')}
            message={t('map.offlineMaps.emptyMessage')}
          />
        )}
        {maps.length > 0 && <StorageSummary maps={maps} />}
        {download && <UnfinishedDownload download={download} />}
        {maps.length > 0 && (
          <View>
            <SectionHeader title={t('map.offlineMaps.ready')} />
            <ListGroup>
              {sortedMaps.map((map) => (
                <OfflineMapRow key={map.id} map={map} />
              ))}
            </ListGroup>
            <View style={styles.credits}>
              <ListRow
                icon="information-outline"
                title={t('map.credits.title')}
                hasChevron
                onPress={() => setAreCreditsOpen(true)}
              />
            </View>
          </View>
        )}
      </ScreenContent>
      {areCreditsOpen && <MapCreditsSheet onDismiss={() => setAreCreditsOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  summary: {
    paddingTop: 8,
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  credits: { marginTop: 12 },
  progress: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
});
