import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/components/Chip';
import type { SelectionProps } from '../../ui/components/Option';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';

export function FilterChips<Value>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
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
});
