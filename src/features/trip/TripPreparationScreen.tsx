import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/components/AppText';
import { Banner } from '../../ui/components/Banner';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { MapCard } from './MapCard';
import { OrbitsCard } from './OrbitsCard';
import { SatellitesCard } from './SatellitesCard';

export function TripPreparationScreen(): ReactElement {
  const { t } = useLocalization();
  const isOffline = useLiveValue(useRuntime().network)?.isOnline === false;
  return (
    <Screen>
      <AppBar title={t('trip.title')} />
      <ScreenContent style={styles.content}>
        <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.message}>
          {t('trip.message')}
        </AppText>
        {isOffline && (
          <Banner
            icon="cloud-off-outline"
            title={t('map.download.noConnection')}
            message={t('trip.offline')}
          />
        )}
        <MapCard />
        <SatellitesCard />
        <OrbitsCard />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  message: { padding: 4 },
});
