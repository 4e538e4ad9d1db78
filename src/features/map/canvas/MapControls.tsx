import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { computeCenterDistanceDp } from '../../../core/map/viewport';
import type { MapMarker } from '../../../services/media/MapRenderer';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Chip } from '../../../ui/components/Chip';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { MapContent, MissingTileCause } from './MapContent';
import { type MapCameraControl, MINIMUM_REGULAR_HEIGHT } from './useMapCamera';

/** With less free height, the buttons of a full-screen map form a row. */
const MINIMUM_COLUMN_HEIGHT = 210;
const NORTH_BUTTON_HEIGHT = 58;
const MARKER_RADIUS_DP = 18;

interface CameraProps {
  readonly cameraControl: MapCameraControl;
}

interface MapControlsProps extends CameraProps {
  readonly content: MapContent;
  readonly markers: readonly MapMarker[];
  readonly height: number;
  /** Null shows no notice. */
  readonly missingTileCause: MissingTileCause | null;
  readonly onDropPinAtCenter?: () => void;
}

/** Its outline separates it from map colours that resemble its fill. */
export function ControlSurface({
  style,
  children,
}: PropsWithChildren<{ readonly style?: StyleProp<ViewStyle> }>): ReactElement {
  const { colors, isNight } = useAppTheme();
  const borderColor = isNight ? colors.outline : colors.outlineVariant;
  return (
    <View style={[styles.surface, { backgroundColor: colors.surface, borderColor }, style]}>
      {children}
    </View>
  );
}

export function MapButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <ControlSurface>
      <IconButton {...props} />
    </ControlSurface>
  );
}

/** Points north on a rotated map. */
function NorthButton({ cameraControl }: CameraProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { bearingDeg = 0 } = useObservable(cameraControl.liveCamera);
  return (
    <ControlSurface>
      <Touchable
        role="button"
        aria-label={t('map.controls.northUp')}
        onPress={cameraControl.turnNorthUp}
        style={styles.northButton}
      >
        <AppText variant="labelLarge" weight={600} allowFontScaling={false}>
          {formatter.formatBearing(0).unit}
        </AppText>
        <View style={[styles.needle, { transform: [{ rotate: `${-bearingDeg}deg` }] }]}>
          <Icon name="triangle" size={10} color="primary" />
        </View>
      </Touchable>
    </ControlSurface>
  );
}

/** Centres the map on the user, and from there toggles heading-up. */
function LocateButton({ cameraControl }: CameraProps): ReactElement {
  const { t } = useLocalization();
  const hasHeading = useLiveReading(
    useRuntime().heading,
    (value) => typeof value?.trueHeadingDeg === 'number',
  );
  if (cameraControl.mode === 'headingUp') {
    return (
      <MapButton
        icon="navigation"
        color="primary"
        label={t('map.controls.stopHeadingUp')}
        onPress={cameraControl.turnNorthUp}
      />
    );
  }
  return cameraControl.mode === 'following' && hasHeading ? (
    <MapButton
      icon="crosshairs-gps"
      color="primary"
      label={t('map.controls.headingUp')}
      onPress={cameraControl.followHeading}
    />
  ) : (
    <RecenterButton cameraControl={cameraControl} />
  );
}

function RecenterButton({ cameraControl }: CameraProps): ReactElement {
  const { t } = useLocalization();
  return (
    <MapButton
      icon="crosshairs-gps"
      label={t('map.controls.recenter')}
      onPress={cameraControl.resumeFollowing}
    />
  );
}

function ZoomButtons({
  cameraControl,
  isRow,
}: CameraProps & { readonly isRow: boolean }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  return (
    <ControlSurface style={[styles.zoomButtons, isRow && styles.row]}>
      <IconButton
        icon="plus"
        label={t('map.controls.zoomIn')}
        onPress={() => cameraControl.changeZoom(1)}
      />
      <View
        style={[
          isRow ? styles.columnDivider : styles.rowDivider,
          { backgroundColor: colors.outlineVariant },
        ]}
      />
      <IconButton
        icon="minus"
        label={t('map.controls.zoomOut')}
        onPress={() => cameraControl.changeZoom(-1)}
      />
    </ControlSurface>
  );
}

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

/** The notice and the one group of buttons of an interactive map. */
export function MapControls({
  content: { subject, fitPoints, userPosition, topInset = 0, isFullScreen = false },
  cameraControl,
  markers,
  height,
  missingTileCause,
  onDropPinAtCenter,
}: MapControlsProps): ReactElement {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const { idleCamera } = cameraControl;
  const isRotated = Boolean(idleCamera.bearingDeg);
  const columnHeight = MINIMUM_COLUMN_HEIGHT + (isRotated ? NORTH_BUTTON_HEIGHT : 0);
  const isLow = height < (isFullScreen ? topInset + columnHeight : MINIMUM_REGULAR_HEIGHT);
  const isAtTop = isLow && !isFullScreen;
  const isMarkerAtCenter = markers.some(
    ({ position }) => computeCenterDistanceDp(position, idleCamera) < MARKER_RADIUS_DP,
  );
  return (
    <View style={styles.container}>
      {onDropPinAtCenter && !isMarkerAtCenter && (
        <View style={styles.crosshair}>
          <Icon name="plus" size={20} />
        </View>
      )}
      {missingTileCause && !isLow && (
        <View style={styles.notice}>
          <MissingTileNotice
            cause={missingTileCause}
            size={isLargeText ? 'chip' : 'banner'}
            message={onDropPinAtCenter && t('map.noTiles.pinsWork')}
          />
        </View>
      )}
      <View
        style={[
          styles.buttons,
          isLow && styles.buttonRow,
          isAtTop ? styles.atTop : styles.atBottom,
        ]}
      >
        {missingTileCause && isLow && <MissingTileNotice cause={missingTileCause} size="button" />}
        {isRotated && <NorthButton cameraControl={cameraControl} />}
        <ZoomButtons cameraControl={cameraControl} isRow={isLow} />
        {subject && (
          <MapButton
            icon="map-marker-radius"
            label={t('map.controls.centerOn', { name: subject.name })}
            onPress={() => cameraControl.showPoints([subject])}
          />
        )}
        {isFullScreen && userPosition && !fitPoints ? (
          <LocateButton cameraControl={cameraControl} />
        ) : (
          <RecenterButton cameraControl={cameraControl} />
        )}
        {onDropPinAtCenter && (
          <MapButton
            icon="map-marker-plus"
            color="primary"
            label={t('map.controls.dropPin')}
            onPress={onDropPinAtCenter}
          />
        )}
      </View>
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
  surface: { borderRadius: RADII.full, borderWidth: 1 },
  northButton: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  needle: { position: 'absolute', inset: 0, paddingTop: 3, alignItems: 'center' },
  zoomButtons: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  rowDivider: { width: 24, height: 1 },
  columnDivider: { width: 1, height: 24 },
  // The latitude labels and the scale bar are on the left in every language.
  buttons: {
    direction: 'ltr',
    marginHorizontal: SCREEN_MARGIN,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  buttonRow: { flexDirection: 'row', marginHorizontal: 8, gap: 4 },
  atTop: { marginTop: 8 },
  atBottom: { marginTop: 'auto', marginBottom: MINIMUM_TOUCH_SIZE },
});
