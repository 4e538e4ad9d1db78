import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { WatchSync } from './model/WatchSync';

export const WatchSyncContext = createContext<WatchSync | null>(null);

export function useWatchSync(): WatchSync {
  return useRequiredContext(WatchSyncContext);
}
