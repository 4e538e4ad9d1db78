import {
  convertUraIndexToMetres,
  type IonosphereParameters,
  type KeplerianEphemeris,
  type NavigationData,
} from '../ephemeris/Ephemeris';
import { BitReader } from '../model/BitReader';
import { type GpsTime, resolveTimeOfWeek } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import { getSatelliteSystem, type SatelliteId } from '../model/SatelliteId';
import { verifyGpsSubframe } from './gpsParity';
import { readAngleRad } from './subframeWords';

// The legacy (LNAV) message of GPS and QZSS. Fields are read in the order of IS-GPS-200, figure 20-1.

const SUBFRAME_ID_BIT_OFFSET = 43;
const HEADER_BIT_COUNT = 48;
const IONOSPHERE_PAGE_ID = 56;

function decodeIonosphere(subframe: Uint8Array): IonosphereParameters | undefined {
  const reader = new BitReader(subframe, HEADER_BIT_COUNT);
  reader.skipBits(2); // Data ID.
  if (reader.readUnsigned(6) !== IONOSPHERE_PAGE_ID) {
    return undefined;
  }
  return {
    amplitudeCoefficients: [-30, -27, -24, -24].map(
      (exponent) => reader.readSigned(8) * 2 ** exponent,
    ),
    periodCoefficients: [11, 14, 16, 16].map((exponent) => reader.readSigned(8) * 2 ** exponent),
  };
}

/** Returns undefined when the three `subframes` belong to different issues of the ephemeris. */
function decodeEphemeris(
  satelliteId: SatelliteId,
  subframes: readonly Uint8Array[],
  receiveTime: GpsTime,
): KeplerianEphemeris | undefined {
  const [first, second, third] = subframes.map(
    (subframe) => new BitReader(subframe, HEADER_BIT_COUNT),
  );
  first.skipBits(12); // Week number and L2 codes.
  const rangeAccuracyM = convertUraIndexToMetres(first.readUnsigned(4));
  const health = first.readUnsigned(6);
  const clockIssueHighBits = first.readUnsigned(2);
  first.skipBits(88); // L2 P flag and reserved bits.
  const ephemeris: Omit<KeplerianEphemeris, 'inclinationRateRadPerS'> = {
    kind: 'keplerian',
    satelliteId,
    rangeAccuracyM,
    health,
    secondGroupDelayS: 0,
    groupDelayS: first.readSigned(8) * 2 ** -31,
    clockIssueOfData: clockIssueHighBits * 256 + first.readUnsigned(8),
    clockReferenceTime: resolveTimeOfWeek(first.readUnsigned(16) * 16, receiveTime),
    clockDriftRateSPerS2: first.readSigned(8) * 2 ** -55,
    clockDriftSPerS: first.readSigned(16) * 2 ** -43,
    clockBiasS: first.readSigned(22) * 2 ** -31,

    issueOfData: second.readUnsigned(8),
    radiusSineM: second.readSigned(16) * 2 ** -5,
    meanMotionCorrectionRadPerS: readAngleRad(second, 16, -43),
    meanAnomalyRad: readAngleRad(second, 32, -31),
    latitudeCosineRad: second.readSigned(16) * 2 ** -29,
    eccentricity: second.readUnsigned(32) * 2 ** -33,
    latitudeSineRad: second.readSigned(16) * 2 ** -29,
    sqrtSemiMajorAxis: second.readUnsigned(32) * 2 ** -19,
    referenceTime: resolveTimeOfWeek(second.readUnsigned(16) * 16, receiveTime),

    inclinationCosineRad: third.readSigned(16) * 2 ** -29,
    ascendingNodeRad: readAngleRad(third, 32, -31),
    inclinationSineRad: third.readSigned(16) * 2 ** -29,
    inclinationRad: readAngleRad(third, 32, -31),
    radiusCosineM: third.readSigned(16) * 2 ** -5,
    argumentOfPerigeeRad: readAngleRad(third, 32, -31),
    ascendingNodeRateRadPerS: readAngleRad(third, 24, -43),
  };
  const issues = [ephemeris.clockIssueOfData % 256, third.readUnsigned(8)];
  return issues.every((issue) => issue === ephemeris.issueOfData)
    ? { ...ephemeris, inclinationRateRadPerS: readAngleRad(third, 14, -43) }
    : undefined;
}

/** Collects the subframes of one satellite. Subframes 1 to 3 hold the ephemeris. */
export class GpsMessageDecoder {
  private readonly subframesById = new Map<number, Uint8Array>();

  constructor(private readonly satelliteId: SatelliteId) {}

  decodeMessage(bytes: Uint8Array, latestEpoch: ObservationEpoch): NavigationData {
    const subframe = verifyGpsSubframe(bytes);
    if (subframe === null) {
      return {};
    }
    const subframeId = new BitReader(subframe, SUBFRAME_ID_BIT_OFFSET).readUnsigned(3);
    if (subframeId > 3) {
      // The coefficients of QZSS describe only Asia and Oceania.
      return getSatelliteSystem(this.satelliteId) === 'gps'
        ? { ionosphere: decodeIonosphere(subframe) }
        : {};
    }
    this.subframesById.set(subframeId, subframe);
    const subframes = [1, 2, 3]
      .map((id) => this.subframesById.get(id))
      .filter((stored) => stored !== undefined);
    return subframes.length === 3
      ? { ephemeris: decodeEphemeris(this.satelliteId, subframes, latestEpoch.time) }
      : {};
  }
}
