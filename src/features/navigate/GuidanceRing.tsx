import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DestinationBadge } from '../../ui/components/DestinationBadge';
import { Icon } from '../../ui/components/Icon';
import type { Guidance } from '../../ui/guidance/Guidance';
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
import { describeGuidance } from './useGuidanceFeedback';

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
  readonly guidance: Guidance;
  readonly scale: number;
}

function DiscContent({ guidance, scale }: DiscContentProps): ReactElement {
  const theme = useAppTheme();
  const { leg, turn, hasArrived, notice } = guidance;
  if (hasArrived) {
    return <DiscCheckMark size={DISC_SIZE * scale} />;
  }
  const iconSize = PLACEHOLDER_ICON_SIZE * scale;
  if (leg === null) {
    return <Icon name="crosshairs-question" size={iconSize} color="outline" />;
  }
  if (turn === null) {
    const icon = notice === 'noCompass' ? 'walk' : 'compass-outline';
    return <Icon name={icon} size={iconSize} color="outline" />;
  }
  const offCourseColor = leg.quality === 'stale' ? 'outline' : 'onSurface';
  return (
    <TurnArrow
      turnDeg={turn.animatedAngleDeg}
      size={ARROW_SIZE * scale}
      color={turn.isOnCourse ? getFilledDiscContentColor(theme) : offCourseColor}
    />
  );
}

interface GuidanceRingProps {
  readonly guidance: Guidance;
  readonly size: number;
}

/** The tick ring with the arrow and the destination's badge. It draws no arrow without a turn. */
export function GuidanceRing({ guidance, size }: GuidanceRingProps): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const { destination, leg, turn, hasArrived } = guidance;
  const scale = size / VIEW_BOX_SIZE;
  const isFilled = hasArrived || (turn?.isOnCourse ?? false);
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
        {turn !== null && !turn.isOnCourse && (
          <>
            <TurnTicks
              turnDeg={turn.animatedAngleDeg}
              radius={RING_RADIUS}
              length={MAJOR_TICK_LENGTH}
              color={leg?.quality === 'stale' ? 'outline' : 'primary'}
            />
            <Path d={INDEX_PATH} stroke={colors.onSurface} strokeWidth={3} strokeLinecap="round" />
          </>
        )}
      </Svg>
      <GuidanceDisc size={DISC_SIZE * scale} isFilled={isFilled}>
        <DiscContent guidance={guidance} scale={scale} />
      </GuidanceDisc>
      {turn !== null && (
        <TurnBadge
          turnDeg={turn.animatedAngleDeg}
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
