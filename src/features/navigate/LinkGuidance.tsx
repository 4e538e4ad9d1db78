import type { ReactElement } from 'react';

import type { LocatedPeer } from '../../core/link-protocol/Peer';
import {
  formatPeerDestinationId,
  MEETING_POINT_DESTINATION_ID,
} from '../../core/watch-protocol/destinationIds';
import { Banner } from '../../ui/components/Banner';
import { DESTINATION_BADGE_SIZE } from '../../ui/guidance/Guidance';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import { describeOutdatedPeer } from '../link/describeOutdatedPeer';
import { MeetingPointBadge } from '../link/MeetingPointBadge';
import { PeerBadge } from '../link/PeerBadge';
import { useLinkSession } from '../link/useLinkSession';
import { DestinationGuidance } from './DestinationGuidance';
import { LEG_CARD_HEIGHT } from './LegCard';
import { NoDestinationView } from './NoDestinationView';

function NoLongerShared(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <NoDestinationView
      icon="account-off-outline"
      title={t('link.follow.gone.title')}
      message={t('link.follow.gone.message')}
      action={{ label: t('common.actions.done'), onPress: navigation.goBack }}
    />
  );
}

function LocatedPeerGuidance({ peer }: { readonly peer: LocatedPeer }): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { name, fix, lastSeenAgeMs } = peer;
  const [warning] = describeOutdatedPeer(peer, localization);
  return (
    <DestinationGuidance
      destination={{
        name,
        position: fix,
        altitudeM: fix.altitudeM,
        accuracyM: fix.accuracyM,
        isStale: !fix.isCurrent,
        badge: <PeerBadge peer={peer} size={DESTINATION_BADGE_SIZE} />,
      }}
      watchDestinationId={formatPeerDestinationId(peer.id)}
      caption={t('link.peers.freshness', {
        seenAge: formatter.formatAge(lastSeenAgeMs),
        fixAge: formatter.formatAge(fix.ageMs),
      })}
      staleBanner={
        <Banner
          icon="clock-alert-outline"
          tone="warning"
          title={warning}
          message={t('link.follow.outdated')}
          style={{ minHeight: LEG_CARD_HEIGHT }}
        />
      }
    />
  );
}

export function PeerGuidance({ peerId }: { readonly peerId: string }): ReactElement {
  const { t } = useLocalization();
  const peer = useLiveValue(useLinkSession().peers).find(({ id }) => id === peerId);
  if (peer === undefined) {
    return <NoLongerShared />;
  }
  const { name, fix } = peer;
  return fix === null ? (
    <NoDestinationView
      icon="crosshairs-question"
      title={t('link.follow.noFix.title', { name })}
      message={t('link.follow.noFix.message')}
    />
  ) : (
    <LocatedPeerGuidance peer={{ ...peer, fix }} />
  );
}

export function MeetingPointGuidance(): ReactElement {
  const { t } = useLocalization();
  const point = useLiveValue(useLinkSession().meetingPoint);
  if (point === null) {
    return <NoLongerShared />;
  }
  return (
    <DestinationGuidance
      key={point.revision}
      destination={{
        name: point.name,
        position: point,
        altitudeM: point.altitudeM,
        accuracyM: null,
        badge: <MeetingPointBadge size={DESTINATION_BADGE_SIZE} />,
      }}
      watchDestinationId={MEETING_POINT_DESTINATION_ID}
      caption={t('link.meetingPoint.sender', { name: point.senderName })}
    />
  );
}
