import { computeSearchRadiusM, detectArrival } from '../../core/guidance/arrival';
import { isRadiusExact } from '../../core/guidance/certainty';
import type { DestinationReading, GuidanceState } from '../../core/watch-protocol/messages';
import type { Localization } from '../../i18n/Localization';
import type { PositionState } from '../position/PositionState';
import { type Destination, isLocated, type LocatedDestination } from './Destination';
import { computeLeg, formatLegDistance, isNearby, type Leg } from './Leg';

interface ReadingContext {
  readonly localization: Localization;
  readonly positionState: PositionState;
  /** Whether the previous reading was an arrival; see `detectArrival`. */
  readonly hadArrived: boolean;
}

export function createNotice(state: GuidanceState, caption: string | null): DestinationReading {
  return { state, caption, distance: null, trueBearingDeg: null };
}

export function createArrivalNotice(
  searchRadiusM: number,
  { t, formatter }: Localization,
): DestinationReading {
  const distance = formatter.formatDistance(searchRadiusM).text;
  return createNotice('arrived', t('watch.captions.within', { distance }));
}

/** "No position yet", or the setting that prevents a position, such as "Location is blocked". */
export function describeMissingPosition({ status }: PositionState, { t }: Localization): string {
  return status === 'checking' || status === 'searching' || status === 'active'
    ? t('guidance.noPosition')
    : t(`common.location.${status}.title`);
}

/** Why `leg` is approximate. */
function describeDoubt(leg: Leg, { status, position }: PositionState, { t }: Localization): string {
  if (status !== 'active') {
    return t(position?.isFollowingSteps ? 'guidance.steps.title' : 'watch.captions.lastPosition');
  }
  if (!leg.isCurrent) {
    return leg.destination.warnings?.at(-1) ?? t('watch.captions.lastPosition');
  }
  return t(
    isRadiusExact(leg.positionAccuracyM)
      ? 'guidance.poorDestination.title'
      : 'watch.captions.weakSignal',
  );
}

function readLeg(
  destination: LocatedDestination,
  { localization, positionState, hadArrived }: ReadingContext,
): DestinationReading | null {
  const { t } = localization;
  const leg = computeLeg(positionState, destination);
  if (leg === null) {
    return null;
  }
  if (detectArrival(leg, hadArrived)) {
    return createArrivalNotice(computeSearchRadiusM(leg), localization);
  }
  if (leg.bearingCertainty === 'unknown') {
    const distance = localization.formatter.formatDistance(computeSearchRadiusM(leg)).text;
    const caption = isNearby(leg, positionState)
      ? t('watch.captions.within', { distance })
      : t('guidance.noSignal.title');
    return createNotice('noPosition', caption);
  }
  const reading = {
    distance: formatLegDistance(leg, localization),
    trueBearingDeg: leg.trueBearingDeg,
  };
  if (leg.bearingCertainty === 'exact') {
    return { ...reading, state: 'guiding', caption: null };
  }
  return {
    ...reading,
    state: 'approximate',
    caption: describeDoubt(leg, positionState, localization),
  };
}

/** The state, distance, bearing and caption of the guidance to any destination. Needs no screen. */
export function readDestination(
  destination: Destination,
  context: ReadingContext,
): DestinationReading {
  const { localization, positionState } = context;
  const reading = isLocated(destination)
    ? readLeg(destination, context)
    : destination.readGuidance?.(positionState);
  const isSearching = positionState.status === 'searching' || positionState.status === 'checking';
  const captionKey = isSearching ? 'guidance.noPosition' : 'watch.captions.locationOff';
  return reading ?? createNotice('noPosition', localization.t(captionKey));
}
