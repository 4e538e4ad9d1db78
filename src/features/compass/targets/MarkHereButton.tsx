import { type ReactElement, useState } from 'react';

import { classifyFixQuality, type FixQuality } from '../../../core/compass/fixQuality';
import type { Position, PositionState } from '../../../runtime/position/PositionState';
import {
  MAXIMUM_TARGET_NAME_LENGTH,
  type Target,
  targetNameSchema,
  updateTarget,
} from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';
import { saveMarkedPosition } from './saveMarkedPosition';

interface UnconfirmedMark {
  readonly position: Position;
  readonly quality: Exclude<FixQuality, 'good'>;
  readonly ageMs: number;
}

/** Saves the current position in one tap. A stale or inaccurate one needs a confirmation. */
export function MarkHereButton({
  positionState,
}: {
  readonly positionState: PositionState;
}): ReactElement {
  const { feedback, services, store } = useRuntime();
  const { t, formatter } = useLocalization();
  const [unconfirmedMark, setUnconfirmedMark] = useState<UnconfirmedMark | null>(null);
  const [targetToRename, setTargetToRename] = useState<Target | null>(null);

  function savePosition(position: Position): void {
    const target = saveMarkedPosition(store, position, t('compass.mark.defaultName'));
    feedback.playHaptic('pulse');
    feedback.showToast({
      message: t('compass.mark.saved', { name: target.name }),
      actions: [
        { label: t('common.actions.rename'), onPress: () => setTargetToRename(target) },
        { label: t('common.actions.undo'), onPress: () => store.targets.deleteEntity(target.id) },
      ],
    });
  }

  function markPosition(): void {
    const { status, position } = positionState;
    if (position === null) {
      return;
    }
    const ageMs = services.clock.getMonotonicTimeMs() - position.timestampMs;
    const quality = status === 'active' ? classifyFixQuality(position, ageMs) : 'stale';
    if (quality === 'good') {
      savePosition(position);
    } else {
      setUnconfirmedMark({ position, quality, ageMs });
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="car"
        label={t('compass.mark.action')}
        isDisabled={positionState.position === null}
        onPress={markPosition}
      />
      {unconfirmedMark && (
        <ConfirmDialog
          icon="crosshairs-question"
          title={t(`compass.mark.${unconfirmedMark.quality}.title`)}
          message={t(`compass.mark.${unconfirmedMark.quality}.message`, {
            age: formatter.formatAge(unconfirmedMark.ageMs),
            distance: formatter.formatDistance(unconfirmedMark.position.accuracyM).text,
          })}
          confirmLabel={t('compass.mark.saveAnyway')}
          onConfirm={() => savePosition(unconfirmedMark.position)}
          onDismiss={() => setUnconfirmedMark(null)}
        />
      )}
      {targetToRename && (
        <TextPromptDialog
          title={t('compass.mark.renameTitle')}
          label={t('common.name')}
          initialText={targetToRename.name}
          schema={targetNameSchema}
          characterLimit={MAXIMUM_TARGET_NAME_LENGTH}
          onSubmit={(name) => updateTarget(store, targetToRename.id, { name })}
          onDismiss={() => setTargetToRename(null)}
        />
      )}
    </>
  );
}
