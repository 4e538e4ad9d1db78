import type { Settings } from '../../store/settings';
import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useSettings(): Settings {
  return useObservable(useRuntime().store.settings);
}
