import { object } from 'yup';

import { MAXIMUM_PEER_NAME_LENGTH } from '../../../core/link-protocol/protocolConstants';
import { createNameSchema } from '../../../store/fieldSchemas';
import type { TextFieldProps } from '../../../ui/forms/TextField';
import { useForm } from '../../../ui/forms/useForm';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';

const formSchema = object({ name: createNameSchema(MAXIMUM_PEER_NAME_LENGTH) });

interface NameField {
  readonly fieldProps: TextFieldProps;
  /** Returns the trimmed name, or null after showing why it is invalid. */
  readonly validateName: () => string | null;
}

/** The name is stored as it is typed, so leaving loses nothing. */
export function useNameField(): NameField {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const form = useForm({
    schema: formSchema,
    initialValues: { name: useObservable(store.linkName) },
    describeError: ({ type }) => (type === 'required' ? t('link.name.required') : undefined),
  });
  return {
    fieldProps: {
      ...form.getFieldProps('name'),
      label: t('link.name.label'),
      onChangeText: store.linkName.setValue,
      autoCapitalize: 'words',
      autoComplete: 'given-name',
      autoCorrect: false,
      enterKeyHint: 'done',
    },
    validateName: () => form.submitValues()?.name ?? null,
  };
}
