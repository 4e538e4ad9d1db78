import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  computePlaneBearingDeg,
  type PlaneVector,
  rotatePlaneVector,
  ZERO_PLANE_VECTOR,
} from '../../../core/math/planeVector';
import type { ScreenPoint } from '../../../core/projection/screenGeometry';
import { Icon } from '../../../ui/components/Icon';
import { GuidanceArrow } from '../../../ui/guidance/GuidanceArrow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { PlotLabel } from '../../../ui/instruments/PlotLabel';
import {
  computePolarPoint,
  createCenteredViewBox,
  createTickPath,
  listTickAngles,
} from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { BezelTicks, createCrossPath } from '../instruments';
import type { StakeOut } from '../model/observeStakeOut';

const BEZEL_WIDTH = 24;
const RING_FRACTIONS = [0.8, 0.6, 0.4, 0.2];
const LABELLED_RING_FRACTIONS = [0.4, 0.8];
/** A smaller face has room only for the outer label. */
const MINIMUM_FULLY_LABELLED_RADIUS = 100;
const POLE_RADIUS = 13;
const POINT_RADIUS = 9;
const CORNER_RADIUS = 14;
const ARROW_TIP_DISTANCE = 16;
const ARROWHEAD_SIZE = 9;

interface FaceProps {
  readonly radius: number;
  readonly rangeM: number;
  /** From the pole to the point, with `northM` up on the screen. */
  readonly offset: PlaneVector;
  readonly accuracyM: number;
  readonly color: string;
}

/** From `pole` forward or back, then sideways to an arrowhead before the point at the origin. */
function createMovePath({ x, y }: ScreenPoint): string {
  if (Math.abs(x) < ARROW_TIP_DISTANCE + ARROWHEAD_SIZE + CORNER_RADIUS) {
    return `M${x} ${y} V0 H0`;
  }
  const side = Math.sign(x);
  const cornerStartY = Math.sign(y) * Math.min(CORNER_RADIUS, Math.abs(y));
  const tipX = side * ARROW_TIP_DISTANCE;
  const barbX = tipX + side * ARROWHEAD_SIZE;
  return [
    `M${x} ${y} V${cornerStartY} Q${x} 0 ${x - side * CORNER_RADIUS} 0 H${tipX}`,
    `M${barbX} ${-ARROWHEAD_SIZE} L${tipX} 0 L${barbX} ${ARROWHEAD_SIZE}`,
  ].join(' ');
}

function RangeFace({ radius, rangeM, offset, accuracyM, color }: FaceProps): ReactElement {
  const { formatter } = useLocalization();
  const { colors } = useAppTheme();
  const pole = { x: (-offset.eastM / rangeM) * radius, y: (offset.northM / rangeM) * radius };
  // The labels are on the side that the pole and its path leave free.
  const labelAngleDeg = pole.x > 0 ? 225 : 135;
  const labelledFractions = LABELLED_RING_FRACTIONS.slice(
    radius < MINIMUM_FULLY_LABELLED_RADIUS ? -1 : 0,
  );
  return (
    <>
      {RING_FRACTIONS.map((fraction) => (
        <Circle
          key={fraction}
          r={radius * fraction}
          fill={color}
          fillOpacity={0.07}
          stroke={color}
          strokeOpacity={0.45}
        />
      ))}
      <Path d={createCrossPath(radius)} stroke={colors.outline} strokeOpacity={0.5} />
      {labelledFractions.map((fraction) => (
        <PlotLabel
          key={fraction}
          {...computePolarPoint(labelAngleDeg, radius * fraction)}
          text={formatter.formatShortLength(rangeM * fraction).text}
          backdrop="background"
        />
      ))}
      <Circle
        cx={pole.x}
        cy={pole.y}
        r={(accuracyM / rangeM) * radius}
        fill={colors.onSurface}
        fillOpacity={0.16}
      />
      <Path
        d={createMovePath(pole)}
        strokeLinecap="round"
        fill="none"
        stroke={colors.onSurface}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Circle r={POINT_RADIUS} fill={color} stroke={colors.background} strokeWidth={2} />
      <Circle r={2} fill={colors.background} />
      <G transform={`translate(${pole.x} ${pole.y})`}>
        <Circle
          r={POLE_RADIUS}
          fill={colors.background}
          stroke={colors.onSurface}
          strokeWidth={3}
        />
        <Path
          d={createTickPath(listTickAngles(90), POLE_RADIUS, 6)}
          stroke={colors.onSurface}
          strokeWidth={2}
        />
        <Circle r={2} fill={colors.onSurface} />
      </G>
    </>
  );
}

interface BullseyeProps {
  readonly stakeOut: StakeOut | null;
  /** The true bearing that is up on the screen. */
  readonly upBearingDeg: number;
  readonly color: string;
  readonly size: number;
}

/** An arrow from afar, then the pole among rings around the point, and a check mark on it. */
export function Bullseye({ stakeOut, upBearingDeg, color, size }: BullseyeProps): ReactElement {
  const { t } = useLocalization();
  const { colors, isNight } = useAppTheme();
  const radius = size / 2;
  const faceRadius = radius - BEZEL_WIDTH;
  const offset = rotatePlaneVector(stakeOut?.offset ?? ZERO_PLANE_VECTOR, -upBearingDeg);
  const isOnPoint = stakeOut?.isOnPoint ?? false;
  const rangeM = isOnPoint ? null : (stakeOut?.rangeM ?? null);

  function renderSymbol(): ReactElement | null {
    if (isOnPoint) {
      return <Icon name="check" size={faceRadius} color={isNight ? 'primary' : 'onPrimary'} />;
    }
    if (rangeM !== null) {
      return null;
    }
    if (stakeOut === null || stakeOut.isWithinError) {
      return <Icon name="crosshairs-question" size={faceRadius / 2} color="onSurfaceVariant" />;
    }
    return (
      <View style={{ transform: [{ rotate: `${computePlaneBearingDeg(offset)}deg` }] }}>
        <GuidanceArrow size={1.3 * faceRadius} />
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(size)}>
        <G transform={`rotate(${-upBearingDeg})`}>
          <BezelTicks radius={radius} />
        </G>
        <Circle
          r={faceRadius}
          fill={isOnPoint && !isNight ? colors.primary : colors.surface}
          stroke={isOnPoint ? colors.primary : colors.outlineVariant}
        />
        <PlotLabel
          {...computePolarPoint(-upBearingDeg, faceRadius + 8)}
          text={t('units.cardinals.north')}
          color="onSurface"
        />
        <Path d={createTickPath([0], radius, 9)} stroke={colors.onSurface} strokeWidth={3} />
        {stakeOut && rangeM !== null && (
          <RangeFace
            radius={faceRadius}
            rangeM={rangeM}
            offset={offset}
            accuracyM={stakeOut.fix.accuracyM}
            color={color}
          />
        )}
      </Svg>
      <View style={styles.symbol}>{renderSymbol()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  symbol: { position: 'absolute' },
});
