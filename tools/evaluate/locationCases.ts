import { readFileSync } from 'node:fs';

import type {
  LocationErrorCode,
  LocationParseResult,
  ParsedLocation,
} from '../../src/core/coordinates/LocationParseResult';
import type { LatLon } from '../../src/core/geodesy/LatLon';
import { normalizeSignedDegrees } from '../../src/core/math/angles';

/** One line of `locations.jsonl`. It has either `expected` or `error`. */
export interface LocationCase {
  readonly id: string;
  readonly input: string;
  readonly reference?: LatLon;
  readonly expected?: ParsedLocation;
  readonly toleranceDeg?: number;
  readonly error?: LocationErrorCode;
  readonly candidates?: readonly LatLon[];
}

const DEFAULT_TOLERANCE_DEG = 0.000001;

export function readLocationCases(filePath: string): LocationCase[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line): LocationCase => JSON.parse(line));
}

/** `alt` and `name` are compared only when `expected` has them. */
function isSameLocation(
  actual: ParsedLocation,
  expected: ParsedLocation,
  toleranceDeg = DEFAULT_TOLERANCE_DEG,
): boolean {
  return (
    Math.abs(actual.lat - expected.lat) <= toleranceDeg &&
    Math.abs(normalizeSignedDegrees(actual.lon - expected.lon)) <= toleranceDeg &&
    (expected.alt === undefined || actual.alt === expected.alt) &&
    (expected.name === undefined || actual.name === expected.name)
  );
}

export function isExpectedResult(result: LocationParseResult, locationCase: LocationCase): boolean {
  const { expected, error, candidates = [], toleranceDeg } = locationCase;
  if ('location' in result) {
    return expected !== undefined && isSameLocation(result.location, expected, toleranceDeg);
  }
  const actualCandidates = result.candidates ?? [];
  return (
    result.error === error &&
    actualCandidates.length === candidates.length &&
    candidates.every((candidate) =>
      actualCandidates.some((actual) => isSameLocation(actual, candidate, toleranceDeg)),
    )
  );
}
