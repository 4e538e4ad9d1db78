import type { ReactElement } from 'react';

import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { ObserverGate } from '../ObserverGate';
import { useSatellites } from '../useSatelliteCatalog';
import { SatelliteOverview } from './SatelliteOverview';

export function SatellitesScreen(): ReactElement {
  const { t } = useLocalization();
  const satellites = useSatellites();
  return (
    <Screen>
      <AppBar title={t('sky.satellites.title')} />
      <ObserverGate>
        {(view) => satellites && <SatelliteOverview satellites={satellites} {...view} />}
      </ObserverGate>
    </Screen>
  );
}
