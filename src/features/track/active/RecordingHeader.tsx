import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_SECOND } from '../../../core/units/time';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { useTickListener } from '../../../ui/hooks/clockHooks';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { ActiveTrack } from '../model/ActiveTrack';
import { useTrackRecorder } from '../useTrackRecorder';

const PHASE_ICONS = {
  recording: { name: 'record-circle-outline', color: 'primary' },
  paused: { name: 'pause-circle-outline', color: 'warning' },
  interrupted: { name: 'alert-circle-outline', color: 'warning' },
} as const;

/** "02:48", or "1:02:48" from one hour. */
function formatElapsedTime(durationS: number): string {
  const hourCount = Math.floor(durationS / 3600);
  const minutesAndSeconds = [Math.floor(durationS / 60) % 60, durationS % 60]
    .map((count) => String(count).padStart(2, '0'))
    .join(':');
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}

interface RecordingHeaderProps {
  readonly track: ActiveTrack;
  readonly phase: keyof typeof PHASE_ICONS;
}

function ElapsedTime({ track }: Pick<RecordingHeaderProps, 'track'>): ReactElement {
  const [durationMs, setDurationMs] = useState(() => track.getDurationMs());
  useTickListener(() => setDurationMs(track.getDurationMs()));
  return (
    <AppText role="timer" variant="titleLarge" weight={400} script="latin" color="onSurfaceVariant">
      {formatElapsedTime(Math.round(durationMs / MS_PER_SECOND))}
    </AppText>
  );
}

export function RecordingHeader({ track, phase }: RecordingHeaderProps): ReactElement {
  const recorder = useTrackRecorder();
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const title = t(`track.phases.${phase}`);
  useAnnouncement(title);
  return (
    <View style={styles.bar}>
      {!isNarrow && <Icon {...PHASE_ICONS[phase]} size={22} />}
      <View style={styles.title}>
        <AppText role="heading" variant="titleLarge">
          {title}
        </AppText>
        <ElapsedTime track={track} />
      </View>
      {phase === 'recording' ? (
        <IconButton
          variant="tonal"
          icon="pause"
          label={t('track.actions.pause')}
          onPress={() => recorder.pauseTrack()}
        />
      ) : (
        <IconButton
          variant="tonal"
          icon="play"
          label={t('track.actions.resume')}
          onPress={() => recorder.resumeTrack()}
        />
      )}
      <IconButton
        variant="tonal"
        icon="stop"
        label={t('track.actions.stopAndSave')}
        onPress={() => recorder.stopTrack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
