import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLinkSession } from '../features/link/useLinkSession';
import { useTrackPhase } from '../features/track/useTrackRecorder';
import { AppText } from '../ui/components/AppText';
import { Icon } from '../ui/components/Icon';
import { TabIndicator } from '../ui/components/motion';
import { getPlatformRole, TAB_LIST_PROPS } from '../ui/components/Touchable';
import { useLocalization } from '../ui/hooks/useLocalization';
import { useObservable } from '../ui/hooks/useObservable';
import type { TabRoutes } from '../ui/navigation/routes';
import { useAppTheme } from '../ui/theme/AppTheme';
import { TAB_BAR_HEIGHT } from '../ui/theme/metrics';

/** Work that continues while another tab is selected. */
interface TabActivity {
  readonly label: string;
  readonly color: 'primary' | 'warning';
}

const DOT_SIZE = 12;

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

/** Overlaps the corner of a tab's icon. The tab's label is its spoken equivalent. */
function ActivityDot({ color }: Pick<TabActivity, 'color'>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.dot, { backgroundColor: colors[color], borderColor: colors.background }]}
    />
  );
}

function useTrackActivity(): TabActivity | undefined {
  const { t } = useLocalization();
  const phase = useTrackPhase();
  switch (phase) {
    case 'recording':
    case 'returning':
      return { label: t(`track.notification.${phase}.title`), color: 'primary' };
    case 'paused':
    case 'interrupted':
      return { label: t(`track.phases.${phase}`), color: 'warning' };
    case 'inactive':
    case 'opening':
      return undefined;
  }
}

function useLinkActivity(): TabActivity | undefined {
  const { t } = useLocalization();
  const group = useObservable(useLinkSession().group);
  return group === null ? undefined : { label: t('tools.link.active'), color: 'primary' };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  const activitiesByRoute: Record<string, TabActivity | undefined> = {
    Track: useTrackActivity(),
    Tools: useLinkActivity(),
  };
  return (
    <View
      {...TAB_LIST_PROPS}
      style={[styles.bar, { paddingBottom: insets.bottom, borderColor: colors.outlineVariant }]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const label = t(`common.tabs.${labelKey}`);
        const activity = activitiesByRoute[route.name];
        return (
          <Pressable
            key={route.key}
            role={getPlatformRole('tab')}
            aria-label={activity && `${label}, ${activity.label}`}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View style={styles.iconFrame}>
              {isSelected && (
                <TabIndicator
                  style={[styles.indicator, { backgroundColor: colors.primaryContainer }]}
                />
              )}
              <Icon
                name={isSelected ? selectedIcon : icon}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              />
              {activity && <ActivityDot color={activity.color} />}
            </View>
            <AppText
              variant="labelMedium"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              weight={isSelected ? 600 : 500}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -1,
    end: 9,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
  bar: { flexDirection: 'row', paddingHorizontal: 4, borderTopWidth: 1 },
  tab: { flex: 1, minHeight: TAB_BAR_HEIGHT - 1, alignItems: 'center', paddingTop: 7, gap: 2 },
  pressed: { opacity: 0.6 },
  indicator: { position: 'absolute', inset: 0, borderRadius: 16 },
  iconFrame: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
});
