import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  type Checkpoint,
  checkpointLabelSchema,
  MAXIMUM_CHECKPOINT_LABEL_LENGTH,
  selectCheckpoints,
} from '../../store/tracks';
import { Icon } from '../../ui/components/Icon';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { TextPromptDialog } from '../../ui/overlays/TextPromptDialog';
import { MarkerBadge } from './drawing/MarkerBadge';
import { getCheckpointName } from './model/guidance/describeTrailGuidance';

export function useCheckpoints(trackId: string): Checkpoint[] {
  const checkpoints = useObservable(useRuntime().store.checkpoints);
  return useMemo(() => selectCheckpoints(checkpoints, trackId), [checkpoints, trackId]);
}

interface CheckpointNameDialogProps {
  readonly checkpoint: Checkpoint;
  readonly onDismiss: () => void;
}

export function CheckpointNameDialog({
  checkpoint,
  onDismiss,
}: CheckpointNameDialogProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  return (
    <TextPromptDialog
      title={t('track.checkpoint.nameTitle')}
      label={t('common.name')}
      initialText={checkpoint.label}
      schema={checkpointLabelSchema}
      characterLimit={MAXIMUM_CHECKPOINT_LABEL_LENGTH}
      onSubmit={(label) => store.checkpoints.updateEntity(checkpoint.id, { label })}
      onDismiss={onDismiss}
    />
  );
}

/** A tap on a checkpoint renames it. */
export function CheckpointList({ trackId }: { readonly trackId: string }): ReactElement | null {
  const localization = useLocalization();
  const checkpoints = useCheckpoints(trackId);
  const [checkpointToName, setCheckpointToName] = useState<Checkpoint | null>(null);
  if (checkpoints.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={localization.t('track.checkpoint.list')} />
      <ListGroup>
        {checkpoints.map((checkpoint) => (
          <ListRow
            key={checkpoint.id}
            leading={<MarkerBadge symbol={checkpoint.index + 1} state="upcoming" />}
            title={getCheckpointName(checkpoint, localization)}
            trailing={<Icon name="pencil-outline" size={20} color="onSurfaceVariant" />}
            accessibilityHint={localization.t('common.actions.rename')}
            onPress={() => setCheckpointToName(checkpoint)}
          />
        ))}
      </ListGroup>
      {checkpointToName && (
        <CheckpointNameDialog
          checkpoint={checkpointToName}
          onDismiss={() => setCheckpointToName(null)}
        />
      )}
    </View>
  );
}
