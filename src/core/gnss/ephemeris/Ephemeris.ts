import type { Vector3 } from '../../math/vector3';
import type { GpsTime } from '../model/GpsTime';
import type { SatelliteId } from '../model/SatelliteId';

// An ephemeris is the orbit and clock model that a satellite broadcasts about itself. All types here
// are plain JSON. Times are in GPS time for every system, and angles are in radians. Comments
// give the symbols of the interface specifications.

interface EphemerisBase {
  readonly satelliteId: SatelliteId;
  /** Reference time of the orbit, toe; GLONASS: tb. */
  readonly referenceTime: GpsTime;
  /** The health field as RINEX 3 stores it for this satellite system. 0 is healthy. */
  readonly health: number;
  /** Constant term of the clock polynomial, af0; GLONASS: -τn. */
  readonly clockBiasS: number;
  /** Linear term of the clock polynomial, af1; GLONASS: +γn. */
  readonly clockDriftSPerS: number;
}

/** GPS, Galileo, BeiDou and QZSS. IS-GPS-200, tables 20-I and 20-III. */
export interface KeplerianEphemeris extends EphemerisBase {
  readonly kind: 'keplerian';
  /** Version of the orbit parameters, IODE; Galileo: IODnav; BeiDou: AODE. */
  readonly issueOfData: number;
  /** Version of the clock parameters, IODC; Galileo: IODnav; BeiDou: AODC. */
  readonly clockIssueOfData: number;
  /** User range accuracy, URA; Galileo: SISA, negative when no prediction is available. */
  readonly rangeAccuracyM: number;
  /** Reference time of the clock polynomial, toc. */
  readonly clockReferenceTime: GpsTime;
  /** Quadratic term of the clock polynomial, af2. */
  readonly clockDriftRateSPerS2: number;
  /** TGD; Galileo: BGD(E1, E5a); BeiDou: TGD1. */
  readonly groupDelayS: number;
  /** Galileo I/NAV: BGD(E1, E5b); BeiDou: TGD2; otherwise 0. */
  readonly secondGroupDelayS: number;
  /** Galileo only. The clock model refers to E1 with E5b in I/NAV, and to E1 with E5a in F/NAV. */
  readonly galileoMessage?: 'inav' | 'fnav';
  /** √A, in √m. */
  readonly sqrtSemiMajorAxis: number;
  /** Symbol: e. */
  readonly eccentricity: number;
  /** M0, at `referenceTime`. */
  readonly meanAnomalyRad: number;
  /** Δn, added to the mean motion of Kepler's third law. */
  readonly meanMotionCorrectionRadPerS: number;
  /** ω, the angle from the ascending node to the perigee. */
  readonly argumentOfPerigeeRad: number;
  /** i0, at `referenceTime`. */
  readonly inclinationRad: number;
  /** Symbol: IDOT. */
  readonly inclinationRateRadPerS: number;
  /** Ω0, the longitude of the ascending node at the start of the week. */
  readonly ascendingNodeRad: number;
  /** Ω dot, the rate of the ascending node's right ascension. */
  readonly ascendingNodeRateRadPerS: number;
  /** Cuc, the amplitude of the cosine correction to the argument of latitude. */
  readonly latitudeCosineRad: number;
  /** Cus, the amplitude of the sine correction to the argument of latitude. */
  readonly latitudeSineRad: number;
  /** Crc, the amplitude of the cosine correction to the orbit radius. */
  readonly radiusCosineM: number;
  /** Crs, the amplitude of the sine correction to the orbit radius. */
  readonly radiusSineM: number;
  /** Cic, the amplitude of the cosine correction to the inclination. */
  readonly inclinationCosineRad: number;
  /** Cis, the amplitude of the sine correction to the inclination. */
  readonly inclinationSineRad: number;
}

/** A state vector in the Earth-fixed PZ-90 frame. GLONASS ICD 5.1, table 4.5. */
export interface GlonassEphemeris extends EphemerisBase {
  readonly kind: 'glonass';
  /** The number of the satellite's frequency channel, in [-7, 6]. */
  readonly frequencyChannel: number;
  readonly positionM: Vector3;
  readonly velocityMps: Vector3;
  readonly lunisolarAccelerationMps2: Vector3;
}

export type Ephemeris = KeplerianEphemeris | GlonassEphemeris;

/** The GPS broadcast ionosphere model: four coefficients each. IS-GPS-200, table 20-X. */
export interface IonosphereParameters {
  /** αn, in seconds per semicircle to the power n. */
  readonly amplitudeCoefficients: readonly number[];
  /** βn, in seconds per semicircle to the power n. */
  readonly periodCoefficients: readonly number[];
}

/** The records whose last part arrived in one navigation message. Usually both are absent. */
export interface NavigationData {
  readonly ephemeris?: Ephemeris;
  readonly ionosphere?: IonosphereParameters;
}

/** The nominal accuracy of a GPS, QZSS or BeiDou URA index. IS-GPS-200, section 20.3.3.3.1.3. */
export function convertUraIndexToMetres(uraIndex: number): number {
  return uraIndex <= 6 ? Math.round(10 * 2 ** (1 + uraIndex / 2)) / 10 : 2 ** (uraIndex - 2);
}

const SISA_SEGMENTS = [
  { firstIndex: 100, firstValueM: 2, stepM: 0.16 },
  { firstIndex: 75, firstValueM: 1, stepM: 0.04 },
  { firstIndex: 50, firstValueM: 0.5, stepM: 0.02 },
  { firstIndex: 0, firstValueM: 0, stepM: 0.01 },
];
const MAXIMUM_SISA_INDEX = 125;

/** Returns -1 for "no accuracy prediction available". Galileo OS SIS ICD, section 5.1.12. */
export function convertSisaIndexToMetres(sisaIndex: number): number {
  const segment = SISA_SEGMENTS.find(({ firstIndex }) => sisaIndex >= firstIndex);
  return segment === undefined || sisaIndex > MAXIMUM_SISA_INDEX
    ? -1
    : segment.firstValueM + (sisaIndex - segment.firstIndex) * segment.stepM;
}
