import { memo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Localization } from '../../../i18n/Localization';
import type { PositionState } from '../../../runtime/position/PositionState';
import type { Target } from '../../../store/targets';
import { ListRow } from '../../../ui/components/ListRow';
import { TargetBadge } from '../../../ui/components/TargetBadge';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';

interface TargetRowProps {
  readonly target: Target;
  readonly positionState: PositionState;
  readonly trueHeadingDeg: SharedValue<number> | null;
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
}: TargetRowProps): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<TargetBadge target={target} />}
      title={target.name}
      subtitle={describeTarget(target, localization)}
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
    />
  );
});
