import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../components/Banner';
import { ListGroup } from '../components/ListGroup';
import { SwitchRow } from '../components/SwitchRow';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFailureToast } from '../hooks/useFailureToast';
import { useLiveValue } from '../hooks/useLiveValue';
import { useLocalization } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { useSettings } from '../hooks/useSettings';

function MissingVoiceBanner(): ReactElement | null {
  const { guidanceOutput, services } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const { openVoiceSettings } = services.audioOutput;
  const isMissing = useLiveValue(guidanceOutput.voice) === 'missing';
  useAnnouncement(isMissing ? t('guidance.output.noVoice.title') : null);
  if (!isMissing) {
    return null;
  }
  return (
    <Banner
      icon="account-voice-off"
      tone="warning"
      title={t('guidance.output.noVoice.title')}
      message={t('guidance.output.noVoice.message')}
      action={
        openVoiceSettings && {
          label: t('guidance.output.noVoice.action'),
          onPress: () => void openVoiceSettings().catch(showFailure),
        }
      }
    />
  );
}

/** The switches for speech, the direction tone and vibration. */
export function GuidanceOutputSettings(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const settings = useSettings();
  return (
    <View style={styles.container}>
      <ListGroup>
        <SwitchRow
          icon="account-voice"
          title={t('guidance.output.speech')}
          subtitle={t('guidance.output.speechHelp')}
          isOn={settings.speaksDirections}
          onChange={(speaksDirections) => store.updateSettings({ speaksDirections })}
        />
        <SwitchRow
          icon="headphones"
          title={t('guidance.output.tone')}
          subtitle={t('guidance.output.toneHelp')}
          isOn={settings.playsDirectionTone}
          onChange={(playsDirectionTone) => store.updateSettings({ playsDirectionTone })}
        />
        <SwitchRow
          icon="vibrate"
          title={t('settings.haptics')}
          subtitle={t('guidance.output.vibrationHelp')}
          isOn={settings.haptics}
          onChange={(haptics) => store.updateSettings({ haptics })}
        />
      </ListGroup>
      {settings.speaksDirections && <MissingVoiceBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
});
