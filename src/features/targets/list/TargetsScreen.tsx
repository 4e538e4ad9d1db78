import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TARGET_SORT_ORDERS } from '../../../store/targets';
import type { Action } from '../../../ui/components/Action';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { StateView } from '../../../ui/components/StateView';
import { SearchField } from '../../../ui/forms/SearchField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { TargetsIllustration } from '../../../ui/illustrations/placeIllustrations';
import { TabHeader } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { OverflowMenu } from '../../../ui/overlays/ActionMenu';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useParkedCar } from '../../track/car/carHooks';
import { useExportActions } from '../useExportActions';
import { TargetList } from './TargetList';

function SortButton(): ReactElement {
  const { targetSortOrder } = useRuntime().store;
  const { t } = useLocalization();
  const sortOrder = useObservable(targetSortOrder);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sort-variant"
        label={t('targets.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('targets.sort.title')}
          options={TARGET_SORT_ORDERS.map((value) => ({
            value,
            label: t(`targets.sort.${value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={targetSortOrder.setValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The search text. It is cleared when `targetCount` increases, so that it hides no new target. */
function useSearchQuery(targetCount: number): [string, (query: string) => void] {
  const [query, setQuery] = useState('');
  const [previousCount, setPreviousCount] = useState(targetCount);
  if (targetCount !== previousCount) {
    setPreviousCount(targetCount);
    if (targetCount > previousCount) {
      setQuery('');
    }
  }
  return [query, setQuery];
}

export function TargetsScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const targets = useObservable(useRuntime().store.targets);
  const car = useParkedCar();
  const [query, setQuery] = useSearchQuery(targets.length);
  const deferredQuery = useDeferredValue(query);
  const exportActions = useExportActions(t('targets.title'), targets);
  const importAction: Action = {
    icon: 'tray-arrow-down',
    label: t('targetImport.title'),
    onPress: () => navigation.navigate('ImportTargets'),
  };
  const addAction: Action = {
    icon: 'plus',
    label: t('targets.add'),
    onPress: () => navigation.navigate('AddTarget'),
  };
  return (
    <Screen>
      <TabHeader title={t('targets.title')}>
        <IconButton
          icon="map-outline"
          label={t('map.title')}
          onPress={() => navigation.navigate('Map')}
        />
        <IconButton
          icon="folder-plus-outline"
          label={t('targets.collections.title')}
          onPress={() => navigation.navigate('Collections')}
        />
        {targets.length > 0 && <SortButton />}
        <OverflowMenu actions={[importAction, ...exportActions]} />
      </TabHeader>
      {targets.length === 0 && car === undefined ? (
        <ScreenContent>
          <StateView
            illustration={<TargetsIllustration />}
            title={t('targets.empty.title')}
            message={t('targets.empty.message')}
            primaryAction={addAction}
            secondaryAction={{
              label: t('targets.library.browse'),
              onPress: () => navigation.navigate('AddTarget', { tab: 'library' }),
            }}
          />
        </ScreenContent>
      ) : (
        <>
          <View style={styles.search}>
            <SearchField
              placeholder={t('targets.list.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <TargetList query={deferredQuery} />
          <Button {...addAction} style={styles.floatingButton} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  floatingButton: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    maxWidth: '90%',
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: RADII.card,
  },
});
