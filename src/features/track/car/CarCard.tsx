import type { ReactElement } from 'react';

import { type Destination, isLocated } from '../../../runtime/destinations/Destination';
import { computeLeg, formatLegDistance } from '../../../runtime/destinations/Leg';
import { DestinationCard } from '../../../ui/guidance/DestinationCard';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useReturnToCar } from './carHooks';

interface CarCardProps {
  readonly car: Destination;
  readonly isCompact?: boolean;
}

/** One tap starts the guidance. The distance is that to the entrance, and needs a current fix. */
export function CarCard({ car, isCompact }: CarCardProps): ReactElement {
  const localization = useLocalization();
  const positionState = usePositionState();
  const returnToCar = useReturnToCar();
  const { t } = localization;
  const leg =
    isLocated(car) && positionState.status === 'active' ? computeLeg(positionState, car) : null;
  const title = car.name === t('compass.mark.defaultName') ? t('track.car.return') : car.name;
  const spokenParts = [title, car.caption, leg && formatLegDistance(leg, localization).spokenText];
  return (
    <DestinationCard
      testID="car-card"
      destination={car}
      title={title}
      subtitle={car.caption ?? ''}
      leg={leg}
      isCompact={isCompact}
      maximumLineCount={2}
      spokenText={spokenParts.filter(Boolean).join(', ')}
      onPress={returnToCar}
    />
  );
}
