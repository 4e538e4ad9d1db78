import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../ui/components/Touchable';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { QrCode } from '../../../ui/qr/QrCode';
import { RADII } from '../../../ui/theme/metrics';

interface InvitationQrCodeProps {
  readonly text: string;
  readonly size: number;
}

/** A tap enlarges it, for a camera that cannot focus closely. */
export function InvitationQrCode({ text, size }: InvitationQrCodeProps): ReactElement {
  const { t } = useLocalization();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('link.invitation.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={styles.button}
      >
        <QrCode text={text} size={size} />
      </Touchable>
      {isEnlarged && (
        <BottomSheet
          title={t('link.invitation.scanTitle')}
          subtitle={t('link.invitation.sheetHint')}
          onDismiss={() => setIsEnlarged(false)}
        >
          <QrCode text={text} size={280} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: RADII.field },
});
