import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { Chip } from '../../../ui/components/Chip';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import type { LinkGroup } from '../model/group/LinkGroup';
import { useLinkSession } from '../useLinkSession';
import { InvitationCard } from './InvitationCard';
import { MeetingPointSection } from './MeetingPointSection';
import { PeerList } from './PeerList';
import { SessionBanners } from './SessionBanners';

interface SessionViewProps {
  readonly group: LinkGroup;
  readonly isHost: boolean;
}

export function SessionView({ group, isHost }: SessionViewProps): ReactElement {
  const link = useLinkSession();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const state = useLiveValue(group.state);
  const viewpoint = { positionState: usePositionState(), trueHeadingDeg: useAnimatedTrueHeading() };
  // A host that returns to see its group does not show the session's secret to bystanders.
  const [isInviting, setIsInviting] = useState(isHost && state.peers.length === 0);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  const statusChip =
    state.problem === null ? (
      <Chip icon="access-point" tone="primary" label={t('link.status.sharing')} />
    ) : (
      <Chip icon="access-point-off" tone="warning" label={t('link.status.interrupted')} />
    );
  const meetingPointSection = (
    <MeetingPointSection group={group} point={state.meetingPoint} viewpoint={viewpoint} />
  );
  // Short labels keep the buttons from stacking over the peer list.
  const buttons = (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t(isLargeText ? 'link.end.confirm' : 'link.end.action')}
        onPress={() => (state.peers.length > 0 ? setIsConfirmingEnd(true) : link.endSession())}
      />
      <Button
        icon="compass-outline"
        label={t(isNarrow ? 'common.tabs.compass' : 'link.showCompass')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Compass' })}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={buttons}>
      <AppBar title={t('tools.link.title')}>
        {!isLargeText && <View style={styles.status}>{statusChip}</View>}
      </AppBar>
      <ScreenContent>
        <View style={styles.cards}>
          {isLargeText && <View style={styles.status}>{statusChip}</View>}
          <SessionBanners problem={state.problem} positionState={viewpoint.positionState} />
          {state.invitationText !== null &&
            (isInviting ? (
              <InvitationCard
                group={group}
                state={state}
                invitationText={state.invitationText}
                onHide={() => setIsInviting(false)}
              />
            ) : (
              <ListGroup>
                <ListRow
                  leading={<IconTile icon="account-plus-outline" tone="primary" />}
                  title={t('link.invitation.show')}
                  subtitle={t('link.invitation.showHint')}
                  hasChevron
                  onPress={() => setIsInviting(true)}
                />
              </ListGroup>
            ))}
        </View>
        {state.meetingPoint !== null && meetingPointSection}
        <PeerList peers={state.peers} viewpoint={viewpoint} />
        <AppText
          variant="bodyMedium"
          color="onSurfaceVariant"
          align="center"
          style={styles.privacy}
        >
          {t('link.privacy')}
        </AppText>
        {state.meetingPoint === null && meetingPointSection}
      </ScreenContent>
      {isConfirmingEnd && (
        <ConfirmDialog
          icon="access-point-off"
          title={t('link.end.title')}
          message={t(state.ownsNetwork ? 'link.end.ownerMessage' : 'link.end.message')}
          confirmLabel={t('link.end.confirm')}
          isDestructive
          onConfirm={() => link.endSession()}
          onDismiss={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', marginEnd: 12 },
  cards: { gap: 12, paddingTop: 8 },
  privacy: { marginTop: 12 },
});
