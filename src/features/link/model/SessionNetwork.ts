import {
  createWifiCredentials,
  GROUP_OWNER_ADDRESS,
  type WifiCredentials,
} from '../../../core/link-protocol/HostedNetwork';
import type { Invitation } from '../../../core/link-protocol/Invitation';
import { type InterfaceAddress, isLocalAddress } from '../../../core/link-protocol/ipv4';
import { createObservable } from '../../../core/state/Observable';
import type { WifiState } from '../../../services/link/localNetwork';
import type { PermissionName } from '../../../services/system/Permissions';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { LinkDependencies } from './LinkDependencies';
import { LinkError, type LinkFailure } from './LinkFailure';
import type { StartMethod } from './LinkRequest';

/** Covers the scan, the association and DHCP. */
const NETWORK_TIMEOUT_MS = 20_000;

export type HostedRole = 'owner' | 'client';

interface NetworkRequest {
  readonly role: HostedRole;
  readonly credentials: WifiCredentials;
}

/** What a running group uses of its `SessionNetwork`. */
export type GroupNetwork = Pick<
  SessionNetwork,
  | 'adoptHostedNetwork'
  | 'getHostedRole'
  | 'getState'
  | 'leaveHostedNetwork'
  | 'requestNetwork'
  | 'subscribeToState'
>;

/** Gets the phone onto the Wi-Fi network of one session and polls its state. */
export class SessionNetwork {
  private readonly state = createObservable<WifiState>({ isEnabled: true, addresses: [] });
  private stopPolling: Unsubscribe | null = null;
  private request: NetworkRequest | null = null;
  private isReleased = false;

  constructor(private readonly dependencies: Pick<LinkDependencies, 'services' | 'permissions'>) {}

  getState(): WifiState {
    return this.state.getValue();
  }

  /** Calls `listener` after each poll. */
  subscribeToState(listener: () => void): Unsubscribe {
    return this.state.subscribe(listener);
  }

  /** Returns the credentials of the network if it was created. Rejects with a `LinkError`. */
  async prepareNetwork(method: StartMethod): Promise<WifiCredentials | null> {
    const { peerDiscovery, ticker, wifi } = this.dependencies.services;
    if (method.type === 'resume') {
      this.offerPermission('localNetwork');
    } else {
      await this.requirePermission('localNetwork', 'local_network_denied');
    }
    this.state.setValue(await wifi.readState());
    this.assertNotReleased();
    this.stopPolling = ticker.subscribeToTicks(
      () => void wifi.readState().then(this.state.setValue, console.error),
    );
    if (method.type === 'resume') {
      // The group shows its last positions and waits for a network, so it needs none to start.
      return null;
    }
    const credentials = await this.selectNetwork(method);
    // Last, because the check can run until its timeout on a phone that has no network.
    if (!(await peerDiscovery.requestAccess())) {
      throw new LinkError('local_network_denied');
    }
    return credentials;
  }

  /** Null while the phone has no address on a Wi-Fi Direct subnet in the role that it requested. */
  getHostedRole(): HostedRole | null {
    return this.isOnHostedNetwork() ? (this.request?.role ?? 'client') : null;
  }

  /** Prepares a phone that has resumed, or that its user has connected in the system settings. */
  adoptHostedNetwork(credentials: WifiCredentials): void {
    if (this.request === null) {
      this.offerPermission('nearbyDevices');
      // On Android, `NetworkElection` joins. iOS needs one request, and then reconnects by itself.
      if (!this.dependencies.services.wifi.supportsWifiDirect()) {
        this.requestNetwork({ role: 'client', credentials });
      }
    }
  }

  /** Replaces the previous request. `getHostedRole` shows whether it has succeeded. */
  requestNetwork(request: NetworkRequest): void {
    this.request = request;
    void this.sendRequest(request);
  }

  leaveHostedNetwork(): void {
    if (this.request !== null) {
      this.request = null;
      this.dependencies.services.wifi.leaveNetwork();
    }
  }

  /** Also cancels `prepareNetwork`, whose result is then meaningless. */
  releaseNetwork(): void {
    this.isReleased = true;
    this.stopPolling?.();
    this.leaveHostedNetwork();
  }

  private assertNotReleased(): void {
    if (this.isReleased) {
      throw new Error('The network was released during its preparation');
    }
  }

  /** Prompts if necessary, without waiting for the answer. */
  private offerPermission(name: PermissionName): void {
    this.dependencies.permissions.requestPermission(name).catch(console.error);
  }

  private async requirePermission(name: PermissionName, failure: LinkFailure): Promise<void> {
    const status = await this.dependencies.permissions.requestPermission(name);
    this.assertNotReleased();
    if (status !== 'granted') {
      throw new LinkError(failure);
    }
  }

  private async selectNetwork(
    method: Exclude<StartMethod, { type: 'resume' }>,
  ): Promise<WifiCredentials | null> {
    const isConnected = this.listExistingAddresses().length > 0;
    if (!this.getState().isEnabled && !isConnected) {
      throw new LinkError('wifi_off');
    }
    if (method.type === 'host') {
      return method.createsNetwork || !isConnected ? this.createNetwork() : null;
    }
    if (method.type === 'invitation') {
      await this.reachInviter(method.invitation);
    } else if (!isConnected) {
      throw new LinkError('no_wifi_to_join');
    }
    return null;
  }

  private async createNetwork(): Promise<WifiCredentials> {
    const { randomSource, wifi } = this.dependencies.services;
    if (!wifi.supportsWifiDirect()) {
      throw new LinkError('no_wifi_to_host');
    }
    const credentials = createWifiCredentials(randomSource.getRandomBytes);
    await this.enterHostedNetwork({ role: 'owner', credentials }, 'create_network_failed');
    return credentials;
  }

  private async reachInviter({ endpoint, credentials }: Invitation): Promise<void> {
    if (credentials !== null && !this.isOnHostedNetwork()) {
      await this.enterHostedNetwork({ role: 'client', credentials }, 'join_network_failed');
    }
    const addresses = this.listExistingAddresses();
    if (!isLocalAddress(endpoint.address, addresses)) {
      throw new LinkError(addresses.length === 0 ? 'no_wifi_to_join' : 'other_network');
    }
  }

  private async enterHostedNetwork(request: NetworkRequest, failure: LinkFailure): Promise<void> {
    await this.requirePermission('nearbyDevices', 'nearby_devices_denied');
    this.request = request;
    if (!(await this.sendRequest(request)) || !(await this.waitForHostedNetwork())) {
      throw new LinkError(failure);
    }
  }

  /** Resolves to whether the system accepted the request. */
  private sendRequest({ role, credentials }: NetworkRequest): Promise<boolean> {
    const { wifi } = this.dependencies.services;
    const result =
      role === 'owner' ? wifi.createNetwork(credentials) : wifi.joinNetwork(credentials);
    return result.then(
      () => true,
      () => false,
    );
  }

  /** Omits a group that this phone owns, which can be left over from a process that was killed. */
  private listExistingAddresses(): InterfaceAddress[] {
    return this.getState().addresses.filter(({ address }) => address !== GROUP_OWNER_ADDRESS);
  }

  private isOnHostedNetwork(): boolean {
    return this.request?.role === 'owner'
      ? this.getState().addresses.some(({ address }) => address === GROUP_OWNER_ADDRESS)
      : isLocalAddress(GROUP_OWNER_ADDRESS, this.listExistingAddresses());
  }

  /** Resolves to false after `NETWORK_TIMEOUT_MS`. */
  private waitForHostedNetwork(): Promise<boolean> {
    const { clock } = this.dependencies.services;
    const deadlineMs = clock.getMonotonicTimeMs() + NETWORK_TIMEOUT_MS;
    return new Promise((resolve) => {
      const unsubscribe = this.state.subscribe(() => {
        if (this.isOnHostedNetwork() || clock.getMonotonicTimeMs() >= deadlineMs) {
          unsubscribe();
          resolve(this.isOnHostedNetwork());
        }
      });
    });
  }
}
