import type { LinkServices } from '../../../src/features/link/model/LinkDependencies';
import type {
  Advertisement,
  DiscoveredPeer,
  TcpServerListener,
} from '../../../src/services/link/localNetwork';
import { type Connection, createConnection } from '../../../src/services/network/Connection';
import type { SimulatedRadio } from './SimulatedRadio';

/** The sockets of one app process. */
interface Process {
  readonly radio: SimulatedRadio;
  serverListener: TcpServerListener | null;
  advertisement: Advertisement | null;
  browser: ((peer: DiscoveredPeer) => void) | null;
}

/**
 * TCP and DNS-SD between simulated radios. Unlike the preview's `WirelessMedium`, it passes a packet
 * only to its receiver, which keeps the 380 sockets of 20 phones fast.
 */
export class SimulatedTransport {
  private readonly processes = new Map<SimulatedRadio, Process>();
  private deliveries: (() => void)[] = [];

  startProcess(
    radio: SimulatedRadio,
  ): Pick<LinkServices, 'peerDiscovery' | 'tcpClient' | 'tcpServer'> {
    const process: Process = { radio, serverListener: null, advertisement: null, browser: null };
    this.processes.set(radio, process);
    return {
      tcpClient: { openConnection: ({ host }) => this.openConnection(process, host) },
      tcpServer: {
        startListening: (port, listener) => {
          process.serverListener = listener;
          this.deliveries.push(() => process.serverListener?.onListening(port));
          return () => {
            process.serverListener = null;
          };
        },
      },
      peerDiscovery: {
        requestAccess: async () => true,
        startAdvertising: (advertisement) => {
          process.advertisement = advertisement;
          this.processes.forEach((other) => this.sendAnnouncement(process, other));
          return () => {
            process.advertisement = null;
          };
        },
        startBrowsing: (listener) => {
          process.browser = listener;
          this.processes.forEach((other) => this.sendAnnouncement(other, process));
          return () => {
            process.browser = null;
          };
        },
      },
    };
  }

  /** As with an empty battery, no peer is told. */
  killProcess(radio: SimulatedRadio): void {
    this.processes.delete(radio);
  }

  /** Delivers every packet, including the replies. */
  deliverPackets(): void {
    while (this.deliveries.length > 0) {
      const { deliveries } = this;
      this.deliveries = [];
      deliveries.forEach((deliverPacket) => deliverPacket());
    }
  }

  private hasRoute(first: Process, second: Process): boolean {
    return (
      first.radio.canReach(second.radio) &&
      this.processes.get(first.radio) === first &&
      this.processes.get(second.radio) === second
    );
  }

  /** A lost announcement is not repeated. */
  private sendAnnouncement(sender: Process, receiver: Process): void {
    const { advertisement, radio } = sender;
    const hasMulticast = radio.carriesMulticast() && receiver.radio.carriesMulticast();
    if (advertisement !== null && hasMulticast && this.hasRoute(sender, receiver)) {
      const peer = { ...advertisement, address: radio.getAddress() };
      this.deliveries.push(() => receiver.browser?.(peer));
    }
  }

  /** A connection that has missed one packet stays silent, so only a timeout ends it. */
  private openConnection(client: Process, address: string): Connection {
    const server = Array.from(this.processes.values()).find(
      (other) => this.hasRoute(client, other) && other.radio.getAddress() === address,
    );
    let isBroken = false;
    const sendPacket = (deliverPacket: () => void): void => {
      this.deliveries.push(() => {
        isBroken ||= server === undefined || !this.hasRoute(client, server);
        if (!isBroken) {
          deliverPacket();
        }
      });
    };
    const ends: ReturnType<typeof createConnection>[] = [1, 0].map((remoteIndex) =>
      createConnection({
        writeBytes: (bytes) => sendPacket(() => ends[remoteIndex].emitData(bytes)),
        releaseSocket: () => sendPacket(() => ends[remoteIndex].emitClose('closed')),
      }),
    );
    const [clientEnd, serverEnd] = ends;
    sendPacket(() =>
      server?.serverListener?.onConnection(serverEnd.connection, client.radio.getAddress()),
    );
    return clientEnd.connection;
  }
}
