import type { PositionState } from '../../runtime/position/PositionState';
import type { PermissionStatus } from '../../services/system/Permissions';
import { useRuntime } from './useRuntime';

/** Whether a view that requests a permission with `status` must have "Continue" as its only action. */
export function useIsRationaleNeutral(
  status: PermissionStatus | PositionState['status'] | null,
): boolean {
  const { requiresNeutralRationale } = useRuntime().services.permissions;
  const precedesSystemPrompt = status === 'denied' || status === 'approximate';
  return requiresNeutralRationale && precedesSystemPrompt;
}
