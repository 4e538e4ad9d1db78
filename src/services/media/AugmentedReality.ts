import type { ComponentType, Ref } from 'react';

import type { ArAnchor, ArFrame } from '../../core/measure/ArFrame';

/** `unknown` means that the check failed, usually for lack of a network, and can be repeated. */
export type ArAvailability = 'available' | 'needs_install' | 'unsupported' | 'unknown';

export interface ArViewHandle {
  /** Writes the visible camera image as a JPEG file to the `FileStorage` path `path`. */
  captureSnapshot(path: string): Promise<void>;
}

export interface ArViewProps {
  /** False releases the camera. The session and its world frame last until the view unmounts. */
  readonly isActive: boolean;
  /** Shows only the red channel, for the night theme. */
  readonly isRedOnly?: boolean;
  /**
   * False tracks only the camera, as a long walk needs: detected surfaces accumulate in memory.
   * It is true by default and must not change while the view is mounted.
   */
  readonly detectsSurfaces?: boolean;
  /** Points to track. Each `positionM` is read once, when its `id` first appears. */
  readonly anchors?: readonly ArAnchor[];
  /** Called for each camera frame, 30 to 60 times a second. */
  readonly onFrame: (frame: ArFrame) => void;
  /** The session has ended. Mount a new view to try again. */
  readonly onError: (error: Error) => void;
  readonly ref?: Ref<ArViewHandle>;
}

/** World tracking with ARCore or ARKit. */
export interface AugmentedReality {
  /**
   * Fills its parent with the camera image. It needs the camera permission and the availability
   * `available`, and holds the camera exclusively.
   */
  readonly ArView: ComponentType<ArViewProps>;
  /** True for ARCore, whose terms require a notice that Google processes data. */
  readonly requiresPrivacyNotice: boolean;
  checkAvailability(): Promise<ArAvailability>;
  /** Opens the system's installer. Check the availability again when the app returns. */
  requestInstall(): Promise<void>;
  openPrivacyPolicy(): Promise<void>;
}
