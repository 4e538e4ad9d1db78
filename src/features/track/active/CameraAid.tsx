import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArFrame } from '../../../core/measure/ArFrame';
import { ArGate } from '../../../ui/ar/ArGate';
import { useArAvailability } from '../../../ui/ar/useArAvailability';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { IconButton } from '../../../ui/components/IconButton';
import { useIsScreenActive, useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { ActiveTrack } from '../model/ActiveTrack';

interface CameraAidProps {
  readonly track: ActiveTrack;
  readonly onTurnOff: () => void;
}

function CameraRow({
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
    <Card style={styles.row}>
      <View aria-hidden style={styles.image}>
        <ArView
          isActive={isScreenActive}
          isRedOnly={isNight}
          detectsSurfaces={false}
          onFrame={handleFrame}
          onError={handleError}
        />
      </View>
      <AppText
        variant="labelLarge"
        color={isTracking ? 'primary' : 'warning'}
        style={styles.caption}
      >
        {t(isTracking ? 'track.camera.tracking' : 'track.camera.searching')}
      </AppText>
      <IconButton icon="close" label={t('track.camera.turnOff')} onPress={onTurnOff} />
    </Card>
  );
}

/** Feeds camera poses to `track`. Its set-up covers the screen, and the running camera is one row. */
export function CameraAid(props: CameraAidProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const check = useArAvailability();
  const [isSetUp, setIsSetUp] = useState(false);
  return (
    <View
      accessibilityViewIsModal={!isSetUp}
      style={!isSetUp && [styles.setup, { backgroundColor: colors.background }]}
    >
      <ArGate
        check={check}
        cameraMessage={t('track.camera.permission')}
        secondaryAction={{ label: t('track.camera.turnOff'), onPress: props.onTurnOff }}
      >
        <CameraRow {...props} onMountChange={setIsSetUp} />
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
  setup: { position: 'absolute', inset: 0, zIndex: 1 },
  close: { position: 'absolute', top: 4, end: SCREEN_MARGIN },
  row: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 8,
    paddingEnd: 4,
    borderRadius: RADII.banner,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  image: { width: 84, minHeight: 56, alignSelf: 'stretch' },
  caption: { flex: 1 },
});
