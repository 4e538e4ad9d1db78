import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatGeoUri } from '../../../core/coordinates/formatCoordinates';
import { encodeQrPng } from '../../../core/qr/encodeQrCode';
import { exportFile } from '../../../runtime/exportFile';
import type { Target } from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { QrCode } from '../../../ui/qr/QrCode';
import { formatTargetMessage } from '../model/exportTargets';

interface ShareTargetSheetProps {
  readonly target: Target;
  readonly onDismiss: () => void;
}

export function ShareTargetSheet({ target, onDismiss }: ShareTargetSheetProps): ReactElement {
  const runtime = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const geoUri = formatGeoUri(target, target.name);

  function sharePicture(): void {
    const content = encodeQrPng(geoUri);
    const file = { baseName: target.name, extension: 'png', mimeType: 'image/png', content };
    exportFile(runtime, file).catch(showFailure);
  }

  function shareText(): void {
    runtime.services.shareSheet.shareText(formatTargetMessage(target)).catch(showFailure);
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
