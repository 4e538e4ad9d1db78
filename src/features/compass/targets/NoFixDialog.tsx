import type { ReactElement } from 'react';

import { AppText } from '../../../ui/components/AppText';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { Dialog } from '../../../ui/overlays/Dialog';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { useTrackRecorder } from '../../track/useTrackRecorder';

interface NoFixDialogProps {
  readonly title: string;
  readonly message: string;
  /** Absent when there is no position to save. */
  readonly onSaveAnyway?: () => void;
  readonly onDismiss: () => void;
}

/** Offers to start a track at a place that "Mark here" cannot locate. The user says if it is their car. */
export function NoFixDialog({
  title,
  message,
  onSaveAnyway,
  onDismiss,
}: NoFixDialogProps): ReactElement {
  const track = useTrackRecorder();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isTrackActive = track.getPhase() !== 'inactive';

  function startTrack(isAtCar: boolean): void {
    track.stopTrack();
    if (isAtCar) {
      track.startParking(t('compass.mark.defaultName'));
    } else {
      track.startTrack();
    }
    navigation.popTo('Tabs', { screen: 'Track' });
  }

  return (
    <Dialog icon="crosshairs-question" iconColor="warning" title={title} onDismiss={onDismiss}>
      <AppText color="onSurfaceVariant" align="center">
        {isTrackActive ? `${message} ${t('track.offer.replaces')}` : message}
      </AppText>
      <Button
        icon="car"
        label={t('track.offer.action')}
        onPress={() => dismissAndRun(onDismiss, () => startTrack(true))}
      />
      <Button
        variant="tonal"
        icon="shoe-print"
        label={t('track.offer.otherPlace')}
        onPress={() => dismissAndRun(onDismiss, () => startTrack(false))}
      />
      <ButtonRow>
        <Button variant="tonal" label={t('common.actions.cancel')} onPress={onDismiss} />
        {onSaveAnyway && (
          <Button
            variant="tonal"
            label={t('compass.mark.saveAnyway')}
            onPress={() => dismissAndRun(onDismiss, onSaveAnyway)}
          />
        )}
      </ButtonRow>
    </Dialog>
  );
}
