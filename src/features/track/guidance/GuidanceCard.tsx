import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { Spinner } from '../../../ui/components/progressIndicators';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { TONE_COLORS } from '../../../ui/theme/colors';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { ActiveTrack } from '../model/ActiveTrack';
import {
  describeLaterFloorChange,
  describeTrailGuidance,
} from '../model/guidance/describeTrailGuidance';
import {
  describeTurnCard,
  type TurnCardContent,
  type TurnCardNote,
} from '../model/guidance/describeTurnCard';
import { useTrackRecorder } from '../useTrackRecorder';
import { ManeuverDisc } from './ManeuverDisc';

/** Largest first, with the number of characters that fit in one line beside the disc. */
const HEADLINE_SIZES = [
  { variant: 'headlineLarge', maximumLength: 14 },
  { variant: 'headlineMedium', maximumLength: 16 },
] as const;
/** The window for which `HEADLINE_SIZES` hold, and the part of it that a headline can use. */
const REFERENCE_WIDTHS = { window: 390, headline: 230 };

const NOTE_ICONS: Readonly<Record<TurnCardNote['subject'], IconName>> = {
  left: 'arrow-left-top',
  right: 'arrow-right-top',
  around: 'arrow-u-down-left',
  floors: 'stairs',
  car: 'car',
};

function Headline({ text }: { readonly text: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const widthRatio = 1 + (width - REFERENCE_WIDTHS.window) / REFERENCE_WIDTHS.headline;
  const size = HEADLINE_SIZES.find(
    ({ maximumLength }) => text.length * fontScale <= maximumLength * widthRatio,
  );
  return <AppText variant={size?.variant ?? 'titleLarge'}>{text}</AppText>;
}

function Details({ detail, note, tone }: TurnCardContent): ReactElement {
  return (
    <View>
      <AppText color={tone === 'warning' ? 'warning' : 'onSurface'} numberOfLines={2}>
        {detail}
      </AppText>
      {note !== null && (
        <View style={styles.note}>
          <Icon name={NOTE_ICONS[note.subject]} size={16} color="onSurfaceVariant" />
          <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.texts}>
            {note.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The turn card. At a large text size, the details use its full width below the disc. */
export function GuidanceCard({ track }: { readonly track: ActiveTrack }): ReactElement {
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const content = useLiveReading(
    useTrackRecorder().guidance,
    (guidance) =>
      guidance && {
        ...describeTurnCard(guidance, localization),
        spokenSentences: [
          describeTrailGuidance(guidance, localization),
          describeLaterFloorChange(guidance, localization),
        ],
      },
  );
  const cardStyle = [styles.card, isNarrow && styles.narrowCard];
  if (content === null) {
    return (
      <Card fill="surfaceVariant" style={cardStyle}>
        <View style={styles.row}>
          <Spinner />
          <AppText variant="titleMedium" style={styles.texts}>
            {localization.t('track.guidance.planning')}
          </AppText>
        </View>
      </Card>
    );
  }
  const { tone, headline, spokenSentences } = content;
  return (
    <Card
      accessible
      role="group"
      aria-label={spokenSentences.filter(Boolean).join('. ')}
      testID="trail-guidance"
      fill={TONE_COLORS[tone].container}
      style={cardStyle}
    >
      <View style={styles.row}>
        <ManeuverDisc track={track} isFilled={tone === 'primary'} />
        <View style={styles.texts}>
          <Headline text={headline} />
          {!isLargeText && <Details {...content} />}
        </View>
      </View>
      {isLargeText && <Details {...content} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 128,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 4,
    paddingStart: 16,
    paddingEnd: 12,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    justifyContent: 'center',
    gap: 4,
  },
  narrowCard: { minHeight: 104 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 4 },
});
