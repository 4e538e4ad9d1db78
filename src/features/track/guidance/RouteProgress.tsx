import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActiveTrack } from '../../../runtime/track/ActiveTrack';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { useTrailMarkers } from '../active/useTrailMarkers';
import { MARKER_SIZE, MarkerBadge } from '../drawing/MarkerBadge';
import type { TrailMarker } from '../drawing/TrailScene';

const MAXIMUM_MARKER_COUNT = 4;

/** Returns the last passed marker, the next ones and the destination. */
function selectVisibleMarkers(markers: readonly TrailMarker[]): TrailMarker[] {
  const nextIndex = markers.findIndex(({ state }) => state !== 'passed');
  const firstIndex = Math.max(0, nextIndex - 1);
  return [
    ...markers.slice(firstIndex, -1).slice(0, MAXIMUM_MARKER_COUNT - 1),
    ...markers.slice(-1),
  ];
}

function UserArrow(): ReactElement {
  const { colors } = useAppTheme();
  const { isRightToLeft } = useLocalization();
  return (
    <>
      <View style={{ transform: [{ rotate: isRightToLeft ? '-90deg' : '90deg' }] }}>
        <Icon name="navigation" size={18} />
      </View>
      <View style={[styles.currentLine, { backgroundColor: colors.primary }]} />
    </>
  );
}

interface MarkerColumnProps {
  readonly marker: TrailMarker;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

function MarkerColumn({ marker, isFirst, isLast }: MarkerColumnProps): ReactElement {
  const { colors } = useAppTheme();
  const { t, formatter } = useLocalization();
  const { name, state, symbol, distanceM } = marker;
  const distance = distanceM === null ? null : formatter.formatDistance(distanceM);
  const passedText = t('track.guidance.passed');
  const line = (
    <View
      style={[
        styles.line,
        { backgroundColor: colors[state === 'passed' ? 'outline' : 'onSurface'] },
      ]}
    />
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${distance?.spokenText ?? passedText}`}
      style={styles.column}
    >
      <View style={styles.track}>
        <View style={styles.segment}>
          {state === 'next' && isFirst && (
            <View style={[styles.currentLine, { backgroundColor: colors.primary }]} />
          )}
          {state === 'next' && !isFirst && <UserArrow />}
          {state === 'upcoming' && line}
        </View>
        <MarkerBadge symbol={symbol} state={state} />
        <View style={styles.segment}>{!isLast && line}</View>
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

function DestinationLine({ marker }: Pick<MarkerColumnProps, 'marker'>): ReactElement {
  const { name, state, symbol, distanceM } = marker;
  const distance = useLocalization().formatter.formatDistance(distanceM ?? 0);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${distance.spokenText}`}
      style={styles.destinationLine}
    >
      <View style={styles.segment}>
        <UserArrow />
      </View>
      <MarkerBadge symbol={symbol} state={state} />
      <AppText color="onSurfaceVariant" style={styles.destinationName}>
        {name}
      </AppText>
      <AppText variant="titleMedium">{distance.text}</AppText>
    </View>
  );
}

/** The markers along the route. A narrow layout has room only for the destination. */
export function RouteProgress({ track }: { readonly track: ActiveTrack }): ReactElement | null {
  const { guidance, markers } = useTrailMarkers(track);
  const isNarrow = useIsNarrowLayout();
  if (guidance === null) {
    return null;
  }
  if (isNarrow) {
    return <DestinationLine marker={markers[markers.length - 1]} />;
  }
  const visibleMarkers = selectVisibleMarkers(markers);
  return (
    <View style={styles.row}>
      {visibleMarkers[0].state === 'next' && (
        <View style={[styles.leadIn, visibleMarkers.length === 1 && styles.longLeadIn]}>
          <UserArrow />
        </View>
      )}
      {visibleMarkers.map((marker, index) => (
        <MarkerColumn
          key={marker.id}
          marker={marker}
          isFirst={index === 0}
          isLast={index === visibleMarkers.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -8, paddingTop: 4 },
  destinationLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  destinationName: { flexShrink: 1 },
  leadIn: { height: MARKER_SIZE, marginStart: 8, flexDirection: 'row', alignItems: 'center' },
  longLeadIn: { flex: 2 },
  column: { flex: 1, alignItems: 'center' },
  track: { alignSelf: 'stretch', flexDirection: 'row', gap: 3, marginBottom: 6 },
  segment: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  currentLine: { flex: 1, height: 4 },
  name: { maxWidth: '100%', paddingHorizontal: 2 },
});
