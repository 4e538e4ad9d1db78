import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/components/IconButton';
import { IconTile } from '../../ui/components/IconTile';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { TabHeader } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { useLinkSession } from '../link/useLinkSession';
import {
  CameraIllustration,
  GnssIllustration,
  LinkIllustration,
  MeasureIllustration,
} from './toolIllustrations';
import { ToolTile } from './ToolTile';

export function ToolsScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const linkGroup = useObservable(useLinkSession().group);
  const linkStatus = linkGroup === null ? undefined : t('tools.link.active');
  return (
    <Screen>
      <TabHeader title={t('tools.title')}>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScreenContent>
        <View style={styles.grid}>
          <ToolTile tool="link" status={linkStatus} onPress={() => navigation.navigate('Link')}>
            <LinkIllustration />
          </ToolTile>
          <ToolTile tool="measure" onPress={() => navigation.navigate('Measure')}>
            <MeasureIllustration />
          </ToolTile>
          <ToolTile tool="camera" onPress={() => navigation.navigate('CameraOverlay')}>
            <CameraIllustration />
          </ToolTile>
          <ToolTile tool="gnss" onPress={() => navigation.navigate('PrecisePosition')}>
            <GnssIllustration />
          </ToolTile>
        </View>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="kaaba" />}
            title={t('tools.qibla.title')}
            subtitle={t('tools.qibla.description')}
            hasChevron
            onPress={() => navigation.navigate('Qibla')}
          />
          <ListRow
            leading={<IconTile icon="map-outline" />}
            title={t('map.title')}
            subtitle={t('map.description')}
            hasChevron
            onPress={() => navigation.navigate('Map')}
          />
          <ListRow
            leading={<IconTile icon="cloud-download-outline" />}
            title={t('trip.title')}
            subtitle={t('trip.description')}
            hasChevron
            onPress={() => navigation.navigate('TripPreparation')}
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 4, marginBottom: 12 },
});
