import { ActiveTrack } from '../../../runtime/track/ActiveTrack';
import { AppText } from '../../../ui/components/AppText';
import type { ArFrame } from '../../../core/measure/ArFrame';
import { ArGate } from '../../../ui/ar/ArGate';
import { Card } from '../../../ui/components/Card';
import { IconButton } from '../../../ui/components/IconButton';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { useArAvailability } from '../../../ui/ar/useArAvailability';
import { useIsScreenActive } from '../../../ui/hooks/useIsScreenActive';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useScreenWakeLock } from '../../../ui/hooks/useScreenWakeLock';

interface CameraAidProps {
  readonly track: ActiveTrack;
  readonly onTurnOff: () => void;
}

function CameraTile({
  track,
  onTurnOff,
  onMountChange,
}: CameraAidProps & { readonly onMountChange: (isMounted: boolean) => void }): ReactElement {
  const { feedback, services } = useRuntime();
  const { t } = useLocalization();
  const { isNight } = useAppTheme();
  const isScreenActive = useIsScreenActive();
  const [isTracking, setIsTracking] = useState(false);
  const { ArView } = services.augmentedReality;
  useScreenWakeLock();
  useEffect(() => {
    onMountChange(true);
    return () => onMountChange(false);
  }, [onMountChange]);

  function handleFrame({ camera, timestampMs }: ArFrame): void {
    setIsTracking(camera !== null);
    if (camera !== null) {
      track.addCameraPose({ ...camera, timestampMs });
    }
  }

  function handleError(): void {
    feedback.showToast({ tone: 'warning', message: t('track.camera.failed') });
    onTurnOff();
  }

  return (
    <Card style={styles.tile}>
      <View aria-hidden style={styles.image}>
        <ArView
          isActive={isScreenActive}
          isRedOnly={isNight}
          onFrame={handleFrame}
          onError={handleError}
        />
      </View>
      <AppText
        variant="labelMedium"
        align="center"
        color={isTracking ? 'primary' : 'warning'}
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {t(isTracking ? 'track.camera.tracking' : 'track.camera.searching')}
      </AppText>
    </Card>
  );
}

/** Feeds camera poses to `track`. Its set-up covers the drawing; the camera is a small tile. */
export function CameraAid(props: CameraAidProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const check = useArAvailability();
  const [isSetUp, setIsSetUp] = useState(false);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        isSetUp ? styles.transparent : { backgroundColor: colors.background },
      ]}
    >
      <ArGate
        check={check}
        cameraMessage={t('track.camera.permission')}
        secondaryAction={{ label: t('track.camera.turnOff'), onPress: props.onTurnOff }}
      >
        <CameraTile {...props} onMountChange={setIsSetUp} />
      </ArGate>
      {!isSetUp && (
        <View style={styles.close}>
          <IconButton
            variant="tonal"
            icon="close"
            label={t('common.actions.close')}
            onPress={props.onTurnOff}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transparent: { pointerEvents: 'none' },
  close: { position: 'absolute', top: 8, end: SCREEN_MARGIN },
  tile: {
    width: 96,
    marginTop: 64,
    marginStart: SCREEN_MARGIN,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  image: { height: 84 },
  caption: { padding: 4 },
});
