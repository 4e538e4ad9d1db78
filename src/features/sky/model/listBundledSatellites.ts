// Metro does not inline a default import, so the JSON loads with this module and not at app start.
import bundledRecords from '../../../../assets/sky/satellites.json';
import { sortSatellites } from '../../../core/astronomy/satellites/mergeSatellites';
import { createSatellite, type Satellite } from '../../../core/astronomy/satellites/Satellite';

export function listBundledSatellites(): Satellite[] {
  return sortSatellites(bundledRecords.map(createSatellite));
}
