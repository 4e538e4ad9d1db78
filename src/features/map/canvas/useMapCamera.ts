import { useState } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  computeCenterDistanceDp,
  computeDpPerDegree,
  fitCamera,
  type MapCamera,
  MAXIMUM_ZOOM,
  MINIMUM_ZOOM,
  projectLatitudeDeg,
  unprojectLatitudeDeg,
} from '../../../core/map/viewport';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../../../core/state/Observable';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { MapContent } from './MapContent';

const WORLD_CAMERA: MapCamera = { center: { lat: 25, lon: 10 }, zoom: 0.5 };
const DEFAULT_MAXIMUM_FIT_ZOOM = 15;
/** The part of each side of the view that fitted points may occupy, clear of the controls. */
const FIT_FRACTIONS = { width: 0.56, height: 0.56 };
/** A lower map has no room for a banner above a column of buttons, so it has one row at its top. */
export const MINIMUM_REGULAR_HEIGHT = 380;
/** In dp. A path stays below that row, with room for a pin's name, and above the scale bar. */
const LOW_MAP_INSETS = { top: 104, bottom: 36 };
/** Smaller changes of the fit are sensor noise, and the view does not follow them. */
const MINIMUM_SHIFT_DP = 16;
const MINIMUM_ZOOM_CHANGE = 0.2;
const MINIMUM_TURN_DEG = 2;
/** Takes the place of the heading while the map is north-up, so that no sensor runs for it. */
const NO_HEADING: Observable<{ readonly trueHeadingDeg: number | null } | null> =
  createObservable(null);

type CameraMode = 'free' | 'following' | 'headingUp';

export interface MapCameraControl {
  readonly mode: CameraMode;
  /** Where the view was last told to move. */
  readonly requestedCamera: MapCamera;
  /** Where the view last came to rest. */
  readonly idleCamera: MapCamera;
  /** Changes on each frame of a movement. */
  readonly liveCamera: MutableObservable<MapCamera>;
  readonly handleCameraIdle: (camera: MapCamera) => void;
  readonly stopFollowing: () => void;
  readonly resumeFollowing: () => void;
  readonly followHeading: () => void;
  readonly turnNorthUp: () => void;
  readonly showPoints: (points: readonly LatLon[]) => void;
  readonly changeZoom: (levelCount: number) => void;
}

function isSignificantChange(from: MapCamera, to: MapCamera): boolean {
  return (
    computeCenterDistanceDp(to.center, from) > MINIMUM_SHIFT_DP ||
    Math.abs(to.zoom - from.zoom) > MINIMUM_ZOOM_CHANGE ||
    Math.abs(normalizeSignedDegrees((to.bearingDeg ?? 0) - (from.bearingDeg ?? 0))) >
      MINIMUM_TURN_DEG
  );
}

function fitPathBelowButtons(
  points: readonly LatLon[],
  { width, height }: ScreenSize,
  maximumZoom: number,
): MapCamera {
  const { top, bottom } = LOW_MAP_INSETS;
  const fitSize = {
    width: width * FIT_FRACTIONS.width,
    height: Math.max(height / 4, height - top - bottom),
  };
  const { center, zoom } = fitCamera(points, fitSize, maximumZoom);
  const shiftDeg = (top - bottom) / 2 / computeDpPerDegree(zoom);
  const lat = unprojectLatitudeDeg(projectLatitudeDeg(center.lat) + shiftDeg);
  return { center: { ...center, lat }, zoom };
}

/** Keeps `content.fitPoints`, or else the user, in view until the user moves the map. */
export function useMapCamera(content: MapContent, size: ScreenSize): MapCameraControl {
  const { fitPoints, focusPoints, pin, maximumFitZoom = DEFAULT_MAXIMUM_FIT_ZOOM } = content;
  const { heading, store } = useRuntime();
  const lastKnownPosition = useObservable(store.lastKnownPosition);
  const userCenter = content.userPosition ?? lastKnownPosition;
  const followedPoints = fitPoints ?? (userCenter ? [userCenter] : []);

  function fitPointsInView(points: readonly LatLon[]): MapCamera {
    const hasTopButtons =
      !content.isStatic && !content.isFullScreen && size.height < MINIMUM_REGULAR_HEIGHT;
    if (hasTopButtons && points.length > 2) {
      return fitPathBelowButtons(points, size, maximumFitZoom);
    }
    // The fit is centred, so `topInset` is kept free at the bottom too.
    const freeHeight = Math.max(size.height / 2, size.height - 2 * (content.topInset ?? 0));
    const fitSize = {
      width: size.width * FIT_FRACTIONS.width,
      height: freeHeight * FIT_FRACTIONS.height,
    };
    return points.length > 0 ? fitCamera(points, fitSize, maximumFitZoom) : WORLD_CAMERA;
  }

  const initialPoints = focusPoints ?? (pin && !fitPoints ? [pin] : undefined);
  const initialCamera = content.initialCamera ?? (initialPoints && fitPointsInView(initialPoints));
  const fittedCamera = fitPointsInView(followedPoints);
  const [mode, setMode] = useState<CameraMode>(initialCamera ? 'free' : 'following');
  const [requestedCamera, setRequestedCamera] = useState(initialCamera ?? fittedCamera);
  const [idleCamera, setIdleCamera] = useState(requestedCamera);
  const [liveCamera] = useState(() => createObservable(requestedCamera));
  const [shownFocusPoints, setShownFocusPoints] = useState(focusPoints);
  /** The zoom that the user chose while the view follows one point. */
  const [chosenZoom, setChosenZoom] = useState<number | null>(null);
  const bearingDeg = useLiveReading(mode === 'headingUp' ? heading : NO_HEADING, (value) =>
    Math.round(value?.trueHeadingDeg ?? 0),
  );

  function showPoints(points: readonly LatLon[]): void {
    setMode('free');
    setRequestedCamera(fitPointsInView(points));
  }

  const followingCamera = { ...fittedCamera, zoom: chosenZoom ?? fittedCamera.zoom, bearingDeg };
  if (focusPoints && focusPoints !== shownFocusPoints) {
    setShownFocusPoints(focusPoints);
    showPoints(focusPoints);
  } else if (mode !== 'free' && isSignificantChange(requestedCamera, followingCamera)) {
    setRequestedCamera(followingCamera);
  }

  return {
    mode,
    requestedCamera,
    idleCamera,
    liveCamera,
    showPoints,
    handleCameraIdle(camera) {
      liveCamera.setValue(camera);
      setIdleCamera(camera);
    },
    stopFollowing: () => setMode('free'),
    resumeFollowing() {
      setMode('following');
      setChosenZoom(null);
      setRequestedCamera({ ...fittedCamera });
    },
    followHeading: () => setMode('headingUp'),
    turnNorthUp() {
      setMode(mode === 'headingUp' ? 'following' : mode);
      setRequestedCamera({ ...liveCamera.getValue(), bearingDeg: 0 });
    },
    changeZoom(levelCount) {
      const camera = liveCamera.getValue();
      const zoom = clampToRange(camera.zoom + levelCount, MINIMUM_ZOOM, MAXIMUM_ZOOM);
      setMode(followedPoints.length === 1 ? mode : 'free');
      setChosenZoom(zoom);
      setRequestedCamera({ ...camera, zoom });
    },
  };
}
