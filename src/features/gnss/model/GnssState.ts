import type { SatelliteId } from '../../../core/gnss/model/SatelliteId';
import type { FixType, NoSolutionReason, Solution } from '../../../core/gnss/model/Solution';
import type { SurveyFix } from '../../../core/survey/SurveyFix';
import { STREAM_OFF, type StreamState } from './streams/StreamState';

interface SkyDirection {
  /** Clockwise from true north. */
  readonly azimuthDeg: number;
  readonly elevationDeg: number;
}

export interface TrackedSatellite {
  readonly satelliteId: SatelliteId;
  /** Null while neither the engine nor the chipset has its orbit. */
  readonly direction: SkyDirection | null;
  /** Of its strongest signal. */
  readonly cn0DbHz: number;
  readonly isUsed: boolean;
}

/** Null until the rover has shown the capability or has run long enough without it. */
export type Capabilities = Readonly<
  Record<'rawSignals' | 'dualFrequency' | 'carrierPhase' | 'navigationMessages', boolean | null>
>;

/** A position of the engine, or one that an external receiver computed. */
export interface RoverFix extends SurveyFix {
  readonly fixType: FixType;
}

export interface GnssState {
  /** False when the phone is the rover and has no raw measurements. */
  readonly isSupported: boolean;
  readonly capabilities: Capabilities;
  /** The better of the engine's and the receiver's current position. */
  readonly fix: RoverFix | null;
  /** Whether the external receiver has sent NMEA positions. */
  readonly hasNmea: boolean;
  /** The engine's result. */
  readonly solution: Solution | null;
  /** Applies while `solution` is null. */
  readonly noSolutionReason: NoSolutionReason;
  /** Sorted by `satelliteId`. */
  readonly satellites: readonly TrackedSatellite[];
  /** `off` while the phone is the rover. */
  readonly receiverStream: StreamState;
  readonly correctionStream: StreamState;
  readonly ephemerisStream: StreamState;
  /** The distance to the base station. */
  readonly baselineM: number | null;
}

export const INITIAL_GNSS_STATE: GnssState = {
  isSupported: true,
  capabilities: {
    rawSignals: null,
    dualFrequency: null,
    carrierPhase: null,
    navigationMessages: null,
  },
  fix: null,
  hasNmea: false,
  solution: null,
  noSolutionReason: 'too_few_satellites',
  satellites: [],
  receiverStream: STREAM_OFF,
  correctionStream: STREAM_OFF,
  ephemerisStream: STREAM_OFF,
  baselineM: null,
};

export function countSatellites(satellites: readonly TrackedSatellite[]): {
  used: string;
  total: string;
} {
  return {
    used: String(satellites.filter(({ isUsed }) => isUsed).length),
    total: String(satellites.length),
  };
}
