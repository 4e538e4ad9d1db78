import { useSelector } from '@xstate/react';

import type { ActiveTrack } from './model/ActiveTrack';
import { selectPhase, type TrackPhase } from './model/TrackRecorder';
import { useTrackRecorder } from './useTrackRecorder';

export function useTrackPhase(): TrackPhase {
  return useSelector(useTrackRecorder().getActor(), selectPhase);
}

export function useActiveTrack(): ActiveTrack | null {
  return useSelector(useTrackRecorder().getActor(), ({ context }) => context.track);
}
