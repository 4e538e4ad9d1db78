import { utf8ToBytes } from '@noble/hashes/utils.js';

import { formatGga, type GgaPosition } from '../../../../core/gnss/ntrip/clientMessages';
import { combineSubscriptions } from '../../../../core/state/EventStream';
import type { Connection } from '../../../../services/network/Connection';
import type { Services } from '../../../../services/Services';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import { type CasterRequest, sendNtripRequest } from './sendNtripRequest';
import type { StreamFailure } from './StreamState';

export const RESPONSE_TIMEOUT_MS = 15_000;
const GGA_INTERVAL_MS = 10_000;
const LINE_BREAK_BYTES = [0x0d, 0x0a];

interface TransportListener {
  /** A caster has accepted the request. */
  onAccept(): void;
  onData(bytes: Uint8Array): void;
  onFailure(failure: StreamFailure): void;
}

/** Opens one connection and returns the function that closes it, which a failure also requires. */
export type Transport = (listener: TransportListener) => Unsubscribe;

/** For a receiver, which sends its data to whoever connects. */
export function createPlainTransport(openConnection: () => Connection): Transport {
  return (listener) => {
    const connection = openConnection();
    connection.subscribeToData(listener.onData);
    connection.subscribeToClose(listener.onFailure);
    return connection.closeConnection;
  };
}

/** Uploads the result of `getUploadPosition` every 10 s, unless it is null. */
export function createNtripTransport(
  { clock, tcpClient, ticker }: Pick<Services, 'clock' | 'tcpClient' | 'ticker'>,
  request: CasterRequest,
  getUploadPosition: () => GgaPosition | null,
): Transport {
  return (listener) => {
    let isAccepted = false;
    // The optional blank line after a version 1 status line is not data.
    let hasBody = false;
    let uploadTimestampMs = -Infinity;

    function uploadPositionIfDue(): void {
      const nowMs = clock.getMonotonicTimeMs();
      const position = getUploadPosition();
      if (isAccepted && position !== null && nowMs - uploadTimestampMs >= GGA_INTERVAL_MS) {
        uploadTimestampMs = nowMs;
        connection.writeBytes(utf8ToBytes(formatGga(position, clock.getUnixTimeMs())));
      }
    }

    const connection = sendNtripRequest(tcpClient, request, {
      onClose: listener.onFailure,
      onResponse(kind, body, hasEnded) {
        if (kind !== 'stream') {
          // A version 1 caster answers an unknown mountpoint with its source table.
          listener.onFailure(kind === 'source-table' ? 'unknown_mountpoint' : kind);
          return;
        }
        if (!isAccepted) {
          isAccepted = true;
          listener.onAccept();
          uploadPositionIfDue();
        }
        hasBody ||= body.some((byte) => !LINE_BREAK_BYTES.includes(byte));
        if (hasBody) {
          listener.onData(body);
        }
        if (hasEnded) {
          listener.onFailure('closed');
        }
      },
    });
    return combineSubscriptions(
      ticker.subscribeToTicks(uploadPositionIfDue),
      connection.closeConnection,
    );
  };
}
