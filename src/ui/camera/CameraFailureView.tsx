import type { ReactElement } from 'react';

import type { Action } from '../components/Action';
import { AnnouncedStateView } from '../components/StateView';
import { useLocalization } from '../hooks/useLocalization';
import { ScreenContent } from '../layout/Screen';

interface CameraFailureViewProps {
  readonly cause: string;
  readonly onRetry: () => void;
  readonly secondaryAction?: Action;
}

export function CameraFailureView({
  cause,
  onRetry,
  secondaryAction,
}: CameraFailureViewProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ScreenContent>
      <AnnouncedStateView
        icon="camera-off-outline"
        tone="error"
        title={t('camera.failed.title')}
        message={t('camera.failed.message')}
        primaryAction={{ label: t('common.actions.retry'), onPress: onRetry }}
        secondaryAction={secondaryAction}
        details={cause}
      />
    </ScreenContent>
  );
}
