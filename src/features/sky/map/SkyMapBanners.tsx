import { type ReactElement, useState } from 'react';

import type { HeadingProblem } from '../../../runtime/orientation/observeCompassState';
import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { HeadingProblemBanner } from '../../../ui/orientation/HeadingProblemBanner';

interface SkyMapBannersProps {
  readonly headingProblem: HeadingProblem | null;
}

export function SkyMapBanners({ headingProblem }: SkyMapBannersProps): ReactElement {
  const { motionSensors } = useRuntime().services;
  const { t } = useLocalization();
  const [isCompassNoticeShown, setIsCompassNoticeShown] = useState(
    !motionSensors.hasSensor('magnetometer'),
  );
  return (
    <>
      {headingProblem !== null && <HeadingProblemBanner problem={headingProblem} />}
      {isCompassNoticeShown && (
        <Banner
          icon="compass-off-outline"
          title={t('compass.dial.unsupported.title')}
          message={t('skyMap.noCompass')}
          action={{
            label: t('common.actions.close'),
            onPress: () => setIsCompassNoticeShown(false),
          }}
        />
      )}
    </>
  );
}
