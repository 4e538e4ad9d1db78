import type { TFunction } from 'i18next';

import type { ArFrame } from '../../../core/measure/ArFrame';
import { computePolygonArea } from '../../../core/measure/computePolygonArea';
import {
  locateReticle,
  MAXIMUM_POINT_COUNT,
  type Outline,
  resolvePointsM,
} from '../../../core/measure/outline';
import { classifySurface } from '../../../core/measure/planes';
import { computePolylineLengthM, computeSegmentLengthM } from '../../../core/measure/polyline';
import { listLabelledSegments } from '../../../core/measure/projectOverlay';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { IconName } from '../../../ui/components/Icon';
import { formatArea } from '../formatArea';
import { formatArLength } from '../formatMeasurement';

const TRACKING_PROBLEMS = {
  insufficient_light: { icon: 'lightbulb-outline', key: 'tooDark' },
  insufficient_features: { icon: 'texture-box', key: 'tooPlain' },
  excessive_motion: { icon: 'speedometer-slow', key: 'tooFast' },
  lost: { icon: 'alert-outline', key: 'lost' },
} as const;

const AREA_ERROR_KEYS = {
  too_few_points: 'noArea',
  collinear: 'noArea',
  non_planar: 'notFlat',
  self_intersecting: 'crossing',
} as const;

interface ArStatus {
  readonly icon: IconName;
  readonly label: string;
  readonly tone?: 'warning';
}

/** All text of the AR tab. */
export interface ArReading {
  readonly status: ArStatus;
  readonly isSearching: boolean;
  readonly caption: string;
  readonly quantity: Quantity | null;
  /** One per segment of `listLabelledSegments`. */
  readonly segmentLabels: readonly string[];
  /** What the main button does; null disables it. */
  readonly pointAction: 'add' | 'close' | null;
  readonly canSave: boolean;
}

function describeTracking(frame: ArFrame | null, pointCount: number, t: TFunction): ArStatus {
  if (frame && frame.trackingState !== 'tracking' && frame.trackingState !== 'initializing') {
    const { icon, key } = TRACKING_PROBLEMS[frame.trackingState];
    return { icon, label: t(`measure.ar.status.${key}`), tone: 'warning' };
  }
  if (!frame?.camera || !frame.hit) {
    return { icon: 'magnify-scan', label: t('measure.ar.status.searching') };
  }
  if (pointCount >= MAXIMUM_POINT_COUNT) {
    return { icon: 'alert-outline', label: t('measure.ar.status.pointLimit'), tone: 'warning' };
  }
  const { camera, hit } = frame;
  const surfaceType = classifySurface(hit.normal, camera.positionM.y - hit.positionM.y);
  const surface = t(`measure.ar.found.${surfaceType}`);
  return {
    icon: 'check-circle',
    label: pointCount === 0 ? surface : t('measure.ar.pointCount', { surface, count: pointCount }),
  };
}

export function describeArReading(
  outline: Outline,
  frame: ArFrame | null,
  localization: Localization,
): ArReading {
  const { t } = localization;
  const { isClosed } = outline;
  const pointsM = resolvePointsM(outline, frame);
  const reticle = locateReticle(outline, frame);
  const segmentLengths = listLabelledSegments({ pointsM, isClosed, reticle }).map((segment) =>
    formatArLength(computeSegmentLengthM(segment), localization),
  );
  const totalLength = formatArLength(computePolylineLengthM(pointsM, isClosed), localization);
  const canAddPoint = reticle !== null && pointsM.length < MAXIMUM_POINT_COUNT;
  const addAction = canAddPoint ? 'add' : null;
  const trackingStatus = describeTracking(frame, pointsM.length, t);
  const lengthReading: ArReading = {
    status: trackingStatus,
    isSearching: reticle === null && trackingStatus.tone !== 'warning',
    caption: t('measure.kinds.distance'),
    // With one point, the reading follows the reticle.
    quantity: pointsM.length > 1 ? totalLength : (segmentLengths[0] ?? null),
    segmentLabels: segmentLengths.map(({ text }) => text),
    pointAction: reticle?.isOnFirstPoint ? 'close' : addAction,
    canSave: pointsM.length > 1,
  };
  if (!isClosed) {
    return lengthReading;
  }

  const caption = t('measure.ar.areaCaption', { perimeter: totalLength.text });
  const area = computePolygonArea(pointsM);
  if ('error' in area) {
    const label = t(`measure.ar.status.${AREA_ERROR_KEYS[area.error]}`);
    const areaStatus: ArStatus = { icon: 'alert-outline', label, tone: 'warning' };
    // Without tracking the outline is not drawn, so the tracking problem comes first.
    const status = frame?.camera ? areaStatus : trackingStatus;
    return { ...lengthReading, status, caption, quantity: null, canSave: false };
  }
  return { ...lengthReading, caption, quantity: formatArea(area, localization) };
}
