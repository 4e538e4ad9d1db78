import { useState } from 'react';

import { MAXIMUM_PEER_NAME_LENGTH } from '../../../core/link-protocol/protocolConstants';
import { createNameSchema } from '../../../store/fieldSchemas';
import { getValidationMessage } from '../../../ui/forms/getValidationMessage';
import type { TextFieldProps } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';

/** The user's name in link sessions. It is the only session data that is stored. */
export const linkNameSchema = createNameSchema(MAXIMUM_PEER_NAME_LENGTH);

interface NameField {
  readonly fieldProps: TextFieldProps;
  /** Returns the trimmed name, or null after showing why it is invalid. */
  readonly validateName: () => string | null;
}

/** The text is stored as it is typed, so leaving the form loses nothing. */
export function useNameField(): NameField {
  const { feedback, store } = useRuntime();
  const { t } = useLocalization();
  const text = useObservable(store.linkName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmpty = text.trim() === '';
  const errorText = isEmpty
    ? t('link.name.required')
    : getValidationMessage(linkNameSchema, text, t);
  const showsError = wasSubmitted || !isEmpty;
  return {
    fieldProps: {
      label: t('link.name.label'),
      value: text,
      onChangeText: store.linkName.setValue,
      errorText: showsError ? errorText : undefined,
      autoCapitalize: 'words',
      autoComplete: 'given-name',
      autoCorrect: false,
      enterKeyHint: 'done',
    },
    validateName() {
      setWasSubmitted(true);
      if (errorText === undefined) {
        return linkNameSchema.cast(text);
      }
      // The field announces an error when it appears, but not on a later submission.
      if (showsError) {
        feedback.announceEvent(errorText);
      }
      return null;
    },
  };
}
