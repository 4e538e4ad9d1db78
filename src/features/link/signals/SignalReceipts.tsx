import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SignalEntry } from '../../../core/link-protocol/SignalTable';
import { AppText } from '../../../ui/components/AppText';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { Icon } from '../../../ui/components/Icon';
import { useAgeMs } from '../../../ui/hooks/clockHooks';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { GroupState } from '../model/group/GroupState';
import { getPeerAppearance } from '../model/linkDestinations';
import { listSignalReceipts, type SignalReceipt } from '../model/signalReceipts';
import { SIGNAL_ICONS } from './signalIcons';

const DELIVERY_APPEARANCES = {
  pending: { icon: 'clock-outline', color: 'warning' },
  received: { icon: 'check-all', color: 'onSurface' },
} as const;

function ReceiptRow({ peer, status }: SignalReceipt): ReactElement {
  const { t } = useLocalization();
  const { icon, color, label } =
    status === 'pending' || status === 'received'
      ? { ...DELIVERY_APPEARANCES[status], label: t(`link.signals.${status}`) }
      : ({
          icon: SIGNAL_ICONS[status],
          color: 'primary',
          label: t(`link.signals.kinds.${status}`),
        } as const);
  return (
    <View accessible testID="signal-receipt" style={styles.row}>
      <DestinationBadge destination={getPeerAppearance(peer)} size={36} />
      <View style={styles.texts}>
        <AppText variant="titleMedium" style={styles.name}>
          {peer.name}
        </AppText>
        <AppText variant="labelLarge" color={color}>
          {label}
        </AppText>
      </View>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

interface SignalReceiptsProps {
  readonly signal: SignalEntry;
  readonly state: GroupState;
}

/** Who has received `signal`, which this phone has sent. */
export function SignalReceipts({ signal, state }: SignalReceiptsProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { colors } = useAppTheme();
  const age = formatter.formatAge(useAgeMs(signal.timestampMs));
  const receipts = listSignalReceipts(signal, state);
  const receivedCount = receipts.filter(({ status }) => status !== 'pending').length;
  const summary = t('link.signals.receiptCount', {
    current: receivedCount,
    total: receipts.length,
  });
  useAnnouncement(summary);
  return (
    <View>
      <View style={styles.summary}>
        <AppText variant="titleLarge">{summary}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {age}
        </AppText>
      </View>
      <View style={styles.segments}>
        {receipts.map(({ peer }, index) => (
          <View
            key={peer.id}
            style={[
              styles.segment,
              { backgroundColor: index < receivedCount ? colors.primary : colors.outlineVariant },
            ]}
          />
        ))}
      </View>
      {receipts.map((receipt) => (
        <ReceiptRow key={receipt.peer.id} {...receipt} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 4,
  },
  segments: { flexDirection: 'row', gap: 4, marginVertical: 10 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: { flexShrink: 1 },
});
