// A watch treats destination IDs as opaque strings.

export const MEETING_POINT_DESTINATION_ID = 'meeting-point';
export const QIBLA_DESTINATION_ID = 'qibla';
export const TRAIL_DESTINATION_ID = 'trail';

const TARGET_PREFIX = 'target:';

export function formatTargetDestinationId(targetId: string): string {
  return TARGET_PREFIX + targetId;
}

export function formatPeerDestinationId(peerId: string): string {
  return `peer:${peerId}`;
}

/** Null if `destinationId` does not name a target. */
export function parseTargetId(destinationId: string): string | null {
  return destinationId.startsWith(TARGET_PREFIX) ? destinationId.slice(TARGET_PREFIX.length) : null;
}
