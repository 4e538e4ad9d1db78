import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { classifyEpoch } from '../../../core/astronomy/satellites/elementAge';
import { FEATURED_SATELLITES } from '../../../core/astronomy/satellites/Satellite';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import { MS_PER_HOUR } from '../../../core/units/time';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { StateView } from '../../../ui/components/StateView';
import { SearchField } from '../../../ui/forms/SearchField';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ObserverBanner } from '../../observer/ObserverBanner';
import { FilterChips } from '../FilterChips';
import { searchSkyObjects } from '../model/searchSkyObjects';
import { ObserverGate } from '../ObserverGate';
import { SkyObjectRow } from '../SkyObjectRow';
import { skyStyles } from '../skyStyles';
import { useSatellites } from '../useSatelliteCatalog';
import { useSkySearchIndex } from '../useSkySearchIndex';

const KIND_FILTERS = ['all', 'body', 'star', 'deepSky', 'constellation', 'satellite'] as const;
type KindFilter = (typeof KIND_FILTERS)[number];

function useMatchingObjects(query: string): SkyObject[] {
  const satellites = useSatellites();
  const hourTimeMs = useUnixTimeMs(MS_PER_HOUR);
  // A featured satellite stays findable with expired elements, and its detail offers the update.
  const listedSatellites = useMemo(
    () =>
      (satellites ?? []).filter(
        ({ id, epochTimeMs }) =>
          id in FEATURED_SATELLITES || classifyEpoch(epochTimeMs, hourTimeMs) !== 'expired',
      ),
    [satellites, hourTimeMs],
  );
  const index = useSkySearchIndex(listedSatellites);
  return useMemo(() => searchSkyObjects(index, query), [index, query]);
}

export function SkySearchScreen({ route }: StackScreenProps<'SkySearch'>): ReactElement {
  const { t, formatter } = useLocalization();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<KindFilter>(route.params?.kind ?? 'all');
  const matches = useMatchingObjects(useDeferredValue(text));
  const objects = matches.filter(({ kind }) => filter === 'all' || kind === filter);
  const countText = t('sky.search.count', {
    count: objects.length,
    value: formatter.formatNumber(objects.length),
  });

  return (
    <Screen>
      <AppBar title={t('sky.search.title')} />
      <View style={styles.field}>
        <SearchField
          placeholder={t('sky.search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FilterChips
        options={KIND_FILTERS.map((value) => ({ value, label: t(`sky.search.kinds.${value}`) }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <ObserverGate>
        {({ observer }) => (
          <FlatList
            key={filter}
            data={objects}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            windowSize={3}
            contentContainerStyle={skyStyles.list}
            ListHeaderComponent={
              <>
                <ObserverBanner observer={observer} style={skyStyles.block} />
                {objects.length > 0 && (
                  <SectionHeader title={countText} detail={t('sky.tonight.columns')} />
                )}
              </>
            }
            ListEmptyComponent={
              <StateView
                icon="telescope"
                tone="neutral"
                title={t('sky.search.emptyTitle')}
                message={t('sky.search.emptyMessage')}
                secondaryAction={
                  filter === 'all'
                    ? undefined
                    : { label: t('sky.search.clearFilter'), onPress: () => setFilter('all') }
                }
              />
            }
            renderItem={({ item, index }) => (
              <ListGroupItem isFirst={index === 0} isLast={index === objects.length - 1}>
                <SkyObjectRow object={item} observer={observer} />
              </ListGroupItem>
            )}
          />
        )}
      </ObserverGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
