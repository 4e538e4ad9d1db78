import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import {
  mapNameSchema,
  MAXIMUM_MAP_NAME_LENGTH,
  type OfflineMap,
} from '../../../store/offlineMaps';
import { AppText } from '../../../ui/components/AppText';
import { IconButton } from '../../../ui/components/IconButton';
import { ListRow } from '../../../ui/components/ListRow';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ActionMenu, type MenuAction } from '../../../ui/overlays/ActionMenu';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';
import { useMapModel } from '../useMapModel';
import { describeOfflineMap, formatFileSize } from './describeOfflineMap';
import { MapThumbnail } from './MapThumbnail';

/** Opens the map on its area. Its menu renames, updates and deletes it. */
export function OfflineMapRow({ map }: { readonly map: OfflineMap }): ReactElement {
  const { store } = useRuntime();
  const { deleteMap } = useMapModel();
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const showFailure = useFailureToast();
  const rowRef = useRef<ViewInstance>(null);
  const [menuY, setMenuY] = useState<number | null>(null);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const { id, name, area } = map;
  const size = formatFileSize(map.byteCount, localization).text;

  // One download runs at a time.
  const isDownloading = useObservable(store.mapDownload) !== null;
  const updateAction: MenuAction | undefined = area && {
    icon: 'refresh',
    label: t('map.offlineMaps.update'),
    onPress: () =>
      navigation.navigate('DownloadMap', { preset: { name, area, replacedMapId: id } }),
  };
  const actions: MenuAction[] = [
    {
      icon: 'pencil-outline',
      label: t('common.actions.rename'),
      onPress: () => setDialog('rename'),
    },
    ...(updateAction && !isDownloading ? [updateAction] : []),
    {
      icon: 'trash-can-outline',
      label: t('common.actions.delete'),
      isDestructive: true,
      onPress: () => setDialog('delete'),
    },
  ];
  return (
    <View ref={rowRef} style={styles.row}>
      <View style={styles.description}>
        <ListRow
          leading={<MapThumbnail map={map} />}
          title={name}
          subtitle={describeOfflineMap(map, localization)}
          stacksTrailing
          trailing={<AppText variant="titleMedium">{size}</AppText>}
          onPress={() => navigation.push('Map', { offlineMapId: id })}
        />
      </View>
      <IconButton
        icon="dots-vertical"
        color="onSurfaceVariant"
        label={t('map.offlineMaps.menu', { name })}
        onPress={() => setMenuY(rowRef.current?.getBoundingClientRect().bottom ?? 0)}
      />
      {menuY !== null && (
        <ActionMenu
          label={name}
          actions={actions}
          anchorY={menuY}
          onDismiss={() => setMenuY(null)}
        />
      )}
      {dialog === 'rename' && (
        <TextPromptDialog
          title={t('common.actions.rename')}
          label={t('map.offlineMaps.name')}
          initialText={name}
          schema={mapNameSchema}
          characterLimit={MAXIMUM_MAP_NAME_LENGTH}
          onSubmit={(newName) => store.offlineMaps.updateEntity(id, { name: newName })}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('map.offlineMaps.deleteTitle', { name })}
          message={t('map.offlineMaps.deleteMessage', { size })}
          confirmLabel={t('common.actions.delete')}
          onConfirm={() => void deleteMap(id).catch(showFailure)}
          onDismiss={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1, marginEnd: -12 },
});
