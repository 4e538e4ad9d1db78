import { useState } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  computeCenterDistanceDp,
  fitCamera,
  type MapCamera,
  MAXIMUM_ZOOM,
  MINIMUM_ZOOM,
} from '../../../core/map/viewport';
import { clampToRange } from '../../../core/math/numbers';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { createObservable, type MutableObservable } from '../../../core/state/Observable';

const WORLD_CAMERA: MapCamera = { center: { lat: 25, lon: 10 }, zoom: 0.5 };
/** The part of each side of the view that fitted points may occupy, clear of the controls. */
const FIT_FRACTIONS = { width: 0.48, height: 0.56 };
/** Smaller changes of the fit are position noise, and the view does not follow them. */
const MINIMUM_SHIFT_DP = 16;
const MINIMUM_ZOOM_CHANGE = 0.2;

export interface MapCameraControl {
  /** Where the view was last told to move. */
  readonly requestedCamera: MapCamera;
  /** Where the view last came to rest. */
  readonly idleCamera: MapCamera;
  /** Changes on each frame of a movement. */
  readonly liveCamera: MutableObservable<MapCamera>;
  readonly handleCameraIdle: (camera: MapCamera) => void;
  readonly stopFollowing: () => void;
  readonly resumeFollowing: () => void;
  readonly changeZoom: (levelCount: number) => void;
}

function isSignificantChange(from: MapCamera, to: MapCamera): boolean {
  return (
    computeCenterDistanceDp(to.center, from) > MINIMUM_SHIFT_DP ||
    Math.abs(to.zoom - from.zoom) > MINIMUM_ZOOM_CHANGE
  );
}

/** Keeps `fitPoints` in view until the user moves the map, unless it starts at `initialCenter`. */
export function useMapCamera(
  fitPoints: readonly LatLon[],
  initialCenter: LatLon | null,
  size: ScreenSize,
  maximumFitZoom: number,
): MapCameraControl {
  const fitSize = {
    width: size.width * FIT_FRACTIONS.width,
    height: size.height * FIT_FRACTIONS.height,
  };
  const fittedCamera =
    fitPoints.length > 0 ? fitCamera(fitPoints, fitSize, maximumFitZoom) : WORLD_CAMERA;
  const [isFollowing, setIsFollowing] = useState(initialCenter === null);
  const [requestedCamera, setRequestedCamera] = useState(() =>
    initialCenter ? fitCamera([initialCenter], fitSize, maximumFitZoom) : fittedCamera,
  );
  const [idleCamera, setIdleCamera] = useState(requestedCamera);
  const [liveCamera] = useState(() => createObservable(requestedCamera));

  if (isFollowing && isSignificantChange(requestedCamera, fittedCamera)) {
    setRequestedCamera(fittedCamera);
  }

  return {
    requestedCamera,
    idleCamera,
    liveCamera,
    handleCameraIdle(camera) {
      liveCamera.setValue(camera);
      setIdleCamera(camera);
    },
    stopFollowing: () => setIsFollowing(false),
    resumeFollowing() {
      setIsFollowing(true);
      setRequestedCamera({ ...fittedCamera });
    },
    changeZoom(levelCount) {
      const { center, zoom } = liveCamera.getValue();
      setIsFollowing(false);
      setRequestedCamera({
        center,
        zoom: clampToRange(zoom + levelCount, MINIMUM_ZOOM, MAXIMUM_ZOOM),
      });
    },
  };
}
