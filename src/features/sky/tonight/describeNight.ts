import type { TFunction } from 'i18next';

import type { Night } from '../../../core/astronomy/night';
import { classifyDarkness } from '../../../core/astronomy/nightOutlook';
import { findRiseAndSetWithin } from '../../../core/astronomy/riseAndSet';
import { getBody } from '../../../core/astronomy/SkyObject';
import type { TimeInterval } from '../../../core/astronomy/timeSearch';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { SkyFormatter } from '../useSkyFormatter';

/** "Dark until 06:46". */
export function describeDarkness(
  night: Night,
  nowMs: number,
  t: TFunction,
  { formatTime }: SkyFormatter,
): string {
  const darkness = classifyDarkness(night, nowMs);
  return 'timeMs' in darkness
    ? t(`sky.darkness.${darkness.state}`, { time: formatTime(darkness.timeMs) })
    : t(`sky.darkness.${darkness.state}`);
}

/** The first change of the moonlight in `interval`, such as "Moon sets 01:58". */
export function describeMoonlight(
  location: LatLon,
  interval: TimeInterval,
  t: TFunction,
  { formatTime }: SkyFormatter,
): string {
  const { isUp, riseTimeMs, setTimeMs } = findRiseAndSetWithin(getBody('moon'), location, interval);
  const changeTimeMs = isUp ? setTimeMs : riseTimeMs;
  return changeTimeMs === null
    ? t(isUp ? 'sky.moonlight.staysUp' : 'sky.moonlight.none')
    : t(isUp ? 'sky.moonlight.sets' : 'sky.moonlight.rises', { time: formatTime(changeTimeMs) });
}

/** The captions of the start and the end of `night`. */
export function describeNightEnds(
  { kind, sunsetTimeMs, sunriseTimeMs }: Night,
  t: TFunction,
  { formatTime }: SkyFormatter,
): [string, string] {
  if (kind === 'polarDay') {
    return [t('sky.night.polarDay'), t('sky.night.noSunset')];
  }
  return [
    sunsetTimeMs === null
      ? t('sky.night.polarNight')
      : t('sky.night.sunset', { time: formatTime(sunsetTimeMs) }),
    sunriseTimeMs === null
      ? t('sky.night.noSunrise')
      : t('sky.night.sunrise', { time: formatTime(sunriseTimeMs) }),
  ];
}
