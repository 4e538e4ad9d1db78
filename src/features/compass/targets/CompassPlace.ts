import type { LatLon } from '../../../core/geodesy/LatLon';
import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import { type LocatedPeer, type Peer, selectLocatedPeers } from '../../../core/link-protocol/Peer';
import type { Target } from '../../../store/targets';
import { hasTargetAt } from '../../link/model/meetingPointTargets';

type PlaceSource =
  | { readonly type: 'target'; readonly target: Target }
  | { readonly type: 'peer'; readonly peer: LocatedPeer }
  | { readonly type: 'meeting-point' };

/** Anything that the compass points to. */
export interface CompassPlace extends LatLon {
  readonly id: string;
  readonly name: string;
  readonly source: PlaceSource;
}

function createPlace(
  id: string,
  name: string,
  { lat, lon }: LatLon,
  source: PlaceSource,
): CompassPlace {
  return { id, name, lat, lon, source };
}

interface FixedPlaces {
  readonly targetPlaces: readonly CompassPlace[];
  /** Empty, or the one meeting point. */
  readonly meetingPlaces: readonly CompassPlace[];
}

/** A meeting point has no pin of its own where a target already has one. */
export function listFixedPlaces(
  targets: readonly Target[],
  meetingPoint: MeetingPoint | null,
): FixedPlaces {
  const visibleTargets = targets.filter(({ showOnCompass }) => showOnCompass);
  const targetPlaces = visibleTargets.map((target) =>
    createPlace(target.id, target.name, target, { type: 'target', target }),
  );
  if (meetingPoint === null || hasTargetAt(meetingPoint, visibleTargets)) {
    return { targetPlaces, meetingPlaces: [] };
  }
  const meetingPlaces = [
    createPlace('link:meeting-point', meetingPoint.name, meetingPoint, { type: 'meeting-point' }),
  ];
  return { targetPlaces, meetingPlaces };
}

export function listPeerPlaces(peers: readonly Peer[]): CompassPlace[] {
  return selectLocatedPeers(peers).map((peer) =>
    createPlace(`link:${peer.id}`, peer.name, peer.fix, { type: 'peer', peer }),
  );
}
