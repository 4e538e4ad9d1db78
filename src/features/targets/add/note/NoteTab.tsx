import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { normalizeSearchText } from '../../../../core/text/normalizeSearchText';
import { TextField } from '../../../../ui/forms/TextField';
import { useDebouncedText } from '../../../../ui/hooks/useDebouncedText';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../../ui/layout/Screen';
import { useLocationText } from '../../form/CoordinateField';
import { describeLocationError } from '../../locationTexts';
import { isPlainText } from '../../model/resolveLocationText';
import { useCoarsePosition } from '../../useCoarsePosition';
import type { ChosenPlace } from '../ChosenPlace';
import type { SourceTabProps } from '../useSourceInputs';
import { TextSearchResults } from './TextSearchResults';

export function NoteTab({
  inputs: { noteText },
  changeInputs,
  choosePlace,
}: SourceTabProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const result = useLocationText(useDebouncedText(noteText), useCoarsePosition());
  const hasError = 'error' in result && !isPlainText(result);

  /** The text becomes the target's note, unless it only repeats the name. */
  function selectPlace(place: ChosenPlace): void {
    const repeatsName = normalizeSearchText(place.name ?? '').includes(
      normalizeSearchText(noteText),
    );
    choosePlace('note', { ...place, note: repeatsName ? '' : noteText.trim() });
  }

  return (
    <ScreenContent style={styles.content}>
      <TextField
        label={t('targets.note.label')}
        placeholder={t('targets.note.placeholder')}
        errorText={hasError ? describeLocationError(result, localization) : undefined}
        multiline
        value={noteText}
        onChangeText={(text) => changeInputs({ noteText: text })}
      />
      <TextSearchResults
        text={noteText}
        onSelect={selectPlace}
        onOpenTab={(tab) => changeInputs({ tab })}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 20 },
});
