import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { formatTargetCount } from '../formatTargetCount';

interface CollectionHeaderProps {
  readonly name: string;
  readonly targetCount: number;
  readonly isCollapsed: boolean;
  readonly onPress: () => void;
}

/** A section header that collapses its targets, so that a large collection hides no other. */
export function CollectionHeader({
  name,
  targetCount,
  isCollapsed,
  onPress,
}: CollectionHeaderProps): ReactElement {
  const localization = useLocalization();
  return (
    <Touchable
      aria-label={`${name}, ${formatTargetCount(targetCount, localization)}`}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={styles.header}
    >
      <View style={styles.title}>
        <AppText variant="labelLarge" color="onSurfaceVariant" style={styles.name}>
          {name}
        </AppText>
        <Icon
          name={isCollapsed ? 'chevron-right' : 'chevron-down'}
          size={18}
          color="onSurfaceVariant"
        />
      </View>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {localization.formatter.formatNumber(targetCount)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 4,
    paddingTop: 10,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
