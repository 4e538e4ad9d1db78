import type { ReactElement } from 'react';

import { ProgressBar } from '../../ui/components/progressIndicators';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useDownloadProgress } from '../map/download/downloadHooks';
import { useMapModel } from '../map/useMapModel';
import { DownloadCard } from './DownloadCard';

function UnfinishedMapCard({ name }: { readonly name: string }): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const isPaused = useObservable(useMapModel().downloader.failure) !== null;
  const { fraction } = useDownloadProgress();
  const stateText = t(isPaused ? 'map.download.paused' : 'map.download.running');
  return (
    <DownloadCard
      content="map"
      status={{
        state: isPaused ? 'warning' : 'pending',
        text: `${stateText} · ${formatter.isolateText(name)}`,
      }}
      action={{ label: t('trip.map.view'), onPress: () => navigation.navigate('DownloadMap') }}
    >
      <ProgressBar label={stateText} fraction={fraction} isFullWidth />
    </DownloadCard>
  );
}

/** Names the stored areas, because only the user knows whether they cover the trip. */
export function MapCard(): ReactElement {
  const { store } = useRuntime();
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const download = useObservable(store.mapDownload);
  const names = useObservable(store.offlineMaps).map(({ name }) => formatter.isolateText(name));
  if (download !== null) {
    return <UnfinishedMapCard name={download.name} />;
  }
  return (
    <DownloadCard
      content="map"
      status={
        names.length === 0
          ? { state: 'missing', text: t('trip.missing') }
          : { state: 'ready', text: names.join(t('skyMap.nameSeparator')) }
      }
      action={{
        label: t(names.length === 0 ? 'trip.map.choose' : 'trip.map.add'),
        onPress: () => navigation.navigate('DownloadMap'),
      }}
    />
  );
}
