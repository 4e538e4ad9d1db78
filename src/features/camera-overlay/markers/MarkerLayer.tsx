import {
  Fragment,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import {
  layoutMarkers,
  type Marker,
  type MarkerLayout,
  type PlacedMarker,
} from '../../../core/projection/layoutMarkers';
import {
  rotatePoint,
  type ScreenRectangle,
  type ScreenSize,
} from '../../../core/projection/screenGeometry';
import type { MutableObservable } from '../../../core/state/Observable';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import { isDockedByDefault, type OverlayItem } from '../items/overlayItems';
import type { PathLabel } from '../paths/pathLabels';
import { TimeLabel } from '../paths/TimeLabel';
import type { SceneView } from '../terrain/SceneCanvas';
import { AnchoredLabel } from './AnchoredLabel';
import { EDGE_BADGE_SIZE, EdgeBadge } from './EdgeBadge';
import { MarkerAnchors } from './MarkerAnchors';
import type { MarkerOffsets } from './MarkerPill';

export interface MarkerContent {
  /** In order of priority. */
  readonly items: readonly OverlayItem[];
  readonly pathLabels: readonly PathLabel[];
  readonly selectedItemId: string | null;
  /** Receives the layout of each frame. */
  readonly layout: MutableObservable<MarkerLayout>;
  readonly onPress: (itemId: string) => void;
}

type LabelSizes = Partial<Record<string, ScreenSize>>;

function computeOffsets(
  markers: readonly PlacedMarker[],
  rotationDeg: number,
  { width, height }: ScreenSize,
): MarkerOffsets {
  return Object.fromEntries(
    markers.map(({ request, rectangle: { left, top, right, bottom } }) => {
      const offset = { x: (left + right - width) / 2, y: (top + bottom - height) / 2 };
      return [request.id, { ...rotatePoint(offset, rotationDeg), rotationDeg }];
    }),
  );
}

/** The markers whose labels are measured: the selected item, crossings, other items, full hours. */
function listMarkers(
  {
    items,
    pathLabels,
    selectedItemId,
  }: Pick<MarkerContent, 'items' | 'pathLabels' | 'selectedItemId'>,
  labelSizes: LabelSizes,
): Marker[] {
  function createMarkers(
    subject: OverlayItem | PathLabel,
    kind: Marker['kind'],
    canDock: boolean,
  ): Marker[] {
    const { id, azimuthDeg, altitudeDeg } = subject;
    const labelSize = labelSizes[id];
    const edgeLabelSize = canDock ? EDGE_BADGE_SIZE : null;
    return labelSize ? [{ id, kind, azimuthDeg, altitudeDeg, labelSize, edgeLabelSize }] : [];
  }

  function createItemMarkers(item: OverlayItem): Marker[] {
    const kind = item.kind === 'sky' || item.kind === 'peak' ? item.kind : 'place';
    return createMarkers(item, kind, item.id === selectedItemId || isDockedByDefault(item));
  }

  const createTimeMarkers = (label: PathLabel): Marker[] => createMarkers(label, 'time', false);
  return [
    ...items.filter(({ id }) => id === selectedItemId).flatMap(createItemMarkers),
    ...pathLabels.filter(({ direction }) => direction !== null).flatMap(createTimeMarkers),
    ...items.filter(({ id }) => id !== selectedItemId).flatMap(createItemMarkers),
    ...pathLabels.filter(({ direction }) => direction === null).flatMap(createTimeMarkers),
  ];
}

/** Moves the labels with each frame through shared values. Their texts change five times a second. */
export function MarkerLayer({
  items,
  pathLabels,
  selectedItemId,
  layout,
  rotation,
  focalLength,
  size,
  bounds,
  onPress,
}: MarkerContent & SceneView & { readonly bounds: ScreenRectangle }): ReactElement {
  const [labelSizes, setLabelSizes] = useState<LabelSizes>({});
  const storeLabelSize = useCallback(
    (itemId: string, labelSize: ScreenSize) =>
      setLabelSizes((sizes) => ({ ...sizes, [itemId]: labelSize })),
    [],
  );
  const markers = useMemo(
    () => listMarkers({ items, pathLabels, selectedItemId }, labelSizes),
    [items, pathLabels, selectedItemId, labelSizes],
  );
  const anchoredOffsets = useSharedValue<MarkerOffsets>({});
  const edgeOffsets = useSharedValue<MarkerOffsets>({});

  function updateLayout(): void {
    const currentRotation = rotation.getValue();
    if (currentRotation === null) {
      return;
    }
    const center = { x: size.width / 2, y: size.height / 2 };
    const view = { rotation: currentRotation, center, focalLength, bounds };
    const nextLayout = layoutMarkers(markers, view, layout.getValue());
    const { placedMarkers, rotationDeg } = nextLayout;
    const anchoredMarkers = placedMarkers.filter(({ request }) => request.edge === null);
    const edgeMarkers = placedMarkers.filter(({ request }) => request.edge !== null);
    anchoredOffsets.set(computeOffsets(anchoredMarkers, rotationDeg, size));
    edgeOffsets.set(computeOffsets(edgeMarkers, rotationDeg, size));
    layout.setValue(nextLayout);
  }

  useLiveListener(rotation, updateLayout);
  const handleInputChange = useEffectEvent(updateLayout);
  useEffect(() => handleInputChange(), [markers, focalLength, size, bounds]);
  const placements = useLiveReading(layout, ({ placedMarkers }) =>
    Object.fromEntries(
      placedMarkers.map(({ request }) => [request.id, request.edge ?? ('anchored' as const)]),
    ),
  );

  return (
    <View style={styles.layer}>
      <MarkerAnchors layout={layout} size={size} />
      {pathLabels.map((label) => (
        <TimeLabel
          key={label.id}
          label={label}
          offsets={anchoredOffsets}
          onMeasure={storeLabelSize}
        />
      ))}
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
              <EdgeBadge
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
