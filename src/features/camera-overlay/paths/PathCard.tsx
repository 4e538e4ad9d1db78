import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeDayStartTimeMs, computeEpochDay } from '../../../core/astronomy/civilTime';
import type { Quaternion } from '../../../core/math/quaternion';
import type { Observable } from '../../../core/state/Observable';
import { AppText } from '../../../ui/components/AppText';
import { IconButton } from '../../../ui/components/IconButton';
import { Reading } from '../../../ui/components/Reading';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { DateSheet } from '../../sky/map/time/DateSheet';
import { MAXIMUM_MARKER_FONT_SCALE } from '../markers/MarkerPill';
import { useViewAzimuthDeg } from '../terrain/useCameraHeading';
import { describePaths } from './describePaths';
import type { DailyPaths } from './useDailyPaths';

const AZIMUTH_STEP_DEG = 2;

function DateStepper({ dailyPaths }: { readonly dailyPaths: DailyPaths }): ReactElement {
  const { observer, epochDay, selectDay } = dailyPaths;
  const { timeZone } = observer;
  const { t, formatter } = useLocalization();
  const { colors } = useAppTheme();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const dayStartTimeMs = computeDayStartTimeMs(epochDay, timeZone);
  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="chevron-left"
        label={t('cameraOverlay.path.previousDay')}
        onPress={() => selectDay(epochDay - 1)}
      />
      <Touchable
        accessibilityHint={t('skyMap.time.chooseDate')}
        onPress={() => setIsChoosingDate(true)}
        style={styles.date}
      >
        <AppText variant="titleMedium" maxFontSizeMultiplier={MAXIMUM_MARKER_FONT_SCALE}>
          {formatter.formatDateTime(dayStartTimeMs, { day: 'numeric', month: 'short', timeZone })}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('cameraOverlay.path.nextDay')}
        onPress={() => selectDay(epochDay + 1)}
      />
      {isChoosingDate && (
        <DateSheet
          unixTimeMs={dayStartTimeMs}
          observer={observer}
          onChange={(unixTimeMs) => selectDay(computeEpochDay(unixTimeMs, timeZone))}
          onDismiss={() => setIsChoosingDate(false)}
        />
      )}
    </View>
  );
}

interface PathCardProps {
  readonly dailyPaths: DailyPaths;
  readonly rotation: Observable<Quaternion | null>;
}

/** The rise or set that is nearest to the line of sight, and the date of the paths. */
export function PathCard({ dailyPaths, rotation }: PathCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const viewAzimuthDeg = useViewAzimuthDeg(rotation, AZIMUTH_STEP_DEG);
  const { title, time, captions } = describePaths(
    dailyPaths.paths,
    viewAzimuthDeg,
    dailyPaths.timeFormat,
  );
  return (
    <View>
      <View style={styles.row}>
        {time ? (
          <Reading
            label={title}
            quantity={time}
            size={isNarrow || isLargeText ? 'medium' : 'large'}
          />
        ) : (
          <AppText variant="titleMedium" style={styles.title}>
            {title}
          </AppText>
        )}
        <DateStepper dailyPaths={dailyPaths} />
      </View>
      {captions.length > 0 && (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {captions.join('\u00a0· ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  title: { flex: 1, minWidth: 120 },
  stepper: { flexDirection: 'row', borderRadius: RADII.full },
  date: {
    minWidth: 56,
    minHeight: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
