import path from 'node:path';

import type { Figure } from '../../report/figures';
import type { CsvRow } from '../readCsv';
import {
  evaluateConjunctions,
  evaluateLunarEclipses,
  evaluateSolarEclipses,
} from '../sky/evaluateEvents';
import {
  evaluateDirections,
  evaluateMoonIllumination,
  evaluateMoonQuarters,
  evaluatePublishedRiseAndSet,
  evaluateRiseAndSet,
} from '../sky/evaluatePositions';
import { evaluateLookAngles, evaluatePasses, evaluatePropagation } from '../sky/evaluateSatellites';
import { evaluateTable, readSites } from '../sky/referenceTables';
import type { SuiteContext } from '../SuiteContext';

export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  const getSite = readSites(dataDirectory);
  const satelliteDirectory = path.join(dataDirectory, 'satellites');
  const evaluators: Record<string, (rows: CsvRow[]) => Figure[]> = {
    'astronomy/altitude_azimuth.csv': (rows) => evaluateDirections(rows, getSite),
    'astronomy/rise_set.csv': (rows) => evaluateRiseAndSet(rows, getSite),
    'astronomy/rise_set_usno.csv': evaluatePublishedRiseAndSet,
    'astronomy/moon_phases_de421.csv': (rows) => evaluateMoonQuarters(rows, 'DE421'),
    'astronomy/moon_phases_usno.csv': (rows) => evaluateMoonQuarters(rows, 'USNO'),
    'astronomy/moon_illumination_2027.csv': evaluateMoonIllumination,
    'astronomy/planet_conjunctions.csv': evaluateConjunctions,
    'astronomy/solar_eclipses_nasa.csv': evaluateSolarEclipses,
    'astronomy/lunar_eclipses_nasa.csv': evaluateLunarEclipses,
    'satellites/look_angles.csv': (rows) => evaluateLookAngles(rows, satelliteDirectory, getSite),
    'satellites/iss_passes.csv': (rows) => evaluatePasses(rows, satelliteDirectory, getSite),
  };
  return [
    ...Object.entries(evaluators).flatMap(([name, evaluateRows]) =>
      evaluateTable(path.join(dataDirectory, name), evaluateRows),
    ),
    ...evaluatePropagation(satelliteDirectory),
  ];
}
