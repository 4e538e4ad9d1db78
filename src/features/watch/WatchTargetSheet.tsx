import { type ReactElement, useState } from 'react';

import { sortTargets } from '../../store/targetQueries';
import { type Target, updateTarget } from '../../store/targets';
import { DestinationBadge } from '../../ui/components/DestinationBadge';
import { SwitchRow } from '../../ui/components/SwitchRow';
import { TargetSearchList } from '../../ui/forms/TargetSearchList';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useEntity } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { BottomSheet } from '../../ui/overlays/BottomSheet';

function TargetSwitchRow({ target }: { readonly target: Target }): ReactElement {
  const { store } = useRuntime();
  const isOn = useEntity(store.targets, target.id)?.showOnWatch ?? false;
  return (
    <SwitchRow
      leading={<DestinationBadge destination={target} />}
      title={target.name}
      isOn={isOn}
      onChange={(showOnWatch) => updateTarget(store, target.id, { showOnWatch })}
    />
  );
}

export function WatchTargetSheet({ onDismiss }: { readonly onDismiss: () => void }): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const [targets] = useState(() => sortTargets(store.targets.getValue(), 'newest', null));
  return (
    <BottomSheet title={t('watch.syncedTargets')} onDismiss={onDismiss}>
      <TargetSearchList
        targets={targets}
        renderRow={(target) => <TargetSwitchRow target={target} />}
      />
    </BottomSheet>
  );
}
