import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { roundToDecimals } from '../../../core/math/numbers';
import { isFlatSide } from '../../../core/measure/inclination';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Reading } from '../../../ui/components/Reading';
import { useTickListener } from '../../../ui/hooks/clockHooks';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { ScreenContent } from '../../../ui/layout/Screen';
import { formatTilt } from '../formatMeasurement';
import { type LevelReading, observeLevel, selectLevelHint } from '../model/observeLevel';
import { TabFooter } from '../TabFooter';
import { useSaveMeasurement } from '../useSaveMeasurement';
import { BubbleLevel } from './BubbleLevel';
import { PlumbLine } from './PlumbLine';
import { TiltCard } from './TiltCard';
import { ZeroingDialog } from './ZeroingDialog';

/** The reading, the hint and the card, with their spacing, for each size of the reading. */
const HEIGHTS_WITHOUT_INSTRUMENT = { hero: 232, large: 188 };
/** The part of those heights that grows with the text size. */
const SCALABLE_HEIGHT = 130;
const MINIMUM_HERO_PAGE_HEIGHT = 440;
const MINIMUM_INSTRUMENT_SIZE = 176;
const INSTRUMENT_MARGIN = 20;

function roundReading({ side, isLevel, pitchDeg, rollDeg, slopeDeg }: LevelReading): LevelReading {
  const roundAngle = (angleDeg: number): number => roundToDecimals(angleDeg, 1);
  return {
    side,
    isLevel,
    pitchDeg: roundAngle(pitchDeg),
    rollDeg: roundAngle(rollDeg),
    slopeDeg: roundAngle(slopeDeg),
  };
}

/** Plays a tick when the phone becomes level, but not when it is level from the start. */
function useLevelHaptic(source: Observable<LevelReading | null>): void {
  const { feedback } = useRuntime();
  const wasTiltedRef = useRef(false);
  useLiveListener(source, (reading) => {
    if (reading?.isLevel && wasTiltedRef.current) {
      feedback.playHaptic('tick');
    }
    wasTiltedRef.current = reading?.isLevel === false;
  });
}

export function LevelTab(): ReactElement {
  const runtime = useRuntime();
  const { t, formatter } = useLocalization();
  const saveMeasurement = useSaveMeasurement();
  const { fontScale } = useWindowDimensions();
  const [viewSize, handleLayout] = useViewSize();
  const [isZeroing, setIsZeroing] = useState(false);
  const [lockedReading, setLockedReading] = useState<LevelReading | null>(null);
  const level = useMemo(() => observeLevel(runtime), [runtime]);
  const source = useMemo(
    () => (lockedReading ? createObservable(lockedReading) : level),
    [level, lockedReading],
  );
  const liveReading = useLiveReading(level, (state) => state && roundReading(state));
  useLevelHaptic(source);

  const reading = lockedReading ?? liveReading;
  const { side = 'back', isLevel = false } = reading ?? {};
  const slope = reading && formatTilt(reading.slopeDeg, formatter);
  const hint = reading ? t(`measure.level.hints.${selectLevelHint(reading)}`) : t('common.loading');
  useTickListener(() => {
    if (slope !== null && !isZeroing) {
      runtime.feedback.announceGuidance(`${slope.spokenText}, ${hint}`);
    }
  });

  function saveReading(): void {
    if (reading !== null) {
      const { slopeDeg, pitchDeg, rollDeg } = reading;
      saveMeasurement({ kind: 'level', value: slopeDeg, pitchDeg, rollDeg });
    }
  }

  const { width = 0, height = 0 } = viewSize ?? {};
  const readingSize = height < MINIMUM_HERO_PAGE_HEIGHT ? 'large' : 'hero';
  const availableSize = Math.min(
    width - 2 * INSTRUMENT_MARGIN,
    height - HEIGHTS_WITHOUT_INSTRUMENT[readingSize] - SCALABLE_HEIGHT * Math.max(0, fontScale - 1),
  );
  const size = Math.max(MINIMUM_INSTRUMENT_SIZE, availableSize);
  return (
    <>
      <View style={[styles.page, viewSize === null && styles.hidden]} onLayout={handleLayout}>
        <ScreenContent style={styles.content}>
          <View aria-hidden style={[styles.instrument, { width: size, height: size }]}>
            {isFlatSide(side) ? (
              <BubbleLevel size={size} isLevel={isLevel} source={source} />
            ) : (
              <PlumbLine size={size} isLevel={isLevel} source={source} side={side} />
            )}
          </View>
          <View>
            <Reading
              size={readingSize}
              align="center"
              quantity={slope}
              color={isLevel ? 'primary' : 'onSurface'}
            />
            <AppText
              variant="titleMedium"
              align="center"
              color={isLevel ? 'primary' : 'onSurfaceVariant'}
            >
              {lockedReading ? t('measure.level.locked', { hint }) : hint}
            </AppText>
          </View>
          <TiltCard reading={reading} onRequestZero={() => setIsZeroing(true)} />
        </ScreenContent>
      </View>
      <TabFooter>
        <Button
          variant="tonal"
          icon={lockedReading ? 'lock-open-variant-outline' : 'lock-outline'}
          label={t(lockedReading ? 'measure.level.unlock' : 'measure.level.lock')}
          isDisabled={reading === null}
          onPress={() => setLockedReading(lockedReading ? null : liveReading)}
        />
        <Button
          icon="check"
          label={t('common.actions.save')}
          isDisabled={reading === null}
          onPress={saveReading}
        />
      </TabFooter>
      {isZeroing && <ZeroingDialog level={level} onDismiss={() => setIsZeroing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { opacity: 0 },
  content: { paddingTop: 20, paddingBottom: 4, justifyContent: 'space-between', gap: 8 },
  instrument: { alignSelf: 'center', overflow: 'hidden' },
});
