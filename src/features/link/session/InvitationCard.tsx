import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WifiCredentials } from '../../../core/link-protocol/HostedNetwork';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useIsScreenActive, useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { GroupState } from '../model/group/GroupState';
import type { LinkGroup } from '../model/group/LinkGroup';
import { useNfc } from '../useNfc';
import { InvitationQrCode } from './InvitationQrCode';
import { SessionCode } from './SessionCode';

/** In a narrower window, or with larger text, the code and the QR code shrink to stay side by side. */
const MINIMUM_REGULAR_WIDTH = 375;
const MAXIMUM_SIDE_BY_SIDE_FONT_SCALE = 1.3;

function NetworkCredentials({
  credentials,
}: {
  readonly credentials: WifiCredentials;
}): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.network}>
      <View style={styles.credentials}>
        {(['networkName', 'passphrase'] as const).map((field) => (
          <View key={field} accessible style={styles.credential}>
            <AppText variant="labelMedium" color="onSurfaceVariant">
              {t(`link.invitation.${field}`)}
            </AppText>
            <AppText variant="titleMedium" script="latin">
              {credentials[field]}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {t('link.invitation.networkHint')}
      </AppText>
    </View>
  );
}

interface InvitationCardProps {
  readonly group: LinkGroup;
  readonly state: GroupState;
  readonly invitationText: string;
  readonly onHide: () => void;
}

/** The code is accepted, and the NFC tag is emulated, only while this card's screen is active. */
export function InvitationCard({
  group,
  state,
  invitationText,
  onHide,
}: InvitationCardProps): ReactElement {
  const { services } = useRuntime();
  const { t } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const isScreenActive = useIsScreenActive();
  const nfc = useNfc();
  const nfcStatus = services.nfc.canEmulateTag() ? nfc.status : 'unsupported';
  const isEmulating = isScreenActive && nfcStatus === 'enabled';
  useScreenWakeLock(state.peers.length === 0);
  useEffect(() => {
    group.setCodeOnScreen(isScreenActive);
    return () => group.setCodeOnScreen(false);
  }, [group, isScreenActive]);
  useEffect(
    () => (isEmulating ? services.nfc.startEmulating(invitationText) : undefined),
    [invitationText, isEmulating, services],
  );

  const isStacked = fontScale > MAXIMUM_SIDE_BY_SIDE_FONT_SCALE;
  const isCompact = !isStacked && width / fontScale < MINIMUM_REGULAR_WIDTH;
  return (
    <ListGroup>
      <View style={[styles.codes, isStacked && styles.stackedCodes]}>
        <View style={!isStacked && styles.code}>
          <SessionCode code={state.code} isCompact={isCompact} onRenew={() => group.renewCode()} />
        </View>
        <InvitationQrCode text={invitationText} size={isCompact ? 112 : 128} />
      </View>
      {state.ownsNetwork && state.hostedNetwork && (
        <NetworkCredentials credentials={state.hostedNetwork} />
      )}
      {nfcStatus === 'enabled' && (
        <ListRow
          leading={<IconTile icon="cellphone-nfc" tone="primary" />}
          title={t('link.invitation.tapTitle')}
          subtitle={t('link.invitation.tapHint')}
        />
      )}
      {nfcStatus === 'disabled' && (
        <ListRow
          leading={<IconTile icon="cellphone-nfc-off" />}
          title={nfc.enableAction.label}
          subtitle={t('link.invitation.nfcOffHint')}
          hasChevron
          onPress={nfc.enableAction.onPress}
        />
      )}
      {state.peers.length > 0 && (
        <Button
          variant="text"
          icon="radar"
          label={t('link.invitation.showRadar')}
          onPress={onHide}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  codes: { padding: 16, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedCodes: { flexDirection: 'column', alignItems: 'stretch' },
  code: { flex: 1 },
  network: { paddingHorizontal: 16, paddingVertical: 12, gap: 6 },
  credentials: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 6 },
  credential: { flexGrow: 1, maxWidth: '100%' },
});
