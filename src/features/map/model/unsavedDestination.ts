import type { LocatedDestination } from '../../../runtime/destinations/Destination';
import type { Runtime } from '../../../runtime/Runtime';
import type { AppStore } from '../../../store/AppStore';
import { isResumable, type UnsavedDestination } from '../../../store/guidanceState';

export const UNSAVED_DESTINATION_ID = 'map-place';

/** Replaces the place that has `UNSAVED_DESTINATION_ID`. */
export function setUnsavedDestination(
  store: AppStore,
  { name, caption, icon, lat, lon, altitudeM }: Omit<UnsavedDestination, 'revision'>,
): void {
  const revision = (store.unsavedDestination.getValue()?.revision ?? 0) + 1;
  store.unsavedDestination.setValue({ name, caption, icon, lat, lon, altitudeM, revision });
}

/** Deletes the place unless guidance leads to it. */
export function releaseUnsavedDestination(store: AppStore): void {
  if (store.activeGuidance.getValue()?.destinationId !== UNSAVED_DESTINATION_ID) {
    store.unsavedDestination.setValue(null);
  }
}

/** The place outlasts its guidance, because Navigate shows the arrival. The next launch deletes it. */
export function registerUnsavedDestination({ destinations, services, store }: Runtime): void {
  destinations.registerSource(store.unsavedDestination, (place): LocatedDestination[] =>
    place === null
      ? []
      : [
          {
            ...place,
            id: UNSAVED_DESTINATION_ID,
            kind: 'landmark',
            colour: null,
            showOnCompass: false,
            showOnWatch: false,
          },
        ],
  );
  store.status.subscribe(({ state }) => {
    const guidance = store.activeGuidance.getValue();
    const isResumed =
      guidance?.destinationId === UNSAVED_DESTINATION_ID &&
      isResumable(guidance, services.clock.getUnixTimeMs());
    if (state === 'ready' && !isResumed && store.unsavedDestination.getValue() !== null) {
      store.unsavedDestination.setValue(null);
    }
  });
}
