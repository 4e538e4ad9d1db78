import { createEventEmitter } from '../../core/state/EventStream';
import type { Unsubscribe } from '../Unsubscribe';

/**
 * - `closed`: the peer or the network ended an established connection.
 * - `unreachable`: the name did not resolve, or the connection was refused or had no route.
 * - `timeout`: the peer did not answer.
 * - `tls_handshake`: the peer does not speak a TLS version that the system accepts.
 * - `certificate`: the peer's certificate is untrusted, expired or issued for another host.
 */
export const CLOSE_REASONS = [
  'closed',
  'unreachable',
  'timeout',
  'tls_handshake',
  'certificate',
] as const;

export type CloseReason = (typeof CLOSE_REASONS)[number];

/** An ordered byte stream. Events never occur before the call that supplied it has returned. */
export interface Connection {
  /** Queues `bytes`. A failure closes the connection; after that, a write has no effect. */
  writeBytes(bytes: Uint8Array): void;
  /** Discards unsent bytes. No event follows, and a second call has no effect. */
  closeConnection(): void;
  /** Chunk boundaries are arbitrary. */
  subscribeToData(listener: (bytes: Uint8Array) => void): Unsubscribe;
  /** Calls `listener` at most once, and not for `closeConnection`. */
  subscribeToClose(listener: (reason: CloseReason) => void): Unsubscribe;
}

interface Socket {
  writeBytes(bytes: Uint8Array): void;
  /** Called once, whichever side ends the connection. */
  releaseSocket(): void;
}

interface ConnectionController {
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
