import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../core/errors/getErrorMessage';
import type { CameraViewProps } from '../../services/media/Camera';
import type { Action } from '../components/Action';
import { useIsScreenActive } from '../hooks/screenActivity';
import { useRuntime } from '../hooks/useRuntime';
import { PALETTES } from '../theme/colors';
import { CameraFailureView } from './CameraFailureView';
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
  const isScreenActive = useIsScreenActive();
  const [failureCause, setFailureCause] = useState<string | null>(null);
  const handleError = useCallback((error: unknown) => setFailureCause(getErrorMessage(error)), []);

  if (failureCause !== null) {
    return wrapFailure(
      <CameraFailureView
        cause={failureCause}
        onRetry={() => setFailureCause(null)}
        secondaryAction={secondaryAction}
      />,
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
