import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { classifyHeadingAccuracy } from '../../../core/orientation/heading';
import { isLocationOff } from '../../../runtime/position/PositionState';
import { selectParkingTrack } from '../../../store/tracks';
import { useBackgroundNotice } from '../../../ui/components/BackgroundBanner';
import { Banner, type BannerProps } from '../../../ui/components/Banner';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useEnableLocation } from '../../../ui/hooks/useEnableLocation';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLiveReading, useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { selectFloorQuestion } from '../model/guidance/selectManeuver';
import { useTrackRecorder } from '../useTrackRecorder';

/** Announces a warning once, also if its condition ends and recurs, as compass accuracy does indoors. */
function useWarningAnnouncement(notice: BannerProps | null): void {
  const [latestWarning, setLatestWarning] = useState<string | null>(null);
  const warning = notice?.tone === 'warning' ? `${notice.title}. ${notice.message}` : latestWarning;
  if (warning !== latestWarning) {
    setLatestWarning(warning);
  }
  useAnnouncement(warning);
}

/** Reports the one condition that limits the recording or the guidance most. */
export function TrackNotice(): ReactElement | null {
  const { background, heading, permissions, services, store } = useRuntime();
  const track = useTrackRecorder();
  const { t } = useLocalization();
  const isCompact = useIsCompactLayout();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();
  const positionState = usePositionState();
  const enableLocation = useEnableLocation(positionState.status);
  const backgroundStatus = useObservable(background.status);
  const backgroundNotice = useBackgroundNotice();
  const activityStatus = useLiveValue(permissions.observeStatus('activity'));
  const uncertainDirection = useLiveReading(track.guidance, (guidance) =>
    guidance?.isPositionUncertain ? guidance.direction : null,
  );
  const floorQuestion = useLiveReading(track.guidance, selectFloorQuestion);
  const isCompassPoor = useLiveReading(
    heading,
    (value) => value?.source === 'compass' && classifyHeadingAccuracy(value.errorDeg) === 'poor',
  );
  const finishesOutdoors = useLiveReading(store.tracks, (tracks) => {
    const car = selectParkingTrack(tracks);
    return car?.state === 'recording' && car.parking?.finishesOutdoors === true;
  });
  const { barometer, motionSensors } = services;
  const allowLabel = t(
    services.permissions.requiresNeutralRationale
      ? 'common.actions.continue'
      : 'common.actions.allow',
  );

  function selectNotice(): BannerProps | null {
    const getTexts = (
      name: 'screenOn' | 'noFloors' | 'noCompass',
    ): Pick<BannerProps, 'title' | 'message'> => ({
      title: t(`track.notices.${name}.title`),
      message: t(`track.notices.${name}.message`),
    });
    if (uncertainDirection !== null) {
      return {
        icon: 'map-marker-question-outline',
        tone: 'warning',
        title: t(`track.uncertain.${uncertainDirection}`),
        message: t('track.uncertain.message'),
        action: { label: t('track.uncertain.action'), onPress: () => track.confirmPosition() },
      };
    }
    if (floorQuestion !== null) {
      return {
        icon: 'stairs',
        title: t(`track.${floorQuestion}.title`),
        message: t(`track.${floorQuestion}.message`),
        action: { label: t('track.uncertain.action'), onPress: () => track.confirmFloor() },
      };
    }
    if (backgroundStatus === 'refused') {
      const action = isLocationOff(positionState.status)
        ? { label: allowLabel, onPress: enableLocation }
        : undefined;
      return { ...getTexts('screenOn'), icon: 'cellphone-lock', tone: 'warning', action };
    }
    if (backgroundNotice !== null) {
      return backgroundNotice;
    }
    const isActivityDenied = activityStatus === 'denied' || activityStatus === 'blocked';
    if (isActivityDenied && barometer.requiresActivityPermission && barometer.isAvailable()) {
      const onPress = (): void =>
        void permissions.requestOrOpenSettings('activity').catch(showFailure);
      return { ...getTexts('noFloors'), icon: 'stairs', action: { label: allowLabel, onPress } };
    }
    if (!motionSensors.hasSensor('magnetometer')) {
      return { ...getTexts('noCompass'), icon: 'compass-off-outline' };
    }
    if (finishesOutdoors && !isLocationOff(positionState.status)) {
      // It outranks the compass, which steel disturbs in most car parks.
      return {
        icon: 'car',
        title: t('track.car.walkOut.title'),
        message: t('track.car.walkOut.message'),
        action: {
          label: t('track.car.walkOut.action'),
          onPress: () => track.keepParkingRecording(),
        },
      };
    }
    if (isCompassPoor) {
      return {
        icon: 'alert-outline',
        tone: 'warning',
        title: t('guidance.poorCompass.title'),
        message: t('guidance.poorCompass.message'),
        action: {
          label: t('guidance.poorCompass.action'),
          onPress: () => navigation.navigate('Calibration'),
        },
      };
    }
    return null;
  }

  const notice = selectNotice();
  // The spoken guidance already reports an uncertain position.
  useWarningAnnouncement(uncertainDirection === null ? notice : null);
  if (notice !== null) {
    // The answer to a question takes one tap, so its banner drops the message instead of collapsing.
    const isQuestion = uncertainDirection !== null || floorQuestion !== null;
    return (
      <Banner
        {...notice}
        message={isQuestion && isCompact ? undefined : notice.message}
        isCollapsible={!isQuestion}
        style={styles.banner}
      />
    );
  }
  // The source chip already shows a missing signal, which is normal indoors.
  return positionState.status === 'searching' ? null : (
    <LocationBanner
      state={positionState}
      message={t('track.notices.noLocation')}
      isCollapsible
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 8 },
});
