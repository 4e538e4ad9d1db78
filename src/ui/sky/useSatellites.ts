import type { Satellite } from '../../core/astronomy/satellites/Satellite';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';

/** Includes satellites with expired elements. Null while the stored file loads. */
export function useSatellites(): readonly Satellite[] | null {
  return useObservable(useRuntime().satelliteCatalog.satellites);
}
