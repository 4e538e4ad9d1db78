import type { Ephemeris, KeplerianEphemeris } from '../../../../src/core/gnss/ephemeris/Ephemeris';
import { toGpsSeconds } from '../../../../src/core/gnss/model/GpsTime';
import { getSatelliteSystem } from '../../../../src/core/gnss/model/SatelliteId';
import { MS_PER_SECOND } from '../../../../src/core/units/time';

const GPS_EPOCH_UNIX_MS = Date.UTC(1980, 0, 6);
const LABEL_COLUMN = 60;
const VALUE_WIDTH = 19;
const GALILEO_INAV_SOURCES = 517;

function formatValues(values: readonly number[]): string {
  return values.map((value) => value.toExponential(12).padStart(VALUE_WIDTH)).join('');
}

function formatRecord(orbit: KeplerianEphemeris): string {
  const { week, timeOfWeekS } = orbit.referenceTime;
  const isGalileo = getSatelliteSystem(orbit.satelliteId) === 'galileo';
  const date = new Date(GPS_EPOCH_UNIX_MS + toGpsSeconds(orbit.clockReferenceTime) * MS_PER_SECOND);
  const epoch = date.toISOString().slice(0, 19).replace(/\D/g, ' ');
  const clockValues = [orbit.clockBiasS, orbit.clockDriftSPerS, orbit.clockDriftRateSPerS2];
  const rows = [
    [orbit.issueOfData, orbit.radiusSineM, orbit.meanMotionCorrectionRadPerS, orbit.meanAnomalyRad],
    [orbit.latitudeCosineRad, orbit.eccentricity, orbit.latitudeSineRad, orbit.sqrtSemiMajorAxis],
    [timeOfWeekS, orbit.inclinationCosineRad, orbit.ascendingNodeRad, orbit.inclinationSineRad],
    [
      orbit.inclinationRad,
      orbit.radiusCosineM,
      orbit.argumentOfPerigeeRad,
      orbit.ascendingNodeRateRadPerS,
    ],
    [orbit.inclinationRateRadPerS, isGalileo ? GALILEO_INAV_SOURCES : 0, week, 0],
    [
      orbit.rangeAccuracyM,
      orbit.health,
      orbit.groupDelayS,
      isGalileo ? orbit.secondGroupDelayS : orbit.clockIssueOfData,
    ],
    [timeOfWeekS],
  ];
  return [
    `${orbit.satelliteId} ${epoch}${formatValues(clockValues)}`,
    ...rows.map((values) => `    ${formatValues(values)}`),
  ].join('\n');
}

/** A RINEX 3 navigation file with the GPS and Galileo records of `ephemerides`. */
export function formatRinexNavigation(ephemerides: readonly Ephemeris[]): string {
  const records = ephemerides
    .filter((ephemeris) => ephemeris.kind === 'keplerian')
    .filter(({ satelliteId }) => ['gps', 'galileo'].includes(getSatelliteSystem(satelliteId)))
    .map(formatRecord);
  return [
    `${'     3.05           N: GNSS NAV DATA    M: MIXED'.padEnd(LABEL_COLUMN)}RINEX VERSION / TYPE`,
    `${''.padEnd(LABEL_COLUMN)}END OF HEADER`,
    ...records,
    '',
  ].join('\n');
}
