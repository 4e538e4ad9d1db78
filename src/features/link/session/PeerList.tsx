import type { ReactElement, ReactNode } from 'react';

import type { Peer } from '../../../core/link-protocol/Peer';
import { type Destination, isLocated } from '../../../runtime/destinations/Destination';
import { computeLeg } from '../../../runtime/destinations/Leg';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DistanceAndArrow, type Viewpoint } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { GroupState } from '../model/group/GroupState';
import { createMeetingPointDestination, createPeerDestination } from '../model/linkDestinations';
import { AgeWarning } from './AgeWarning';

interface DestinationRowProps {
  readonly destination: Destination;
  readonly subtitle: ReactNode;
  readonly viewpoint: Viewpoint;
}

function DestinationRow({ destination, subtitle, viewpoint }: DestinationRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<DestinationBadge destination={destination} size={36} />}
      title={destination.name}
      subtitle={subtitle}
      trailing={
        isLocated(destination) && <DistanceAndArrow {...viewpoint} destination={destination} />
      }
      stacksTrailing
      maximumLineCount={3}
      onPress={() => navigation.navigate('Navigate', { destinationId: destination.id })}
    />
  );
}

interface PeerRowProps {
  readonly peer: Peer;
  readonly viewpoint: Viewpoint;
}

/** It shows one age: of the last contact, or of the position if that is much older. */
function PeerRow({ peer, viewpoint }: PeerRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const formatBearing = useBearingFormat();
  const destination = createPeerDestination(peer, localization);
  const warning = destination.warnings?.at(-1);
  const leg = peer.fix && computeLeg(viewpoint.positionState, peer.fix);
  const bearing = leg && !leg.isHere ? formatBearing(leg.trueBearingDeg).text : null;
  const age = formatter.formatAge(peer.lastSeenAgeMs);
  const contactText = bearing === null ? t('link.peers.updated', { age }) : `${bearing} · ${age}`;
  const statusText = peer.fix === null ? t('link.peers.noFix') : contactText;
  return (
    <DestinationRow
      destination={destination}
      subtitle={warning === undefined ? statusText : <AgeWarning text={warning} />}
      viewpoint={viewpoint}
    />
  );
}

interface PeerListProps {
  readonly state: GroupState;
  readonly viewpoint: Viewpoint;
}

/** The meeting point and the peers, in their order of arrival, so that no row moves under a finger. */
export function PeerList({ state, viewpoint }: PeerListProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const meetingPoint =
    state.meetingPoint && createMeetingPointDestination(state.meetingPoint, localization);
  const members = state.peers.filter(({ status }) => status !== 'lost');
  const lostPeers = state.peers.filter(({ status }) => status === 'lost');
  const renderRow = (peer: Peer): ReactElement => (
    <PeerRow key={peer.id} peer={peer} viewpoint={viewpoint} />
  );
  const hasOnlyLostPeers = meetingPoint === null && members.length === 0 && lostPeers.length > 0;
  return (
    <>
      {!hasOnlyLostPeers && (
        <ListGroup>
          {meetingPoint && (
            <DestinationRow
              destination={meetingPoint}
              subtitle={
                state.isMeetingPointPending ? (
                  <AgeWarning text={t('link.meetingPoint.pending')} />
                ) : (
                  meetingPoint.caption
                )
              }
              viewpoint={viewpoint}
            />
          )}
          {members.map(renderRow)}
          {state.peers.length === 0 && (
            <ListRow
              leading={<IconTile icon="account-clock-outline" />}
              title={t('link.peers.waiting')}
              subtitle={t('link.peers.waitingHint')}
            />
          )}
        </ListGroup>
      )}
      {lostPeers.length > 0 && (
        <>
          <SectionHeader title={t('link.peers.lostTitle')} detail={t('link.peers.lostDetail')} />
          <ListGroup>{lostPeers.map(renderRow)}</ListGroup>
        </>
      )}
    </>
  );
}
