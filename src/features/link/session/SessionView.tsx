import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { Chip } from '../../../ui/components/Chip';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import type { GroupState } from '../model/group/GroupState';
import type { LinkGroup } from '../model/group/LinkGroup';
import {
  createMeetingPointDestination,
  createPeerDestination,
  formatPeerDestinationId,
  MEETING_POINT_DESTINATION_ID,
} from '../model/linkDestinations';
import { GroupRadar } from '../radar/GroupRadar';
import { SignalSheet } from '../signals/SignalSheet';
import { useLinkSession } from '../useLinkSession';
import { InvitationCard } from './InvitationCard';
import { PeerList } from './PeerList';
import { SessionActions } from './SessionActions';
import { SessionBanners } from './SessionBanners';

interface SessionButtonsProps {
  readonly state: GroupState;
  readonly onLeave: () => void;
  readonly onSignal: () => void;
}

/** Short labels keep the buttons from stacking over the peer list. */
function SessionButtons({ state, onLeave, onSignal }: SessionButtonsProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const mainButton = isMeetingPointNeeded(state) ? (
    <Button
      icon="flag"
      label={t('link.meetingPoint.title')}
      onPress={() =>
        navigation.navigate('Navigate', { destinationId: MEETING_POINT_DESTINATION_ID })
      }
    />
  ) : (
    <Button
      icon="bullhorn-outline"
      label={t(isNarrow ? 'link.signals.sendShort' : 'link.signals.send')}
      onPress={onSignal}
    />
  );
  return (
    <ButtonRow>
      <Button variant="tonal" label={t('link.end.action')} onPress={onLeave} />
      {state.peers.length > 0 && mainButton}
    </ButtonRow>
  );
}

/** With nobody in reach, the way to the meeting point matters more than a signal. */
function isMeetingPointNeeded({ problem, meetingPoint }: GroupState): boolean {
  return problem !== null && meetingPoint !== null;
}

interface SessionViewProps {
  readonly group: LinkGroup;
  readonly isHost: boolean;
}

export function SessionView({ group, isHost }: SessionViewProps): ReactElement {
  const link = useLinkSession();
  const localization = useLocalization();
  const { t } = localization;
  const isLargeText = useIsLargeText();
  const state = useLiveValue(group.state);
  const { peers, meetingPoint, invitationText, problem, unreadSignal } = state;
  const viewpoint = { positionState: usePositionState(), trueHeadingDeg: useAnimatedTrueHeading() };
  // A host that returns to see its group does not show the session's secret to bystanders.
  const [isInviting, setIsInviting] = useState(isHost && peers.length === 0);
  const [overlay, setOverlay] = useState<'signal' | 'leave' | null>(null);

  const destinations = [
    ...(meetingPoint ? [createMeetingPointDestination(meetingPoint, localization)] : []),
    ...peers.map((peer) => createPeerDestination(peer, localization)),
  ];
  const livePeerCount = peers.filter(({ status }) => status === 'live').length;
  const endsNetwork = state.ownsNetwork && !state.hasSuccessor;
  const isSharing = problem === null && viewpoint.positionState.position !== null;
  const statusChip = isSharing ? (
    <Chip icon="access-point" tone="primary" label={t('link.status.sharing')} />
  ) : (
    <Chip icon="access-point-off" tone="warning" label={t('link.status.interrupted')} />
  );
  const buttons = (
    <SessionButtons
      state={state}
      onLeave={() => (peers.length > 0 ? setOverlay('leave') : link.endSession())}
      onSignal={() => setOverlay('signal')}
    />
  );

  return (
    <Screen footer={buttons}>
      <AppBar title={t('tools.link.title')}>
        {!isLargeText && <View style={styles.status}>{statusChip}</View>}
      </AppBar>
      {/* The key resets the scroll offset, so that the invitation opens in view. */}
      <ScreenContent key={isInviting ? 'invitation' : 'radar'}>
        <View style={styles.cards}>
          {isLargeText && <View style={styles.status}>{statusChip}</View>}
          {isInviting && invitationText !== null ? (
            <InvitationCard
              group={group}
              state={state}
              invitationText={invitationText}
              onHide={() => setIsInviting(false)}
            />
          ) : (
            <GroupRadar
              destinations={destinations}
              viewpoint={viewpoint}
              isSharing={isSharing}
              highlightedId={unreadSignal && formatPeerDestinationId(unreadSignal.senderId)}
            />
          )}
          <SessionBanners problem={problem} positionState={viewpoint.positionState} />
        </View>
        <View style={[styles.listHeader, isLargeText && styles.largeListHeader]}>
          <AppText role="heading" variant="labelLarge" color="onSurfaceVariant">
            {peers.length === 0
              ? t('link.peers.title')
              : t('link.peers.total', {
                  current: problem === null ? livePeerCount : 0,
                  total: peers.length,
                })}
          </AppText>
          {!isInviting && invitationText !== null && (
            <Chip
              tone="neutral"
              icon="qrcode"
              label={t('link.invitation.show')}
              onPress={() => setIsInviting(true)}
            />
          )}
        </View>
        <PeerList state={state} viewpoint={viewpoint} />
        <SessionActions
          group={group}
          point={meetingPoint}
          viewpoint={viewpoint}
          onSignal={isMeetingPointNeeded(state) ? () => setOverlay('signal') : undefined}
        />
        <AppText
          variant="bodyMedium"
          color="onSurfaceVariant"
          align="center"
          style={styles.privacy}
        >
          {t('link.privacy')}
        </AppText>
      </ScreenContent>
      {overlay === 'signal' && (
        <SignalSheet group={group} state={state} onDismiss={() => setOverlay(null)} />
      )}
      {overlay === 'leave' && (
        <ConfirmDialog
          icon="access-point-off"
          title={t('link.end.title')}
          message={t(endsNetwork ? 'link.end.ownerMessage' : 'link.end.message')}
          confirmLabel={t('link.end.action')}
          isDestructive
          onConfirm={() => link.endSession()}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', marginEnd: 12 },
  cards: { gap: 12, paddingTop: 4 },
  listHeader: {
    minHeight: 52,
    paddingStart: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  largeListHeader: { paddingVertical: 8 },
  privacy: { marginTop: 12 },
});
