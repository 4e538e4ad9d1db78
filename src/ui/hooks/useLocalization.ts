import type { Localization } from '../../i18n/Localization';
import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useLocalization(): Localization {
  return useObservable(useRuntime().localization);
}
