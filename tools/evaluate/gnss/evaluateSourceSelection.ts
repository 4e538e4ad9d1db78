import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { convertGpsTimeToUnixMs } from '../../../src/core/gnss/model/GpsTime';
import type { SolutionResult } from '../../../src/core/gnss/model/Solution';
import { PositionSourceSelector } from '../../../src/core/gnss/PositionSourceSelector';
import { computeMean } from '../../../src/core/math/statistics';
import { readGnssText } from '../../gnss/readGnssText';
import type { Figure } from '../../report/figures';
import type { PhoneSet } from './phoneSets';

interface ChipsetFix extends LatLon {
  readonly accuracyM: number;
  readonly unixTimeMs: number;
}

/** A fix and an epoch of the same second differ by up to this time. */
const TIME_TOLERANCE_MS = 500;

/** Reads the `Fix` rows of a GnssLogger log. Only the time column moves between its versions. */
function parseChipsetFixes(text: string): ChipsetFix[] {
  const columnNames = /^# Fix,.*/m.exec(text)?.[0].split(',') ?? [];
  const timeIndex = columnNames.findIndex((name) => /TimeInMs|UnixTime/.test(name));
  return (text.match(/^Fix,gps,.*/gim) ?? []).map((line) => {
    const values = line.split(',').map(Number);
    const [, , lat, lon, , , accuracyM] = values;
    return { lat, lon, accuracyM, unixTimeMs: values[timeIndex] };
  });
}

/** Compares the position that the app selects, the engine's or the chipset's, with the chipset's. */
export function evaluateSourceSelection(
  { roverPath, reference }: PhoneSet,
  results: readonly SolutionResult[],
): Figure[] {
  const chipsetFixes = readGnssText(roverPath, parseChipsetFixes);
  const selector = new PositionSourceSelector();
  const epochs: { usesEngine: boolean; errorM: number; chipsetErrorM: number }[] = [];
  results.forEach(({ solution }, epochIndex) => {
    if (solution === null || !reference.isScored(solution.time, epochIndex)) {
      return;
    }
    const unixTimeMs = convertGpsTimeToUnixMs(solution.time);
    const fix = chipsetFixes.find(
      (candidate) => Math.abs(candidate.unixTimeMs - unixTimeMs) <= TIME_TOLERANCE_MS,
    );
    if (fix === undefined) {
      return;
    }
    // As in the app: the selector sees no fix while the engine is in use, and a better fix ends that.
    const source = selector.selectSource(
      solution,
      epochs.at(-1)?.usesEngine ? null : fix,
      unixTimeMs,
    );
    const usesEngine = source === 'engine' && solution.accuracyM < fix.accuracyM;
    epochs.push({
      usesEngine,
      errorM: reference.computeErrorM(usesEngine ? solution.position : fix, solution.time),
      chipsetErrorM: reference.computeErrorM(fix, solution.time),
    });
  });
  if (epochs.length === 0) {
    return [];
  }
  return [
    {
      label: 'mean error of the selected source',
      value: computeMean(epochs.map(({ errorM }) => errorM)),
      unit: 'm',
    },
    {
      label: 'mean error of the chipset',
      value: computeMean(epochs.map(({ chipsetErrorM }) => chipsetErrorM)),
      unit: 'm',
      isPeer: true,
    },
    {
      label: 'source switches',
      value: epochs.filter(
        ({ usesEngine }, index) => usesEngine !== (epochs[index - 1]?.usesEngine ?? false),
      ).length,
    },
  ];
}
