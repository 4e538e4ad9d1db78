import type * as Base64 from 'react-native-quick-base64';

import { CLOSE_REASONS } from '../services/Connection';
import { createConnection } from '../services/createConnection';
import type { TcpClient } from '../services/TcpClient';
import type { Spec } from './specs/NativeTcpClient';

export function createTcpClient(
  nativeModule: Spec,
  base64: Pick<typeof Base64, 'fromByteArray' | 'toByteArray'>,
): TcpClient {
  let connectionCount = 0;
  return {
    openConnection: ({ host, port, usesTls }) => {
      connectionCount += 1;
      const connectionId = connectionCount;
      const { connection, emitData, emitClose } = createConnection({
        writeBytes: (bytes) => nativeModule.writeBytes(connectionId, base64.fromByteArray(bytes)),
        releaseSocket: () => {
          dataSubscription.remove();
          closeSubscription.remove();
          nativeModule.closeConnection(connectionId);
        },
      });
      const dataSubscription = nativeModule.onData((event) => {
        if (event.connectionId === connectionId) {
          emitData(base64.toByteArray(event.base64));
        }
      });
      const closeSubscription = nativeModule.onClose((event) => {
        if (event.connectionId === connectionId) {
          emitClose(CLOSE_REASONS.find((reason) => reason === event.reason) ?? 'closed');
        }
      });
      nativeModule.openConnection(connectionId, host, port, usesTls);
      return connection;
    },
  };
}
