import { useSelector } from '@xstate/react';

import type { ActiveTrack } from '../../runtime/track/ActiveTrack';
import { type TrackPhase, selectPhase } from '../../runtime/track/TrackRecorder';
import { useRuntime } from '../../ui/hooks/useRuntime';

export function useTrackPhase(): TrackPhase {
  return useSelector(useRuntime().track.getActor(), selectPhase);
}

export function useActiveTrack(): ActiveTrack | null {
  return useSelector(useRuntime().track.getActor(), ({ context }) => context.track);
}
