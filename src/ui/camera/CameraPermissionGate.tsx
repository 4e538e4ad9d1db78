import type { PropsWithChildren, ReactNode } from 'react';

import type { Action } from '../components/Action';
import { StateView } from '../components/StateView';
import { useFailureToast } from '../hooks/useFailureToast';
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
            label: t(status === 'blocked' ? 'common.actions.openSettings' : 'camera.denied.allow'),
            onPress: () => void permissions.requestOrOpenSettings('camera').catch(showFailure),
          }}
          secondaryAction={secondaryAction}
        />
      )}
    </ScreenContent>
  );
}
