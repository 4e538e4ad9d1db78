import type { ReactElement } from 'react';

import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { Localization } from '../../../i18n/Localization';
import { describeTurn, type Instruction } from '../../../runtime/destinations/describeTurn';
import { formatHereLabel, formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import type { CompassObservable } from '../../../runtime/orientation/observeCompassState';
import { selectUsableTrueHeadingDeg } from '../../../runtime/orientation/observeHeading';
import { DestinationCard } from '../../../ui/guidance/DestinationCard';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { findClosestToHeading } from '../model/compassLegs';
import { useOpenDestination } from './useOpenDestination';

const MAXIMUM_AHEAD_TURN_DEG = 15;

function describeDirection(turnDeg: number, localization: Localization): Instruction {
  const instruction = describeTurn(turnDeg, localization);
  const roundedTurnDeg = Math.round(normalizeSignedDegrees(turnDeg));
  if (roundedTurnDeg === 0 || Math.abs(roundedTurnDeg) > MAXIMUM_AHEAD_TURN_DEG) {
    return instruction;
  }
  const angle = localization.formatter.formatAngle(Math.abs(roundedTurnDeg)).text;
  const textKey = roundedTurnDeg < 0 ? 'aheadLeft' : 'aheadRight';
  return { ...instruction, text: localization.t(`compass.card.${textKey}`, { angle }) };
}

interface TargetCardProps {
  readonly compass: CompassObservable;
  /** At least one, nearest first. */
  readonly legs: readonly Leg[];
}

/** The destination closest to the heading, or the nearest one while there is no heading. */
export function TargetCard({ compass, legs }: TargetCardProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const openDestination = useOpenDestination();
  const formatBearing = useBearingFormat();
  const trueHeadingDeg = useLiveReading(compass, (state) => {
    const headingDeg = selectUsableTrueHeadingDeg(state);
    return headingDeg === null ? null : Math.round(headingDeg);
  });

  const pinnedLegs = legs.filter((leg) => !leg.isHere && leg.bearingCertainty !== 'unknown');
  const pinnedLeg =
    trueHeadingDeg === null ? pinnedLegs[0] : findClosestToHeading(pinnedLegs, trueHeadingDeg);
  const leg = pinnedLeg ?? legs[0];
  const { destination, trueBearingDeg } = leg;
  const isHere = pinnedLeg === undefined;
  const hereLabel = formatHereLabel(leg, localization);
  const distance = formatLegDistance(leg, localization);
  const direction =
    trueHeadingDeg === null
      ? formatBearing(trueBearingDeg)
      : describeDirection(trueBearingDeg - trueHeadingDeg, localization);
  const spokenText = t(isHere ? 'compass.pins.spokenHere' : 'compass.pins.spoken', {
    name: destination.name,
    distance: (isHere ? hereLabel : distance).spokenText,
    direction: direction.spokenText,
  });

  return (
    <DestinationCard
      testID="target-card"
      destination={destination}
      title={destination.name}
      subtitle={isHere ? hereLabel.text : direction.text}
      leg={isHere ? null : leg}
      spokenText={spokenText}
      onPress={() => openDestination(destination)}
    />
  );
}
