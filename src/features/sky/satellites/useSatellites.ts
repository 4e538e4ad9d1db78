import type { Satellite } from '../../../core/astronomy/satellites/Satellite';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useSatelliteCatalog } from '../useSatelliteCatalog';

/** Includes satellites with expired elements. Null while the stored file loads. */
export function useSatellites(): readonly Satellite[] | null {
  return useObservable(useSatelliteCatalog().satellites);
}
