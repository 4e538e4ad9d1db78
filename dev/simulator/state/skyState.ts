import type { DownloadFailure } from '../../../src/services/network/SatelliteDownloader';

export interface SkyState {
  /** How a satellite download ends while the phone is online. */
  readonly satelliteDownloadOutcome: 'success' | 'truncated' | DownloadFailure;
  /** The age of the simulated elements at the start of the current UTC day. */
  readonly satelliteElementAgeDays: number;
}

export const DEFAULT_SKY_STATE: SkyState = {
  satelliteDownloadOutcome: 'success',
  satelliteElementAgeDays: 0,
};
