import { type ReactElement, useEffect, useState } from 'react';

import { DiscardGuard } from '../../ui/forms/DiscardGuard';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useTrackRecorder } from '../track/useTrackRecorder';
import { ExportForm, usePassphraseForm } from './ExportForm';
import { ExportSession } from './model/ExportSession';
import { BackupProgress, OutcomeView, StatusScreen } from './statusViews';

function ExportStatus({ session }: { readonly session: ExportSession }): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const state = useObservable(session.state);
  switch (state.status) {
    case 'written':
      return (
        <OutcomeView
          icon="tray-arrow-up"
          tone="warning"
          title={t('backup.save.writtenTitle')}
          message={t('backup.save.writtenMessage')}
          primaryAction={{ label: t('backup.save.share'), onPress: () => session.shareBackup() }}
        />
      );
    case 'shared':
      return (
        <OutcomeView
          icon="check"
          tone="primary"
          title={t('backup.save.sharedTitle')}
          message={t('backup.save.sharedMessage')}
          footnote={state.file.name}
          primaryAction={{ label: t('common.actions.done'), onPress: navigation.goBack }}
        />
      );
    default:
      return (
        <BackupProgress
          title={t('backup.save.writing')}
          progress={session.progress}
          onCancel={() => session.cancelExport()}
        />
      );
  }
}

export function SaveBackupScreen(): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const track = useTrackRecorder();
  const [session] = useState(() => new ExportSession({ ...runtime, track }));
  const form = usePassphraseForm();
  const state = useObservable(session.state);
  useEffect(() => () => session.cancelExport(), [session]);
  return (
    <>
      {state.status === 'idle' || state.status === 'failed' ? (
        <ExportForm
          form={form}
          failure={state.status === 'failed' ? state.failure : null}
          onSubmit={(passphrase) => session.exportBackup(passphrase)}
        />
      ) : (
        <StatusScreen title={t('backup.save.title')}>
          <ExportStatus session={session} />
        </StatusScreen>
      )}
      <DiscardGuard hasUnsavedInput={form.values.passphrase !== '' && state.status !== 'shared'} />
    </>
  );
}
