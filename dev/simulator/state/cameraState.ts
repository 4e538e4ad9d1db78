export interface CameraState {
  /** The text of a QR code in front of the camera. Empty for none. */
  readonly cameraQrText: string;
  readonly hasTorch: boolean;
  /** Whether the camera reports its field of view. */
  readonly reportsCameraOptics: boolean;
  /** Starting the camera fails, as when another app holds it. */
  readonly isCameraBusy: boolean;
}

export const DEFAULT_CAMERA_STATE: CameraState = {
  cameraQrText: '',
  hasTorch: true,
  reportsCameraOptics: true,
  isCameraBusy: false,
};
