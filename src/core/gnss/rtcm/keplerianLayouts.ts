import type { KeplerianEphemeris } from '../ephemeris/Ephemeris';
import { BEIDOU_TIME_OFFSET_S, BEIDOU_WEEK_OFFSET, GALILEO_WEEK_OFFSET } from '../model/GpsTime';
import type { SatelliteSystem } from '../model/SatelliteId';

type NumericProperty = {
  [Key in keyof KeplerianEphemeris]-?: KeplerianEphemeris[Key] extends number ? Key : never;
}[keyof KeplerianEphemeris];

export type FieldName =
  | Exclude<NumericProperty, 'rangeAccuracyM'>
  | 'satelliteNumber'
  | 'week'
  | 'orbitTimeOfWeekS'
  | 'clockTimeOfWeekS'
  | 'accuracyIndex'
  | 'e5Health'
  | 'unused';

type Field = readonly [name: FieldName, type: 'int' | 'uint', bitCount: number, scale?: number];

export interface KeplerianLayout {
  readonly system: SatelliteSystem;
  readonly galileoMessage?: KeplerianEphemeris['galileoMessage'];
  /** The GPS week of week 0, the rollover period of `week`, and GPS time minus this time scale. */
  readonly timeScale: { weekOffset: number; weekModulus: number; offsetS: number };
  readonly fields: readonly Field[];
}

// Angles are transmitted in semicircles.
const ANGLE_SCALE_RAD = 2 ** -31 * Math.PI;
const RATE_SCALE_RAD_PER_S = 2 ** -43 * Math.PI;

const GPS_TIME_SCALE = { weekOffset: 0, weekModulus: 1024, offsetS: 0 };
const GALILEO_TIME_SCALE = { weekOffset: GALILEO_WEEK_OFFSET, weekModulus: 4096, offsetS: 0 };

/** The orbit has the same order in every message. BeiDou has longer harmonic corrections. */
function listOrbitFields(
  timeField: Field,
  { bitCount, scaleM, scaleRad } = { bitCount: 16, scaleM: 2 ** -5, scaleRad: 2 ** -29 },
): Field[] {
  return [
    ['radiusSineM', 'int', bitCount, scaleM],
    ['meanMotionCorrectionRadPerS', 'int', 16, RATE_SCALE_RAD_PER_S],
    ['meanAnomalyRad', 'int', 32, ANGLE_SCALE_RAD],
    ['latitudeCosineRad', 'int', bitCount, scaleRad],
    ['eccentricity', 'uint', 32, 2 ** -33],
    ['latitudeSineRad', 'int', bitCount, scaleRad],
    ['sqrtSemiMajorAxis', 'uint', 32, 2 ** -19],
    timeField,
    ['inclinationCosineRad', 'int', bitCount, scaleRad],
    ['ascendingNodeRad', 'int', 32, ANGLE_SCALE_RAD],
    ['inclinationSineRad', 'int', bitCount, scaleRad],
    ['inclinationRad', 'int', 32, ANGLE_SCALE_RAD],
    ['radiusCosineM', 'int', bitCount, scaleM],
    ['argumentOfPerigeeRad', 'int', 32, ANGLE_SCALE_RAD],
    ['ascendingNodeRateRadPerS', 'int', 24, RATE_SCALE_RAD_PER_S],
  ];
}

const INCLINATION_RATE_FIELD: Field = ['inclinationRateRadPerS', 'int', 14, RATE_SCALE_RAD_PER_S];
const GPS_ORBIT_FIELDS = listOrbitFields(['orbitTimeOfWeekS', 'uint', 16, 16]);

const GPS_CLOCK_FIELDS: readonly Field[] = [
  ['clockTimeOfWeekS', 'uint', 16, 16],
  ['clockDriftRateSPerS2', 'int', 8, 2 ** -55],
  ['clockDriftSPerS', 'int', 16, 2 ** -43],
  ['clockBiasS', 'int', 22, 2 ** -31],
];

const GALILEO_FIELDS: readonly Field[] = [
  ['satelliteNumber', 'uint', 6],
  ['week', 'uint', 12],
  ['issueOfData', 'uint', 10],
  ['accuracyIndex', 'uint', 8],
  INCLINATION_RATE_FIELD,
  ['clockTimeOfWeekS', 'uint', 14, 60],
  ['clockDriftRateSPerS2', 'int', 6, 2 ** -59],
  ['clockDriftSPerS', 'int', 21, 2 ** -46],
  ['clockBiasS', 'int', 31, 2 ** -34],
  ...listOrbitFields(['orbitTimeOfWeekS', 'uint', 14, 60]),
  ['groupDelayS', 'int', 10, 2 ** -32],
];

/** By message type. The scale of `e5Health` shifts it to its bits in the RINEX health value. */
export const KEPLERIAN_LAYOUTS: Readonly<Record<number, KeplerianLayout>> = {
  1019: {
    system: 'gps',
    timeScale: GPS_TIME_SCALE,
    fields: [
      ['satelliteNumber', 'uint', 6],
      ['week', 'uint', 10],
      ['accuracyIndex', 'uint', 4],
      ['unused', 'uint', 2],
      INCLINATION_RATE_FIELD,
      ['issueOfData', 'uint', 8],
      ...GPS_CLOCK_FIELDS,
      ['clockIssueOfData', 'uint', 10],
      ...GPS_ORBIT_FIELDS,
      ['groupDelayS', 'int', 8, 2 ** -31],
      ['health', 'uint', 6],
      ['unused', 'uint', 2],
    ],
  },
  1042: {
    system: 'beidou',
    timeScale: { weekOffset: BEIDOU_WEEK_OFFSET, weekModulus: 8192, offsetS: BEIDOU_TIME_OFFSET_S },
    fields: [
      ['satelliteNumber', 'uint', 6],
      ['week', 'uint', 13],
      ['accuracyIndex', 'uint', 4],
      INCLINATION_RATE_FIELD,
      ['issueOfData', 'uint', 5],
      ['clockTimeOfWeekS', 'uint', 17, 8],
      ['clockDriftRateSPerS2', 'int', 11, 2 ** -66],
      ['clockDriftSPerS', 'int', 22, 2 ** -50],
      ['clockBiasS', 'int', 24, 2 ** -33],
      ['clockIssueOfData', 'uint', 5],
      ...listOrbitFields(['orbitTimeOfWeekS', 'uint', 17, 8], {
        bitCount: 18,
        scaleM: 2 ** -6,
        scaleRad: 2 ** -31,
      }),
      ['groupDelayS', 'int', 10, 1e-10],
      ['secondGroupDelayS', 'int', 10, 1e-10],
      ['health', 'uint', 1],
    ],
  },
  1044: {
    system: 'qzss',
    timeScale: GPS_TIME_SCALE,
    fields: [
      ['satelliteNumber', 'uint', 4],
      ...GPS_CLOCK_FIELDS,
      ['issueOfData', 'uint', 8],
      ...GPS_ORBIT_FIELDS,
      INCLINATION_RATE_FIELD,
      ['unused', 'uint', 2],
      ['week', 'uint', 10],
      ['accuracyIndex', 'uint', 4],
      ['health', 'uint', 6],
      ['groupDelayS', 'int', 8, 2 ** -31],
      ['clockIssueOfData', 'uint', 10],
      ['unused', 'uint', 1],
    ],
  },
  1045: {
    system: 'galileo',
    galileoMessage: 'fnav',
    timeScale: GALILEO_TIME_SCALE,
    fields: [...GALILEO_FIELDS, ['e5Health', 'uint', 3, 2 ** 3], ['unused', 'uint', 7]],
  },
  1046: {
    system: 'galileo',
    galileoMessage: 'inav',
    timeScale: GALILEO_TIME_SCALE,
    fields: [
      ...GALILEO_FIELDS,
      ['secondGroupDelayS', 'int', 10, 2 ** -32],
      ['e5Health', 'uint', 3, 2 ** 6],
      ['health', 'uint', 3],
      ['unused', 'uint', 2],
    ],
  },
};
