import { setImmediate as flushPromises } from 'node:timers/promises';

import { createNoiseStream, type Range } from '../../../dev/simulator/NoiseGenerator';
import { parseInvitation } from '../../../src/core/link-protocol/Invitation';
import { MINIMUM_INTERRUPTION_MS } from '../../../src/core/link-protocol/PeerTable';
import { SIGNAL_KINDS } from '../../../src/core/link-protocol/Signal';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { GroupEvent } from '../../../src/features/link/model/group/GroupState';
import { type SignalCounts, DeliveryCounter } from './DeliveryCounter';
import { SimulatedPhone } from './SimulatedPhone';
import type { Environment, NetworkType } from './SimulatedRadio';
import { SimulatedTransport } from './SimulatedTransport';

const EVENT_TYPES = [
  'restart',
  'host_restart',
  'host_death',
  'recharge',
  'partition',
  'departure',
  'reunion',
] as const;
type EventType = (typeof EVENT_TYPES)[number];

const EVENT_INTERVAL_S: Range = [45, 240];
const SIGNAL_PROBABILITY_PER_SECOND = 1 / 90;
const ZONE_INDICES = [0, 1, 2];
const JOIN_DURATION_S = 8;
const FINAL_DURATION_S = 60;

export interface SimulationOptions {
  readonly networkType: NetworkType;
  readonly phoneCount: number;
  readonly durationS: number;
  readonly seed: number;
}

export interface Recovery {
  readonly eventType: EventType;
  readonly timeS: number;
  /** From the event until every phone has, and keeps, a recent record of each phone in range. */
  readonly durationS: number;
}

export interface SimulationResult extends SignalCounts {
  readonly recoveries: readonly Recovery[];
  /** How often a phone listed a name twice, or its own. Every list is checked once a second. */
  readonly duplicateListingCount: number;
}

/** A group whose phones restart, run out of battery, split up and meet again, and send signals. */
export class GroupSimulation {
  private readonly environment: Environment;
  private readonly transport = new SimulatedTransport();
  private readonly deliveryCounter = new DeliveryCounter();
  private readonly phones: readonly SimulatedPhone[];
  private readonly recoveries: Recovery[] = [];
  private duplicateListingCount = 0;

  constructor(private readonly options: SimulationOptions) {
    const { networkType, phoneCount, seed } = options;
    this.environment = {
      networkType,
      random: createNoiseStream(seed, 'link'),
      radios: [],
      timeS: 0,
    };
    this.phones = Array.from({ length: phoneCount }, (_, index) => {
      const phone = new SimulatedPhone(this.environment, this.transport, index);
      phone.events.subscribe((event) => this.recordEvent(phone, event));
      return phone;
    });
  }

  async runSimulation(): Promise<SimulationResult> {
    const { environment } = this;
    await this.formGroup();
    const endTimeS = environment.timeS + this.options.durationS;
    while (environment.timeS < endTimeS) {
      const eventType = environment.random.chooseElement(EVENT_TYPES);
      const durationS = environment.random.generateInRange(EVENT_INTERVAL_S);
      await this.runEvent(eventType, durationS, SIGNAL_PROBABILITY_PER_SECOND);
    }
    // With all phones on and together, no signal has a reason to remain undelivered.
    await this.runEvent('recharge', FINAL_DURATION_S, 0);
    await this.runEvent('reunion', FINAL_DURATION_S, 0);
    const { recoveries, duplicateListingCount } = this;
    return { ...this.deliveryCounter.countSignals(), recoveries, duplicateListingCount };
  }

  private async formGroup(): Promise<void> {
    const [host, ...joiners] = this.phones;
    await Promise.all(this.phones.map((phone) => phone.switchOn()));
    await this.advanceTime(JOIN_DURATION_S);
    host.session?.startSession({
      name: host.name,
      method: { type: 'host', createsNetwork: false },
    });
    await this.advanceTime(JOIN_DURATION_S);
    const invitation = parseInvitation(host.getGroup()?.state.getValue().invitationText ?? '');
    if (typeof invitation === 'string') {
      throw new Error(`The host has no valid invitation: ${invitation}`);
    }
    for (const { session, name } of joiners) {
      session?.startSession({ name, method: { type: 'invitation', invitation } });
      await this.advanceTime(JOIN_DURATION_S);
    }
  }

  private async runEvent(
    eventType: EventType,
    durationS: number,
    signalProbability: number,
  ): Promise<void> {
    const { random, timeS } = this.environment;
    await this.applyEvent(eventType);
    let recoveryDurationS = 0;
    for (let elapsedS = 1; elapsedS <= durationS; elapsedS++) {
      if (random.generateBoolean(signalProbability)) {
        this.sendRandomSignal();
      }
      await this.advanceTime(1);
      if (!this.checkPeerLists()) {
        recoveryDurationS = elapsedS + 1;
      }
    }
    this.recoveries.push({ eventType, timeS, durationS: recoveryDurationS });
  }

  private async applyEvent(eventType: EventType): Promise<void> {
    const { phones } = this;
    const { random } = this.environment;
    const owners = phones.filter(({ radio }) => radio.isOwner());
    const host =
      owners.length > 0 ? random.chooseElement(owners) : (this.listRunningPhones()[0] ?? phones[0]);
    const zoneIndex = random.chooseElement(ZONE_INDICES);
    switch (eventType) {
      case 'restart':
      case 'host_restart': {
        const phone = eventType === 'restart' ? random.chooseElement(phones) : host;
        phone.switchOff();
        await phone.switchOn();
        break;
      }
      case 'host_death':
        host.switchOff();
        break;
      case 'recharge':
        await Promise.all(
          phones.filter(({ session }) => session === null).map((phone) => phone.switchOn()),
        );
        break;
      case 'partition':
        phones
          .filter(() => random.generateBoolean(0.4))
          .forEach(({ radio }) => radio.moveToZone(zoneIndex));
        break;
      case 'departure':
        random.chooseElement(phones).radio.moveToZone(zoneIndex);
        break;
      case 'reunion':
        phones.forEach(({ radio }) => radio.moveToZone(zoneIndex));
    }
  }

  private async advanceTime(durationS: number): Promise<void> {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      await flushPromises();
      this.transport.deliverPackets();
      this.environment.timeS += 1;
      this.phones.forEach((phone) => phone.advanceSecond());
      this.transport.deliverPackets();
      await flushPromises();
    }
  }

  private listRunningPhones(): SimulatedPhone[] {
    return this.phones.filter(({ session }) => session !== null);
  }

  /** Without an access point, iPhones have a network only where an Android phone is. */
  private listPhonesInRange(phone: SimulatedPhone): SimulatedPhone[] {
    const zonePhones = this.listRunningPhones().filter(
      ({ radio }) => radio.zoneIndex === phone.radio.zoneIndex,
    );
    const hasNetwork =
      this.options.networkType === 'access-point' ||
      zonePhones.some(({ radio }) => radio.isAndroid);
    return hasNetwork ? zonePhones.filter((other) => other !== phone) : [];
  }

  /** Counts the duplicates, and returns whether every phone is in contact with those in range. */
  private checkPeerLists(): boolean {
    let isComplete = true;
    for (const phone of this.listRunningPhones()) {
      const peers = phone.session?.peers.getValue() ?? [];
      const agesByName = new Map(peers.map(({ name, lastSeenAgeMs }) => [name, lastSeenAgeMs]));
      this.duplicateListingCount += Number(
        agesByName.size < peers.length || agesByName.has(phone.name),
      );
      isComplete &&= this.listPhonesInRange(phone).every(
        ({ name }) => (agesByName.get(name) ?? Infinity) < MINIMUM_INTERRUPTION_MS,
      );
    }
    return isComplete;
  }

  private sendRandomSignal(): void {
    const { random, timeS } = this.environment;
    const sender = random.chooseElement(this.phones);
    const group = sender.getGroup();
    if (group === null) {
      return;
    }
    const kind = random.chooseElement(SIGNAL_KINDS);
    const addressee = random.generateBoolean(0.5)
      ? random.chooseElement(group.state.getValue().peers)
      : null;
    const recipients = addressee ? [addressee] : this.phones.filter((phone) => phone !== sender);
    for (const { name } of recipients) {
      const route = { senderName: sender.name, recipientName: name, kind, isForAll: !addressee };
      this.deliveryCounter.recordSending(route, timeS * MS_PER_SECOND);
    }
    group.sendSignal(kind, addressee?.id ?? null);
  }

  private recordEvent(phone: SimulatedPhone, event: GroupEvent): void {
    if (event.type === 'signal') {
      const { signal, sender } = event;
      const route = {
        senderName: sender.name,
        recipientName: phone.name,
        kind: signal.kind,
        isForAll: signal.addresseeId === null,
      };
      this.deliveryCounter.recordDisplay(route, signal, this.environment.timeS * MS_PER_SECOND);
    }
  }
}
