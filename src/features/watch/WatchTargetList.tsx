import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { MAXIMUM_WATCH_TARGET_COUNT } from '../../core/watch-protocol/encodeList';
import { sortTargets } from '../../store/targetQueries';
import type { Target } from '../../store/targets';
import { Banner } from '../../ui/components/Banner';
import { DestinationBadge } from '../../ui/components/DestinationBadge';
import { Icon } from '../../ui/components/Icon';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';

/** The header counts the remaining targets, and the search of `WatchTargetSheet` reaches them. */
const MAXIMUM_ROW_COUNT = 20;

function TargetRow({ target }: { readonly target: Target }): ReactElement {
  const { t } = useLocalization();
  const isSynced = target.syncedToWatch;
  return (
    <ListRow
      leading={<DestinationBadge destination={target} size={36} />}
      title={target.name}
      subtitle={isSynced ? undefined : t('watch.pending')}
      trailing={
        isSynced ? <Icon name="check" color="primary" /> : <Icon name="sync" color="warning" />
      }
      maximumLineCount={2}
    />
  );
}

/** The targets that the user has sent to the watch, newest first. Null if there are none. */
export function WatchTargetList(): ReactElement | null {
  const { store } = useRuntime();
  const { t, formatter } = useLocalization();
  const allTargets = useObservable(store.targets);
  const targets = useMemo(
    () =>
      sortTargets(
        allTargets.filter(({ showOnWatch }) => showOnWatch),
        'newest',
        null,
      ),
    [allTargets],
  );
  if (targets.length === 0) {
    return null;
  }
  const syncedCount = targets.filter(({ syncedToWatch }) => syncedToWatch).length;
  const limit = formatter.formatNumber(MAXIMUM_WATCH_TARGET_COUNT);
  return (
    <>
      {targets.length > MAXIMUM_WATCH_TARGET_COUNT && (
        <Banner
          icon="alert-outline"
          tone="warning"
          title={t('watch.limit.title')}
          message={t('watch.limit.message', { limit })}
        />
      )}
      <View>
        <SectionHeader
          title={t('watch.syncedTargets')}
          detail={t('watch.syncedCount', {
            current: formatter.formatNumber(syncedCount),
            total: formatter.formatNumber(targets.length),
          })}
        />
        <ListGroup>
          {targets.slice(0, MAXIMUM_ROW_COUNT).map((target) => (
            <TargetRow key={target.id} target={target} />
          ))}
        </ListGroup>
      </View>
    </>
  );
}
