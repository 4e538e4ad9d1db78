import type { LocationFix } from '../../core/position/LocationFix';
import type { PhonePlatform } from '../PhonePlatform';
import type { NativeFix } from '../specs/NativeLocation';

function readNonNegative(value: number | undefined): number | null {
  return value !== undefined && value >= 0 ? value : null;
}

function readPositive(value: number | undefined): number | null {
  return value !== undefined && value > 0 ? value : null;
}

/** Returns null for a fix without horizontal accuracy, whose coordinates are invalid. */
export function convertNativeFix(fix: NativeFix, platform: PhonePlatform): LocationFix | null {
  const accuracyM = readNonNegative(fix.accuracyM);
  if (accuracyM === null) {
    return null;
  }
  const verticalAccuracyM = readPositive(fix.verticalAccuracyM);
  const isHeightInvalid = platform === 'ios' && verticalAccuracyM === null;
  return {
    timestampMs: fix.timestampMs,
    lat: fix.latitudeDeg,
    lon: fix.longitudeDeg,
    accuracyM,
    ellipsoidHeightM: isHeightInvalid ? null : (fix.ellipsoidHeightM ?? null),
    verticalAccuracyM,
    speedMps: readNonNegative(fix.speedMps),
    courseDeg: readNonNegative(fix.courseDeg),
    courseAccuracyDeg: readNonNegative(fix.courseAccuracyDeg),
  };
}
