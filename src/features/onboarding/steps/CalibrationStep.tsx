import type { ReactElement } from 'react';

import { Button } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { Screen } from '../../../ui/layout/Screen';
import { CalibrationButton, CalibrationView } from '../calibration/CalibrationView';
import { useCalibration } from '../calibration/useCalibration';
import { StepIndicator } from './StepIndicator';
import { useOnboardingStep } from './useOnboardingStep';

export function CalibrationStep(): ReactElement {
  const { t } = useLocalization();
  const step = useOnboardingStep('CalibrationStep');
  const calibration = useCalibration();
  const footer = (
    <>
      {calibration.status.state !== 'succeeded' && (
        <Button
          variant="text"
          label={t('onboarding.calibration.skip')}
          onPress={step.completeStep}
        />
      )}
      <CalibrationButton
        calibration={calibration}
        finishAction={{ label: t('onboarding.finish'), onPress: step.completeStep }}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <StepIndicator step={step} />
      <CalibrationView status={calibration.status} />
    </Screen>
  );
}
