import { type ReactElement, type ReactNode, useState } from 'react';

import type { CameraCapabilities } from '../../services/media/Camera';
import { CameraPermissionGate } from '../../ui/camera/CameraPermissionGate';
import { CameraPreview } from '../../ui/camera/CameraPreview';
import type { Action } from '../../ui/components/Action';
import { StateView } from '../../ui/components/StateView';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import type { StackScreenProps } from '../../ui/navigation/routes';
import { DarkThemeScope } from '../../ui/theme/DarkThemeScope';
import { CameraOverlay } from './CameraOverlay';

export function CameraOverlayScreen({
  route,
  navigation,
}: StackScreenProps<'CameraOverlay'>): ReactElement {
  const { permissions, services } = useRuntime();
  const { t } = useLocalization();
  const permissionStatus = useObservable(permissions.observeStatus('camera'));
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const destinationId = route.params?.destinationId;
  const compassAction: Action = {
    label: t('cameraOverlay.useCompass'),
    onPress: () =>
      destinationId === undefined
        ? navigation.popTo('Tabs', { screen: 'Compass' })
        : navigation.popTo('Navigate', { destinationId }),
  };

  function renderStateScreen(content: ReactNode): ReactElement {
    return (
      <Screen>
        <AppBar title={t('cameraOverlay.title')} />
        {content}
      </Screen>
    );
  }

  if (!services.motionSensors.hasSensor('magnetometer')) {
    return renderStateScreen(
      <ScreenContent>
        <StateView
          icon="compass-off-outline"
          tone="neutral"
          title={t('compass.dial.unsupported.title')}
          message={t('cameraOverlay.noCompass')}
        />
      </ScreenContent>,
    );
  }
  if (permissionStatus !== 'granted') {
    return renderStateScreen(
      <CameraPermissionGate
        message={t('cameraOverlay.permission')}
        secondaryAction={compassAction}
      />,
    );
  }
  return (
    <DarkThemeScope>
      <CameraPreview
        onReady={setCapabilities}
        secondaryAction={compassAction}
        wrapFailure={renderStateScreen}
      >
        <CameraOverlay destinationId={destinationId} capabilities={capabilities} />
      </CameraPreview>
    </DarkThemeScope>
  );
}
