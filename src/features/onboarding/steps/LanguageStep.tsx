import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES } from '../../../core/locale/Language';
import { NATIVE_LANGUAGE_NAMES } from '../../../i18n/languageNames';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { ListGroup } from '../../../ui/components/ListGroup';
import { RadioRow } from '../../../ui/components/RadioRow';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { StepHeading } from '../StepHeading';
import { DialIllustration } from './DialIllustration';
import { StepIndicator } from './StepIndicator';
import { useOnboardingStep } from './useOnboardingStep';

export function LanguageStep(): ReactElement {
  const { store } = useRuntime();
  const { t, language: selectedLanguage } = useLocalization();
  const step = useOnboardingStep('LanguageStep');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <Screen
      footer={
        <View style={styles.actions}>
          <Button
            variant="text"
            label={t('backup.restore.title')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          <Button label={t('common.actions.continue')} onPress={step.completeStep} />
        </View>
      }
    >
      <StepIndicator step={step} />
      <ScreenContent>
        {!isCompact && <DialIllustration />}
        <StepHeading
          title={t('onboarding.language.title')}
          message={t('onboarding.language.message')}
        />
        <ListGroup
          role="radiogroup"
          aria-label={t('onboarding.language.label')}
          style={styles.list}
        >
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              title={
                <AppText variant="titleMedium" script={language === 'ar' ? 'arabic' : 'latin'}>
                  {NATIVE_LANGUAGE_NAMES[language]}
                </AppText>
              }
              value={
                language === selectedLanguage
                  ? undefined
                  : t(`onboarding.language.names.${language}`)
              }
              isSelected={language === selectedLanguage}
              onPress={() => store.updateSettings({ language })}
            />
          ))}
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 32 },
  actions: { marginTop: -8, gap: 4 },
});
