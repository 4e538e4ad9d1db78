import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Localization } from '../../../i18n/Localization';
import type { PositionState } from '../../../runtime/position/PositionState';
import type { Target } from '../../../store/targets';
import { ListRow } from '../../../ui/components/ListRow';
import { TargetBadge } from '../../../ui/components/TargetBadge';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';

/** Puts the menu below the finger. */
const MENU_OFFSET = 24;

export interface TargetMenuRequest {
  readonly target: Target;
  readonly anchorY?: number;
}

interface TargetRowProps {
  readonly target: Target;
  readonly positionState: PositionState;
  readonly trueHeadingDeg: SharedValue<number> | null;
  readonly hasOpenMenu: boolean;
  readonly onOpenMenu: (request: TargetMenuRequest) => void;
}

function describeTarget(target: Target, { t, formatter }: Localization): string {
  if (target.note !== '') {
    return target.note;
  }
  return target.source === 'here'
    ? formatter.formatDayAndTime(Date.parse(target.createdAt))
    : t(`targets.sources.${target.source}`);
}

export const TargetRow = memo(function TargetRow({
  target,
  positionState,
  trueHeadingDeg,
  hasOpenMenu,
  onOpenMenu,
}: TargetRowProps): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const { t } = localization;
  const { colors } = useAppTheme();
  const description = describeTarget(target, localization);
  return (
    <View style={hasOpenMenu && { backgroundColor: colors.outlineVariant }}>
      <ListRow
        leading={<TargetBadge target={target} />}
        title={target.name}
        subtitle={
          target.showOnCompass ? description : `${t('targets.list.hidden')} · ${description}`
        }
        maximumLineCount={1}
        trailing={
          <DistanceAndArrow
            destination={target}
            positionState={positionState}
            trueHeadingDeg={trueHeadingDeg}
          />
        }
        stacksTrailing
        onPress={() => navigation.navigate('TargetDetail', { targetId: target.id })}
        onLongPress={({ nativeEvent }) =>
          onOpenMenu({ target, anchorY: nativeEvent.pageY + MENU_OFFSET })
        }
        accessibilityActions={[{ name: 'longpress', label: t('common.actions.more') }]}
        onAccessibilityAction={() => onOpenMenu({ target })}
      />
    </View>
  );
});
