import { type ReactElement, useState } from 'react';

import type { PositionState } from '../../../runtime/position/PositionState';
import { sortTargets } from '../../../store/targetQueries';
import type { Target } from '../../../store/targets';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { IconTile } from '../../../ui/components/IconTile';
import { ListRow } from '../../../ui/components/ListRow';
import { TargetSearchList } from '../../../ui/forms/TargetSearchList';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import type { MeetingPlace } from '../model/group/GroupReplica';

interface MeetingPointSheetProps {
  readonly positionState: PositionState;
  readonly onChoose: (place: MeetingPlace) => void;
  readonly onDismiss: () => void;
}

export function MeetingPointSheet({
  positionState,
  onChoose,
  onDismiss,
}: MeetingPointSheetProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const { status, position } = positionState;
  const [targets] = useState(() => sortTargets(store.targets.getValue(), 'distance', position));

  function choosePlace(place: MeetingPlace): void {
    onDismiss();
    onChoose(place);
  }

  function renderTargetRow(target: Target): ReactElement {
    return (
      <ListRow
        leading={<DestinationBadge destination={target} />}
        title={target.name}
        trailing={
          <DistanceAndArrow
            destination={target}
            positionState={positionState}
            trueHeadingDeg={null}
          />
        }
        stacksTrailing
        maximumLineCount={2}
        onPress={() => choosePlace({ ...target, altitudeM: target.alt })}
      />
    );
  }

  const currentPositionRow = status === 'active' && position !== null && (
    <ListRow
      leading={<IconTile icon="crosshairs-gps" tone="primary" />}
      title={t('link.meetingPoint.here')}
      onPress={() => choosePlace({ ...position, name: t('link.meetingPoint.title') })}
    />
  );
  return (
    <BottomSheet
      title={t('link.meetingPoint.send')}
      subtitle={t('link.meetingPoint.sendHint')}
      onDismiss={onDismiss}
    >
      <TargetSearchList
        targets={targets}
        leadingRow={currentPositionRow}
        renderRow={renderTargetRow}
      />
    </BottomSheet>
  );
}
