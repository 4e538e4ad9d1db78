import type { Camera, CameraViewProps } from '../../src/services/Camera';
import type { Simulator } from '../simulator/Simulator';
import { createBrowserView } from './createBrowserView';

export function createFakeCamera(simulator: Simulator): Camera {
  return {
    CameraView: createBrowserView<CameraViewProps>(
      simulator,
      async () => (await import('./camera/BrowserCameraView')).BrowserCameraView,
    ),
  };
}
