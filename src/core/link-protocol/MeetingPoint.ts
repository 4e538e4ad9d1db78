import type { LatLon } from '../geodesy/LatLon';

/** A position that a member shares with all the others. A session has at most one. */
export interface MeetingPoint extends LatLon {
  readonly name: string;
  /** Height above mean sea level. */
  readonly altitudeM: number | null;
  readonly senderId: string;
  readonly senderName: string;
  /**
   * The age of the session in seconds when it was sent, and at least one more than the revision
   * that it replaced. The later of two thus wins even if their senders were out of contact.
   */
  readonly revision: number;
}

/** Concurrent revisions are ordered by `senderId`, so all members keep the same one. */
export function isNewerMeetingPoint(
  candidate: MeetingPoint,
  current: MeetingPoint | null,
): boolean {
  if (current === null) {
    return true;
  }
  return candidate.revision === current.revision
    ? candidate.senderId > current.senderId
    : candidate.revision > current.revision;
}
