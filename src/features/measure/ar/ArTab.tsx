import { type ReactElement, useState } from 'react';

import { AppText } from '../../../ui/components/AppText';
import { StateView } from '../../../ui/components/StateView';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../ui/layout/Screen';
import { ArSessionView, type ArSessionViewProps } from './ArSessionView';

/** Distance and area. After a failure, "Try again" starts a new AR session. */
export function ArTab(props: Omit<ArSessionViewProps, 'onError'>): ReactElement {
  const { t } = useLocalization();
  const [error, setError] = useState<Error | null>(null);
  if (error === null) {
    return <ArSessionView {...props} onError={setError} />;
  }
  return (
    <ScreenContent>
      <StateView
        icon="camera-off-outline"
        tone="error"
        title={t('camera.failed.title')}
        message={t('camera.failed.message')}
        primaryAction={{ label: t('common.actions.retry'), onPress: () => setError(null) }}
      >
        <AppText variant="labelMedium" color="onSurfaceVariant" align="center">
          {error.message}
        </AppText>
      </StateView>
    </ScreenContent>
  );
}
