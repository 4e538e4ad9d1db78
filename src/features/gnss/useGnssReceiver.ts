import { createContext, useMemo } from 'react';

import type { Observable } from '../../core/state/Observable';
import type { SurveyFix } from '../../core/survey/SurveyFix';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRequiredContext, useRuntime } from '../../ui/hooks/useRuntime';
import type { GnssReceiver } from './model/GnssReceiver';
import { observeSurveyFix } from './model/observeSurveyFix';
import { type Rover, selectRover } from './model/rovers';

export const GnssReceiverContext = createContext<GnssReceiver | null>(null);

export function useGnssReceiver(): GnssReceiver {
  return useRequiredContext(GnssReceiverContext);
}

export function useSelectedRover(): Rover {
  const { store } = useRuntime();
  return selectRover(useObservable(store.bluetoothReceiver), useObservable(store.externalReceiver));
}

export function useSurveyFixSource(): Observable<SurveyFix | null> {
  const runtime = useRuntime();
  const { state } = useGnssReceiver();
  return useMemo(() => observeSurveyFix(runtime, state), [runtime, state]);
}
