import { listClockTimesMs } from '../../../core/astronomy/civilTime';
import type { ViewAngles } from '../../../core/projection/viewRotation';
import type { Crossing, DailyPath, PathBodyId, PathPoint } from '../../../core/terrain/DailyPath';
import { MS_PER_HOUR, MS_PER_MINUTE, roundTime } from '../../../core/units/time';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { AppTheme } from '../../../ui/theme/AppTheme';

/** An hour this close to a crossing has no label, because the two would touch. */
const MINIMUM_LABEL_SPACING_MS = 10 * MS_PER_MINUTE;

/** A time on the path of the Sun or the Moon. */
export interface PathLabel extends ViewAngles {
  readonly id: string;
  readonly bodyId: PathBodyId;
  readonly text: string;
  /** Null for a full hour. */
  readonly direction: Crossing['direction'] | null;
}

export interface PathTimeFormat {
  readonly localization: Localization;
  readonly timeZone: string;
  readonly isPositionExact: boolean;
}

export function getPathColor(bodyId: PathBodyId, theme: AppTheme): string {
  return bodyId === 'sun' ? theme.targetColors.yellow : theme.colors.onSurface;
}

export function formatPathTime(timeMs: number, { localization, timeZone }: PathTimeFormat): string {
  return localization.formatter.formatTime(roundTime(timeMs, MS_PER_MINUTE), timeZone);
}

/** "~16:18" at a ridge when the position is inexact. The level horizon hardly depends on it. */
export function formatCrossingTime(crossing: Crossing, format: PathTimeFormat): Quantity {
  const time = formatPathTime(crossing.timeMs, format);
  if (format.isPositionExact || crossing.reference === 'level') {
    return { value: time, unit: '', text: time, spokenText: time };
  }
  const spokenText = format.localization.t('cameraOverlay.path.spokenApproximate', { time });
  return { value: `~${time}`, unit: '', text: `~${time}`, spokenText };
}

/** The crossings of `path`, and then the full hours at which the body is in view. */
export function listPathLabels(path: DailyPath, format: PathTimeFormat): PathLabel[] {
  const { bodyId, points, clearIntervals, crossings } = path;
  const hourTimesMs = clearIntervals
    .flatMap((interval) => listClockTimesMs(interval, MS_PER_HOUR, format.timeZone))
    .filter((hourTimeMs) =>
      crossings.every(({ timeMs }) => Math.abs(timeMs - hourTimeMs) >= MINIMUM_LABEL_SPACING_MS),
    );

  function createLabel(
    key: string,
    point: PathPoint,
    text: string,
    direction: PathLabel['direction'],
  ): PathLabel {
    const { azimuthDeg, altitudeDeg } = point;
    return { id: `${bodyId}:${key}`, bodyId, azimuthDeg, altitudeDeg, text, direction };
  }

  return [
    ...crossings.map((crossing, index) =>
      createLabel(
        `crossing-${index}`,
        crossing,
        formatCrossingTime(crossing, format).text,
        crossing.direction,
      ),
    ),
    ...points
      .filter(({ timeMs }) => hourTimesMs.includes(timeMs))
      .map((point, index) =>
        createLabel(`hour-${index}`, point, formatPathTime(point.timeMs, format), null),
      ),
  ];
}
