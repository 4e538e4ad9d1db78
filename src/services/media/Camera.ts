import type { ComponentType } from 'react';

import type { LuminanceImage } from '../../core/qr/luminance';

/** The pause between the return of `onFrame` and the next frame. */
export const FRAME_INTERVAL_MS = 200;
export const MAXIMUM_FRAME_SIZE_PX = 768;

/** Describes the whole frame in portrait orientation, before the preview crops it. */
export interface CameraOptics {
  /** Across the long side of the frame. */
  readonly verticalFieldOfViewDeg: number;
  /** Width divided by height, at most 1. */
  readonly frameAspectRatio: number;
}

export interface CameraCapabilities {
  readonly hasTorch: boolean;
  /** Null when the phone does not report them. */
  readonly optics: CameraOptics | null;
}

export interface CameraViewProps {
  /** The camera is released while this is false. */
  readonly isActive: boolean;
  readonly isTorchOn?: boolean;
  /** Receives the centre square of a frame, in any rotation. Without it, no frame is read. */
  readonly onFrame?: (image: LuminanceImage) => void;
  /** Called each time the preview starts. */
  readonly onReady?: (capabilities: CameraCapabilities) => void;
  readonly onError: (error: unknown) => void;
}

export interface Camera {
  /**
   * The live image of the main rear camera, without zoom or stabilisation. It is centred in its
   * parent and scaled to cover it. Mount it only while the `camera` permission is granted.
   */
  readonly CameraView: ComponentType<CameraViewProps>;
}

export interface ImageDecoder {
  /**
   * Decodes the JPEG, PNG or HEIC file at the `FileStorage` path, reduced so that its longer side
   * is at most `maximumSizePx`. Rejects when the file is not a readable image.
   */
  decodeLuminance(path: string, maximumSizePx: number): Promise<LuminanceImage>;
  /** The exact, unpremultiplied RGBA pixels of a WebP or PNG image. Throws for other `bytes`. */
  decodeRgba(bytes: Uint8Array): Uint8Array;
}
