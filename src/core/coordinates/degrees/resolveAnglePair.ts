import { type Axis, type LocationParseResult, validateLocation } from '../LocationParseResult';
import type { AnglePair } from './findAnglePairs';
import type { Angle } from './findAngles';
import type { Hemisphere } from './vocabulary';

const HEMISPHERE_AXES: Record<Hemisphere, Axis> = { N: 'lat', S: 'lat', E: 'lon', W: 'lon' };

function getAxis({ hemisphere, label }: Angle): Axis | undefined {
  return hemisphere === undefined ? label : HEMISPHERE_AXES[hemisphere];
}

function isSouthOrWest({ hemisphere }: Angle): boolean {
  return hemisphere === 'S' || hemisphere === 'W';
}

/** A minus sign with S or W is redundant; it is neither a conflict nor a second negation. */
function hasConflictingMarkers(angle: Angle): boolean {
  if (angle.hemisphere === undefined) {
    return false;
  }
  const hasOppositeSign = angle.components[0].startsWith(isSouthOrWest(angle) ? '+' : '-');
  return hasOppositeSign || (angle.label !== undefined && angle.label !== getAxis(angle));
}

/** In "48°51'030", the last digits may be thousandths of a minute. */
function hasThreeDigitSeconds({ components }: Angle): boolean {
  return /^\d{3}$/.test(components[2] ?? '');
}

function parseMagnitudes(angle: Angle): { degrees: number; minutes: number; seconds: number } {
  const [degrees, minutes = 0, seconds = 0] = angle.components.map((component) =>
    Math.abs(Number(component.replace(',', '.'))),
  );
  return { degrees, minutes, seconds };
}

function convertToSignedDegrees(angle: Angle): number {
  const { degrees, minutes, seconds } = parseMagnitudes(angle);
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  return isSouthOrWest(angle) || angle.components[0].startsWith('-') ? -magnitudeDeg : magnitudeDeg;
}

/** Latitude comes first unless a hemisphere or a label gives the other order. */
export function resolveAnglePair(pair: AnglePair): LocationParseResult {
  const [firstAxis, secondAxis] = pair.map(getAxis);
  if (pair.some(hasConflictingMarkers) || (firstAxis !== undefined && firstAxis === secondAxis)) {
    return { error: 'conflicting_hemisphere' };
  }
  const magnitudes = pair.map(parseMagnitudes);
  if (magnitudes.some(({ minutes }) => minutes >= 60)) {
    return { error: 'invalid_minutes' };
  }
  if (magnitudes.some(({ seconds }) => seconds >= 60) || pair.some(hasThreeDigitSeconds)) {
    return { error: 'invalid_seconds' };
  }
  const [firstDeg, secondDeg] = pair.map(convertToSignedDegrees);
  const isLongitudeFirst = firstAxis === 'lon' || secondAxis === 'lat';
  return validateLocation(
    isLongitudeFirst ? { lat: secondDeg, lon: firstDeg } : { lat: firstDeg, lon: secondDeg },
  );
}
