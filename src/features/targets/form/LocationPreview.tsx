import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { computeLeg } from '../../../runtime/destinations/Leg';
import type { TargetColour } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { Icon } from '../../../ui/components/Icon';
import { GuidanceArrow } from '../../../ui/guidance/GuidanceArrow';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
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
import { describeNearestPlace, listDerivationTexts } from '../locationTexts';
import type { ResolvedLocation } from '../model/resolveLocationText';
import { DistanceAndBearingText } from './DistanceAndBearingText';

const DIAL_SIZE = 88;
const TICK_PATH = createTickPath(listTickAngles(15), DIAL_SIZE / 2 - 3, 4);
/** In a narrower window, coordinates in `titleLarge` do not fit on one line beside the dial. */
const MINIMUM_REGULAR_WIDTH = 375;
const EXAMPLE_COORDINATES = '48.8584,\u00A02.2945';

interface LocationPreviewProps {
  readonly location: Omit<ResolvedLocation, 'alt'> | null;
  readonly colour: TargetColour;
  /** Defaults to the caption for typed text. */
  readonly caption?: string;
}

function EmptyTexts(): ReactElement {
  const { t, formatter } = useLocalization();
  return (
    <>
      <AppText variant="titleMedium">{t('targets.coordinates.emptyTitle')}</AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {t('targets.coordinates.emptyMessage', {
          example: formatter.isolateText(EXAMPLE_COORDINATES),
        })}
      </AppText>
    </>
  );
}

interface LocationTextsProps extends Pick<LocationPreviewProps, 'caption'> {
  readonly location: NonNullable<LocationPreviewProps['location']>;
}

function LocationTexts({ location, caption }: LocationTextsProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const isNarrow = useWindowDimensions().width < MINIMUM_REGULAR_WIDTH;
  const { lat, lon, isMapCenter } = location;
  const nearestPlaceText = useMemo(
    () => describeNearestPlace({ lat, lon }, localization),
    [lat, lon, localization],
  );
  const captionColor = isMapCenter ? 'warning' : 'primary';
  return (
    <>
      <View style={styles.caption}>
        <Icon
          name={isMapCenter ? 'image-filter-center-focus' : 'check-circle'}
          size={16}
          color={captionColor}
        />
        <AppText variant="labelMedium" color={captionColor} style={styles.captionText}>
          {isMapCenter
            ? t('targets.coordinates.mapCenter')
            : (caption ?? t('targets.coordinates.readAs'))}
        </AppText>
      </View>
      <CoordinateText
        position={location}
        variant={isNarrow ? 'titleMedium' : 'titleLarge'}
        weight={400}
      />
      <AppText variant="bodyMedium">{nearestPlaceText}</AppText>
      <DistanceAndBearingText destination={location} />
    </>
  );
}

/** Shows how the input was read and where that place lies, so that a mistake is visible. */
export function LocationPreview({ location, colour, caption }: LocationPreviewProps): ReactElement {
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const remarks = location === null ? [] : listDerivationTexts(location, localization);
  if (location?.isMapCenter) {
    remarks.unshift(localization.t('targets.coordinates.mapCenterRemark'));
  }
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && <PreviewDial location={location} colour={colour} />}
        <View style={styles.texts}>
          {location === null ? (
            <EmptyTexts />
          ) : (
            <LocationTexts location={location} caption={caption} />
          )}
        </View>
      </View>
      {remarks.map((remark) => (
        <View key={remark} style={styles.remark}>
          <Icon name="information-outline" size={20} color="onSurfaceVariant" />
          <AppText variant="bodyMedium" style={styles.captionText}>
            {remark}
          </AppText>
        </View>
      ))}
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
  card: { gap: 12, padding: 16 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  remark: { flexDirection: 'row', gap: 8 },
  texts: { flex: 1, gap: 3 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionText: { flexShrink: 1 },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', top: 1, width: 10, height: 10, borderRadius: 5 },
});
