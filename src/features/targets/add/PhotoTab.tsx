import { type ReactElement, useState } from 'react';

import { BYTES_PER_MEGABYTE } from '../../../core/units/dataSize';
import { MAXIMUM_PHOTO_BYTE_COUNT, pickPhoto } from '../../../runtime/pickPhoto';
import { Button } from '../../../ui/components/Button';
import { Spinner } from '../../../ui/components/progressIndicators';
import { AnnouncedStateView, StateView } from '../../../ui/components/StateView';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ScreenContent } from '../../../ui/layout/Screen';
import { PhotoIllustration } from '../targetIllustrations';
import { convertPhoto } from './ChosenPlace';
import type { SourceTabProps } from './useSourceInputs';

type PickStatus = 'idle' | 'reading' | 'too_large' | 'unsupported_format';

function PhotoState({
  inputs,
  changeInputs,
  choosePlace,
  attachPhoto,
}: SourceTabProps): ReactElement {
  const { services } = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const showFailure = useFailureToast();
  const [status, setStatus] = useState<PickStatus>('idle');
  const { photo } = inputs.photos;

  async function choosePhoto(): Promise<void> {
    setStatus('reading');
    const result = await pickPhoto(services).finally(() => setStatus('idle'));
    if (result.status === 'picked') {
      attachPhoto('photo', result.photo);
      choosePlace('photo', convertPhoto(result.photo, localization));
    } else if (result.status !== 'cancelled') {
      setStatus(result.status);
    }
  }

  function showMap(): void {
    attachPhoto('map', photo);
    choosePlace('map');
    changeInputs({ tab: 'map' });
  }

  const onPress = (): void => void choosePhoto().catch(showFailure);
  const chooseAnotherAction = { label: t('targets.photo.chooseAnother'), onPress };

  if (status === 'too_large' || status === 'unsupported_format') {
    return (
      <AnnouncedStateView
        icon="image-broken-variant"
        tone="error"
        title={t('targets.photo.unreadable')}
        message={t(`targets.photo.${status}`, {
          maximum: MAXIMUM_PHOTO_BYTE_COUNT / BYTES_PER_MEGABYTE,
        })}
        primaryAction={chooseAnotherAction}
      />
    );
  }
  if (status === 'idle' && photo?.location === null) {
    const cause = photo.locationProblem ?? (photo.isLocationRedacted ? 'redacted' : 'untagged');
    return (
      <AnnouncedStateView
        icon="image-off-outline"
        tone="error"
        title={t('targets.photo.noLocation')}
        message={t(`targets.photo.${cause}`)}
        primaryAction={{ icon: 'map-marker', label: t('targets.photo.dropPin'), onPress: showMap }}
        secondaryAction={chooseAnotherAction}
      >
        {photo.isLocationRedacted && (
          <Button
            variant="text"
            label={t('common.actions.openSettings')}
            onPress={() => void services.permissions.openSettings().catch(showFailure)}
          />
        )}
      </AnnouncedStateView>
    );
  }
  return (
    <StateView
      illustration={<PhotoIllustration />}
      title={t('targets.photo.title')}
      message={t('targets.photo.message')}
      primaryAction={
        status === 'idle'
          ? { icon: 'image-outline', label: t('targets.photo.choose'), onPress }
          : undefined
      }
    >
      {status === 'reading' && <Spinner size={40} />}
    </StateView>
  );
}

export function PhotoTab(props: SourceTabProps): ReactElement {
  return (
    <ScreenContent>
      <PhotoState {...props} />
    </ScreenContent>
  );
}
