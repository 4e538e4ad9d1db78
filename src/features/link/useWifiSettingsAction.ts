import type { Action } from '../../ui/components/Action';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useRuntime } from '../../ui/hooks/useRuntime';

/** Undefined on a phone whose Wi-Fi settings an app cannot open. */
export function useWifiSettingsAction(label: string): Action | undefined {
  const { openSettings } = useRuntime().services.wifi;
  const showFailure = useFailureToast();
  return openSettings === null
    ? undefined
    : { label, onPress: () => void openSettings().catch(showFailure) };
}
