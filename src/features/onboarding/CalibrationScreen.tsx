import { type ReactElement, useEffect } from 'react';

import { StateView } from '../../ui/components/StateView';
import { useIsScreenActive } from '../../ui/hooks/screenActivity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { CalibrationButton, CalibrationView } from './calibration/CalibrationView';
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

function UnsupportedCalibration(): ReactElement {
  const { motionSampler, services } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const reason = services.motionSensors.hasSensor('magnetometer') ? 'systemOnly' : 'noMagnetometer';

  // The operating system's own calibration needs the magnetometer to be running.
  const isSampling = useIsScreenActive() && reason === 'systemOnly';
  useEffect(
    () => (isSampling ? motionSampler.allSamples.retainSource() : undefined),
    [isSampling, motionSampler],
  );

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

export function CalibrationScreen(): ReactElement {
  const { motionSensors } = useRuntime().services;
  return motionSensors.hasSensor('magnetometer_uncalibrated') ? (
    <MeasuredCalibration />
  ) : (
    <UnsupportedCalibration />
  );
}
