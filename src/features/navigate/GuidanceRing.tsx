import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DestinationBadge } from '../../ui/components/DestinationBadge';
import { Icon } from '../../ui/components/Icon';
import { ArrivalPulse } from '../../ui/components/motion';
import {
  DiscCheckMark,
  getFilledDiscContentColor,
  GuidanceDisc,
} from '../../ui/guidance/GuidanceDisc';
import { TICK_STEP_DEG, TurnArrow, TurnBadge, TurnTicks } from '../../ui/guidance/turnIndicators';
import { useLocalization } from '../../ui/hooks/useLocalization';
import {
  createCenteredViewBox,
  createTickPath,
  listTickAngles,
} from '../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { describeGuidance } from './model/describeGuidance';
import type { DisplayedGuidance } from './useGuidance';

// Lengths are in view box units, which `size` scales.
const VIEW_BOX_SIZE = 358;
const RING_RADIUS = 165;
const BADGE_ORBIT_RADIUS = 161;
const BADGE_SIZE = 36;
const DISC_SIZE = 270;
const ARROW_SIZE = 188;
const PLACEHOLDER_ICON_SIZE = 88;
const MAJOR_TICK_LENGTH = 14;
const MINOR_TICK_PATH = createTickPath(listTickAngles(TICK_STEP_DEG, 30), RING_RADIUS, 7);
const MAJOR_TICK_PATH = createTickPath(listTickAngles(30), RING_RADIUS, MAJOR_TICK_LENGTH);
const INDEX_PATH = createTickPath([0], RING_RADIUS + 10, 26);
/** Keeps the badge's glyph legible on a small ring. */
const MINIMUM_BADGE_SCALE = 0.7;

interface DiscContentProps {
  readonly guidance: DisplayedGuidance;
  readonly scale: number;
}

function DiscContent({ guidance, scale }: DiscContentProps): ReactElement {
  const theme = useAppTheme();
  const { phase, turnCertainty, animatedTurnDeg, notice } = guidance;
  if (phase === 'arrived') {
    return (
      <>
        <ArrivalPulse />
        <DiscCheckMark size={DISC_SIZE * scale} />
      </>
    );
  }
  const iconSize = PLACEHOLDER_ICON_SIZE * scale;
  if (phase === 'nearby') {
    return <Icon name="map-marker-radius-outline" size={iconSize} color="onSurfaceVariant" />;
  }
  if (phase === 'noPosition' || phase === 'noSignal') {
    return <Icon name="crosshairs-question" size={iconSize} color="outline" />;
  }
  if (phase === 'bearing') {
    // A compass icon with a needle would read as a direction.
    const icon = notice === 'noCompass' || notice === 'carried' ? 'walk' : 'compass-off-outline';
    return <Icon name={icon} size={iconSize} color="outline" />;
  }
  const offCourseColor = turnCertainty === 'exact' ? 'onSurface' : 'outline';
  return (
    <TurnArrow
      turnDeg={animatedTurnDeg}
      size={ARROW_SIZE * scale}
      color={phase === 'onCourse' ? getFilledDiscContentColor(theme) : offCourseColor}
    />
  );
}

interface GuidanceRingProps {
  readonly guidance: DisplayedGuidance;
  readonly size: number;
}

/** The tick ring with the arrow and the destination's badge. It draws no arrow without a turn. */
export function GuidanceRing({ guidance, size }: GuidanceRingProps): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const { phase, destination, turnDeg, turnCertainty, animatedTurnDeg } = guidance;
  const scale = size / VIEW_BOX_SIZE;
  const isFilled = phase === 'arrived' || phase === 'onCourse';
  const tickColor = isFilled ? colors.primary : colors.outline;
  return (
    <View
      accessible
      role="img"
      aria-label={describeGuidance(guidance, localization)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox={createCenteredViewBox(VIEW_BOX_SIZE)} style={StyleSheet.absoluteFill}>
        <Path d={MINOR_TICK_PATH} stroke={tickColor} />
        <Path d={MAJOR_TICK_PATH} stroke={tickColor} strokeWidth={2} />
        {phase === 'turn' && (
          <>
            <TurnTicks
              turnDeg={animatedTurnDeg}
              radius={RING_RADIUS}
              length={MAJOR_TICK_LENGTH}
              color={turnCertainty === 'exact' ? 'primary' : 'outline'}
            />
            <Path d={INDEX_PATH} stroke={colors.onSurface} strokeWidth={3} strokeLinecap="round" />
          </>
        )}
      </Svg>
      <GuidanceDisc size={DISC_SIZE * scale} isFilled={isFilled}>
        <DiscContent guidance={guidance} scale={scale} />
      </GuidanceDisc>
      {turnDeg !== null && (
        <TurnBadge
          turnDeg={animatedTurnDeg}
          radius={BADGE_ORBIT_RADIUS * scale}
          scale={Math.max(scale, MINIMUM_BADGE_SCALE)}
        >
          <DestinationBadge destination={destination} size={BADGE_SIZE} />
        </TurnBadge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
