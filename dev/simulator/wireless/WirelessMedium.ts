import { createEventEmitter } from '../../../src/core/state/EventStream';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import type { Packet } from './Packet';

/** Carries Wi-Fi and NFC packets, in order, between the simulated phones that share it. */
export class WirelessMedium {
  private readonly queue: Packet[] = [];
  private readonly deliveries = createEventEmitter<Packet>();

  /** `forwardPacket` passes each packet to the media of other tabs. */
  constructor(private readonly forwardPacket: (packet: Packet) => void = () => {}) {}

  sendPacket(packet: Packet): void {
    this.queuePacket(packet);
    this.forwardPacket(packet);
  }

  queuePacket(packet: Packet): void {
    this.queue.push(packet);
  }

  /** Replies wait for the next call. */
  deliverPackets(): void {
    this.queue.splice(0).forEach(this.deliveries.emitEvent);
  }

  subscribeToPackets(listener: (packet: Packet) => void): Unsubscribe {
    return this.deliveries.subscribe(listener);
  }

  /** Holds all phones together, so that each NFC reader reads each emulated tag. */
  tapPhones(): void {
    this.sendPacket({ type: 'nfc-tap' });
  }
}
