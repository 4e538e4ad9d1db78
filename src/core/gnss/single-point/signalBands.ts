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

const WIDEBAND_NOISE_FACTOR = 0.5;
const BROADCAST_ERROR_M = 1;
/** The legacy navigation messages omit the group delay of the newer signals. */
const UNKNOWN_GROUP_DELAY_ERROR_M = 3;
/** Includes the receiver's delay, which differs between GLONASS channels. */
const GLONASS_ERROR_M = 5;

const GPS_BANDS: readonly SignalBand[] = [
  { band: '1', biasIndex: 0, noiseFactor: 1, broadcastErrorM: BROADCAST_ERROR_M },
  { band: '2', biasIndex: 1, noiseFactor: 1, broadcastErrorM: BROADCAST_ERROR_M },
  {
    band: '5',
    biasIndex: 2,
    noiseFactor: WIDEBAND_NOISE_FACTOR,
    broadcastErrorM: BROADCAST_ERROR_M,
  },
];

/** The supported bands, in order of preference. */
export const SIGNAL_BANDS: Readonly<Record<SatelliteSystem, readonly SignalBand[]>> = {
  gps: GPS_BANDS,
  qzss: GPS_BANDS,
  galileo: [
    { band: '1', biasIndex: 3, noiseFactor: 1, broadcastErrorM: BROADCAST_ERROR_M },
    {
      band: '5',
      biasIndex: 4,
      noiseFactor: WIDEBAND_NOISE_FACTOR,
      broadcastErrorM: BROADCAST_ERROR_M,
    },
    {
      band: '7',
      biasIndex: 5,
      noiseFactor: WIDEBAND_NOISE_FACTOR,
      broadcastErrorM: BROADCAST_ERROR_M,
    },
  ],
  beidou: [
    { band: '2', biasIndex: 6, noiseFactor: 1, broadcastErrorM: BROADCAST_ERROR_M },
    {
      band: '6',
      biasIndex: 7,
      noiseFactor: WIDEBAND_NOISE_FACTOR,
      broadcastErrorM: BROADCAST_ERROR_M,
    },
    { band: '7', biasIndex: 8, noiseFactor: 1, broadcastErrorM: UNKNOWN_GROUP_DELAY_ERROR_M },
    {
      band: '5',
      biasIndex: 9,
      noiseFactor: WIDEBAND_NOISE_FACTOR,
      broadcastErrorM: UNKNOWN_GROUP_DELAY_ERROR_M,
    },
    { band: '1', biasIndex: 10, noiseFactor: 1, broadcastErrorM: BROADCAST_ERROR_M },
  ],
  glonass: [{ band: '1', biasIndex: 11, noiseFactor: 1.5, broadcastErrorM: GLONASS_ERROR_M }],
};

export const SIGNAL_BIAS_COUNT = 12;
