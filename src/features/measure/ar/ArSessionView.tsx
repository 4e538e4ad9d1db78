import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArFrame } from '../../../core/measure/ArFrame';
import {
  addReticlePoint,
  clearOutline,
  EMPTY_OUTLINE,
  type Outline,
  setOutlineClosed,
  undoLastChange,
} from '../../../core/measure/outline';
import { createObservable } from '../../../core/state/Observable';
import type { ArViewHandle } from '../../../services/media/AugmentedReality';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import { attachSnapshot, createOutlineDraft } from '../model/outlineMeasurement';
import { useSaveMeasurement } from '../useSaveMeasurement';
import { ArControls } from './ArControls';
import { ArStatusBar } from './ArStatusBar';
import { describeArReading } from './describeArReading';
import { LiveOverlay } from './LiveOverlay';
import { SurfaceSearchHint } from './SurfaceSearchHint';

export interface ArSessionViewProps {
  readonly outline: Outline;
  /** Must keep its identity. It receives an empty outline when the session ends. */
  readonly onChangeOutline: (outline: Outline) => void;
  readonly onError: (error: Error) => void;
}

/** One AR session: the camera image, the overlay and the controls. */
export function ArSessionView({
  outline,
  onChangeOutline,
  onError,
}: ArSessionViewProps): ReactElement {
  const runtime = useRuntime();
  const { ArView } = runtime.services.augmentedReality;
  const localization = useLocalization();
  const { isNight } = useAppTheme();
  const isScreenActive = useIsScreenActive();
  const saveMeasurement = useSaveMeasurement();
  const viewRef = useRef<ArViewHandle>(null);
  const [viewSize, handleLayout] = useViewSize();
  const [latestFrame] = useState(() => createObservable<ArFrame | null>(null));
  const reading = useLiveReading(latestFrame, (frame) =>
    describeArReading(outline, frame, localization),
  );

  useEffect(() => () => onChangeOutline(EMPTY_OUTLINE), [onChangeOutline]);
  // The last frame before a pause must not place a point after it.
  useEffect(() => () => latestFrame.setValue(null), [isScreenActive, latestFrame]);

  function addPoint(): void {
    const nextOutline = addReticlePoint(outline, latestFrame.getValue());
    if (nextOutline !== outline) {
      runtime.feedback.playHaptic('tick');
      onChangeOutline(nextOutline);
    }
  }

  function saveOutline(): void {
    const frame = latestFrame.getValue();
    const draft = createOutlineDraft(outline, frame);
    if (draft === null) {
      return;
    }
    const measurementId = saveMeasurement(draft).id;
    onChangeOutline(clearOutline(outline));
    if (frame?.camera && viewRef.current) {
      void attachSnapshot(runtime, { measurementId, view: viewRef.current, camera: frame.camera });
    }
  }

  return (
    <>
      <View style={styles.camera} onLayout={handleLayout}>
        <ArView
          ref={viewRef}
          isActive={isScreenActive}
          isRedOnly={isNight}
          anchors={outline.anchors}
          onFrame={latestFrame.setValue}
          onError={onError}
        />
        {viewSize && (
          <LiveOverlay
            outline={outline}
            latestFrame={latestFrame}
            labels={reading.segmentLabels}
            viewSize={viewSize}
          />
        )}
        {isScreenActive && reading.isSearching && <SurfaceSearchHint />}
        <ArStatusBar reading={reading} />
      </View>
      <ArControls
        outline={outline}
        reading={reading}
        onAddPoint={addPoint}
        onUndo={() => onChangeOutline(undoLastChange(outline))}
        onChangeClosed={(isClosed) => onChangeOutline(setOutlineClosed(outline, isClosed))}
        onSave={saveOutline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The image continues behind the rounded corners of the controls.
  camera: { flex: 1, marginBottom: -RADII.sheet, overflow: 'hidden' },
});
