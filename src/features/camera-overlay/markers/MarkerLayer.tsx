import {
  Fragment,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Quaternion } from '../../../core/math/quaternion';
import {
  layoutMarkers,
  type Marker,
  type PlacedMarker,
} from '../../../core/projection/layoutMarkers';
import { computeCameraFocalLength } from '../../../core/projection/Projection';
import type { ScreenRectangle, ScreenSize } from '../../../core/projection/screenGeometry';
import { createObservable, type Observable } from '../../../core/state/Observable';
import type { CameraOptics } from '../../../services/media/Camera';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import { isDockedByDefault, type OverlayItem } from '../items/overlayItems';
import { AnchoredLabel } from './AnchoredLabel';
import { EdgeLabel, useEdgeLabelSize } from './EdgeLabel';
import { MarkerAnchors } from './MarkerAnchors';
import type { MarkerOffsets } from './MarkerPill';

interface MarkerLayerProps {
  /** In order of priority. */
  readonly items: readonly OverlayItem[];
  readonly selectedItemId: string | null;
  readonly rotation: Observable<Quaternion | null>;
  readonly optics: CameraOptics;
  /** That of the camera preview. */
  readonly size: ScreenSize;
  readonly bounds: ScreenRectangle;
  readonly onPress: (itemId: string) => void;
}

function computeOffsets(
  markers: readonly PlacedMarker[],
  { width, height }: ScreenSize,
): MarkerOffsets {
  return Object.fromEntries(
    markers.map(({ request, rectangle: { left, top, right, bottom } }) => [
      request.id,
      { x: (left + right - width) / 2, y: (top + bottom - height) / 2 },
    ]),
  );
}

/** Moves the labels with each frame through shared values. Their texts change five times a second. */
export function MarkerLayer({
  items,
  selectedItemId,
  rotation,
  optics,
  size,
  bounds,
  onPress,
}: MarkerLayerProps): ReactElement {
  const edgeLabelSize = useEdgeLabelSize();
  const [labelSizes, setLabelSizes] = useState<Partial<Record<string, ScreenSize>>>({});
  const storeLabelSize = useCallback(
    (itemId: string, labelSize: ScreenSize) =>
      setLabelSizes((sizes) => ({ ...sizes, [itemId]: labelSize })),
    [],
  );
  const [layout] = useState(() => createObservable<readonly PlacedMarker[]>([]));
  const anchoredOffsets = useSharedValue<MarkerOffsets>({});
  const edgeOffsets = useSharedValue<MarkerOffsets>({});

  function createMarker(item: OverlayItem): Marker | undefined {
    const { id, kind, azimuthDeg, altitudeDeg } = item;
    const labelSize = labelSizes[id];
    const canDock = id === selectedItemId || isDockedByDefault(item);
    return (
      labelSize && {
        id,
        kind: kind === 'sky' ? 'sky' : 'place',
        azimuthDeg,
        altitudeDeg,
        labelSize,
        edgeLabelSize: canDock ? edgeLabelSize : null,
      }
    );
  }

  function updateLayout(): void {
    const currentRotation = rotation.getValue();
    if (currentRotation === null) {
      return;
    }
    const placedMarkers = layoutMarkers(
      items.map(createMarker).filter((marker) => marker !== undefined),
      {
        rotation: currentRotation,
        center: { x: size.width / 2, y: size.height / 2 },
        focalLength: computeCameraFocalLength(optics, size),
        bounds,
      },
    );
    anchoredOffsets.set(
      computeOffsets(
        placedMarkers.filter(({ request }) => request.edge === null),
        size,
      ),
    );
    edgeOffsets.set(
      computeOffsets(
        placedMarkers.filter(({ request }) => request.edge !== null),
        size,
      ),
    );
    layout.setValue(placedMarkers);
  }

  useLiveListener(rotation, updateLayout);
  const handleInputChange = useEffectEvent(updateLayout);
  useEffect(() => handleInputChange(), [items, labelSizes, optics, size, bounds]);
  const placements = useLiveReading(layout, (markers) =>
    Object.fromEntries(
      markers.map(({ request }) => [request.id, request.edge ?? ('anchored' as const)]),
    ),
  );

  return (
    <View style={styles.layer}>
      <MarkerAnchors layout={layout} />
      {items.map((item) => {
        const placement = placements[item.id];
        const labelProps = { item, isSelected: item.id === selectedItemId, onPress };
        return (
          <Fragment key={item.id}>
            <AnchoredLabel
              {...labelProps}
              offsets={anchoredOffsets}
              isHidden={placement !== 'anchored'}
              onMeasure={storeLabelSize}
            />
            {placement && placement !== 'anchored' && (
              <EdgeLabel
                {...labelProps}
                offsets={edgeOffsets}
                edge={placement}
                rotation={rotation}
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
