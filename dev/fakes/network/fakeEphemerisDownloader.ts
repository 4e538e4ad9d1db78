import { gzipSync, strToU8 } from 'fflate';

import { convertUnixMsToGpsTime } from '../../../src/core/gnss/model/GpsTime';
import { MS_PER_DAY } from '../../../src/core/units/time';
import type { EphemerisDownloader } from '../../../src/services/network/EphemerisDownloader';
import { formatRinexNavigation } from '../../simulator/gnss/encoding/formatRinexNavigation';
import { listSyntheticEphemerides } from '../../simulator/gnss/listSyntheticEphemerides';
import type { Simulator } from '../../simulator/Simulator';

/** Serves the orbits of the simulator's synthetic satellites. */
export function createFakeEphemerisDownloader(simulator: Simulator): EphemerisDownloader {
  return {
    async downloadNavigationFile(unixTimeMs) {
      const outcome = simulator.getNetworkState().isOnline
        ? simulator.getState().ephemerisDownloadOutcome
        : 'unreachable';
      simulator.recordEvent('ephemerisRequest', new Date(unixTimeMs).toISOString().slice(0, 10));
      if (outcome === 'unreachable' || outcome === 'http_error') {
        return { status: outcome };
      }
      const time = convertUnixMsToGpsTime(unixTimeMs - (outcome === 'outdated' ? MS_PER_DAY : 0));
      const bytes = gzipSync(strToU8(formatRinexNavigation(listSyntheticEphemerides(time))));
      return {
        status: 'downloaded',
        gzipBytes: outcome === 'truncated' ? bytes.subarray(0, bytes.length / 2) : bytes,
      };
    },
  };
}
