import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import type { Peer } from '../../../core/link-protocol/Peer';
import { MAXIMUM_CURRENT_FIX_AGE_MS } from '../../../core/link-protocol/PeerTable';
import type { Localization } from '../../../i18n/Localization';
import {
  type Destination,
  type DestinationAppearance,
  FRIEND_COLOURS,
  type LocatedDestination,
} from '../../../runtime/destinations/Destination';
import type { Runtime } from '../../../runtime/Runtime';
import type { AppStore } from '../../../store/AppStore';
import { addTarget } from '../../../store/targets';
import type { LinkSession } from './LinkSession';

export const MEETING_POINT_DESTINATION_ID = 'meeting-point';
const MEETING_POINT_APPEARANCE = { colour: 'yellow', icon: 'flag' } as const;

/** Why the position of `peer` may be wrong: the last contact, the age of its fix, both or neither. */
function describeOutdatedPeer(
  { status, lastSeenAgeMs, fix }: Peer,
  { t, formatter }: Localization,
): string[] {
  const isLive = status === 'live';
  const lines = isLive
    ? []
    : [t('link.peers.lastSeen', { age: formatter.formatAge(lastSeenAgeMs) })];
  if (fix === null) {
    return lines;
  }
  // A fix that was current at the last contact gets no warning of its own.
  const isFixOutdated = isLive
    ? !fix.isCurrent
    : fix.ageMs - lastSeenAgeMs > MAXIMUM_CURRENT_FIX_AGE_MS;
  return isFixOutdated
    ? [...lines, t('link.peers.fixAge', { age: formatter.formatAge(fix.ageMs) })]
    : lines;
}

export function formatPeerDestinationId(peerId: string): string {
  return `peer:${peerId}`;
}

export function getPeerAppearance({ name, joinIndex, status }: Peer): DestinationAppearance {
  return {
    name,
    colour: FRIEND_COLOURS[joinIndex % FRIEND_COLOURS.length],
    icon: null,
    outline: status === 'live' ? 'solid' : 'dashed',
  };
}

export function createPeerDestination(peer: Peer, localization: Localization): Destination {
  const { t, formatter } = localization;
  const warnings = describeOutdatedPeer(peer, localization);
  const destination: Destination = {
    ...getPeerAppearance(peer),
    id: formatPeerDestinationId(peer.id),
    kind: 'peer',
    showOnCompass: peer.status !== 'lost',
    // A lost peer is included: its last position is where a search starts.
    showOnWatch: peer.fix !== null,
    warnings,
  };
  if (peer.fix === null) {
    return destination;
  }
  // A warning already states the age.
  const caption =
    warnings.length === 0
      ? t('link.peers.updated', { age: formatter.formatAge(peer.fix.ageMs) })
      : undefined;
  return { ...destination, ...peer.fix, caption };
}

export function createMeetingPointDestination(
  point: MeetingPoint,
  { t }: Localization,
): LocatedDestination {
  return {
    ...point,
    ...MEETING_POINT_APPEARANCE,
    id: MEETING_POINT_DESTINATION_ID,
    kind: 'meeting-point',
    showOnCompass: true,
    showOnWatch: true,
    caption: t('link.meetingPoint.sender', { name: point.senderName }),
  };
}

export function registerLinkDestinations(
  { destinations }: Runtime,
  link: Pick<LinkSession, 'meetingPoint' | 'peers'>,
): void {
  destinations.registerSource(link.meetingPoint, (point, localization) =>
    point === null ? [] : [createMeetingPointDestination(point, localization)],
  );
  destinations.registerSource(link.peers, (peers, localization) =>
    peers.map((peer) => createPeerDestination(peer, localization)),
  );
}

/** The target does not record who sent the meeting point. */
export function saveMeetingPoint(
  store: AppStore,
  { name, lat, lon, altitudeM }: MeetingPoint,
): void {
  addTarget(store, { ...MEETING_POINT_APPEARANCE, name, lat, lon, alt: altitudeM, source: 'link' });
}
