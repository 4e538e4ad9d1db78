import { type ReactElement, useState } from 'react';

import { formatUtcOffset } from '../../core/astronomy/civilTime';
import { MS_PER_MINUTE } from '../../core/units/time';
import { Banner, type BannerProps } from '../../ui/components/Banner';
import { useUnixTimeMs } from '../../ui/hooks/clockHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import type { Observer } from './model/Observer';
import { PlaceChooser } from './PlaceChooser';
import { useObserverName } from './useObserver';
import { useStoredPlace } from './useStoredPlace';

export const OBSERVER_ICONS = {
  chosen: 'map-marker-outline',
  lastKnown: 'crosshairs-question',
} as const;

interface ObserverBannerProps extends Pick<BannerProps, 'style'> {
  readonly observer: Observer;
  /** False on a screen that shows no times. */
  readonly showsTimeZone?: boolean;
}

/** Names a last known or chosen place, with its age and time zone. A current fix needs no banner. */
export function ObserverBanner({
  observer,
  showsTimeZone = true,
  style,
}: ObserverBannerProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { source, timeZone } = observer;
  const unixTimeMs = useUnixTimeMs(MS_PER_MINUTE);
  const [isChoosing, setIsChoosing] = useState(false);
  const name = useObserverName(observer);
  const zone = formatter.isolateText(formatUtcOffset(unixTimeMs, timeZone));
  const storedPlace = useStoredPlace(observer);
  const lastFix = source === 'lastKnown' ? storedPlace : null;
  const details = [
    lastFix && formatter.formatAge(lastFix.ageMs),
    showsTimeZone && t('skyObjects.observer.timeZone', { zone }),
  ].filter(Boolean);
  return (
    <>
      {source !== 'current' && (
        <Banner
          icon={OBSERVER_ICONS[source]}
          title={t(`skyObjects.observer.${source}`, { name })}
          message={details.length > 0 ? details.join(' · ') : undefined}
          tone={lastFix?.doubt ? 'warning' : undefined}
          action={{ label: t('skyObjects.observer.change'), onPress: () => setIsChoosing(true) }}
          style={style}
        />
      )}
      {isChoosing && (
        <PlaceChooser
          purpose={observer.isPlanned ? 'planning' : 'position'}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
