import { type ReactElement, useState } from 'react';

import type { HeadingProblem } from '../../../runtime/orientation/observeCompassState';
import type { Observer } from '../../../runtime/sky/Observer';
import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { HeadingProblemBanner } from '../../../ui/orientation/HeadingProblemBanner';
import { ObserverBanner } from '../../../ui/sky/ObserverBanner';

interface SkyMapBannersProps {
  readonly observer: Observer;
  readonly headingProblem: HeadingProblem | null;
}

export function SkyMapBanners({ observer, headingProblem }: SkyMapBannersProps): ReactElement {
  const { motionSensors } = useRuntime().services;
  const { t } = useLocalization();
  const [isCompassNoticeShown, setIsCompassNoticeShown] = useState(
    !motionSensors.hasSensor('magnetometer'),
  );
  return (
    <>
      <ObserverBanner observer={observer} />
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
