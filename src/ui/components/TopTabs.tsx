import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/AppTheme';
import { MINIMUM_TOUCH_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { SelectionProps } from './Option';
import { Touchable } from './Touchable';

/** Tabs below a screen's title. They share the width, and scroll when they do not fit. */
export function TopTabs<Value>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(({ value, label, icon }) => {
          const isSelected = value === selectedValue;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={styles.tab}
            >
              {icon && <Icon name={icon} size={22} color={color} />}
              <AppText variant={icon ? 'labelMedium' : 'labelLarge'} color={color}>
                {label}
              </AppText>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: 4 },
  tab: {
    flexGrow: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 8,
    paddingTop: 8,
    paddingBottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    position: 'absolute',
    bottom: 0,
    width: 48,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
