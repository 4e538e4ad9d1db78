import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  computeCenterDistanceDp,
  type MapCamera,
  MAXIMUM_ZOOM,
  MINIMUM_ZOOM,
} from '../../../core/map/viewport';
import { normalizeSignedDegrees } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { createObservable, type MutableObservable } from '../../../core/state/Observable';
import { selectUsableTrueHeadingDeg } from '../../../runtime/orientation/observeHeading';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { CameraCommands } from './CameraButtons';
import { fitHeadingUpZoom, fitNorthUp, shiftCameraAhead } from './fitMapCamera';
import type { MapContent } from './MapContent';
import { useFollowMode } from './useFollowMode';

const DEFAULT_MAXIMUM_FIT_ZOOM = 15;
/** Smaller changes of the fit are sensor noise, and the view does not follow them. */
const MINIMUM_SHIFT_DP = 16;
const MINIMUM_ZOOM_CHANGE = 0.2;
const MINIMUM_TURN_DEG = 2;
/** Takes the place of the heading on a map that cannot turn, so that no sensor runs for it. */
const NO_HEADING = createObservable(null);

export interface MapCameraControl extends CameraCommands {
  /** Where the view was last told to move. */
  readonly requestedCamera: MapCamera;
  /** Where the view last came to rest. */
  readonly idleCamera: MapCamera;
  /** Changes on each frame of a movement. */
  readonly liveCamera: MutableObservable<MapCamera>;
  readonly handleCameraIdle: (camera: MapCamera) => void;
  readonly stopFollowing: () => void;
  readonly showPoints: (points: readonly LatLon[]) => void;
}

function isSignificantChange(from: MapCamera, to: MapCamera): boolean {
  return (
    computeCenterDistanceDp(to.center, from) > MINIMUM_SHIFT_DP ||
    Math.abs(to.zoom - from.zoom) > MINIMUM_ZOOM_CHANGE ||
    Math.abs(normalizeSignedDegrees((to.bearingDeg ?? 0) - (from.bearingDeg ?? 0))) >
      MINIMUM_TURN_DEG
  );
}

/** The bearing of the top of a following view. Null while the map cannot turn. */
function useFollowedBearing(
  { userPosition, isStatic, orientation }: MapContent,
  turnsWithUser: boolean,
): number | null {
  const { heading } = useRuntime();
  const mayTurn = userPosition && !isStatic && orientation !== 'fixedNorthUp';
  const bearingDeg = useLiveReading(mayTurn ? heading : NO_HEADING, (value) => {
    const headingDeg = selectUsableTrueHeadingDeg(value);
    if (headingDeg === null) {
      return null;
    }
    return turnsWithUser ? Math.round(headingDeg) : 0;
  });
  return mayTurn ? bearingDeg : null;
}

/** Keeps `content.fitPoints`, or else the user, in view until the user moves the map. */
export function useMapCamera(content: MapContent, size: ScreenSize): MapCameraControl {
  const { fitPoints, focusPoints, pin, userPosition, topInset = 0 } = content;
  const lastKnownPosition = useObservable(useRuntime().store.lastKnownPosition);
  const userCenter = userPosition ?? lastKnownPosition;
  const followedPoints = fitPoints ?? (userCenter ? [userCenter] : []);
  const frame = {
    ...size,
    topInset,
    maximumZoom: content.maximumFitZoom ?? DEFAULT_MAXIMUM_FIT_ZOOM,
  };

  const initialPoints = focusPoints ?? (pin && !fitPoints ? [pin] : undefined);
  const initialCamera =
    content.initialCamera ?? (initialPoints && fitNorthUp(initialPoints, frame));
  const [{ isFollowing, isHeadingUp, chosenZoom }, changeMode] = useFollowMode(
    content.orientation === 'headingUp',
    initialCamera === undefined,
  );
  const bearingDeg = useFollowedBearing(content, isFollowing && isHeadingUp);
  const isTurning = isHeadingUp && bearingDeg !== null;

  function computeFollowingCamera(zoom: number | null): MapCamera {
    if (isTurning && userPosition) {
      const camera = {
        center: userPosition,
        zoom: zoom ?? fitHeadingUpZoom(userPosition, followedPoints, frame),
        bearingDeg,
      };
      return shiftCameraAhead(camera, frame);
    }
    const camera = fitNorthUp(followedPoints, frame);
    return { ...camera, zoom: zoom ?? camera.zoom };
  }

  const followingCamera = computeFollowingCamera(chosenZoom);
  const [requestedCamera, setRequestedCamera] = useState(initialCamera ?? followingCamera);
  const [idleCamera, setIdleCamera] = useState(requestedCamera);
  const [liveCamera] = useState(() => createObservable(requestedCamera));
  const [shownFocusPoints, setShownFocusPoints] = useState(focusPoints);
  const upBearingDeg = useSharedValue(0);
  useLiveListener(liveCamera, (camera) => upBearingDeg.set(camera.bearingDeg ?? 0));

  function showPoints(points: readonly LatLon[]): void {
    changeMode({ isFollowing: false });
    setRequestedCamera(fitNorthUp(points, frame));
  }

  if (focusPoints && focusPoints !== shownFocusPoints) {
    setShownFocusPoints(focusPoints);
    showPoints(focusPoints);
  } else if (isFollowing && isSignificantChange(requestedCamera, followingCamera)) {
    setRequestedCamera(followingCamera);
  }

  const followingMode = isTurning ? 'headingUp' : 'northUp';
  // Between several points, a view that the user zooms has nothing to stay centred on.
  const followsOnePoint = isTurning || followedPoints.length === 1;
  return {
    mode: isFollowing ? followingMode : 'free',
    canTurn: bearingDeg !== null,
    isRotated: (isFollowing && isTurning) || Boolean(idleCamera.bearingDeg),
    upBearingDeg,
    requestedCamera,
    idleCamera,
    liveCamera,
    showPoints,
    handleCameraIdle(camera) {
      liveCamera.setValue(camera);
      setIdleCamera(camera);
    },
    stopFollowing: () => changeMode({ isFollowing: false }),
    resumeFollowing() {
      changeMode({ isFollowing: true, chosenZoom: null });
      setRequestedCamera(computeFollowingCamera(null));
    },
    followHeading: () => changeMode({ isHeadingUp: true }),
    turnNorthUp() {
      changeMode({
        isHeadingUp: false,
        chosenZoom: followedPoints.length === 1 ? chosenZoom : null,
      });
      setRequestedCamera({ ...liveCamera.getValue(), bearingDeg: 0 });
    },
    changeZoom(levelCount) {
      const camera = liveCamera.getValue();
      const zoom = clampToRange(camera.zoom + levelCount, MINIMUM_ZOOM, MAXIMUM_ZOOM);
      changeMode({ isFollowing: isFollowing && followsOnePoint, chosenZoom: zoom });
      setRequestedCamera({ ...camera, zoom });
    },
  };
}
