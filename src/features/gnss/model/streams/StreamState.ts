import type { NtripRejection } from '../../../../core/gnss/ntrip/ResponseParser';
import type { CloseReason } from '../../../../services/network/Connection';

/**
 * - `no_data`: the caster accepted the request and sent nothing.
 * - `unusable_data`: bytes arrive, but not the RTCM 3 messages that the stream is for.
 * - `keychain`: the stored password could not be read.
 */
export type StreamFailure = CloseReason | NtripRejection | 'no_data' | 'unusable_data' | 'keychain';

/** The state stays `failed` during an automatic retry. `timestampMs` is that of the latest data. */
export type StreamState =
  | { readonly status: 'off' | 'connecting' }
  | { readonly status: 'receiving'; readonly timestampMs: number }
  | { readonly status: 'failed'; readonly failure: StreamFailure; readonly willRetry: boolean };

export const STREAM_OFF: StreamState = { status: 'off' };
