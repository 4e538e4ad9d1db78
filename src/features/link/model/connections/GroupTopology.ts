import {
  GROUP_OWNER_ADDRESS,
  type WifiCredentials,
} from '../../../../core/link-protocol/HostedNetwork';
import {
  type Endpoint,
  type InterfaceAddress,
  isOnSubnet,
} from '../../../../core/link-protocol/ipv4';
import type { PeerRecord } from '../../../../core/link-protocol/Peer';
import { MINIMUM_INTERRUPTION_MS } from '../../../../core/link-protocol/PeerTable';
import { PREFERRED_PORT } from '../../../../core/link-protocol/protocolConstants';
import type { LinkServices } from '../LinkDependencies';
import type { GroupNetwork, HostedRole } from '../SessionNetwork';
import type { ConnectionPool, PoolIdentity } from './ConnectionPool';
import { NetworkElection } from './NetworkElection';
import { openLocalConnection } from './openLocalConnection';
import { PeerDialer } from './PeerDialer';

interface TopologyOptions {
  readonly services: Omit<LinkServices, 'secretStorage'>;
  readonly network: GroupNetwork;
  readonly identity: PoolIdentity;
  readonly pool: ConnectionPool;
  readonly hostedNetwork: WifiCredentials | null;
}

function isHostedSubnet(subnet: InterfaceAddress): boolean {
  return isOnSubnet(GROUP_OWNER_ADDRESS, subnet);
}

/**
 * Decides whom a member connects to: every peer on an access point, and only the owner on a hosted
 * network. A peer that the hosted network does not reach is also searched for on an access point.
 */
export class GroupTopology {
  private readonly dialer: PeerDialer;
  /** Null without a hosted network, and on an iPhone, whose system rejoins that network. */
  private readonly election: NetworkElection | null;
  private previousRole: HostedRole | null = null;
  private isDialingOwner = false;
  private ownerDialCount = 0;

  constructor(private readonly options: TopologyOptions) {
    const { services, network, identity, pool, hostedNetwork } = options;
    this.dialer = new PeerDialer(services, identity, pool, () => this.listAccessPointAddresses());
    this.election =
      hostedNetwork !== null && services.wifi.supportsWifiDirect()
        ? new NetworkElection(services, network, hostedNetwork, identity.peerId)
        : null;
  }

  /** Null unless the phone is on the hosted network of the session. */
  getRole(): HostedRole | null {
    return this.options.hostedNetwork && this.options.network.getHostedRole();
  }

  /** Whether the role has changed since `maintainConnections`. */
  hasRoleChanged(): boolean {
    return this.getRole() !== this.previousRole;
  }

  /** The address on the hosted network, or else on an access point. */
  getLocalAddress(): string | undefined {
    return this.getRole() === null
      ? this.listAccessPointAddresses()[0]?.address
      : this.options.network.getState().addresses.find(isHostedSubnet)?.address;
  }

  /** Null unless the owner of a hosted network is connected. */
  findOwnerEndpoint(records: readonly PeerRecord[]): Endpoint | null {
    const owner = records.find(
      ({ peerId, endpoint }) =>
        endpoint?.address === GROUP_OWNER_ADDRESS && this.options.pool.isConnectedTo(peerId),
    );
    return owner?.endpoint ?? null;
  }

  /** Call it each tick and after a change of role, with the records of the peers that have not left. */
  maintainConnections(records: readonly PeerRecord[], isInviting: boolean): void {
    const { pool, hostedNetwork } = this.options;
    if (hostedNetwork === null) {
      this.dialer.dialPeers(records);
      return;
    }
    const role = this.getRole();
    if (this.previousRole !== null && role !== this.previousRole) {
      // The sockets of the previous network would otherwise last until their idle timeout.
      pool.closeConnections();
    }
    this.previousRole = role;
    const isConnectedToOwner = this.findOwnerEndpoint(records) !== null;
    if (role === 'client' && !isConnectedToOwner && !this.isDialingOwner) {
      this.dialOwner(records);
    }
    this.dialer.dialPeers(records.filter(({ ageMs }) => ageMs >= MINIMUM_INTERRUPTION_MS));
    const connectionCount = pool.countConnectedPeers();
    this.election?.updateElection({ records, connectionCount, isConnectedToOwner, isInviting });
  }

  stopSearches(): void {
    this.dialer.stopDialer();
    this.election?.stopElection();
  }

  private listAccessPointAddresses(): readonly InterfaceAddress[] {
    const { addresses } = this.options.network.getState();
    return this.options.hostedNetwork === null
      ? addresses
      : addresses.filter((subnet) => !isHostedSubnet(subnet));
  }

  /** Any peer can be the owner, so successive calls try the port of each. */
  private dialOwner(records: readonly PeerRecord[]): void {
    const { services, network, pool } = this.options;
    const knownPorts = records.flatMap(({ endpoint }) => endpoint?.port ?? []);
    const ports = Array.from(new Set([...knownPorts, PREFERRED_PORT]));
    const port = ports[this.ownerDialCount++ % ports.length];
    const endpoint = { address: GROUP_OWNER_ADDRESS, port };
    const socket = openLocalConnection(services.tcpClient, endpoint, network.getState().addresses);
    if (socket !== null) {
      this.isDialingOwner = true;
      pool.addOutgoingConnection(socket, () => {
        this.isDialingOwner = false;
      });
    }
  }
}
