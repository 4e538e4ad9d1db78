import { type ReactElement, useState } from 'react';
import type { Schema } from 'yup';

import { Button, ButtonRow } from '../components/Button';
import { getValidationMessage } from '../forms/getValidationMessage';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { useLocalization } from '../hooks/useLocalization';
import { Dialog } from './Dialog';

interface TextPromptDialogProps<Value> extends Pick<
  TextFieldProps,
  'label' | 'helperText' | 'characterLimit' | 'inputMode'
> {
  readonly title: string;
  readonly initialText: string;
  /** Validates the text and converts it to the value that `onSubmit` receives. */
  readonly schema: Schema<Value>;
  /** Replaces the generic validation messages. */
  readonly invalidMessage?: string;
  /** Returns the error text for a value that `schema` accepts but the caller does not. */
  readonly findConflict?: (value: Value) => string | undefined;
  readonly onSubmit: (value: Value) => void;
  /** Called whenever the dialog closes, also just before `onSubmit`. */
  readonly onDismiss: () => void;
}

/** Asks for one value, such as a name. */
export function TextPromptDialog<Value>({
  title,
  initialText,
  schema,
  invalidMessage,
  findConflict,
  onSubmit,
  onDismiss,
  ...fieldProps
}: TextPromptDialogProps<Value>): ReactElement {
  const { t } = useLocalization();
  const [text, setText] = useState(initialText);
  const validationMessage =
    getValidationMessage(schema, text, t) ?? findConflict?.(schema.validateSync(text));
  const isValid = validationMessage === undefined;

  function submitText(): void {
    if (isValid) {
      onDismiss();
      onSubmit(schema.validateSync(text));
    }
  }

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        surroundingColor="surface"
        value={text}
        errorText={
          isValid || text === initialText ? undefined : (invalidMessage ?? validationMessage)
        }
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button variant="tonal" label={t('common.actions.cancel')} onPress={onDismiss} />
        <Button label={t('common.actions.save')} isDisabled={!isValid} onPress={submitText} />
      </ButtonRow>
    </Dialog>
  );
}
