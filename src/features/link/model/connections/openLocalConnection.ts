import {
  type Endpoint,
  type InterfaceAddress,
  isLocalAddress,
  isValidEndpoint,
} from '../../../../core/link-protocol/ipv4';
import type { Connection } from '../../../../services/network/Connection';
import type { TcpClient } from '../../../../services/network/TcpClient';

/**
 * Opens every outgoing connection of a link session. `endpoint` is untrusted, so the result is null
 * unless it is on the subnet of one of `localAddresses`.
 */
export function openLocalConnection(
  tcpClient: TcpClient,
  endpoint: Endpoint,
  localAddresses: readonly InterfaceAddress[],
): Connection | null {
  if (!isValidEndpoint(endpoint) || !isLocalAddress(endpoint.address, localAddresses)) {
    return null;
  }
  return tcpClient.openConnection({ host: endpoint.address, port: endpoint.port, usesTls: false });
}
