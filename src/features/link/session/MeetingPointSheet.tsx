import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { MeetingPlace } from '../../../runtime/link/group/LinkGroup';
import type { PositionState } from '../../../runtime/position/PositionState';
import { searchTargets } from '../../../runtime/targets/searchTargets';
import { sortTargets } from '../../../runtime/targets/sortTargets';
import { AppText } from '../../../ui/components/AppText';
import { IconTile } from '../../../ui/components/IconTile';
import { ListRow } from '../../../ui/components/ListRow';
import { TargetBadge } from '../../../ui/components/TargetBadge';
import { SearchField } from '../../../ui/forms/SearchField';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';

/** The search reaches the targets that are farther away. */
const MAXIMUM_ROW_COUNT = 20;
const MINIMUM_SEARCHABLE_TARGET_COUNT = 7;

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
  const [query, setQuery] = useState('');
  const [targets] = useState(() => sortTargets(store.targets.getValue(), 'distance', position));
  const listedTargets = useMemo(
    () => searchTargets(targets, store.collections.getValue(), query).slice(0, MAXIMUM_ROW_COUNT),
    [query, store, targets],
  );

  function choosePlace(place: MeetingPlace): void {
    onDismiss();
    onChoose(place);
  }

  return (
    <BottomSheet
      title={t('link.meetingPoint.send')}
      subtitle={t('link.meetingPoint.sendHint')}
      onDismiss={onDismiss}
    >
      {targets.length >= MINIMUM_SEARCHABLE_TARGET_COUNT && (
        <SearchField
          placeholder={t('link.meetingPoint.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View>
        {status === 'active' && position !== null && query === '' && (
          <ListRow
            leading={<IconTile icon="crosshairs-gps" tone="primary" />}
            title={t('link.meetingPoint.here')}
            onPress={() => choosePlace({ ...position, name: t('link.meetingPoint.title') })}
          />
        )}
        {listedTargets.map((target) => (
          <ListRow
            key={target.id}
            leading={<TargetBadge target={target} />}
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
        ))}
      </View>
      {listedTargets.length === 0 && (
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t(targets.length === 0 ? 'link.meetingPoint.noTargets' : 'link.meetingPoint.noMatch')}
        </AppText>
      )}
    </BottomSheet>
  );
}
