import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Localization } from '../../../i18n/Localization';
import type { PositionState } from '../../../runtime/position/PositionState';
import type { Target } from '../../../store/targets';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';

/** Puts the menu below the finger. */
const MENU_OFFSET = 24;

export interface TargetMenuRequest {
  readonly target: Target;
  readonly anchorY?: number;
}

function WatchMark({ isSynced }: { readonly isSynced: boolean }): ReactElement {
  const { t } = useLocalization();
  return (
    <View role="img" aria-label={t(isSynced ? 'watch.synced' : 'watch.pending')}>
      <Icon name={isSynced ? 'watch' : 'sync'} size={16} color="onSurfaceVariant" />
    </View>
  );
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

function HiddenMark(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  return (
    <View
      role="img"
      aria-label={t('targets.list.hidden')}
      style={[styles.hiddenMark, { backgroundColor: colors.surface }]}
    >
      <Icon name="eye-off-outline" size={14} color="onSurfaceVariant" />
    </View>
  );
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
  return (
    <View style={hasOpenMenu && { backgroundColor: colors.outlineVariant }}>
      <ListRow
        leading={
          <View>
            <DestinationBadge destination={target} />
            {!target.showOnCompass && <HiddenMark />}
          </View>
        }
        title={target.name}
        subtitle={describeTarget(target, localization)}
        subtitleMark={target.showOnWatch && <WatchMark isSynced={target.syncedToWatch} />}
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

const styles = StyleSheet.create({
  hiddenMark: { position: 'absolute', bottom: -5, end: -6, padding: 3, borderRadius: RADII.full },
});
