import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { SatelliteCatalog } from './model/SatelliteCatalog';

export const SatelliteCatalogContext = createContext<SatelliteCatalog | null>(null);

export function useSatelliteCatalog(): SatelliteCatalog {
  return useRequiredContext(SatelliteCatalogContext);
}
