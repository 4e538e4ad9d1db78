import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../core/errors/getErrorMessage';
import type { CameraViewProps } from '../../services/Camera';
import type { Action } from '../components/Action';
import { AppText } from '../components/AppText';
import { StateView } from '../components/StateView';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useLocalization } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { ScreenContent } from '../layout/Screen';
import { PALETTES } from '../theme/colors';
import { NightFilter } from './NightFilter';

interface CameraPreviewProps
  extends PropsWithChildren, Pick<CameraViewProps, 'isTorchOn' | 'onFrame' | 'onReady'> {
  /** What the user can do when the camera fails. */
  readonly secondaryAction?: Action;
  /** Adds a frame to the failure view, for a screen whose app bar is one of `children`. */
  readonly wrapFailure?: (failureView: ReactElement) => ReactElement;
}

/**
 * The live camera behind `children`, red in the night theme. It runs while its screen is active.
 * Place it inside a `CameraPermissionGate`.
 */
export function CameraPreview({
  secondaryAction,
  wrapFailure = (failureView) => failureView,
  children,
  ...viewProps
}: CameraPreviewProps): ReactElement {
  const { CameraView } = useRuntime().services.camera;
  const { t } = useLocalization();
  const isScreenActive = useIsScreenActive();
  const [failureCause, setFailureCause] = useState<string | null>(null);
  const handleError = useCallback((error: unknown) => setFailureCause(getErrorMessage(error)), []);

  if (failureCause !== null) {
    return wrapFailure(
      <ScreenContent>
        <StateView
          icon="camera-off-outline"
          tone="error"
          title={t('camera.failed.title')}
          message={t('camera.failed.message')}
          primaryAction={{ label: t('common.actions.retry'), onPress: () => setFailureCause(null) }}
          secondaryAction={secondaryAction}
        >
          <AppText variant="labelMedium" color="onSurfaceVariant" align="center">
            {failureCause}
          </AppText>
        </StateView>
      </ScreenContent>,
    );
  }
  return (
    <View style={styles.container}>
      <CameraView {...viewProps} isActive={isScreenActive} onError={handleError} />
      <NightFilter />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    isolation: 'isolate',
    backgroundColor: PALETTES.dark.background,
  },
});
