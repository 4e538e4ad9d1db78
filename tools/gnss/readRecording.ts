import { RawEpochConverter } from '../../src/core/gnss/android/RawEpochConverter';
import type { Ephemeris, NavigationData } from '../../src/core/gnss/ephemeris/Ephemeris';
import type { ObservationEpoch } from '../../src/core/gnss/model/ObservationEpoch';
import { NavigationMessageDecoder } from '../../src/core/gnss/navigation-message/NavigationMessageDecoder';
import {
  type NavigationFile,
  parseRinexNavigation,
} from '../../src/core/gnss/rinex/parseRinexNavigation';
import { isRinexText } from '../../src/core/gnss/rinex/rinexHeader';
import type { Vector3 } from '../../src/core/math/vector3';
import { completeWork } from '../../src/core/state/SlicedWork';
import { type GnssLogEvent, parseGnssLog } from './parseGnssLog';
import { parseRinexObservations } from './parseRinexObservations';
import { readGnssText } from './readGnssText';

export interface RoverRecord {
  readonly epoch: ObservationEpoch;
  /** What the rover decoded between the previous epoch and this one. */
  readonly navigationData: readonly NavigationData[];
}

export interface BaseRecording {
  readonly positionEcefM: Vector3;
  readonly epochs: readonly ObservationEpoch[];
}

export interface Recording {
  readonly roverRecords: readonly RoverRecord[];
  readonly navigation: NavigationFile;
  readonly base?: BaseRecording;
}

function convertLogEvents(events: readonly GnssLogEvent[]): RoverRecord[] {
  const converter = new RawEpochConverter();
  const decoder = new NavigationMessageDecoder();
  const records: RoverRecord[] = [];
  let navigationData: NavigationData[] = [];
  for (const event of events) {
    const latestEpoch = records.at(-1)?.epoch;
    if (event.kind === 'navigation-message' && latestEpoch !== undefined) {
      navigationData.push(decoder.decodeMessage(event.message, latestEpoch));
    }
    const epoch = event.kind === 'epoch' ? converter.convertEpoch(event.epoch) : null;
    if (epoch !== null) {
      records.push({ epoch, navigationData });
      navigationData = [];
    }
  }
  return records;
}

function parseRoverText(text: string): RoverRecord[] {
  return isRinexText(text)
    ? parseRinexObservations(text).map((epoch) => ({ epoch, navigationData: [] }))
    : convertLogEvents(parseGnssLog(text));
}

function parseNavigationText(text: string): NavigationFile {
  const navigation = completeWork(parseRinexNavigation(text));
  if (navigation.ephemerides.length === 0) {
    throw new Error('the navigation data has no complete record of a supported satellite system');
  }
  return navigation;
}

/** `navigationPath` is RINEX 2 or 3. */
export function readEphemerides(navigationPath: string): readonly Ephemeris[] {
  return readGnssText(navigationPath, parseNavigationText).ephemerides;
}

/** `roverPath` is a GnssLogger log or RINEX 3 observations; `navigationPath` is RINEX 2 or 3. */
export function readRecording(roverPath: string, navigationPath?: string): Recording {
  return {
    roverRecords: readGnssText(roverPath, parseRoverText),
    navigation:
      navigationPath === undefined
        ? { ephemerides: [], ionosphere: null }
        : readGnssText(navigationPath, parseNavigationText),
  };
}

/** `basePath` is RINEX 3 observations. The position in its header is often approximate. */
export function readBaseRecording(basePath: string, positionEcefM: Vector3): BaseRecording {
  return { positionEcefM, epochs: readGnssText(basePath, parseRinexObservations) };
}
