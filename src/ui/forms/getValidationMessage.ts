import type { TFunction } from 'i18next';
import { type Schema, ValidationError } from 'yup';

/** The message for the first rule of `schema` that `value` breaks; undefined when it is valid. */
export function getValidationMessage(
  schema: Schema,
  value: unknown,
  t: TFunction,
): string | undefined {
  try {
    schema.validateSync(value);
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    if (error.type === 'required') {
      return t('common.validation.required');
    }
    if (error.type === 'max' && schema.type === 'string') {
      return t('common.validation.tooLong', { maximum: String(error.params?.max) });
    }
    return t('common.validation.invalid');
  }
}
