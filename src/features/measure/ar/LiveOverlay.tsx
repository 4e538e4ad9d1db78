import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { ArFrame } from '../../../core/measure/ArFrame';
import { locateReticle, type Outline, resolvePointsM } from '../../../core/measure/outline';
import { NO_OVERLAY_SHAPES, projectOverlay } from '../../../core/measure/projectOverlay';
import type { Observable } from '../../../core/state/Observable';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { OutlineOverlay, type OutlineOverlayProps } from './OutlineOverlay';

interface LiveOverlayProps extends Omit<OutlineOverlayProps, 'shapes'> {
  readonly outline: Outline;
  readonly latestFrame: Observable<ArFrame | null>;
}

/** Projects the outline and the reticle for each frame, without a render. */
export function LiveOverlay({
  outline,
  latestFrame,
  labels,
  viewSize,
}: LiveOverlayProps): ReactElement {
  const shapes = useSharedValue(NO_OVERLAY_SHAPES);
  useLiveListener(latestFrame, (frame) => {
    if (!frame?.camera) {
      shapes.set(NO_OVERLAY_SHAPES);
      return;
    }
    const scene = {
      camera: frame.camera,
      pointsM: resolvePointsM(outline, frame),
      isClosed: outline.isClosed,
      reticle: locateReticle(outline, frame),
    };
    shapes.set(projectOverlay(scene, viewSize));
  });
  return <OutlineOverlay shapes={shapes} labels={labels} viewSize={viewSize} />;
}
