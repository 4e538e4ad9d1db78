import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Target } from '../../store/targets';
import { Button } from '../../ui/components/Button';
import { ButtonRow } from '../../ui/components/ButtonRow';
import { IconButton } from '../../ui/components/IconButton';
import { StateView } from '../../ui/components/StateView';
import { TargetBadge } from '../../ui/components/TargetBadge';
import { DESTINATION_BADGE_SIZE } from '../../ui/guidance/Guidance';
import { GuidanceBanner } from '../../ui/guidance/GuidanceBanner';
import { GuidanceView } from '../../ui/guidance/GuidanceView';
import { useGuidance } from '../../ui/guidance/useGuidance';
import { useGuidanceFeedback } from '../../ui/guidance/useGuidanceFeedback';
import { useRingSize } from '../../ui/guidance/useRingSize';
import { useEntity } from '../../ui/hooks/useEntity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useScreenWakeLock } from '../../ui/hooks/useScreenWakeLock';
import { useSettings } from '../../ui/hooks/useSettings';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { type StackScreenProps, useAppNavigation } from '../../ui/navigation/routes';
import { DeleteTargetDialog } from '../../ui/overlays/DeleteTargetDialog';
import { LEG_CARD_HEIGHT, LegCard } from './LegCard';
import { NoteCard } from './NoteCard';

/** The app bar, the readout, the card and the footer, with their spacing. */
const HEIGHT_WITHOUT_RING = 380;

function HapticsToggle(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const { haptics } = useSettings();
  return (
    <IconButton
      icon={haptics ? 'vibrate' : 'vibrate-off'}
      label={t(haptics ? 'navigate.disableHaptics' : 'navigate.enableHaptics')}
      onPress={() => store.updateSettings({ haptics: !haptics })}
    />
  );
}

interface TargetGuidanceProps {
  readonly target: Target;
}

function TargetGuidance({ target }: TargetGuidanceProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const ringSize = useRingSize(HEIGHT_WITHOUT_RING);
  const guidance = useGuidance({
    name: target.name,
    position: target,
    altitudeM: target.alt,
    accuracyM: target.accuracyM,
    badge: <TargetBadge target={target} size={DESTINATION_BADGE_SIZE} />,
  });
  useGuidanceFeedback(guidance);
  useScreenWakeLock();

  const footer = guidance.hasArrived ? (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('navigate.remove.action')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <Button icon="check" label={t('common.actions.done')} onPress={navigation.popToTop} />
    </ButtonRow>
  ) : (
    <Button variant="tonal" icon="stop" label={t('navigate.stop')} onPress={navigation.goBack} />
  );

  return (
    <Screen footer={footer}>
      <AppBar title={target.name} navigationIcon="close">
        <HapticsToggle />
        <IconButton
          icon="camera-outline"
          label={t('cameraOverlay.title')}
          onPress={() => navigation.navigate('CameraOverlay', { targetId: target.id })}
        />
      </AppBar>
      <ScreenContent style={styles.content}>
        <GuidanceView guidance={guidance} ringSize={ringSize} />
        <View style={styles.card}>
          {guidance.hasArrived ? (
            <NoteCard note={target.note} />
          ) : (
            <GuidanceBanner
              guidance={guidance}
              fallback={guidance.leg && <LegCard leg={guidance.leg} />}
              style={styles.card}
            />
          )}
        </View>
      </ScreenContent>
      {isConfirmingRemoval && (
        <DeleteTargetDialog
          target={target}
          onConfirm={navigation.popToTop}
          onDismiss={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}

export function NavigateScreen({ route, navigation }: StackScreenProps<'Navigate'>): ReactElement {
  const { t } = useLocalization();
  const target = useEntity(useRuntime().store.targets, route.params.targetId);
  if (target !== undefined) {
    return <TargetGuidance key={target.id} target={target} />;
  }
  return (
    <Screen>
      <AppBar navigationIcon="close" />
      <ScreenContent>
        <StateView
          icon="map-marker-remove-outline"
          tone="neutral"
          title={t('navigate.deleted.title')}
          message={t('navigate.deleted.message')}
          primaryAction={{
            label: t('navigate.deleted.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Targets' }),
          }}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
  card: { minHeight: LEG_CARD_HEIGHT },
});
