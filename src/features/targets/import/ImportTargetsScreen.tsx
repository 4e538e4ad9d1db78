import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { ProgressBar } from '../../../ui/components/progressIndicators';
import { AnnouncedStateView, StateView } from '../../../ui/components/StateView';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useRouteFile } from '../../../ui/navigation/useRouteFile';
import { ImportSession, type ImportState } from '../model/ImportSession';
import { ImportIllustration } from '../targetIllustrations';
import { ImportPreview } from './ImportPreview';
import { describeRefusal } from './importTexts';

function ReadingProgress({ session }: { readonly session: ImportSession }): ReactElement {
  const { t } = useLocalization();
  const progress = useLiveReading(session.progress, (fraction) => fraction ?? 0);
  return (
    <>
      <View style={styles.progress}>
        <ProgressBar label={t('targetImport.reading')} fraction={progress} />
      </View>
      <Button
        variant="text"
        label={t('common.actions.cancel')}
        onPress={() => session.cancelReading()}
      />
    </>
  );
}

interface ImportStatusProps {
  readonly session: ImportSession;
  readonly state: Exclude<ImportState, { status: 'planned' }>;
}

function ImportStatus({ session, state }: ImportStatusProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const onPress = (): void => void session.chooseFile();
  switch (state.status) {
    case 'idle':
      return (
        <StateView
          illustration={<ImportIllustration />}
          title={t('targetImport.introTitle')}
          message={t('targetImport.introMessage')}
          primaryAction={{ icon: 'file-outline', label: t('targetImport.choose'), onPress }}
        />
      );
    case 'reading':
      return (
        <StateView
          icon="file-search-outline"
          tone="neutral"
          title={t('targetImport.reading')}
          message={state.fileName}
        >
          <ReadingProgress session={session} />
        </StateView>
      );
    case 'refused':
    case 'failed':
      return (
        <AnnouncedStateView
          icon="file-alert-outline"
          tone="error"
          title={t('targetImport.refused')}
          message={
            state.status === 'refused'
              ? describeRefusal(state, localization)
              : t('common.actionFailed')
          }
          details={state.status === 'failed' ? state.cause : undefined}
          primaryAction={{ label: t('targetImport.chooseAnother'), onPress }}
        />
      );
  }
}

export function ImportTargetsScreen(): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const [session] = useState(() => new ImportSession(runtime));
  const state = useObservable(session.state);
  useEffect(() => () => session.cancelReading(), [session]);
  useRouteFile((file) => session.openFile(file));

  if (state.status === 'planned') {
    return (
      <ImportPreview
        fileName={state.fileName}
        plan={state.plan}
        onChooseAnother={() => void session.chooseFile()}
      />
    );
  }
  return (
    <Screen>
      <AppBar title={t('targetImport.title')} navigationIcon="close" />
      <ScreenContent>
        <ImportStatus session={session} state={state} />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 20, marginBottom: 8 },
});
