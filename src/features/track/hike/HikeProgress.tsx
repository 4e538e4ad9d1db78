import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { estimateWalkingTimeMs } from '../../../core/guidance/walkingTime';
import {
  type ElevationProfile,
  getRemainingAscentM,
} from '../../../core/track/elevation/ElevationProfile';
import type { Route } from '../../../core/track/guidance/Route';
import { convertToLatLon } from '../../../core/track/trailFrame';
import { MS_PER_MINUTE } from '../../../core/units/time';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { Reading } from '../../../ui/components/Reading';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import {
  useIsCompactLayout,
  useIsLargeText,
  useIsNarrowLayout,
  useViewSize,
} from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { ColorToken } from '../../../ui/theme/colors';
import type { ActiveTrack } from '../model/ActiveTrack';
import { formatTrailDistance } from '../model/guidance/describeTrailGuidance';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { findNextSunEvent, type SunEvent } from '../model/hike';
import type { Elevation, ElevationRequest } from '../model/loadElevation';
import { PROFILE_DOT_RADIUS, ProfileDot, ProfileLine } from './ProfilePlot';
import { useElevation } from './useElevation';

const STRIP_HEIGHT = 52;
const STRIP_PADDING = PROFILE_DOT_RADIUS + 1;

interface ProfileStripProps {
  readonly profile: ElevationProfile;
  readonly progressM: number;
}

function ProfileStrip({ profile, progressM }: ProfileStripProps): ReactElement {
  const [size, handleLayout] = useViewSize();
  const frame = useMemo(
    () =>
      size && {
        profile,
        left: STRIP_PADDING,
        top: STRIP_PADDING,
        width: size.width - 2 * STRIP_PADDING,
        height: size.height - 1.5 * STRIP_PADDING,
      },
    [profile, size],
  );
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.strip}>
      {frame && (
        <Svg {...size}>
          <ProfileLine frame={frame} passedDistanceM={progressM} />
          <ProfileDot frame={frame} distanceM={progressM} />
        </Svg>
      )}
    </View>
  );
}

interface RemarkProps {
  readonly icon: IconName;
  readonly color: ColorToken;
  readonly text: string;
}

function Remark({ icon, color, text }: RemarkProps): ReactElement {
  return (
    <View style={styles.remark}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="labelLarge" color={color} style={styles.remarkText}>
        {text}
      </AppText>
    </View>
  );
}

/** On a 12-hour clock, the period of the day is the unit. */
function formatClockTime(unixTimeMs: number, { formatter }: Localization): Omit<Quantity, 'text'> {
  const spokenText = formatter.formatTime(unixTimeMs);
  const [value, ...periodWords] = spokenText.split(/\s/);
  return { value, unit: periodWords.join(''), spokenText };
}

function useRouteElevation(track: ActiveTrack, route: Route): Elevation | null {
  const request = useMemo(
    (): ElevationRequest => ({
      trail: route.vertices,
      state: track.status.getValue().state,
      gapPolicy: 'cross_gaps',
    }),
    [route, track],
  );
  return useElevation(request);
}

function useDestinationSunEvent(track: ActiveTrack, route: Route, nowMs: number): SunEvent | null {
  return useMemo(() => {
    const { origin } = track.status.getValue().state;
    return (
      origin && findNextSunEvent(convertToLatLon(origin, route.vertices.getLastPoint()), nowMs)
    );
  }, [nowMs, route, track]);
}

interface HikeProgressProps {
  readonly track: ActiveTrack;
  readonly guidance: TrailGuidance;
}

/** What remains of the route, and whether the daylight lasts. Unknown until the user is located. */
export function HikeProgress({ track, guidance }: HikeProgressProps): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const nowMs = useUnixTimeMs(MS_PER_MINUTE);
  const { route, progressM, remainingDistanceM } = guidance;
  const elevation = useRouteElevation(track, route);
  const profile = elevation?.profile;
  const sunEvent = useDestinationSunEvent(track, route, nowMs);
  const { t, formatter } = localization;
  const isLocated = !guidance.isPositionUncertain;
  const ascentM = isLocated && profile ? getRemainingAscentM(profile, progressM) : null;
  const walkingTimeMs = isLocated ? estimateWalkingTimeMs(remainingDistanceM, ascentM) : null;
  const arrivalTimeMs = walkingTimeMs === null ? null : nowMs + walkingTimeMs;
  const isAfterSunset =
    sunEvent?.kind === 'sunset' && arrivalTimeMs !== null && arrivalTimeMs > sunEvent.unixTimeMs;
  const pairEndAlignment = isLargeText ? 'flex-end' : 'flex-start';
  return (
    <View style={styles.panel}>
      <View style={isLargeText ? styles.stackedPairs : styles.pairs}>
        <View style={styles.pair}>
          <Reading
            size="small"
            label={t('track.hike.remaining')}
            quantity={
              isLocated ? formatTrailDistance(remainingDistanceM, guidance, localization) : null
            }
          />
          <Reading
            size="small"
            align={pairEndAlignment}
            label={t('track.hike.climbLeft')}
            quantity={ascentM === null ? null : formatter.formatLength(ascentM)}
          />
        </View>
        {!isLargeText && (
          <View
            style={[
              styles.divider,
              isNarrow && styles.narrowDivider,
              { backgroundColor: colors.outlineVariant },
            ]}
          />
        )}
        <View style={styles.pair}>
          <Reading
            size="small"
            label={t('track.hike.arrival')}
            color={isAfterSunset ? 'warning' : undefined}
            quantity={arrivalTimeMs === null ? null : formatClockTime(arrivalTimeMs, localization)}
          />
          {sunEvent && (
            <Reading
              size="small"
              align={pairEndAlignment}
              label={t(`track.hike.${sunEvent.kind}`)}
              quantity={formatClockTime(sunEvent.unixTimeMs, localization)}
            />
          )}
        </View>
      </View>
      {isAfterSunset && (
        <Remark icon="weather-sunset-down" color="warning" text={t('track.hike.afterSunset')} />
      )}
      {elevation !== null && !profile && (
        <Remark
          icon="image-filter-hdr"
          color="onSurfaceVariant"
          text={t('track.hike.levelGround')}
        />
      )}
      {profile && !isCompact && <ProfileStrip profile={profile} progressM={progressM} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  pairs: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, paddingHorizontal: 4 },
  stackedPairs: { gap: 8, paddingHorizontal: 4 },
  pair: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  divider: { width: 1, marginHorizontal: 14, marginVertical: 2 },
  narrowDivider: { marginHorizontal: 5 },
  remark: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  remarkText: { flexShrink: 1 },
  strip: { height: STRIP_HEIGHT },
});
