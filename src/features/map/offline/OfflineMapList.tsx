import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../core/geodesy/LatLon';
import type { OfflineMap } from '../../../store/offlineMaps';
import { IconButton } from '../../../ui/components/IconButton';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { MapCanvas } from '../canvas/MapCanvas';
import { deleteOfflineMap } from '../model/offlineMapFiles';
import { describeOfflineMap, formatFileSize } from './describeOfflineMap';

/** The centre is first, so that an extent of more than 180° is not fitted across the antimeridian. */
function listExtentPoints({ west, south, east, north }: OfflineMap): LatLon[] {
  return [
    { lat: (south + north) / 2, lon: (west + east) / 2 },
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

/** A picture of the selected map, by default the newest, above the rows. `maps` is not empty. */
export function OfflineMapList({ maps }: { readonly maps: readonly OfflineMap[] }): ReactElement {
  const runtime = useRuntime();
  const localization = useLocalization();
  const { t } = localization;
  const showFailure = useFailureToast();
  const [selectedMapId, setSelectedMapId] = useState<string | null>(null);
  const [mapToDelete, setMapToDelete] = useState<OfflineMap | null>(null);
  const sortedMaps = [...maps].sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  const selectedMap = maps.find(({ id }) => id === selectedMapId) ?? sortedMaps[0];
  return (
    <>
      <MapCanvas
        key={selectedMap.id}
        isStatic
        offlineMap={selectedMap}
        fitPoints={listExtentPoints(selectedMap)}
        userPosition={null}
      />
      <ListGroup>
        {sortedMaps.map((map) => (
          <View key={map.id} style={styles.row}>
            <View style={styles.description}>
              <ListRow
                leading={
                  <IconTile
                    icon={map === selectedMap ? 'map' : 'map-outline'}
                    tone={map === selectedMap ? 'primary' : 'neutral'}
                  />
                }
                title={map.name}
                subtitle={describeOfflineMap(map, localization)}
                onPress={() => setSelectedMapId(map.id)}
              />
            </View>
            <IconButton
              icon="trash-can-outline"
              color="onSurfaceVariant"
              label={t('map.offlineMaps.deleteLabel', { name: map.name })}
              onPress={() => setMapToDelete(map)}
            />
          </View>
        ))}
      </ListGroup>
      {mapToDelete && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('map.offlineMaps.deleteTitle', { name: mapToDelete.name })}
          message={t('map.offlineMaps.deleteMessage', {
            size: formatFileSize(mapToDelete.byteCount, localization),
          })}
          confirmLabel={t('common.actions.delete')}
          onConfirm={() => void deleteOfflineMap(runtime, mapToDelete.id).catch(showFailure)}
          onDismiss={() => setMapToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  description: { flex: 1 },
});
