import { PREFERRED_PORT } from '../../../../core/link-protocol/protocolConstants';
import type { Advertisement, TcpServerListener } from '../../../../services/link/localNetwork';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import type { LinkServices } from '../LinkDependencies';

/** A listening socket and its DNS-SD advertisement. */
export class AdvertisedListener {
  private port: number | null = null;
  private stopListening: Unsubscribe | null = null;
  private stopAdvertising: Unsubscribe | null = null;

  constructor(
    private readonly services: Pick<LinkServices, 'peerDiscovery' | 'tcpServer'>,
    private readonly identity: Omit<Advertisement, 'port'>,
    private readonly listener: Omit<TcpServerListener, 'onFailure'>,
  ) {}

  /** Null while the socket is not listening. */
  getPort(): number | null {
    return this.port;
  }

  /** Starts the socket or the advertisement if it is not running, such as after a failure. */
  ensureRunning(): void {
    this.stopListening ??= this.services.tcpServer.startListening(PREFERRED_PORT, {
      onListening: (port) => {
        this.port = port;
        this.ensureRunning();
        this.listener.onListening(port);
      },
      onConnection: this.listener.onConnection,
      onFailure: () => this.stopListener(),
    });
    if (this.port !== null) {
      this.stopAdvertising ??= this.services.peerDiscovery.startAdvertising(
        { ...this.identity, port: this.port },
        () => this.withdrawAdvertisement(),
      );
    }
  }

  stopListener(): void {
    this.withdrawAdvertisement();
    this.stopListening?.();
    this.stopListening = null;
    this.port = null;
  }

  private withdrawAdvertisement(): void {
    this.stopAdvertising?.();
    this.stopAdvertising = null;
  }
}
