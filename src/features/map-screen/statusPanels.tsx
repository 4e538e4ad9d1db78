import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnouncedBanner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { CoordinateText } from '../../ui/components/CoordinateText';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { Reading } from '../../ui/components/Reading';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { MarkHereButton } from '../compass/targets/MarkHereButton';
import type { MissingTileCause } from '../map/canvas/MapContent';
import { MapPanel } from '../map/MapPanel';

/** The user's altitude and coordinates, or why they are unknown. */
export function PositionPanel(): ReactElement {
  const { t, formatter } = useLocalization();
  const positionState = usePositionState();
  const { position, status } = positionState;
  const color = status === 'active' ? 'onSurface' : 'onSurfaceVariant';
  return (
    <MapPanel>
      <LocationBanner state={positionState} isCollapsible />
      {position && (
        <View style={styles.position}>
          <View style={styles.readings}>
            <Reading
              size="large"
              color={color}
              label={t('map.panel.altitude')}
              quantity={
                position.altitudeM === null ? null : formatter.formatLength(position.altitudeM)
              }
            />
            <CoordinateText position={position} variant="bodyMedium" color={color} />
          </View>
          <MarkHereButton />
        </View>
      )}
    </MapPanel>
  );
}

interface MissingMapPanelProps {
  readonly cause: MissingTileCause;
  /** Absent from a build without a tile server. */
  readonly onDownload?: () => void;
}

export function MissingMapPanel({ cause, onDownload }: MissingMapPanelProps): ReactElement {
  const { t } = useLocalization();
  const positionState = usePositionState();
  const isOffline = cause === 'offline';
  return (
    <MapPanel
      footer={
        !isOffline &&
        onDownload && (
          <Button icon="download" label={t('map.download.thisArea')} onPress={onDownload} />
        )
      }
    >
      <LocationBanner state={positionState} isCollapsible />
      <AnnouncedBanner
        icon={isOffline ? 'cloud-off-outline' : 'map-outline'}
        title={t(`map.noTiles.${cause}`)}
        message={t('map.noTiles.targetsWork')}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  position: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  readings: { flexGrow: 1, flexShrink: 1 },
});
