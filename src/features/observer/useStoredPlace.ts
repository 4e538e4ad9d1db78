import { MS_PER_MINUTE } from '../../core/units/time';
import type { PlaceEvidence } from '../../store/storedPositions';
import { useUnixTimeMs } from '../../ui/hooks/clockHooks';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import type { Observer } from './model/Observer';
import { findPlaceDoubt, type PlaceDoubt } from './model/placeDoubt';

export interface StoredPlace {
  /** The time since the fix or the choice. */
  readonly ageMs: number;
  readonly doubt: PlaceDoubt | null;
  readonly isConfirmed: boolean;
  /** The user says that they are still there. */
  readonly confirmPlace: () => void;
  /** The user relies on the place now, which postpones the doubt `absence`. */
  readonly recordUse: () => void;
}

/** The stored place behind `observer`. Null for a current fix. */
export function useStoredPlace(observer: Observer | null): StoredPlace | null {
  const { services, store } = useRuntime();
  const chosenPlace = useObservable(store.skyPlace);
  const knownPosition = useObservable(store.lastKnownPosition);
  // This hook only causes the renders: its value is outdated in the first one after a suspension.
  useUnixTimeMs(MS_PER_MINUTE);
  const nowMs = services.clock.getUnixTimeMs();
  const deviceTimeZone = services.deviceLocale.getTimeZone();
  const isChosen = observer?.source === 'chosen';
  const place = isChosen ? chosenPlace : knownPosition;
  if (observer === null || observer.source === 'current' || place === null) {
    return null;
  }

  function storeEvidence(evidence: PlaceEvidence): void {
    if (isChosen) {
      store.skyPlace.setValue(chosenPlace && { ...chosenPlace, ...evidence });
    } else {
      store.lastKnownPosition.setValue(knownPosition && { ...knownPosition, ...evidence });
    }
  }

  return {
    ageMs: Math.max(0, nowMs - place.unixTimeMs),
    doubt: findPlaceDoubt(place, nowMs, deviceTimeZone),
    isConfirmed: isChosen || place.confirmedUnixTimeMs !== undefined,
    confirmPlace: () => storeEvidence({ deviceTimeZone, confirmedUnixTimeMs: nowMs }),
    recordUse: () => storeEvidence({ usedUnixTimeMs: nowMs }),
  };
}
