import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { findOrAddCollection } from '../../../store/collections';
import type { Action } from '../../../ui/components/Action';
import { Button } from '../../../ui/components/Button';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { StateView } from '../../../ui/components/StateView';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { CollectionIllustration } from '../../../ui/illustrations/placeIllustrations';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { groupTargets } from '../list/groupTargets';
import { CollectionNameDialog } from './CollectionNameDialog';
import { CollectionRow } from './CollectionRow';

export function CollectionsScreen(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const collections = useObservable(store.collections);
  const targets = useObservable(store.targets);
  const [isCreating, setIsCreating] = useState(false);
  const rows = useMemo(
    () =>
      groupTargets(targets, collections).flatMap(({ collection, ...group }) =>
        collection === null ? [] : [{ ...group, collection }],
      ),
    [targets, collections],
  );
  const createAction: Action = {
    icon: 'plus',
    label: t('targets.form.newCollection'),
    onPress: () => setIsCreating(true),
  };
  return (
    <Screen footer={<Button {...createAction} />}>
      <AppBar title={t('targets.collections.title')} />
      <FlatList
        data={rows}
        // A row's rename dialog is inside this list, and its buttons must work with the keyboard open.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <StateView
            illustration={<CollectionIllustration />}
            title={t('targets.collections.emptyTitle')}
            message={t('targets.collections.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => {
          const placement = { isFirst: index === 0, isLast: index === rows.length - 1 };
          return (
            <ListGroupItem {...placement}>
              <CollectionRow {...placement} collection={item.collection} targets={item.targets} />
            </ListGroupItem>
          );
        }}
      />
      {isCreating && (
        <CollectionNameDialog
          onSubmit={(name) => findOrAddCollection(store, name)}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
