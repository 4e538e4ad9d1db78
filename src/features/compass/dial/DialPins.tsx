import type { TFunction } from 'i18next';
import { type ReactElement, useMemo } from 'react';

import { spreadPins } from '../../../core/compass/spreadPins';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import {
  computeFaceRadius,
  type RotatingPartProps,
} from '../../../ui/instruments/dial/dialGeometry';
import { CountBadge } from './CountBadge';
import type { DialItem } from './DialItem';
import { DialPin, type PinContent } from './DialPin';
import { usePinPlacements } from './usePinPlacements';

/** The advance of a digit in the label's font, in dp. The other characters average less. */
const LABEL_CHARACTER_WIDTH = 7.2;

/** A count pin shows the label of its nearest item. */
function createPinContent(items: readonly DialItem[], t: TFunction): PinContent {
  const [nearestItem] = items;
  if (items.length === 1) {
    return nearestItem;
  }
  return {
    ...nearestItem,
    badge: <CountBadge count={items.length} />,
    accessibilityLabel: t('compass.pins.group', { count: items.length }),
  };
}

interface DialPinsProps extends RotatingPartProps {
  /** At most `MAXIMUM_PIN_COUNT`. */
  readonly items: readonly DialItem[];
  /** Receives one ID, or the IDs of a count pin, nearest first. */
  readonly onPress: (itemIds: readonly string[]) => void;
}

export function DialPins({ radius, trueHeadingDeg, items, onPress }: DialPinsProps): ReactElement {
  const { t } = useLocalization();
  const faceRadius = computeFaceRadius(radius);
  const pins = useMemo(
    () =>
      spreadPins(items, faceRadius).map((pin) => {
        const content = createPinContent(pin.items, t);
        return { ...content, ...pin, labelWidth: content.label.length * LABEL_CHARACTER_WIDTH };
      }),
    [faceRadius, items, t],
  );
  const placements = usePinPlacements(pins, faceRadius);
  return (
    <>
      {pins.map((pin) => (
        <DialPin
          key={pin.id}
          pin={pin}
          placements={placements}
          faceRadius={faceRadius}
          trueHeadingDeg={trueHeadingDeg}
          onPress={() => onPress(pin.items.map(({ id }) => id))}
        />
      ))}
    </>
  );
}
