import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import { AppText } from '../../ui/components/AppText';
import { Reading } from '../../ui/components/Reading';
import { useIsNarrowLayout } from '../../ui/hooks/layoutHooks';

interface MeasurementReadingProps {
  readonly label: string;
  readonly quantity: Quantity;
  /** The same value in another unit. */
  readonly caption: string | null;
}

/** The main value of a boundary or a saved measurement, as large as the screen's width allows. */
export function MeasurementReading({
  label,
  quantity,
  caption,
}: MeasurementReadingProps): ReactElement {
  const maximumHeroLength = useIsNarrowLayout() ? 4 : 7;
  const size = quantity.value.length > maximumHeroLength ? 'large' : 'hero';
  return (
    <View>
      <Reading size={size} align="center" label={label} quantity={quantity} />
      {caption !== null && (
        <AppText variant="titleMedium" color="onSurfaceVariant" align="center">
          {caption}
        </AppText>
      )}
    </View>
  );
}
