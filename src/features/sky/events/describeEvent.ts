import type { TFunction } from 'i18next';

import type { SkyEvent } from '../../../core/astronomy/events/SkyEvent';
import { clampToRange } from '../../../core/math/numbers';
import type { Localization } from '../../../i18n/Localization';

/** Never rounds a partial eclipse to 0% or 100%: only totality is safe for unprotected eyes. */
function convertObscurationToPercent(obscuration: number): number {
  return obscuration >= 1 ? 100 : clampToRange(Math.round(100 * obscuration), 1, 99);
}

/** A visible solar eclipse is named as the observer sees it. */
export function formatEventTitle(event: SkyEvent, t: TFunction): string {
  switch (event.kind) {
    case 'solarEclipse':
      return t(`sky.events.solarEclipse.${event.viewing?.type ?? event.type}`);
    case 'lunarEclipse':
      return t(`sky.events.lunarEclipse.${event.type}`);
    case 'planet':
      return t(`sky.events.planet.${event.type}`, {
        planet: t(`skyObjects.bodies.${event.planetId}`),
      });
    case 'conjunction': {
      const [first, second] = event.bodyIds.map((id) => t(`skyObjects.bodies.${id}`));
      return t('sky.events.conjunction', { first, second });
    }
  }
}

/** The event's main figure, such as "1.7° apart" or "51% covered". */
export function formatEventExtent(event: SkyEvent, { t, formatter }: Localization): string {
  switch (event.kind) {
    case 'solarEclipse':
      return event.viewing
        ? t('sky.events.covered', {
            percent: convertObscurationToPercent(event.viewing.obscuration),
          })
        : t('sky.events.elsewhere');
    case 'lunarEclipse':
      return event.type === 'penumbral'
        ? t('sky.events.slightDimming')
        : t('sky.events.shadowed', { percent: convertObscurationToPercent(event.obscuration) });
    case 'planet':
      return event.type === 'opposition'
        ? t('sky.events.oppositeSun')
        : t('sky.events.elongation', { angle: formatter.formatAngle(event.elongationDeg).text });
    case 'conjunction':
      return t('sky.events.separation', {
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
    return t('sky.events.notVisible');
  }
  const time = formatTime(event.viewing.timeMs);
  switch (event.kind) {
    case 'solarEclipse':
      return t('sky.events.solarSummary', {
        time,
        percent: convertObscurationToPercent(event.viewing.obscuration),
      });
    case 'lunarEclipse':
      return t(
        event.viewing.timeMs === event.timeMs
          ? 'sky.events.lunarSummary'
          : 'sky.events.partlyVisibleSummary',
        { time },
      );
    case 'planet':
      return t('sky.events.bestTime', { time });
    case 'conjunction':
      return `${time} · ${formatEventExtent(event, localization)}`;
  }
}

export function formatEventVisibility(event: SkyEvent, t: TFunction): string {
  if (event.viewing === null) {
    return t('sky.events.notVisible');
  }
  const isPeakHidden = event.kind === 'lunarEclipse' && event.viewing.timeMs !== event.timeMs;
  return t(isPeakHidden ? 'sky.events.partlyVisible' : 'sky.events.visible');
}
