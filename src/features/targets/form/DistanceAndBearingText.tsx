import type { ReactElement } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { computeLeg, formatHereLabel, formatLegDistance } from '../../../runtime/destinations/Leg';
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
  const localization = useLocalization();
  const formatBearing = useBearingFormat();
  const leg = computeLeg(usePositionState(), destination);
  if (leg === null) {
    return null;
  }
  const text = leg.isHere
    ? formatHereLabel(leg, localization).text
    : localization.t('targets.coordinates.distanceAndBearing', {
        distance: formatLegDistance(leg, localization).text,
        bearing: formatBearing(leg.trueBearingDeg).text,
      });
  return (
    <AppText variant="bodyMedium" color="onSurfaceVariant">
      {text}
    </AppText>
  );
}
