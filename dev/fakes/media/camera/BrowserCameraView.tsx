import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { extractCenterSquare } from '../../../../src/core/qr/luminance';
import {
  type CameraViewProps,
  FRAME_INTERVAL_MS,
  MAXIMUM_FRAME_SIZE_PX,
} from '../../../../src/services/media/Camera';
import type { SimulatorProps } from '../createBrowserView';
import { readLuminance } from './readLuminance';
import { CAMERA_OPTICS } from './renderLandscape';
import { startScene } from './startScene';

const FRAME_HEIGHT_PX = 1024;
const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function BrowserCameraView({
  simulator,
  isActive,
  isTorchOn = false,
  onFrame,
  onReady,
  onError,
}: CameraViewProps & SimulatorProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);
  const reportReady = useEffectEvent(() => {
    const { hasTorch, reportsCameraOptics } = simulator.getState();
    onReady?.({ hasTorch, optics: reportsCameraOptics ? CAMERA_OPTICS : null });
  });
  const reportFrame = useEffectEvent((canvas: HTMLCanvasElement) => {
    if (onFrame) {
      const frame = readLuminance(canvas, FRAME_HEIGHT_PX);
      onFrame(extractCenterSquare({ ...frame, bytesPerRow: frame.width }, MAXIMUM_FRAME_SIZE_PX));
    }
  });

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', { willReadFrequently: true });
    if (!isActive || !context) {
      return undefined;
    }
    if (simulator.getState().isCameraBusy) {
      reportError(new Error('The camera is in use by another app'));
      return undefined;
    }
    const stopScene = startScene(context, simulator);
    const frameTimer = setInterval(() => reportFrame(context.canvas), FRAME_INTERVAL_MS);
    reportReady();
    return simulator.resources.trackResource('camera', () => {
      stopScene();
      clearInterval(frameTimer);
    });
  }, [isActive, simulator]);

  useEffect(
    () => (isActive && isTorchOn ? simulator.resources.trackResource('torch') : undefined),
    [isActive, isTorchOn, simulator],
  );

  return (
    <canvas
      ref={canvasRef}
      width={FRAME_HEIGHT_PX * CAMERA_OPTICS.frameAspectRatio}
      height={FRAME_HEIGHT_PX}
      style={{ ...CANVAS_STYLE, filter: isTorchOn ? 'brightness(1.3)' : undefined }}
    />
  );
}
