import type { TFunction } from 'i18next';

import type { InvitationProblem } from '../../../core/link-protocol/Invitation';

export function describeInvitationProblem(
  problem: InvitationProblem,
  t: TFunction,
): { readonly title: string; readonly message: string } {
  return problem === 'other-version'
    ? {
        title: t('link.failures.other-version.title'),
        message: t('link.failures.other-version.message'),
      }
    : { title: t('link.join.notAnInvitation'), message: t('link.join.scanHelp') };
}
