import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { GnssReceiver } from './model/GnssReceiver';

export const GnssReceiverContext = createContext<GnssReceiver | null>(null);

export function useGnssReceiver(): GnssReceiver {
  return useRequiredContext(GnssReceiverContext);
}
