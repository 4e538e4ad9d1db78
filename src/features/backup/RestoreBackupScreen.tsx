import { type ReactElement, useEffect, useState } from 'react';

import type { Language } from '../../core/locale/Language';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languageNames';
import type { Action } from '../../ui/components/Action';
import { StateView } from '../../ui/components/StateView';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useNavigationLock } from '../../ui/navigation/useNavigationLock';
import { useRouteFile } from '../../ui/navigation/useRouteFile';
import { describeRestoreFailure, getFailureDetails } from './model/BackupFailure';
import { RestoreSession, type RestoreState } from './model/RestoreSession';
import { RestorePreview } from './RestorePreview';
import { BackupProgress, OutcomeView, StatusScreen } from './statusViews';
import { UnlockForm } from './UnlockForm';

function RestoredView({ backupLanguage }: { readonly backupLanguage: Language }): ReactElement {
  const { store } = useRuntime();
  const { t, formatter, language } = useLocalization();
  const navigation = useAppNavigation();
  const languageName = formatter.isolateText(NATIVE_LANGUAGE_NAMES[backupLanguage]);
  const hasOtherLanguage = backupLanguage !== language;
  const switchAction: Action = {
    label: t('backup.restore.switchLanguage', { languageName }),
    onPress: () => store.updateSettings({ language: backupLanguage }),
  };
  return (
    <OutcomeView
      icon="check"
      tone="primary"
      title={t('backup.restore.restoredTitle')}
      message={t(
        hasOtherLanguage ? 'backup.restore.otherLanguageMessage' : 'backup.restore.restoredMessage',
      )}
      primaryAction={{ label: t('common.actions.done'), onPress: navigation.goBack }}
      secondaryAction={hasOtherLanguage ? switchAction : undefined}
    />
  );
}

interface RestoreStatusProps {
  readonly session: RestoreSession;
  readonly state: Exclude<RestoreState, { status: 'locked' | 'opened' }>;
}

function RestoreStatus({ session, state }: RestoreStatusProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const chooseAction: Action = {
    icon: 'file-outline',
    label: t('backup.restore.choose'),
    onPress: () => session.chooseFile(),
  };
  switch (state.status) {
    case 'idle':
      return (
        <StateView
          icon="tray-arrow-down"
          tone="primary"
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
          primaryAction={chooseAction}
        />
      );
    case 'picking':
    case 'reading':
    case 'restoring':
      return (
        <BackupProgress
          title={t(`backup.restore.${state.status}`)}
          progress={session.progress}
          onCancel={state.status === 'restoring' ? undefined : navigation.goBack}
        />
      );
    case 'restored':
      return <RestoredView backupLanguage={state.backupLanguage} />;
    case 'failed':
      return (
        <OutcomeView
          {...describeRestoreFailure(state.failure, localization)}
          details={getFailureDetails(state.failure)}
          icon="file-alert-outline"
          tone="error"
          footnote={t('backup.restore.unchanged')}
          primaryAction={chooseAction}
        />
      );
  }
}

export function RestoreBackupScreen(): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const [session] = useState(() => new RestoreSession(runtime));
  const state = useObservable(session.state);
  useEffect(() => () => void session.closeSession(), [session]);
  useRouteFile((file) => session.openFile(file));
  useNavigationLock(state.status === 'restoring');

  if (state.status === 'locked') {
    return <UnlockForm session={session} state={state} />;
  }
  if (state.status === 'opened') {
    return (
      <RestorePreview
        manifest={state.content.manifest}
        onRestore={(mode) => session.restoreBackup(mode)}
      />
    );
  }
  return (
    <StatusScreen title={t('backup.restore.title')}>
      <RestoreStatus session={session} state={state} />
    </StatusScreen>
  );
}
