import { RawEpochConverter } from '../../../core/gnss/android/RawEpochConverter';
import type { NavigationData } from '../../../core/gnss/ephemeris/Ephemeris';
import type { ObservationEpoch } from '../../../core/gnss/model/ObservationEpoch';
import type { SatelliteId } from '../../../core/gnss/model/SatelliteId';
import { NavigationMessageDecoder } from '../../../core/gnss/navigation-message/NavigationMessageDecoder';
import type { RawGnss, RawSatelliteStatus } from '../../../services/location/RawGnss';
import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { ExternalReceiver } from '../../../store/correctionSource';
import { EpochDecimator } from './EpochDecimator';
import { RtcmStream } from './streams/RtcmStream';
import type { StreamState } from './streams/StreamState';
import { createPlainTransport } from './streams/transports';

/** The rover is the receiver whose position the engine computes. */
export interface RoverListener {
  onEpoch(epoch: ObservationEpoch, timestampMs: number): void;
  onNavigationData(data: NavigationData): void;
  onSatelliteStatus(statuses: readonly RawSatelliteStatus[]): void;
  onStreamState(state: StreamState): void;
  onUnsupported(): void;
}

export function startPhoneRover(rawGnss: RawGnss, listener: RoverListener): Unsubscribe {
  const converter = new RawEpochConverter();
  const decoder = new NavigationMessageDecoder();
  let latestEpoch: ObservationEpoch | null = null;
  return rawGnss.subscribeToMeasurements({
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
}

export function startExternalRover(
  services: Pick<Services, 'clock' | 'tcpClient' | 'ticker'>,
  { host, port }: ExternalReceiver,
  glonassChannels: Map<SatelliteId, number>,
  listener: RoverListener,
): Unsubscribe {
  const decimator = new EpochDecimator();
  const stream = new RtcmStream({
    services,
    glonassChannels,
    openTransport: createPlainTransport(services.tcpClient, { host, port, usesTls: false }),
    onStateChange: listener.onStreamState,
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
  return () => stream.stopStream();
}
