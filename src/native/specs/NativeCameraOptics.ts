import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * The angle across the long side of the frame without zoom, or 0 when it is unknown. `cameraId`
   * is a Camera2 ID or the `uniqueID` of an `AVCaptureDevice`.
   */
  getFieldOfViewDeg(cameraId: string): number;
}

export const nativeCameraOptics = TurboModuleRegistry.getEnforcing<Spec>('ToolkitCameraOptics');
