import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { DarkThemeScope } from '../../../ui/theme/DarkThemeScope';
import { NoObserverView } from '../../observer/NoObserverView';
import { PlaceChooser } from '../../observer/PlaceChooser';
import { PlaceQuestion } from '../../observer/PlaceQuestion';
import { useObserver } from '../../observer/useObserver';
import { useStoredPlace } from '../../observer/useStoredPlace';
import { SkyMap } from './SkyMap';
import { useChosenTime } from './time/mapTimeHooks';

export function SkyMapScreen({ route }: StackScreenProps<'SkyMap'>): ReactElement {
  const { t } = useLocalization();
  const [chosenTimeMs, setChosenTimeMs] = useChosenTime(route.params);
  // The present sky is the one that the user points at, so a planned place needs a chosen time.
  const observer = useObserver(chosenTimeMs === null ? 'currentFix' : 'chosenPlace');
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const storedPlace = useStoredPlace(observer);
  const choosePlace = (): void => setIsChoosingPlace(true);

  function renderState(state: ReactElement): ReactElement {
    return (
      <Screen>
        <AppBar title={t('skyMap.title')} />
        {state}
      </Screen>
    );
  }

  function renderContent(): ReactElement {
    if (observer === null) {
      return renderState(<NoObserverView onChoosePlace={choosePlace} />);
    }
    if (storedPlace?.doubt && !observer.isPlanned) {
      return renderState(
        <PlaceQuestion
          observer={observer}
          doubt={storedPlace.doubt}
          ageMs={storedPlace.ageMs}
          onConfirm={storedPlace.confirmPlace}
          onChoosePlace={choosePlace}
        />,
      );
    }
    return (
      <SkyMap
        observer={observer}
        routeParams={route.params}
        chosenTimeMs={chosenTimeMs}
        onChooseTime={setChosenTimeMs}
      />
    );
  }

  return (
    <DarkThemeScope>
      {renderContent()}
      {isChoosingPlace && (
        <PlaceChooser purpose="position" onDismiss={() => setIsChoosingPlace(false)} />
      )}
    </DarkThemeScope>
  );
}
