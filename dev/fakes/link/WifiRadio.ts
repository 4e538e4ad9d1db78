import {
  GROUP_OWNER_ADDRESS,
  type WifiCredentials,
} from '../../../src/core/link-protocol/HostedNetwork';
import type { InterfaceAddress } from '../../../src/core/link-protocol/ipv4';
import { combineSubscriptions } from '../../../src/core/state/EventStream';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import type { Simulator } from '../../simulator/Simulator';
import type { Packet } from '../../simulator/wireless/Packet';
import { createFakeTicker } from '../system/fakeTime';

const BEACON_TIMEOUT_MS = 4000;

export interface SimulatedInterface extends InterfaceAddress {
  readonly networkId: string;
  readonly carriesTcp: boolean;
  readonly carriesMulticast: boolean;
}

interface GroupMembership {
  /** Of a client, that of the owner whose beacon it received last. */
  networkId: string;
  readonly isOwner: boolean;
  /** Null until a client has received a beacon from the owner. */
  lastBeaconTimeMs: number | null;
  readonly release: Unsubscribe;
}

/**
 * The Wi-Fi hardware of one phone. A Wi-Fi Direct group behaves as on the least capable phones: it
 * has no DNS-SD, and Android does not reconnect to it.
 */
export class WifiRadio {
  private readonly hostOctets: Uint8Array;
  private group: GroupMembership | null = null;

  constructor(readonly simulator: Simulator) {
    this.hostOctets = simulator.host.getRandomBytes(3);
  }

  listInterfaces(): SimulatedInterface[] {
    if (!this.isOperating()) {
      return [];
    }
    const groupInterfaces = this.listGroupInterfaces();
    const { linkPlatform, hasWifiNetwork } = this.simulator.getState();
    const hasLeftAccessPoint = linkPlatform === 'ios' && groupInterfaces.length > 0;
    return hasWifiNetwork && !hasLeftAccessPoint
      ? [this.getStationInterface(), ...groupInterfaces]
      : groupInterfaces;
  }

  findInterface(networkId: string): SimulatedInterface | undefined {
    return this.listInterfaces().find((candidate) => candidate.networkId === networkId);
  }

  sendPacket(packet: Packet): void {
    this.simulator.host.medium.sendPacket(packet);
  }

  /** Packets arrive at the simulator's ticks. `onRelease` also runs when the app is terminated. */
  receivePackets(
    resourceName: string,
    listener: (packet: Packet) => void,
    onRelease: () => void = () => {},
  ): Unsubscribe {
    const { host, resources } = this.simulator;
    return resources.trackResource(
      resourceName,
      combineSubscriptions(
        host.medium.subscribeToPackets(listener),
        this.simulator.subscribeToTicks(() => host.medium.deliverPackets()),
        onRelease,
      ),
    );
  }

  enterGroup({ networkName, passphrase }: WifiCredentials, isOwner: boolean): void {
    this.leaveGroup();
    if (this.simulator.getState().hasWifiDirectFault) {
      throw new Error('WifiP2pManager failed with reason 0');
    }
    const prefix = `${networkName}:${passphrase}:`;
    const networkId = prefix + this.hostOctets.join('.');
    const handlePacket = (packet: Packet): void => {
      if (isOwner || packet.type !== 'beacon' || !packet.networkId.startsWith(prefix)) {
        return;
      }
      if (this.isOperating() && (packet.networkId === group.networkId || this.isScanning(group))) {
        group.networkId = packet.networkId;
        group.lastBeaconTimeMs = this.simulator.getMonotonicTimeMs();
      }
    };
    const stopTicks = createFakeTicker(this.simulator).subscribeToTicks(() =>
      this.maintainGroup(group),
    );
    const release = this.receivePackets('wifiDirectGroup', handlePacket, stopTicks);
    const group: GroupMembership = { networkId, isOwner, lastBeaconTimeMs: null, release };
    this.group = group;
  }

  leaveGroup(): void {
    this.group?.release();
    this.group = null;
  }

  isOperating(): boolean {
    return (
      this.simulator.getNetworkState().isWifiEnabled && !this.simulator.getState().isOutOfRange
    );
  }

  private isOwnerReachable({ lastBeaconTimeMs }: GroupMembership): boolean {
    const nowMs = this.simulator.getMonotonicTimeMs();
    return lastBeaconTimeMs !== null && nowMs - lastBeaconTimeMs < BEACON_TIMEOUT_MS;
  }

  /** A client that is scanning joins the first owner that has the credentials. */
  private isScanning(group: GroupMembership): boolean {
    return this.simulator.getState().linkPlatform === 'ios'
      ? !this.isOwnerReachable(group)
      : group.lastBeaconTimeMs === null;
  }

  private maintainGroup(group: GroupMembership): void {
    const hasLostOwner = group.lastBeaconTimeMs !== null && !this.isOwnerReachable(group);
    if (group.isOwner && this.isOperating()) {
      this.sendPacket({ type: 'beacon', networkId: group.networkId });
    } else if (hasLostOwner && this.simulator.getState().linkPlatform === 'android') {
      this.leaveGroup();
    }
  }

  private getStationInterface(): SimulatedInterface {
    const { accessPoint, isClientIsolated, isMulticastBlocked } = this.simulator.getState();
    const [first, second, third] = this.hostOctets;
    const subnet =
      accessPoint === 'campsite'
        ? { address: `10.${first}.${second}.${third}`, prefixLength: 8 }
        : { address: `172.16.${second}.${third}`, prefixLength: 16 };
    return {
      ...subnet,
      networkId: accessPoint,
      carriesTcp: !isClientIsolated,
      carriesMulticast: !isMulticastBlocked,
    };
  }

  private listGroupInterfaces(): SimulatedInterface[] {
    if (this.group === null || !(this.group.isOwner || this.isOwnerReachable(this.group))) {
      return [];
    }
    const { networkId, isOwner } = this.group;
    const address = isOwner ? GROUP_OWNER_ADDRESS : `192.168.49.${2 + (this.hostOctets[0] % 250)}`;
    return [{ networkId, address, prefixLength: 24, carriesTcp: true, carriesMulticast: false }];
  }
}
