import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { decodeQrCode } from '../../core/qr/decodeQrCode';
import type { LuminanceImage } from '../../core/qr/luminance';
import { CameraPermissionGate } from '../camera/CameraPermissionGate';
import { CameraPreview } from '../camera/CameraPreview';
import type { Action } from '../components/Action';
import { AnnouncedBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { IconButton } from '../components/IconButton';
import { useFailureToast } from '../hooks/useFailureToast';
import { useLocalization } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { SCREEN_MARGIN } from '../theme/metrics';
import { MAXIMUM_PICTURE_SIZE_MB, scanPicture } from './scanPicture';
import { Viewfinder } from './Viewfinder';

/** The same code is reported again only after it was out of view for this long. */
const RESCAN_DELAY_MS = 3000;

interface QrScannerProps {
  /** Called once for a code that stays in view. */
  readonly onScan: (text: string) => void;
  /** Replaces the default instruction. */
  readonly hint?: string;
  /** Why the caller rejected the last code. Scanning continues. */
  readonly error?: { readonly title: string; readonly message?: string } | null;
}

/** Fills its parent. It asks for the camera itself, and reads pictures without it. */
export function QrScanner({ onScan, hint, error }: QrScannerProps): ReactElement {
  const { feedback, services } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReadingPicture, setIsReadingPicture] = useState(false);
  const lastDetectionRef = useRef({ text: '', timestampMs: -Infinity });

  function reportScan(text: string): void {
    feedback.playHaptic('pulse');
    onScan(text);
  }

  function handleFrame(image: LuminanceImage): void {
    const text = isReadingPicture ? null : decodeQrCode(image, 'frame');
    if (text === null) {
      return;
    }
    const timestampMs = services.clock.getMonotonicTimeMs();
    const previous = lastDetectionRef.current;
    lastDetectionRef.current = { text, timestampMs };
    if (text !== previous.text || timestampMs - previous.timestampMs > RESCAN_DELAY_MS) {
      reportScan(text);
    }
  }

  async function readPicture(): Promise<void> {
    setIsReadingPicture(true);
    const result = await scanPicture(services).finally(() => setIsReadingPicture(false));
    if (result.status === 'scanned') {
      reportScan(result.text);
    } else if (result.status !== 'cancelled') {
      feedback.showToast({
        tone: 'error',
        message: t(`camera.qr.failures.${result.status}`, { maximum: MAXIMUM_PICTURE_SIZE_MB }),
      });
    }
  }

  const pictureAction: Action = {
    icon: 'image-outline',
    label: t('camera.qr.fromPicture'),
    onPress: () => void readPicture().catch(showFailure),
  };

  return (
    <CameraPermissionGate message={t('camera.qr.permission')} secondaryAction={pictureAction}>
      <CameraPreview
        isTorchOn={isTorchOn}
        onFrame={handleFrame}
        onReady={(capabilities) => setHasTorch(capabilities.hasTorch)}
        secondaryAction={pictureAction}
      >
        <View style={styles.overlay}>
          {error ? (
            <AnnouncedBanner {...error} tone="error" icon="alert-circle" />
          ) : (
            <View style={styles.hint}>
              <Chip
                icon="qrcode-scan"
                label={isReadingPicture ? t('camera.qr.reading') : (hint ?? t('camera.qr.hint'))}
              />
            </View>
          )}
          <Viewfinder />
          <View style={styles.actions}>
            <Button
              {...pictureAction}
              variant="tonal"
              isDisabled={isReadingPicture}
              style={styles.pictureButton}
            />
            {hasTorch && (
              <IconButton
                variant="tonal"
                icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
                color={isTorchOn ? 'primary' : 'onSurface'}
                label={t(isTorchOn ? 'camera.torch.turnOff' : 'camera.torch.turnOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
        </View>
      </CameraPreview>
    </CameraPermissionGate>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, padding: SCREEN_MARGIN, gap: 12 },
  hint: { minHeight: 52, flexDirection: 'row', justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  pictureButton: { flex: 1 },
});
