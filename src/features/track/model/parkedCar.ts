import { computeFloorChange } from '../../../core/dead-reckoning/Altimeter';
import { createObservable } from '../../../core/state/Observable';
import type { Parking } from '../../../core/track/parking';
import type { Localization } from '../../../i18n/Localization';
import type { Destination, DestinationAppearance } from '../../../runtime/destinations/Destination';
import type { Runtime } from '../../../runtime/Runtime';
import { selectParkingTrack, type TrackMetadata } from '../../../store/tracks';
import { describeFloorChange } from './describeFloorChange';

/** The same as that of a first car that was marked outdoors. */
export const CAR_APPEARANCE: DestinationAppearance = { name: '', icon: 'car', colour: 'blue' };

/** The fields of a parking track that its destination shows. */
interface ParkedCar extends Pick<TrackMetadata, 'name' | 'startedAt'>, Pick<Parking, 'entrance'> {
  /** Floors above the entrance. Null if unknown. */
  readonly floorCount: number | null;
  /** The user is still on the way out. */
  readonly isRecording: boolean;
}

/** Null unless `metadata` is a parking track or a copy of one. */
export function getCarName({ copiedPart, name, parking }: TrackMetadata): string | null {
  return parking ? (copiedPart?.name ?? name) : null;
}

function selectParkedCar(tracks: readonly TrackMetadata[]): ParkedCar | null {
  const track = selectParkingTrack(tracks);
  if (!track?.parking || track.parking.isReached) {
    return null;
  }
  const { name, startedAt, state, estimatorState } = track;
  const { entrance, heightM } = track.parking;
  return {
    name,
    startedAt,
    entrance,
    floorCount: heightM === null ? null : computeFloorChange(heightM, estimatorState.floorHeightM),
    isRecording: state === 'recording' && entrance === null,
  };
}

function describeCar(car: ParkedCar, localization: Localization): string {
  const { t, formatter } = localization;
  if (car.isRecording) {
    return t('track.car.recording');
  }
  const parkedTimeMs = Date.parse(car.startedAt);
  return car.floorCount
    ? describeFloorChange(car.floorCount, localization).spokenText
    : t('track.car.parkedAt', {
        date: formatter.formatDateTime(parkedTimeMs, { day: 'numeric', month: 'short' }),
        time: formatter.formatTime(parkedTimeMs),
      });
}

/** Its coordinates are those of the entrance, because no straight line leads to the car itself. */
function createCarDestination(car: ParkedCar, localization: Localization): Destination {
  return {
    ...CAR_APPEARANCE,
    ...(car.entrance && {
      ...car.entrance,
      hereLabel: localization.t('track.destination.entrance'),
    }),
    id: 'car',
    kind: 'car',
    name: car.name,
    caption: describeCar(car, localization),
    showOnCompass: true,
    // The watch would confirm an arrival at the entrance. It gets the trail once guidance starts.
    showOnWatch: false,
  };
}

/** A car that was parked without a signal is a destination until the user reaches it. */
export function registerCarDestination({ destinations, store }: Runtime): void {
  // As a source, `store.tracks` would rebuild all destinations with each save of a recording.
  const parkedCar = createObservable(selectParkedCar(store.tracks.getValue()));
  store.tracks.subscribe((tracks) => {
    const car = selectParkedCar(tracks);
    if (JSON.stringify(car) !== JSON.stringify(parkedCar.getValue())) {
      parkedCar.setValue(car);
    }
  });
  destinations.registerSource(parkedCar, (car, localization) =>
    car === null ? [] : [createCarDestination(car, localization)],
  );
}
