import { type ReactElement, useMemo } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { createRouteArea } from '../../../core/map/tiles/downloadArea';
import { convertToLatLon } from '../../../core/track/trailFrame';
import { Icon } from '../../../ui/components/Icon';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { isRouteDownloaded } from '../model/hike';
import type { LoadedTrack } from '../model/loadTrack';

/** Small beside the margin of the downloaded corridor. */
const TOLERANCE_M = 20;

function listRoutePositions({ metadata, simplifier }: LoadedTrack): LatLon[] | null {
  const { origin } = metadata.estimatorState;
  if (origin === null) {
    return null;
  }
  const positions = simplifier
    .getPolylines(TOLERANCE_M)
    .flatMap(({ points }) => points.map((point) => convertToLatLon(origin, point)));
  return positions.length > 0 ? positions : [origin];
}

interface DownloadRouteRowProps {
  readonly name: string;
  readonly track: LoadedTrack;
}

/** Renders nothing for a track without coordinates, and in a build without a tile server. */
export function DownloadRouteRow({ name, track }: DownloadRouteRowProps): ReactElement | null {
  const { services, store } = useRuntime();
  const navigation = useAppNavigation();
  const { t } = useLocalization();
  const offlineMaps = useObservable(store.offlineMaps);
  const download = useObservable(store.mapDownload);
  const route = useMemo(() => listRoutePositions(track), [track]);
  const isDownloaded = useMemo(
    () => route !== null && isRouteDownloaded(offlineMaps, route),
    [offlineMaps, route],
  );
  if (route === null || services.mapRenderer.onlineSource === null) {
    return null;
  }
  const openDownload = (): void =>
    navigation.navigate('DownloadMap', {
      preset: { name, area: createRouteArea(route), replacedMapId: null },
    });
  if (download !== null && !isDownloaded) {
    // One download runs at a time, and it can be that of another area.
    return (
      <ListGroup>
        <ListRow
          icon="progress-download"
          title={t('track.hike.unfinishedMap')}
          subtitle={download.name}
          hasChevron
          onPress={() => navigation.navigate('DownloadMap')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {isDownloaded ? (
        <ListRow
          leading={<Icon name="check-circle" color="primary" />}
          title={t('track.hike.mapSaved')}
        />
      ) : (
        <ListRow
          leading={<Icon name="download" color="primary" />}
          title={t('map.download.forRoute')}
          hasChevron
          onPress={openDownload}
        />
      )}
    </ListGroup>
  );
}
