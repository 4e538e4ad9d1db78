import { type ReactElement, useMemo, useState } from 'react';

import type { MeetingPoint } from '../../../core/link-protocol/MeetingPoint';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { MeetingPointBadge } from '../MeetingPointBadge';
import type { LinkGroup } from '../model/group/LinkGroup';
import { hasTargetAt, saveMeetingPoint } from '../model/meetingPointTargets';
import { MeetingPointSheet } from './MeetingPointSheet';
import type { Viewpoint } from './Viewpoint';

interface MeetingPointSectionProps {
  readonly group: LinkGroup;
  readonly point: MeetingPoint | null;
  readonly viewpoint: Viewpoint;
}

export function MeetingPointSection({
  group,
  point,
  viewpoint,
}: MeetingPointSectionProps): ReactElement {
  const { feedback, store } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const targets = useObservable(store.targets);
  const isSaved = useMemo(() => point !== null && hasTargetAt(point, targets), [point, targets]);
  const [isChoosing, setIsChoosing] = useState(false);

  function savePoint(unsavedPoint: MeetingPoint): void {
    saveMeetingPoint(store, unsavedPoint);
    feedback.showToast({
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
          <ListRow
            leading={<MeetingPointBadge />}
            title={point.name}
            subtitle={t('link.meetingPoint.sender', { name: point.senderName })}
            trailing={<DistanceAndArrow {...viewpoint} destination={point} />}
            stacksTrailing
            maximumLineCount={2}
            onPress={() => navigation.navigate('Navigate', { isMeetingPoint: true })}
          />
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
