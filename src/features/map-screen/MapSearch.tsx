import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeSphericalDistanceM } from '../../core/geodesy/distance';
import type { LatLon } from '../../core/geodesy/LatLon';
import type { LibraryCategory } from '../../core/library/LibraryPlace';
import { searchLibrary } from '../../core/library/searchLibrary';
import {
  type MapPlace,
  PLACE_CATEGORIES,
  type PlaceCategory,
  type PlaceKind,
} from '../../core/map/places/MapPlace';
import { Button } from '../../ui/components/Button';
import { Chip } from '../../ui/components/Chip';
import { IconButton } from '../../ui/components/IconButton';
import { ListGroupItem } from '../../ui/components/ListGroup';
import { StateView } from '../../ui/components/StateView';
import { PlainTextInput } from '../../ui/forms/PlainTextInput';
import { useAnimatedTrueHeading } from '../../ui/hooks/useAnimatedAngle';
import { useDebouncedText } from '../../ui/hooks/useDebouncedText';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { Overlay } from '../../ui/overlays/Overlay';
import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { PLACE_ICON_NAMES } from '../map/places/placeIcons';
import { usePlaceSearch } from '../map/places/usePlaceSearch';
import { describeLibraryPlace } from '../targets/add/LibraryPlaceRow';
import { MapPlaceRow } from '../targets/MapPlaceRow';
import { useCoarsePosition } from '../targets/useCoarsePosition';
import { type MapSelection, selectMapPlace } from './MapSelection';
import { SearchCapsule } from './SearchBar';

const MAP_RESULT_LIMIT = 30;
const LIBRARY_RESULT_LIMIT = 5;
/** The map and the library put a large city's centre a few kilometres apart. */
const SAME_PLACE_DISTANCE_M = 10_000;
const CATEGORIES: readonly PlaceCategory[] = ['peaks', 'huts', 'water', 'towns'];
const LIBRARY_KINDS: Record<LibraryCategory, PlaceKind> = {
  landmark: 'sight',
  city: 'city',
  mountain: 'peak',
  holySite: 'worship',
};

interface MapSearchProps {
  /** Orders the results while the user's position is unknown. */
  readonly mapCenter: LatLon | null;
  readonly onShow: (results: readonly MapSelection[]) => void;
  readonly onClose: () => void;
}

interface SearchResult extends MapPlace {
  /** Tells a library place from its namesakes in other regions. */
  readonly subtitle?: string;
}

/** Built-in places, with which the user can reach an area that is not downloaded yet. */
function useLibraryPlaces(query: string, origin: LatLon | null): SearchResult[] {
  const localization = useLocalization();
  return useMemo(() => {
    if (query.trim() === '') {
      return [];
    }
    const { places } = searchLibrary({
      query,
      category: null,
      language: localization.language,
      origin,
      limit: LIBRARY_RESULT_LIMIT,
    });
    return places.map((place) => ({
      ...place,
      kind: LIBRARY_KINDS[place.category],
      subtitle: describeLibraryPlace(place, localization),
    }));
  }, [localization, origin, query]);
}

function isSamePlace(first: MapPlace, second: MapPlace): boolean {
  return (
    first.name === second.name && computeSphericalDistanceM(first, second) < SAME_PLACE_DISTANCE_M
  );
}

function EmptySearch({ hasQuery }: { readonly hasQuery: boolean }): ReactElement {
  const { t } = useLocalization();
  const hasAreas = useObservable(useRuntime().store.offlineMaps).some(({ area }) => area);
  return (
    <StateView
      icon="map-search-outline"
      tone={hasQuery ? 'neutral' : 'primary'}
      title={t(hasQuery ? 'map.search.noMatch' : 'map.search.startTitle')}
      message={t(hasAreas ? 'map.search.scope' : 'map.search.noAreas')}
    />
  );
}

/** Covers the map while the user searches. */
export function MapSearch({ mapCenter, onShow, onClose }: MapSearchProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const trueHeadingDeg = useAnimatedTrueHeading();
  const origin = useCoarsePosition() ?? mapCenter;
  const [typedText, setTypedText] = useState('');
  const [category, setCategory] = useState<PlaceCategory | null>(null);
  const text = useDebouncedText(typedText);
  const mapPlaces = usePlaceSearch({ text, category, origin, limit: MAP_RESULT_LIMIT }) ?? [];
  const libraryPlaces = useLibraryPlaces(category ? '' : text, origin).filter(
    (libraryPlace) => !mapPlaces.some((place) => isSamePlace(place, libraryPlace)),
  );
  const places: SearchResult[] = [...mapPlaces, ...libraryPlaces];
  const insets = useSafeAreaInsets();

  function showPlaces(chosenPlaces: readonly MapPlace[]): void {
    onShow(chosenPlaces.map((place) => selectMapPlace(place, localization)));
  }

  return (
    <Overlay label={t('map.search.prompt')} backdropColor="background" onDismiss={onClose}>
      <View style={[styles.page, { paddingBottom: Math.max(insets.bottom, 8) }]}>
        <SearchCapsule onBack={onClose}>
          <PlainTextInput
            autoFocus
            role="searchbox"
            aria-label={t('map.search.prompt')}
            placeholder={t('map.search.prompt')}
            value={typedText}
            onChangeText={setTypedText}
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.input}
          />
          {typedText !== '' && (
            <IconButton
              icon="close"
              label={t('common.actions.clear')}
              onPress={() => setTypedText('')}
            />
          )}
        </SearchCapsule>
        <View>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}
          >
            {CATEGORIES.map((value) => (
              <Chip
                key={value}
                icon={PLACE_ICON_NAMES[PLACE_CATEGORIES[value][0]]}
                label={t(`map.search.categories.${value}`)}
                isSelected={value === category}
                onPress={() => setCategory(value === category ? null : value)}
              />
            ))}
          </ScrollView>
        </View>
        <FlatList
          // New results start at the top.
          key={`${category} ${text}`}
          data={places}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListEmptyComponent={<EmptySearch hasQuery={text !== '' || category !== null} />}
          renderItem={({ item, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === places.length - 1}>
              <MapPlaceRow
                place={item}
                query={text}
                subtitle={item.subtitle}
                trueHeadingDeg={trueHeadingDeg}
                onPress={() => showPlaces([item])}
              />
            </ListGroupItem>
          )}
        />
        {mapPlaces.length > 1 && (
          <Button
            variant="tonal"
            icon="map-outline"
            label={t('map.search.showAll')}
            onPress={() => showPlaces(mapPlaces)}
            style={styles.showButton}
          />
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  input: { minHeight: MINIMUM_TOUCH_SIZE, paddingHorizontal: 4 },
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8, gap: 8 },
  list: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  showButton: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
