import { type ReactElement, useState } from 'react';

import { IconButton } from '../../ui/components/IconButton';
import { TextField, type TextFieldProps } from '../../ui/forms/TextField';
import { useLocalization } from '../../ui/hooks/useLocalization';

export function PassphraseField(props: TextFieldProps): ReactElement {
  const { t } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          label={t(isVisible ? 'backup.passphrase.hide' : 'backup.passphrase.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
