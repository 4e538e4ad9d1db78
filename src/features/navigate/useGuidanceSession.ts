import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { GuidanceSession } from './model/GuidanceSession';

export const GuidanceSessionContext = createContext<GuidanceSession | null>(null);

export function useGuidanceSession(): GuidanceSession {
  return useRequiredContext(GuidanceSessionContext);
}
