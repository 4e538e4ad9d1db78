import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { computeLeg } from '../../../runtime/destinations/Leg';
import type { TargetColour } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { Icon } from '../../../ui/components/Icon';
import { GuidanceArrow } from '../../../ui/guidance/GuidanceArrow';
import { useAnimatedTrueHeading } from '../../../ui/hooks/useAnimatedAngle';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { BearingRotation } from '../../../ui/instruments/BearingRotation';
import {
  createCenteredViewBox,
  createTickPath,
  listTickAngles,
} from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { describeLocality } from '../locationTexts';
import type { ResolvedLocation } from '../model/resolveLocationText';
import { DistanceAndBearingText } from './DistanceAndBearingText';

const DIAL_SIZE = 88;
const TICK_PATH = createTickPath(listTickAngles(15), DIAL_SIZE / 2 - 3, 4);
/** In a narrower window, coordinates in `titleLarge` do not fit on one line beside the dial. */
const MINIMUM_REGULAR_WIDTH = 375;
const EXAMPLE_COORDINATES = '48.8584,\u00A02.2945';

interface LocationPreviewProps {
  readonly location: Pick<ResolvedLocation, 'lat' | 'lon' | 'locality'> | null;
  readonly colour: TargetColour;
  /** Defaults to the caption for typed text. */
  readonly caption?: string;
}

/** Shows how the input was read and where that place lies, so that a mistake is visible. */
export function LocationPreview({ location, colour, caption }: LocationPreviewProps): ReactElement {
  const { t, formatter } = useLocalization();
  const isNarrow = useWindowDimensions().width < MINIMUM_REGULAR_WIDTH;
  return (
    <Card style={styles.card}>
      <PreviewDial location={location} colour={colour} />
      {location === null ? (
        <View style={styles.texts}>
          <AppText variant="titleMedium">{t('targets.coordinates.emptyTitle')}</AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t('targets.coordinates.emptyMessage', {
              example: formatter.isolateText(EXAMPLE_COORDINATES),
            })}
          </AppText>
        </View>
      ) : (
        <View style={styles.texts}>
          <View style={styles.caption}>
            <Icon name="check-circle" size={16} color="primary" />
            <AppText variant="labelMedium" color="primary" style={styles.captionText}>
              {caption ?? t('targets.coordinates.readAs')}
            </AppText>
          </View>
          <CoordinateText
            position={location}
            variant={isNarrow ? 'titleMedium' : 'titleLarge'}
            weight={400}
          />
          <DistanceAndBearingText destination={location} />
          {location.locality && (
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {describeLocality(location.locality, t)}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

function PreviewDial({ location, colour }: LocationPreviewProps): ReactElement {
  const { colors, targetColors } = useAppTheme();
  const positionState = usePositionState();
  const leg = location && computeLeg(positionState, location);
  const trueHeadingDeg = useAnimatedTrueHeading();
  return (
    <View aria-hidden style={styles.dial}>
      <Svg viewBox={createCenteredViewBox(DIAL_SIZE)} style={StyleSheet.absoluteFill}>
        <Circle r={DIAL_SIZE / 2} fill={colors.background} />
        <Path d={TICK_PATH} stroke={colors.outline} />
      </Svg>
      {leg && !leg.isHere && trueHeadingDeg ? (
        <BearingRotation
          trueBearingDeg={leg.trueBearingDeg}
          trueHeadingDeg={trueHeadingDeg}
          style={styles.dial}
        >
          <View style={[styles.dot, { backgroundColor: targetColors[colour] }]} />
          <GuidanceArrow size={48} />
        </BearingRotation>
      ) : (
        <Icon
          name={location ? 'map-marker' : 'map-marker-question-outline'}
          size={32}
          tint={location ? targetColors[colour] : colors.onSurfaceVariant}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 16 },
  texts: { flex: 1, gap: 3 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionText: { flexShrink: 1 },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', top: 1, width: 10, height: 10, borderRadius: 5 },
});
