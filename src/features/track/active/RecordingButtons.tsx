import { type ReactElement, useState } from 'react';

import { type Checkpoint, MAXIMUM_CHECKPOINT_COUNT } from '../../../store/tracks';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { CheckpointNameDialog } from '../CheckpointList';
import type { ActiveTrack } from '../model/ActiveTrack';
import { getCheckpointName } from '../model/guidance/describeTrailGuidance';
import { useTrackRecorder } from '../useTrackRecorder';

interface RecordingButtonsProps {
  readonly track: ActiveTrack;
  readonly isRecording: boolean;
}

export function RecordingButtons({ track, isRecording }: RecordingButtonsProps): ReactElement {
  const { feedback } = useRuntime();
  const recorder = useTrackRecorder();
  const localization = useLocalization();
  const [checkpointToName, setCheckpointToName] = useState<Checkpoint | null>(null);
  const { t } = localization;

  function addCheckpoint(): void {
    const checkpoint = track.addCheckpoint();
    if (checkpoint === null) {
      const message = t('track.checkpoint.limit', { maximum: MAXIMUM_CHECKPOINT_COUNT });
      feedback.showToast({ tone: 'warning', message });
      return;
    }
    feedback.confirmSave(
      {
        message: t('track.checkpoint.added', { name: getCheckpointName(checkpoint, localization) }),
        actions: [
          { label: t('track.checkpoint.name'), onPress: () => setCheckpointToName(checkpoint) },
        ],
      },
      'pulse',
    );
  }

  function startReturn(): void {
    // The action of a checkpoint's toast needs this component, which is about to unmount.
    feedback.dismissToast();
    recorder.startReturn();
  }

  return (
    <>
      <ButtonRow>
        {track.getMetadata().state !== 'returning' && (
          <Button
            variant="tonal"
            icon="arrow-u-left-top"
            label={t('track.actions.return')}
            onPress={startReturn}
          />
        )}
        {isRecording ? (
          <Button icon="flag-plus" label={t('track.checkpoint.add')} onPress={addCheckpoint} />
        ) : (
          <Button
            icon="play"
            label={t('track.actions.resume')}
            onPress={() => recorder.resumeTrack()}
          />
        )}
      </ButtonRow>
      {checkpointToName && (
        <CheckpointNameDialog
          checkpoint={checkpointToName}
          onDismiss={() => setCheckpointToName(null)}
        />
      )}
    </>
  );
}
