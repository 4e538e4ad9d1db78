import type { ReactElement } from 'react';

import { MAXIMUM_WATCH_TARGET_COUNT } from '../../core/watch-protocol/encodeList';
import { Banner } from '../../ui/components/Banner';
import { ListGroup } from '../../ui/components/ListGroup';
import { ReadingRow } from '../../ui/components/ReadingRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { usePairing } from './usePairing';

export function SyncSummary(): ReactElement {
  const { services, store } = useRuntime();
  const { t, formatter } = useLocalization();
  const { label } = usePairing();
  const targets = useObservable(store.targets).filter(({ showOnWatch }) => showOnWatch);
  const syncedCount = targets.filter(({ syncedToWatch }) => syncedToWatch).length;
  const pendingCount = targets.length - syncedCount;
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
      <ListGroup>
        <ReadingRow
          label={t(`watch.platforms.${services.watchTransport.platform}`)}
          value={label}
        />
        <ReadingRow label={t('watch.syncedTargets')} value={formatter.formatNumber(syncedCount)} />
        {pendingCount > 0 && (
          <ReadingRow label={t('watch.pending')} value={formatter.formatNumber(pendingCount)} />
        )}
      </ListGroup>
    </>
  );
}
