import { toGpsSeconds } from '../../src/core/gnss/model/GpsTime';
import type { Solution, SolutionResult } from '../../src/core/gnss/model/Solution';

const HEADER = 'gps_time_s,lat,lon,ellipsoid_height_m,fix_type,accuracy_m';

function formatRow({ time, position, fixType, accuracyM }: Solution): string {
  return [
    toGpsSeconds(time).toFixed(3),
    position.lat.toFixed(9),
    position.lon.toFixed(9),
    position.ellipsoidHeightM.toFixed(4),
    fixType,
    accuracyM.toFixed(3),
  ].join(',');
}

/** An unsolved epoch has no row. */
export function formatSolutionsCsv(results: readonly SolutionResult[]): string {
  const rows = results.flatMap(({ solution }) => (solution === null ? [] : formatRow(solution)));
  return `${[HEADER, ...rows].join('\n')}\n`;
}
