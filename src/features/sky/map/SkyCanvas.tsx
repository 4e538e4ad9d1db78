import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import type { SkyObject } from '../../../core/astronomy/SkyObject';
import { computeStereographicFocalLength } from '../../../core/projection/Projection';
import { findObjectAt } from '../../../core/projection/sky/findObjectAt';
import type { Observable } from '../../../core/state/Observable';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { formatSkyObjectName } from '../model/skyNames';
import type { RenderedSky } from './drawing/SkyRenderer';
import type { DragAngles } from './SkyView';
import { type SkyContent, useRenderedSky } from './useRenderedSky';

const MAXIMUM_SPOKEN_NAME_COUNT = 12;
const MAXIMUM_TAP_DISTANCE = 10;

interface RenderedSkyProps {
  readonly renderedSky: Observable<RenderedSky | null>;
}

const SkyPicture = memo(function SkyPicture({ renderedSky }: RenderedSkyProps): ReactElement {
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);
  useEffect(
    () => renderedSky.subscribe((sky) => sky && picture.set(sky.picture)),
    [picture, renderedSky],
  );
  // On the UI thread, because only it can determine when the previous picture is unused.
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous !== current) {
        previous?.dispose();
      }
    },
  );
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});

/** The map for a screen reader: the names that it shows, most prominent first. */
function SkyDescription({ renderedSky }: RenderedSkyProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const names = useLiveReading(renderedSky, (sky) =>
    (sky?.labels ?? [])
      .flatMap(({ request: { content } }) => ('object' in content ? [content.object] : []))
      .slice(0, MAXIMUM_SPOKEN_NAME_COUNT)
      .map((object) => formatSkyObjectName(object, localization))
      .join(t('skyMap.nameSeparator')),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={names === '' ? t('skyMap.title') : t('skyMap.inView', { names })}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface SkyCanvasProps extends SkyContent {
  /** `object` is null for a tap on empty sky. */
  readonly onTap: (object: SkyObject | null) => void;
}

/** Covers its parent, which has the given `size`. */
export function SkyCanvas({ onTap, ...content }: SkyCanvasProps): ReactElement {
  const { view, size } = content;
  const renderedSky = useRenderedSky(content);

  function convertToAngles(x: number, y: number): DragAngles {
    const focalLength = computeStereographicFocalLength(view.fieldOfViewDeg.getValue(), size.width);
    return { rightRad: x / focalLength, downRad: y / focalLength };
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onActivate: () => view.startDrag(),
    onUpdate: ({ changeX, changeY }) => view.dragBy(convertToAngles(changeX, changeY)),
    onDeactivate: ({ velocityX, velocityY }) => view.endDrag(convertToAngles(velocityX, velocityY)),
  });
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => view.zoomBy(scaleChange),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAXIMUM_TAP_DISTANCE,
    onActivate: (point) => {
      const sky = renderedSky.getValue();
      onTap(sky && findObjectAt(point, sky.frame, sky.labels));
    },
  });
  const gesture = useCompetingGestures(pinchGesture, panGesture, tapGesture);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SkyPicture renderedSky={renderedSky} />
        <SkyDescription renderedSky={renderedSky} />
      </View>
    </GestureDetector>
  );
}
