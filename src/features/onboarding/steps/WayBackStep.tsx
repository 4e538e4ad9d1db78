import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { CarParkIllustration } from '../../../ui/illustrations/placeIllustrations';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { StepHeading } from '../StepHeading';
import { StepIndicator } from './StepIndicator';
import { useOnboardingStep } from './useOnboardingStep';

export function WayBackStep(): ReactElement {
  const { t } = useLocalization();
  const step = useOnboardingStep('WayBackStep');
  return (
    <Screen footer={<Button label={t('onboarding.wayBack.next')} onPress={step.completeStep} />}>
      <StepIndicator step={step} />
      <ScreenContent style={styles.content}>
        <StepHeading
          title={t('onboarding.wayBack.title')}
          message={t('onboarding.wayBack.message')}
        />
        <View style={styles.illustration}>
          <CarParkIllustration />
        </View>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="car" tone="primary" />}
            title={t('onboarding.wayBack.car.title')}
            subtitle={t('onboarding.wayBack.car.message', {
              action: t('compass.mark.action'),
              confirmation: t('track.offer.action'),
            })}
          />
          <ListRow
            leading={<IconTile icon="cloud-download-outline" tone="primary" />}
            title={t('onboarding.wayBack.trip.title')}
            subtitle={t('onboarding.wayBack.trip.message', {
              tab: t('common.tabs.tools'),
              screen: t('trip.title'),
            })}
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  illustration: { flexGrow: 1, justifyContent: 'center' },
});
