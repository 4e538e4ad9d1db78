import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '../../core/errors/getErrorMessage';
import type { TaskContext } from '../../runtime/Task';
import { AnnouncedStateView } from '../../ui/components/StateView';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useTask } from '../../ui/hooks/useTask';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { type StackScreenProps, useAppNavigation } from '../../ui/navigation/routes';
import { formatFileSize } from '../map/offline/describeOfflineMap';
import { openFile, type OpenResult } from './model/openFile';
import { WaitingView } from './WaitingView';

const ROUTE_NAMES = {
  backup: 'RestoreBackup',
  map: 'OfflineMaps',
  places: 'ImportTargets',
} as const;

interface OpenStatusProps {
  /** Null during the copy. */
  readonly result: OpenResult | { readonly status: 'unreadable'; readonly cause: string } | null;
}

function OpenStatus({ result }: OpenStatusProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { goBack } = useAppNavigation();
  if (result === null || result.status === 'opened') {
    return (
      <WaitingView
        icon="file-download-outline"
        title={t('incoming.file.copying')}
        message={t('incoming.file.copyingMessage')}
        secondaryAction={{ label: t('common.actions.cancel'), onPress: goBack }}
      />
    );
  }
  if (result.status === 'deferred') {
    return (
      <AnnouncedStateView
        icon="file-clock-outline"
        tone="primary"
        title={t('incoming.file.deferred')}
        message={t('incoming.file.deferredMessage')}
        primaryAction={{ label: t('common.actions.continue'), onPress: goBack }}
      />
    );
  }
  const maximum =
    result.status === 'too_large' ? formatFileSize(result.maximumByteCount, localization).text : '';
  return (
    <AnnouncedStateView
      icon="file-alert-outline"
      tone="error"
      title={t('incoming.file.refused')}
      message={t(`incoming.file.errors.${result.status}`, { maximum })}
      details={result.status === 'unreadable' ? result.cause : undefined}
      primaryAction={{ label: t('common.actions.done'), onPress: goBack }}
    />
  );
}

/** Copies another app's file, and then replaces itself with the screen that imports it. */
export function OpenFileScreen({ navigation, route }: StackScreenProps<'OpenFile'>): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const [cause, setCause] = useState<string | null>(null);
  const task = useCallback(
    (context: TaskContext) => openFile(runtime, route.params, context),
    [runtime, route.params],
  );
  const { result } = useTask(task, (error) => setCause(getErrorMessage(error)));
  // `replace` acts on the top screen, and a later file can cover this one.
  const content = useIsFocused() && result?.status === 'opened' ? result.content : null;
  useEffect(() => {
    if (content?.kind === 'photo') {
      navigation.replace('AddTarget', { photo: content.photo });
    } else if (content !== null) {
      navigation.replace(ROUTE_NAMES[content.kind], { file: content.file });
    }
  }, [content, navigation]);
  return (
    <Screen>
      <AppBar title={t('incoming.file.title')} navigationIcon="close" />
      <ScreenContent>
        <OpenStatus result={cause === null ? result : { status: 'unreadable', cause }} />
      </ScreenContent>
    </Screen>
  );
}
