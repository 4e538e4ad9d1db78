import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CalibrationStatus } from '../../../core/orientation/CalibrationSession';
import type { Action } from '../../../ui/components/Action';
import { Button } from '../../../ui/components/Button';
import { StateView } from '../../../ui/components/StateView';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../ui/layout/Screen';
import { StepHeading } from '../StepHeading';
import { CalibrationProgress } from './CalibrationProgress';
import type { Calibration } from './useCalibration';

interface CalibrationViewProps {
  readonly status: CalibrationStatus;
}

/** The scrolling content that the onboarding step and the `Calibration` route share. */
export function CalibrationView({ status }: CalibrationViewProps): ReactElement {
  const { t } = useLocalization();
  const title = t(`onboarding.calibration.${status.state}.title`);
  const message = t(`onboarding.calibration.${status.state}.message`);
  return (
    <ScreenContent style={styles.content}>
      {status.state === 'rejected' ? (
        <StateView icon="magnet-on" tone="warning" title={title} message={message} />
      ) : (
        <>
          <StepHeading title={title} message={message} />
          <CalibrationProgress progress={status.state === 'collecting' ? status.progress : 1} />
        </>
      )}
    </ScreenContent>
  );
}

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

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
