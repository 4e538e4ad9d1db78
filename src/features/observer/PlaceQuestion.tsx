import type { ReactElement } from 'react';

import { AnnouncedStateView } from '../../ui/components/StateView';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { ScreenContent } from '../../ui/layout/Screen';
import type { Observer } from './model/Observer';
import type { PlaceDoubt } from './model/placeDoubt';
import { useObserverName } from './useObserver';

interface PlaceQuestionProps {
  readonly observer: Observer;
  readonly doubt: PlaceDoubt;
  readonly ageMs: number;
  readonly onConfirm: () => void;
  readonly onChoosePlace: () => void;
}

/** Replaces a direction until a fix, a choice or a confirmation says where the user is. */
export function PlaceQuestion({
  observer,
  doubt,
  ageMs,
  onConfirm,
  onChoosePlace,
}: PlaceQuestionProps): ReactElement {
  const { t, formatter } = useLocalization();
  const name = useObserverName(observer);
  const lastPlace = t('qibla.place.last', { name, age: formatter.formatAge(ageMs) });
  return (
    <ScreenContent>
      <AnnouncedStateView
        icon="crosshairs-question"
        tone="neutral"
        title={t('qibla.place.title')}
        message={`${lastPlace} ${t(`qibla.place.${doubt}`)}`}
        primaryAction={{ label: t('skyObjects.observer.choose'), onPress: onChoosePlace }}
        secondaryAction={{ label: t('qibla.place.confirm'), onPress: onConfirm }}
      />
    </ScreenContent>
  );
}
