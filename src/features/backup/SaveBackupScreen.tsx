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
          footnote={state.file.name}
          secondaryAction={{
            icon: 'tray-arrow-down',
            label: t('common.export.save'),
            onPress: () => session.deliverBackup('save'),
          }}
          primaryAction={{
            icon: 'share-variant',
            label: t('common.export.share'),
            onPress: () => session.deliverBackup('share'),
          }}
        />
      );
    case 'unconfirmed':
      return (
        <OutcomeView
          icon="help"
          tone="neutral"
          title={t('backup.save.unconfirmedTitle')}
          message={t('backup.save.unconfirmedMessage')}
          footnote={state.file.name}
          secondaryAction={{
            label: t('backup.save.wasNotSent'),
            onPress: () => session.resolveDelivery(false),
          }}
          primaryAction={{
            label: t('backup.save.wasSent'),
            onPress: () => session.resolveDelivery(true),
          }}
        />
      );
    case 'sent':
    case 'saved':
      return (
        <OutcomeView
          icon="check"
          tone="primary"
          title={t(`backup.save.${state.status}Title`)}
          message={t(`backup.save.${state.status}Message`)}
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
  const isDelivered = state.status === 'sent' || state.status === 'saved';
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
      <DiscardGuard hasUnsavedInput={form.values.passphrase !== '' && !isDelivered} />
    </>
  );
}
