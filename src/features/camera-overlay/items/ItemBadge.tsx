import type { ReactElement } from 'react';

import { TargetBadge } from '../../../ui/components/TargetBadge';
import { MeetingPointBadge } from '../../link/MeetingPointBadge';
import { PeerBadge } from '../../link/PeerBadge';
import { SkyObjectGlyph } from '../../sky/glyphs/SkyObjectGlyph';
import type { OverlayItem } from './OverlayItem';

interface ItemBadgeProps {
  readonly item: OverlayItem;
  readonly size: number;
}

export function ItemBadge({ item, size }: ItemBadgeProps): ReactElement {
  switch (item.kind) {
    case 'target':
      return <TargetBadge target={item.target} size={size} />;
    case 'landmark':
      return (
        <TargetBadge
          target={{ name: item.name, colour: 'gray', icon: item.place.category }}
          size={size}
        />
      );
    case 'link':
      return item.peer ? (
        <PeerBadge peer={item.peer} size={size} />
      ) : (
        <MeetingPointBadge size={size} />
      );
    case 'sky':
      return (
        <SkyObjectGlyph
          object={item.object}
          unixTimeMs={item.unixTimeMs}
          latitudeDeg={item.latitudeDeg}
          size={size}
        />
      );
  }
}
