import type { ReactElement } from 'react';

import { MEETING_POINT_APPEARANCE } from '../../runtime/link/meetingPointTargets';
import { TargetBadge } from '../components/TargetBadge';

export function MeetingPointBadge({ size }: { readonly size?: number }): ReactElement {
  return <TargetBadge target={{ ...MEETING_POINT_APPEARANCE, name: '' }} size={size} />;
}
