import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { rotateAzimuth } from '../../core/projection/viewRotation';
import { observePointingCompass } from '../../runtime/orientation/observeCompassState';
import type { CameraCapabilities, CameraOptics } from '../../services/media/Camera';
import { AppText } from '../../ui/components/AppText';
import { useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLiveListener, useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { RotationAnimator } from '../../ui/orientation/RotationAnimator';
import { SceneLayout } from '../../ui/orientation/SceneLayout';
import { ItemCard } from './ItemCard';
import type { OverlayLayer } from './items/overlayItems';
import { useOverlayItems } from './items/useOverlayItems';
import { LayerChips } from './LayerChips';
import { MarkerLayer } from './markers/MarkerLayer';
import { OverlayBanner } from './OverlayBanner';
import { OverlayHeader } from './OverlayHeader';

/** A 4:3 main camera with the common focal length of 26 mm (35 mm equivalent). */
const TYPICAL_OPTICS: CameraOptics = { verticalFieldOfViewDeg: 67, frameAspectRatio: 3 / 4 };

interface CameraOverlayProps {
  readonly destinationId: string | undefined;
  /** Null until the camera has started. */
  readonly capabilities: CameraCapabilities | null;
}

/** Everything in front of the camera image. It fills a `CameraPreview`. */
export function CameraOverlay({ destinationId, capabilities }: CameraOverlayProps): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const positionState = usePositionState();
  const declinationDeg = useLiveValue(runtime.magneticField)?.declinationDeg ?? null;
  const compass = useMemo(
    () => observePointingCompass(runtime, declinationDeg),
    [runtime, declinationDeg],
  );
  const [animator] = useState(() => new RotationAnimator());
  useLiveListener(runtime.orientation, (estimate) => {
    if (estimate !== null && estimate.headingErrorDeg !== null && declinationDeg !== null) {
      animator.followSensor(rotateAzimuth(estimate.deviceToMagneticEnu, declinationDeg));
    }
  });
  useScreenWakeLock();

  const [hiddenLayers, setHiddenLayers] = useState<readonly OverlayLayer[]>([]);
  const [selectedItemId, setSelectedItemId] = useState(destinationId ?? null);
  const toggleSelection = useCallback(
    (itemId: string) => setSelectedItemId((currentId) => (currentId === itemId ? null : itemId)),
    [],
  );
  const items = useOverlayItems(positionState, hiddenLayers, selectedItemId);
  const markedItems = useMemo(
    () => items.filter((item) => item.kind === 'sky' || !item.leg.isHere),
    [items],
  );
  const selectedItem = items.find(({ id }) => id === selectedItemId);
  const isEmpty = markedItems.length === 0 && !selectedItem;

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
      panel={
        positionState.position && (
          <>
            <ItemCard
              items={markedItems}
              selectedItem={selectedItem}
              rotation={animator.rotation}
              onSelect={setSelectedItemId}
            />
            {isEmpty && (
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {t('cameraOverlay.empty')}
              </AppText>
            )}
            <LayerChips hiddenLayers={hiddenLayers} onChange={setHiddenLayers} />
          </>
        )
      }
      renderScene={(size, bounds) => (
        <MarkerLayer
          items={markedItems}
          selectedItemId={selectedItemId}
          rotation={animator.rotation}
          optics={capabilities?.optics ?? TYPICAL_OPTICS}
          size={size}
          bounds={bounds}
          onPress={toggleSelection}
        />
      )}
    />
  );
}
