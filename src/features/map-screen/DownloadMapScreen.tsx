import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LatLon } from '../../core/geodesy/LatLon';
import type { MapPolyline } from '../../core/map/overlays';
import { type DownloadArea, ROUTE_MARGIN_M } from '../../core/map/tiles/downloadArea';
import {
  computeCenterDistanceDp,
  computeVisibleBounds,
  fitCamera,
  listExtentPoints,
  type MapBounds,
  type MapCamera,
  MAXIMUM_ZOOM,
} from '../../core/map/viewport';
import type { ScreenSize } from '../../core/projection/screenGeometry';
import { IconButton } from '../../ui/components/IconButton';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useIsScreenActive } from '../../ui/hooks/screenActivity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useEntity, useObservable } from '../../ui/hooks/useObservable';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen } from '../../ui/layout/Screen';
import type { StackScreenProps } from '../../ui/navigation/routes';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { MapCanvas } from '../map/canvas/MapCanvas';
import { useShadedAreas } from '../map/download/downloadHooks';
import { type DownloadRequest, EstimatePanel, ProgressPanel } from '../map/download/downloadPanels';
import { suggestAreaName } from '../map/model/download/suggestAreaName';
import { useMapModel } from '../map/useMapModel';
import { MapSearch } from './MapSearch';

/** The frame then spans about 15 km, a day's walk. */
const INITIAL_ZOOM = 10;
/** The room that the buttons take on either side of the frame. */
const FRAME_SIDE_MARGIN = 72;
/** The app bar, the panel and the margins above and below the frame. */
const RESERVED_HEIGHT = 480;
const LARGE_TEXT_RESERVED_HEIGHT = 530;
const MINIMUM_FRAME_HEIGHT = 110;
const CORNER_LENGTH = 24;

/** Dims a map of `mapSize` outside a centred rectangle of `frameSize`. */
function SelectionFrame({
  mapSize,
  frameSize,
}: {
  readonly mapSize: ScreenSize;
  readonly frameSize: ScreenSize;
}): ReactElement {
  const { colors } = useAppTheme();
  const left = (mapSize.width - frameSize.width) / 2;
  const top = (mapSize.height - frameSize.height) / 2;
  const right = left + frameSize.width;
  const bottom = top + frameSize.height;
  const framePath = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const cornerPaths = [
    `M${left} ${top + CORNER_LENGTH}V${top}h${CORNER_LENGTH}`,
    `M${right} ${top + CORNER_LENGTH}V${top}h${-CORNER_LENGTH}`,
    `M${left} ${bottom - CORNER_LENGTH}V${bottom}h${CORNER_LENGTH}`,
    `M${right} ${bottom - CORNER_LENGTH}V${bottom}h${-CORNER_LENGTH}`,
  ];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg {...mapSize}>
        <Path
          d={`M0 0H${mapSize.width}V${mapSize.height}H0Z${framePath}`}
          fill={colors.background}
          fillOpacity={0.55}
          fillRule="evenodd"
        />
        <Path d={framePath} fill="none" stroke={colors.primary} strokeWidth={1.5} />
        <Path
          d={cornerPaths.join('')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** Depends only on the window, so that a panel that grows does not change the area that it describes. */
function useFrameSize(): ScreenSize {
  const { width, height } = useWindowDimensions();
  const reservedHeight = useIsLargeText() ? LARGE_TEXT_RESERVED_HEIGHT : RESERVED_HEIGHT;
  return useMemo(
    () => ({
      width: width - 2 * FRAME_SIDE_MARGIN,
      height: Math.max(MINIMUM_FRAME_HEIGHT, height - reservedHeight),
    }),
    [width, height, reservedHeight],
  );
}

/** The user moves the map below a fixed frame, or searches for where the trip goes. */
function AreaSelection({
  startCamera,
}: {
  readonly startCamera: MapCamera | undefined;
}): ReactElement {
  const { t, language } = useLocalization();
  const [isSearching, setIsSearching] = useState(false);
  const [focusPoints, setFocusPoints] = useState<readonly LatLon[]>();
  const { position } = usePositionState();
  const frameSize = useFrameSize();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const request = useMemo((): DownloadRequest | null => {
    const bounds = camera && computeVisibleBounds(camera, frameSize);
    return (
      bounds && {
        name: suggestAreaName(bounds, language),
        area: { bounds, route: null },
        replacedMapId: null,
      }
    );
  }, [camera, frameSize, language]);

  function showSearchResults(results: readonly LatLon[]): void {
    setIsSearching(false);
    setFocusPoints(results);
  }

  return (
    <>
      <AppBar title={t('map.download.title')} navigationIcon="close">
        <IconButton
          icon="magnify"
          label={t('map.download.findPlace')}
          onPress={() => setIsSearching(true)}
        />
      </AppBar>
      <MapCanvas
        isFullScreen
        hasPanel
        orientation="fixedNorthUp"
        initialCamera={
          startCamera && {
            center: startCamera.center,
            zoom: Math.min(startCamera.zoom, INITIAL_ZOOM),
          }
        }
        fitPoints={position ? [position] : undefined}
        focusPoints={focusPoints}
        maximumFitZoom={INITIAL_ZOOM}
        onViewChange={(view) => {
          if (camera === null || !isSameView(camera, view.camera)) {
            setCamera(view.camera);
          }
        }}
        renderCover={(mapSize) => <SelectionFrame mapSize={mapSize} frameSize={frameSize} />}
      />
      {request && <EstimatePanel request={request} />}
      {isSearching && (
        <MapSearch
          mapCenter={camera?.center ?? null}
          onShow={showSearchResults}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

/** The renderer reports its camera again, with rounding errors, whenever the map is resized. */
function isSameView(first: MapCamera, second: MapCamera): boolean {
  return (
    computeCenterDistanceDp(first.center, second) < 1 && Math.abs(first.zoom - second.zoom) < 0.01
  );
}

function listCorners({ west, south, east, north }: MapBounds): MapPolyline['points'] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
    { lat: south, lon: west },
  ];
}

/** Shows an area that is already chosen. */
function AreaPreview({
  area,
  isDownloading,
}: {
  readonly area: DownloadArea;
  readonly isDownloading: boolean;
}): ReactElement {
  const color = useAppTheme().colors.primary;
  const frameSize = useFrameSize();
  const polylines = useMemo(
    (): MapPolyline[] => [
      area.route
        ? { points: area.route, pattern: 'solid', color, errorM: ROUTE_MARGIN_M }
        : { points: listCorners(area.bounds), pattern: 'solid', color, widthDp: 2 },
    ],
    [area, color],
  );
  const shadedAreas = useShadedAreas(area);
  const extentPoints = listExtentPoints(area.bounds);
  return (
    <MapCanvas
      isFullScreen
      hasPanel
      orientation="fixedNorthUp"
      polylines={polylines}
      shadedAreas={isDownloading ? shadedAreas : undefined}
      fitPoints={extentPoints}
      initialCamera={fitCamera(extentPoints, frameSize, MAXIMUM_ZOOM)}
    />
  );
}

/** Shows the unfinished download if there is one, and closes when that has finished. */
export function DownloadMapScreen({
  navigation,
  route,
}: StackScreenProps<'DownloadMap'>): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const currentDownload = useObservable(store.mapDownload);
  const [lastDownload, setLastDownload] = useState(currentDownload);
  if (currentDownload !== null && currentDownload.mapId !== lastDownload?.mapId) {
    setLastDownload(currentDownload);
  }
  const hasFinished = useEntity(store.offlineMaps, lastDownload?.mapId ?? null) !== undefined;
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (hasFinished && isScreenActive) {
      navigation.goBack();
    }
  }, [hasFinished, isScreenActive, navigation]);

  const download = hasFinished ? lastDownload : currentDownload;
  const isPaused = useObservable(useMapModel().downloader.failure) !== null;
  const stateTitle = t(isPaused ? 'map.download.paused' : 'map.download.running');
  const preset = route.params?.preset;
  const area = (download ?? preset)?.area;
  if (area === undefined) {
    return (
      <Screen bottomInsetColor="surface">
        <AreaSelection startCamera={route.params?.camera} />
      </Screen>
    );
  }
  return (
    <Screen bottomInsetColor="surface">
      <AppBar
        title={download ? stateTitle : t('map.download.title')}
        navigationIcon={download ? 'back' : 'close'}
      />
      <AreaPreview key={download?.mapId} area={area} isDownloading={download !== null} />
      {download ? (
        <ProgressPanel download={download} />
      ) : (
        preset && <EstimatePanel request={preset} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
