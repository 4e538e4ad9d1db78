import { waitFor } from 'xstate';

import { formatTargetDestinationId } from '../../../runtime/destinations/Destination';
import type { AppStore } from '../../../store/AppStore';
import { selectParkingTrack } from '../../../store/tracks';
import { selectPhase, type TrackRecorder } from '../../track/model/TrackRecorder';

/** Navigate guides to a `destination`, and the Track tab along a `trail`. */
type CarGuidance =
  { readonly kind: 'destination'; readonly destinationId: string } | { readonly kind: 'trail' };

interface ParkedCar {
  readonly parkedAt: string;
  readonly guidance: CarGuidance;
}

/** Every record of a parked car: the targets with the car icon, and the walk from a car. */
function listParkedCars(store: AppStore): ParkedCar[] {
  const cars = store.targets
    .getValue()
    .filter(({ icon }) => icon === 'car')
    .map(({ id, createdAt }): ParkedCar => ({
      parkedAt: createdAt,
      guidance: { kind: 'destination', destinationId: formatTargetDestinationId(id) },
    }));
  const parkingTrack = selectParkingTrack(store.tracks.getValue());
  return parkingTrack === undefined
    ? cars
    : [...cars, { parkedAt: parkingTrack.startedAt, guidance: { kind: 'trail' } }];
}

/** Starts what leads to the most recently parked car, and tells where it shows. Null without a car. */
export async function startCarGuidance(
  store: AppStore,
  track: TrackRecorder,
): Promise<CarGuidance | null> {
  const car = listParkedCars(store)
    .sort((first, second) => Date.parse(first.parkedAt) - Date.parse(second.parkedAt))
    .at(-1);
  if (car?.guidance.kind === 'trail') {
    // At a cold start, an unfinished track is still loading and ignores commands.
    await waitFor(track.getActor(), (snapshot) => selectPhase(snapshot) !== 'opening');
    track.returnToCar();
  }
  return car?.guidance ?? null;
}
