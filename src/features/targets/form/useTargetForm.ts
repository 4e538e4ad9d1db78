import { type Ref, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';

import { type Target, targetNameSchema, targetNoteSchema } from '../../../store/targets';
import { getValidationMessage } from '../../../ui/forms/getValidationMessage';
import { useLocalization } from '../../../ui/hooks/useLocalization';

export type TargetFormValues = Pick<Target, 'name' | 'collectionId' | 'colour' | 'icon' | 'note'>;

export interface TargetForm {
  readonly values: TargetFormValues;
  readonly errors: { readonly name?: string; readonly note?: string };
  readonly isEdited: boolean;
  readonly nameInputRef: Ref<TextInputInstance>;
  changeValues(changes: Partial<TargetFormValues>): void;
  /** Returns the trimmed values, or null after making the errors visible. */
  submitValues(): TargetFormValues | null;
}

/** A field follows `initialValues` until the user edits it, so a source can suggest a name. */
export function useTargetForm(initialValues: TargetFormValues): TargetForm {
  const { t } = useLocalization();
  const [edits, setEdits] = useState<Partial<TargetFormValues>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const nameInputRef = useRef<TextInputInstance>(null);
  const values = { ...initialValues, ...edits };
  const nameError = getValidationMessage(targetNameSchema, values.name, t);
  const noteError = getValidationMessage(targetNoteSchema, values.note, t);
  return {
    values,
    errors: { name: wasSubmitted || values.name !== '' ? nameError : undefined, note: noteError },
    isEdited: JSON.stringify(values) !== JSON.stringify(initialValues),
    nameInputRef,
    changeValues: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    submitValues() {
      setWasSubmitted(true);
      if (nameError !== undefined) {
        // Focus scrolls the field into view.
        nameInputRef.current?.focus();
      }
      return nameError === undefined && noteError === undefined
        ? { ...values, name: values.name.trim(), note: values.note.trim() }
        : null;
    },
  };
}
