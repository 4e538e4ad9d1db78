import type { ReactElement } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { createRouteArea } from '../../../core/map/tiles/downloadArea';
import { convertToLatLon } from '../../../core/track/trailFrame';
import type { TrackMetadata } from '../../../store/tracks';
import { Icon } from '../../../ui/components/Icon';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { loadTrack } from '../model/loadTrack';

/** Small beside the margin of the downloaded corridor. */
const TOLERANCE_M = 20;

/** Renders nothing for a track without coordinates, and in a build without a tile server. */
export function DownloadRouteRow({
  metadata,
}: {
  readonly metadata: TrackMetadata;
}): ReactElement | null {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const { origin } = metadata.estimatorState;

  async function openDownload(trailOrigin: LatLon): Promise<void> {
    const { simplifier } = await loadTrack(runtime, metadata.id);
    const route = simplifier
      .getPolylines(TOLERANCE_M)
      .flatMap(({ points }) => points.map((point) => convertToLatLon(trailOrigin, point)));
    const area = createRouteArea(route.length > 0 ? route : [trailOrigin]);
    navigation.navigate('DownloadMap', {
      preset: { name: metadata.name, area, replacedMapId: null },
    });
  }

  if (origin === null || runtime.services.mapRenderer.onlineSource === null) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="download" color="primary" />}
        title={t('map.download.forRoute')}
        hasChevron
        onPress={() => void openDownload(origin).catch(showFailure)}
      />
    </ListGroup>
  );
}
