import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { Crossing, DailyPath } from '../../../core/terrain/DailyPath';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import { formatCrossingTime, formatPathTime, type PathTimeFormat } from './pathLabels';

export interface PathDescription {
  readonly title: string;
  /** Null on a day without a crossing. */
  readonly time: Quantity | null;
  readonly captions: readonly string[];
}

/** An end at midnight is omitted, because the body stays in view beyond it. */
function formatInterval(
  { startTimeMs, endTimeMs }: DailyPath['clearIntervals'][number],
  { points }: DailyPath,
  format: PathTimeFormat,
): string {
  const { t } = format.localization;
  const start = formatPathTime(startTimeMs, format);
  const end = formatPathTime(endTimeMs, format);
  if (startTimeMs === points[0].timeMs) {
    return t('cameraOverlay.path.until', { end });
  }
  return endTimeMs === points.at(-1)?.timeMs
    ? t('cameraOverlay.path.from', { start })
    : t('cameraOverlay.path.interval', { start, end });
}

/** "Direct sun 09:12–16:18". Null unless the terrain and the position support every part of it. */
function describeClearIntervals(path: DailyPath, format: PathTimeFormat): string | null {
  if (!path.isTerrainKnown || !format.isPositionExact) {
    return null;
  }
  const { t } = format.localization;
  const times = path.clearIntervals
    .map((interval) => formatInterval(interval, path, format))
    .join(t('skyMap.nameSeparator'));
  return t(`cameraOverlay.path.${path.bodyId}.inView`, { times });
}

function describeCrossing(
  path: DailyPath,
  crossing: Crossing,
  format: PathTimeFormat,
): PathDescription {
  const { t } = format.localization;
  const { direction, reference } = crossing;
  const time = formatCrossingTime(crossing, format);
  const levelTitle = t(`cameraOverlay.path.${path.bodyId}.level.${direction}`);
  if (reference === 'level') {
    return { title: levelTitle, time, captions: [t('cameraOverlay.path.levelHorizon')] };
  }
  const levelCrossing = path.levelCrossings.find((other) => other.direction === direction);
  const captions = [
    levelCrossing ? `${levelTitle} ${formatPathTime(levelCrossing.timeMs, format)}` : null,
    describeClearIntervals(path, format),
  ].filter((caption) => caption !== null);
  return { title: t(`cameraOverlay.path.${path.bodyId}.ridge.${direction}`), time, captions };
}

function describeWholeDay(
  path: DailyPath,
  { localization: { t } }: PathTimeFormat,
): PathDescription {
  const { bodyId, clearIntervals, points, isTerrainKnown } = path;
  if (clearIntervals.length === 0) {
    return { title: t(`cameraOverlay.path.${bodyId}.neverClear`), time: null, captions: [] };
  }
  const [{ startTimeMs, endTimeMs }] = clearIntervals;
  const isAlwaysClear = points.every(({ timeMs }) => timeMs >= startTimeMs && timeMs <= endTimeMs);
  return isAlwaysClear
    ? {
        title: t(`cameraOverlay.path.${bodyId}.alwaysClear`),
        time: null,
        captions: isTerrainKnown ? [] : [t('cameraOverlay.path.levelHorizon')],
      }
    : { title: t('cameraOverlay.path.unknown'), time: null, captions: [] };
}

/** Describes the crossing nearest to `viewAzimuthDeg`. `paths` is not empty. */
export function describePaths(
  paths: readonly DailyPath[],
  viewAzimuthDeg: number,
  format: PathTimeFormat,
): PathDescription {
  const nearest = paths
    .flatMap((path) =>
      path.crossings.map((crossing) => ({
        path,
        crossing,
        turnDeg: Math.abs(normalizeSignedDegrees(crossing.azimuthDeg - viewAzimuthDeg)),
      })),
    )
    .sort((first, second) => first.turnDeg - second.turnDeg)
    .at(0);
  return nearest
    ? describeCrossing(nearest.path, nearest.crossing, format)
    : describeWholeDay(paths[0], format);
}
