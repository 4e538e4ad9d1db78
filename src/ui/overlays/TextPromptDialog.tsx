import type { ReactElement } from 'react';
import { object, type Schema } from 'yup';

import { Button, ButtonRow } from '../components/Button';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { useForm } from '../forms/useForm';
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
  const form = useForm({
    schema: object({ text: schema }),
    initialValues: { text: initialText },
    describeError: () => invalidMessage,
  });
  const textProps = form.getFieldProps('text');
  const conflictText = form.isValid ? findConflict?.(schema.cast(form.values.text)) : undefined;
  const isValid = form.isValid && conflictText === undefined;

  function submitText(): void {
    if (form.validateFields() && isValid) {
      onDismiss();
      onSubmit(schema.cast(form.values.text));
    }
  }

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <TextField
        {...fieldProps}
        {...textProps}
        autoFocus
        selectTextOnFocus
        surroundingColor="surface"
        errorText={textProps.errorText ?? conflictText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button variant="tonal" label={t('common.actions.cancel')} onPress={onDismiss} />
        <Button label={t('common.actions.save')} isDisabled={!isValid} onPress={submitText} />
      </ButtonRow>
    </Dialog>
  );
}
