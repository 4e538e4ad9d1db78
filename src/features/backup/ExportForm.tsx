import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  arePassphrasesEqual,
  isPassphraseTooShort,
  MINIMUM_PASSPHRASE_LENGTH,
} from '../../core/backup/passphrase';
import { readBackupTables } from '../../store/backupSchema';
import { AppText } from '../../ui/components/AppText';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { useAnnouncement } from '../../ui/hooks/useAnnouncement';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { ContentList } from './ContentList';
import { type BackupFailure, describeExportFailure } from './model/BackupFailure';
import { PassphraseField } from './PassphraseField';

export interface PassphraseDraft {
  readonly passphrase: string;
  readonly confirmation: string;
}

interface ExportFormProps {
  readonly draft: PassphraseDraft;
  /** That of the previous attempt. */
  readonly failure: BackupFailure | null;
  readonly onChange: (draft: PassphraseDraft) => void;
  /** Called only with a valid `draft`. */
  readonly onSubmit: () => void;
}

export function ExportForm({ draft, failure, onChange, onSubmit }: ExportFormProps): ReactElement {
  const { store } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const [showsErrors, setShowsErrors] = useState(false);
  const passphraseError = isPassphraseTooShort(draft.passphrase)
    ? t('backup.passphrase.tooShort', { minimum: MINIMUM_PASSPHRASE_LENGTH })
    : undefined;
  const confirmationError = arePassphrasesEqual(draft.passphrase, draft.confirmation)
    ? undefined
    : t('backup.passphrase.mismatch');
  useAnnouncement(failure && t('backup.save.failed'));

  function submitForm(): void {
    setShowsErrors(true);
    if (passphraseError === undefined && confirmationError === undefined) {
      onSubmit();
    }
  }

  return (
    <Screen
      footer={<Button icon="tray-arrow-up" label={t('backup.save.confirm')} onPress={submitForm} />}
    >
      <AppBar title={t('backup.save.title')} />
      <ScreenContent>
        <View style={styles.fields}>
          {failure === null ? (
            <AppText color="onSurfaceVariant">{t('backup.save.intro')}</AppText>
          ) : (
            <View role="alert">
              <Banner
                tone="error"
                icon="alert-circle-outline"
                title={t('backup.save.failed')}
                message={describeExportFailure(failure, localization)}
              />
            </View>
          )}
          <PassphraseField
            label={t('backup.passphrase.label')}
            value={draft.passphrase}
            helperText={t('backup.passphrase.help')}
            errorText={showsErrors ? passphraseError : undefined}
            onChangeText={(passphrase) => onChange({ ...draft, passphrase })}
          />
          <PassphraseField
            label={t('backup.passphrase.repeatLabel')}
            value={draft.confirmation}
            errorText={showsErrors ? confirmationError : undefined}
            onChangeText={(confirmation) => onChange({ ...draft, confirmation })}
            onSubmitEditing={submitForm}
          />
          <Banner
            tone="warning"
            icon="key-outline"
            title={t('backup.save.warningTitle')}
            message={t('backup.save.warningMessage')}
          />
        </View>
        <SectionHeader title={t('backup.save.contents')} />
        <ContentList tables={readBackupTables(store)} />
        <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.footnote}>
          {t('backup.save.omitted')}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingTop: 4 },
  footnote: { paddingHorizontal: 4, paddingTop: 12 },
});
