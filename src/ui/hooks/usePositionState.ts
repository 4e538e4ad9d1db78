import type { PositionState } from '../../runtime/position/PositionState';
import { useLiveValue } from './useLiveValue';
import { useRuntime } from './useRuntime';

export function usePositionState(): PositionState {
  return useLiveValue(useRuntime().position.state);
}
