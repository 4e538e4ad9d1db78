import {
  type ComponentRef,
  type ComponentType,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type HostComponent, StyleSheet } from 'react-native';

import type { ArViewProps } from '../../../services/media/AugmentedReality';
import type {
  NativeCommands,
  NativeProps,
  NativeSnapshotResult,
} from '../../specs/ArViewNativeComponent';
import type { DataDirectory } from '../../storage/createDataDirectory';
import { convertNativeArFrame, encodeAnchors } from './convertNativeArFrame';

const UNMOUNTED_MESSAGE = 'The AR view unmounted before the snapshot was written';

/** Receives an empty `errorMessage` on success. */
type SnapshotCallback = (errorMessage: string) => void;

export function createArView(
  NativeArView: HostComponent<NativeProps>,
  commands: NativeCommands,
  dataDirectory: DataDirectory,
): ComponentType<ArViewProps> {
  return function ArView({
    isActive,
    isRedOnly = false,
    detectsSurfaces = true,
    anchors = [],
    onFrame,
    onError,
    ref,
  }: ArViewProps): ReactElement {
    const viewRef = useRef<ComponentRef<typeof NativeArView>>(null);
    const [callbacksByPath] = useState(() => new Map<string, SnapshotCallback>());

    function captureSnapshot(path: string): Promise<void> {
      return new Promise((resolve, reject) => {
        if (viewRef.current === null) {
          throw new Error(UNMOUNTED_MESSAGE);
        }
        const absolutePath = dataDirectory.resolvePath(path);
        callbacksByPath.set(absolutePath, (errorMessage) =>
          errorMessage === '' ? resolve() : reject(new Error(errorMessage)),
        );
        commands.captureSnapshot(viewRef.current, absolutePath);
      });
    }

    function completeSnapshot({ absolutePath, errorMessage }: NativeSnapshotResult): void {
      callbacksByPath.get(absolutePath)?.(errorMessage);
      callbacksByPath.delete(absolutePath);
    }

    useImperativeHandle(ref, () => ({ captureSnapshot }));
    useEffect(
      () => () => callbacksByPath.forEach((callback) => callback(UNMOUNTED_MESSAGE)),
      [callbacksByPath],
    );

    return (
      <NativeArView
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        sessionActive={isActive}
        redOnly={isRedOnly}
        detectsSurfaces={detectsSurfaces}
        anchorValues={encodeAnchors(anchors)}
        onArFrame={({ nativeEvent }) => onFrame(convertNativeArFrame(nativeEvent))}
        onSessionError={({ nativeEvent }) => onError(new Error(nativeEvent.message))}
        onSnapshotResult={({ nativeEvent }) => completeSnapshot(nativeEvent)}
      />
    );
  };
}
