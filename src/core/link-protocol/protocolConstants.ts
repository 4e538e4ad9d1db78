export const PROTOCOL_VERSION = 1;

/** The size of a session ID or a peer ID. Both are random, and hexadecimal outside a frame. */
export const ID_BYTE_COUNT = 8;
export const SECRET_BYTE_COUNT = 32;

/** Excludes the local member. docs/formats/link-protocol.md sets the limit. */
export const MAXIMUM_PEER_COUNT = 20;
export const MAXIMUM_PEER_NAME_LENGTH = 24;
export const MAXIMUM_MEETING_POINT_NAME_LENGTH = 60;

/** A member listens on this port if it is free. */
export const PREFERRED_PORT = 41_847;
