import { type ReactElement, useState } from 'react';

import {
  computeLevelOffset,
  type RestingPose,
  type ZeroingError,
} from '../../../core/measure/inclination';
import type { Observable } from '../../../core/state/Observable';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { Dialog } from '../../../ui/overlays/Dialog';
import type { LevelState } from '../model/observeLevel';
import { useRestingCapture } from './useRestingCapture';

interface ZeroingDialogProps {
  readonly level: Observable<LevelState | null>;
  readonly onDismiss: () => void;
}

/** Takes two readings, a half turn apart, and stores the offset of the side that the phone is on. */
export function ZeroingDialog({ level, onDismiss }: ZeroingDialogProps): ReactElement {
  const { store, feedback } = useRuntime();
  const { t } = useLocalization();
  const offsets = useObservable(store.levelOffsets);
  const [firstPose, setFirstPose] = useState<RestingPose | null>(null);
  const [error, setError] = useState<ZeroingError | null>(null);

  function finishZeroing(first: RestingPose, second: RestingPose): void {
    const result = computeLevelOffset(first, second);
    if ('error' in result) {
      setError(result.error);
      setFirstPose(result.error === 'not_turned' ? first : null);
      feedback.announceEvent(t(`measure.zeroing.${result.error}`));
      return;
    }
    store.levelOffsets.setValue({ ...offsets, [first.side]: result.offset });
    feedback.confirmSave({ message: t('measure.zeroing.saved') });
    onDismiss();
  }

  const { isCapturing, startCapture } = useRestingCapture(level, (pose) => {
    if (firstPose === null) {
      setError(null);
      setFirstPose(pose);
      feedback.announceEvent(t('measure.zeroing.secondStep'));
    } else {
      finishZeroing(firstPose, pose);
    }
  });

  function resetOffsets(): void {
    store.levelOffsets.setValue({});
    feedback.confirmSave({
      message: t('measure.zeroing.cleared'),
      actions: [
        { label: t('common.actions.undo'), onPress: () => store.levelOffsets.setValue(offsets) },
      ],
    });
    onDismiss();
  }

  return (
    <Dialog
      icon={firstPose ? 'rotate-right' : 'spirit-level'}
      title={t('measure.zeroing.title')}
      onDismiss={onDismiss}
    >
      {error && <Banner tone="error" icon="alert-circle" title={t(`measure.zeroing.${error}`)} />}
      <AppText color="onSurfaceVariant" align="center">
        {t(firstPose ? 'measure.zeroing.secondStep' : 'measure.zeroing.firstStep')}
      </AppText>
      <ButtonRow>
        <Button variant="tonal" label={t('common.actions.cancel')} onPress={onDismiss} />
        <Button
          label={t(isCapturing ? 'measure.zeroing.keepStill' : 'common.actions.continue')}
          isDisabled={isCapturing}
          onPress={startCapture}
        />
      </ButtonRow>
      {Object.keys(offsets).length > 0 && (
        <Button variant="text" label={t('measure.reset')} onPress={resetOffsets} />
      )}
    </Dialog>
  );
}
