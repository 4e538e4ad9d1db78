import { type ReactElement, useState } from 'react';

import { AppText } from '../../ui/components/AppText';
import { Button } from '../../ui/components/Button';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import { Dialog } from '../../ui/overlays/Dialog';
import { useActiveTrack, useTrackPhase, useTrackRecorder } from './useTrackRecorder';

/** Offers, above any tab, to continue the track that the previous process left unfinished. */
export function ResumePrompt(): ReactElement | null {
  const recorder = useTrackRecorder();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const phase = useTrackPhase();
  const metadata = useActiveTrack()?.getMetadata();
  const [isDismissed, setIsDismissed] = useState(false);
  if (phase !== 'interrupted' || metadata === undefined || isDismissed) {
    return null;
  }

  function resumeTrack(): void {
    recorder.resumeTrack();
    navigation.navigate('Tabs', { screen: 'Track' });
  }

  return (
    <Dialog
      icon="map-marker-path"
      title={t(`track.interrupted.${metadata.state === 'returning' ? 'returning' : 'recording'}`)}
      onDismiss={() => setIsDismissed(true)}
    >
      <AppText color="onSurfaceVariant" align="center">
        {t('track.interrupted.message', { name: metadata.name })}
      </AppText>
      <Button icon="play" label={t('track.actions.resume')} onPress={resumeTrack} />
      <Button
        variant="tonal"
        label={t('track.actions.stopAndSave')}
        onPress={() => recorder.stopTrack()}
      />
    </Dialog>
  );
}
