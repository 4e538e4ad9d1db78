import type { TFunction } from 'i18next';

import {
  getMainObjectId,
  listContacts,
  type MeteorViewing,
  type SkyEvent,
} from '../../../core/astronomy/events/SkyEvent';
import type { CalendarEntry } from '../../../core/astronomy/formatCalendarFile';
import { createIntervalAround, type TimeInterval } from '../../../core/astronomy/timeSearch';
import { clampToRange } from '../../../core/math/numbers';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../core/units/time';
import type { Localization } from '../../../i18n/Localization';

const ALARM_LEAD_MINUTES = 30;
const VIEWING_RADIUS_MS = 15 * MS_PER_MINUTE;

/** Never rounds a partial eclipse to 0% or 100%: only totality is safe for unprotected eyes. */
function convertObscurationToPercent(obscuration: number): number {
  return obscuration >= 1 ? 100 : clampToRange(Math.round(100 * obscuration), 1, 99);
}

/** Rates vary from year to year, so a large one is rounded to a multiple of 10. */
function roundHourlyRate(hourlyRate: number): number {
  return hourlyRate < 20 ? Math.round(hourlyRate) : 10 * Math.round(hourlyRate / 10);
}

export function formatMoonlight({ moonlightFraction }: MeteorViewing, t: TFunction): string {
  const percent = Math.round(100 * moonlightFraction);
  return percent === 0 ? t('sky.moonlight.none') : t('sky.moonlight.lit', { percent });
}

/** A visible solar eclipse is named as the observer sees it. */
export function formatEventTitle(event: SkyEvent, t: TFunction): string {
  switch (event.kind) {
    case 'meteorShower':
      return t(`skyEvents.meteors.names.${event.showerId}`);
    case 'solarEclipse':
      return t(`skyEvents.solarEclipse.${event.viewing?.type ?? event.type}`);
    case 'lunarEclipse':
      return t(`skyEvents.lunarEclipse.${event.type}`);
    case 'planet':
      return t(`skyEvents.planet.${event.type}`, {
        planet: t(`skyObjects.bodies.${event.planetId}`),
      });
    case 'conjunction': {
      const [first, second] = event.bodyIds.map((id) => t(`skyObjects.bodies.${id}`));
      return t('skyEvents.conjunction', { first, second });
    }
  }
}

/** The event's main figure, such as "1.7° apart" or "51% covered". */
export function formatEventExtent(event: SkyEvent, { t, formatter }: Localization): string {
  switch (event.kind) {
    case 'meteorShower':
      return event.viewing
        ? t('skyEvents.meteors.rate', { value: roundHourlyRate(event.viewing.hourlyRate) })
        : t('skyEvents.meteors.title');
    case 'solarEclipse':
      return event.viewing
        ? t('skyEvents.covered', {
            percent: convertObscurationToPercent(event.viewing.obscuration),
          })
        : t('skyEvents.elsewhere');
    case 'lunarEclipse':
      return event.type === 'penumbral'
        ? t('skyEvents.slightDimming')
        : t('skyEvents.shadowed', { percent: convertObscurationToPercent(event.obscuration) });
    case 'planet':
      return event.type === 'opposition'
        ? t('skyEvents.oppositeSun')
        : t('skyEvents.elongation', { angle: formatter.formatAngle(event.elongationDeg).text });
    case 'conjunction':
      return t('skyEvents.separation', {
        angle: formatter.formatAngle((event.viewing ?? event).separationDeg, 1).text,
      });
  }
}

/** The second line of the event's row. */
export function formatEventSummary(
  event: SkyEvent,
  localization: Localization,
  formatTime: (unixTimeMs: number) => string,
): string {
  const { t } = localization;
  if (event.viewing === null) {
    return formatEventExtent(event, localization);
  }
  const time = formatTime(event.viewing.timeMs);
  switch (event.kind) {
    case 'solarEclipse':
      return t('skyEvents.solarSummary', {
        time,
        percent: convertObscurationToPercent(event.viewing.obscuration),
      });
    case 'lunarEclipse':
      return t(
        event.viewing.timeMs === event.timeMs
          ? 'skyEvents.lunarSummary'
          : 'skyEvents.partlyVisibleSummary',
        { time },
      );
    case 'planet':
      return t('skyEvents.bestTime', { time });
    case 'meteorShower':
    case 'conjunction':
      return `${time} · ${formatEventExtent(event, localization)}`;
  }
}

export function formatEventVisibility(event: SkyEvent, t: TFunction): string {
  if (event.viewing === null) {
    return t('skyEvents.notVisible');
  }
  const isPeakHidden = event.kind === 'lunarEclipse' && event.viewing.timeMs !== event.timeMs;
  return t(isPeakHidden ? 'skyEvents.partlyVisible' : 'skyEvents.visible');
}

/** The best hours of a shower, the visible part of an eclipse, or half an hour at the best time. */
function selectViewingInterval(event: SkyEvent): TimeInterval {
  if (event.kind === 'meteorShower' && event.viewing !== null) {
    return event.viewing.bestHours;
  }
  const bestTimeMs = (event.viewing ?? event).timeMs;
  const contactTimesMs = listContacts(event)
    .filter(({ name, position }) => !name.startsWith('penumbral') && position.altitudeDeg > 0)
    .map(({ timeMs }) => timeMs);
  const { startTimeMs, endTimeMs } = createIntervalAround(bestTimeMs, VIEWING_RADIUS_MS);
  return {
    startTimeMs: Math.min(startTimeMs, ...contactTimesMs),
    endTimeMs: Math.max(endTimeMs, ...contactTimesMs),
  };
}

export function createEventEntry(
  event: SkyEvent,
  localization: Localization,
): Omit<CalendarEntry, 'placeName'> {
  const { t } = localization;
  const subject = event.kind === 'conjunction' ? event.bodyIds.join('-') : getMainObjectId(event);
  const lines = [
    formatEventExtent(event, localization),
    formatEventVisibility(event, t),
    event.kind === 'meteorShower' && event.viewing && formatMoonlight(event.viewing, t),
    event.kind === 'solarEclipse' && t('sky.sunWarning.message'),
  ];
  return {
    ...selectViewingInterval(event),
    id: `${event.kind}-${subject}-${Math.floor(event.timeMs / MS_PER_DAY)}`,
    title: formatEventTitle(event, t),
    description: lines.filter(Boolean).join('\n'),
    alarmLeadMinutes: ALARM_LEAD_MINUTES,
  };
}
