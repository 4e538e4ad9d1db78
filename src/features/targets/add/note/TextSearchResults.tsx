import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../../../ui/components/Button';
import { ListGroup } from '../../../../ui/components/ListGroup';
import { SectionHeader } from '../../../../ui/components/SectionHeader';
import { SkeletonList } from '../../../../ui/components/SkeletonList';
import { useDebouncedText } from '../../../../ui/hooks/useDebouncedText';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { usePlaceSearch } from '../../../map/places/usePlaceSearch';
import { CandidateList } from '../../form/CandidateList';
import { useLocationText } from '../../form/CoordinateField';
import { MapPlaceRow } from '../../MapPlaceRow';
import { isPlainText } from '../../model/resolveLocationText';
import { extractNoteQuery, findLibraryPlacesInText, splitLabel } from '../../model/searchNote';
import { PlaceRow } from '../../PlaceRow';
import { useCoarsePosition } from '../../useCoarsePosition';
import {
  type ChosenPlace,
  convertLibraryPlace,
  convertMapPlace,
  suggestPlaceName,
} from '../ChosenPlace';
import { LibraryPlaceRow } from '../LibraryPlaceRow';
import type { SourceTab } from '../useSourceInputs';
import { SearchProblemView } from './SearchProblemView';
import { useOnlineSearch } from './useOnlineSearch';

const LIBRARY_RESULT_LIMIT = 5;
const MAP_RESULT_LIMIT = 8;

function ResultSection({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      {children}
    </>
  );
}

interface TextSearchResultsProps {
  readonly text: string;
  readonly onSelect: (place: ChosenPlace) => void;
  readonly onOpenTab: (tab: SourceTab) => void;
}

/** The positions and library places in `text`, and the online search for it. */
export function TextSearchResults({
  text,
  onSelect,
  onOpenTab,
}: TextSearchResultsProps): ReactElement {
  const localization = useLocalization();
  const { t, language } = localization;
  const origin = useCoarsePosition();
  const { state, startSearch } = useOnlineSearch(text);

  const settledText = useDebouncedText(text);
  const textResult = useLocationText(settledText, origin);
  const locations =
    'location' in textResult ? [textResult.location] : (textResult.candidates ?? []);
  // The town beside a Plus Code is not the place that the note means.
  const libraryQuery =
    'error' in textResult && isPlainText(textResult) && !textResult.shortPlusCode
      ? extractNoteQuery(settledText)
      : '';
  const libraryPlaces = useMemo(
    () =>
      findLibraryPlacesInText({
        query: libraryQuery,
        language,
        origin,
        limit: LIBRARY_RESULT_LIMIT,
      }),
    [libraryQuery, language, origin],
  );

  const mapPlaces = usePlaceSearch({ text: libraryQuery, origin, limit: MAP_RESULT_LIMIT }) ?? [];
  const hasOfflineResults = locations.length + mapPlaces.length + libraryPlaces.length > 0;
  // The results replace the button, so that they start where the user is looking.
  const isSearchOffered = state.status === 'idle' || state.status === 'problem';

  return (
    <>
      {mapPlaces.length > 0 && (
        <ResultSection title={t('map.offlineMaps.title')}>
          <ListGroup>
            {mapPlaces.map((place, index) => (
              <MapPlaceRow
                key={index}
                place={place}
                query={libraryQuery}
                onPress={() => onSelect(convertMapPlace(place, localization))}
              />
            ))}
          </ListGroup>
        </ResultSection>
      )}
      {libraryPlaces.length > 0 && (
        <ResultSection title={t('targets.sources.library')}>
          <ListGroup>
            {libraryPlaces.map((place) => (
              <LibraryPlaceRow
                key={place.id}
                place={place}
                query={libraryQuery}
                onPress={() => onSelect({ ...convertLibraryPlace(place), source: 'library' })}
              />
            ))}
          </ListGroup>
        </ResultSection>
      )}
      {locations.length > 0 && (
        <ResultSection title={t('targets.note.coordinatesFound')}>
          <CandidateList
            candidates={locations}
            onSelect={(location) =>
              onSelect({ name: suggestPlaceName(location, localization), ...location })
            }
          />
        </ResultSection>
      )}
      {startSearch && isSearchOffered && (
        <Button
          variant={state.status === 'idle' && !hasOfflineResults ? 'filled' : 'tonal'}
          icon="magnify"
          label={t('targets.note.search')}
          isDisabled={text.trim() === ''}
          onPress={() => {
            Keyboard.dismiss();
            void startSearch();
          }}
          style={styles.searchButton}
        />
      )}
      {state.status === 'searching' && (
        <ResultSection title={t('targets.note.searching')}>
          <SkeletonList rowCount={3} />
        </ResultSection>
      )}
      {state.status === 'found' && (
        <ResultSection title={t('targets.note.results')}>
          <ListGroup>
            {state.places.map(({ label, ...position }, index) => {
              const { name, area } = splitLabel(label);
              return (
                <PlaceRow
                  key={index}
                  icon="map-marker-outline"
                  position={position}
                  title={name}
                  subtitle={area || undefined}
                  onPress={() => onSelect({ ...position, name, source: 'note' })}
                />
              );
            })}
          </ListGroup>
        </ResultSection>
      )}
      {state.status === 'problem' && (
        <SearchProblemView
          problem={state.problem}
          hasOtherResults={hasOfflineResults}
          onOpenTab={onOpenTab}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginTop: 12 },
});
