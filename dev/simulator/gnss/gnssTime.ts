import {
  addSeconds,
  BEIDOU_TIME_OFFSET_S,
  convertUnixMsToGpsTime,
  getLeapSecondCount,
  GLONASS_UTC_OFFSET_S,
  type GpsTime,
  SECONDS_PER_DAY,
} from '../../../src/core/gnss/model/GpsTime';
import type { SatelliteSystem } from '../../../src/core/gnss/model/SatelliteId';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import type { Simulator } from '../Simulator';

/** The time of week in the time scale of `system`; for GLONASS, the time of day. */
export function getSystemTimeS(time: GpsTime, system: SatelliteSystem): number {
  if (system === 'glonass') {
    return (time.timeOfWeekS + GLONASS_UTC_OFFSET_S - getLeapSecondCount(time)) % SECONDS_PER_DAY;
  }
  return addSeconds(time, system === 'beidou' ? -BEIDOU_TIME_OFFSET_S : 0).timeOfWeekS;
}

/** Calls `listener` at each whole second, at which every receiver measures. */
export function subscribeToEpochTimes(
  simulator: Simulator,
  listener: (time: GpsTime) => void,
): Unsubscribe {
  let previousUnixS = Math.floor(simulator.getUnixTimeMs() / MS_PER_SECOND);
  return simulator.subscribeToTicks(() => {
    const unixS = Math.floor(simulator.getUnixTimeMs() / MS_PER_SECOND);
    if (unixS !== previousUnixS) {
      previousUnixS = unixS;
      listener(convertUnixMsToGpsTime(unixS * MS_PER_SECOND));
    }
  });
}
