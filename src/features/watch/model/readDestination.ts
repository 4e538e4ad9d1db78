import {
  computeSearchRadiusM,
  detectArrival,
  MAXIMUM_ARRIVAL_FIX_ACCURACY_M,
} from '../../../core/guidance/arrival';
import { canConfirmQibla, computeQibla } from '../../../core/guidance/qiblaGuidance';
import { normalizeDegrees } from '../../../core/math/angles';
import type {
  DestinationReading,
  DistanceText,
  GuidanceState,
} from '../../../core/watch-protocol/messages';
import type { Localization } from '../../../i18n/Localization';
import { computeLeg } from '../../../runtime/position/computeLeg';
import type { PositionState } from '../../../runtime/position/PositionState';
import { describeManeuver } from '../../track/model/guidance/describeTrailGuidance';
import type { TrailGuidance } from '../../track/model/guidance/TrailGuidance';
import type { PointDestination, WatchDestination } from './destinations';

export interface ReadingContext {
  readonly localization: Localization;
  readonly positionState: PositionState;
  readonly declinationDeg: number;
  /** Without a magnetometer in the phone, a trail's north is not that of the watch's compass. */
  readonly hasMagnetometer: boolean;
  readonly hadArrived: boolean;
}

export function createNotice(state: GuidanceState, caption: string | null): DestinationReading {
  return { state, caption, distance: null, trueBearingDeg: null };
}

function formatDistance(distanceM: number, { formatter }: Localization): DistanceText {
  const { value, unit, spokenText } = formatter.formatDistance(distanceM);
  return { value, unit, spokenText };
}

function createArrivalNotice(
  searchRadiusM: number,
  { t, formatter }: Localization,
): DestinationReading {
  const distance = formatter.formatDistance(searchRadiusM).text;
  return createNotice('arrived', t('watch.captions.within', { distance }));
}

function createNoPositionNotice({
  localization: { t },
  positionState,
}: ReadingContext): DestinationReading {
  const isSearching = positionState.status === 'searching' || positionState.status === 'checking';
  return createNotice(
    'noPosition',
    t(isSearching ? 'guidance.noPosition' : 'watch.captions.locationOff'),
  );
}

function readPoint(destination: PointDestination, context: ReadingContext): DestinationReading {
  const { localization, positionState, hadArrived } = context;
  const { t, formatter } = localization;
  const leg = computeLeg(positionState, destination);
  if (leg === null) {
    return createNoPositionNotice(context);
  }
  const reading = {
    distance: formatDistance(leg.distanceM, localization),
    trueBearingDeg: leg.trueBearingDeg,
  };
  if (leg.isFixStale) {
    return { ...reading, state: 'approximate', caption: t('watch.captions.lastPosition') };
  }
  if (destination.outdatedAgeMs !== undefined) {
    const age = formatter.formatAge(destination.outdatedAgeMs);
    return { ...reading, state: 'approximate', caption: t('link.peers.lastSeen', { age }) };
  }
  if (detectArrival(leg, hadArrived)) {
    return createArrivalNotice(computeSearchRadiusM(leg), localization);
  }
  const isFixPoor = leg.fixAccuracyM > MAXIMUM_ARRIVAL_FIX_ACCURACY_M;
  return {
    ...reading,
    state: 'guiding',
    caption: isFixPoor ? t('watch.captions.weakSignal') : null,
  };
}

function readQibla(context: ReadingContext): DestinationReading {
  const { localization, positionState } = context;
  const { position, status } = positionState;
  const { t } = localization;
  if (position === null) {
    return createNoPositionNotice(context);
  }
  const qibla = computeQibla(position, position.accuracyM);
  if (qibla.singularity !== null) {
    const state = qibla.singularity === 'atKaaba' ? 'arrived' : 'noPosition';
    return createNotice(state, t(`qibla.${qibla.singularity}.title`));
  }
  const reading = {
    distance: formatDistance(qibla.distanceM, localization),
    trueBearingDeg: qibla.trueBearingDeg,
  };
  if (status !== 'active') {
    return { ...reading, state: 'approximate', caption: t('watch.captions.lastPosition') };
  }
  // `headingErrorDeg` is 0 because the watch judges its own compass.
  return canConfirmQibla(qibla, 0)
    ? { ...reading, state: 'guiding', caption: null }
    : { ...reading, state: 'approximate', caption: t('qibla.unconfirmed.title') };
}

function readTrail(guidance: TrailGuidance, context: ReadingContext): DestinationReading {
  const { localization, declinationDeg, hasMagnetometer } = context;
  if (guidance.status === 'arrived') {
    return createArrivalNotice(guidance.searchRadiusM, localization);
  }
  const reading = {
    distance: formatDistance(guidance.remainingDistanceM, localization),
    trueBearingDeg: hasMagnetometer
      ? normalizeDegrees(guidance.magneticBearingDeg + declinationDeg)
      : null,
  };
  if (guidance.isPositionUncertain) {
    return {
      ...reading,
      state: 'approximate',
      caption: localization.t('watch.captions.lastPosition'),
    };
  }
  // These two maneuvers depend on where the phone points, so the watch's own turn replaces them.
  const isReplaced = hasMagnetometer && ['rotate', 'continue'].includes(guidance.maneuver.kind);
  return {
    ...reading,
    state: 'guiding',
    caption: isReplaced ? null : describeManeuver(guidance, localization),
  };
}

export function readDestination(
  destination: WatchDestination,
  context: ReadingContext,
): DestinationReading {
  switch (destination.kind) {
    case 'point':
      return readPoint(destination, context);
    case 'qibla':
      return readQibla(context);
    case 'trail':
      return readTrail(destination.guidance, context);
  }
}
