import { type ReactElement, useMemo, useState } from 'react';

import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import { includesPlace } from '../../../runtime/destinations/Leg';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { DistanceAndArrow, type Viewpoint } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { LinkGroup } from '../model/group/LinkGroup';
import { createMeetingPointDestination, saveMeetingPoint } from '../model/linkDestinations';
import { MeetingPointSheet } from './MeetingPointSheet';

interface MeetingPointSectionProps {
  readonly group: LinkGroup;
  readonly point: MeetingPoint | null;
  readonly viewpoint: Viewpoint;
}

interface MeetingPointRowProps {
  readonly point: MeetingPoint;
  readonly viewpoint: Viewpoint;
}

function MeetingPointRow({ point, viewpoint }: MeetingPointRowProps): ReactElement {
  const navigation = useAppNavigation();
  const destination = createMeetingPointDestination(point, useLocalization());
  return (
    <ListRow
      leading={<DestinationBadge destination={destination} />}
      title={destination.name}
      subtitle={destination.caption}
      trailing={<DistanceAndArrow {...viewpoint} destination={destination} />}
      stacksTrailing
      maximumLineCount={2}
      onPress={() => navigation.navigate('Navigate', { destinationId: destination.id })}
    />
  );
}

export function MeetingPointSection({
  group,
  point,
  viewpoint,
}: MeetingPointSectionProps): ReactElement {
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
      <SectionHeader title={t('link.meetingPoint.title')} />
      {point === null ? (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="flag-outline" />}
            title={t('link.meetingPoint.send')}
            subtitle={t('link.meetingPoint.sendHint')}
            hasChevron
            onPress={() => setIsChoosing(true)}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <MeetingPointRow point={point} viewpoint={viewpoint} />
          {!isSaved && (
            <ListRow
              icon="map-marker-plus-outline"
              title={t('link.meetingPoint.save')}
              onPress={() => savePoint(point)}
            />
          )}
          <ListRow
            icon="flag-outline"
            title={t('link.meetingPoint.change')}
            hasChevron
            onPress={() => setIsChoosing(true)}
          />
        </ListGroup>
      )}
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
