import type { ReactElement } from 'react';

import type { MapDownload } from '../../../store/offlineMaps';
import { AnnouncedBanner } from '../../../ui/components/Banner';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { RESERVED_BYTE_COUNT, sumByteCounts } from '../model/download/MapDownloader';
import { formatFileSize } from '../offline/describeOfflineMap';
import { useMapModel } from '../useMapModel';
import { useDownloadProgress } from './downloadHooks';

/** Says why `download` is paused. Renders nothing while it runs. */
export function DownloadFailureBanner({
  download,
}: {
  readonly download: MapDownload;
}): ReactElement | null {
  const { downloader } = useMapModel();
  const localization = useLocalization();
  const { t } = localization;
  const isLargeText = useIsLargeText();
  const code = useObservable(downloader.failure);
  const keptByteCount = sumByteCounts(useDownloadProgress());
  if (code === null) {
    return null;
  }
  const missingByteCount = Math.max(0, sumByteCounts(download.estimate) - keptByteCount);
  const canResume = code !== 'too_large' && code !== 'no_data';
  return (
    <AnnouncedBanner
      tone={code === 'unreachable' ? 'neutral' : 'warning'}
      icon={code === 'unreachable' ? 'cloud-off-outline' : 'alert-outline'}
      title={t(`map.download.failures.${code}.title`)}
      message={t(`map.download.failures.${code}.message`, {
        needed: formatFileSize(missingByteCount + RESERVED_BYTE_COUNT, localization).text,
      })}
      isCollapsible={isLargeText}
      action={
        canResume
          ? { label: t('map.download.resume'), onPress: () => downloader.resumeDownload() }
          : undefined
      }
    />
  );
}
