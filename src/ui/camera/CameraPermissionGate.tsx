import type { PropsWithChildren, ReactNode } from 'react';

import type { Action } from '../components/Action';
import { StateView } from '../components/StateView';
import { useFailureToast } from '../hooks/useFailureToast';
import { useIsRationaleNeutral } from '../hooks/useIsRationaleNeutral';
import { useLocalization } from '../hooks/useLocalization';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';
import { ScreenContent } from '../layout/Screen';

interface CameraPermissionGateProps extends PropsWithChildren {
  /** Describes what the camera enables on this screen. */
  readonly message: string;
  /** What the user can do without the camera. */
  readonly secondaryAction?: Action;
}

/** Renders `children` while the camera permission is granted, and otherwise asks for it. */
export function CameraPermissionGate({
  message,
  secondaryAction,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { permissions } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const status = useObservable(permissions.observeStatus('camera'));
  const isNeutral = useIsRationaleNeutral(status);
  const requestLabel = t(isNeutral ? 'common.actions.continue' : 'camera.denied.allow');
  if (status === null) {
    return null;
  }
  if (status === 'granted') {
    return children;
  }
  return (
    <ScreenContent>
      {status === 'unavailable' ? (
        <StateView
          icon="camera-off-outline"
          tone="neutral"
          title={t('camera.unavailable.title')}
          message={t('camera.unavailable.message')}
          secondaryAction={secondaryAction}
        />
      ) : (
        <StateView
          icon="camera-off-outline"
          tone="warning"
          title={t('camera.denied.title')}
          message={message}
          primaryAction={{
            label: status === 'blocked' ? t('common.actions.openSettings') : requestLabel,
            onPress: () => void permissions.requestOrOpenSettings('camera').catch(showFailure),
          }}
          secondaryAction={isNeutral ? undefined : secondaryAction}
        />
      )}
    </ScreenContent>
  );
}
