import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { ActiveTrack } from '../../../runtime/track/ActiveTrack';
import {
  describeLaterFloorChange,
  describeManeuver,
  describeTrailGuidance,
  getLegName,
} from '../../../runtime/track/guidance/describeTrailGuidance';
import type { TrailGuidance } from '../../../runtime/track/guidance/TrailGuidance';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { Spinner } from '../../../ui/components/Spinner';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { TONE_COLORS } from '../../../ui/theme/colors';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ManeuverDisc } from './ManeuverDisc';

interface CardTexts extends Pick<TrailGuidance, 'status'> {
  readonly distance: Quantity;
  readonly legName: string;
  readonly instruction: string;
  readonly laterFloorChange: string | null;
  readonly spokenText: string;
}

function selectCardTexts(guidance: TrailGuidance, localization: Localization): CardTexts {
  return {
    status: guidance.status,
    distance: localization.formatter.formatDistance(guidance.legDistanceM),
    legName: getLegName(guidance, localization),
    instruction: describeManeuver(guidance, localization),
    laterFloorChange: describeLaterFloorChange(guidance, localization),
    spokenText: describeTrailGuidance(guidance, localization),
  };
}

export function GuidanceCard({ track }: { readonly track: ActiveTrack }): ReactElement {
  const localization = useLocalization();
  const texts = useLiveReading(
    useRuntime().track.guidance,
    (guidance) => guidance && selectCardTexts(guidance, localization),
  );
  const legVariant = useIsNarrowLayout() ? 'titleMedium' : 'titleLarge';
  const { t } = localization;
  if (texts === null) {
    return (
      <Card style={styles.card}>
        <Spinner />
        <AppText variant="titleMedium">{t('track.guidance.planning')}</AppText>
      </Card>
    );
  }
  const { status, distance, legName, instruction, laterFloorChange, spokenText } = texts;
  const { content, container } = TONE_COLORS[status === 'off_trail' ? 'warning' : 'primary'];
  return (
    <Card
      accessible
      role="group"
      aria-label={laterFloorChange === null ? spokenText : `${spokenText}. ${laterFloorChange}`}
      testID="trail-guidance"
      fill={container}
      style={styles.card}
    >
      <ManeuverDisc track={track} />
      <View style={styles.texts}>
        {status === 'arrived' ? (
          <AppText variant="headlineMedium">{t('guidance.arrival.title')}</AppText>
        ) : (
          <View style={styles.distance}>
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
        )}
        <AppText variant="titleMedium" color={content}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  texts: { flex: 1 },
  distance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  floorChange: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  shrinking: { flexShrink: 1 },
});
