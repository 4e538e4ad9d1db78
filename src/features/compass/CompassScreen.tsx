import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NorthCrossingDetector } from '../../core/compass/NorthCrossingDetector';
import {
  observeCompassState,
  selectHeadingDeg,
} from '../../runtime/orientation/observeCompassState';
import { isHeadingExact } from '../../runtime/orientation/observeHeading';
import { isLocationOff } from '../../runtime/position/PositionState';
import { useBackgroundNotice } from '../../ui/components/BackgroundBanner';
import { CollapsedBannerContext } from '../../ui/components/Banner';
import { Button, ButtonRow } from '../../ui/components/Button';
import { useIsCrampedLayout, useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useIsScreenActive, useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLiveListener, useLiveReading, useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { DIAL_MARGIN } from '../../ui/instruments/dial/dialGeometry';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import { useAppNavigation } from '../../ui/navigation/routes';
import { AccuracyChip } from '../../ui/orientation/AccuracyChip';
import { MINIMUM_TOUCH_SIZE } from '../../ui/theme/metrics';
import { CarCard } from '../track/car/CarCard';
import { useParkedCar } from '../track/car/carHooks';
import { LockButton } from './bearing/LockButton';
import { CompassBanners, hasPositionProblem } from './CompassBanners';
import { CompassDetails } from './CompassDetails';
import { CompassDial } from './CompassDial';
import { DialShortcut, DialShortcuts } from './DialShortcuts';
import { HeadingReading } from './heading/HeadingReading';
import { NorthReferenceChip } from './heading/NorthReferenceChip';
import { selectCompassLegs, selectPinCandidates } from './model/compassLegs';
import { PositionSheet } from './position/PositionSheet';
import { RunningGuidance, useIsGuiding } from './RunningGuidance';
import { MarkHereButton } from './targets/MarkHereButton';
import { useBearingLock } from './useBearingLock';
import { useCompassLayout } from './useCompassLayout';

/** Plays a tick when the user turns the phone through north. */
function useNorthHaptic(): void {
  const { feedback, heading } = useRuntime();
  const { northRef } = useSettings();
  const isScreenActive = useIsScreenActive();
  // A new detector for each visit, because a turn on another screen is not a crossing.
  const detector = useMemo(
    () => (isScreenActive ? new NorthCrossingDetector() : null),
    [isScreenActive],
  );
  useLiveListener(heading, (value) => {
    if (
      value?.source === 'compass' &&
      detector?.detectCrossing(selectHeadingDeg(value, northRef)) &&
      isHeadingExact(value)
    ) {
      feedback.playHaptic('tick');
    }
  });
}

/** Renders once per fix. The parts that show the heading subscribe to `compass` themselves. */
export function CompassScreen(): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const areButtonsFixed = !useIsCrampedLayout();
  const { dialRadius, isCompact } = useCompassLayout();
  const compass = useMemo(() => observeCompassState(runtime), [runtime]);
  const positionState = usePositionState();
  const lastMagneticField = useLiveValue(runtime.magneticField);
  const magneticField = isLocationOff(positionState.status) ? null : lastMagneticField;
  const destinations = useLiveValue(runtime.destinations);
  const isGuiding = useIsGuiding();
  const parkedCar = useParkedCar();
  const car = isGuiding ? undefined : parkedCar;
  const candidates = useMemo(() => selectPinCandidates(destinations), [destinations]);
  const legs = useMemo(
    () => selectCompassLegs(positionState, candidates),
    [positionState, candidates],
  );
  const [isPositionSheetOpen, setIsPositionSheetOpen] = useState(false);
  const showPosition = (): void => setIsPositionSheetOpen(true);
  const headingProblem = useLiveReading(compass, (state) => state?.problem ?? null);
  const bearingLock = useBearingLock();
  const isBearingLocked = useLiveValue(runtime.store.lockedBearing) !== null;
  const backgroundNotice = useBackgroundNotice();
  const hasBackgroundProblem = isBearingLocked && backgroundNotice !== null;
  const bannerCount =
    Number(headingProblem !== null) +
    Number(hasPositionProblem(positionState)) +
    Number(hasBackgroundProblem);
  useNorthHaptic();
  useScreenWakeLock(isBearingLocked);

  const banners = (
    <CompassBanners
      headingProblem={headingProblem}
      positionState={positionState}
      backgroundNotice={hasBackgroundProblem ? backgroundNotice : null}
      onShowPosition={showPosition}
    />
  );
  const chips = (
    <View style={[styles.chips, isLargeText && styles.stackedChips]}>
      <NorthReferenceChip magneticField={magneticField} />
      <AccuracyChip compass={compass} />
    </View>
  );
  const buttons = (
    <ButtonRow>
      <MarkHereButton />
      {isBearingLocked ? (
        <Button
          variant="tonal"
          icon="swap-vertical"
          label={t('compass.bearing.reverse')}
          onPress={() => bearingLock.reverseBearing()}
        />
      ) : (
        <Button
          icon="plus"
          label={t('compass.addTarget')}
          onPress={() => navigation.navigate('AddTarget')}
        />
      )}
    </ButtonRow>
  );
  // A short screen or a locked bearing leaves no room below the dial, so the banners and the chips
  // exchange positions.
  const areBannersOnTop = (isCompact || isBearingLocked) && bannerCount > 0;
  const areShortcutsOnTop = isCompact && !isLargeText;

  return (
    <Screen footer={areButtonsFixed && buttons}>
      <ScreenContent style={styles.content}>
        {isGuiding && isCompact && <RunningGuidance />}
        {car && isCompact && (
          <View style={styles.topCard}>
            <CarCard car={car} isCompact />
          </View>
        )}
        {areBannersOnTop ? (
          <CollapsedBannerContext value={true}>{banners}</CollapsedBannerContext>
        ) : (
          chips
        )}
        <HeadingReading compass={compass} isCompact={isCompact} />
        <View style={areShortcutsOnTop && !isBearingLocked && styles.tightDial}>
          <CompassDial
            compass={compass}
            radius={dialRadius}
            declinationDeg={magneticField?.declinationDeg ?? null}
            legs={legs}
          />
          <DialShortcuts dialRadius={dialRadius} isAtTop={areShortcutsOnTop}>
            <LockButton />
            <DialShortcut
              icon="map-outline"
              label={t('map.title')}
              onPress={() => navigation.navigate('Map')}
            />
          </DialShortcuts>
        </View>
        <CompassDetails
          compass={compass}
          positionState={positionState}
          magneticField={magneticField}
          legs={legs}
          car={isCompact ? undefined : car}
          showsGuidance={isGuiding && !isCompact}
          bannerCount={bannerCount}
          banners={areBannersOnTop ? null : banners}
          onShowPosition={showPosition}
        />
        {areBannersOnTop && <View style={styles.bottomChips}>{chips}</View>}
        {!areButtonsFixed && <View style={styles.scrollingButtons}>{buttons}</View>}
      </ScreenContent>
      {isPositionSheetOpen && positionState.position && (
        <PositionSheet
          position={positionState.position}
          isCurrent={positionState.status === 'active'}
          onDismiss={() => setIsPositionSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  chips: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
  },
  topCard: { marginVertical: 4 },
  // Only the lock pin needs the margin below the dial.
  tightDial: { marginBottom: 4 - DIAL_MARGIN },
  bottomChips: { marginTop: 12 },
  stackedChips: { flexDirection: 'column', alignItems: 'center' },
  scrollingButtons: { paddingVertical: 12 },
});
