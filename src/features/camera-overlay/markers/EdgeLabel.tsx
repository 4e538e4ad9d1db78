import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { clampToRange } from '../../../core/math/numbers';
import type { Quaternion } from '../../../core/math/quaternion';
import type { ScreenEdge } from '../../../core/projection/layoutMarkers';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { computeViewAngles } from '../../../core/projection/viewRotation';
import type { Observable } from '../../../core/state/Observable';
import { Icon } from '../../../ui/components/Icon';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import {
  describeDistance,
  describeHorizontalOffset,
  describeVerticalOffset,
} from '../items/describeItem';
import { ItemBadge } from '../items/ItemBadge';
import type { OverlayItem } from '../items/overlayItems';
import { LabelTexts, MARKER_BADGE_SIZE } from './AnchoredLabel';
import { MarkerPill, type MarkerPillProps, MAXIMUM_MARKER_FONT_SCALE } from './MarkerPill';

const TEXT_WIDTH = 84;
/** The badge, the arrow and their spacing. */
const FIXED_WIDTH = 78;
const LABEL_HEIGHT = 48;
const EDGE_ICONS = {
  left: 'chevron-left',
  right: 'chevron-right',
  top: 'chevron-up',
  bottom: 'chevron-down',
} as const;
/** An edge is a physical direction, so this cancels the mirroring that `Icon` applies. */
const RIGHT_TO_LEFT_EDGE_ICONS = { ...EDGE_ICONS, left: EDGE_ICONS.right, right: EDGE_ICONS.left };

/** Constant, so that a changing angle does not move the label. */
export function useEdgeLabelSize(): ScreenSize {
  const fontScale = clampToRange(useWindowDimensions().fontScale, 1, MAXIMUM_MARKER_FONT_SCALE);
  return { width: FIXED_WIDTH + TEXT_WIDTH * fontScale, height: LABEL_HEIGHT * fontScale };
}

interface EdgeLabelProps extends MarkerPillProps {
  readonly item: OverlayItem;
  readonly edge: ScreenEdge;
  readonly rotation: Observable<Quaternion | null>;
}

/** Shows how far to turn or tilt toward an item that is out of view. */
export function EdgeLabel({ item, edge, rotation, ...pillProps }: EdgeLabelProps): ReactElement {
  const localization = useLocalization();
  const size = useEdgeLabelSize();
  const distance = describeDistance(item, localization);
  const offset = useLiveReading(rotation, (value) => {
    if (value === null) {
      return null;
    }
    const view = computeViewAngles(value);
    return edge === 'left' || edge === 'right'
      ? describeHorizontalOffset(item.azimuthDeg - view.azimuthDeg, localization)
      : describeVerticalOffset(item.altitudeDeg - view.altitudeDeg, localization);
  });
  const icons = localization.isRightToLeft ? RIGHT_TO_LEFT_EDGE_ICONS : EDGE_ICONS;
  const isArrowAtStart = edge === (localization.isRightToLeft ? 'right' : 'left');
  return (
    <MarkerPill
      {...pillProps}
      itemId={item.id}
      label={[item.name, distance?.spokenText, offset?.spokenText].filter(Boolean).join(', ')}
      style={[size, styles.pill, isArrowAtStart && styles.reversed]}
    >
      <ItemBadge item={item} size={MARKER_BADGE_SIZE} />
      <LabelTexts title={distance?.text ?? item.name} caption={offset?.text} />
      <Icon name={icons[edge]} size={22} />
    </MarkerPill>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'space-between', gap: 4 },
  reversed: { flexDirection: 'row-reverse' },
});
