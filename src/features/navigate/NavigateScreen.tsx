import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatTargetDestinationId } from '../../core/watch-protocol/destinationIds';
import { Card } from '../../ui/components/Card';
import { ListRow } from '../../ui/components/ListRow';
import { TargetBadge } from '../../ui/components/TargetBadge';
import { DESTINATION_BADGE_SIZE } from '../../ui/guidance/Guidance';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useEntity } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { type StackScreenProps, useAppNavigation } from '../../ui/navigation/routes';
import { DeleteTargetDialog } from '../targets/DeleteTargetDialog';
import { DestinationGuidance } from './DestinationGuidance';
import { LEG_CARD_HEIGHT } from './LegCard';
import { MeetingPointGuidance, PeerGuidance } from './LinkGuidance';
import { NoDestinationView } from './NoDestinationView';

interface NoteCardProps {
  readonly note: string;
}

/** Renders nothing for a blank `note`. */
function NoteCard({ note }: NoteCardProps): ReactElement | null {
  const { t } = useLocalization();
  if (note.trim() === '') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow icon="note-text-outline" title={note} subtitle={t('navigate.note')} />
    </Card>
  );
}

function TargetGuidance({ targetId }: { readonly targetId: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const target = useEntity(useRuntime().store.targets, targetId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (target === undefined) {
    return (
      <NoDestinationView
        icon="map-marker-remove-outline"
        title={t('navigate.deleted.title')}
        message={t('navigate.deleted.message')}
        action={{
          label: t('navigate.deleted.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Targets' }),
        }}
      />
    );
  }
  return (
    <>
      <DestinationGuidance
        destination={{
          name: target.name,
          position: target,
          altitudeM: target.alt,
          accuracyM: target.accuracyM,
          badge: <TargetBadge target={target} size={DESTINATION_BADGE_SIZE} />,
        }}
        watchDestinationId={formatTargetDestinationId(targetId)}
        appBarAction={{
          icon: 'camera-outline',
          label: t('cameraOverlay.title'),
          onPress: () => navigation.navigate('CameraOverlay', { targetId }),
        }}
        arrivalCard={<NoteCard note={target.note} />}
        arrivalAction={{
          label: t('navigate.remove.action'),
          onPress: () => setIsConfirmingRemoval(true),
        }}
      />
      {isConfirmingRemoval && (
        <DeleteTargetDialog
          target={target}
          onConfirm={navigation.popToTop}
          onDismiss={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

export function NavigateScreen({ route: { params } }: StackScreenProps<'Navigate'>): ReactElement {
  if ('targetId' in params) {
    return <TargetGuidance key={params.targetId} targetId={params.targetId} />;
  }
  if ('peerId' in params) {
    return <PeerGuidance key={params.peerId} peerId={params.peerId} />;
  }
  return <MeetingPointGuidance />;
}

const styles = StyleSheet.create({
  card: { minHeight: LEG_CARD_HEIGHT, justifyContent: 'center' },
});
