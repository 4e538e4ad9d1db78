import type { TcpClient } from '../../services/network/TcpClient';
import type { Spec } from '../specs/NativeTcpSockets';
import { type Base64Codec, wrapNativeConnection } from './wrapNativeConnection';

export function createTcpClient(nativeModule: Spec, base64: Base64Codec): TcpClient {
  let connectionCount = 0;
  return {
    openConnection: ({ host, port, usesTls }) => {
      connectionCount += 1;
      const connection = wrapNativeConnection(nativeModule, base64, connectionCount);
      nativeModule.openConnection(connectionCount, host, port, usesTls);
      return connection;
    },
  };
}
