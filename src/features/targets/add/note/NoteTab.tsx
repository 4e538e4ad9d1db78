import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { normalizeSearchText } from '../../../../core/text/normalizeSearchText';
import { Button } from '../../../../ui/components/Button';
import { ListGroup } from '../../../../ui/components/ListGroup';
import { SectionHeader } from '../../../../ui/components/SectionHeader';
import { SkeletonList } from '../../../../ui/components/SkeletonList';
import { TextField } from '../../../../ui/forms/TextField';
import { useDebouncedText } from '../../../../ui/hooks/useDebouncedText';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../../ui/layout/Screen';
import { CandidateList } from '../../form/CandidateList';
import { useLocationText } from '../../form/CoordinateField';
import { describeLocationError } from '../../locationTexts';
import type { LocationTextError } from '../../model/resolveLocationText';
import { extractNoteQuery, findLibraryPlacesInText, splitLabel } from '../../model/searchNote';
import { PlaceRow } from '../../PlaceRow';
import { useCoarsePosition } from '../../useCoarsePosition';
import { type ChosenPlace, convertLibraryPlace, suggestPlaceName } from '../ChosenPlace';
import { LibraryPlaceRow } from '../LibraryPlaceRow';
import type { SourceTabProps } from '../useSourceInputs';
import { SearchProblemView } from './SearchProblemView';
import { useOnlineSearch } from './useOnlineSearch';

const LIBRARY_RESULT_LIMIT = 3;
/** The results for ordinary text, which has no coordinates. */
const PLAIN_TEXT_ERRORS: readonly LocationTextError['error'][] = [
  'no_location',
  'incomplete',
  'needs_geocoding',
];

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

export function NoteTab({
  inputs: { noteText },
  changeInputs,
  choosePlace,
}: SourceTabProps): ReactElement {
  const localization = useLocalization();
  const { t, language } = localization;
  const origin = useCoarsePosition();
  const { state, startSearch } = useOnlineSearch(noteText);

  const settledText = useDebouncedText(noteText);
  const textResult = useLocationText(settledText, origin);
  const locations =
    'location' in textResult ? [textResult.location] : (textResult.candidates ?? []);
  const textError = 'error' in textResult ? textResult : null;
  const isPlainText = textError !== null && PLAIN_TEXT_ERRORS.includes(textError.error);
  // The town beside a Plus Code is not the place that the note means.
  const libraryText = isPlainText && !textError.shortPlusCode ? settledText : '';
  const libraryPlaces = useMemo(
    () =>
      findLibraryPlacesInText({
        query: extractNoteQuery(libraryText),
        language,
        origin,
        limit: LIBRARY_RESULT_LIMIT,
      }),
    [libraryText, language, origin],
  );

  /** The text becomes the target's note, unless it only repeats the name. */
  function selectPlace(place: ChosenPlace): void {
    const name = place.name ?? suggestPlaceName(place, localization);
    const repeatsName = normalizeSearchText(name).includes(normalizeSearchText(noteText));
    choosePlace('note', { ...place, name, note: repeatsName ? '' : noteText.trim() });
  }

  return (
    <ScreenContent style={styles.content}>
      <TextField
        label={t('targets.note.label')}
        placeholder={t('targets.note.placeholder')}
        errorText={
          textError && !isPlainText ? describeLocationError(textError, localization) : undefined
        }
        multiline
        value={noteText}
        onChangeText={(text) => changeInputs({ noteText: text })}
      />
      {startSearch && (
        <Button
          variant={state.status === 'idle' ? 'filled' : 'tonal'}
          icon="magnify"
          label={t('targets.note.search')}
          isDisabled={noteText.trim() === '' || state.status === 'searching'}
          onPress={() => {
            Keyboard.dismiss();
            void startSearch();
          }}
          style={styles.searchButton}
        />
      )}
      {locations.length > 0 && (
        <ResultSection title={t('targets.note.coordinatesFound')}>
          <CandidateList candidates={locations} onSelect={selectPlace} />
        </ResultSection>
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
                  onPress={() => selectPlace({ ...position, name })}
                />
              );
            })}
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
                query=""
                onPress={() => selectPlace(convertLibraryPlace(place))}
              />
            ))}
          </ListGroup>
        </ResultSection>
      )}
      {state.status === 'problem' && (
        <SearchProblemView
          problem={state.problem}
          hasOtherResults={locations.length + libraryPlaces.length > 0}
          onOpenTab={(tab) => changeInputs({ tab })}
        />
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 20 },
  searchButton: { marginTop: 12 },
});
