import type { SatelliteSystem } from '../model/SatelliteId';

/** How the single-point filter treats the signals of one band of one satellite system. */
export interface SignalBand {
  /** The RINEX band digit. */
  readonly band: string;
  /** Bands with the same index have the same delay in the receiver. */
  readonly biasIndex: number;
  /** Pseudorange noise and multipath relative to GPS L1 C/A. A faster code is more precise. */
  readonly noiseFactor: number;
  /** The error of the broadcast orbit, clock and group delay. */
  readonly broadcastErrorM: number;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.
const NARROWBAND_ERRORS = { noiseFactor: 1, broadcastErrorM: 1 };
const WIDEBAND_ERRORS = { noiseFactor: 0.5, broadcastErrorM: 1 };
/** The legacy navigation messages omit the group delay of the newer signals. */
const UNKNOWN_GROUP_DELAY_ERROR_M = 3;
/** The 5 m error of GLONASS includes the receiver's delay, which differs between channels. */
const GLONASS_ERROR_M = 5;

const GPS_BANDS: readonly SignalBand[] = [
  { band: '1', biasIndex: 0, ...NARROWBAND_ERRORS },
  { band: '2', biasIndex: 1, ...NARROWBAND_ERRORS },
  { band: '5', biasIndex: 2, ...WIDEBAND_ERRORS },
];

/** The supported bands, in order of preference. */
export const SIGNAL_BANDS: Readonly<Record<SatelliteSystem, readonly SignalBand[]>> = {
  gps: GPS_BANDS,
  qzss: GPS_BANDS,
  galileo: [
    { band: '1', biasIndex: 3, ...NARROWBAND_ERRORS },
    { band: '5', biasIndex: 4, ...WIDEBAND_ERRORS },
    { band: '7', biasIndex: 5, ...WIDEBAND_ERRORS },
  ],
  beidou: [
    { band: '2', biasIndex: 6, ...NARROWBAND_ERRORS },
    { band: '6', biasIndex: 7, ...WIDEBAND_ERRORS },
    { band: '7', biasIndex: 8, ...NARROWBAND_ERRORS, broadcastErrorM: UNKNOWN_GROUP_DELAY_ERROR_M },
    { band: '5', biasIndex: 9, ...WIDEBAND_ERRORS, broadcastErrorM: UNKNOWN_GROUP_DELAY_ERROR_M },
    { band: '1', biasIndex: 10, ...NARROWBAND_ERRORS },
  ],
  glonass: [{ band: '1', biasIndex: 11, noiseFactor: 1.5, broadcastErrorM: GLONASS_ERROR_M }],
};

export const SIGNAL_BIAS_COUNT = 12;
