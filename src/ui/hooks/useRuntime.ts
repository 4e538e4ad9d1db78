import { createContext, useContext } from 'react';

import type { Runtime } from '../../runtime/Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}
