import type { Camera, CameraViewProps } from '../../../../src/services/media/Camera';
import type { Simulator } from '../../../simulator/Simulator';
import { createBrowserView } from '../createBrowserView';

export function createFakeCamera(simulator: Simulator): Camera {
  return {
    CameraView: createBrowserView<CameraViewProps>(
      simulator,
      async () => (await import('./BrowserCameraView')).BrowserCameraView,
    ),
  };
}
