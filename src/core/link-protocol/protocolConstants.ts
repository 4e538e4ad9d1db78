import { MS_PER_DAY } from '../units/time';

export const PROTOCOL_VERSION = 2;

/** The size of a session ID or a peer ID. Outside a frame, an ID is hexadecimal text. */
export const ID_BYTE_COUNT = 8;
export const SECRET_BYTE_COUNT = 32;

/** Excludes the local member. docs/formats/link-protocol.md sets the limit. */
export const MAXIMUM_PEER_COUNT = 20;
export const MAXIMUM_PEER_NAME_LENGTH = 24;
export const MAXIMUM_MEETING_POINT_NAME_LENGTH = 60;

/** A member listens on this port if it is free. */
export const PREFERRED_PORT = 41_847;

/** A session ends after this long without contact, and a signal expires at this age. */
export const SESSION_TIMEOUT_MS = MS_PER_DAY;

/**
 * A member that resumes or rejoins skips this many sequence numbers. At one record per 2 s, that
 * exceeds all that it can have used within `SESSION_TIMEOUT_MS` of its last known record.
 */
export const SEQUENCE_NUMBER_GAP = 100_000;
