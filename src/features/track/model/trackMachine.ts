import { assertEvent, assign, fromCallback, fromPromise, setup } from 'xstate';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { combineSubscriptions } from '../../../core/state/EventStream';
import { type MutableObservable, subscribeWhile } from '../../../core/state/Observable';
import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import { StreetDetector } from '../../../core/track/parking';
import type { Localization } from '../../../i18n/Localization';
import type { Toast } from '../../../runtime/Feedback';
import { acquireGuidanceHold } from '../../../runtime/guidance/acquireGuidanceHold';
import type { Runtime } from '../../../runtime/Runtime';
import type { BackgroundNotification } from '../../../services/system/lifecycle';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { RecordingState } from '../../../store/tracks';
import { ActiveTrack } from './ActiveTrack';
import { startGuidance } from './guidance/startGuidance';
import type { TrailGuidance } from './guidance/TrailGuidance';
import {
  copyTrackForGuidance,
  createEmptyTrack,
  type LoadedTrack,
  loadTrack,
  type NewTrack,
} from './loadTrack';
import { storeFinishedTrack } from './storeFinishedTrack';

interface TrackInput {
  readonly runtime: Runtime;
  readonly guidance: MutableObservable<TrailGuidance | null>;
  /** Called once per period of recording. See `StreetDetector`. */
  readonly onReachStreet: () => void;
  /** Called by the notification's Stop button and by the idle timeout. */
  readonly onStopGuidance: () => void;
}

interface TrackContext extends TrackInput {
  /** Null outside the state `active`. */
  readonly track: ActiveTrack | null;
  /** The event that led to `opening`. */
  readonly openEvent: OpenEvent | null;
}

type OpenEvent =
  /** Guidance along a finished track. */
  | { readonly type: 'FOLLOW'; readonly trackId: string; readonly direction: RouteDirection }
  /** The track that was unfinished when the previous process ended. */
  | { readonly type: 'RESTORE'; readonly trackId: string; readonly needsConfirmation: boolean };

type TrackEvent =
  | OpenEvent
  | ({ readonly type: 'START' } & NewTrack)
  | { readonly type: 'PAUSE' }
  | { readonly type: 'RESUME' }
  | { readonly type: 'RETURN' }
  | { readonly type: 'CANCEL_RETURN' }
  /** `toastActions` are offered with the confirmation. */
  | { readonly type: 'STOP'; readonly toastActions?: Toast['actions'] }
  /** Ends the track without a further write. */
  | { readonly type: 'DISCARD' };

interface OpenInput {
  readonly runtime: Runtime;
  readonly event: OpenEvent;
}

function createNotification(
  { t }: Localization,
  state: 'recording' | 'returning',
): BackgroundNotification {
  return {
    title: t(`track.notification.${state}.title`),
    text: t(`track.notification.${state}.text`),
  };
}

/** Keeps the display on while the system refuses the background hold. */
function preventSuspension({ background, services }: Runtime): Unsubscribe {
  return subscribeWhile(
    background.status,
    (status) => status === 'refused',
    () => services.screenWakeLock.acquireLock(),
  );
}

function getTrack({ track }: TrackContext): ActiveTrack {
  if (track === null) {
    throw new Error('context.track must not be null in an active state');
  }
  return track;
}

function watchForStreet(context: TrackContext): Unsubscribe {
  const detector = new StreetDetector();
  const unsubscribe = getTrack(context).status.subscribe((status) => {
    if (detector.addStatus(status)) {
      unsubscribe();
      context.onReachStreet();
    }
  });
  return unsubscribe;
}

function finishTrack(context: TrackContext, actions: Toast['actions']): void {
  const { feedback, localization, store } = context.runtime;
  const track = getTrack(context);
  track.storeEntrance();
  track.saveTrack();
  const metadata = track.getMetadata();
  const { t } = localization.getValue();
  const isRecording = metadata.copiedPart === null;
  if (storeFinishedTrack(store, metadata, track.trail)) {
    const isCarParked = metadata.parking && metadata.state !== 'returning';
    const message = t(isCarParked ? 'track.car.saved' : 'track.saved', { name: metadata.name });
    feedback.confirmSave({ message, actions });
  } else if (isRecording) {
    feedback.showToast({ tone: 'warning', message: t('track.notSaved') });
  }
}

function reportOpenFailure({ runtime, openEvent }: TrackContext, error: unknown): void {
  const { feedback, localization, store } = runtime;
  const message = localization.getValue().t('track.openFailed');
  feedback.showToast({ tone: 'error', message, details: getErrorMessage(error) });
  if (openEvent?.type === 'RESTORE') {
    // The points stay stored. In History, the user can open the track again or delete it.
    store.tracks.updateEntity(openEvent.trackId, {
      state: 'finished',
      endedAt: store.createTimestamp(),
      guideState: null,
      copiedPart: null,
    });
  }
}

export const trackMachine = setup({
  types: { context: {} as TrackContext, events: {} as TrackEvent, input: {} as TrackInput },
  actors: {
    openTrack: fromPromise<LoadedTrack, OpenInput>(({ input: { runtime, event }, signal }) =>
      event.type === 'FOLLOW'
        ? copyTrackForGuidance(runtime, event, signal)
        : loadTrack(runtime, event.trackId, signal),
    ),
    runRecording: fromCallback<TrackEvent, TrackContext>(({ input }) =>
      combineSubscriptions(
        input.runtime.background.acquireHold({
          purpose: 'step_counting',
          createNotification: (localization) => createNotification(localization, 'recording'),
        }),
        preventSuspension(input.runtime),
        watchForStreet(input),
      ),
    ),
    runGuidance: fromCallback<TrackEvent, TrackContext>(({ input }) =>
      combineSubscriptions(
        acquireGuidanceHold(input.runtime, {
          createNotification: (localization) => createNotification(localization, 'returning'),
          stopGuidance: input.onStopGuidance,
        }),
        preventSuspension(input.runtime),
        startGuidance(input.runtime, getTrack(input), input.guidance),
      ),
    ),
  },
  actions: {
    createTrack: assign(({ context: { runtime }, event }) => {
      assertEvent(event, 'START');
      return { track: new ActiveTrack(runtime, createEmptyTrack(runtime, event)) };
    }),
    clearTrack: assign({ track: null, openEvent: null }),
    createGuide: ({ context }) => getTrack(context).createGuide(),
    removeGuide: ({ context }) => getTrack(context).removeGuide(),
    saveTrack: ({ context }, state: RecordingState) => getTrack(context).saveTrack(state),
  },
  guards: {
    wasInState: ({ context }, state: RecordingState) =>
      getTrack(context).getMetadata().state === state,
    isOwnTrail: ({ context }) => getTrack(context).getMetadata().copiedPart === null,
    needsConfirmation: ({ context: { openEvent } }) =>
      openEvent?.type === 'RESTORE' && openEvent.needsConfirmation,
  },
}).createMachine({
  id: 'track',
  context: ({ input }) => ({ ...input, track: null, openEvent: null }),
  initial: 'inactive',
  on: { DISCARD: '.inactive' },
  states: {
    inactive: {
      entry: 'clearTrack',
      initial: 'idle',
      states: { idle: {}, finished: {} },
      on: {
        START: { target: 'active.sensing.recording', actions: 'createTrack' },
        FOLLOW: 'opening',
        RESTORE: 'opening',
      },
    },
    opening: {
      entry: assign(({ event }) => {
        assertEvent(event, ['FOLLOW', 'RESTORE']);
        return { openEvent: event };
      }),
      invoke: {
        src: 'openTrack',
        input: ({ context, event }) => {
          assertEvent(event, ['FOLLOW', 'RESTORE']);
          return { runtime: context.runtime, event };
        },
        onDone: {
          target: 'active',
          actions: assign(({ context, event }) => ({
            track: new ActiveTrack(context.runtime, event.output),
          })),
        },
        onError: {
          target: 'inactive',
          actions: ({ context, event }) => reportOpenFailure(context, event.error),
        },
      },
    },
    active: {
      initial: 'opened',
      on: {
        STOP: {
          target: 'inactive.finished',
          actions: ({ context, event }) => finishTrack(context, event.toastActions),
        },
      },
      states: {
        opened: {
          always: [
            { guard: { type: 'wasInState', params: 'paused' }, target: 'paused' },
            { guard: 'needsConfirmation', target: 'interrupted' },
            { guard: { type: 'wasInState', params: 'returning' }, target: 'sensing.returning' },
            { target: 'sensing.recording' },
          ],
        },
        interrupted: {
          on: {
            RESUME: { target: 'opened', actions: assign({ openEvent: null }) },
            RETURN: {
              guard: { type: 'wasInState', params: 'recording' },
              target: 'sensing.returning',
              actions: 'createGuide',
            },
          },
        },
        paused: {
          entry: { type: 'saveTrack', params: 'paused' },
          on: {
            RESUME: 'sensing.recording',
            RETURN: { target: 'sensing.returning', actions: 'createGuide' },
          },
        },
        sensing: {
          entry: ({ context }) => getTrack(context).startRecording(),
          exit: ({ context }) => getTrack(context).stopRecording(),
          initial: 'recording',
          states: {
            recording: {
              entry: ['removeGuide', { type: 'saveTrack', params: 'recording' }],
              invoke: { src: 'runRecording', input: ({ context }) => context },
              on: {
                PAUSE: '#track.active.paused',
                RETURN: { target: 'returning', actions: 'createGuide' },
              },
            },
            returning: {
              entry: { type: 'saveTrack', params: 'returning' },
              invoke: { src: 'runGuidance', input: ({ context }) => context },
              on: { CANCEL_RETURN: { guard: 'isOwnTrail', target: 'recording' } },
            },
          },
        },
      },
    },
  },
});
