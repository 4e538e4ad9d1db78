import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  type Invitation,
  type InvitationProblem,
  parseInvitation,
} from '../../../core/link-protocol/Invitation';
import type { Action } from '../../../ui/components/Action';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

export function describeInvitationProblem(
  problem: InvitationProblem,
  t: TFunction,
): { readonly title: string; readonly message: string } {
  return problem === 'other_version'
    ? {
        title: t('link.failures.other_version.title'),
        message: t('link.failures.other_version.message'),
      }
    : { title: t('link.join.notAnInvitation'), message: t('link.join.scanHelp') };
}

/**
 * Reads NFC invitations while the screen is active. Where reading covers the app with a system
 * sheet, it returns the action that opens the sheet instead.
 */
export function useInvitationReader(
  isNfcEnabled: boolean,
  onInvitation: (invitation: Invitation) => void,
): Action | undefined {
  const { feedback, services } = useRuntime();
  const { t } = useLocalization();
  const canRead = useIsScreenActive() && isNfcEnabled;
  const usesSheet = services.nfc.readsInSystemSheet();
  const [sheetRequestCount, setSheetRequestCount] = useState(0);
  if (!canRead && sheetRequestCount > 0) {
    setSheetRequestCount(0);
  }

  const handleText = useEffectEvent((text: string) => {
    const invitation = parseInvitation(text);
    if (typeof invitation === 'string') {
      const { title, message } = describeInvitationProblem(invitation, t);
      feedback.showToast({ tone: 'error', message: `${title}. ${message}` });
    } else {
      onInvitation(invitation);
    }
  });

  useEffect(() => {
    if (!canRead || (usesSheet && sheetRequestCount === 0)) {
      return undefined;
    }
    return services.nfc.startReading(t('link.join.tapTitle'), {
      onText: (text) => handleText(text),
      onError: () => feedback.showToast({ tone: 'error', message: t('link.nfc.readFailed') }),
    });
  }, [canRead, feedback, services, sheetRequestCount, t, usesSheet]);

  const openSheet = (): void => setSheetRequestCount(sheetRequestCount + 1);
  return usesSheet && isNfcEnabled
    ? { icon: 'cellphone-nfc', label: t('link.join.readTag'), onPress: openSheet }
    : undefined;
}
