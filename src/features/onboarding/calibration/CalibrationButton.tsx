import type { ReactElement } from 'react';

import type { Action } from '../../../ui/components/Action';
import { Button } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Calibration } from './useCalibration';

interface CalibrationButtonProps {
  readonly calibration: Calibration;
  readonly finishAction: Action;
}

/** Offers a retry after a rejected fit, and enables `finishAction` after a successful one. */
export function CalibrationButton({
  calibration: { status, restartCalibration },
  finishAction,
}: CalibrationButtonProps): ReactElement {
  const { t } = useLocalization();
  if (status.state === 'rejected') {
    return <Button icon="refresh" label={t('common.actions.retry')} onPress={restartCalibration} />;
  }
  return <Button {...finishAction} isDisabled={status.state === 'collecting'} />;
}
