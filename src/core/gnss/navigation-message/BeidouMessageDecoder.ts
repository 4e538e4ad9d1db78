import {
  convertUraIndexToMetres,
  type KeplerianEphemeris,
  type NavigationData,
} from '../ephemeris/Ephemeris';
import { BitReader } from '../model/BitReader';
import {
  BEIDOU_TIME_OFFSET_S,
  type GpsTime,
  resolveTimeOfWeek,
  subtractTimes,
} from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { SatelliteId } from '../model/SatelliteId';
import { verifyBeidouSubframe } from './beidouParity';
import { readAngleRad } from './subframeWords';

// The D1 message of the BeiDou satellites that are not geostationary. Fields are read in the order of
// the B1I ICD, section 5.2.3.

const SUBFRAME_ID_BIT_OFFSET = 15;
const HEADER_BIT_COUNT = 38;
const SUBFRAME_DURATION_S = 6;

function decodeEphemeris(
  satelliteId: SatelliteId,
  subframes: readonly Uint8Array[],
  receiveTime: GpsTime,
): KeplerianEphemeris | undefined {
  function convertTime(eightSecondCount: number): GpsTime {
    return resolveTimeOfWeek(eightSecondCount * 8 + BEIDOU_TIME_OFFSET_S, receiveTime);
  }
  const [first, second, third] = subframes.map(
    (subframe) => new BitReader(subframe, HEADER_BIT_COUNT),
  );
  const health = first.readUnsigned(1);
  const clockIssueOfData = first.readUnsigned(5);
  const rangeAccuracyM = convertUraIndexToMetres(first.readUnsigned(4));
  first.skipBits(13); // Week number.
  const clockReferenceTime = convertTime(first.readUnsigned(17));
  const groupDelayS = first.readSigned(10) * 1e-10;
  const secondGroupDelayS = first.readSigned(10) * 1e-10;
  first.skipBits(64); // The coefficients of BeiDou's own ionosphere model.
  const ephemeris: KeplerianEphemeris = {
    kind: 'keplerian',
    satelliteId,
    health,
    clockIssueOfData,
    rangeAccuracyM,
    clockReferenceTime,
    groupDelayS,
    secondGroupDelayS,
    clockDriftRateSPerS2: first.readSigned(11) * 2 ** -66,
    clockBiasS: first.readSigned(24) * 2 ** -33,
    clockDriftSPerS: first.readSigned(22) * 2 ** -50,
    issueOfData: first.readUnsigned(5),

    meanMotionCorrectionRadPerS: readAngleRad(second, 16, -43),
    latitudeCosineRad: second.readSigned(18) * 2 ** -31,
    meanAnomalyRad: readAngleRad(second, 32, -31),
    eccentricity: second.readUnsigned(32) * 2 ** -33,
    latitudeSineRad: second.readSigned(18) * 2 ** -31,
    radiusCosineM: second.readSigned(18) * 2 ** -6,
    radiusSineM: second.readSigned(18) * 2 ** -6,
    sqrtSemiMajorAxis: second.readUnsigned(32) * 2 ** -19,
    referenceTime: convertTime(second.readUnsigned(2) * 2 ** 15 + third.readUnsigned(15)),

    inclinationRad: readAngleRad(third, 32, -31),
    inclinationCosineRad: third.readSigned(18) * 2 ** -31,
    ascendingNodeRateRadPerS: readAngleRad(third, 24, -43),
    inclinationSineRad: third.readSigned(18) * 2 ** -31,
    inclinationRateRadPerS: readAngleRad(third, 14, -43),
    ascendingNodeRad: readAngleRad(third, 32, -31),
    argumentOfPerigeeRad: readAngleRad(third, 32, -31),
  };
  return subtractTimes(ephemeris.referenceTime, clockReferenceTime) === 0 ? ephemeris : undefined;
}

/**
 * Collects the subframes of one satellite. Subframes 1 to 3 hold the ephemeris. They have no issue
 * number, so only subframes of the same 30 s frame are combined.
 */
export class BeidouMessageDecoder {
  private readonly subframesById = new Map<number, Uint8Array>();
  private frameStartS: number | null = null;

  constructor(private readonly satelliteId: SatelliteId) {}

  decodeMessage(bytes: Uint8Array, latestEpoch: ObservationEpoch): NavigationData {
    const subframe = verifyBeidouSubframe(bytes);
    if (subframe === null) {
      return {};
    }
    const header = new BitReader(subframe, SUBFRAME_ID_BIT_OFFSET);
    const subframeId = header.readUnsigned(3);
    const frameStartS = header.readUnsigned(20) - (subframeId - 1) * SUBFRAME_DURATION_S;
    if (frameStartS !== this.frameStartS) {
      this.frameStartS = frameStartS;
      this.subframesById.clear();
    }
    this.subframesById.set(subframeId, subframe);
    const subframes = [1, 2, 3]
      .map((id) => this.subframesById.get(id))
      .filter((stored) => stored !== undefined);
    return subframeId === 3 && subframes.length === 3
      ? { ephemeris: decodeEphemeris(this.satelliteId, subframes, latestEpoch.time) }
      : {};
  }
}
