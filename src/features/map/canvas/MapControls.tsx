import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeCenterDistanceDp } from '../../../core/map/viewport';
import type { MapMarker } from '../../../services/media/MapRenderer';
import { Banner } from '../../../ui/components/Banner';
import { Chip } from '../../../ui/components/Chip';
import { Icon } from '../../../ui/components/Icon';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { CameraButtons, computeColumnHeight } from './CameraButtons';
import { MapButton } from './MapButton';
import type { MapContent, MissingTileCause } from './MapContent';
import type { MapCameraControl } from './useMapCamera';

/** The attribution is below the buttons. */
const BOTTOM_MARGIN = 36;
const MINIMUM_TOP_MARGIN = 4;
/** A banner of two lines with its margins. */
const NOTICE_HEIGHT = 84;
const MARKER_RADIUS_DP = 18;

interface MissingTileNoticeProps {
  readonly cause: MissingTileCause;
  readonly size: 'button' | 'chip' | 'banner';
  readonly message?: string;
}

function MissingTileNotice({ cause, size, message }: MissingTileNoticeProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const icon = cause === 'uncovered' ? 'map-outline' : 'cloud-off-outline';
  const title = t(`map.noTiles.${cause}`);
  const onPress = (): void => navigation.navigate('OfflineMaps');
  switch (size) {
    case 'button':
      return <MapButton icon={icon} label={title} onPress={onPress} />;
    case 'chip':
      return (
        <Chip
          tone="neutral"
          icon={icon}
          label={title}
          trailingIcon="chevron-right"
          onPress={onPress}
        />
      );
    case 'banner':
      return (
        <Banner
          icon={icon}
          title={title}
          message={message}
          action={{ label: t('map.noTiles.action'), onPress }}
          style={styles.banner}
        />
      );
  }
}

interface MapControlsProps {
  readonly content: MapContent;
  readonly cameraControl: MapCameraControl;
  readonly markers: readonly MapMarker[];
  readonly height: number;
  /** Null shows no notice. */
  readonly missingTileCause: MissingTileCause | null;
  readonly onDropPinAtCenter?: () => void;
}

/** The notice and the buttons of an interactive map. On a low map or below a toolbar, the notice is one more button. */
export function MapControls({
  content: { subject, topInset = 0 },
  cameraControl,
  markers,
  height,
  missingTileCause,
  onDropPinAtCenter,
}: MapControlsProps): ReactElement {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const freeHeight = height - Math.max(topInset, MINIMUM_TOP_MARGIN) - BOTTOM_MARGIN;
  // With the locate button and the north button.
  const buttonCount = 2 + Number(Boolean(subject)) + Number(Boolean(onDropPinAtCenter));
  const hasRoomForNotice =
    topInset === 0 && freeHeight >= computeColumnHeight(buttonCount) + NOTICE_HEIGHT;
  const hasNoticeButton = missingTileCause !== null && !hasRoomForNotice;
  const isMarkerAtCenter = markers.some(
    ({ position }) =>
      computeCenterDistanceDp(position, cameraControl.idleCamera) < MARKER_RADIUS_DP,
  );
  return (
    <View style={styles.container}>
      {onDropPinAtCenter && !isMarkerAtCenter && (
        <View style={styles.crosshair}>
          <Icon name="plus" size={20} />
        </View>
      )}
      {missingTileCause && !hasNoticeButton && (
        <View style={styles.notice}>
          <MissingTileNotice
            cause={missingTileCause}
            size={isLargeText ? 'chip' : 'banner'}
            message={onDropPinAtCenter && t('map.noTiles.pinsWork')}
          />
        </View>
      )}
      <CameraButtons commands={cameraControl} bottom={BOTTOM_MARGIN} height={freeHeight}>
        {subject && (
          <MapButton
            icon="map-marker-radius"
            label={t('map.controls.centerOn', { name: subject.name })}
            onPress={() => cameraControl.showPoints([subject])}
          />
        )}
        {hasNoticeButton && <MissingTileNotice cause={missingTileCause} size="button" />}
        {onDropPinAtCenter && (
          <MapButton
            icon="map-marker-plus"
            color="primary"
            label={t('map.controls.dropPin')}
            onPress={onDropPinAtCenter}
          />
        )}
      </CameraButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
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
  banner: { flex: 1 },
});
