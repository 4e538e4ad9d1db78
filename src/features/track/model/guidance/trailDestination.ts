import { normalizeDegrees } from '../../../../core/math/angles';
import { createObservable, type Observable } from '../../../../core/state/Observable';
import type { RouteDirection } from '../../../../core/track/guidance/planRoute';
import type { DestinationReading } from '../../../../core/watch-protocol/messages';
import type { Localization } from '../../../../i18n/Localization';
import type { Destination } from '../../../../runtime/destinations/Destination';
import { createArrivalNotice } from '../../../../runtime/destinations/readDestination';
import type { Runtime } from '../../../../runtime/Runtime';
import { describeManeuver, formatTrailDistance } from './describeTrailGuidance';
import type { TrailGuidance } from './TrailGuidance';

export const TRAIL_DESTINATION_ID = 'trail';

function readTrail(guidance: TrailGuidance, runtime: Runtime): DestinationReading {
  const localization = runtime.localization.getValue();
  const { t } = localization;
  if (guidance.status === 'arrived') {
    return createArrivalNotice(guidance.searchRadiusM, localization);
  }
  // Without a magnetometer in the phone, the trail's north is not that of the watch's compass.
  const hasMagnetometer = runtime.services.motionSensors.hasSensor('magnetometer');
  const declinationDeg = runtime.magneticField.getValue()?.declinationDeg ?? 0;
  const reading = {
    distance: formatTrailDistance(guidance.remainingDistanceM, guidance, localization),
    trueBearingDeg: hasMagnetometer
      ? normalizeDegrees(guidance.magneticBearingDeg + declinationDeg)
      : null,
  };
  if (guidance.isPositionUncertain) {
    return { ...reading, state: 'approximate', caption: t('watch.captions.lastPosition') };
  }
  // These maneuvers depend on where the phone points, so the watch's own turn replaces them.
  const isReplaced =
    hasMagnetometer && ['rotate', 'continue', 'walk'].includes(guidance.maneuver.kind);
  const caption = isReplaced ? null : describeManeuver(guidance, localization);
  return { ...reading, state: guidance.certainty === 'exact' ? 'guiding' : 'approximate', caption };
}

/** The trail is a destination while `guidance` has a value. */
export function registerTrailDestination(
  runtime: Runtime,
  guidance: Observable<TrailGuidance | null>,
): void {
  function createDestination(direction: RouteDirection, { t }: Localization): Destination {
    return {
      id: TRAIL_DESTINATION_ID,
      kind: 'trail',
      name: t(`track.guidance.${direction}`),
      colour: null,
      icon: null,
      showOnCompass: false,
      showOnWatch: true,
      readGuidance() {
        const currentGuidance = guidance.getValue();
        return currentGuidance && readTrail(currentGuidance, runtime);
      },
    };
  }

  // As a source, `guidance` would rebuild the list of all destinations five times a second.
  const routeDirection = createObservable<RouteDirection | null>(null);
  guidance.subscribe((value) => routeDirection.setValue(value?.direction ?? null));
  runtime.destinations.registerSource(routeDirection, (direction, localization) =>
    direction === null ? [] : [createDestination(direction, localization)],
  );
}
