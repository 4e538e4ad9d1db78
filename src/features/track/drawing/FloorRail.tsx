import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../ui/theme/metrics';
import { describeFloorChange } from '../model/describeFloorChange';

/** In dp, with its margin. */
export const FLOOR_RAIL_HEIGHTS = { compact: 90, regular: 158 };

/** Returns three floors from the highest down. Null stands for several omitted ones. */
function listFloors(floorChange: number): (number | null)[] {
  if (Math.abs(floorChange) <= 1) {
    return [1, 0, -1];
  }
  const middleFloor = Math.abs(floorChange) === 2 ? floorChange / 2 : null;
  return [Math.max(0, floorChange), middleFloor, Math.min(0, floorChange)];
}

interface FloorRailProps {
  readonly floorChange: number;
  /** Shows only the current floor. */
  readonly isCompact: boolean;
}

export function FloorRail({ floorChange, isCompact }: FloorRailProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const localization = useLocalization();
  const currentColor = isNight ? 'onSurface' : 'background';
  const currentStyle = isNight
    ? { borderColor: colors.onSurface, borderWidth: NIGHT_OUTLINE_WIDTH }
    : { backgroundColor: colors.onSurface };
  const formatFloor = (floor: number): string =>
    (floor > 0 ? '+' : '') + localization.formatter.formatNumber(floor);
  return (
    <Card
      accessible
      role="img"
      aria-label={describeFloorChange(floorChange, localization).spokenText}
      style={styles.rail}
    >
      <View style={styles.floor}>
        <Icon name="stairs" size={20} color="onSurfaceVariant" />
      </View>
      {(isCompact ? [floorChange] : listFloors(floorChange)).map((floor) => (
        <View key={String(floor)} style={[styles.floor, floor === floorChange && currentStyle]}>
          <AppText
            variant="labelLarge"
            script="latin"
            weight={floor === floorChange ? 600 : 400}
            color={floor === floorChange ? currentColor : 'onSurfaceVariant'}
            allowFontScaling={false}
          >
            {floor === null ? '…' : localization.formatter.isolateText(formatFloor(floor))}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { padding: 6, borderRadius: 24, borderWidth: 1 },
  floor: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
