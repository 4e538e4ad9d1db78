import { combineSubscriptions } from '../../core/state/EventStream';
import type { TcpServer } from '../../services/link/localNetwork';
import { type Base64Codec, wrapNativeConnection } from '../network/wrapNativeConnection';
import type { Spec } from '../specs/NativeTcpSockets';
import { subscribeToEvent } from '../subscribeToEvent';

const ANY_PORT = 0;

export function createTcpServer(nativeModule: Spec, base64: Base64Codec): TcpServer {
  return {
    startListening(preferredPort, listener) {
      let isActive = true;
      const unsubscribe = combineSubscriptions(
        subscribeToEvent(nativeModule.onListenerFailure, listener.onFailure),
        subscribeToEvent(nativeModule.onIncomingConnection, ({ connectionId, remoteAddress }) => {
          const connection = wrapNativeConnection(nativeModule, base64, connectionId);
          nativeModule.acceptConnection(connectionId);
          listener.onConnection(connection, remoteAddress);
        }),
      );

      async function bindSocket(): Promise<void> {
        for (const port of [preferredPort, ANY_PORT]) {
          const boundPort = await nativeModule.startListening(port).catch(() => null);
          if (!isActive) {
            return;
          }
          if (boundPort !== null) {
            listener.onListening(boundPort);
            return;
          }
        }
        listener.onFailure();
      }

      void bindSocket();
      return combineSubscriptions(unsubscribe, () => {
        isActive = false;
        nativeModule.stopListening();
      });
    },
  };
}
