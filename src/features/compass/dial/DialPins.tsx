import { type ReactElement, useMemo } from 'react';

import { spreadPins } from '../../../core/compass/spreadPins';
import { formatLegDistance, type Leg } from '../../../runtime/destinations/Leg';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import {
  computeFaceRadius,
  type RotatingPartProps,
} from '../../../ui/instruments/dial/dialGeometry';
import { computeMagneticMarkerRadius } from '../../../ui/instruments/dial/NorthMarkers';
import { DialPin } from './DialPin';
import { usePinPlacements } from './usePinPlacements';

/** The advance of a digit in the label's font, in dp. The other characters average less. */
const LABEL_CHARACTER_WIDTH = 7.2;

interface DialPinsProps extends RotatingPartProps {
  readonly declinationDeg: number;
  /** Those that have `isHere` get no pin. */
  readonly legs: readonly Leg[];
  /** Receives one leg, or the legs of a count pin, shortest first. */
  readonly onPress: (legs: readonly Leg[]) => void;
}

export function DialPins({
  radius,
  trueHeadingDeg,
  declinationDeg,
  legs,
  onPress,
}: DialPinsProps): ReactElement {
  const localization = useLocalization();
  const faceRadius = computeFaceRadius(radius);
  const pins = useMemo(() => {
    const pinnedLegs = legs.filter(({ isHere }) => !isHere);
    return spreadPins(pinnedLegs, faceRadius).map((pin) => {
      const [nearestLeg] = pin.items;
      const distance = formatLegDistance(nearestLeg, localization);
      const labelWidth = distance.text.length * LABEL_CHARACTER_WIDTH;
      return { ...pin, id: nearestLeg.destination.id, distance, labelWidth };
    });
  }, [faceRadius, legs, localization]);
  const face = useMemo(
    () => ({
      faceRadius,
      magneticMarker: { bearingDeg: declinationDeg, radius: computeMagneticMarkerRadius(radius) },
    }),
    [declinationDeg, faceRadius, radius],
  );
  const placements = usePinPlacements(pins, face);
  return (
    <>
      {pins.map((pin) => (
        <DialPin
          key={pin.id}
          pin={pin}
          placements={placements}
          faceRadius={faceRadius}
          trueHeadingDeg={trueHeadingDeg}
          onPress={() => onPress(pin.items)}
        />
      ))}
    </>
  );
}
