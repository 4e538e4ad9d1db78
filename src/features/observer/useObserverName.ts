import { useMemo } from 'react';

import { useLocalization } from '../../ui/hooks/useLocalization';
import { formatObserverName, type Observer } from './model/Observer';

/** The name of a chosen or last known place. It is empty for a current fix, which needs no search. */
export function useObserverName(observer: Observer): string {
  const localization = useLocalization();
  return useMemo(
    () => (observer.source === 'current' ? '' : formatObserverName(observer, localization)),
    [observer, localization],
  );
}
