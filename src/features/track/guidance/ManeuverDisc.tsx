import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, type IconName } from '../../../ui/components/Icon';
import { GuidanceArrow } from '../../../ui/guidance/GuidanceArrow';
import { getFilledDiscContentColor, GuidanceDisc } from '../../../ui/guidance/GuidanceDisc';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useAnimatedAngle } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { ColorToken } from '../../../ui/theme/colors';
import type { ActiveTrack } from '../model/ActiveTrack';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { useTrackRecorder } from '../useTrackRecorder';

const DISC_SIZE = 84;
const COMPACT_DISC_SIZE = 64;
const ARROW_FRACTION = 0.72;

/** Returns the icon that replaces the arrow while there is no direction to walk in. */
function selectSymbol({ maneuver, status }: TrailGuidance): IconName | null {
  if (maneuver.kind === 'locate' || status === 'nearby') {
    return 'map-marker-question-outline';
  }
  if (maneuver.kind === 'find_floor') {
    return 'stairs';
  }
  if (maneuver.kind === 'walk') {
    return 'shoe-print';
  }
  if (maneuver.kind === 'change_floor' && maneuver.distanceM === 0) {
    return maneuver.floorCount > 0 ? 'stairs-up' : 'stairs-down';
  }
  return maneuver.kind === 'arrive' ? 'check-bold' : null;
}

function TurnArrow({
  track,
  size,
  color,
}: {
  readonly track: ActiveTrack;
  readonly size: number;
  readonly color: ColorToken;
}): ReactElement {
  const { guidance } = useTrackRecorder();
  const [turnDeg, setTurn] = useAnimatedAngle();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnDeg.get()}deg` }],
  }));
  useLiveListener(track.headingDeg, (headingDeg) => {
    const bearingDeg = guidance.getValue()?.bearingDeg;
    if (headingDeg !== null && bearingDeg !== undefined) {
      setTurn(bearingDeg - headingDeg);
    }
  });
  return (
    <Animated.View testID="trail-arrow" style={rotationStyle}>
      <GuidanceArrow size={size} color={color} />
    </Animated.View>
  );
}

interface ManeuverDiscProps {
  readonly track: ActiveTrack;
  readonly isFilled: boolean;
}

export function ManeuverDisc({ track, isFilled }: ManeuverDiscProps): ReactElement {
  const theme = useAppTheme();
  const size = useIsNarrowLayout() ? COMPACT_DISC_SIZE : DISC_SIZE;
  const symbol = useLiveReading(
    useTrackRecorder().guidance,
    (guidance) => guidance && selectSymbol(guidance),
  );
  const color = isFilled ? getFilledDiscContentColor(theme) : 'onSurface';
  return (
    <GuidanceDisc size={size} isFilled={isFilled}>
      {symbol === null ? (
        <TurnArrow track={track} size={size * ARROW_FRACTION} color={color} />
      ) : (
        <Icon name={symbol} size={size / 2} color={color} />
      )}
    </GuidanceDisc>
  );
}
