import type { ReactElement } from 'react';

import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { SkyObjectGlyph } from '../../sky/glyphs/SkyObjectGlyph';
import type { OverlayItem } from './overlayItems';

interface ItemBadgeProps {
  readonly item: OverlayItem;
  readonly size: number;
}

export function ItemBadge({ item, size }: ItemBadgeProps): ReactElement {
  return item.kind === 'sky' ? (
    <SkyObjectGlyph
      object={item.object}
      unixTimeMs={item.unixTimeMs}
      latitudeDeg={item.latitudeDeg}
      size={size}
    />
  ) : (
    <DestinationBadge destination={item.leg.destination} size={size} />
  );
}
