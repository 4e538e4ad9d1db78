import type { ReactElement } from 'react';

import { findSkyObject } from '../../../core/astronomy/catalogs';
import { computeSatelliteEcefKm } from '../../../core/astronomy/satellites/propagation';
import { MS_PER_MINUTE } from '../../../core/units/time';
import { Button } from '../../../ui/components/Button';
import { StateView } from '../../../ui/components/StateView';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { ObserverBanner } from '../../observer/ObserverBanner';
import { ObserverGate } from '../ObserverGate';
import { skyStyles } from '../skyStyles';
import { useSatellites } from '../useSatelliteCatalog';
import { NaturalObjectDetails } from './NaturalObjectDetails';
import { ObjectHeader } from './ObjectHeader';
import { SatelliteDetails } from './SatelliteDetails';

export function SkyObjectScreen({
  route,
  navigation,
}: StackScreenProps<'SkyObject'>): ReactElement {
  const { t } = useLocalization();
  const satellites = useSatellites();
  const nowMs = useUnixTimeMs(MS_PER_MINUTE);
  const { objectId } = route.params;
  const object = findSkyObject(objectId, satellites ?? []);

  if (object === null) {
    return (
      <Screen>
        <AppBar />
        {satellites && (
          <StateView
            icon="satellite-variant"
            tone="neutral"
            title={t('sky.detail.missingTitle')}
            message={t('skySatellites.expired.message')}
            primaryAction={{
              label: t('skySatellites.update'),
              onPress: () => navigation.navigate('Satellites'),
            }}
          />
        )}
      </Screen>
    );
  }
  const hasPosition = object.kind !== 'satellite' || computeSatelliteEcefKm(object, nowMs) !== null;
  return (
    <Screen
      footer={
        hasPosition && (
          <Button
            icon="target"
            label={t('sky.detail.point')}
            onPress={() => navigation.navigate('SkyMap', { objectId }, { pop: true })}
          />
        )
      }
    >
      <AppBar />
      <ObserverGate>
        {(view) => (
          <ScreenContent>
            <ObjectHeader object={object} {...view} />
            <ObserverBanner observer={view.observer} style={skyStyles.block} />
            {object.kind === 'satellite' ? (
              <SatelliteDetails satellite={object} {...view} />
            ) : (
              <NaturalObjectDetails object={object} {...view} />
            )}
          </ScreenContent>
        )}
      </ObserverGate>
    </Screen>
  );
}
