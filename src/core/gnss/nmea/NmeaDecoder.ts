import { SECONDS_PER_DAY } from '../model/GpsTime';
import type { SatelliteId } from '../model/SatelliteId';
import type { FixType } from '../model/Solution';
import {
  type GgaFix,
  type GroundVelocity,
  parseSentence,
  type PositionDeviations,
  type SatelliteSignal,
  type Sentence,
} from './parseSentence';
import { SentenceSplitter } from './SentenceSplitter';

interface FixAccuracy {
  /** Horizontal radius of 68% confidence. */
  readonly accuracyM: number;
  readonly verticalAccuracyM: number | null;
  /** False without GST. `accuracyM` is then a typical value for the fix type and the HDOP. */
  readonly isAccuracyReported: boolean;
}

export interface NmeaFix extends GgaFix, GroundVelocity, FixAccuracy {}

export interface NmeaEpoch {
  /** In UTC. Null until the receiver knows the time. */
  readonly timeOfDayS: number | null;
  /** Null when the receiver has no measured position. */
  readonly fix: NmeaFix | null;
  /** From the latest earlier epoch with GSV sentences, because those of this one may follow. */
  readonly satellites: readonly NmeaSatellite[];
}

/** `cn0DbHz` is that of the satellite's strongest signal. */
export interface NmeaSatellite extends SatelliteSignal {
  readonly isUsed: boolean;
}

/** The sentences that share a time. Those without a time field belong to the latest time. */
interface SentenceGroup {
  readonly timeOfDayS: number | null;
  readonly types: Set<Sentence['type']>;
  fix: GgaFix | null;
  velocity: GroundVelocity;
  deviations: PositionDeviations | null;
  readonly signalsBySatellite: Map<SatelliteId, SatelliteSignal>;
  readonly usedSatelliteIds: Set<SatelliteId>;
  isEmitted: boolean;
}

/** The radius that contains 68% of a circular normal distribution, divided by its RMS radius. */
const RADIUS_68_PER_RMS = 1.07;
/** At an HDOP of 1 or less. */
const TYPICAL_ACCURACIES_M: Readonly<Record<FixType, number>> = {
  single: 3,
  float: 1,
  fixed: 0.03,
};
/** Receivers send GST less often than GGA: typically at 1 Hz against 5 or 10 Hz. */
const MAXIMUM_DEVIATION_AGE_S = 5;
const EPOCH_SENTENCE_TYPES = ['GGA', 'GST', 'RMC', 'VTG'] as const;

function createGroup(timeOfDayS: number | null): SentenceGroup {
  return {
    timeOfDayS,
    types: new Set(),
    fix: null,
    velocity: { speedMps: null, courseDeg: null },
    deviations: null,
    signalsBySatellite: new Map(),
    usedSatelliteIds: new Set(),
    isEmitted: false,
  };
}

function addSentence(group: SentenceGroup, sentence: Sentence): void {
  group.types.add(sentence.type);
  switch (sentence.type) {
    case 'GGA':
      group.fix = sentence.fix;
      break;
    case 'GST':
      group.deviations = sentence.deviations;
      break;
    case 'RMC':
    case 'VTG':
      group.velocity = sentence.velocity;
      break;
    case 'GSA':
      sentence.usedSatelliteIds.forEach((satelliteId) => group.usedSatelliteIds.add(satelliteId));
      break;
    case 'GSV':
      for (const signal of sentence.signals) {
        if (signal.cn0DbHz > (group.signalsBySatellite.get(signal.satelliteId)?.cn0DbHz ?? 0)) {
          group.signalsBySatellite.set(signal.satelliteId, signal);
        }
      }
      break;
  }
}

function computeAccuracy(fix: GgaFix, deviations: PositionDeviations | null): FixAccuracy {
  if (deviations === null) {
    const accuracyM = TYPICAL_ACCURACIES_M[fix.fixType] * Math.max(1, fix.horizontalDilution ?? 1);
    return { accuracyM, verticalAccuracyM: null, isAccuracyReported: false };
  }
  return {
    accuracyM: RADIUS_68_PER_RMS * Math.hypot(deviations.northM, deviations.eastM),
    verticalAccuracyM: deviations.upM,
    isAccuracyReported: true,
  };
}

/** Whether the deviations of `earlier` still describe the fix of `group`. */
function canReuseDeviations(earlier: SentenceGroup, group: SentenceGroup): boolean {
  if (earlier.timeOfDayS === null || group.timeOfDayS === null) {
    return false;
  }
  const ageS = (group.timeOfDayS - earlier.timeOfDayS + SECONDS_PER_DAY) % SECONDS_PER_DAY;
  return ageS <= MAXIMUM_DEVIATION_AGE_S && earlier.fix?.fixType === group.fix?.fixType;
}

/**
 * Decodes the positions that a receiver computes itself. It skips RTCM and other binary messages,
 * and `RtcmDecoder` skips NMEA, so both can read the same stream.
 */
export class NmeaDecoder {
  private readonly splitter = new SentenceSplitter();
  private group = createGroup(null);
  private previousGroup = this.group;
  /** For each sentence type, the latest ended group that has it. */
  private readonly latestGroups = new Map<Sentence['type'], SentenceGroup>();

  /**
   * Returns one epoch for each GGA sentence with a new time. NMEA does not mark the end of an epoch,
   * so it is complete when it has the sentence types of the previous one, or when the next begins.
   */
  decodeBytes(chunk: Uint8Array): NmeaEpoch[] {
    return this.splitter
      .extractBodies(chunk)
      .flatMap((body) => parseSentence(body) ?? [])
      .flatMap((sentence) => this.processSentence(sentence));
  }

  private processSentence(sentence: Sentence): NmeaEpoch[] {
    const startsGroup =
      'timeOfDayS' in sentence &&
      (sentence.timeOfDayS === null || sentence.timeOfDayS !== this.group.timeOfDayS);
    const endedEpoch = startsGroup ? this.emitEpoch() : null;
    if (startsGroup) {
      this.startGroup(sentence.timeOfDayS);
    }
    addSentence(this.group, sentence);
    const isComplete = EPOCH_SENTENCE_TYPES.every(
      (type) => this.group.types.has(type) || !this.previousGroup.types.has(type),
    );
    return [endedEpoch, isComplete ? this.emitEpoch() : null].filter((epoch) => epoch !== null);
  }

  private startGroup(timeOfDayS: number | null): void {
    this.group.types.forEach((type) => this.latestGroups.set(type, this.group));
    this.previousGroup = this.group;
    this.group = createGroup(timeOfDayS);
  }

  /** Returns null when the current group has no GGA sentence or was already emitted. */
  private emitEpoch(): NmeaEpoch | null {
    const { timeOfDayS, types, fix, velocity, isEmitted } = this.group;
    if (isEmitted || !types.has('GGA')) {
      return null;
    }
    this.group.isEmitted = true;
    return {
      timeOfDayS,
      fix: fix && { ...fix, ...velocity, ...computeAccuracy(fix, this.findDeviations()) },
      satellites: this.listSatellites(),
    };
  }

  private findDeviations(): PositionDeviations | null {
    const earlier = this.latestGroups.get('GST');
    if (this.group.types.has('GST') || earlier === undefined) {
      return this.group.deviations;
    }
    return canReuseDeviations(earlier, this.group) ? earlier.deviations : null;
  }

  private listSatellites(): NmeaSatellite[] {
    const signals = this.latestGroups.get('GSV')?.signalsBySatellite.values() ?? [];
    const usedSatelliteIds = this.latestGroups.get('GSA')?.usedSatelliteIds;
    return Array.from(signals, (signal) => ({
      ...signal,
      isUsed: usedSatelliteIds?.has(signal.satelliteId) ?? false,
    }));
  }
}
