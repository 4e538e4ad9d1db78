import type { ReactElement } from 'react';

import type { Peer } from '../../../core/link-protocol/Peer';
import { MAXIMUM_PEER_COUNT } from '../../../core/link-protocol/protocolConstants';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Viewpoint } from '../../../ui/instruments/DistanceAndArrow';
import { PeerRow } from './PeerRow';

interface PeerListProps {
  readonly peers: readonly Peer[];
  readonly viewpoint: Viewpoint;
}

/** Rows keep their order of arrival, so that none moves under a finger. */
export function PeerList({ peers, viewpoint }: PeerListProps): ReactElement {
  const { t } = useLocalization();
  const members = peers.filter(({ status }) => status !== 'lost');
  const lostPeers = peers.filter(({ status }) => status === 'lost');
  const renderRow = (peer: Peer): ReactElement => (
    <PeerRow key={peer.id} peer={peer} viewpoint={viewpoint} />
  );
  return (
    <>
      <SectionHeader
        title={t('link.peers.title')}
        detail={t('link.peers.total', { current: members.length, maximum: MAXIMUM_PEER_COUNT })}
      />
      <ListGroup>
        {members.map(renderRow)}
        {members.length === 0 && (
          <ListRow
            leading={<IconTile icon="account-clock-outline" />}
            title={t('link.peers.waiting')}
            subtitle={t('link.peers.waitingHint')}
          />
        )}
      </ListGroup>
      {lostPeers.length > 0 && (
        <>
          <SectionHeader title={t('link.peers.lostTitle')} detail={t('link.peers.lostDetail')} />
          <ListGroup>{lostPeers.map(renderRow)}</ListGroup>
        </>
      )}
    </>
  );
}
