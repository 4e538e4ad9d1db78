import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { floorToPreferredNumber } from '../../../core/map/scaleBar';
import type { ElevationProfile } from '../../../core/track/elevation/ElevationProfile';
import { LENGTH_UNITS } from '../../../i18n/formatters/LengthFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { Checkpoint } from '../../../store/tracks';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Card } from '../../../ui/components/Card';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { Elevation } from '../model/loadElevation';
import {
  computeHeightRange,
  PROFILE_DOT_RADIUS,
  ProfileDot,
  type ProfileFrame,
  ProfileLine,
  projectDistance,
  projectHeight,
} from './ProfilePlot';

const CHART_HEIGHT = 112;
/** Room for the labels of the axes, and for a dot on the frame's edge. */
const CHART_PADDING = { left: 46, top: 8, right: PROFILE_DOT_RADIUS + 2, bottom: 20 };
const LABEL_SIZE = { width: 56, height: 16 };
/** Rounding a step down multiplies these by up to 2.5, which still leaves room for each label. */
const MINIMUM_STEP_COUNTS = { height: 1.7, distance: 2.2 };
/** More dots would hide the line. */
const MAXIMUM_DOT_COUNT = 12;
/** The chart, the line above it and the padding. */
const MINIMUM_CARD_HEIGHT = CHART_HEIGHT + 50;

interface AxisLabel {
  readonly text: string;
  /** The centre of the text. */
  readonly x: number;
  readonly y: number;
}

function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstFactor = Math.ceil(minimum / step);
  const length = Math.floor(maximum / step) - firstFactor + 1;
  return Array.from({ length }, (_, index) => (firstFactor + index) * step);
}

function listHeightLabels(frame: ProfileFrame, { formatter, units }: Localization): AxisLabel[] {
  const unitM = LENGTH_UNITS[units].metresPerSmall;
  const { bottomM, topM } = computeHeightRange(frame.profile);
  const step = floorToPreferredNumber((topM - bottomM) / unitM / MINIMUM_STEP_COUNTS.height);
  return listMultiples(step, bottomM / unitM, topM / unitM).map((value) => ({
    text: formatter.formatNumber(value),
    x: frame.left / 2 - 5,
    y: projectHeight(frame, value * unitM),
  }));
}

/** The last label has the unit. */
function listDistanceLabels(frame: ProfileFrame, { formatter, units }: Localization): AxisLabel[] {
  const { large: unitName, metresPerLarge: unitM } = LENGTH_UNITS[units];
  const length = frame.profile.lengthM / unitM;
  const step = floorToPreferredNumber(length / MINIMUM_STEP_COUNTS.distance);
  const fractionDigitCount = step < 1 ? 1 : 0;
  return listMultiples(step, 0, length).map((value, index, values) => {
    const quantity = formatter.formatQuantity(value, unitName, { fractionDigitCount });
    return {
      text: index === values.length - 1 ? quantity.text : quantity.value,
      x: projectDistance(frame, value * unitM),
      y: CHART_HEIGHT - LABEL_SIZE.height / 2,
    };
  });
}

interface ChartProps {
  readonly profile: ElevationProfile;
  readonly dotDistancesM: readonly number[];
  readonly width: number;
}

function Chart({ profile, dotDistancesM, width }: ChartProps): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const frame = useMemo((): ProfileFrame => {
    const { left, top, right, bottom } = CHART_PADDING;
    return { profile, left, top, width: width - left - right, height: CHART_HEIGHT - top - bottom };
  }, [profile, width]);
  const heightLabels = listHeightLabels(frame, localization);
  const gridPath = heightLabels.map(({ y }) => `M${frame.left} ${y}h${frame.width}`).join('');
  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={gridPath} stroke={colors.outlineVariant} />
        <ProfileLine frame={frame} />
        {dotDistancesM.map((distanceM, index) => (
          <ProfileDot key={index} frame={frame} distanceM={distanceM} />
        ))}
      </Svg>
      {[...heightLabels, ...listDistanceLabels(frame, localization)].map(
        ({ text, x, y }, index) => {
          const transform = [
            { translateX: x - width / 2 },
            { translateY: y - LABEL_SIZE.height / 2 },
          ];
          return (
            <View key={index} style={[styles.label, { transform }]}>
              <AppText variant="labelMedium" color="onSurfaceVariant" allowFontScaling={false}>
                {text}
              </AppText>
            </View>
          );
        },
      )}
    </>
  );
}

interface HeightFactProps {
  readonly label: string;
  readonly heightM: number;
}

function HeightFact({ label, heightM }: HeightFactProps): ReactElement {
  const height = useLocalization().formatter.formatLength(heightM);
  return (
    <View accessible role="group" aria-label={`${label}, ${height.spokenText}`} style={styles.fact}>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="labelLarge">{height.text}</AppText>
    </View>
  );
}

function listDotDistancesM({ samples }: Elevation, checkpoints: readonly Checkpoint[]): number[] {
  if (checkpoints.length > MAXIMUM_DOT_COUNT) {
    return [];
  }
  return checkpoints.flatMap(
    ({ pointRef }) => samples.find(({ trailIndex }) => trailIndex >= pointRef)?.distanceM ?? [],
  );
}

interface ElevationCardProps {
  /** Null while it loads. */
  readonly elevation: Elevation | null;
  readonly checkpoints: readonly Checkpoint[];
}

export function ElevationCard({ elevation, checkpoints }: ElevationCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  const [size, handleLayout] = useViewSize();
  if (elevation === null) {
    return <Card style={styles.card} />;
  }
  const { profile, isFromMap } = elevation;
  if (profile === null) {
    return (
      <Banner
        icon="image-filter-hdr"
        title={t('track.hike.noHeights.title')}
        message={t('track.hike.noHeights.message')}
      />
    );
  }
  const description = t('track.hike.profile', {
    minimum: formatter.formatLength(profile.minimumHeightM).spokenText,
    maximum: formatter.formatLength(profile.maximumHeightM).spokenText,
  });
  return (
    <Card style={styles.card}>
      <View style={styles.facts}>
        <HeightFact label={t('track.hike.descent')} heightM={profile.descentM} />
        <HeightFact label={t('track.hike.highest')} heightM={profile.maximumHeightM} />
      </View>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={handleLayout}
        style={styles.chart}
      >
        {size && (
          <Chart
            profile={profile}
            dotDistancesM={listDotDistancesM(elevation, checkpoints)}
            width={size.width}
          />
        )}
      </View>
      {isFromMap && (
        <AppText variant="labelMedium" weight={400} color="onSurfaceVariant">
          {t('track.hike.fromMap')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MINIMUM_CARD_HEIGHT, paddingHorizontal: 16, paddingVertical: 12, gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  chart: { height: CHART_HEIGHT, alignItems: 'center' },
  label: {
    ...LABEL_SIZE,
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
