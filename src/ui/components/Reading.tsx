import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import { useLocalization } from '../hooks/useLocalization';
import type { ColorToken } from '../theme/colors';
import { AppText } from './AppText';

export const UNKNOWN_VALUE = '–';

const READING_VARIANTS = {
  hero: { value: 'displayLarge', unit: 'headlineMedium' },
  large: { value: 'displayMedium', unit: 'bodyLarge' },
  medium: { value: 'headlineMedium', unit: 'bodyMedium' },
  small: { value: 'titleLarge', unit: 'bodyMedium' },
} as const;

interface ReadingProps {
  /** Null shows a dash. */
  readonly quantity: Omit<Quantity, 'text'> | null;
  readonly size: keyof typeof READING_VARIANTS;
  /** A caption above the value. */
  readonly label?: string;
  readonly color?: ColorToken;
  readonly align?: 'flex-start' | 'center' | 'flex-end';
}

/** A value with its smaller unit. A screen reader gets it as one phrase. */
export function Reading({
  quantity,
  size,
  label,
  color,
  align = 'flex-start',
}: ReadingProps): ReactElement {
  const { t } = useLocalization();
  const variants = READING_VARIANTS[size];
  const spokenText = quantity?.spokenText ?? t('common.unknownValue');
  return (
    <View
      accessible
      role="group"
      aria-label={label === undefined ? spokenText : `${label}, ${spokenText}`}
      style={{ alignItems: align }}
    >
      {label !== undefined && (
        <AppText variant="labelMedium" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View style={[styles.line, size === 'hero' && styles.heroLine]}>
        <AppText
          variant={variants.value}
          weight={size === 'hero' ? undefined : 400}
          script="latin"
          color={quantity === null ? 'onSurfaceVariant' : color}
        >
          {quantity?.value ?? UNKNOWN_VALUE}
        </AppText>
        {quantity !== null && quantity.unit !== '' && (
          <AppText variant={variants.unit} weight={400} color="onSurfaceVariant">
            {quantity.unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  heroLine: { gap: 8 },
});
