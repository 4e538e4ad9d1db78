import type { Vector3 } from '../../math/vector3';
import type { GpsTime } from '../model/GpsTime';
import type { SatelliteId } from '../model/SatelliteId';

// An ephemeris is the orbit and clock model that a satellite broadcasts about itself. All types here
// are plain JSON. Times are in GPS time for every system, and angles are in radians. Comments
// give the symbols of the interface specifications.

interface EphemerisBase {
  readonly satelliteId: SatelliteId;
  /** toe; GLONASS: tb. */
  readonly referenceTime: GpsTime;
  /** The health field as RINEX 3 stores it for this satellite system. 0 is healthy. */
  readonly health: number;
  /** af0; GLONASS: -τn. */
  readonly clockBiasS: number;
  /** af1; GLONASS: +γn. */
  readonly clockDriftSPerS: number;
}

/** GPS, Galileo, BeiDou and QZSS. IS-GPS-200, tables 20-I and 20-III. */
export interface KeplerianEphemeris extends EphemerisBase {
  readonly kind: 'keplerian';
  /** IODE; Galileo: IODnav; BeiDou: AODE. */
  readonly issueOfData: number;
  /** IODC; Galileo: IODnav; BeiDou: AODC. */
  readonly clockIssueOfData: number;
  /** URA; Galileo: SISA, negative when no prediction is available. */
  readonly rangeAccuracyM: number;
  /** toc */
  readonly clockReferenceTime: GpsTime;
  /** af2 */
  readonly clockDriftRateSPerS2: number;
  /** TGD; Galileo: BGD(E1, E5a); BeiDou: TGD1. */
  readonly groupDelayS: number;
  /** Galileo I/NAV: BGD(E1, E5b); BeiDou: TGD2; otherwise 0. */
  readonly secondGroupDelayS: number;
  /** Galileo only. The clock model refers to E1 with E5b in I/NAV, and to E1 with E5a in F/NAV. */
  readonly galileoMessage?: 'inav' | 'fnav';
  /** √A, in √m. */
  readonly sqrtSemiMajorAxis: number;
  /** e */
  readonly eccentricity: number;
  /** M0 */
  readonly meanAnomalyRad: number;
  /** Δn */
  readonly meanMotionCorrectionRadPerS: number;
  /** ω */
  readonly argumentOfPerigeeRad: number;
  /** i0 */
  readonly inclinationRad: number;
  /** IDOT */
  readonly inclinationRateRadPerS: number;
  /** Ω0 */
  readonly ascendingNodeRad: number;
  /** Ω dot */
  readonly ascendingNodeRateRadPerS: number;
  /** Cuc */
  readonly latitudeCosineRad: number;
  /** Cus */
  readonly latitudeSineRad: number;
  /** Crc */
  readonly radiusCosineM: number;
  /** Crs */
  readonly radiusSineM: number;
  /** Cic */
  readonly inclinationCosineRad: number;
  /** Cis */
  readonly inclinationSineRad: number;
}

/** A state vector in the Earth-fixed PZ-90 frame. GLONASS ICD 5.1, table 4.5. */
export interface GlonassEphemeris extends EphemerisBase {
  readonly kind: 'glonass';
  /** In [-7, 6]. */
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
