import { identifySatellite } from '../../../core/gnss/android/signalIdentity';
import type { Observation } from '../../../core/gnss/model/ObservationEpoch';
import type { SatelliteId } from '../../../core/gnss/model/SatelliteId';
import type { SolutionSatellite } from '../../../core/gnss/model/Solution';
import type { NmeaSatellite } from '../../../core/gnss/nmea/NmeaDecoder';
import type { RawSatelliteStatus } from '../../../services/location/RawGnss';
import type { TrackedSatellite } from './GnssState';

/** Merges the chipset's view, the rover's signals and the solution's view into one entry a satellite. */
export function listTrackedSatellites(
  statuses: readonly RawSatelliteStatus[],
  observations: readonly Observation[],
  solutionSatellites: readonly (SolutionSatellite | NmeaSatellite)[],
): TrackedSatellite[] {
  const satellites = new Map<SatelliteId, TrackedSatellite>();

  function mergeSatellite(
    satelliteId: SatelliteId,
    cn0DbHz: number | null,
    { direction, isUsed = false }: Partial<TrackedSatellite> = {},
  ): void {
    const previous = satellites.get(satelliteId);
    satellites.set(satelliteId, {
      satelliteId,
      direction: direction ?? previous?.direction ?? null,
      cn0DbHz: Math.max(cn0DbHz ?? 0, previous?.cn0DbHz ?? 0),
      isUsed,
    });
  }

  for (const { constellationType, svid, cn0DbHz, ...direction } of statuses) {
    const satelliteId = identifySatellite(constellationType, svid);
    const hasDirection = direction.azimuthDeg !== 0 || direction.elevationDeg !== 0;
    if (satelliteId !== null && cn0DbHz > 0) {
      mergeSatellite(satelliteId, cn0DbHz, { direction: hasDirection ? direction : null });
    }
  }
  for (const { satelliteId, cn0DbHz } of observations) {
    mergeSatellite(satelliteId, cn0DbHz);
  }
  for (const { satelliteId, cn0DbHz, isUsed, azimuthDeg, elevationDeg } of solutionSatellites) {
    const direction =
      azimuthDeg === null || elevationDeg === null ? null : { azimuthDeg, elevationDeg };
    mergeSatellite(satelliteId, cn0DbHz, { direction, isUsed });
  }
  return Array.from(satellites.values()).sort((first, second) =>
    first.satelliteId < second.satelliteId ? -1 : 1,
  );
}
