import { useMemo } from 'react';

import type { Destination } from '../../../runtime/destinations/Destination';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useTrackRecorder } from '../useTrackRecorder';

/** The car that was parked without a signal, until the user reaches it. */
export function useParkedCar(): Destination | undefined {
  const destinations = useLiveValue(useRuntime().destinations);
  return useMemo(() => destinations.find(({ kind }) => kind === 'car'), [destinations]);
}

/** Returns a function that starts the guidance to the parked car and shows it. */
export function useReturnToCar(): () => void {
  const recorder = useTrackRecorder();
  const navigation = useAppNavigation();
  return () => {
    recorder.returnToCar();
    navigation.navigate('Tabs', { screen: 'Track' }, { pop: true });
  };
}
