import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  type DerivedValue,
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { ColorToken } from '../../../ui/theme/colors';

const VIEW_BOX_SIZE = 280;
const PHONE_VIEW_BOX_SIZE = 90;
const LOOP_TIMING = { duration: 3000, easing: Easing.linear };
/** Also the static pose under reduced motion. */
const INITIAL_PHASE = 0.085;
const TILT_DEG_PER_UNIT = 0.45;

const HALF_WIDTH = 112;
const HALF_HEIGHT = 48;
const SEGMENT_COUNT = 120;

/** A lemniscate of Gerono around (0, 0), with y down. `phase` in [0, 1] is one loop from the centre. */
function computeLoopPoint(phase: number): { x: number; y: number } {
  'worklet';
  const angleRad = 2 * Math.PI * phase;
  return { x: HALF_WIDTH * Math.sin(angleRad), y: -HALF_HEIGHT * Math.sin(2 * angleRad) };
}

const VERTEX_PHASES = Array.from(
  { length: SEGMENT_COUNT + 1 },
  (_, index) => index / SEGMENT_COUNT,
);
const VERTICES = VERTEX_PHASES.map((phase) => computeLoopPoint(phase));

function computeArcLengths(): number[] {
  const arcLengths = [0];
  for (let index = 1; index < VERTICES.length; index++) {
    const start = VERTICES[index - 1];
    const end = VERTICES[index];
    arcLengths.push(arcLengths[index - 1] + Math.hypot(end.x - start.x, end.y - start.y));
  }
  return arcLengths;
}

/** The length of `LOOP_PATH` up to each of `VERTEX_PHASES`. */
const VERTEX_ARC_LENGTHS = computeArcLengths();
const LOOP_LENGTH = VERTEX_ARC_LENGTHS[SEGMENT_COUNT];
const LOOP_PATH = `M${VERTICES.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;

/** Translucent dashes that all end at the phone. Their overlap makes the trail fade and taper. */
const TRAIL_LAYER_COUNT = 12;
const TRAIL_LAYERS = Array.from({ length: TRAIL_LAYER_COUNT }, (_, index) => {
  const ratio = index / TRAIL_LAYER_COUNT;
  return { length: 0.58 * LOOP_LENGTH * (1 - ratio), width: 3 + 3 * ratio };
});

const AnimatedPath = Animated.createAnimatedComponent(Path);

function useLoopPhase(): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const isScreenActive = useIsScreenActive();
  const phase = useSharedValue(INITIAL_PHASE);
  useEffect(() => {
    if (isMotionReduced || !isScreenActive) {
      return undefined;
    }
    phase.set(INITIAL_PHASE);
    phase.set(withRepeat(withTiming(INITIAL_PHASE + 1, LOOP_TIMING), -1));
    return () => cancelAnimation(phase);
  }, [isMotionReduced, isScreenActive, phase]);
  return phase;
}

interface TrailLayerProps {
  readonly endArcLength: DerivedValue<number>;
  readonly length: number;
  readonly width: number;
  readonly color: ColorToken;
  readonly opacity: number;
}

function TrailLayer({
  endArcLength,
  length,
  width,
  color,
  opacity,
}: TrailLayerProps): ReactElement {
  const { colors } = useAppTheme();
  const dashProps = useAnimatedProps(() => ({
    strokeDashoffset: LOOP_LENGTH + length - endArcLength.get(),
  }));
  return (
    <AnimatedPath
      d={LOOP_PATH}
      fill="none"
      stroke={colors[color]}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeDasharray={[length, LOOP_LENGTH - length]}
      animatedProps={dashProps}
    />
  );
}

interface SizeProps {
  readonly size: number;
}

function PhoneGlyph({ size }: SizeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox={createCenteredViewBox(PHONE_VIEW_BOX_SIZE)}>
      <Rect x={-27} y={-44} width={54} height={88} rx={14} fill={colors.background} />
      <Rect
        x={-22}
        y={-39}
        width={44}
        height={78}
        rx={10}
        fill={colors.surfaceVariant}
        stroke={colors.onSurface}
        strokeWidth={2}
      />
      <Circle cy={-31} r={2} fill={colors.onSurface} />
      <Path d="M0 -12L9 12L0 7L-9 12Z" fill={colors.primary} />
    </Svg>
  );
}

/** A phone that demonstrates the calibration movement. */
export function FigureEight({ size }: SizeProps): ReactElement {
  const { colors } = useAppTheme();
  const scale = size / VIEW_BOX_SIZE;
  const phase = useLoopPhase();
  const arcLength = useDerivedValue(() =>
    interpolate(phase.get() % 1, VERTEX_PHASES, VERTEX_ARC_LENGTHS),
  );
  const phoneStyle = useAnimatedStyle(() => {
    const { x, y } = computeLoopPoint(phase.get());
    return {
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${-y * TILT_DEG_PER_UNIT}deg` },
      ],
    };
  });
  return (
    <View style={[styles.figure, { width: size, height: size }]}>
      <Svg viewBox={createCenteredViewBox(VIEW_BOX_SIZE)} style={StyleSheet.absoluteFill}>
        <Path
          d={LOOP_PATH}
          fill="none"
          stroke={colors.outline}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={[0.1, 8]}
        />
        {/* Hides the dots under the translucent trail. */}
        <TrailLayer
          endArcLength={arcLength}
          length={TRAIL_LAYERS[0].length}
          width={4}
          color="background"
          opacity={1}
        />
        {TRAIL_LAYERS.map((layer) => (
          <TrailLayer
            key={layer.length}
            {...layer}
            endArcLength={arcLength}
            color="primary"
            opacity={0.17}
          />
        ))}
      </Svg>
      <Animated.View style={phoneStyle}>
        <PhoneGlyph size={PHONE_VIEW_BOX_SIZE * scale} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', justifyContent: 'center' },
});
