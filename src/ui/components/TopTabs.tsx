import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/layoutHooks';
import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import { MINIMUM_TOUCH_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { FadeInView, TabIndicator } from './motion';
import type { SelectionProps } from './Option';
import { TAB_LIST_PROPS, Touchable } from './Touchable';

interface TopTabsProps<Value> extends SelectionProps<Value> {
  /** Over a camera image, the tabs have no divider and no muted label. */
  readonly isOverScene?: boolean;
}

/** Tabs below a screen's title. They share the width, and scroll when they do not fit. */
export function TopTabs<Value>({
  options,
  selectedValue,
  isOverScene = false,
  onSelect,
}: TopTabsProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const { isRightToLeft } = useLocalization();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const unselectedColor = isOverScene ? 'onSurface' : 'onSurfaceVariant';
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue);
  const scrollOffset =
    Math.max(0, contentWidth - viewWidth) * (selectedIndex / Math.max(1, options.length - 1));

  // Keeps the selected tab in view. The origin of a right-to-left offset differs between platforms.
  useEffect(() => {
    if (!isRightToLeft) {
      scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
    }
  }, [isRightToLeft, scrollOffset]);

  return (
    <View
      style={[styles.bar, { borderColor: isOverScene ? 'transparent' : colors.outlineVariant }]}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        {...TAB_LIST_PROPS}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        {options.map(({ value, label, icon }) => {
          const isSelected = value === selectedValue;
          const color = isSelected ? 'primary' : unselectedColor;
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.tab, isLargeText && styles.largeTextTab]}
            >
              {icon && <Icon name={icon} size={22} color={color} />}
              <AppText variant={icon ? 'labelMedium' : 'labelLarge'} color={color}>
                {label}
              </AppText>
              {isSelected && (
                <TabIndicator style={[styles.indicator, { backgroundColor: colors.primary }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

/** The content below `TopTabs`. With the selected tab as its `key`, it fades in on each change. */
export function TabPanel({ children }: PropsWithChildren): ReactElement {
  return <FadeInView style={styles.panel}>{children}</FadeInView>;
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: 4 },
  largeTextTab: { paddingHorizontal: 12 },
  tab: {
    flexGrow: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 6,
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
