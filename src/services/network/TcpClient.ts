import type { Connection } from './Connection';

export interface TcpEndpoint {
  readonly host: string;
  readonly port: number;
  readonly usesTls: boolean;
}

export interface TcpClient {
  /**
   * Returns at once; a failure to connect is a close event. With `usesTls`, no written byte leaves
   * the device before the system has verified the certificate chain and the host name.
   */
  openConnection(endpoint: TcpEndpoint): Connection;
}
