import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import type { SelectionProps } from '../../../ui/components/Option';
import { Touchable } from '../../../ui/components/Touchable';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';

const SWATCH_SIZE = 36;

interface SwatchPickerProps<Value> extends SelectionProps<Value> {
  readonly label: string;
  readonly getFillColor: (value: Value) => string;
  readonly renderGlyph: (value: Value, isSelected: boolean) => ReactNode;
}

/** A grid of round choices. The caption names the selected one, which colour alone would not. */
export function SwatchPicker<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  getFillColor,
  renderGlyph,
}: SwatchPickerProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const columnCount = Math.min(options.length, Math.floor(rowWidth / MINIMUM_TOUCH_SIZE));
  const selectedOption = options.find(({ value }) => value === selectedValue);
  return (
    <View>
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.label}>
        {`${label} · ${selectedOption?.label}`}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <View
              key={option.label}
              style={[styles.cell, { width: Math.floor(rowWidth / columnCount) }]}
            >
              <Touchable
                role="radio"
                aria-label={option.label}
                aria-checked={isSelected}
                onPress={() => onSelect(option.value)}
                style={[styles.ring, isSelected && { borderColor: colors.onSurface }]}
              >
                <View style={[styles.swatch, { backgroundColor: getFillColor(option.value) }]}>
                  {renderGlyph(option.value, isSelected)}
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 16, marginBottom: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center' },
  ring: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
