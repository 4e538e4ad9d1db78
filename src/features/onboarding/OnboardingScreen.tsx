import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CalibrationStep } from './steps/CalibrationStep';
import { LanguageStep } from './steps/LanguageStep';
import { PermissionsStep } from './steps/PermissionsStep';
import type { OnboardingRoutes } from './steps/useOnboardingStep';
import { WayBackStep } from './steps/WayBackStep';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

/** A nested stack, so that Android's back button and iOS's back swipe open the previous step. */
export function OnboardingScreen(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="LanguageStep" component={LanguageStep} />
      <Stack.Screen name="WayBackStep" component={WayBackStep} />
      <Stack.Screen name="PermissionsStep" component={PermissionsStep} />
      <Stack.Screen name="CalibrationStep" component={CalibrationStep} />
    </Stack.Navigator>
  );
}
