import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { useTrailMarkers } from '../active/useTrailMarkers';
import { getMarkerColor, MARKER_SIZE, MarkerBadge } from '../drawing/MarkerBadge';
import type { TrailMarker } from '../drawing/TrailScene';
import { HikeProgress } from '../hike/HikeProgress';
import type { ActiveTrack } from '../model/ActiveTrack';
import { formatTrailDistance } from '../model/guidance/describeTrailGuidance';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { isHike } from '../model/hike';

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
  const { isRightToLeft } = useLocalization();
  return (
    <View style={{ transform: [{ rotate: isRightToLeft ? '-90deg' : '90deg' }] }}>
      <Icon name="navigation" size={18} />
    </View>
  );
}

/** The line to a marker in `state`. `flex` is its share of the row's free width. */
function LegLine({
  flex = 1,
  ...marker
}: Pick<TrailMarker, 'state' | 'isUnconfirmed'> & { readonly flex?: number }): ReactElement {
  const { colors } = useAppTheme();
  const isCurrent = marker.state === 'next';
  const backgroundColor = colors[isCurrent ? getMarkerColor(marker) : 'outline'];
  return <View style={{ flex, height: isCurrent ? 4 : 2, backgroundColor }} />;
}

/** As on the turn card: unknown until the user is located, and with "~" unless it is exact. */
function formatMarkerDistance(
  { distanceM }: TrailMarker,
  guidance: TrailGuidance,
  localization: Localization,
): Pick<Quantity, 'text' | 'spokenText'> {
  const { t } = localization;
  if (distanceM === null) {
    return { text: t('track.guidance.passed'), spokenText: t('track.guidance.passed') };
  }
  return guidance.isPositionUncertain
    ? { text: UNKNOWN_VALUE, spokenText: t('common.unknownValue') }
    : formatTrailDistance(distanceM, guidance, localization);
}

interface MarkerProps {
  readonly marker: TrailMarker;
  readonly guidance: TrailGuidance;
}

interface MarkerColumnProps extends MarkerProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

function MarkerColumn({ marker, guidance, isFirst, isLast }: MarkerColumnProps): ReactElement {
  const { name, state } = marker;
  const distance = formatMarkerDistance(marker, guidance, useLocalization());
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${distance.spokenText}`}
      style={styles.column}
    >
      <View style={styles.track}>
        <View style={styles.segment}>
          {state === 'next' && !isFirst && <UserArrow />}
          {state !== 'passed' && <LegLine {...marker} />}
        </View>
        <MarkerBadge {...marker} />
        <View style={styles.segment}>{!isLast && <LegLine state="upcoming" />}</View>
      </View>
      <AppText
        variant="labelMedium"
        color={state === 'next' ? getMarkerColor(marker) : 'onSurfaceVariant'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant="titleMedium" color={state === 'passed' ? 'onSurfaceVariant' : 'onSurface'}>
        {distance.text}
      </AppText>
    </View>
  );
}

/** The part of the route behind the user, from 0 to 1. */
function computePassedFraction({ status, progressM, route }: TrailGuidance): number {
  return status === 'arrived' || progressM >= route.getLengthM()
    ? 1
    : progressM / route.getLengthM();
}

function DestinationLine({ marker, guidance }: MarkerProps): ReactElement {
  const { name, isUnconfirmed } = marker;
  const distance = formatMarkerDistance(marker, guidance, useLocalization());
  const passedFraction = computePassedFraction(guidance);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${distance.spokenText}`}
      style={styles.destinationLine}
    >
      <View style={styles.segment}>
        <LegLine state="passed" flex={passedFraction} />
        <UserArrow />
        <LegLine state="next" isUnconfirmed={isUnconfirmed} flex={1 - passedFraction} />
      </View>
      <MarkerBadge {...marker} />
      <AppText color="onSurfaceVariant" style={styles.destinationName}>
        {name}
      </AppText>
      <AppText variant="titleMedium">{distance.text}</AppText>
    </View>
  );
}

/**
 * The figures of a hike, or else the markers along the route. After arrival and in a narrow layout,
 * the destination is the only marker.
 */
export function RouteProgress({ track }: { readonly track: ActiveTrack }): ReactElement | null {
  const { guidance, markers } = useTrailMarkers(track);
  const isNarrow = useIsNarrowLayout();
  if (guidance === null) {
    return null;
  }
  if (guidance.status !== 'arrived' && isHike(track.getMetadata(), guidance.route.getLengthM())) {
    return <HikeProgress track={track} guidance={guidance} />;
  }
  const visibleMarkers = selectVisibleMarkers(markers);
  if (isNarrow || visibleMarkers.length === 1 || guidance.status === 'arrived') {
    return <DestinationLine marker={markers[markers.length - 1]} guidance={guidance} />;
  }
  return (
    <View style={styles.row}>
      {visibleMarkers[0].state === 'next' && (
        <View style={styles.leadIn}>
          <UserArrow />
        </View>
      )}
      {visibleMarkers.map((marker, index) => (
        <MarkerColumn
          key={marker.id}
          marker={marker}
          guidance={guidance}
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
  column: { flex: 1, alignItems: 'center' },
  track: { alignSelf: 'stretch', flexDirection: 'row', gap: 3, marginBottom: 6 },
  segment: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  name: { maxWidth: '100%', paddingHorizontal: 2 },
});
