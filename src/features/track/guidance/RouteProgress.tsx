import { ActiveTrack } from '../../../runtime/track/ActiveTrack';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { MarkerBadge } from '../drawing/MarkerBadge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrailMarker } from '../drawing/TrailScene';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { useIsLargeText } from '../../../ui/hooks/useIsLargeText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useTrailMarkers } from '../active/useTrailMarkers';

/** Returns the last passed marker, the next ones and the destination. */
function selectVisibleMarkers(
  markers: readonly TrailMarker[],
  maximumCount: number,
): TrailMarker[] {
  const nextIndex = markers.findIndex(({ state }) => state !== 'passed');
  const firstIndex = maximumCount > 2 ? Math.max(0, nextIndex - 1) : nextIndex;
  return [...markers.slice(firstIndex, -1).slice(0, maximumCount - 1), ...markers.slice(-1)];
}

function Stop({
  marker,
  isLast,
}: {
  readonly marker: TrailMarker;
  readonly isLast: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  const { t, formatter, isRightToLeft } = useLocalization();
  const { name, state, symbol, distanceM } = marker;
  const distance = distanceM === null ? null : formatter.formatDistance(distanceM);
  const passedText = t('track.guidance.passed');
  const lineStyle = [
    styles.line,
    { backgroundColor: colors[state === 'passed' ? 'outline' : 'onSurface'] },
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${distance?.spokenText ?? passedText}`}
      style={styles.stop}
    >
      <View style={styles.track}>
        <View style={styles.segment}>
          {state === 'next' && (
            <>
              <View style={{ transform: [{ rotate: isRightToLeft ? '-90deg' : '90deg' }] }}>
                <Icon name="navigation" size={18} />
              </View>
              <View style={[styles.currentLine, { backgroundColor: colors.primary }]} />
            </>
          )}
          {state === 'upcoming' && <View style={lineStyle} />}
        </View>
        <MarkerBadge symbol={symbol} state={state} />
        <View style={styles.segment}>{!isLast && <View style={lineStyle} />}</View>
      </View>
      <AppText
        variant="labelMedium"
        color={state === 'next' ? 'primary' : 'onSurfaceVariant'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant="titleMedium" color={distance === null ? 'onSurfaceVariant' : 'onSurface'}>
        {distance?.text ?? passedText}
      </AppText>
    </View>
  );
}

export function RouteProgress({ track }: { readonly track: ActiveTrack }): ReactElement | null {
  const { guidance, markers } = useTrailMarkers(track);
  const isLargeText = useIsLargeText();
  if (guidance === null) {
    return null;
  }
  const visibleMarkers = selectVisibleMarkers(markers, isLargeText ? 2 : 4);
  return (
    <View style={styles.row}>
      {visibleMarkers.map((marker, index) => (
        <Stop key={marker.id} marker={marker} isLast={index === visibleMarkers.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -8, paddingTop: 4 },
  stop: { flex: 1, alignItems: 'center' },
  track: { alignSelf: 'stretch', flexDirection: 'row', gap: 3, marginBottom: 6 },
  segment: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  currentLine: { flex: 1, height: 4 },
  name: { maxWidth: '100%', paddingHorizontal: 2 },
});
