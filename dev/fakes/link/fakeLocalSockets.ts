import { isOnSubnet } from '../../../src/core/link-protocol/ipv4';
import type { TcpServer } from '../../../src/services/link/localNetwork';
import { type Connection, createConnection } from '../../../src/services/network/Connection';
import type { TcpClient } from '../../../src/services/network/TcpClient';
import type { Packet } from '../../simulator/wireless/Packet';
import type { WifiRadio } from './WifiRadio';

/** In the first frame of a connection, after the length and the magic number. */
const VERSION_BYTE_INDEX = 6;

interface SocketRoute {
  readonly networkId: string;
  readonly localSocketId: string;
  readonly remoteSocketId: string;
}

/** A socket that has missed one packet stays silent, so its peer learns of it only by a timeout. */
function openSocket(radio: WifiRadio, route: SocketRoute): Connection {
  let isRouteLost = false;

  function canTransmit(): boolean {
    isRouteLost ||= !radio.findInterface(route.networkId)?.carriesTcp;
    return !isRouteLost;
  }

  function sendPacket(packet: Packet): void {
    if (canTransmit()) {
      radio.sendPacket(packet);
    }
  }

  function handlePacket(packet: Packet): void {
    if (!('socketId' in packet) || packet.socketId !== route.localSocketId || !canTransmit()) {
      return;
    }
    if (packet.type === 'data') {
      emitData(packet.bytes);
    } else {
      emitClose('closed');
    }
  }

  const socketId = route.remoteSocketId;
  const { connection, emitData, emitClose } = createConnection({
    writeBytes: (bytes) => sendPacket({ type: 'data', socketId, bytes }),
    releaseSocket: radio.receivePackets('tcpConnection', handlePacket, () =>
      sendPacket({ type: 'close', socketId }),
    ),
  });
  return connection;
}

function incrementProtocolVersion(connection: Connection): Connection {
  return {
    ...connection,
    writeBytes: (bytes) =>
      connection.writeBytes(
        bytes.map((byte, index) => byte + Number(index === VERSION_BYTE_INDEX)),
      ),
  };
}

/** Reaches the other simulated phones. Any host outside their subnets goes to `remoteClient`. */
export function createFakeLocalTcpClient(radio: WifiRadio, remoteClient: TcpClient): TcpClient {
  return {
    openConnection(endpoint) {
      const source = radio.listInterfaces().find((subnet) => isOnSubnet(endpoint.host, subnet));
      if (source === undefined) {
        return remoteClient.openConnection(endpoint);
      }
      const { networkId } = source;
      const localSocketId = crypto.randomUUID();
      const remoteSocketId = crypto.randomUUID();
      if (source.carriesTcp) {
        radio.sendPacket({
          type: 'connect',
          networkId,
          sourceAddress: source.address,
          address: endpoint.host,
          port: endpoint.port,
          clientSocketId: localSocketId,
          serverSocketId: remoteSocketId,
        });
      }
      const connection = openSocket(radio, { networkId, localSocketId, remoteSocketId });
      return radio.simulator.getState().sendsOtherLinkVersion
        ? incrementProtocolVersion(connection)
        : connection;
    },
  };
}

export function createFakeTcpServer(radio: WifiRadio): TcpServer {
  return {
    startListening(port, { onListening, onConnection }) {
      function handlePacket(packet: Packet): void {
        if (packet.type !== 'connect' || packet.port !== port) {
          return;
        }
        const { networkId, serverSocketId: localSocketId, clientSocketId: remoteSocketId } = packet;
        const destination = radio.findInterface(networkId);
        if (destination?.address === packet.address && destination.carriesTcp) {
          const connection = openSocket(radio, { networkId, localSocketId, remoteSocketId });
          onConnection(connection, packet.sourceAddress);
        }
      }

      radio.simulator.resources.assertInactive('tcpListener');
      const cancelBinding = radio.simulator.subscribeToTicks(() => {
        cancelBinding();
        onListening(port);
      });
      return radio.receivePackets('tcpListener', handlePacket, cancelBinding);
    },
  };
}
