import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCoordinates, formatGeoUri } from '../../../core/coordinates/formatCoordinates';
import { encodeQrPng } from '../../../core/qr/encodeQrCode';
import { shareFile } from '../../../runtime/shareFile';
import type { Target } from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { QrCode } from '../../../ui/qr/QrCode';

const LINK_DECIMAL_COUNT = 7;

/**
 * The coordinates and the `geo:` link work offline. The web link is for messaging apps that do not
 * open `geo:` links. The note is private and is left out.
 */
export function formatTargetMessage(target: Pick<Target, 'name' | 'lat' | 'lon' | 'alt'>): string {
  const [lat, lon] = [target.lat, target.lon].map((angleDeg) =>
    angleDeg.toFixed(LINK_DECIMAL_COUNT),
  );
  return [
    target.name,
    // Between the two, so that a number at the end of the name is not read as a latitude.
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
    formatCoordinates(target, 'decimal'),
    formatGeoUri(target, target.name),
  ].join('\n');
}

interface ShareTargetSheetProps {
  readonly target: Target;
  readonly onDismiss: () => void;
}

export function ShareTargetSheet({ target, onDismiss }: ShareTargetSheetProps): ReactElement {
  const { services } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const geoUri = formatGeoUri(target, target.name);

  function sharePicture(): void {
    const content = encodeQrPng(geoUri);
    const file = { baseName: target.name, extension: 'png', mimeType: 'image/png', content };
    shareFile(services, file).catch(showFailure);
  }

  function shareText(): void {
    services.shareSheet.shareText(formatTargetMessage(target)).catch(showFailure);
  }

  return (
    <BottomSheet title={target.name} subtitle={t('targets.share.hint')} onDismiss={onDismiss}>
      <QrCode text={geoUri} />
      <CoordinateText
        position={target}
        variant="bodyMedium"
        color="onSurfaceVariant"
        align="center"
      />
      <View>
        <Button
          icon="share-variant"
          label={t('targets.share.picture')}
          onPress={() => dismissAndRun(onDismiss, sharePicture)}
        />
        <Button
          variant="text"
          label={t('targets.share.text')}
          onPress={() => dismissAndRun(onDismiss, shareText)}
        />
      </View>
    </BottomSheet>
  );
}
