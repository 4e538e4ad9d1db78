import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { BearingLock } from './model/BearingLock';

export const BearingLockContext = createContext<BearingLock | null>(null);

export function useBearingLock(): BearingLock {
  return useRequiredContext(BearingLockContext);
}
