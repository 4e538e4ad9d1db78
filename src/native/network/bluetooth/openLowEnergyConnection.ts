import type BleManager from 'react-native-ble-manager';
import type { Characteristic } from 'react-native-ble-manager';

import { combineSubscriptions } from '../../../core/state/EventStream';
import { type Connection, createConnection } from '../../../services/network/Connection';
import type { PhonePlatform } from '../../PhonePlatform';
import { subscribeToEvent } from '../../subscribeToEvent';

export interface LowEnergyRadio {
  readonly manager: typeof BleManager;
  readonly platform: PhonePlatform;
  /** Idempotent. It must resolve before any other call to `manager`. */
  readonly startManager: () => Promise<void>;
}

/** The UUIDs of each known serial service, in lower case. */
const SERIAL_PROFILES = [
  // Nordic UART
  {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // Laird virtual serial port
  {
    service: '569a1101-b87f-490c-92cb-11ba5ea5167c',
    write: '569a2001-b87f-490c-92cb-11ba5ea5167c',
    notify: '569a2000-b87f-490c-92cb-11ba5ea5167c',
  },
  // Beken serial modules
  { service: 'ffe0', write: 'ffe1', notify: 'ffe1' },
] as const;

/** The largest MTU whose packet fits one link-layer frame. */
const REQUESTED_MTU = 247;
const DEFAULT_MTU = 23;
const ATT_HEADER_BYTE_COUNT = 3;
/** A few seconds of corrections. Older ones would only delay those that are still useful. */
const MAXIMUM_QUEUED_BYTE_COUNT = 8192;

interface SerialPort {
  readonly profile: (typeof SERIAL_PROFILES)[number];
  readonly acknowledgesWrites: boolean;
  readonly packetByteCount: number;
}

function findSerialService(
  characteristics: readonly Characteristic[],
): Omit<SerialPort, 'packetByteCount'> {
  for (const profile of SERIAL_PROFILES) {
    const writeCharacteristic = characteristics.find(
      ({ service, characteristic }) =>
        service.toLowerCase() === profile.service && characteristic.toLowerCase() === profile.write,
    );
    if (writeCharacteristic !== undefined) {
      return {
        profile,
        acknowledgesWrites: 'Write' in writeCharacteristic.properties,
      };
    }
  }
  throw new Error('The peripheral has none of the services in SERIAL_PROFILES');
}

async function negotiatePacketByteCount(
  { manager, platform }: LowEnergyRadio,
  deviceId: string,
): Promise<number> {
  if (platform === 'ios') {
    return manager.getMaximumWriteValueLengthForWithoutResponse(deviceId);
  }
  const mtu = await manager.requestMTU(deviceId, REQUESTED_MTU).catch(() => DEFAULT_MTU);
  // Android 14 negotiates 517 whatever is requested, which exceeds the 512 bytes of an attribute.
  return Math.min(mtu, REQUESTED_MTU) - ATT_HEADER_BYTE_COUNT;
}

function dropOldestWrites(writes: Uint8Array[]): void {
  const countBytes = (): number => writes.reduce((sum, { length }) => sum + length, 0);
  while (writes.length > 1 && countBytes() > MAXIMUM_QUEUED_BYTE_COUNT) {
    writes.shift();
  }
}

export function openLowEnergyConnection(radio: LowEnergyRadio, deviceId: string): Connection {
  const { manager } = radio;
  const queuedWrites: Uint8Array[] = [];
  let port: SerialPort | null = null;
  let isWriting = false;
  let isReleased = false;

  const { connection, emitData, emitClose } = createConnection({
    writeBytes(bytes) {
      queuedWrites.push(bytes);
      dropOldestWrites(queuedWrites);
      flushWrites().catch(reportFailure);
    },
    releaseSocket() {
      isReleased = true;
      unsubscribe();
      // `disconnect` rejects for a peripheral that never connected, which needs no release.
      radio
        .startManager()
        .then(() => manager.disconnect(deviceId))
        .catch(() => undefined);
    },
  });

  const unsubscribe = combineSubscriptions(
    subscribeToEvent(
      manager.onDidUpdateValueForCharacteristic.bind(manager),
      ({ peripheral, value }) => {
        if (peripheral === deviceId) {
          emitData(Uint8Array.from(value));
        }
      },
    ),
    subscribeToEvent(manager.onDisconnectPeripheral.bind(manager), ({ peripheral }) => {
      // Before `port` is set, the event can belong to the previous connection.
      if (peripheral === deviceId && port !== null) {
        reportFailure();
      }
    }),
  );

  function reportFailure(): void {
    emitClose(port === null ? 'unreachable' : 'closed');
  }

  async function flushWrites(): Promise<void> {
    if (port === null || isWriting) {
      return;
    }
    const { profile, acknowledgesWrites, packetByteCount } = port;
    // Only an acknowledged write has flow control on iOS.
    const method = acknowledgesWrites ? 'write' : 'writeWithoutResponse';
    isWriting = true;
    while (queuedWrites.length > 0 && !isReleased) {
      const data = queuedWrites.splice(0).flatMap((bytes) => Array.from(bytes));
      await manager[method](deviceId, profile.service, profile.write, data, packetByteCount);
    }
    isWriting = false;
  }

  async function openPort(): Promise<void> {
    await radio.startManager();
    // While the radio is off, `connect` never settles on iOS.
    const state: string = await manager.checkState();
    if (state !== 'on') {
      throw new Error(`The radio state is "${state}", expected "on"`);
    }
    if (isReleased) {
      return;
    }
    await manager.connect(deviceId);
    if (isReleased) {
      return;
    }
    const { characteristics = [] } = await manager.retrieveServices(deviceId);
    const { profile, acknowledgesWrites } = findSerialService(characteristics);
    const packetByteCount = await negotiatePacketByteCount(radio, deviceId);
    await manager.startNotification(deviceId, profile.service, profile.notify);
    port = { profile, acknowledgesWrites, packetByteCount };
    await flushWrites();
  }

  openPort().catch(reportFailure);
  return connection;
}
