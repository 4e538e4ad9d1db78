import type { ReactElement } from 'react';

import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useObservable } from '../../../ui/hooks/useObservable';
import type { LinkGroup } from '../model/group/LinkGroup';
import { useLinkSession } from '../useLinkSession';
import { IncomingSignalSheet } from './IncomingSignalSheet';

function UnreadSignal({ group }: { readonly group: LinkGroup }): ReactElement | null {
  const state = useLiveValue(group.state);
  const signal = state.unreadSignal;
  const sender = state.peers.find(({ id }) => id === signal?.senderId);
  return signal && sender ? (
    <IncomingSignalSheet group={group} state={state} signal={signal} sender={sender} />
  ) : null;
}

/** Shows the newest unread signal over whichever screen is open. */
export function IncomingSignalHost(): ReactElement | null {
  const group = useObservable(useLinkSession().group);
  return group && <UnreadSignal group={group} />;
}
