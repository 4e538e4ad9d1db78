import type { TFunction } from 'i18next';

import type { NaturalObject } from '../../core/astronomy/ephemeris';
import type { RiseAndSet } from '../../core/astronomy/riseAndSet';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import type { SkyFormatter } from './useSkyFormatter';

/** In a narrow layout, puts each of the phrases that " · " separates in `text` on its own line. */
export function useStackedPhrases(text: string): string {
  return useIsNarrowLayout() ? text.replace(/ · /g, '\n') : text;
}

/** "Rose 11:23 · sets 01:58", or the reason that a time is missing. */
export function describeRiseAndSet(
  object: NaturalObject,
  { isUp, riseTimeMs, setTimeMs }: RiseAndSet,
  nowMs: number,
  t: TFunction,
  { formatTime, formatNearTime }: SkyFormatter,
): string {
  const state = isUp ? 'up' : 'down';
  if (riseTimeMs !== null) {
    const rise = formatNearTime(riseTimeMs, nowMs);
    if (setTimeMs === null) {
      return t(`sky.horizon.${state}.riseOnly`, { rise });
    }
    // The set that follows a future rise needs no day of its own.
    const set = isUp ? formatNearTime(setTimeMs, nowMs) : formatTime(setTimeMs);
    return t(`sky.horizon.${state}.riseAndSet`, { rise, set });
  }
  if (setTimeMs !== null) {
    return t('sky.horizon.setOnly', { set: formatNearTime(setTimeMs, nowMs) });
  }
  if (object.id === 'sun') {
    return t(isUp ? 'sky.night.polarDay' : 'sky.night.polarNight');
  }
  return t(`sky.horizon.${state}.${object.kind === 'body' ? 'allDay' : 'always'}`);
}
