import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { StateView, type StateViewProps } from './StateView';

/** For a state that replaces a screen's content, which a screen reader would not report. */
export function AnnouncedStateView(props: StateViewProps): ReactElement {
  useAnnouncement(props.title);
  return <StateView {...props} />;
}
