import { type ReactElement, useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { LIBRARY_CATEGORIES } from '../../../core/library/LibraryPlace';
import { searchLibrary } from '../../../core/library/searchLibrary';
import { Chip } from '../../../ui/components/Chip';
import { ListGroupItem } from '../../../ui/components/ListGroup';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { StateView } from '../../../ui/components/StateView';
import { SearchField } from '../../../ui/forms/SearchField';
import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { useDebouncedText } from '../../../ui/hooks/useDebouncedText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useCoarsePosition } from '../useCoarsePosition';
import { convertLibraryPlace } from './ChosenPlace';
import { LibraryPlaceRow } from './LibraryPlaceRow';
import { routeAddress, type SourceTabProps } from './useSourceInputs';

const RESULT_LIMIT = 100;

export function LibraryTab({ inputs, changeInputs, choosePlace }: SourceTabProps): ReactElement {
  const { t, formatter, language } = useLocalization();
  const origin = useCoarsePosition();
  const trueHeadingDeg = useAnimatedTrueHeading();
  const query = useDebouncedText(inputs.libraryQuery);
  const category = inputs.libraryCategory;
  const { places, totalCount } = useMemo(
    () =>
      searchLibrary({ query, category, language, origin, order: 'distance', limit: RESULT_LIMIT }),
    [query, category, language, origin],
  );
  const value = formatter.formatNumber(totalCount);
  const countText =
    totalCount > places.length
      ? t('targets.library.partialCount', { shown: places.length, value })
      : t('targets.library.count', { count: totalCount, value });

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('targets.library.search')}
          value={inputs.libraryQuery}
          onChangeText={(libraryQuery) => changeInputs({ libraryQuery })}
        />
      </View>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {[null, ...LIBRARY_CATEGORIES].map((libraryCategory) => (
            <Chip
              key={libraryCategory}
              label={t(`targets.library.categories.${libraryCategory ?? 'all'}`)}
              isSelected={libraryCategory === category}
              onPress={() => changeInputs({ libraryCategory })}
            />
          ))}
        </ScrollView>
      </View>
      <FlatList
        // New results start at the top.
        key={`${category} ${query}`}
        data={places}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          totalCount > 0 ? (
            <SectionHeader
              title={countText}
              detail={origin ? t('targets.sort.distance') : undefined}
            />
          ) : undefined
        }
        ListEmptyComponent={
          <StateView
            icon="book-search-outline"
            tone="neutral"
            title={t('targets.library.emptyTitle')}
            message={t('targets.library.emptyMessage')}
            secondaryAction={{
              label: t('targets.coordinates.search'),
              onPress: () => changeInputs(routeAddress(query, inputs.noteText)),
            }}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === places.length - 1}>
            <LibraryPlaceRow
              place={item}
              query={query}
              trueHeadingDeg={trueHeadingDeg}
              onPress={() => choosePlace('library', convertLibraryPlace(item))}
            />
          </ListGroupItem>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SCREEN_MARGIN, paddingBottom: 6 },
  chips: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  list: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
