import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { TextField } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { describeLocationError } from '../locationTexts';
import {
  type LocationTextError,
  type LocationTextResult,
  resolveLocationText,
} from '../model/resolveLocationText';
import { CandidateList } from './CandidateList';
import { PasteButton } from './PasteButton';

/** Every valid input passes through these errors, so they are not shown while the user types. */
const UNFINISHED_INPUT_ERRORS: readonly LocationTextError['error'][] = [
  'incomplete',
  'no_location',
];

export function useLocationText(text: string, reference: LatLon | null): LocationTextResult {
  const { language } = useLocalization();
  return useMemo(() => resolveLocationText(text, reference, language), [text, reference, language]);
}

interface CoordinateFieldProps {
  readonly text: string;
  readonly result: LocationTextResult;
  readonly onChangeText: (text: string) => void;
}

export function CoordinateField({
  text,
  result,
  onChangeText,
}: CoordinateFieldProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [isTyping, setIsTyping] = useState(false);
  const isErrorVisible =
    'error' in result &&
    text.trim() !== '' &&
    !(isTyping && UNFINISHED_INPUT_ERRORS.includes(result.error));
  const candidates = ('error' in result && result.candidates) || [];

  function changeText(newText: string): void {
    setIsTyping(newText.length <= text.length + 1);
    onChangeText(newText);
  }

  return (
    <View>
      <TextField
        label={t('targets.coordinates.label')}
        helperText={t('targets.coordinates.hint')}
        errorText={isErrorVisible ? describeLocationError(result, localization) : undefined}
        script="latin"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        onBlur={() => setIsTyping(false)}
        trailing={<PasteButton color="onSurfaceVariant" onPaste={changeText} />}
      />
      {candidates.length > 0 && (
        <>
          <SectionHeader title={t('targets.coordinates.chooseCandidate')} />
          <CandidateList
            candidates={candidates}
            onSelect={(candidate) => onChangeText(formatCoordinates(candidate, 'decimal'))}
          />
        </>
      )}
    </View>
  );
}
