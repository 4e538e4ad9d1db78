import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import { includesPlace } from '../../../runtime/destinations/Leg';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { Viewpoint } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { LinkGroup } from '../model/group/LinkGroup';
import { saveMeetingPoint } from '../model/linkDestinations';
import { MeetingPointSheet } from './MeetingPointSheet';

interface SessionActionsProps {
  readonly group: LinkGroup;
  readonly point: MeetingPoint | null;
  readonly viewpoint: Viewpoint;
  /** Set while the footer has no button for it. */
  readonly onSignal?: () => void;
}

/** The rows below the list: the actions on the meeting point, and the way to the compass. */
export function SessionActions({
  group,
  point,
  viewpoint,
  onSignal,
}: SessionActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { feedback, store } = useRuntime();
  const { t } = useLocalization();
  const targets = useObservable(store.targets);
  const isSaved = useMemo(() => point !== null && includesPlace(targets, point), [point, targets]);
  const [isChoosing, setIsChoosing] = useState(false);

  function savePoint(unsavedPoint: MeetingPoint): void {
    saveMeetingPoint(store, unsavedPoint);
    feedback.confirmSave({
      tone: 'success',
      message: t('link.meetingPoint.saved', { name: unsavedPoint.name }),
    });
  }

  return (
    <>
      <ListGroup style={styles.group}>
        {onSignal && (
          <ListRow
            icon="bullhorn-outline"
            title={t('link.signals.send')}
            hasChevron
            onPress={onSignal}
          />
        )}
        <ListRow
          icon="flag-outline"
          title={t(point === null ? 'link.meetingPoint.send' : 'link.meetingPoint.change')}
          hasChevron
          onPress={() => setIsChoosing(true)}
        />
        {point !== null && !isSaved && (
          <ListRow
            icon="map-marker-plus-outline"
            title={t('link.meetingPoint.save')}
            subtitle={point.name}
            onPress={() => savePoint(point)}
          />
        )}
        <ListRow
          icon="compass-outline"
          title={t('link.showCompass')}
          hasChevron
          onPress={() => navigation.popTo('Tabs', { screen: 'Compass' })}
        />
      </ListGroup>
      {isChoosing && (
        <MeetingPointSheet
          positionState={viewpoint.positionState}
          onChoose={(place) => group.sendMeetingPoint(place)}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: 12 },
});
