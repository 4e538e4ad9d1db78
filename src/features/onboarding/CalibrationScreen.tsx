import type { ReactElement } from 'react';

import { StateView } from '../../ui/components/StateView';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { CalibrationButton } from './calibration/CalibrationButton';
import { CalibrationView } from './calibration/CalibrationView';
import { useCalibration } from './calibration/useCalibration';

function MeasuredCalibration(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const calibration = useCalibration();
  const finishAction = { label: t('common.actions.done'), onPress: navigation.goBack };
  return (
    <Screen footer={<CalibrationButton calibration={calibration} finishAction={finishAction} />}>
      <AppBar navigationIcon="close" />
      <CalibrationView status={calibration.status} />
    </Screen>
  );
}

export function CalibrationScreen(): ReactElement {
  const { motionSensors } = useRuntime().services;
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  if (motionSensors.hasSensor('magnetometer_uncalibrated')) {
    return <MeasuredCalibration />;
  }
  const reason = motionSensors.hasSensor('magnetometer') ? 'systemOnly' : 'noMagnetometer';
  return (
    <Screen>
      <AppBar title={t('onboarding.calibration.title')} navigationIcon="close" />
      <ScreenContent>
        <StateView
          icon={reason === 'systemOnly' ? 'infinity' : 'compass-off-outline'}
          tone="neutral"
          title={t(`onboarding.calibration.${reason}.title`)}
          message={t(`onboarding.calibration.${reason}.message`)}
          primaryAction={{ label: t('common.actions.done'), onPress: navigation.goBack }}
        />
      </ScreenContent>
    </Screen>
  );
}
