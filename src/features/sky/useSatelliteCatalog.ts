import { createContext } from 'react';

import type { Satellite } from '../../core/astronomy/satellites/Satellite';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { SatelliteCatalog } from './model/SatelliteCatalog';

export const SatelliteCatalogContext = createContext<SatelliteCatalog | null>(null);

export function useSatelliteCatalog(): SatelliteCatalog {
  return useRequiredContext(SatelliteCatalogContext);
}

/** Includes satellites with expired elements. Null while the stored file loads. */
export function useSatellites(): readonly Satellite[] | null {
  return useObservable(useSatelliteCatalog().satellites);
}
