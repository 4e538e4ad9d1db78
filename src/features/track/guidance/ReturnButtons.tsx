import type { ReactElement } from 'react';

import type { ActiveTrack } from '../../../runtime/track/ActiveTrack';
import { Button } from '../../../ui/components/Button';
import { ButtonRow } from '../../../ui/components/ButtonRow';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';

export function ReturnButtons({ track }: { readonly track: ActiveTrack }): ReactElement {
  const { track: recorder } = useRuntime();
  const { t } = useLocalization();
  const { hasArrived, hasCheckpoint } = useLiveReading(recorder.guidance, (guidance) => ({
    hasArrived: guidance?.status === 'arrived',
    hasCheckpoint: Boolean(guidance?.nextCheckpoint),
  }));
  const canKeepRecording = !hasCheckpoint && track.getSession().copiedPart === null;
  return (
    <ButtonRow>
      {hasCheckpoint && (
        <Button
          variant="tonal"
          icon="skip-next"
          label={t('track.actions.skip')}
          onPress={() => recorder.skipCheckpoint()}
        />
      )}
      {canKeepRecording && (
        <Button
          variant="tonal"
          icon="record-circle-outline"
          label={t('track.actions.keepRecording')}
          onPress={() => recorder.cancelReturn()}
        />
      )}
      <Button
        variant={hasArrived ? 'filled' : 'tonal'}
        icon={hasArrived ? 'check' : 'stop'}
        label={t(hasArrived ? 'common.actions.done' : 'track.actions.stop')}
        onPress={() => recorder.stopTrack()}
      />
    </ButtonRow>
  );
}
