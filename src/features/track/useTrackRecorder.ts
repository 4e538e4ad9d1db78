import { useSelector } from '@xstate/react';
import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { ActiveTrack } from './model/ActiveTrack';
import { selectPhase, type TrackPhase, type TrackRecorder } from './model/TrackRecorder';

export const TrackRecorderContext = createContext<TrackRecorder | null>(null);

export function useTrackRecorder(): TrackRecorder {
  return useRequiredContext(TrackRecorderContext);
}

export function useTrackPhase(): TrackPhase {
  return useSelector(useTrackRecorder().getActor(), selectPhase);
}

export function useActiveTrack(): ActiveTrack | null {
  return useSelector(useTrackRecorder().getActor(), ({ context }) => context.track);
}
