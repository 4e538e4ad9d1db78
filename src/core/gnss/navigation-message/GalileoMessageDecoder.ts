import {
  convertSisaIndexToMetres,
  type KeplerianEphemeris,
  type NavigationData,
} from '../ephemeris/Ephemeris';
import { BitReader } from '../model/BitReader';
import { computeCrc24q } from '../model/crc24q';
import { type GpsTime, resolveTimeOfWeek } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import { getSatelliteNumber, type SatelliteId } from '../model/SatelliteId';
import { readAngleRad } from './subframeWords';

// The I/NAV message of E1-B and E5b. Galileo OS SIS ICD, sections 4.3.2.3 and 4.3.5. Android
// delivers a page as its even and its odd part, 114 bits each, followed by 4 bits of padding.

const PAGE_BYTE_COUNT = 29;
const ODD_PART_BIT_OFFSET = 114;
/** Each part starts with an even/odd bit and a page type bit, which is 1 in an alert page. */
const NOMINAL_EVEN_HEADER = 0b00;
const NOMINAL_ODD_HEADER = 0b10;
const WORD_TYPE_BIT_COUNT = 6;
const EPHEMERIS_WORD_TYPES = [1, 2, 3, 4, 5];

function readBytes(reader: BitReader, byteCount: number): number[] {
  return Array.from({ length: byteCount }, () => reader.readUnsigned(8));
}

/** The CRC follows the first 196 bits. Leading zeros, which do not change it, align them to bytes. */
function hasValidCrc(page: Uint8Array): boolean {
  const reader = new BitReader(page);
  return computeCrc24q(Uint8Array.from([reader.readUnsigned(4), ...readBytes(reader, 27)])) === 0;
}

/** Returns the 128-bit word of a nominal page, or null for a corrupt page and an alert page. */
function extractWord(page: Uint8Array): Uint8Array | null {
  if (page.length !== PAGE_BYTE_COUNT || !hasValidCrc(page)) {
    return null;
  }
  const evenPart = new BitReader(page);
  const oddPart = new BitReader(page, ODD_PART_BIT_OFFSET);
  const isNominal =
    evenPart.readUnsigned(2) === NOMINAL_EVEN_HEADER &&
    oddPart.readUnsigned(2) === NOMINAL_ODD_HEADER;
  return isNominal ? Uint8Array.from([...readBytes(evenPart, 14), ...readBytes(oddPart, 2)]) : null;
}

/** Reads the four status fields of word 5, and returns them in the bit order of RINEX. */
function readHealth(reader: BitReader): number {
  const e5bHealth = reader.readUnsigned(2);
  const e1Health = reader.readUnsigned(2);
  const e5bValidity = reader.readUnsigned(1);
  const e1Validity = reader.readUnsigned(1);
  return (e5bHealth << 7) | (e5bValidity << 6) | (e1Health << 1) | e1Validity;
}

/** Returns undefined when `words` 1 to 4 belong to different issues or to another satellite. */
function decodeEphemeris(
  satelliteId: SatelliteId,
  words: readonly Uint8Array[],
  receiveTime: GpsTime,
): KeplerianEphemeris | undefined {
  const [first, second, third, fourth, fifth] = words.map(
    (word) => new BitReader(word, WORD_TYPE_BIT_COUNT),
  );
  const issueOfData = first.readUnsigned(10);
  const hasOneIssue = [second, third, fourth].every(
    (reader) => reader.readUnsigned(10) === issueOfData,
  );
  if (!hasOneIssue || fourth.readUnsigned(6) !== getSatelliteNumber(satelliteId)) {
    return undefined;
  }
  fifth.skipBits(41); // The NeQuick ionosphere model.
  return {
    kind: 'keplerian',
    galileoMessage: 'inav',
    satelliteId,
    issueOfData,
    clockIssueOfData: issueOfData,

    referenceTime: resolveTimeOfWeek(first.readUnsigned(14) * 60, receiveTime),
    meanAnomalyRad: readAngleRad(first, 32, -31),
    eccentricity: first.readUnsigned(32) * 2 ** -33,
    sqrtSemiMajorAxis: first.readUnsigned(32) * 2 ** -19,

    ascendingNodeRad: readAngleRad(second, 32, -31),
    inclinationRad: readAngleRad(second, 32, -31),
    argumentOfPerigeeRad: readAngleRad(second, 32, -31),
    inclinationRateRadPerS: readAngleRad(second, 14, -43),

    ascendingNodeRateRadPerS: readAngleRad(third, 24, -43),
    meanMotionCorrectionRadPerS: readAngleRad(third, 16, -43),
    latitudeCosineRad: third.readSigned(16) * 2 ** -29,
    latitudeSineRad: third.readSigned(16) * 2 ** -29,
    radiusCosineM: third.readSigned(16) * 2 ** -5,
    radiusSineM: third.readSigned(16) * 2 ** -5,
    rangeAccuracyM: convertSisaIndexToMetres(third.readUnsigned(8)),

    inclinationCosineRad: fourth.readSigned(16) * 2 ** -29,
    inclinationSineRad: fourth.readSigned(16) * 2 ** -29,
    clockReferenceTime: resolveTimeOfWeek(fourth.readUnsigned(14) * 60, receiveTime),
    clockBiasS: fourth.readSigned(31) * 2 ** -34,
    clockDriftSPerS: fourth.readSigned(21) * 2 ** -46,
    clockDriftRateSPerS2: fourth.readSigned(6) * 2 ** -59,

    groupDelayS: fifth.readSigned(10) * 2 ** -32,
    secondGroupDelayS: fifth.readSigned(10) * 2 ** -32,
    health: readHealth(fifth),
  };
}

/** Collects the words of one satellite. Words 1 to 4 hold the orbit, and word 5 the health. */
export class GalileoMessageDecoder {
  private readonly wordsByType = new Map<number, Uint8Array>();

  constructor(private readonly satelliteId: SatelliteId) {}

  decodeMessage(page: Uint8Array, latestEpoch: ObservationEpoch): NavigationData {
    const word = extractWord(page);
    if (word === null) {
      return {};
    }
    const wordType = new BitReader(word).readUnsigned(WORD_TYPE_BIT_COUNT);
    if (!EPHEMERIS_WORD_TYPES.includes(wordType)) {
      return {};
    }
    this.wordsByType.set(wordType, word);
    const words = EPHEMERIS_WORD_TYPES.map((type) => this.wordsByType.get(type)).filter(
      (stored) => stored !== undefined,
    );
    return words.length === EPHEMERIS_WORD_TYPES.length
      ? { ephemeris: decodeEphemeris(this.satelliteId, words, latestEpoch.time) }
      : {};
  }
}
