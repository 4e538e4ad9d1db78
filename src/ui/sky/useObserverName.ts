import { useMemo } from 'react';

import type { Observer } from '../../runtime/sky/Observer';
import { formatObserverName } from '../../runtime/sky/skyNames';
import { useLocalization } from '../hooks/useLocalization';

/** The name of a chosen or last known place. It is empty for a current fix, which needs no search. */
export function useObserverName(observer: Observer): string {
  const localization = useLocalization();
  return useMemo(
    () => (observer.source === 'current' ? '' : formatObserverName(observer, localization)),
    [observer, localization],
  );
}
