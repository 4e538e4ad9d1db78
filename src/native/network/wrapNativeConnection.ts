import type * as Base64 from 'react-native-quick-base64';

import {
  CLOSE_REASONS,
  type Connection,
  createConnection,
} from '../../services/network/Connection';
import type { Spec } from '../specs/NativeTcpSockets';
import { subscribeToEvent } from '../subscribeToEvent';

export type Base64Codec = Pick<typeof Base64, 'fromByteArray' | 'toByteArray'>;

/** Subscribes to the events of `connectionId`. The caller then opens or accepts it. */
export function wrapNativeConnection(
  nativeModule: Pick<Spec, 'writeBytes' | 'closeConnection' | 'onData' | 'onClose'>,
  base64: Base64Codec,
  connectionId: number,
): Connection {
  const { connection, emitData, emitClose } = createConnection({
    writeBytes: (bytes) => nativeModule.writeBytes(connectionId, base64.fromByteArray(bytes)),
    releaseSocket: () => {
      unsubscribeFromData();
      unsubscribeFromClose();
      nativeModule.closeConnection(connectionId);
    },
  });
  const unsubscribeFromData = subscribeToEvent(nativeModule.onData, (event) => {
    if (event.connectionId === connectionId) {
      emitData(base64.toByteArray(event.base64));
    }
  });
  const unsubscribeFromClose = subscribeToEvent(nativeModule.onClose, (event) => {
    if (event.connectionId === connectionId) {
      emitClose(CLOSE_REASONS.find((reason) => reason === event.reason) ?? 'closed');
    }
  });
  return connection;
}
