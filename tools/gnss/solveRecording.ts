import { selectNearestEphemerides } from '../../src/core/gnss/ephemeris/ephemerisValidity';
import { type GpsTime, subtractTimes } from '../../src/core/gnss/model/GpsTime';
import type { SolutionResult } from '../../src/core/gnss/model/Solution';
import { PositioningEngine } from '../../src/core/gnss/PositioningEngine';
import { EPOCH_TIME_TOLERANCE_S } from '../../src/core/gnss/rtk/BaseEpochQueue';
import type { Recording } from './readRecording';

/** A file can span days and the engine's store is bounded, so records are supplied as time passes. */
const EPHEMERIS_REFRESH_INTERVAL_S = 300;

/**
 * Runs the app's engine forward over a recording. Returns one result for each rover epoch. Each base
 * epoch reaches the engine `baseLatencyS` after its time.
 */
export function solveRecording(
  { roverRecords, navigation, base }: Recording,
  baseLatencyS = 0,
): SolutionResult[] {
  const engine = new PositioningEngine();
  if (base !== undefined) {
    engine.setBasePosition(base.positionEcefM);
  }
  const baseEpochs = base?.epochs ?? [];
  let baseIndex = 0;
  if (navigation.ionosphere !== null) {
    engine.setIonosphereParameters(navigation.ionosphere);
  }
  let refreshTime: GpsTime | null = null;
  return roverRecords.map(({ epoch, navigationData }) => {
    if (
      refreshTime === null ||
      Math.abs(subtractTimes(epoch.time, refreshTime)) >= EPHEMERIS_REFRESH_INTERVAL_S
    ) {
      refreshTime = epoch.time;
      for (const ephemeris of selectNearestEphemerides(navigation.ephemerides, epoch.time)) {
        engine.addEphemeris(ephemeris);
      }
    }
    for (const { ephemeris, ionosphere } of navigationData) {
      if (ephemeris !== undefined) {
        engine.addEphemeris(ephemeris);
      }
      if (ionosphere !== undefined) {
        engine.setIonosphereParameters(ionosphere);
      }
    }
    while (
      baseIndex < baseEpochs.length &&
      subtractTimes(baseEpochs[baseIndex].time, epoch.time) + baseLatencyS <= EPOCH_TIME_TOLERANCE_S
    ) {
      engine.addBaseEpoch(baseEpochs[baseIndex++]);
    }
    return engine.processRoverEpoch(epoch);
  });
}
