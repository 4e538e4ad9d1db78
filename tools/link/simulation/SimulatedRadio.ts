import type { NoiseGenerator, Range } from '../../../dev/simulator/NoiseGenerator';
import { GROUP_OWNER_ADDRESS } from '../../../src/core/link-protocol/HostedNetwork';
import type { OwnerAdvertisement, Wifi } from '../../../src/services/link/localNetwork';

// Assumed durations. No phone has been measured.
const CREATION_DURATION_S: Range = [1, 3];
const ASSOCIATION_DURATION_S: Range = [1, 4];
const OWNER_DISCOVERY_DURATION_S: Range = [2, 5];
const BEACON_TIMEOUT_S = 4;
const MULTICAST_LOSS_DURATION_S = 8;

export const NETWORK_TYPES = ['hosted', 'access-point'] as const;
export type NetworkType = (typeof NETWORK_TYPES)[number];

/** What all phones of one simulation share. Its time advances in steps of 1 s. */
export interface Environment {
  readonly networkType: NetworkType;
  readonly random: NoiseGenerator;
  readonly radios: SimulatedRadio[];
  timeS: number;
}

interface OwnerDiscovery {
  readonly advertisement: OwnerAdvertisement;
  readonly listener: (other: OwnerAdvertisement) => void;
  readonly readyTimeS: number;
}

/** The Wi-Fi hardware of one phone. Phones are in range of each other within one zone. */
export class SimulatedRadio {
  zoneIndex = 0;
  /** Changes with each network that the phone creates or joins. */
  networkId: string | null = null;
  private role: 'owner' | 'client' | null = null;
  /** The time that the pending creation or association still needs. */
  private remainingDurationS = 0;
  private lastBeaconTimeS = 0;
  private multicastStartTimeS = 0;
  private discovery: OwnerDiscovery | null = null;

  readonly wifi: Wifi = {
    supportsWifiDirect: () => this.isAndroid,
    readState: async () => ({
      isEnabled: true,
      addresses: this.networkId === null ? [] : [{ address: this.getAddress(), prefixLength: 24 }],
    }),
    createNetwork: async () => this.requestRole('owner'),
    joinNetwork: async () => this.requestRole('client'),
    leaveNetwork: () => this.requestRole(null),
    startOwnerDiscovery: (advertisement, listener) => {
      const { random, timeS } = this.environment;
      const readyTimeS = timeS + random.generateInRange(OWNER_DISCOVERY_DURATION_S);
      this.discovery = { advertisement, listener, readyTimeS };
      return () => {
        this.discovery = null;
      };
    },
    openSettings: null,
  };

  constructor(
    private readonly environment: Environment,
    private readonly phoneIndex: number,
    readonly isAndroid: boolean,
  ) {
    environment.radios.push(this);
  }

  getAddress(): string {
    if (this.environment.networkType === 'access-point') {
      return `10.0.${this.zoneIndex}.${this.phoneIndex + 2}`;
    }
    return this.role === 'owner' ? GROUP_OWNER_ADDRESS : `192.168.49.${this.phoneIndex + 2}`;
  }

  isOwner(): boolean {
    return this.role === 'owner' && this.networkId !== null;
  }

  canReach(other: SimulatedRadio): boolean {
    return (
      this.networkId !== null &&
      this.networkId === other.networkId &&
      this.zoneIndex === other.zoneIndex
    );
  }

  /** A hosted network carries none, as on the least capable phones. */
  carriesMulticast(): boolean {
    const { networkType, timeS } = this.environment;
    return networkType === 'access-point' && timeS >= this.multicastStartTimeS;
  }

  moveToZone(zoneIndex: number): void {
    if (zoneIndex !== this.zoneIndex && this.environment.networkType === 'access-point') {
      this.requestRole(null);
      this.multicastStartTimeS = this.environment.timeS + MULTICAST_LOSS_DURATION_S;
    }
    this.zoneIndex = zoneIndex;
  }

  resetRadio(): void {
    this.discovery = null;
    this.requestRole(null);
  }

  advanceSecond(): void {
    const { networkType, timeS } = this.environment;
    if (networkType === 'access-point') {
      this.continueEntering(`access point ${this.zoneIndex}`);
    } else if (this.role === 'owner') {
      this.continueEntering(`phone ${this.phoneIndex} at ${timeS}`);
    } else if (this.role === 'client') {
      this.advanceClient();
    }
    this.reportAdvertisements();
  }

  private requestRole(role: 'owner' | 'client' | null): void {
    this.role = role;
    this.networkId = null;
    this.remainingDurationS = this.environment.random.generateInRange(
      role === 'owner' ? CREATION_DURATION_S : ASSOCIATION_DURATION_S,
    );
  }

  private continueEntering(networkId: string | null): void {
    this.remainingDurationS -= 1;
    if (this.networkId === null && this.remainingDurationS <= 0) {
      this.networkId = networkId;
      this.lastBeaconTimeS = this.environment.timeS;
    }
  }

  private listOwnersInRange(): SimulatedRadio[] {
    return this.environment.radios.filter(
      (radio) => radio !== this && radio.zoneIndex === this.zoneIndex && radio.isOwner(),
    );
  }

  /** A client joins any owner in range. After it has lost that owner, only an iPhone scans again. */
  private advanceClient(): void {
    const { random, timeS } = this.environment;
    const owners = this.listOwnersInRange();
    if (this.networkId === null) {
      if (owners.length > 0) {
        this.continueEntering(random.chooseElement(owners).networkId);
      }
    } else if (owners.some((owner) => this.canReach(owner))) {
      this.lastBeaconTimeS = timeS;
    } else if (timeS - this.lastBeaconTimeS >= BEACON_TIMEOUT_S) {
      this.requestRole(this.isAndroid ? null : 'client');
    }
  }

  private reportAdvertisements(): void {
    for (const { discovery, zoneIndex } of this.environment.radios) {
      const isReady = this.environment.timeS >= (this.discovery?.readyTimeS ?? Infinity);
      if (isReady && discovery && discovery !== this.discovery && zoneIndex === this.zoneIndex) {
        this.discovery?.listener(discovery.advertisement);
      }
    }
  }
}
