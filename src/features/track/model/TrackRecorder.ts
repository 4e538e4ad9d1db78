import { type ActorRefFrom, createActor, type SnapshotFrom } from 'xstate';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { createObservable, type Observable } from '../../../core/state/Observable';
import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import type { Runtime } from '../../../runtime/Runtime';
import { deleteTrack } from '../../../store/tracks';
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
  }

  /** The first call starts the machine. */
  getActor(): ActorRefFrom<typeof trackMachine> {
    this.actor ??= createActor(trackMachine, {
      input: { runtime: this.runtime, guidance: this.mutableGuidance },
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
  }

  skipCheckpoint(): void {
    this.getActiveTrack()?.getGuide()?.skipCheckpoint();
  }

  /** See `isPositionUncertain` of the guidance. */
  confirmPosition(): void {
    this.getActiveTrack()?.getGuide()?.confirmPosition();
  }

  /** Saves the track to History. */
  stopTrack(): void {
    this.getActor().send({ type: 'STOP' });
  }

  /** Ends the active track and deletes it with all others. It can run in a store transaction. */
  deleteAllTracks(): void {
    const { store } = this.runtime;
    this.getActor().send({ type: 'DISCARD' });
    store.runTransaction(() => store.tracks.getValue().forEach(({ id }) => deleteTrack(store, id)));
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
