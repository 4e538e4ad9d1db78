import { useCallback, useEffect, useState } from 'react';

import type { ArAvailability } from '../../services/media/AugmentedReality';
import { useRuntime } from '../hooks/useRuntime';

export interface ArAvailabilityCheck {
  /** Null until the check has finished. */
  readonly availability: ArAvailability | null;
  readonly repeatCheck: () => void;
}

/** Checks on mount, and whenever the app returns to the foreground, as after an installation. */
export function useArAvailability(): ArAvailabilityCheck {
  const { services, isForeground } = useRuntime();
  const [availability, setAvailability] = useState<ArAvailability | null>(null);

  const runCheck = useCallback(() => {
    services.augmentedReality
      .checkAvailability()
      .then(setAvailability, () => setAvailability('unknown'));
  }, [services]);

  useEffect(() => {
    runCheck();
    return isForeground.subscribe((isVisible) => isVisible && runCheck());
  }, [isForeground, runCheck]);

  return {
    availability,
    repeatCheck: () => {
      setAvailability(null);
      runCheck();
    },
  };
}
