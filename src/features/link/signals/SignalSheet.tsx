import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIGNAL_KINDS, type SignalKind } from '../../../core/link-protocol/Signal';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Chip } from '../../../ui/components/Chip';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { TONE_COLORS } from '../../../ui/theme/colors';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { GroupState } from '../model/group/GroupState';
import type { LinkGroup } from '../model/group/LinkGroup';
import { getPeerAppearance } from '../model/linkDestinations';
import { SIGNAL_ICONS } from './signalIcons';
import { SignalReceipts } from './SignalReceipts';

interface SignalTileProps {
  readonly kind: SignalKind;
  readonly isLastSent: boolean;
  readonly onPress: () => void;
}

function SignalTile({ kind, isLastSent, onPress }: SignalTileProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const { content, container } = TONE_COLORS[isLastSent ? 'primary' : 'neutral'];
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        useIsLargeText() ? styles.wideTile : styles.squareTile,
        {
          backgroundColor: colors[container],
          borderColor: colors[isLastSent ? content : container],
        },
      ]}
    >
      <Icon name={SIGNAL_ICONS[kind]} size={36} color={content} />
      <AppText variant="labelLarge" color={content} align="center" style={styles.tileLabel}>
        {t(`link.signals.kinds.${kind}`)}
      </AppText>
    </Touchable>
  );
}

interface SignalSheetProps {
  readonly group: LinkGroup;
  readonly state: GroupState;
  readonly onDismiss: () => void;
}

/** One tap sends a signal. The receipts are those of the last signal to the selected addressee. */
export function SignalSheet({ group, state, onDismiss }: SignalSheetProps): ReactElement {
  const { feedback } = useRuntime();
  const { t } = useLocalization();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const addressee = state.peers.find(({ id }) => id === selectedId);
  const addresseeId = addressee?.id ?? null;
  const lastSignal = state.signals.find(
    (signal) => signal.senderId === group.localPeerId && signal.addresseeId === addresseeId,
  );

  function sendSignal(kind: SignalKind): void {
    group.sendSignal(kind, addresseeId);
    feedback.playHaptic('tick');
  }

  return (
    <BottomSheet
      title={
        addressee ? t('link.signals.toOne', { name: addressee.name }) : t('link.signals.toAll')
      }
      onDismiss={onDismiss}
    >
      {state.peers.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          <Chip
            tone="neutral"
            label={t('link.signals.everyone')}
            isSelected={addresseeId === null}
            onPress={() => setSelectedId(null)}
          />
          {state.peers.map((peer) => (
            <Chip
              key={peer.id}
              tone="neutral"
              leading={<DestinationBadge destination={getPeerAppearance(peer)} size={24} />}
              label={peer.name}
              isSelected={peer.id === addresseeId}
              onPress={() => setSelectedId(peer.id)}
            />
          ))}
        </ScrollView>
      )}
      <View style={styles.tiles}>
        {SIGNAL_KINDS.map((kind) => (
          <SignalTile
            key={kind}
            kind={kind}
            isLastSent={kind === lastSignal?.kind}
            onPress={() => sendSignal(kind)}
          />
        ))}
      </View>
      {lastSignal ? (
        <SignalReceipts signal={lastSignal} state={state} />
      ) : (
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t('link.signals.hint')}
        </AppText>
      )}
      <Button variant="tonal" label={t('common.actions.done')} onPress={onDismiss} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -SCREEN_MARGIN },
  chips: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { borderRadius: RADII.card, borderWidth: 2, alignItems: 'center', gap: 8 },
  squareTile: { flex: 1, minHeight: 104, paddingHorizontal: 4, paddingTop: 18, paddingBottom: 10 },
  wideTile: { width: '100%', flexDirection: 'row', padding: 12 },
  tileLabel: { flexShrink: 1 },
});
