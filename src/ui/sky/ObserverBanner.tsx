import { type ReactElement, useMemo, useState } from 'react';

import { formatUtcOffset } from '../../core/astronomy/civilTime';
import { MS_PER_MINUTE } from '../../core/units/time';
import type { Observer } from '../../runtime/sky/Observer';
import { formatObserverName } from '../../runtime/sky/skyNames';
import { Banner, type BannerProps } from '../components/Banner';
import { useLocalization } from '../hooks/useLocalization';
import { useUnixTimeMs } from '../hooks/useUnixTimeMs';
import { PlaceChooser } from './PlaceChooser';

interface ObserverBannerProps extends Pick<BannerProps, 'style'> {
  readonly observer: Observer;
  /** False on a screen that shows no times. */
  readonly showsTimeZone?: boolean;
}

/** Names a last known or chosen place and its time zone. A current fix needs no banner. */
export function ObserverBanner({
  observer,
  showsTimeZone = true,
  style,
}: ObserverBannerProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { source, timeZone } = observer;
  const unixTimeMs = useUnixTimeMs(MS_PER_MINUTE);
  const [isChoosing, setIsChoosing] = useState(false);
  const name = useMemo(
    () => (observer.source === 'current' ? '' : formatObserverName(observer, localization)),
    [observer, localization],
  );
  const zone = formatter.isolateText(
    `${timeZone.replace(/_/g, ' ')}, ${formatUtcOffset(unixTimeMs, timeZone)}`,
  );
  return (
    <>
      {source !== 'current' && (
        <Banner
          icon={source === 'chosen' ? 'map-marker-outline' : 'crosshairs-question'}
          title={t(`skyObjects.observer.${source}`, { name })}
          message={showsTimeZone ? t('skyObjects.observer.timeZone', { zone }) : undefined}
          action={{ label: t('skyObjects.observer.change'), onPress: () => setIsChoosing(true) }}
          style={style}
        />
      )}
      {isChoosing && <PlaceChooser onDismiss={() => setIsChoosing(false)} />}
    </>
  );
}
