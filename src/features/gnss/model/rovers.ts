import { RawEpochConverter } from '../../../core/gnss/android/RawEpochConverter';
import type { NavigationData } from '../../../core/gnss/ephemeris/Ephemeris';
import type { ObservationEpoch } from '../../../core/gnss/model/ObservationEpoch';
import type { SatelliteId } from '../../../core/gnss/model/SatelliteId';
import { NavigationMessageDecoder } from '../../../core/gnss/navigation-message/NavigationMessageDecoder';
import { NmeaDecoder, type NmeaEpoch } from '../../../core/gnss/nmea/NmeaDecoder';
import type { RawGnss, RawSatelliteStatus } from '../../../services/location/RawGnss';
import type { BluetoothDevice } from '../../../services/network/Bluetooth';
import type { Connection } from '../../../services/network/Connection';
import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { ExternalReceiver } from '../../../store/correctionSource';
import { EpochDecimator } from './EpochDecimator';
import { RtcmStream } from './streams/RtcmStream';
import type { StreamState } from './streams/StreamState';
import { createPlainTransport } from './streams/transports';

/** A receiver sends at least once a second. */
const RECEIVER_IDLE_TIMEOUT_MS = 5000;
/** Unlike a caster, a receiver does not ban a client that retries often. */
const MAXIMUM_RECEIVER_RETRY_DELAY_MS = 5000;

export type ExternalRover = ExternalReceiver | BluetoothDevice;
/** The receiver whose position is measured. */
export type Rover = 'phone' | ExternalRover;

export interface RoverConnection {
  readonly stopRover: Unsubscribe;
  /** Absent for the phone. */
  readonly writeCorrections?: (frames: Uint8Array) => void;
}

export interface RoverListener {
  /** An epoch that an external receiver solved itself. */
  onNmeaEpoch(epoch: NmeaEpoch): void;
  onEpoch(epoch: ObservationEpoch, timestampMs: number): void;
  onNavigationData(data: NavigationData): void;
  onSatelliteStatus(statuses: readonly RawSatelliteStatus[]): void;
  onStreamState(state: StreamState): void;
  onUnsupported(): void;
}

export function selectRover(
  bluetoothReceiver: BluetoothDevice | null,
  tcpReceiver: ExternalReceiver | null,
): Rover {
  return bluetoothReceiver ?? (tcpReceiver?.enabled ? tcpReceiver : 'phone');
}

export function startPhoneRover(rawGnss: RawGnss, listener: RoverListener): RoverConnection {
  const converter = new RawEpochConverter();
  const decoder = new NavigationMessageDecoder();
  let latestEpoch: ObservationEpoch | null = null;
  const stopRover = rawGnss.subscribeToMeasurements({
    onEpoch(rawEpoch, timestampMs) {
      latestEpoch = converter.convertEpoch(rawEpoch);
      if (latestEpoch !== null) {
        listener.onEpoch(latestEpoch, timestampMs);
      }
    },
    onNavigationMessage(message) {
      if (latestEpoch !== null) {
        listener.onNavigationData(decoder.decodeMessage(message, latestEpoch));
      }
    },
    onSatelliteStatus: listener.onSatelliteStatus,
    onUnsupported: listener.onUnsupported,
  });
  return { stopRover };
}

/** Reads RTCM 3 observations and NMEA positions from the same stream. */
export function startExternalRover(
  services: Pick<Services, 'bluetooth' | 'clock' | 'tcpClient' | 'ticker'>,
  rover: ExternalRover,
  glonassChannels: Map<SatelliteId, number>,
  listener: RoverListener,
): RoverConnection {
  const decimator = new EpochDecimator();
  // One decoder for all connections, so that a repeated position is not new after a reconnection.
  const nmeaDecoder = new NmeaDecoder();
  let connection: Connection | null = null;

  function openConnection(): Connection {
    connection =
      'host' in rover
        ? services.tcpClient.openConnection({ host: rover.host, port: rover.port, usesTls: false })
        : services.bluetooth.openConnection(rover);
    return connection;
  }

  const stream = new RtcmStream({
    services,
    glonassChannels,
    idleTimeoutMs: RECEIVER_IDLE_TIMEOUT_MS,
    maximumRetryDelayMs: MAXIMUM_RECEIVER_RETRY_DELAY_MS,
    openTransport: createPlainTransport(openConnection),
    onStateChange: listener.onStreamState,
    handleBytes(bytes) {
      // Of a backlog, only the latest position is current.
      const epoch = nmeaDecoder.decodeBytes(bytes).at(-1);
      if (epoch !== undefined) {
        listener.onNmeaEpoch(epoch);
      }
      return epoch !== undefined;
    },
    handleEvent(event) {
      const epoch = event.kind === 'epoch' ? decimator.selectEpoch(event.epoch) : null;
      if (epoch !== null) {
        listener.onEpoch(epoch, services.clock.getMonotonicTimeMs());
      } else if (event.kind === 'ephemeris') {
        listener.onNavigationData({ ephemeris: event.ephemeris });
      }
      return epoch !== null;
    },
  });
  stream.startStream();
  return {
    stopRover: () => stream.stopStream(),
    writeCorrections: (frames) => connection?.writeBytes(frames),
  };
}
