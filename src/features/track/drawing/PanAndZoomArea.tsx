import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { rotateScreenVector, scaleCamera, type TrailCameraControl } from './TrailCamera';

interface PanAndZoomAreaProps extends PropsWithChildren {
  readonly control: TrailCameraControl;
  readonly isEnabled: boolean;
  /** Describes `children` to a screen reader. */
  readonly label: string;
}

export function PanAndZoomArea({
  control,
  isEnabled,
  label,
  children,
}: PanAndZoomAreaProps): ReactElement {
  const { liveCamera, upBearingDeg, settleCamera } = control;

  function reportCamera(): void {
    'worklet';
    scheduleOnRN(settleCamera, liveCamera.get());
  }

  const panGesture = usePanGesture({
    enabled: isEnabled,
    averageTouches: true,
    onActivate: reportCamera,
    onDeactivate: reportCamera,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { eastM, northM, dpPerM } = liveCamera.get();
      const { x, y } = rotateScreenVector(changeX, changeY, upBearingDeg.get());
      liveCamera.set({ eastM: eastM - x / dpPerM, northM: northM + y / dpPerM, dpPerM });
    },
  });
  const pinchGesture = usePinchGesture({
    enabled: isEnabled,
    onActivate: reportCamera,
    onDeactivate: reportCamera,
    onUpdate: ({ scaleChange }) => {
      'worklet';
      liveCamera.set(scaleCamera(liveCamera.get(), scaleChange));
    },
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <View style={styles.content}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
