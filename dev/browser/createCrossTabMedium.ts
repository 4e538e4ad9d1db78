import { WirelessMedium } from '../simulator/wireless/WirelessMedium';

/** Connects the phones in all tabs of this origin. */
export function createCrossTabMedium(): WirelessMedium {
  const channel = new BroadcastChannel('wireless-medium');
  const medium = new WirelessMedium((packet) => channel.postMessage(packet));
  channel.onmessage = (event) => medium.queuePacket(event.data);
  return medium;
}
