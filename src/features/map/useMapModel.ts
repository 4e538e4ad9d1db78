import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { MapModel } from './model/MapModel';

export const MapModelContext = createContext<MapModel | null>(null);

export function useMapModel(): MapModel {
  return useRequiredContext(MapModelContext);
}
