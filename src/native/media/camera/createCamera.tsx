import type { Camera } from '../../../services/media/Camera';
import { NativeCameraView } from './NativeCameraView';

export function createCamera(): Camera {
  // With Metro's inline requires, this wrapper defers loading the library until a camera is shown.
  return { CameraView: (props) => <NativeCameraView {...props} /> };
}
