import type { TFunction } from 'i18next';
import { useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { type Schema, ValidationError } from 'yup';

import { useLocalization } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import type { TextFieldProps } from './TextField';

interface FormOptions<Values, Output> {
  readonly schema: Schema<Output>;
  /** A field follows its initial value until the user edits it. */
  readonly initialValues: Values;
  /** Fields whose text is invalid until it is complete, such as a host name. */
  readonly fieldsValidatedOnBlur?: readonly (keyof Values)[];
  /** Returns the text for `error`, or undefined for the generic one. */
  readonly describeError?: (error: ValidationError) => string | undefined;
}

export interface Form<Values, Output = Values> {
  readonly values: Values;
  readonly isEdited: boolean;
  readonly isValid: boolean;
  changeValues(changes: Partial<Values>): void;
  /** Discards the edits of `fieldNames`, which follow their initial values again. */
  resetFields(fieldNames: readonly (keyof Values)[]): void;
  getFieldProps(fieldName: keyof Values): Omit<TextFieldProps, 'label'>;
  /**
   * Applies `changes`, shows the errors of `fieldNames` (default: all) and focuses the first
   * invalid field. Returns whether all of `fieldNames` are valid.
   */
  validateFields(fieldNames?: readonly (keyof Values)[], changes?: Partial<Values>): boolean;
  /** Returns the values as the schema casts them, or null after showing their errors. */
  submitValues(): Output | null;
}

function listErrors(schema: Schema, values: object): ValidationError[] {
  try {
    schema.validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner;
  }
}

function describeGenericError({ type, params }: ValidationError, t: TFunction): string {
  if (type === 'max' && typeof params?.value === 'string') {
    return t('common.validation.tooLong', { maximum: String(params.max) });
  }
  return t(type === 'required' ? 'common.validation.required' : 'common.validation.invalid');
}

/** A field with text shows its error at once. An empty field shows it after a submission. */
export function useForm<Values extends object, Output>({
  schema,
  initialValues,
  fieldsValidatedOnBlur = [],
  describeError,
}: FormOptions<Values, Output>): Form<Values, Output> {
  type FieldName = keyof Values;
  const { feedback } = useRuntime();
  const { t } = useLocalization();
  const [inputs] = useState(() => new Map<FieldName, TextInputInstance | null>());
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [submittedFields, setSubmittedFields] = useState<readonly FieldName[]>([]);
  const [incompleteField, setIncompleteField] = useState<FieldName | null>(null);
  const values: Values = { ...initialValues, ...edits };
  const errors = listErrors(schema, values);

  function changeValues(changes: Partial<Values>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function resetFields(fieldNames: readonly FieldName[]): void {
    setEdits((previousEdits) => {
      const remainingEdits = { ...previousEdits };
      fieldNames.forEach((fieldName) => delete remainingEdits[fieldName]);
      return remainingEdits;
    });
  }

  function getErrorText(fieldName: FieldName): string | undefined {
    const error = errors.find(({ path }) => path === fieldName);
    const isVisible =
      fieldName !== incompleteField &&
      (values[fieldName] !== '' || submittedFields.includes(fieldName));
    return error && isVisible
      ? (describeError?.(error) ?? describeGenericError(error, t))
      : undefined;
  }

  function validateFields(
    fieldNames: readonly FieldName[] = Object.keys(values) as FieldName[],
    changes: Partial<Values> = {},
  ): boolean {
    changeValues(changes);
    setSubmittedFields(fieldNames);
    setIncompleteField(null);
    const newErrors = listErrors(schema, { ...values, ...changes });
    const invalidField = fieldNames.find((name) => newErrors.some(({ path }) => path === name));
    if (invalidField === undefined) {
      return true;
    }
    // The focus scrolls the field into view.
    inputs.get(invalidField)?.focus();
    // A field announces its error only when the error appears.
    const visibleErrorText = getErrorText(invalidField);
    if (visibleErrorText !== undefined) {
      feedback.announceEvent(visibleErrorText);
    }
    return false;
  }

  return {
    values,
    isEdited: JSON.stringify(values) !== JSON.stringify(initialValues),
    isValid: errors.length === 0,
    changeValues,
    resetFields,
    validateFields,
    submitValues: () => (validateFields() ? schema.cast(values) : null),
    getFieldProps: (fieldName) => ({
      ref: (input) => void inputs.set(fieldName, input),
      value: String(values[fieldName]),
      errorText: getErrorText(fieldName),
      onChangeText(text) {
        setEdits((previousEdits) => ({ ...previousEdits, [fieldName]: text }));
        setIncompleteField(fieldsValidatedOnBlur.includes(fieldName) ? fieldName : null);
      },
      onBlur: () => setIncompleteField(null),
    }),
  };
}
