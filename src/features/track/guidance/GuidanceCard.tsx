import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { Spinner } from '../../../ui/components/progressIndicators';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { type Tone, TONE_COLORS } from '../../../ui/theme/colors';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { ActiveTrack } from '../model/ActiveTrack';
import {
  describeLaterFloorChange,
  describeManeuver,
  describeStatus,
  describeTrailGuidance,
  formatTrailDistance,
  getLegName,
} from '../model/guidance/describeTrailGuidance';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { useTrackRecorder } from '../useTrackRecorder';
import { ManeuverDisc } from './ManeuverDisc';

/** At the default text size. */
const WORD_SPACING = 5;

interface CardContent {
  readonly statusText: string | null;
  readonly tone: Tone;
  readonly distance: Quantity;
  readonly legName: string;
  readonly instruction: string;
  readonly laterFloorChange: string | null;
  readonly spokenText: string;
}

function selectCardContent(guidance: TrailGuidance, localization: Localization): CardContent {
  return {
    statusText: describeStatus(guidance, localization),
    tone: guidance.status === 'off_trail' ? 'warning' : 'primary',
    distance: formatTrailDistance(guidance.legDistanceM, guidance, localization),
    legName: getLegName(guidance, localization),
    instruction: describeManeuver(guidance, localization),
    laterFloorChange: describeLaterFloorChange(guidance, localization),
    spokenText: describeTrailGuidance(guidance, localization),
  };
}

function LegHeadline({ statusText, distance, legName }: CardContent): ReactElement {
  const { t } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const legVariant = useIsNarrowLayout() ? 'titleMedium' : 'titleLarge';
  if (statusText !== null) {
    return <AppText variant="headlineMedium">{statusText}</AppText>;
  }
  return (
    <View style={[styles.distance, { columnGap: WORD_SPACING * fontScale }]}>
      <AppText variant="displayMedium" script="latin">
        {distance.value}
      </AppText>
      <AppText variant={legVariant} weight={400}>
        {distance.unit}
      </AppText>
      <AppText variant={legVariant} weight={400} numberOfLines={2} style={styles.shrinking}>
        {t('track.guidance.legTarget', { name: legName })}
      </AppText>
    </View>
  );
}

function Instructions({ tone, instruction, laterFloorChange }: CardContent): ReactElement {
  return (
    <View>
      <AppText variant="titleMedium" color={TONE_COLORS[tone].content}>
        {instruction}
      </AppText>
      {laterFloorChange !== null && (
        <View style={styles.floorChange}>
          <Icon name="stairs" size={18} color="onSurfaceVariant" />
          <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.shrinking}>
            {laterFloorChange}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** At a large text size, the instructions use the card's full width below the disc. */
export function GuidanceCard({ track }: { readonly track: ActiveTrack }): ReactElement {
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const content = useLiveReading(
    useTrackRecorder().guidance,
    (guidance) => guidance && selectCardContent(guidance, localization),
  );
  if (content === null) {
    return (
      <Card style={styles.card}>
        <View style={styles.row}>
          <Spinner />
          <AppText variant="titleMedium" style={styles.texts}>
            {localization.t('track.guidance.planning')}
          </AppText>
        </View>
      </Card>
    );
  }
  const { tone, laterFloorChange, spokenText } = content;
  return (
    <Card
      accessible
      role="group"
      aria-label={laterFloorChange === null ? spokenText : `${spokenText}. ${laterFloorChange}`}
      testID="trail-guidance"
      fill={TONE_COLORS[tone].container}
      style={styles.card}
    >
      <View style={styles.row}>
        <ManeuverDisc track={track} />
        <View style={styles.texts}>
          <LegHeadline {...content} />
          {!isLargeText && <Instructions {...content} />}
        </View>
      </View>
      {isLargeText && <Instructions {...content} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 120,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    justifyContent: 'center',
    gap: 4,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1 },
  distance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  floorChange: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  shrinking: { flexShrink: 1 },
});
