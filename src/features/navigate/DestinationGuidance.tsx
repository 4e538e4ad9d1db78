import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type LocatedDestination, parseTargetId } from '../../runtime/destinations/Destination';
import { AppText } from '../../ui/components/AppText';
import { Button, ButtonRow } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { ListRow } from '../../ui/components/ListRow';
import { GuidanceOutputSettings } from '../../ui/guidance/GuidanceOutputSettings';
import { useRingSize } from '../../ui/guidance/useRingSize';
import { useIsCrampedLayout } from '../../ui/hooks/layoutHooks';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useEntity, useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { DeleteTargetDialog } from '../targets/DeleteTargetDialog';
import { useOpenOnWatch } from '../watch/OpenOnWatchButton';
import { GuidanceBanner } from './GuidanceBanner';
import { GuidanceView } from './GuidanceView';
import { LEG_CARD_HEIGHT, LegCard } from './LegCard';
import type { DestinationGuide } from './model/DestinationGuide';
import { useGuidance } from './useGuidance';
import { useGuidanceSession } from './useGuidanceSession';
import { useStakeOutHandover } from './useStakeOutHandover';

/** The app bar, the readout, the card and the footer, with their spacing. */
const HEIGHT_WITHOUT_RING = 380;
const CAPTION_HEIGHT = 28;

function OutputSettingsButton(): ReactElement {
  const { t } = useLocalization();
  const { playsDirectionTone, speaksDirections } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={playsDirectionTone || speaksDirections ? 'volume-high' : 'volume-off'}
        label={t('guidance.output.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('guidance.output.title')} onDismiss={() => setIsSheetOpen(false)}>
          <GuidanceOutputSettings />
        </BottomSheet>
      )}
    </>
  );
}

/** Renders nothing for a blank `note`. */
function NoteCard({ note }: { readonly note: string }): ReactElement | null {
  const { t } = useLocalization();
  if (note.trim() === '') {
    return null;
  }
  return (
    <Card style={styles.noteCard}>
      <ListRow icon="note-text-outline" title={note} subtitle={t('navigate.note')} />
    </Card>
  );
}

interface DestinationGuidanceProps {
  readonly destination: LocatedDestination;
  readonly guide: DestinationGuide;
}

/** A saved target also has the camera button, and on arrival its note and "Delete target". */
export function DestinationGuidance({
  destination,
  guide,
}: DestinationGuidanceProps): ReactElement {
  const { id: destinationId, caption } = destination;
  const target = useEntity(useRuntime().store.targets, parseTargetId(destinationId));
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const ringSize = useRingSize(HEIGHT_WITHOUT_RING + (caption === undefined ? 0 : CAPTION_HEIGHT));
  const areButtonsFixed = !useIsCrampedLayout();
  const guidance = useGuidance(guide);
  // A toast takes the space of the card, so that the ring and the instruction stay in view.
  const hasToast = useObservable(useRuntime().feedback.toast) !== null;
  const session = useGuidanceSession();
  const watchAction = useOpenOnWatch(destinationId);
  const hasArrived = guidance?.phase === 'arrived';
  useScreenWakeLock();
  useStakeOutHandover(target?.id, guidance?.leg ?? null);

  function renderCard(): ReactElement | null | undefined {
    if (hasArrived) {
      return target && <NoteCard note={target.note} />;
    }
    return (
      guidance && (
        <GuidanceBanner
          guidance={guidance}
          fallback={hasToast ? null : guidance.leg && <LegCard leg={guidance.leg} />}
          style={styles.card}
        />
      )
    );
  }

  const footer = hasArrived ? (
    <ButtonRow>
      {target?.fixType === 'fixed' && (
        <Button
          variant="tonal"
          label={t('survey.stakeOut.action')}
          onPress={() => navigation.replace('StakeOut', { targetId: target.id })}
        />
      )}
      {target && target.fixType !== 'fixed' && (
        <Button
          variant="tonal"
          label={t('navigate.remove.action')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <Button icon="check" label={t('common.actions.done')} onPress={navigation.popToTop} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      {watchAction && <Button {...watchAction} variant="tonal" />}
      <Button
        variant="tonal"
        icon="stop"
        label={t('navigate.stop')}
        onPress={() => session.stopGuidance()}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={areButtonsFixed && footer}>
      <AppBar title={destination.name}>
        <OutputSettingsButton />
        {(target || destination.kind === 'landmark') && (
          <IconButton
            icon="camera-outline"
            label={t('cameraOverlay.title')}
            onPress={() => navigation.navigate('CameraOverlay', { destinationId })}
          />
        )}
      </AppBar>
      <ScreenContent style={styles.content}>
        {guidance && <GuidanceView guidance={guidance} ringSize={ringSize} />}
        <View style={!hasToast && styles.card}>{renderCard()}</View>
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
      {target && isConfirmingRemoval && (
        <DeleteTargetDialog
          target={target}
          onConfirm={navigation.popToTop}
          onDismiss={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
  card: { minHeight: LEG_CARD_HEIGHT },
  noteCard: { minHeight: LEG_CARD_HEIGHT, justifyContent: 'center' },
  caption: { marginTop: 8 },
  scrollingButtons: { paddingVertical: 12 },
});
