import { useState } from 'react';

import type { NfcStatus } from '../../services/link/Nfc';
import type { Action } from '../../ui/components/Action';
import { useTickListener } from '../../ui/hooks/clockHooks';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';

interface NfcControl {
  /** Null until the first reading. */
  readonly status: NfcStatus | null;
  readonly enableAction: Action;
}

/** Polls the status, because the quick settings change it while the app stays visible. */
export function useNfc(): NfcControl {
  const { nfc } = useRuntime().services;
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const [status, setStatus] = useState<NfcStatus | null>(null);
  useTickListener(() => void nfc.readStatus().then(setStatus, () => setStatus('unsupported')));
  return {
    status,
    enableAction: {
      icon: 'nfc',
      label: t('link.nfc.turnOn'),
      onPress: () => void nfc.openSettings().catch(showFailure),
    },
  };
}
