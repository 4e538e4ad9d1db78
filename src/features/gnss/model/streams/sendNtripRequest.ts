import { utf8ToBytes } from '@noble/hashes/utils.js';

import { formatRequest, type NtripRequest } from '../../../../core/gnss/ntrip/clientMessages';
import { type ResponseKind, ResponseParser } from '../../../../core/gnss/ntrip/ResponseParser';
import type { CloseReason, Connection } from '../../../../services/network/Connection';
import type { TcpClient, TcpEndpoint } from '../../../../services/network/TcpClient';

export type CasterRequest = NtripRequest & TcpEndpoint;

interface ResponseListener {
  /** Called for each chunk from the end of the header on. `body` can be empty. */
  onResponse(kind: ResponseKind, body: Uint8Array, hasEnded: boolean): void;
  onClose(reason: CloseReason): void;
}

/** The caller closes the connection. */
export function sendNtripRequest(
  tcpClient: TcpClient,
  request: CasterRequest,
  listener: ResponseListener,
): Connection {
  const { host, port, usesTls } = request;
  const requestBytes = utf8ToBytes(formatRequest(request));
  const parser = new ResponseParser();
  const connection = tcpClient.openConnection({ host, port, usesTls });
  connection.subscribeToData((bytes) => {
    const body = parser.parseBytes(bytes);
    if (parser.kind !== null) {
      listener.onResponse(parser.kind, body, parser.hasEnded);
    }
  });
  connection.subscribeToClose(listener.onClose);
  connection.writeBytes(requestBytes);
  return connection;
}
