import { usePreventRemove } from '@react-navigation/native';

/** Ignores the back button and gesture during a write that cannot be cancelled. */
export function useNavigationLock(isLocked: boolean): void {
  usePreventRemove(isLocked, () => undefined);
}
