import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8 } from 'fflate';

import { type Mountpoint, parseSourceTable } from '../../../../core/gnss/ntrip/sourceTable';
import type { Services } from '../../../../services/Services';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import { type CasterRequest, sendNtripRequest } from './sendNtripRequest';
import type { StreamFailure } from './StreamState';
import { RESPONSE_TIMEOUT_MS } from './transports';

/** About 20,000 mountpoints. National networks list about 1,000. */
const MAXIMUM_TABLE_BYTE_COUNT = 4_000_000;
const TABLE_END_MARKER = 'ENDSOURCETABLE';

export type MountpointFailure = StreamFailure | 'too_large';

export type MountpointResult =
  { readonly mountpoints: readonly Mountpoint[] } | { readonly failure: MountpointFailure };

/** Downloads the source table and calls `listener` once. Returns the function that cancels. */
export function requestMountpoints(
  { clock, tcpClient, ticker }: Pick<Services, 'clock' | 'tcpClient' | 'ticker'>,
  caster: Omit<CasterRequest, 'mountpoint'>,
  listener: (result: MountpointResult) => void,
): Unsubscribe {
  let tableBytes: Uint8Array = new Uint8Array(0);
  let activityTimestampMs = clock.getMonotonicTimeMs();

  function cancelRequest(): void {
    unsubscribeFromTicks();
    connection.closeConnection();
  }

  function finishRequest(result: MountpointResult): void {
    cancelRequest();
    listener(result);
  }

  function appendBody(body: Uint8Array, hasEnded: boolean): void {
    activityTimestampMs = clock.getMonotonicTimeMs();
    tableBytes = concatBytes(tableBytes, body);
    const recentText = strFromU8(tableBytes.subarray(-body.length - TABLE_END_MARKER.length), true);
    if (tableBytes.length > MAXIMUM_TABLE_BYTE_COUNT) {
      finishRequest({ failure: 'too_large' });
    } else if (hasEnded || recentText.includes(TABLE_END_MARKER)) {
      finishRequest({ mountpoints: parseSourceTable(strFromU8(tableBytes)) });
    }
  }

  const connection = sendNtripRequest(
    tcpClient,
    { ...caster, mountpoint: '' },
    {
      onClose: (failure) => finishRequest({ failure }),
      onResponse(kind, body, hasEnded) {
        // Some casters label the table `text/plain`, which the parser reports as a stream.
        if (kind === 'source-table' || kind === 'stream') {
          appendBody(body, hasEnded);
        } else {
          finishRequest({ failure: kind === 'unknown_mountpoint' ? 'not_ntrip' : kind });
        }
      },
    },
  );
  const unsubscribeFromTicks = ticker.subscribeToTicks(() => {
    if (clock.getMonotonicTimeMs() - activityTimestampMs >= RESPONSE_TIMEOUT_MS) {
      finishRequest({ failure: 'timeout' });
    }
  });
  return cancelRequest;
}
