import type { ReactElement } from 'react';

import type { TrackMetadata } from '../../../store/tracks';
import { AppText } from '../../../ui/components/AppText';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { TrackThumbnail } from './TrackThumbnail';

export function HistoryRow({ metadata }: { readonly metadata: TrackMetadata }): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const time = formatter.formatDayAndTime(Date.parse(metadata.startedAt));
  const distance = formatter.formatDistance(metadata.distanceM);
  const duration = formatter.formatDuration(metadata.durationMs);
  return (
    <ListRow
      hasChevron
      stacksTrailing
      maximumLineCount={2}
      leading={<TrackThumbnail thumbnail={metadata.thumbnail} />}
      title={metadata.name}
      subtitle={`${formatter.formatDay(Date.parse(metadata.startedAt))} · ${metadata.isImported ? t('track.history.imported') : duration.text}`}
      trailing={<AppText variant="titleMedium">{distance.text}</AppText>}
      aria-label={`${metadata.name}, ${distance.spokenText}, ${time}`}
      onPress={() => navigation.navigate('TrackDetail', { trackId: metadata.id })}
    />
  );
}
