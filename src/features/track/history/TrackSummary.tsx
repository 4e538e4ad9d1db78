import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateWalkingTimeMs } from '../../../core/guidance/walkingTime';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../core/units/time';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { TrackMetadata } from '../../../store/tracks';
import { AppText } from '../../../ui/components/AppText';
import { Reading } from '../../../ui/components/Reading';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { isHike } from '../model/hike';

const MINUTES_PER_HOUR = MS_PER_HOUR / MS_PER_MINUTE;

/** "48 min", or "3 h" and "54 min". */
function splitDuration(durationMs: number, { formatter }: Localization): Quantity[] {
  const minuteCount = Math.round(durationMs / MS_PER_MINUTE);
  if (minuteCount < MINUTES_PER_HOUR) {
    return [formatter.formatDuration(durationMs)];
  }
  return [
    formatter.formatQuantity(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour'),
    formatter.formatQuantity(minuteCount % MINUTES_PER_HOUR, 'minute'),
  ];
}

interface DurationReadingProps {
  readonly label: string;
  readonly durationMs: number;
}

function DurationReading({ label, durationMs }: DurationReadingProps): ReactElement {
  const parts = splitDuration(durationMs, useLocalization());
  const spokenText = parts.map((part) => part.spokenText).join(' ');
  return (
    <View accessible role="group" aria-label={`${label}, ${spokenText}`}>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {label}
      </AppText>
      <View aria-hidden style={styles.parts}>
        {parts.map((part) => (
          <Reading key={part.unit} size="small" quantity={part} />
        ))}
      </View>
    </View>
  );
}

interface TrackSummaryProps {
  readonly metadata: TrackMetadata;
  readonly ascentM: number | null;
}

/** An imported route states how long it takes on foot, and a recorded one how long it took. */
export function TrackSummary({ metadata, ascentM }: TrackSummaryProps): ReactElement {
  const { t, formatter } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const { distanceM, isImported } = metadata;
  const hasAscent = isHike(metadata, distanceM);
  const durationMs = isImported ? estimateWalkingTimeMs(distanceM, ascentM) : metadata.durationMs;
  return (
    <View style={[styles.row, !hasAscent && styles.pair]}>
      <View style={!isNarrow && styles.largeReading}>
        <Reading
          size={isNarrow ? 'small' : 'large'}
          label={t('track.readings.distance')}
          quantity={formatter.formatDistance(distanceM)}
        />
      </View>
      {hasAscent && (
        <Reading
          size="small"
          label={t('track.hike.ascent')}
          quantity={ascentM === null ? null : formatter.formatLength(ascentM)}
        />
      )}
      {durationMs !== null && (
        <DurationReading
          label={t(isImported ? 'track.hike.walkingTime' : 'track.readings.duration')}
          durationMs={durationMs}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 8,
  },
  pair: { justifyContent: 'flex-start', columnGap: 48 },
  // Puts its value on the baseline of the smaller ones.
  largeReading: { marginBottom: -4 },
  parts: { flexDirection: 'row', gap: 6 },
});
