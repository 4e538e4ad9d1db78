import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { NoObserverView } from '../../../ui/sky/NoObserverView';
import { PlaceChooser } from '../../../ui/sky/PlaceChooser';
import { useObserver } from '../../../ui/sky/useObserver';
import { DarkThemeScope } from '../../../ui/theme/DarkThemeScope';
import { SkyMap } from './SkyMap';

export function SkyMapScreen({ route }: StackScreenProps<'SkyMap'>): ReactElement {
  const { t } = useLocalization();
  const observer = useObserver();
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  return (
    <DarkThemeScope>
      {observer === null ? (
        <Screen>
          <AppBar title={t('skyMap.title')} />
          <NoObserverView onChoosePlace={() => setIsChoosingPlace(true)} />
        </Screen>
      ) : (
        <SkyMap observer={observer} routeParams={route.params} />
      )}
      {isChoosingPlace && <PlaceChooser onDismiss={() => setIsChoosingPlace(false)} />}
    </DarkThemeScope>
  );
}
