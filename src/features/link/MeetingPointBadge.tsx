import type { ReactElement } from 'react';

import { TargetBadge } from '../../ui/components/TargetBadge';
import { MEETING_POINT_APPEARANCE } from './model/meetingPointTargets';

export function MeetingPointBadge({ size }: { readonly size?: number }): ReactElement {
  return <TargetBadge target={{ ...MEETING_POINT_APPEARANCE, name: '' }} size={size} />;
}
