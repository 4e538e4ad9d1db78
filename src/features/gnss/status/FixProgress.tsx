import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';

const FIX_STEPS = ['none', 'single', 'float', 'fixed'] as const;

interface FixProgressProps {
  readonly currentStep: (typeof FIX_STEPS)[number];
}

/** The four fix types as steps. At a large text size, only the current one is named. */
export function FixProgress({ currentStep }: FixProgressProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const currentIndex = FIX_STEPS.indexOf(currentStep);
  const currentName = t(`gnss.fix.${currentStep === 'float' ? 'refining' : currentStep}`);
  const description = t('gnss.fix.label', { name: currentName });
  useAnnouncement(description);
  const currentColor = currentStep === 'none' ? 'onSurface' : 'primary';
  const currentLabel = (
    <AppText variant="labelMedium" weight={600} color={currentColor}>
      {currentName}
    </AppText>
  );
  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.steps}>
        {FIX_STEPS.map((step, index) => (
          <View key={step} style={step === 'float' ? styles.wideStep : styles.step}>
            <View
              style={[
                styles.segment,
                {
                  backgroundColor: colors[index <= currentIndex ? currentColor : 'outlineVariant'],
                },
              ]}
            />
            {!isLargeText && step === currentStep && currentLabel}
            {!isLargeText && step !== currentStep && (
              <AppText variant="labelMedium" color="onSurfaceVariant">
                {t(`gnss.fix.${step}`)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {isLargeText && currentLabel}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 4 },
  step: { flex: 1 },
  wideStep: { flex: 1.4, minWidth: 90 },
  segment: { height: 4, borderRadius: 2, marginBottom: 5 },
});
