import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeSphericalDistanceM } from '../../core/geodesy/distance';
import type { LatLon } from '../../core/geodesy/LatLon';
import { listExtentPoints } from '../../core/map/viewport';
import { isLocated } from '../../runtime/destinations/Destination';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { Screen } from '../../ui/layout/Screen';
import type { StackScreenProps } from '../../ui/navigation/routes';
import { MapCanvas } from '../map/canvas/MapCanvas';
import type { MapViewState } from '../map/canvas/MapContent';
import { releaseUnsavedDestination, UNSAVED_DESTINATION_ID } from '../map/model/unsavedDestination';
import type { TrailContent } from '../track/drawing/TrailMap';
import { useActiveTrack } from '../track/useTrackRecorder';
import { MapSearch } from './MapSearch';
import { type MapSelection, selectMapPlace, selectPosition } from './MapSelection';
import { SEARCH_BAR_HEIGHT, SearchBar } from './SearchBar';
import { SelectionPanel } from './SelectionPanel';
import { MissingMapPanel, PositionPanel } from './statusPanels';
import { TrailReporter } from './TrailReporter';
import { useSelectionMarkers } from './useSelectionMarkers';

/** The lowest zoom that has huts, water and street names. */
const INITIAL_ZOOM = 14;
/** The view of a nearer search result includes the user, and still has paths and contours. */
const NEAR_RESULT_DISTANCE_M = 2500;

/** The unsaved place that guidance leads to, or null. */
function useGuidedPlace(): MapSelection | null {
  const { store } = useRuntime();
  const place = useObservable(store.unsavedDestination);
  const isGuided = useObservable(store.activeGuidance)?.destinationId === UNSAVED_DESTINATION_ID;
  return place !== null && isGuided ? { ...place, colour: null } : null;
}

export function MapScreen({ navigation, route }: StackScreenProps<'Map'>): ReactElement {
  const { destinations, position, services, store } = useRuntime();
  const localization = useLocalization();
  const insets = useSafeAreaInsets();
  const [view, setView] = useState<MapViewState | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [searchResults, setSearchResults] = useState<readonly MapSelection[]>([]);
  /** A destination is held by its ID, so that the selection follows a friend who moves. */
  const [choice, setChoice] = useState<MapSelection | string | null>(null);
  const [focusPoints, setFocusPoints] = useState<readonly LatLon[] | undefined>(() => {
    const offlineMap = store.offlineMaps.getEntity(route.params?.offlineMapId ?? '');
    return offlineMap && listExtentPoints(offlineMap);
  });
  useEffect(() => () => releaseUnsavedDestination(store), [store]);

  const allDestinations = useLiveValue(destinations);
  const targets = useMemo(
    () => allDestinations.filter(isLocated).filter(({ id }) => id !== UNSAVED_DESTINATION_ID),
    [allDestinations],
  );
  const selection =
    typeof choice === 'string' ? (targets.find(({ id }) => id === choice) ?? null) : choice;
  const activeTrack = useActiveTrack();
  const [trail, setTrail] = useState<TrailContent | null>(null);
  const guidedPlace = useGuidedPlace();
  const pinnedPlaces = guidedPlace ? [...searchResults, guidedPlace] : searchResults;
  const selectionMarkers = useSelectionMarkers(selection, pinnedPlaces, view?.camera, setChoice);
  const openDownload = services.mapRenderer.onlineSource
    ? () => navigation.navigate('DownloadMap', { camera: view?.camera })
    : undefined;

  function showSearchResults(results: readonly MapSelection[]): void {
    const isSingleResult = results.length === 1;
    setIsSearching(false);
    setChoice(isSingleResult ? results[0] : null);
    setSearchResults(isSingleResult ? [] : results);
    const userPosition = position.state.getValue().position;
    const isUserNear =
      userPosition && computeSphericalDistanceM(userPosition, results[0]) < NEAR_RESULT_DISTANCE_M;
    setFocusPoints(isUserNear ? [...results, userPosition] : results);
  }

  function renderPanel(): ReactElement {
    if (selection) {
      return (
        <SelectionPanel selection={selection} onSave={setChoice} onClose={() => setChoice(null)} />
      );
    }
    return view?.missingTileCause ? (
      <MissingMapPanel cause={view.missingTileCause} onDownload={openDownload} />
    ) : (
      <PositionPanel />
    );
  }

  return (
    <Screen bottomInsetColor="surface">
      <View style={[styles.fill, { marginTop: -insets.top }]}>
        <MapCanvas
          isFullScreen
          hasPanel
          topInset={insets.top + SEARCH_BAR_HEIGHT}
          targets={targets}
          polylines={trail?.polylines}
          markers={[...(trail?.markers ?? []), ...selectionMarkers]}
          guideLineEnd={selection}
          focusPoints={focusPoints}
          maximumFitZoom={INITIAL_ZOOM}
          onPressTarget={setChoice}
          onPressPlace={(place) => setChoice(place && selectMapPlace(place, localization))}
          onDropPin={(position) => setChoice(selectPosition(position, localization))}
          onViewChange={setView}
        >
          <SearchBar
            resultCount={searchResults.length}
            onSearch={() => setIsSearching(true)}
            onClearResults={() => setSearchResults([])}
            onDownload={openDownload ?? (() => navigation.navigate('OfflineMaps'))}
          />
        </MapCanvas>
        {renderPanel()}
        {isSearching && (
          <MapSearch
            mapCenter={view?.camera.center ?? null}
            onShow={showSearchResults}
            onClose={() => setIsSearching(false)}
          />
        )}
      </View>
      {activeTrack && <TrailReporter track={activeTrack} onChange={setTrail} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
