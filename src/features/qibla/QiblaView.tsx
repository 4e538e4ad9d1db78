import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampToRange } from '../../core/math/numbers';
import type { ScreenSize } from '../../core/projection/screenGeometry';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { LocationBanner } from '../../ui/components/LocationBanner';
import { StateEmblem, StateView } from '../../ui/components/StateView';
import { useViewSize } from '../../ui/hooks/layoutHooks';
import { useIsScreenActive, useScreenWakeLock } from '../../ui/hooks/screenActivity';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { usePositionState } from '../../ui/hooks/usePositionState';
import { DIAL_MARGIN } from '../../ui/instruments/dial/dialGeometry';
import { ScreenContent } from '../../ui/layout/Screen';
import type { Observer } from '../observer/model/Observer';
import { NoObserverView } from '../observer/NoObserverView';
import { ObserverBanner } from '../observer/ObserverBanner';
import { PlaceChooser } from '../observer/PlaceChooser';
import { PlaceQuestion } from '../observer/PlaceQuestion';
import { useObserver } from '../observer/useObserver';
import { useStoredPlace } from '../observer/useStoredPlace';
import { OpenOnWatchButton } from '../watch/OpenOnWatchButton';
import { KaabaPicture } from './KaabaPicture';
import { QIBLA_DESTINATION_ID } from './model/qiblaDestination';
import { QiblaCard } from './QiblaCard';
import { QiblaDial } from './QiblaDial';
import { QiblaInstruction } from './QiblaInstruction';
import { QiblaMap } from './QiblaMap';
import { useQiblaFeedback } from './useQiblaFeedback';
import { hasUnusableCompass, type QiblaGuidance, useQiblaGuidance } from './useQiblaGuidance';

const MINIMUM_DIAL_RADIUS = 124;
const MAXIMUM_DIAL_RADIUS = 220;
/** The instruction, a banner and the card with their spacing, at the default text size. */
const TEXT_HEIGHT = 244;
const OBSERVER_BANNER_HEIGHT = 68;
const SINGULARITY_PICTURES = {
  atKaaba: {
    illustration: (
      <StateEmblem tone="primary">
        <KaabaPicture size={116} />
      </StateEmblem>
    ),
  },
  nearKaaba: { icon: 'crosshairs-question', tone: 'neutral' },
  antipode: { icon: 'earth', tone: 'neutral' },
} as const;

interface QiblaFinderProps {
  readonly observer: Observer;
  readonly size: ScreenSize;
}

function useDialRadius({ observer, size }: QiblaFinderProps): number {
  const { fontScale } = useWindowDimensions();
  const bannerHeight = observer.source === 'current' ? 0 : OBSERVER_BANNER_HEIGHT;
  const dialSize = Math.min(size.width, size.height - (TEXT_HEIGHT + bannerHeight) * fontScale);
  return Math.floor(
    clampToRange(dialSize / 2 - DIAL_MARGIN, MINIMUM_DIAL_RADIUS, MAXIMUM_DIAL_RADIUS),
  );
}

/** Records each visit that relies on a trusted stored place, so that daily use raises no doubt. */
function usePlaceUseRecording(observer: Observer): void {
  const storedPlace = useStoredPlace(observer);
  const isInUse = useIsScreenActive() && storedPlace?.doubt === null;
  const recordUse = useEffectEvent(() => storedPlace?.recordUse());
  useEffect(() => {
    if (isInUse) {
      recordUse();
    }
  }, [isInUse]);
}

interface QiblaCompassProps extends QiblaFinderProps {
  readonly guidance: QiblaGuidance;
  readonly onShowMap: () => void;
}

function QiblaCompass({ observer, size, guidance, onShowMap }: QiblaCompassProps): ReactElement {
  const { t } = useLocalization();
  const positionState = usePositionState();
  const dialRadius = useDialRadius({ observer, size });
  const mapAction = {
    icon: 'map-outline',
    label: t('qibla.map.open'),
    onPress: onShowMap,
  } as const;
  const { singularity } = guidance.qibla;
  const isCompassUnusable = hasUnusableCompass(guidance);
  useQiblaFeedback(guidance);
  return (
    <ScreenContent>
      <ObserverBanner observer={observer} showsTimeZone={false} style={styles.banner} />
      {singularity === null ? (
        <>
          {!isCompassUnusable && (
            <View style={styles.dial}>
              <QiblaDial guidance={guidance} radius={dialRadius} />
              <View style={styles.mapButton}>
                <IconButton {...mapAction} variant="tonal" />
              </View>
              <View style={styles.watchButton}>
                <OpenOnWatchButton destinationId={QIBLA_DESTINATION_ID} />
              </View>
            </View>
          )}
          <QiblaInstruction guidance={guidance} />
          <QiblaCard guidance={guidance} position={observer} />
          {isCompassUnusable && <Button {...mapAction} style={styles.mapAction} />}
        </>
      ) : (
        <StateView
          {...SINGULARITY_PICTURES[singularity]}
          title={t(`qibla.${singularity}.title`)}
          message={t(`qibla.${singularity}.message`)}
        />
      )}
      {singularity === 'nearKaaba' && (
        <LocationBanner state={positionState} message={t('qibla.nearKaaba.locationNeeded')} />
      )}
    </ScreenContent>
  );
}

function QiblaFinder(props: QiblaFinderProps): ReactElement {
  const guidance = useQiblaGuidance(props.observer);
  const [isMapShown, setIsMapShown] = useState(false);
  usePlaceUseRecording(props.observer);
  useScreenWakeLock();
  return isMapShown && guidance.qibla.singularity === null ? (
    <QiblaMap guidance={guidance} onShowCompass={() => setIsMapShown(false)} />
  ) : (
    <QiblaCompass {...props} guidance={guidance} onShowMap={() => setIsMapShown(true)} />
  );
}

/** Fills the space below a header. It scrolls, and shows its own observer banner and states. */
export function QiblaView(): ReactElement {
  const observer = useObserver('currentFix');
  const [size, handleLayout] = useViewSize();
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const storedPlace = useStoredPlace(observer);
  const choosePlace = (): void => setIsChoosingPlace(true);

  function renderContent(): ReactElement | null {
    if (observer === null) {
      return <NoObserverView onChoosePlace={choosePlace} />;
    }
    if (storedPlace?.doubt) {
      return (
        <PlaceQuestion
          observer={observer}
          doubt={storedPlace.doubt}
          ageMs={storedPlace.ageMs}
          onConfirm={storedPlace.confirmPlace}
          onChoosePlace={choosePlace}
        />
      );
    }
    return size && <QiblaFinder observer={observer} size={size} />;
  }

  return (
    <View testID="qibla-view" style={styles.container} onLayout={handleLayout}>
      {renderContent()}
      {isChoosingPlace && (
        <PlaceChooser purpose="position" onDismiss={() => setIsChoosingPlace(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dial: { marginTop: 12 },
  mapButton: { position: 'absolute', top: 0, start: -4 },
  mapAction: { marginTop: 12 },
  watchButton: { position: 'absolute', top: 0, end: -4 },
  banner: { marginTop: 8 },
});
