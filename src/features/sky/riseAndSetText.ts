import type { TFunction } from 'i18next';

import type { NaturalObject } from '../../core/astronomy/ephemeris';
import type { RiseAndSet } from '../../core/astronomy/riseAndSet';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import type { SkyFormatter } from './useSkyFormatter';

/** In a narrow layout, puts each of the phrases that " · " separates in `text` on its own line. */
export function useStackedPhrases(text: string): string {
  // Only a Latin initial becomes a capital: a star's Greek letter must stay as it is.
  return useIsNarrowLayout()
    ? text.replace(/ · ([a-zà-ÿ]?)/g, (_match, initial: string) => `\n${initial.toUpperCase()}`)
    : text;
}

/** The set that follows a future rise needs no day of its own. */
export function formatSetTime(
  setTimeMs: number,
  isUp: boolean,
  nowMs: number,
  { formatTime, formatNearTime }: SkyFormatter,
): string {
  return isUp ? formatNearTime(setTimeMs, nowMs) : formatTime(setTimeMs);
}

/** "Rose 11:23 · sets 01:58", or the reason that a time is missing. */
export function describeRiseAndSet(
  object: NaturalObject,
  { isUp, riseTimeMs, setTimeMs }: RiseAndSet,
  nowMs: number,
  t: TFunction,
  skyFormatter: SkyFormatter,
): string {
  const { formatNearTime } = skyFormatter;
  const state = isUp ? 'up' : 'down';
  if (riseTimeMs !== null) {
    const rise = formatNearTime(riseTimeMs, nowMs);
    if (setTimeMs === null) {
      return t(`sky.horizon.${state}.riseOnly`, { rise });
    }
    const set = formatSetTime(setTimeMs, isUp, nowMs, skyFormatter);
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
