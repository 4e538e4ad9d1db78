import { type ReactElement, useState } from 'react';

import type {
  LocationErrorCode,
  LocationParseResult,
} from '../../../core/coordinates/LocationParseResult';
import { IconButton } from '../../../ui/components/IconButton';
import { TextField } from '../../../ui/forms/TextField';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { describeLocationError } from './describeLocationError';

/** Every valid input passes through these errors, so they are not shown while the user types. */
const UNFINISHED_INPUT_ERRORS: readonly LocationErrorCode[] = ['incomplete', 'no_location'];

interface CoordinateFieldProps {
  readonly text: string;
  readonly parseResult: LocationParseResult;
  readonly onChangeText: (text: string) => void;
}

export function CoordinateField({
  text,
  parseResult,
  onChangeText,
}: CoordinateFieldProps): ReactElement {
  const { clipboard } = useRuntime().services;
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const [isTyping, setIsTyping] = useState(false);
  const isErrorVisible =
    'error' in parseResult &&
    text.trim() !== '' &&
    !(isTyping && UNFINISHED_INPUT_ERRORS.includes(parseResult.error));

  function changeText(newText: string): void {
    setIsTyping(newText.length <= text.length + 1);
    onChangeText(newText);
  }

  return (
    <TextField
      label={t('targets.coordinates.label')}
      helperText={t('targets.coordinates.hint')}
      errorText={isErrorVisible ? describeLocationError(parseResult, t) : undefined}
      script="latin"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={changeText}
      onBlur={() => setIsTyping(false)}
      trailing={
        <IconButton
          icon="clipboard-outline"
          color="onSurfaceVariant"
          label={t('targets.coordinates.paste')}
          onPress={() => clipboard.readText().then(changeText, showFailure)}
        />
      }
    />
  );
}
