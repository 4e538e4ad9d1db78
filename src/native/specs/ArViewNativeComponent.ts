import type * as React from 'react';
import {
  codegenNativeCommands,
  codegenNativeComponent,
  type CodegenTypes,
  type HostComponent,
  type ViewProps,
} from 'react-native';

export type NativeArFrame = Readonly<{
  timestampMs: CodegenTypes.Double;
  /** `TRACKING`, `RELOCALIZING`, or the name of an ARCore `TrackingFailureReason`. */
  trackingState: string;
  /** ARKit's estimate, for which 1000 is neutral lighting; -1 when there is none. */
  ambientIntensityLm: CodegenTypes.Double;
  /** Position x, y, z, then quaternion x, y, z, w, with the axes of the portrait display. */
  cameraPose: CodegenTypes.Double[];
  projectionMatrix: CodegenTypes.Double[];
  /** Position x, y, z, then normal x, y, z; empty without a hit. */
  hitValues: CodegenTypes.Double[];
  /** ID, x, y and z of each tracked anchor. */
  anchorValues: CodegenTypes.Double[];
}>;

export type NativeSnapshotResult = Readonly<{
  absolutePath: string;
  /** Empty on success. */
  errorMessage: string;
}>;

type NativeSessionError = Readonly<{ message: string }>;

export interface NativeProps extends ViewProps {
  sessionActive?: boolean;
  redOnly?: boolean;
  detectsSurfaces?: boolean;
  /** ID, x, y and z of each anchor to track. */
  anchorValues?: ReadonlyArray<CodegenTypes.Double>;
  onArFrame?: CodegenTypes.DirectEventHandler<NativeArFrame>;
  onSessionError?: CodegenTypes.DirectEventHandler<NativeSessionError>;
  onSnapshotResult?: CodegenTypes.DirectEventHandler<NativeSnapshotResult>;
}

export interface NativeCommands {
  captureSnapshot: (
    viewRef: React.ComponentRef<HostComponent<NativeProps>>,
    absolutePath: string,
  ) => void;
}

// Codegen requires the name `Commands` and the default export.
export const Commands = codegenNativeCommands<NativeCommands>({
  supportedCommands: ['captureSnapshot'],
});

export default codegenNativeComponent<NativeProps>('ToolkitArView') as HostComponent<NativeProps>;
