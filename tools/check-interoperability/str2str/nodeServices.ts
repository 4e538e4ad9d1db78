import { strictEqual } from 'node:assert';
import { connect } from 'node:net';

import { MS_PER_SECOND } from '../../../src/core/units/time';
import { createConnection } from '../../../src/services/network/Connection';
import type { Services } from '../../../src/services/Services';

/** What the app's NTRIP client needs, on Node's clock and plain sockets. */
export const NODE_SERVICES: Pick<Services, 'clock' | 'tcpClient' | 'ticker'> = {
  clock: { getUnixTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
  ticker: {
    subscribeToTicks(listener) {
      const timer = setInterval(listener, MS_PER_SECOND);
      return () => clearInterval(timer);
    },
  },
  tcpClient: {
    openConnection({ host, port, usesTls }) {
      strictEqual(usesTls, false);
      const socket = connect(port, host);
      const { connection, emitData, emitClose } = createConnection({
        writeBytes: (bytes) => socket.write(bytes),
        releaseSocket: () => socket.destroy(),
      });
      socket.on('data', emitData);
      socket.on('error', () => emitClose('unreachable'));
      socket.on('close', () => emitClose('closed'));
      return connection;
    },
  },
};
