import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import type { OnboardingStep } from './useOnboardingStep';

interface StepIndicatorProps {
  readonly step: OnboardingStep;
}

export function StepIndicator({
  step: { stepIndex, stepCount },
}: StepIndicatorProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.outlineVariant },
          ]}
        />
      ))}
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.label}>
        {t('onboarding.step', { number: stepIndex + 1, total: stepCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: 24, flexDirection: 'row', alignItems: 'center', gap: 6 },
  compactRow: { minHeight: 36 },
  segment: { width: 32, height: 4, borderRadius: RADII.full },
  label: { marginStart: 'auto' },
});
