import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../ui/components/AppText';
import { Icon } from '../ui/components/Icon';
import { useLocalization } from '../ui/hooks/useLocalization';
import type { TabRoutes } from '../ui/navigation/routes';
import { useAppTheme } from '../ui/theme/AppTheme';
import { TAB_BAR_HEIGHT } from '../ui/theme/metrics';

const TABS = {
  Compass: { labelKey: 'compass', icon: 'compass-outline', selectedIcon: 'compass' },
  Targets: {
    labelKey: 'targets',
    icon: 'map-marker-multiple-outline',
    selectedIcon: 'map-marker-multiple',
  },
  Track: { labelKey: 'track', icon: 'map-marker-path', selectedIcon: 'map-marker-path' },
  Sky: { labelKey: 'sky', icon: 'star-four-points-outline', selectedIcon: 'star-four-points' },
  Tools: { labelKey: 'tools', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, borderColor: colors.outlineVariant }]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon
                name={isSelected ? selectedIcon : icon}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              />
            </View>
            <AppText
              variant="labelMedium"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              weight={isSelected ? 600 : 500}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${labelKey}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 4, borderTopWidth: 1 },
  tab: { flex: 1, minHeight: TAB_BAR_HEIGHT - 1, alignItems: 'center', paddingTop: 7, gap: 2 },
  pressed: { opacity: 0.6 },
  indicator: {
    width: 60,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
