import type { Clock } from '../../services/system/time';
import type { Spec } from '../specs/NativeMonotonicClock';

export function createClock(nativeModule: Spec): Clock {
  return {
    getUnixTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => nativeModule.getTimeMs(),
  };
}
