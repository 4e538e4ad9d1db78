import { computeDayInterval, computeEpochDay } from '../../../../core/astronomy/civilTime';

/**
 * Returns the time of day of `unixTimeMs` on `epochDay`. It is measured back from the end of the
 * day, so that a daylight-saving change in the early morning does not shift an evening time.
 */
export function moveToEpochDay(unixTimeMs: number, epochDay: number, timeZone: string): number {
  const sourceDay = computeDayInterval(computeEpochDay(unixTimeMs, timeZone), timeZone);
  const { startTimeMs, endTimeMs } = computeDayInterval(epochDay, timeZone);
  return Math.max(startTimeMs, endTimeMs - (sourceDay.endTimeMs - unixTimeMs));
}
