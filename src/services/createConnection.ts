import { createEventEmitter } from '../core/state/EventStream';
import type { CloseReason, Connection } from './Connection';

interface Socket {
  writeBytes(bytes: Uint8Array): void;
  /** Called once, whichever side ends the connection. */
  releaseSocket(): void;
}

export interface ConnectionController {
  readonly connection: Connection;
  readonly emitData: (bytes: Uint8Array) => void;
  readonly emitClose: (reason: CloseReason) => void;
}

/** Implements the closing rules of `Connection` for any kind of socket. */
export function createConnection(socket: Socket): ConnectionController {
  const dataEvents = createEventEmitter<Uint8Array>();
  const closeEvents = createEventEmitter<CloseReason>();
  let isOpen = true;

  function closeConnection(): void {
    if (isOpen) {
      isOpen = false;
      socket.releaseSocket();
    }
  }

  return {
    connection: {
      writeBytes(bytes) {
        if (isOpen) {
          socket.writeBytes(bytes);
        }
      },
      closeConnection,
      subscribeToData: dataEvents.subscribe,
      subscribeToClose: closeEvents.subscribe,
    },
    emitData(bytes) {
      if (isOpen) {
        dataEvents.emitEvent(bytes);
      }
    },
    emitClose(reason) {
      if (isOpen) {
        closeConnection();
        closeEvents.emitEvent(reason);
      }
    },
  };
}
