import { type ActorRefFrom, createActor, type SnapshotFrom } from 'xstate';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { createObservable, type Observable } from '../../../core/state/Observable';
import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import { NEW_PARKING } from '../../../core/track/parking';
import type { Runtime } from '../../../runtime/Runtime';
import { clearParkingMetadata, deleteTrack, selectParkingTrack } from '../../../store/tracks';
import type { ActiveTrack } from './ActiveTrack';
import type { TrailGuidance } from './guidance/TrailGuidance';
import { trackMachine } from './trackMachine';

export type TrackPhase =
  'inactive' | 'opening' | 'interrupted' | 'paused' | 'recording' | 'returning';

export function selectPhase({ value }: SnapshotFrom<typeof trackMachine>): TrackPhase {
  if (value === 'opening') {
    return 'opening';
  }
  if (!('active' in value)) {
    return 'inactive';
  }
  const { active } = value;
  if (typeof active === 'object') {
    return active.sensing;
  }
  return active === 'opened' ? 'opening' : active;
}

/** Records one track at a time and guides the user along it. A command that does not apply is ignored. */
export class TrackRecorder {
  private readonly mutableGuidance = createObservable<TrailGuidance | null>(null);
  /** Changes five times a second while returning, also in the background. Otherwise null. */
  readonly guidance: Observable<TrailGuidance | null> = this.mutableGuidance;

  private actor: ActorRefFrom<typeof trackMachine> | null = null;

  constructor(private readonly runtime: Runtime) {
    runtime.store.status.subscribe(({ state }) => state === 'ready' && this.restoreTrack());
    this.guidance.subscribe((guidance) => {
      if (guidance?.status === 'arrived' && guidance.destinationName !== null) {
        this.markCarReached();
      }
    });
    runtime.dataDeletion.registerHandler(() => this.deleteAllTracks());
  }

  /** The first call starts the machine. */
  getActor(): ActorRefFrom<typeof trackMachine> {
    this.actor ??= createActor(trackMachine, {
      input: {
        runtime: this.runtime,
        guidance: this.mutableGuidance,
        onReachStreet: () => this.finishParking(),
        onStopGuidance: () => this.stopTrack(),
      },
    }).start();
    return this.actor;
  }

  getPhase(): TrackPhase {
    return selectPhase(this.getActor().getSnapshot());
  }

  getActiveTrack(): ActiveTrack | null {
    return this.getActor().getSnapshot().context.track;
  }

  startTrack(name?: string): void {
    this.getActor().send({ type: 'START', name });
    void this.requestPermissionsOnce();
  }

  /** Records the way from a car that has no signal. The recording stops by itself on the street. */
  startParking(name: string): void {
    this.getActor().send({ type: 'START', name, parking: NEW_PARKING });
    void this.requestPermissionsOnce();
  }

  /** Keeps a parking recording from stopping by itself, or continues one that has. */
  keepParkingRecording(): void {
    const { store } = this.runtime;
    const track = this.getActiveTrack();
    const saved = selectParkingTrack(store.tracks.getValue());
    if (track !== null) {
      track.updateParking({ finishesOutdoors: false });
    } else if (saved?.parking && this.getPhase() === 'inactive') {
      const parking = { ...saved.parking, finishesOutdoors: false };
      store.tracks.updateEntity(saved.id, { state: 'recording', endedAt: null, parking });
      this.getActor().send({ type: 'RESTORE', trackId: saved.id, needsConfirmation: false });
    }
  }

  /** Guides to the car of `selectParkingTrack`, in whatever state it is. Another walk is saved first. */
  returnToCar(): void {
    const car = selectParkingTrack(this.runtime.store.tracks.getValue());
    if (this.getActiveParkingTrack() !== null) {
      this.startReturn();
      // An interrupted return accepts only this.
      this.resumeTrack();
    } else if (car?.state === 'finished') {
      this.stopTrack();
      this.followTrack(car.id, 'to_start');
    }
  }

  renameCar(name: string): void {
    const { tracks } = this.runtime.store;
    const car = selectParkingTrack(tracks.getValue());
    if (car !== undefined) {
      tracks.updateEntity(car.id, { name });
      this.getActiveParkingTrack()?.renameCar(name);
    }
  }

  /** Deletes the car with its track, and ends any recording from it or guidance to it. */
  deleteCar(): void {
    const { store } = this.runtime;
    const car = selectParkingTrack(store.tracks.getValue());
    const activeTrack = this.getActiveParkingTrack()?.getMetadata();
    if (activeTrack !== undefined) {
      this.getActor().send({ type: 'DISCARD' });
    }
    store.runTransaction(() => {
      [car, activeTrack].forEach((track) => track && deleteTrack(store, track.id));
      clearParkingMetadata(store);
    });
  }

  /** Guides along a copy of a finished track. */
  followTrack(trackId: string, direction: RouteDirection): void {
    this.getActor().send({ type: 'FOLLOW', trackId, direction });
    void this.requestPermissionsOnce();
  }

  pauseTrack(): void {
    this.getActor().send({ type: 'PAUSE' });
  }

  /** An interrupted track continues in the state in which the previous process ended. */
  resumeTrack(): void {
    this.getActor().send({ type: 'RESUME' });
  }

  startReturn(): void {
    this.getActor().send({ type: 'RETURN' });
  }

  cancelReturn(): void {
    this.getActor().send({ type: 'CANCEL_RETURN' });
    this.getActiveTrack()?.updateParking({ isReached: false });
  }

  skipCheckpoint(): void {
    this.getActiveTrack()?.getGuide()?.skipCheckpoint();
  }

  /** Completes the maneuver `locate`, or the status `approaching`. */
  confirmPosition(): void {
    this.getActiveTrack()?.getGuide()?.confirmPosition();
  }

  /** Completes the maneuver `find_floor`. */
  confirmFloor(): void {
    this.getActiveTrack()?.getGuide()?.confirmFloor();
  }

  /** Ends the status `approaching`, and leads along the recorded trail instead. */
  cancelShortcut(): void {
    this.getActiveTrack()?.getGuide()?.cancelShortcut();
  }

  /** Saves the track to History. A parked car that the user has reached is forgotten. */
  stopTrack(): void {
    const hasReachedCar =
      selectParkingTrack(this.runtime.store.tracks.getValue())?.parking?.isReached ||
      (this.getActiveParkingTrack() && this.guidance.getValue()?.maneuver.kind === 'arrive');
    this.getActor().send({ type: 'STOP' });
    if (hasReachedCar) {
      clearParkingMetadata(this.runtime.store);
    }
  }

  /** Ends the active track and deletes it with all others. It can run in a store transaction. */
  deleteAllTracks(): void {
    const { store } = this.runtime;
    this.getActor().send({ type: 'DISCARD' });
    store.runTransaction(() => store.tracks.getValue().forEach(({ id }) => deleteTrack(store, id)));
  }

  /** The active track if it leads from the car or to it. */
  private getActiveParkingTrack(): ActiveTrack | null {
    const track = this.getActiveTrack();
    return track?.getMetadata().parking ? track : null;
  }

  private markCarReached(): void {
    const { tracks } = this.runtime.store;
    const car = selectParkingTrack(tracks.getValue());
    if (car?.parking && !car.parking.isReached) {
      tracks.updateEntity(car.id, { parking: { ...car.parking, isReached: true } });
      this.getActiveTrack()?.updateParking({ isReached: true });
    }
  }

  private finishParking(): void {
    const track = this.getActiveTrack();
    track?.storeEntrance();
    if (track?.getMetadata().parking?.finishesOutdoors) {
      const label = this.runtime.localization.getValue().t('track.actions.keepRecording');
      const toastActions = [{ label, onPress: () => this.keepParkingRecording() }];
      this.getActor().send({ type: 'STOP', toastActions });
    }
  }

  private restoreTrack(): void {
    const { store } = this.runtime;
    const metadata = store.tracks.getValue().find(({ state }) => state !== 'finished');
    if (metadata !== undefined) {
      // A pending direction means that the app restarted itself for a change of language.
      const needsConfirmation = store.pendingLayoutDirection.getValue() === null;
      this.getActor().send({ type: 'RESTORE', trackId: metadata.id, needsConfirmation });
    }
  }

  /** The recording does not wait for the answers, so no step is lost behind a prompt. */
  private async requestPermissionsOnce(): Promise<void> {
    const { feedback, localization, permissions, store } = this.runtime;
    if (store.hasRequestedTrackPermissions.getValue()) {
      return;
    }
    store.hasRequestedTrackPermissions.setValue(true);
    // The guidance hold would otherwise open a second prompt during the first.
    store.hasRequestedGuidancePermission.setValue(true);
    try {
      await permissions.requestPermission('activity');
      await permissions.requestPermission('notifications');
    } catch (error) {
      const { t } = localization.getValue();
      const message = t('common.actionFailed');
      feedback.showToast({ tone: 'error', message, details: getErrorMessage(error) });
    }
  }
}
