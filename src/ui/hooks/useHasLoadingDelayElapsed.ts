import { useEffect, useState } from 'react';

/** Content that loads sooner appears without a loading state flashing before it. */
const LOADING_DELAY_MS = 300;

export function useHasLoadingDelayElapsed(): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasElapsed;
}
