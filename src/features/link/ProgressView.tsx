import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/components/Button';
import { Spinner } from '../../ui/components/progressIndicators';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useHasLoadingDelayElapsed } from '../../ui/hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { EmblemHeading } from './EmblemHeading';
import { useLinkSession } from './useLinkSession';

interface ProgressViewProps {
  readonly state: 'preparing' | 'joining' | 'leaving';
}

export function ProgressView({ state }: ProgressViewProps): ReactElement {
  const link = useLinkSession();
  const { t } = useLocalization();
  const isVisible = useHasLoadingDelayElapsed();
  useScreenWakeLock();
  const cancelButton = state !== 'leaving' && (
    <Button variant="tonal" label={t('common.actions.cancel')} onPress={() => link.endSession()} />
  );
  return (
    <Screen footer={isVisible && cancelButton}>
      <AppBar title={t('tools.link.title')} />
      <ScreenContent style={styles.content}>
        {isVisible && (
          <EmblemHeading
            title={t(`link.progress.${state}.title`)}
            message={t(`link.progress.${state}.message`)}
          >
            <Spinner size={44} />
          </EmblemHeading>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
