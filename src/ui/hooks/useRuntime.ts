import { type Context, createContext, useContext } from 'react';

import type { Runtime } from '../../runtime/Runtime';

/** Reads a context that `App` provides: the runtime, or a feature's model. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('context has no provider; add it to src/app/RuntimeProvider.tsx');
  }
  return value;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext);
}
