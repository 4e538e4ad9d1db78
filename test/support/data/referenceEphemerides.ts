import type {
  GlonassEphemeris,
  KeplerianEphemeris,
} from '../../../src/core/gnss/ephemeris/Ephemeris';

/**
 * The benchmark of Thompson, Lewis, Brown and Scott (2019), Computing GPS satellite velocity and
 * acceleration from the broadcast navigation message. Its clock terms are set to 0.
 */
export const GPS_EPHEMERIS: KeplerianEphemeris = {
  kind: 'keplerian',
  satelliteId: 'G11',
  referenceTime: { week: 1983, timeOfWeekS: 0 },
  clockReferenceTime: { week: 1983, timeOfWeekS: 0 },
  health: 0,
  issueOfData: 1,
  clockIssueOfData: 1,
  rangeAccuracyM: 2,
  clockBiasS: 0,
  clockDriftSPerS: 0,
  clockDriftRateSPerS2: 0,
  groupDelayS: 0,
  secondGroupDelayS: 0,
  sqrtSemiMajorAxis: 5153.7548027,
  eccentricity: 0.0167867515702,
  meanAnomalyRad: -2.86954703389,
  meanMotionCorrectionRadPerS: 0.58384574809e-8,
  argumentOfPerigeeRad: 1.73129682312,
  inclinationRad: 0.90378272723,
  inclinationRateRadPerS: 0.789318592573e-10,
  ascendingNodeRad: -0.657960408566,
  ascendingNodeRateRadPerS: -0.868929051526e-8,
  latitudeCosineRad: -0.379979610443e-6,
  latitudeSineRad: 0.27734786272e-5,
  radiusCosineM: 293.21875,
  radiusSineM: -9.65625,
  inclinationCosineRad: 0.199303030968e-6,
  inclinationSineRad: 0.173225998878e-6,
};

/** The example of the GLONASS CDMA ICD, general description, appendix J. */
export const GLONASS_EPHEMERIS: GlonassEphemeris = {
  kind: 'glonass',
  satelliteId: 'R01',
  referenceTime: { week: 1704, timeOfWeekS: 432_916 },
  health: 0,
  frequencyChannel: 1,
  clockBiasS: 0,
  clockDriftSPerS: 0,
  positionM: { x: 7_003_008.789, y: -12_206_626.953, z: 21_280_765.625 },
  velocityMps: { x: 783.5417, y: 2804.253, z: 1352.515 },
  lunisolarAccelerationMps2: { x: 0, y: 1.7e-6, z: -5.41e-6 },
};
