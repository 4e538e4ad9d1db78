import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { EMPTY_MARKER_LAYOUT } from '../../core/projection/layoutMarkers';
import { createObservable } from '../../core/state/Observable';
import { PATH_BODY_IDS } from '../../core/terrain/DailyPath';
import { isPositionExact } from '../../runtime/position/PositionState';
import type { CameraCapabilities, CameraOptics } from '../../services/media/Camera';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { SceneLayout } from '../../ui/orientation/SceneLayout';
import { useTerrainView } from '../map/useTerrainView';
import { CameraScene } from './CameraScene';
import { ItemCard } from './ItemCard';
import type { OverlayLayer } from './items/overlayItems';
import { useOverlayItems } from './items/useOverlayItems';
import { LayerChips } from './LayerChips';
import { OverlayBanner } from './OverlayBanner';
import { OverlayHeader } from './OverlayHeader';
import { PathCard } from './paths/PathCard';
import { useDailyPaths } from './paths/useDailyPaths';
import { TerrainControls } from './terrain/TerrainControls';
import { useCameraHeading } from './terrain/useCameraHeading';

const NO_PATHS = { paths: [], labels: [] } as const;
/** A 4:3 main camera with the common focal length of 26 mm (35 mm equivalent). */
const TYPICAL_OPTICS: CameraOptics = { verticalFieldOfViewDeg: 67, frameAspectRatio: 3 / 4 };

interface CameraOverlayProps {
  readonly destinationId: string | undefined;
  /** Null until the camera has started. */
  readonly capabilities: CameraCapabilities | null;
}

/** Everything in front of the camera image. It fills a `CameraPreview`. */
export function CameraOverlay({ destinationId, capabilities }: CameraOverlayProps): ReactElement {
  const positionState = usePositionState();
  const { position } = positionState;
  const isExact = isPositionExact(positionState);
  const terrain = useTerrainView(position);
  const heading = useCameraHeading();
  const { compass, rotation } = heading;
  const [layout] = useState(() => createObservable(EMPTY_MARKER_LAYOUT));
  useScreenWakeLock();

  const [hiddenLayers, setHiddenLayers] = useState<readonly OverlayLayer[]>(PATH_BODY_IDS);
  const [selectedItemId, setSelectedItemId] = useState(destinationId ?? null);
  const toggleSelection = useCallback(
    (itemId: string) => setSelectedItemId((currentId) => (currentId === itemId ? null : itemId)),
    [],
  );
  const items = useOverlayItems({
    positionState,
    hiddenLayers,
    destinationId,
    selectedItemId,
    terrainView: terrain.view,
    rotation,
  });
  const markedItems = useMemo(
    () => items.filter((item) => item.kind === 'sky' || !item.leg.isHere),
    [items],
  );
  const selectedItem = items.find(({ id }) => id === selectedItemId);
  const dailyPaths = useDailyPaths(terrain.view, isExact, hiddenLayers);
  const { paths, labels } = (position && dailyPaths) ?? NO_PATHS;
  const isRidgeShown = !hiddenLayers.includes('peak');

  /** A path that is turned on takes the panel from the selected item. */
  function changeLayers(nextHiddenLayers: readonly OverlayLayer[]): void {
    if (PATH_BODY_IDS.some((id) => hiddenLayers.includes(id) && !nextHiddenLayers.includes(id))) {
      setSelectedItemId(null);
    }
    setHiddenLayers(nextHiddenLayers);
  }

  return (
    <SceneLayout
      header={<OverlayHeader compass={compass} />}
      banner={
        <OverlayBanner
          positionState={positionState}
          compass={compass}
          isFieldOfViewAssumed={capabilities?.optics === null}
        />
      }
      controls={
        position && (
          <TerrainControls status={terrain.status} heading={heading} isLayerShown={isRidgeShown} />
        )
      }
      panel={
        position && (
          <>
            {dailyPaths && !selectedItem ? (
              <PathCard dailyPaths={dailyPaths} rotation={rotation} />
            ) : (
              <ItemCard
                items={markedItems}
                selectedItem={selectedItem}
                rotation={rotation}
                layout={layout}
                onSelect={setSelectedItemId}
              />
            )}
            <LayerChips hiddenLayers={hiddenLayers} onChange={changeLayers} />
          </>
        )
      }
      renderScene={(size, bounds) => (
        <CameraScene
          items={markedItems}
          pathLabels={labels}
          selectedItemId={selectedItemId}
          layout={layout}
          horizon={isRidgeShown && terrain.view ? terrain.view.horizon : null}
          isPositionExact={isExact}
          paths={paths}
          heading={heading}
          optics={capabilities?.optics ?? TYPICAL_OPTICS}
          size={size}
          bounds={bounds}
          onPress={toggleSelection}
        />
      )}
    />
  );
}
