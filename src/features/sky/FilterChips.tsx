import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/components/Chip';
import type { SelectionProps } from '../../ui/components/Option';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';

export function FilterChips<Value>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, isLargeText && styles.largeTextSpacing]}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6, gap: 8 },
  // A chip with large text fills its touch target, which otherwise provides this spacing.
  largeTextSpacing: { paddingTop: 12, paddingBottom: 6 },
});
