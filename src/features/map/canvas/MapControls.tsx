import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../ui/components/Banner';
import { Chip } from '../../../ui/components/Chip';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ToastAvoidingView } from '../../../ui/overlays/ToastHost';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { MissingTileCause } from './useBaseMap';
import type { MapCameraControl } from './useMapCamera';

/** A lower map has no room for a banner above a column of buttons. */
const MINIMUM_REGULAR_HEIGHT = 380;

interface MapControlsProps {
  readonly cameraControl: MapCameraControl;
  readonly height: number;
  /** Null while tiles are drawn or still expected. */
  readonly missingTileCause: MissingTileCause | null;
  readonly hasCrosshair: boolean;
  readonly onDropPinAtCenter?: () => void;
}

/** Its outline separates it from map colours that resemble its fill. */
export function MapButton(props: ComponentProps<typeof IconButton>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <IconButton {...props} />
    </View>
  );
}

/** The notice and the buttons of an interactive map. */
export function MapControls({
  cameraControl,
  height,
  missingTileCause,
  hasCrosshair,
  onDropPinAtCenter,
}: MapControlsProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isLow = height < MINIMUM_REGULAR_HEIGHT;
  const isCompact = useIsLargeText() || isLow;

  function renderNotice(): ReactElement | null {
    if (missingTileCause === null) {
      return null;
    }
    const icon = missingTileCause === 'uncovered' ? 'map-outline' : 'cloud-off-outline';
    const title = t(`map.noTiles.${missingTileCause}`);
    const openOfflineMaps = (): void => navigation.navigate('OfflineMaps');
    if (isLow && onDropPinAtCenter === undefined) {
      // A chip would cover the trail or the markers that the camera fits.
      return (
        <View style={styles.corner}>
          <MapButton icon={icon} label={title} onPress={openOfflineMaps} />
        </View>
      );
    }
    return isCompact ? (
      <Chip
        tone="neutral"
        icon={icon}
        label={title}
        trailingIcon="chevron-right"
        onPress={openOfflineMaps}
      />
    ) : (
      <Banner
        icon={icon}
        title={title}
        message={onDropPinAtCenter && t('map.noTiles.pinsWork')}
        action={{ label: t('map.noTiles.action'), onPress: openOfflineMaps }}
        style={styles.banner}
      />
    );
  }

  return (
    <View style={styles.container}>
      {hasCrosshair && (
        <View style={styles.crosshair}>
          <Icon name="plus" size={20} color="outline" />
        </View>
      )}
      <View style={styles.notice}>{renderNotice()}</View>
      <ToastAvoidingView style={[styles.buttons, isLow && styles.buttonRow]}>
        <MapButton
          icon="plus"
          label={t('map.controls.zoomIn')}
          onPress={() => cameraControl.changeZoom(1)}
        />
        <MapButton
          icon="minus"
          label={t('map.controls.zoomOut')}
          onPress={() => cameraControl.changeZoom(-1)}
        />
        <MapButton
          icon="crosshairs-gps"
          label={t('map.controls.recenter')}
          onPress={cameraControl.resumeFollowing}
        />
        {onDropPinAtCenter && (
          <MapButton
            icon="map-marker-plus"
            color="primary"
            label={t('map.controls.dropPin')}
            onPress={onDropPinAtCenter}
          />
        )}
      </ToastAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  notice: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: RADII.full, borderWidth: StyleSheet.hairlineWidth },
  banner: { flex: 1 },
  corner: { direction: 'ltr', flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  // The latitude labels and the scale bar are on the left in every language.
  buttons: {
    direction: 'ltr',
    marginHorizontal: 12,
    marginBottom: 48,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  buttonRow: { flexDirection: 'row', marginBottom: 32, gap: 2 },
});
