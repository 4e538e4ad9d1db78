import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { TextField } from '../../ui/forms/TextField';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import type { LockedState, RestoreSession } from './model/RestoreSession';

interface UnlockFormProps {
  readonly session: RestoreSession;
  readonly state: LockedState;
}

export function UnlockForm({ session, state }: UnlockFormProps): ReactElement {
  const { t } = useLocalization();
  const [passphrase, setPassphrase] = useState(state.wrongPassphrase ?? '');
  const unlockFile = (): void => void session.unlockFile(passphrase);
  return (
    <Screen
      footer={
        <Button
          icon="lock-open-outline"
          label={t('backup.restore.unlock')}
          isDisabled={passphrase === ''}
          onPress={unlockFile}
        />
      }
    >
      <AppBar title={t('backup.restore.title')} />
      <ScreenContent style={styles.content}>
        <Banner
          icon="file-lock-outline"
          title={state.fileName}
          action={{ label: t('backup.restore.change'), onPress: () => session.chooseFile() }}
        />
        <TextField
          secureTextEntry
          autoFocus
          label={t('backup.passphrase.label')}
          value={passphrase}
          helperText={t('backup.restore.passphraseHelp')}
          errorText={
            passphrase === state.wrongPassphrase ? t('backup.passphrase.wrong') : undefined
          }
          onChangeText={setPassphrase}
          onSubmitEditing={unlockFile}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 8 },
});
