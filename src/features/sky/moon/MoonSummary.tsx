import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { computeMoonDetails } from '../../../core/astronomy/moonCalendar';
import { AppText } from '../../../ui/components/AppText';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { SkyViewProps } from '../ObserverGate';
import { useSkyFormatter } from '../useSkyFormatter';
import { formatEpochDay } from './formatEpochDay';
import { MoonPicture } from './MoonPicture';

const MAXIMUM_PICTURE_SIZE = 144;
/** The screen margins, the gap and the text column. */
const RESERVED_WIDTH = 220;

export function MoonSummary({
  epochDay,
  observer,
  nowMs,
}: SkyViewProps & { readonly epochDay: number }): ReactElement {
  const { t, formatter } = useLocalization();
  const { formatTime } = useSkyFormatter(observer);
  const isLargeText = useIsLargeText();
  const pictureSize = Math.min(MAXIMUM_PICTURE_SIZE, useWindowDimensions().width - RESERVED_WIDTH);
  const { phase, ageDays, isUp, riseTimeMs, setTimeMs } = computeMoonDetails(
    epochDay,
    observer,
    observer.timeZone,
    nowMs,
  );

  function renderTime(
    timeMs: number | null,
    pastKey: 'rose' | 'set',
    futureKey: 'rises' | 'sets',
  ): ReactElement {
    return (
      <View key={futureKey} accessible>
        <AppText variant="labelMedium" color="onSurfaceVariant">
          {t(`skyObjects.position.${timeMs !== null && timeMs < nowMs ? pastKey : futureKey}`)}
        </AppText>
        <AppText variant="titleMedium">
          {timeMs === null ? UNKNOWN_VALUE : formatTime(timeMs)}
        </AppText>
      </View>
    );
  }

  const rise = renderTime(riseTimeMs, 'rose', 'rises');
  const set = renderTime(setTimeMs, 'set', 'sets');
  // A Moon that is up at the start of the day sets before it rises.
  const crossings = isUp ? [set, rise] : [rise, set];
  return (
    <View testID="moon-summary" style={[styles.summary, !isLargeText && styles.sideBySide]}>
      <MoonPicture phase={phase} latitudeDeg={observer.lat} size={pictureSize} />
      <View style={isLargeText ? styles.stackedTexts : styles.texts}>
        <AppText variant="labelMedium" color="onSurfaceVariant">
          {formatEpochDay(epochDay, formatter)}
        </AppText>
        <AppText variant="headlineMedium">{t(`skyObjects.phases.${phase.name}`)}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {t('sky.moon.summary', {
            percent: Math.round(100 * phase.illuminatedFraction),
            count: Math.round(ageDays),
          })}
        </AppText>
        <View style={styles.times}>
          {riseTimeMs === null && setTimeMs === null ? (
            <AppText variant="titleMedium">
              {t(`sky.horizon.${isUp ? 'up' : 'down'}.allDay`)}
            </AppText>
          ) : (
            crossings
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height fits a phase name of two lines, so that a selection does not move the calendar.
  summary: { minHeight: 182, paddingVertical: 12, alignItems: 'center', gap: 24 },
  sideBySide: { flexDirection: 'row', paddingStart: 4 },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  times: { marginTop: 10, flexDirection: 'row', flexWrap: 'wrap', columnGap: 40 },
});
