import {
  canConfirmQibla,
  computeQibla,
  QIBLA_TOLERANCE,
  STORED_PLACE_ERROR_M,
} from '../../../core/guidance/qiblaGuidance';
import type { DestinationReading } from '../../../core/watch-protocol/messages';
import type { Localization } from '../../../i18n/Localization';
import { createNotice } from '../../../runtime/destinations/readDestination';
import type { PositionState } from '../../../runtime/position/PositionState';
import type { Runtime } from '../../../runtime/Runtime';

export const QIBLA_DESTINATION_ID = 'qibla';

function readQibla(
  { position, status }: PositionState,
  { t, formatter }: Localization,
): DestinationReading | null {
  if (position === null) {
    return null;
  }
  // The reading of an outdated position describes that place, and is never confirmed.
  const maximumErrorM = status === 'active' ? Infinity : STORED_PLACE_ERROR_M;
  const qibla = computeQibla(position, Math.min(position.accuracyM, maximumErrorM));
  if (qibla.singularity !== null) {
    const state = qibla.singularity === 'atKaaba' ? 'arrived' : 'noPosition';
    return createNotice(state, t(`qibla.${qibla.singularity}.title`));
  }
  const reading = {
    distance: formatter.formatDistance(qibla.distanceM),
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

export function registerQiblaDestination(runtime: Runtime): void {
  runtime.destinations.registerSource(runtime.localization, (localization) => [
    {
      id: QIBLA_DESTINATION_ID,
      kind: 'qibla',
      name: localization.t('qibla.title'),
      colour: null,
      icon: null,
      showOnCompass: false,
      showOnWatch: true,
      tolerance: QIBLA_TOLERANCE,
      readGuidance: (positionState) => readQibla(positionState, localization),
    },
  ]);
}
