import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../ui/hooks/useLocalization';
import { TabHeader } from '../../ui/layout/AppBar';
import { Screen } from '../../ui/layout/Screen';
import { NoObserverView } from '../../ui/sky/NoObserverView';
import { ObserverBanner } from '../../ui/sky/ObserverBanner';
import { PlaceChooser } from '../../ui/sky/PlaceChooser';
import { useObserver } from '../../ui/sky/useObserver';

export function SkyScreen(): ReactElement {
  const { t } = useLocalization();
  const observer = useObserver();
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.sky')} />
      {observer ? (
        <ObserverBanner observer={observer} />
      ) : (
        <NoObserverView onChoosePlace={() => setIsChoosingPlace(true)} />
      )}
      {isChoosingPlace && <PlaceChooser onDismiss={() => setIsChoosingPlace(false)} />}
    </Screen>
  );
}
