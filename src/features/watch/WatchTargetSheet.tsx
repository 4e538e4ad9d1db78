import { type ReactElement, useState } from 'react';

import { type Target, updateTarget } from '../../store/targets';
import { SwitchRow } from '../../ui/components/SwitchRow';
import { TargetBadge } from '../../ui/components/TargetBadge';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useEntity } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { sortTargets } from '../targets/model/sortTargets';
import { TargetSearchList } from '../targets/TargetSearchList';

function TargetSwitchRow({ target }: { readonly target: Target }): ReactElement {
  const { store } = useRuntime();
  const isOn = useEntity(store.targets, target.id)?.showOnWatch ?? false;
  return (
    <SwitchRow
      leading={<TargetBadge target={target} />}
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
