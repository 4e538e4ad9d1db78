import type { TrackedSatellite } from '../model/GnssState';

export function countSatellites(satellites: readonly TrackedSatellite[]): {
  used: string;
  total: string;
} {
  return {
    used: String(satellites.filter(({ isUsed }) => isUsed).length),
    total: String(satellites.length),
  };
}
