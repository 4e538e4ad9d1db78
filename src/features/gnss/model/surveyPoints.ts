import type { AveragedPoint } from '../../../core/gnss/averaging/PointAverager';
import { computeGroundAltitudeM } from '../../../core/survey/stakeOut';
import { normalizeDigits } from '../../../core/text/unicode';
import type { AppStore } from '../../../store/AppStore';
import { addTarget, type Target } from '../../../store/targets';

const NUMBERED_NAME = /^(.*?)(\d{1,9})$/;

interface NumberedName {
  readonly prefix: string;
  readonly digits: string;
}

function parseNumberedName(name: string): NumberedName | null {
  const match = NUMBERED_NAME.exec(normalizeDigits(name));
  return match && { prefix: match[1], digits: match[2] };
}

function listByTime(targets: readonly Target[], collectionId: string | null): Target[] {
  return targets
    .filter((target) => target.collectionId === collectionId)
    .map((target) => ({ target, unixTimeMs: Date.parse(target.measuredAt ?? target.createdAt) }))
    .sort((first, second) => first.unixTimeMs - second.unixTimeMs)
    .map(({ target }) => target);
}

/** By number if the names differ only in a final number, and otherwise oldest first. */
export function listCollectionPoints(targets: readonly Target[], collectionId: string): Target[] {
  const points = listByTime(targets, collectionId);
  const names = new Map(points.map((point) => [point, parseNumberedName(point.name)]));
  const prefixes = new Set(Array.from(names.values(), (name) => name?.prefix));
  const getNumber = (point: Target): number => Number(names.get(point)?.digits);
  return prefixes.size === 1 && !prefixes.has(undefined)
    ? points.sort((first, second) => getNumber(first) - getNumber(second))
    : points;
}

/** Continues the numbers of the collection's latest averaged point, or else those of `firstName`. */
export function suggestPointName(
  targets: readonly Target[],
  collectionId: string | null,
  firstName: string,
): string {
  const points = listByTime(targets, collectionId);
  const usedNames = new Set(points.map(({ name }) => normalizeDigits(name)));
  const latestName = points.filter(({ source }) => source === 'gnss').at(-1)?.name ?? '';
  const series = parseNumberedName(latestName) ?? parseNumberedName(firstName);
  if (series === null) {
    return firstName;
  }
  const formatName = (pointNumber: number): string =>
    series.prefix + String(pointNumber).padStart(series.digits.length, '0');
  let pointNumber = Number(series.digits);
  while (usedNames.has(formatName(pointNumber))) {
    pointNumber += 1;
  }
  return formatName(pointNumber);
}

interface PointDetails extends Pick<Target, 'name' | 'collectionId'> {
  readonly poleHeightM: number;
}

/** Also stores the collection and the pole height as the defaults of the next point. */
export function saveAveragedPoint(
  store: AppStore,
  point: AveragedPoint,
  details: PointDetails,
): Target {
  store.poleHeightM.setValue(details.poleHeightM);
  store.surveyCollectionId.setValue(details.collectionId);
  return addTarget(store, {
    ...details,
    lat: point.lat,
    lon: point.lon,
    alt: computeGroundAltitudeM(point, details.poleHeightM),
    accuracyM: point.isAccuracyAssumed ? null : point.accuracyM,
    fixType: point.fixType,
    measuredAt: store.createTimestamp(),
    readingCount: point.sampleCount,
    source: 'gnss',
    colour: 'orange',
    icon: 'flag',
  });
}
