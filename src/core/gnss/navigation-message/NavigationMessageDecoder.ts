import type { RawNavigationMessage } from '../android/RawMeasurement';
import { identifySatellite } from '../android/signalIdentity';
import type { NavigationData } from '../ephemeris/Ephemeris';
import { isEphemerisCurrent, isEphemerisPlausible } from '../ephemeris/ephemerisValidity';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { SatelliteId } from '../model/SatelliteId';
import { BeidouMessageDecoder } from './BeidouMessageDecoder';
import { GalileoMessageDecoder } from './GalileoMessageDecoder';
import { GlonassMessageDecoder } from './GlonassMessageDecoder';
import { GpsMessageDecoder } from './GpsMessageDecoder';

interface SatelliteDecoder {
  decodeMessage(bytes: Uint8Array, latestEpoch: ObservationEpoch): NavigationData;
}

// Values of GnssNavigationMessage.getType().
const TYPE_GPS_L1CA = 0x0101;
const TYPE_GLONASS_L1CA = 0x0301;
const TYPE_QZSS_L1CA = 0x0401;
const TYPE_BEIDOU_D1 = 0x0501;
export const TYPE_GALILEO_INAV = 0x0601;

function createSatelliteDecoder(type: number, satelliteId: SatelliteId): SatelliteDecoder | null {
  switch (type) {
    case TYPE_GPS_L1CA:
    case TYPE_QZSS_L1CA:
      return new GpsMessageDecoder(satelliteId);
    case TYPE_GLONASS_L1CA:
      return new GlonassMessageDecoder(satelliteId);
    case TYPE_BEIDOU_D1:
      return new BeidouMessageDecoder(satelliteId);
    case TYPE_GALILEO_INAV:
      return new GalileoMessageDecoder(satelliteId);
    default:
      return null;
  }
}

/** Assembles ephemerides and ionosphere parameters from Android's navigation messages. */
export class NavigationMessageDecoder {
  private readonly decodersBySource = new Map<string, SatelliteDecoder>();

  /**
   * `latestEpoch` is the receiver's most recent epoch, which supplies the date and GLONASS channels.
   * A message of an unsupported type, or one that fails its parity check, is ignored.
   */
  decodeMessage(
    { type, svid, data }: RawNavigationMessage,
    latestEpoch: ObservationEpoch,
  ): NavigationData {
    const satelliteId = identifySatellite(type >> 8, svid);
    if (satelliteId === null) {
      return {};
    }
    const source = `${type}:${satelliteId}`;
    const decoder = this.decodersBySource.get(source) ?? createSatelliteDecoder(type, satelliteId);
    if (decoder === null) {
      return {};
    }
    this.decodersBySource.set(source, decoder);
    const { ephemeris, ionosphere } = decoder.decodeMessage(Uint8Array.from(data), latestEpoch);
    const isUsable =
      ephemeris !== undefined &&
      isEphemerisPlausible(ephemeris) &&
      isEphemerisCurrent(ephemeris, latestEpoch.time);
    return isUsable ? { ephemeris } : { ionosphere };
  }
}
