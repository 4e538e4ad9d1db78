import { strictEqual } from 'node:assert';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { createEventEmitter } from '../../src/core/state/EventStream';
import type { LinkServices } from '../../src/features/link/model/LinkDependencies';
import type {
  DiscoveredPeer,
  PeerDiscovery,
  TcpServer,
  Wifi,
} from '../../src/services/link/localNetwork';
import { type Connection, createConnection } from '../../src/services/network/Connection';
import type { TcpClient } from '../../src/services/network/TcpClient';

const LOOPBACK_ADDRESS = '127.0.0.1';

function rejectWifiRequest(): Promise<void> {
  return Promise.reject(new Error('The loopback network has no Wi-Fi Direct'));
}

/** The network services of a link session on Node's TCP sockets. Only discovery is in memory. */
export class LoopbackNetwork implements Pick<
  LinkServices,
  'peerDiscovery' | 'tcpClient' | 'tcpServer' | 'wifi'
> {
  /** Both ends of each open connection. */
  readonly sockets = new Set<Socket>();
  /** Maps each chunk that a socket has received to the chunks that its member gets. */
  transformChunk = (chunk: Uint8Array): Uint8Array[] => [chunk];
  /** Increases with each socket event. */
  eventCount = 0;
  private readonly listeningPorts = new Set<number>();
  private readonly advertisers = new Set<DiscoveredPeer>();
  private readonly announcements = createEventEmitter<DiscoveredPeer>();

  readonly wifi: Wifi = {
    supportsWifiDirect: () => false,
    readState: async () => ({
      isEnabled: true,
      addresses: [{ address: LOOPBACK_ADDRESS, prefixLength: 32 }],
    }),
    createNetwork: rejectWifiRequest,
    joinNetwork: rejectWifiRequest,
    leaveNetwork: () => undefined,
    startOwnerDiscovery: () => () => undefined,
    openSettings: null,
  };

  readonly tcpClient: TcpClient = {
    openConnection: ({ host, port }) => {
      strictEqual(host, LOOPBACK_ADDRESS);
      // Another process can have taken the port of a member that has left.
      return this.listeningPorts.has(port)
        ? this.wrapSocket(connect(port, host))
        : createConnection({ writeBytes: () => undefined, releaseSocket: () => undefined })
            .connection;
    },
  };

  readonly tcpServer: TcpServer = {
    startListening: (_preferredPort, { onListening, onConnection, onFailure }) => {
      let port = 0;
      const server = createServer((socket) =>
        onConnection(this.wrapSocket(socket), socket.remoteAddress ?? ''),
      );
      server.on('error', onFailure).listen(port, LOOPBACK_ADDRESS, () => {
        port = (server.address() as AddressInfo).port;
        this.listeningPorts.add(port);
        onListening(port);
      });
      return () => {
        this.listeningPorts.delete(port);
        server.close();
      };
    },
  };

  readonly peerDiscovery: PeerDiscovery = {
    requestAccess: async () => true,
    startAdvertising: (advertisement) => {
      const peer = { ...advertisement, address: LOOPBACK_ADDRESS };
      this.advertisers.add(peer);
      setImmediate(() => this.announcements.emitEvent(peer));
      return () => this.advertisers.delete(peer);
    },
    startBrowsing: (listener) => {
      setImmediate(() => this.advertisers.forEach(this.announcements.emitEvent));
      return this.announcements.subscribe(listener);
    },
  };

  private wrapSocket(socket: Socket): Connection {
    const { connection, emitData, emitClose } = createConnection({
      writeBytes: (bytes) => socket.write(bytes),
      releaseSocket: () => socket.destroy(),
    });
    this.sockets.add(socket);
    this.eventCount += 1;
    socket.setNoDelay();
    socket.on('data', (chunk) => {
      this.eventCount += 1;
      this.transformChunk(new Uint8Array(chunk)).forEach(emitData);
    });
    socket.on('error', () => emitClose('closed'));
    socket.on('close', () => {
      this.eventCount += 1;
      this.sockets.delete(socket);
      emitClose('closed');
    });
    return connection;
  }
}
