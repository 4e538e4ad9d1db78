import { useCallback, useEffect, useRef, useState } from 'react';
import {
  type CameraFrameOutput,
  CommonResolutions,
  type Frame,
  useFrameOutput,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { extractCenterSquare, type LuminanceImage } from '../../../core/qr/luminance';
import { FRAME_INTERVAL_MS, MAXIMUM_FRAME_SIZE_PX } from '../../../services/media/Camera';

/** Without a handler, the library logs a warning for each dropped frame. */
function ignoreDroppedFrame(): void {}

/**
 * An output that copies luminance on the camera thread and calls `onImage` on the JavaScript
 * thread. At most one image is in transit, so a slow `onImage` lowers the rate and queues nothing.
 */
export function useLuminanceOutput(onImage: (image: LuminanceImage) => void): CameraFrameOutput {
  const [isFrameRequested] = useState(() => createSynchronizable(true));
  const onImageRef = useRef<typeof onImage | null>(null);
  useEffect(() => {
    onImageRef.current = onImage;
    return () => {
      onImageRef.current = null;
    };
  }, [onImage]);

  const deliverImage = useCallback(
    (image: LuminanceImage) => {
      try {
        onImageRef.current?.(image);
      } finally {
        setTimeout(() => isFrameRequested.setBlocking(true), FRAME_INTERVAL_MS);
      }
    },
    [isFrameRequested],
  );

  const readFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (isFrameRequested.getBlocking()) {
          const [plane] = frame.getPlanes();
          const data = new Uint8Array(plane.getPixelBuffer());
          const image = extractCenterSquare(
            { width: frame.width, height: frame.height, bytesPerRow: plane.bytesPerRow, data },
            MAXIMUM_FRAME_SIZE_PX,
          );
          isFrameRequested.setBlocking(false);
          scheduleOnRN(deliverImage, image);
        }
      } finally {
        frame.dispose();
      }
    },
    [deliverImage, isFrameRequested],
  );

  return useFrameOutput({
    targetResolution: CommonResolutions.HD_4_3,
    pixelFormat: 'yuv',
    onFrame: readFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
