import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import {
  arePassphrasesEqual,
  isPassphraseTooShort,
  MINIMUM_PASSPHRASE_LENGTH,
} from '../../core/backup/passphrase';
import { readBackupTables } from '../../store/backupSchema';
import { AppText } from '../../ui/components/AppText';
import { AnnouncedBanner, Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { TextField } from '../../ui/forms/TextField';
import { type Form, useForm } from '../../ui/forms/useForm';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { ContentList } from './ContentList';
import {
  type BackupFailure,
  describeExportFailure,
  getFailureDetails,
} from './model/BackupFailure';

const formSchema = object({
  passphrase: string()
    .defined()
    .test('length', (text) => !isPassphraseTooShort(text)),
  confirmation: string()
    .defined()
    .test('equality', (text, { parent }) => arePassphrasesEqual(text, parent.passphrase)),
});

interface PassphraseDraft {
  readonly passphrase: string;
  readonly confirmation: string;
}

interface ExportFormProps {
  readonly form: Form<PassphraseDraft>;
  /** That of the previous attempt. */
  readonly failure: BackupFailure | null;
  readonly onSubmit: (passphrase: string) => void;
}

export function usePassphraseForm(): Form<PassphraseDraft> {
  const { t } = useLocalization();
  return useForm({
    schema: formSchema,
    initialValues: { passphrase: '', confirmation: '' },
    fieldsValidatedOnBlur: ['passphrase', 'confirmation'],
    describeError: ({ path }) =>
      path === 'passphrase'
        ? t('backup.passphrase.tooShort', { minimum: MINIMUM_PASSPHRASE_LENGTH })
        : t('backup.passphrase.mismatch'),
  });
}

export function ExportForm({ form, failure, onSubmit }: ExportFormProps): ReactElement {
  const { store } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;

  function submitForm(): void {
    if (form.validateFields()) {
      onSubmit(form.values.passphrase);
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
            <AnnouncedBanner
              tone="error"
              icon="alert-circle-outline"
              title={t('backup.save.failed')}
              message={describeExportFailure(failure, localization)}
              details={getFailureDetails(failure)}
            />
          )}
          <TextField
            secureTextEntry
            {...form.getFieldProps('passphrase')}
            label={t('backup.passphrase.label')}
            helperText={t('backup.passphrase.help')}
          />
          <TextField
            secureTextEntry
            {...form.getFieldProps('confirmation')}
            label={t('backup.passphrase.repeatLabel')}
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
