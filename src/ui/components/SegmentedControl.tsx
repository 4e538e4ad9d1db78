import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/layoutHooks';
import { useAppTheme } from '../theme/AppTheme';
import { MINIMUM_TOUCH_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { SelectionProps } from './Option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  readonly disabledValues?: readonly Value[];
  /** Sizes each segment by its label instead of equally, for a narrow control. */
  readonly fitsLabels?: boolean;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  disabledValues = [],
  fitsLabels = false,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const isStacked = useIsLargeText();
  const separatorStyle = isStacked ? styles.topSeparator : styles.startSeparator;
  return (
    <View
      role="radiogroup"
      style={[styles.control, !isStacked && styles.row, { borderColor: colors.outline }]}
    >
      {options.map(({ value, label }, index) => {
        const isSelected = value === selectedValue;
        const isDisabled = disabledValues.includes(value);
        const enabledColor = isSelected ? 'primary' : 'onSurface';
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              !isStacked && (fitsLabels ? styles.labelWidth : styles.equalWidth),
              index > 0 && separatorStyle,
              { borderColor: colors.outline },
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            {isSelected && <Icon name="check" size={16} color="primary" />}
            <AppText
              variant="labelLarge"
              color={isDisabled ? 'outline' : enabledColor}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { borderWidth: 1, borderRadius: MINIMUM_TOUCH_SIZE / 2, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  startSeparator: { borderStartWidth: 1 },
  topSeparator: { borderTopWidth: 1 },
  label: { flexShrink: 1 },
});
