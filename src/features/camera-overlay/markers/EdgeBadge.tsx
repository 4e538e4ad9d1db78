import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
  hasKnownDirection,
} from '../items/describeItem';
import { ItemBadge } from '../items/ItemBadge';
import type { OverlayItem } from '../items/overlayItems';
import { MARKER_BADGE_SIZE } from './AnchoredLabel';
import { MarkerPill, type MarkerPillProps } from './MarkerPill';

export const EDGE_BADGE_SIZE: ScreenSize = { width: 62, height: 48 };
const EDGE_ICONS = {
  left: 'chevron-left',
  right: 'chevron-right',
  top: 'chevron-up',
  bottom: 'chevron-down',
} as const;
/** An edge is a physical direction, so this cancels the mirroring that `Icon` applies. */
const RIGHT_TO_LEFT_EDGE_ICONS = { ...EDGE_ICONS, left: EDGE_ICONS.right, right: EDGE_ICONS.left };

interface EdgeBadgeProps extends MarkerPillProps {
  readonly item: OverlayItem;
  readonly edge: ScreenEdge;
  readonly rotation: Observable<Quaternion | null>;
}

/** Points toward an item that is out of view. A screen reader also hears how far to turn. */
export function EdgeBadge({ item, edge, rotation, ...pillProps }: EdgeBadgeProps): ReactElement {
  const localization = useLocalization();
  const distance = describeDistance(item, localization);
  const offset = useLiveReading(rotation, (value) => {
    if (value === null || !hasKnownDirection(item)) {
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
      style={[EDGE_BADGE_SIZE, styles.pill, isArrowAtStart && styles.reversed]}
    >
      <ItemBadge item={item} size={MARKER_BADGE_SIZE} />
      <Icon name={icons[edge]} size={20} />
    </MarkerPill>
  );
}

const styles = StyleSheet.create({
  pill: { paddingStart: 6, paddingEnd: 0, gap: 0 },
  reversed: { flexDirection: 'row-reverse', paddingStart: 0, paddingEnd: 6 },
});
