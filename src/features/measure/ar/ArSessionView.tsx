import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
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
import { useIsLargeText, useViewSize } from '../../../ui/hooks/layoutHooks';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { SceneLayout } from '../../../ui/orientation/SceneLayout';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { attachSnapshot, createOutlineDraft } from '../model/outlineMeasurement';
import { useSaveMeasurement } from '../useSaveMeasurement';
import { ArControls } from './ArControls';
import { ArStatusBar } from './ArStatusBar';
import { describeArReading } from './describeArReading';
import { LiveOverlay } from './LiveOverlay';
import { SurfaceSearchHint } from './SurfaceSearchHint';

interface ArSessionViewProps {
  readonly header: ReactNode;
  readonly outline: Outline;
  /** Must keep its identity. It receives an empty outline when the session ends. */
  readonly onChangeOutline: (outline: Outline) => void;
  readonly onError: (error: Error) => void;
}

/** One AR session: the full-screen camera image, the overlay and the controls. */
export function ArSessionView({
  header,
  outline,
  onChangeOutline,
  onError,
}: ArSessionViewProps): ReactElement {
  const runtime = useRuntime();
  const { ArView } = runtime.services.augmentedReality;
  const localization = useLocalization();
  const { colors, isNight } = useAppTheme();
  const isLargeText = useIsLargeText();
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
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.camera, isLargeText && styles.shortCamera]} onLayout={handleLayout}>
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
      </View>
      <SceneLayout
        header={header}
        banner={<ArStatusBar reading={reading} />}
        panel={
          <ArControls
            outline={outline}
            reading={reading}
            onAddPoint={addPoint}
            onUndo={() => onChangeOutline(undoLastChange(outline))}
            onChangeClosed={(isClosed) => onChangeOutline(setOutlineClosed(outline, isClosed))}
            onSave={saveOutline}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  camera: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  // Keeps the reticle, at the centre of the image, above the taller panel of a large text size.
  shortCamera: { height: '85%' },
});
