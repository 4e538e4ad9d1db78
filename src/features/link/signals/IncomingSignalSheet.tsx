import { type ReactElement, useId } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Peer } from '../../../core/link-protocol/Peer';
import type { SignalKind } from '../../../core/link-protocol/Signal';
import type { SignalEntry } from '../../../core/link-protocol/SignalTable';
import { AppText } from '../../../ui/components/AppText';
import { AnnouncedBanner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { getSurfaceStyle } from '../../../ui/components/Card';
import { DestinationBadge, getDestinationColor } from '../../../ui/components/DestinationBadge';
import { IconButton } from '../../../ui/components/IconButton';
import { useAgeMs } from '../../../ui/hooks/clockHooks';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { GroupState } from '../model/group/GroupState';
import type { LinkGroup } from '../model/group/LinkGroup';
import { createPeerDestination } from '../model/linkDestinations';
import { findReply } from '../model/signalReceipts';
import { AgeWarning } from '../session/AgeWarning';
import { SIGNAL_ICONS } from './signalIcons';

const REPLY_KINDS: Record<SignalKind, readonly SignalKind[]> = {
  come_to_me: ['on_my_way', 'wait_for_me'],
  on_my_way: [],
  wait_for_me: ['come_to_me', 'on_my_way'],
};

function SenderGlow({ color }: { readonly color: string }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={220} style={styles.glow}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function ReplyStatus({ reply }: { readonly reply: SignalEntry }): ReactElement {
  const { t } = useLocalization();
  const isReceived = reply.recipients.every(({ hasReceived }) => hasReceived);
  const status = t(isReceived ? 'link.signals.received' : 'link.signals.pending');
  return (
    <AnnouncedBanner
      icon={isReceived ? 'check-all' : 'clock-outline'}
      tone={isReceived ? 'primary' : 'warning'}
      title={`${t(`link.signals.kinds.${reply.kind}`)} · ${status}`}
    />
  );
}

interface IncomingSignalSheetProps {
  readonly group: LinkGroup;
  readonly state: GroupState;
  readonly signal: SignalEntry;
  readonly sender: Peer;
}

/** It is not modal: the radar above stays readable, and iOS cannot present two modals at once. */
export function IncomingSignalSheet({
  group,
  state,
  signal,
  sender,
}: IncomingSignalSheetProps): ReactElement {
  const theme = useAppTheme();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const viewpoint = { positionState: usePositionState(), trueHeadingDeg: useAnimatedTrueHeading() };
  const age = formatter.formatAge(useAgeMs(signal.timestampMs));
  const destination = createPeerDestination(sender, localization);
  const warning = destination.warnings?.at(-1);
  const reply = findReply(signal, group.localPeerId, state.signals);
  const replyKinds = reply ? [] : REPLY_KINDS[signal.kind];

  function startGuidance(): void {
    group.dismissSignal(signal);
    navigation.navigate('Navigate', { destinationId: destination.id });
  }

  return (
    <View testID="incoming-signal" style={[styles.sheet, getSurfaceStyle(theme, 'surface')]}>
      <SenderGlow color={getDestinationColor(destination, theme)} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
      >
        <View style={styles.message}>
          {!isCompact && <DestinationBadge destination={destination} size={56} />}
          <AppText variant="titleMedium" align="center">{`${sender.name} · ${age}`}</AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'headlineMedium' : 'displayMedium'}
            align="center"
          >
            {t(`link.signals.kinds.${signal.kind}`)}
          </AppText>
          {sender.fix === null ? (
            <AppText color="onSurfaceVariant">{t('link.peers.noFix')}</AppText>
          ) : (
            <DistanceAndArrow {...viewpoint} destination={sender.fix} />
          )}
          {warning !== undefined && <AgeWarning text={warning} />}
        </View>
        {reply && <ReplyStatus reply={reply} />}
        {replyKinds.length > 0 && (
          <ButtonRow>
            {replyKinds.map((kind) => (
              <Button
                key={kind}
                variant="tonal"
                icon={SIGNAL_ICONS[kind]}
                label={t(`link.signals.kinds.${kind}`)}
                onPress={() => group.sendSignal(kind, sender.id)}
              />
            ))}
          </ButtonRow>
        )}
        <Button icon="navigation" label={t('link.signals.navigate')} onPress={startGuidance} />
      </ScrollView>
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          label={t('common.actions.close')}
          onPress={() => group.dismissSignal(signal)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxHeight: '85%',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  glow: { position: 'absolute' },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 28, gap: 12 },
  message: { alignItems: 'center', gap: 8, marginBottom: 12 },
  closeButton: { position: 'absolute', top: 8, end: 8 },
});
