import type { ReactElement } from 'react';

import { isWithinPositionError } from '../../../core/compass/selectCompassItems';
import { computeInitialBearingDeg } from '../../../core/geodesy/bearing';
import { computeDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { AppText } from '../../../ui/components/AppText';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';

/** Renders nothing while the user's position is unknown. */
export function DistanceAndBearingText({
  destination,
}: {
  readonly destination: LatLon;
}): ReactElement | null {
  const { t, formatter } = useLocalization();
  const formatBearing = useBearingFormat();
  const { position } = usePositionState();
  if (position === null) {
    return null;
  }
  const text = isWithinPositionError(position, destination)
    ? t('compass.pins.here')
    : t('targets.coordinates.distanceAndBearing', {
        distance: formatter.formatDistance(computeDistanceM(position, destination)).text,
        bearing: formatBearing(computeInitialBearingDeg(position, destination)).text,
      });
  return (
    <AppText variant="bodyMedium" color="onSurfaceVariant">
      {text}
    </AppText>
  );
}
