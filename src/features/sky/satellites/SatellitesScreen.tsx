import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../ui/components/Banner';
import { IconButton } from '../../../ui/components/IconButton';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ObserverGate } from '../ObserverGate';
import { useSatellites } from '../useSatelliteCatalog';
import { SatelliteOverview } from './SatelliteOverview';
import { useElementActions } from './useElementActions';

export function SatellitesScreen(): ReactElement {
  const { t } = useLocalization();
  const satellites = useSatellites();
  const actions = useElementActions();
  return (
    <Screen>
      <AppBar title={t('skySatellites.title')}>
        <IconButton
          icon="file-import-outline"
          label={t('skySatellites.import')}
          isDisabled={actions.isBusy}
          onPress={actions.importFile}
        />
        <IconButton
          icon="refresh"
          label={t('skySatellites.update')}
          isDisabled={actions.isBusy}
          onPress={actions.downloadUpdate}
        />
      </AppBar>
      {actions.banner && <Banner {...actions.banner} style={styles.banner} />}
      <ObserverGate>
        {(view) =>
          satellites && <SatelliteOverview satellites={satellites} actions={actions} {...view} />
        }
      </ObserverGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN },
});
