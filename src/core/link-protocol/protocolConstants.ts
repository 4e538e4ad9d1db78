export const PROTOCOL_VERSION = 1;

/** Of a session ID and of a peer ID. Both are random, and hexadecimal outside a frame. */
export const ID_BYTE_COUNT = 8;
export const SECRET_BYTE_COUNT = 32;

/** The members besides the local one. */
export const MAXIMUM_PEER_COUNT = 20;
export const MAXIMUM_PEER_NAME_LENGTH = 24;
export const MAXIMUM_MEETING_POINT_NAME_LENGTH = 60;

/** A member listens on this port if it is free. */
export const PREFERRED_PORT = 41_847;
