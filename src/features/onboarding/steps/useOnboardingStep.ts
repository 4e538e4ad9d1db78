import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useRuntime } from '../../../ui/hooks/useRuntime';

export type StepName = 'LanguageStep' | 'WayBackStep' | 'PermissionsStep' | 'CalibrationStep';
export type OnboardingRoutes = Record<StepName, undefined>;

export interface OnboardingStep {
  readonly stepIndex: number;
  readonly stepCount: number;
  /** Opens the next step, or the app after the last one. */
  readonly completeStep: () => void;
}

export function useOnboardingStep(stepName: StepName): OnboardingStep {
  const { services, store } = useRuntime();
  const navigation = useNavigation<NativeStackNavigationProp<OnboardingRoutes>>();
  const stepNames: StepName[] = services.motionSensors.hasSensor('magnetometer_uncalibrated')
    ? ['LanguageStep', 'WayBackStep', 'PermissionsStep', 'CalibrationStep']
    : ['LanguageStep', 'WayBackStep', 'PermissionsStep'];
  const stepIndex = stepNames.indexOf(stepName);

  function completeStep(): void {
    if (stepIndex === stepNames.length - 1) {
      store.hasCompletedOnboarding.setValue(true);
    } else {
      navigation.navigate(stepNames[stepIndex + 1]);
    }
  }

  return { stepIndex, stepCount: stepNames.length, completeStep };
}
