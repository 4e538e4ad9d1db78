import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { TrackRecorder } from './model/TrackRecorder';

export const TrackRecorderContext = createContext<TrackRecorder | null>(null);

export function useTrackRecorder(): TrackRecorder {
  return useRequiredContext(TrackRecorderContext);
}
