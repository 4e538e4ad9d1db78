import { useCallback } from 'react';

import { getErrorMessage } from '../../core/errors/getErrorMessage';
import { useLocalization } from './useLocalization';
import { useRuntime } from './useRuntime';

/** Returns a rejection handler for an action whose failures have no message of their own. */
export function useFailureToast(): (error: unknown) => void {
  const { feedback } = useRuntime();
  const { t } = useLocalization();
  return useCallback(
    (error) =>
      feedback.showToast({
        tone: 'error',
        message: t('common.actionFailed'),
        details: getErrorMessage(error),
      }),
    [feedback, t],
  );
}
