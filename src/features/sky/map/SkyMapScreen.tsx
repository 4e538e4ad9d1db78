import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { DarkThemeScope } from '../../../ui/theme/DarkThemeScope';
import { NoObserverView } from '../../observer/NoObserverView';
import { PlaceChooser } from '../../observer/PlaceChooser';
import { useObserver } from '../../observer/useObserver';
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
