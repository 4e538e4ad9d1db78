import { normalizeDegrees, toDegrees } from '../../math/angles';
import type { SatelliteId } from '../model/SatelliteId';
import type { SolutionSatellite } from '../model/Solution';
import type { SignalResidual } from './signalResiduals';

/** Returns one element for each satellite of `signals`. */
export function listSolutionSatellites(
  signals: readonly SignalResidual[],
  usedSignals: readonly SignalResidual[],
): SolutionSatellite[] {
  const usedIds = new Set(usedSignals.map(({ observation }) => observation.satelliteId));
  const satellites = new Map<SatelliteId, SolutionSatellite>();
  for (const { observation, geometry } of signals) {
    const { satelliteId, cn0DbHz } = observation;
    const isStrongestSignal = (cn0DbHz ?? 0) >= (satellites.get(satelliteId)?.cn0DbHz ?? 0);
    if (isStrongestSignal) {
      satellites.set(satelliteId, {
        satelliteId,
        azimuthDeg: normalizeDegrees(toDegrees(geometry.azimuthRad)),
        elevationDeg: toDegrees(geometry.elevationRad),
        cn0DbHz,
        isUsed: usedIds.has(satelliteId),
      });
    }
  }
  return Array.from(satellites.values());
}
