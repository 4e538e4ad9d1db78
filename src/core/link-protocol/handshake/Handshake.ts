import type { FrameCipher } from '../FrameCipher';

/**
 * - `code`: a request to join, with the six-digit code as the password.
 * - `invitation`: a request to join, with the session secret as the password.
 * - `member`: a lasting connection between members, with the session secret as the password.
 */
export const CONNECTION_PURPOSES = ['code', 'invitation', 'member'] as const;
export type ConnectionPurpose = (typeof CONNECTION_PURPOSES)[number];

/** A refusal is not authenticated, so it only ever selects a message or a retry. */
export const REFUSAL_REASONS = ['other_version', 'not_inviting', 'wrong_password', 'busy'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export interface HandshakeResult {
  readonly purpose: ConnectionPurpose;
  readonly sessionId: string;
  readonly remotePeerId: string;
  readonly cipher: FrameCipher;
}

/** With neither `result` nor `refusal`, the handshake continues. */
export interface HandshakeStep {
  readonly reply?: Uint8Array;
  readonly result?: HandshakeResult;
  readonly refusal?: RefusalReason;
}

/** One side of a handshake, without I/O. */
export interface Handshake {
  /** The frame to send before any is received. */
  readonly firstFrame: Uint8Array | null;
  /** Throws on an invalid or unexpected frame. */
  receiveFrame(frame: Uint8Array): HandshakeStep;
}
