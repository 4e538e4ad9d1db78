import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapDownload } from '../../../store/offlineMaps';
import { AppText } from '../../../ui/components/AppText';
import { AnnouncedBanner, type BannerProps } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { ProgressBar, Spinner } from '../../../ui/components/progressIndicators';
import { Reading, UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { MapPanel } from '../MapPanel';
import { RESERVED_BYTE_COUNT, sumByteCounts } from '../model/download/MapDownloader';
import { describeArea, formatFileSize, roundEstimate } from '../offline/describeOfflineMap';
import { useMapModel } from '../useMapModel';
import { DownloadFailureBanner } from './DownloadFailureBanner';
import { useDownloadProgress, useEstimate, useFreeByteCount } from './downloadHooks';

export type DownloadRequest = Pick<MapDownload, 'name' | 'area' | 'replacedMapId'>;

function PanelHeading({
  title,
  caption,
  children,
}: PropsWithChildren<{ readonly title: string; readonly caption: string }>): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={useIsLargeText() ? styles.stackedTitles : styles.titles}>
        <AppText variant="titleLarge">{title}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

interface SizeRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly byteCount: number | undefined;
  readonly isComplete?: boolean;
}

function SizeRow({ icon, label, byteCount, isComplete = false }: SizeRowProps): ReactElement {
  const localization = useLocalization();
  return (
    <View style={styles.row}>
      <Icon
        name={isComplete ? 'check-circle' : icon}
        color={isComplete ? 'primary' : 'onSurfaceVariant'}
      />
      <AppText color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="titleMedium">
        {byteCount === undefined ? UNKNOWN_VALUE : formatFileSize(byteCount, localization).text}
      </AppText>
    </View>
  );
}

/** The size of `request`, and the button that starts it. */
export function EstimatePanel({ request }: { readonly request: DownloadRequest }): ReactElement {
  const { downloader } = useMapModel();
  const localization = useLocalization();
  const { t } = localization;
  const { size, problem, retryEstimate } = useEstimate(request.area);
  const isLargeText = useIsLargeText();
  const shownSize = size && roundEstimate(size);
  const freeByteCount = useFreeByteCount() ?? Infinity;
  const missingByteCount =
    size === null ? 0 : sumByteCounts(size) + RESERVED_BYTE_COUNT - freeByteCount;

  function describeObstacle(): BannerProps | null {
    if (problem === 'too_large' || missingByteCount > 0) {
      const code = problem === 'too_large' ? problem : 'disk_full';
      return {
        tone: 'warning',
        icon: 'alert-outline',
        title: t(`map.download.failures.${code}.title`),
        message: t(`map.download.failures.${code}.message`, {
          needed: formatFileSize(missingByteCount, localization).text,
        }),
      };
    }
    return (
      problem && {
        icon: 'cloud-off-outline',
        title: t(
          problem === 'unreachable'
            ? 'map.download.noConnection'
            : `map.download.failures.${problem}.title`,
        ),
        message: t('map.download.needsServer'),
        action: { label: t('common.actions.retry'), onPress: retryEstimate },
      }
    );
  }

  const obstacle = describeObstacle();
  return (
    <MapPanel
      footer={
        <Button
          icon="download"
          label={t(
            request.replacedMapId === null ? 'map.download.start' : 'map.offlineMaps.update',
          )}
          isDisabled={size === null || obstacle !== null}
          onPress={() => size && downloader.startDownload({ ...request, estimate: size })}
        />
      }
    >
      <PanelHeading title={request.name} caption={describeArea(request.area, localization)}>
        {size === null && obstacle === null && <Spinner />}
        {shownSize && (
          <View style={styles.estimate}>
            <AppText color="onSurfaceVariant">{t('map.download.about')}</AppText>
            <Reading
              size="large"
              quantity={formatFileSize(sumByteCounts(shownSize), localization)}
            />
          </View>
        )}
      </PanelHeading>
      <View style={styles.details}>
        {obstacle ? (
          <AnnouncedBanner {...obstacle} isCollapsible={isLargeText} />
        ) : (
          <>
            <SizeRow
              icon="map-outline"
              label={t('map.download.streets')}
              byteCount={shownSize?.streetByteCount}
            />
            <SizeRow
              icon="image-filter-hdr"
              label={t('map.download.terrain')}
              byteCount={shownSize?.terrainByteCount}
            />
          </>
        )}
      </View>
    </MapPanel>
  );
}

export function ProgressPanel({ download }: { readonly download: MapDownload }): ReactElement {
  const { downloader } = useMapModel();
  const { t, formatter } = useLocalization();
  const showFailure = useFailureToast();
  const { stage, fraction, streetByteCount, terrainByteCount } = useDownloadProgress();
  const isPaused = useObservable(downloader.failure) !== null;
  const isPreparing = stage === 'places' || stage === 'contours';
  const value = formatter.formatNumber(Math.floor(100 * fraction));
  return (
    <MapPanel
      footer={
        <Button
          variant="tonal"
          icon="close"
          label={t('common.actions.cancel')}
          onPress={() => void downloader.cancelDownload().catch(showFailure)}
        />
      }
    >
      <PanelHeading
        title={download.name}
        caption={t(isPreparing ? 'map.download.preparing' : 'map.download.canLeave')}
      >
        <Reading size="large" quantity={{ value, unit: '%', spokenText: `${value}%` }} />
      </PanelHeading>
      <View style={styles.details}>
        <ProgressBar isFullWidth label={t('map.download.running')} fraction={fraction} />
        {isPaused ? (
          <DownloadFailureBanner download={download} />
        ) : (
          <>
            <SizeRow
              icon="progress-download"
              label={t('map.download.streets')}
              byteCount={streetByteCount}
              isComplete={stage !== 'streets'}
            />
            <SizeRow
              icon="progress-download"
              label={t('map.download.terrain')}
              byteCount={terrainByteCount}
              isComplete={isPreparing}
            />
          </>
        )}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  stackedTitles: { width: '100%' },
  estimate: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  // Every state has this height, so that the map and its frame do not move between them.
  details: { minHeight: 100, justifyContent: 'space-around', gap: 8 },
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
