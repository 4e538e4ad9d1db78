import { type ReactElement, useState } from 'react';

import { IconButton } from '../../../ui/components/IconButton';
import { TextField, type TextFieldProps } from '../../../ui/forms/TextField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { VERBATIM_INPUT_PROPS } from '../connection/AddressFields';
import type { ConnectionForm, TextFieldName } from '../connection/useConnectionForm';
import type { StreamState } from '../model/streams/StreamState';
import type { CorrectionDraft } from './CorrectionDraft';

interface FormProps {
  readonly form: ConnectionForm<CorrectionDraft>;
}

interface CasterFieldProps extends FormProps, Partial<TextFieldProps> {
  readonly name: TextFieldName;
}

export function CasterField({
  form,
  name,
  errorText,
  ...fieldProps
}: CasterFieldProps): ReactElement {
  const { t } = useLocalization();
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
      label={t(`gnss.form.${name}`)}
      value={form.draft[name]}
      errorText={form.getErrorText(name) ?? errorText}
      onChangeText={(text) => form.updateDraft({ [name]: text })}
    />
  );
}

export function PasswordField({ form }: FormProps): ReactElement {
  const { t } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <CasterField
      form={form}
      name="password"
      secureTextEntry={!isVisible}
      helperText={t('gnss.form.passwordHelp')}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          label={t(isVisible ? 'gnss.form.hidePassword' : 'gnss.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function EphemerisMountpointField({
  form,
  stream,
}: FormProps & { readonly stream: StreamState }): ReactElement {
  const { t } = useLocalization();
  const hasFailed = stream.status === 'failed' && !form.hasUnsavedInput;
  return (
    <CasterField
      form={form}
      name="ephemerisMountpoint"
      helperText={t('gnss.form.ephemerisHelp')}
      errorText={hasFailed ? t(`gnss.failures.${stream.failure}.title`) : undefined}
    />
  );
}
