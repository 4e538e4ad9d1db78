import bundledRecords from '../../../assets/sky/satellites.json';
import { MS_PER_DAY } from '../../../src/core/units/time';
import type { SatelliteDownloader } from '../../../src/services/network/SatelliteDownloader';
import type { Simulator } from '../../simulator/Simulator';

/** Serves the bundled orbits with a current epoch: plausible passes that are not the real ones. */
export function createFakeSatelliteDownloader(simulator: Simulator): SatelliteDownloader {
  return {
    async downloadElements() {
      const { satelliteDownloadOutcome, satelliteElementAgeDays } = simulator.getState();
      const outcome = simulator.getNetworkState().isOnline
        ? satelliteDownloadOutcome
        : 'unreachable';
      simulator.recordEvent('satelliteRequest', outcome);
      if (outcome !== 'success' && outcome !== 'truncated') {
        return { status: outcome };
      }
      const epochDay = Math.floor(simulator.getUnixTimeMs() / MS_PER_DAY) - satelliteElementAgeDays;
      const EPOCH = new Date(epochDay * MS_PER_DAY).toISOString();
      const text = JSON.stringify(bundledRecords.map((record) => ({ ...record, EPOCH })));
      return {
        status: 'downloaded',
        text: outcome === 'truncated' ? text.slice(0, text.length / 2) : text,
      };
    },
  };
}
