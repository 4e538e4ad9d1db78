import { type ReactElement, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { ArFrame } from '../../../core/measure/ArFrame';
import { locateReticle, type Outline, resolvePointsM } from '../../../core/measure/outline';
import { NO_OVERLAY_SHAPES, projectOverlay } from '../../../core/measure/projectOverlay';
import type { Observable } from '../../../core/state/Observable';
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

  useEffect(() => {
    function updateShapes(frame: ArFrame | null): void {
      const scene = frame?.camera && {
        camera: frame.camera,
        pointsM: resolvePointsM(outline, frame),
        isClosed: outline.isClosed,
        reticle: locateReticle(outline, frame),
      };
      shapes.set(scene ? projectOverlay(scene, viewSize) : NO_OVERLAY_SHAPES);
    }
    updateShapes(latestFrame.getValue());
    return latestFrame.subscribe(updateShapes);
  }, [latestFrame, outline, shapes, viewSize]);

  return <OutlineOverlay shapes={shapes} labels={labels} viewSize={viewSize} />;
}
