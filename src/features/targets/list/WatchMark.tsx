import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../ui/components/Icon';
import { useLocalization } from '../../../ui/hooks/useLocalization';

export function WatchMark({ isSynced }: { readonly isSynced: boolean }): ReactElement {
  const { t } = useLocalization();
  return (
    <View role="img" aria-label={t(isSynced ? 'watch.synced' : 'watch.pending')}>
      <Icon name={isSynced ? 'watch' : 'sync'} size={16} color="onSurfaceVariant" />
    </View>
  );
}
