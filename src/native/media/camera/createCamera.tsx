import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CameraOutput,
  type Constraint,
  NativePreviewView,
  useCamera,
  usePreviewOutput,
} from 'react-native-vision-camera';

import type { Camera, CameraViewProps } from '../../../services/media/Camera';
import { nativeCameraOptics } from '../../specs/NativeCameraOptics';
import { createCameraOptics } from './createCameraOptics';
import { useLuminanceOutput } from './useLuminanceOutput';

/** Stabilisation crops and shifts the image, which invalidates the field of view. */
const CONSTRAINTS: Constraint[] = [
  { previewStabilizationMode: 'off' },
  { videoStabilizationMode: 'off' },
];

function PreviewSession({
  isActive,
  isTorchOn,
  frameOutput,
  onReady,
  onError,
}: CameraViewProps & { readonly frameOutput?: CameraOutput }): ReactElement {
  // Setting any torch mode fails on a camera that is stopped or has no torch.
  const [canSetTorch, setCanSetTorch] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';
  const previewOutput = usePreviewOutput();
  const controller = useCamera({
    device: 'back',
    isActive,
    outputs: frameOutput ? [previewOutput, frameOutput] : [previewOutput],
    constraints: CONSTRAINTS,
    orientationSource: 'interface',
    torchMode: isActive && canSetTorch ? torchMode : undefined,
    onStarted: () => reportCapabilities(),
    onStopped: () => setCanSetTorch(false),
    onError,
  });

  function reportCapabilities(): void {
    if (controller === undefined) {
      return;
    }
    const { id, hasTorch } = controller.device;
    const fieldOfViewDeg = nativeCameraOptics.getFieldOfViewDeg(id);
    setCanSetTorch(hasTorch);
    onReady?.({
      hasTorch,
      optics: createCameraOptics(fieldOfViewDeg, previewOutput.currentResolution),
    });
  }

  return (
    <NativePreviewView
      previewOutput={previewOutput}
      resizeMode="cover"
      // The default on Android is a SurfaceView, which ignores the night theme's blend mode.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

function ScanningSession(
  props: CameraViewProps & Required<Pick<CameraViewProps, 'onFrame'>>,
): ReactElement {
  const frameOutput = useLuminanceOutput(props.onFrame);
  return <PreviewSession {...props} frameOutput={frameOutput} />;
}

function NativeCameraView({ onFrame, ...props }: CameraViewProps): ReactElement {
  return onFrame ? <ScanningSession {...props} onFrame={onFrame} /> : <PreviewSession {...props} />;
}

export function createCamera(): Camera {
  // With Metro's inline requires, this wrapper defers loading the library until a camera is shown.
  return { CameraView: (props) => <NativeCameraView {...props} /> };
}
