import type { ReactElement } from 'react';

import { TargetBadge } from '../../../ui/components/TargetBadge';
import { MeetingPointBadge } from '../../link/MeetingPointBadge';
import { PeerBadge } from '../../link/PeerBadge';
import type { CompassPlace } from './CompassPlace';

interface PlaceBadgeProps {
  readonly place: CompassPlace;
  readonly size?: number;
}

export function PlaceBadge({ place: { source }, size }: PlaceBadgeProps): ReactElement {
  switch (source.type) {
    case 'target':
      return <TargetBadge target={source.target} size={size} />;
    case 'peer':
      return <PeerBadge peer={source.peer} size={size} />;
    case 'meeting-point':
      return <MeetingPointBadge size={size} />;
  }
}
