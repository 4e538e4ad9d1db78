import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { toDegrees } from '../../core/math/angles';
import { computeCameraFocalLength } from '../../core/projection/Projection';
import {
  rotatePoint,
  type ScreenRectangle,
  type ScreenSize,
} from '../../core/projection/screenGeometry';
import { computeZenithScreenAngleDeg } from '../../core/projection/viewRotation';
import type { CameraOptics } from '../../services/media/Camera';
import { type MarkerContent, MarkerLayer } from './markers/MarkerLayer';
import { SceneCanvas, type SceneContent } from './terrain/SceneCanvas';
import type { CameraHeading } from './terrain/useCameraHeading';

interface CameraSceneProps extends MarkerContent, SceneContent {
  readonly heading: CameraHeading;
  readonly optics: CameraOptics;
  readonly size: ScreenSize;
  /** The part of the scene that no control covers. */
  readonly bounds: ScreenRectangle;
}

/** The lines and labels on the camera image. A drag along the ridge line corrects the heading. */
export function CameraScene({
  heading: { rotation, addCorrection },
  optics,
  size,
  horizon,
  isPositionExact,
  paths,
  ...markerProps
}: CameraSceneProps): ReactElement {
  const focalLength = computeCameraFocalLength(optics, size);
  const view = { rotation, focalLength, size };
  const panGesture = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      const currentRotation = rotation.getValue();
      if (horizon !== null && currentRotation !== null) {
        const zenithAngleDeg = computeZenithScreenAngleDeg(currentRotation);
        const rightwardDistance = rotatePoint({ x: changeX, y: changeY }, -zenithAngleDeg).x;
        addCorrection(-toDegrees(rightwardDistance / focalLength));
      }
    },
  });
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {(horizon !== null || paths.length > 0) && (
          <SceneCanvas
            {...view}
            horizon={horizon}
            isPositionExact={isPositionExact}
            paths={paths}
          />
        )}
        <MarkerLayer {...view} {...markerProps} />
      </View>
    </GestureDetector>
  );
}
