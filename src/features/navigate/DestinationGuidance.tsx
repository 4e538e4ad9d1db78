import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../ui/components/Action';
import { AppText } from '../../ui/components/AppText';
import { Button, ButtonRow } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import type { Destination } from '../../ui/guidance/Guidance';
import { useRingSize } from '../../ui/guidance/useRingSize';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useOpenOnWatch } from '../watch/OpenOnWatchButton';
import { GuidanceBanner } from './GuidanceBanner';
import { GuidanceView } from './GuidanceView';
import { LEG_CARD_HEIGHT, LegCard } from './LegCard';
import { useGuidance } from './useGuidance';
import { useGuidanceFeedback } from './useGuidanceFeedback';

/** The app bar, the readout, the card and the footer, with their spacing. */
const HEIGHT_WITHOUT_RING = 380;
const CAPTION_HEIGHT = 28;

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

interface DestinationGuidanceProps {
  readonly destination: Destination;
  readonly watchDestinationId: string;
  readonly appBarAction?: Required<Action>;
  /** One line below the card. */
  readonly caption?: string;
  /** Replaces the card while `destination` is stale. */
  readonly staleBanner?: ReactElement;
  readonly arrivalCard?: ReactElement;
  /** Offered beside "Done". */
  readonly arrivalAction?: Action;
}

export function DestinationGuidance({
  destination,
  watchDestinationId,
  appBarAction,
  caption,
  staleBanner,
  arrivalCard,
  arrivalAction,
}: DestinationGuidanceProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const ringSize = useRingSize(HEIGHT_WITHOUT_RING + (caption === undefined ? 0 : CAPTION_HEIGHT));
  // Stacked buttons that stay fixed would hide the banner's action.
  const areButtonsFixed = !useIsLargeText();
  const guidance = useGuidance(destination);
  const watchAction = useOpenOnWatch(watchDestinationId);
  useGuidanceFeedback(guidance);
  useScreenWakeLock();

  function renderCard(): ReactElement | undefined {
    if (guidance.hasArrived) {
      return arrivalCard;
    }
    if (destination.isStale && guidance.positionState.status === 'active') {
      return staleBanner;
    }
    return (
      <GuidanceBanner
        guidance={guidance}
        fallback={guidance.leg && <LegCard leg={guidance.leg} />}
        style={styles.card}
      />
    );
  }

  const footer = guidance.hasArrived ? (
    <ButtonRow>
      {arrivalAction && <Button {...arrivalAction} variant="tonal" />}
      <Button icon="check" label={t('common.actions.done')} onPress={navigation.popToTop} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      {watchAction && <Button {...watchAction} variant="tonal" />}
      <Button variant="tonal" icon="stop" label={t('navigate.stop')} onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen footer={areButtonsFixed && footer}>
      <AppBar title={destination.name} navigationIcon="close">
        <HapticsToggle />
        {appBarAction && <IconButton {...appBarAction} />}
      </AppBar>
      <ScreenContent style={styles.content}>
        <GuidanceView guidance={guidance} ringSize={ringSize} />
        <View style={styles.card}>{renderCard()}</View>
        {caption !== undefined && (
          <AppText
            variant="bodyMedium"
            color="onSurfaceVariant"
            align="center"
            style={styles.caption}
          >
            {caption}
          </AppText>
        )}
        {!areButtonsFixed && <View style={styles.scrollingButtons}>{footer}</View>}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
  card: { minHeight: LEG_CARD_HEIGHT },
  caption: { marginTop: 8 },
  scrollingButtons: { paddingVertical: 12 },
});
