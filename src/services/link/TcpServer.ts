import type { Connection } from '../network/Connection';
import type { Unsubscribe } from '../Unsubscribe';

export interface TcpServerListener {
  readonly onListening: (port: number) => void;
  /** The listener subscribes to `connection`, or closes it, before it returns. */
  readonly onConnection: (connection: Connection, remoteAddress: string) => void;
  /** The socket could not be opened, or the system closed it, as iOS does for a suspended app. */
  readonly onFailure: () => void;
}

export interface TcpServer {
  /**
   * Listens on `preferredPort`, or on any port if that one is taken. At most one socket listens at
   * a time, and no event occurs before this method returns. Accepted connections outlive it.
   */
  startListening(preferredPort: number, listener: TcpServerListener): Unsubscribe;
}
