import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { StepHeading } from '../StepHeading';
import { StepIndicator } from './StepIndicator';
import { useOnboardingStep } from './useOnboardingStep';

/** Explained here, but requested by the feature that needs each. */
const DEFERRED_PERMISSIONS = [
  { name: 'camera', icon: 'camera-outline' },
  { name: 'activity', icon: 'shoe-print' },
  { name: 'nearbyDevices', icon: 'account-multiple-outline' },
] as const;

export function PermissionsStep(): ReactElement {
  const { permissions, services } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const step = useOnboardingStep('PermissionsStep');

  // Every answer completes the step, because the compass also works without location.
  function requestLocation(): void {
    permissions.requestPermission('location').then(step.completeStep).catch(showFailure);
  }

  const footer = services.permissions.requiresNeutralRationale ? (
    <Button label={t('common.actions.continue')} onPress={requestLocation} />
  ) : (
    <>
      <Button variant="text" label={t('onboarding.permissions.skip')} onPress={step.completeStep} />
      <Button label={t('onboarding.permissions.allow')} onPress={requestLocation} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StepIndicator step={step} />
      <ScreenContent style={styles.content}>
        <StepHeading
          title={t('onboarding.permissions.title')}
          message={t('onboarding.permissions.message')}
        />
        <View>
          <SectionHeader title={t('onboarding.permissions.neededNow')} />
          <Card fill="primaryContainer" style={styles.locationCard}>
            <ListRow
              accessible
              leading={<IconTile icon="map-marker" tone="primary" isFilled />}
              title={t('onboarding.permissions.location.title')}
              subtitle={t('onboarding.permissions.location.purpose')}
            />
          </Card>
          <SectionHeader title={t('onboarding.permissions.neededLater')} />
          <ListGroup>
            {DEFERRED_PERMISSIONS.map(({ name, icon }) => (
              <ListRow
                key={name}
                accessible
                leading={<IconTile icon={icon} />}
                title={t(`onboarding.permissions.${name}.title`)}
                subtitle={t(`onboarding.permissions.${name}.purpose`)}
              />
            ))}
          </ListGroup>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24 },
  locationCard: { paddingVertical: 6, marginBottom: 4 },
});
