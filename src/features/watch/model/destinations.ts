import type { LocatedPeer } from '../../../core/link-protocol/Peer';
import { replaceUnpairedSurrogates } from '../../../core/text/unicode';
import {
  formatPeerDestinationId,
  formatTargetDestinationId,
  MEETING_POINT_DESTINATION_ID,
  parseTargetId,
  QIBLA_DESTINATION_ID,
  TRAIL_DESTINATION_ID,
} from '../../../core/watch-protocol/destinationIds';
import type { WatchEntry } from '../../../core/watch-protocol/messages';
import type { LegEnd } from '../../../runtime/position/computeLeg';
import type { Target } from '../../../store/targets';
import type { TrailGuidance } from '../../track/model/guidance/TrailGuidance';
import type { WatchDependencies } from './WatchDependencies';

export interface PointDestination extends LegEnd {
  readonly kind: 'point';
  readonly entry: WatchEntry;
  /** The age of `position`, if the destination may have moved since. */
  readonly outdatedAgeMs?: number;
}

export type WatchDestination =
  | PointDestination
  | { readonly kind: 'qibla'; readonly entry: WatchEntry }
  | { readonly kind: 'trail'; readonly entry: WatchEntry; readonly guidance: TrailGuidance };

export function createTargetEntry({ id, name, colour, icon }: Target): WatchEntry {
  // Swift's JSON decoder rejects a whole page for one unpaired surrogate.
  return { id: formatTargetDestinationId(id), name: replaceUnpairedSurrogates(name), colour, icon };
}

function createEntry(id: string, name: string, icon: string): WatchEntry {
  return { id, name, colour: 'gray', icon };
}

export function createTargetDestination(target: Target): WatchDestination {
  return {
    kind: 'point',
    entry: createTargetEntry(target),
    position: target,
    altitudeM: target.alt,
    accuracyM: target.accuracyM,
  };
}

export function createQiblaDestination({ localization }: WatchDependencies): WatchDestination {
  const name = localization.getValue().t('qibla.title');
  return { kind: 'qibla', entry: createEntry(QIBLA_DESTINATION_ID, name, 'qibla') };
}

function createPeerDestination({ id, name, fix }: LocatedPeer): WatchDestination {
  return {
    kind: 'point',
    entry: createEntry(formatPeerDestinationId(id), name, 'peer'),
    position: fix,
    altitudeM: fix.altitudeM,
    accuracyM: fix.accuracyM,
    outdatedAgeMs: fix.isCurrent ? undefined : fix.ageMs,
  };
}

/** The destinations that exist only during return guidance or a link session. */
export function listSessionDestinations({
  link,
  localization,
  track,
}: WatchDependencies): WatchDestination[] {
  const destinations: WatchDestination[] = [];
  const guidance = track.guidance.getValue();
  if (guidance !== null) {
    const name = localization.getValue().t(`track.guidance.${guidance.direction}`);
    destinations.push({
      kind: 'trail',
      entry: createEntry(TRAIL_DESTINATION_ID, name, 'trail'),
      guidance,
    });
  }
  const meetingPoint = link.meetingPoint.getValue();
  if (meetingPoint !== null) {
    destinations.push({
      kind: 'point',
      entry: createEntry(MEETING_POINT_DESTINATION_ID, meetingPoint.name, 'flag'),
      position: meetingPoint,
      altitudeM: meetingPoint.altitudeM,
      accuracyM: null,
    });
  }
  // A lost peer is included: its last position is where a search starts.
  const peers = link.peers.getValue().filter((peer): peer is LocatedPeer => peer.fix !== null);
  return [...destinations, ...peers.map(createPeerDestination)];
}

export function findDestination(
  runtime: WatchDependencies,
  destinationId: string,
): WatchDestination | undefined {
  const targetId = parseTargetId(destinationId);
  if (targetId !== null) {
    const target = runtime.store.targets.getEntity(targetId);
    return target && createTargetDestination(target);
  }
  return destinationId === QIBLA_DESTINATION_ID
    ? createQiblaDestination(runtime)
    : listSessionDestinations(runtime).find(({ entry }) => entry.id === destinationId);
}
