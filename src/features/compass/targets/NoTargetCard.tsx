import type { ReactElement } from 'react';

import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { ListRow } from '../../../ui/components/ListRow';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';

/** Explains how to get a first pin: by saving a target, or by showing a hidden one. */
export function NoTargetCard(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const hasHiddenTargets = useLiveValue(useRuntime().store.targets).length > 0;
  return (
    <Card>
      {hasHiddenTargets ? (
        <ListRow
          leading={<IconTile icon="eye-off-outline" />}
          title={t('compass.card.hidden.title')}
          subtitle={t('compass.card.hidden.message')}
          hasChevron
          onPress={() => navigation.navigate('Tabs', { screen: 'Targets' })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="map-marker-plus-outline" tone="primary" />}
          title={t('compass.card.empty.title')}
          subtitle={t('compass.card.empty.message')}
        />
      )}
    </Card>
  );
}
