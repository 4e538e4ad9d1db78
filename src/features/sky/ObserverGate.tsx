import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { MS_PER_MINUTE } from '../../core/units/time';
import { useUnixTimeMs } from '../../ui/hooks/clockHooks';
import type { Observer } from '../observer/model/Observer';
import { NoObserverView } from '../observer/NoObserverView';
import { PlaceChooser } from '../observer/PlaceChooser';
import { useObserver } from '../observer/useObserver';

/** The place and the current time for which a view shows the sky. */
export interface SkyViewProps {
  readonly observer: Observer;
  readonly nowMs: number;
}

interface ObserverGateProps {
  /** Called again once a minute. */
  readonly children: (view: SkyViewProps) => ReactNode;
}

/** Renders `children` once a place is known, and until then the way to get one. */
export function ObserverGate({ children }: ObserverGateProps): ReactElement {
  const observer = useObserver();
  const nowMs = useUnixTimeMs(MS_PER_MINUTE);
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  return (
    <>
      {observer === null ? (
        <NoObserverView hasListSkeleton onChoosePlace={() => setIsChoosingPlace(true)} />
      ) : (
        // The key discards the results for one place when the user chooses another.
        <Fragment key={observer.source === 'chosen' ? `${observer.lat} ${observer.lon}` : 'device'}>
          {children({ observer, nowMs })}
        </Fragment>
      )}
      {isChoosingPlace && (
        <PlaceChooser purpose="position" onDismiss={() => setIsChoosingPlace(false)} />
      )}
    </>
  );
}
