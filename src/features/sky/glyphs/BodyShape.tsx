import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { PlanetAspect } from '../../../core/astronomy/appearance';
import type { OrreryPlanetId } from '../../../core/astronomy/ephemeris';
import { toRadians } from '../../../core/math/angles';
import { Glow } from './Glow';
import { BODY_COLORS, STARLIGHT_COLOR, useSceneColor } from './glyphColors';
import { FULL_PHASE } from './MoonShape';
import { PLANET_SURFACES } from './planetSurfaces';
import { LimbShading, PhaseShading } from './sphereShading';

/** Saturn's C, B and A rings, in radii of the planet. */
const RINGS = [
  { innerRadius: 1.24, outerRadius: 1.53, color: '#8A7C63', opacity: 0.45 },
  { innerRadius: 1.53, outerRadius: 1.95, color: '#E3D0A4', opacity: 1 },
  { innerRadius: 2.03, outerRadius: 2.27, color: '#B3A380', opacity: 0.95 },
];
/** Keeps edge-on rings visible as a line. */
const MINIMUM_RING_AXIS_RATIO = 0.02;
const SYMBOLIC_ASPECT: PlanetAspect = { ...FULL_PHASE, ringTiltDeg: 20 };

interface BodyShapeProps {
  readonly bodyId: OrreryPlanetId | 'sun';
  /** The Sun's glow extends to 1.8 times this, and Saturn's rings to 2.27 times. */
  readonly radius: number;
  /** Without it, a planet is fully lit and its rings are open. */
  readonly aspect?: PlanetAspect;
}

interface RingHalfProps {
  readonly half: 'near' | 'far';
  readonly planetRadius: number;
  readonly tiltDeg: number;
}

function RingHalf({ half, planetRadius, tiltDeg }: RingHalfProps): ReactElement {
  const mapColor = useSceneColor();
  const axisRatio = Math.max(MINIMUM_RING_AXIS_RATIO, Math.abs(Math.sin(toRadians(tiltDeg))));
  // Seen from the north, the near half passes below the centre.
  const lowerHalf = tiltDeg > 0 ? 'near' : 'far';
  const verticalScale = planetRadius * axisRatio * (half === lowerHalf ? 1 : -1);
  return (
    <G transform={`scale(${planetRadius} ${verticalScale})`}>
      {RINGS.map(({ innerRadius, outerRadius, color, opacity }) => (
        <Path
          key={color}
          d={`M${outerRadius} -0.02V0A1 1 0 0 1 ${-outerRadius} 0V-0.02H${-innerRadius}V0A1 1 0 0 0 ${innerRadius} 0V-0.02Z`}
          fill={mapColor(color)}
          fillOpacity={opacity}
        />
      ))}
    </G>
  );
}

function PlanetDisc({
  planetId,
  radius,
}: {
  readonly planetId: OrreryPlanetId;
  readonly radius: number;
}): ReactElement {
  const mapColor = useSceneColor();
  const gradientId = useId();
  const { bandColors, markings } = PLANET_SURFACES[planetId];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          {bandColors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (bandColors.length - 1)}
              stopColor={mapColor(color)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
      {markings.map(([x, y, radiusX, radiusY, color], index) => (
        <Glow
          key={index}
          color={color}
          x={x * radius}
          y={y * radius}
          radius={radiusX * radius}
          verticalRadius={radiusY * radius}
        />
      ))}
    </>
  );
}

/** The Sun or a planet around (0, 0), with north up, inside an `Svg`. */
export function BodyShape({
  bodyId,
  radius,
  aspect = SYMBOLIC_ASPECT,
}: BodyShapeProps): ReactElement {
  const mapColor = useSceneColor();
  if (bodyId === 'sun') {
    return (
      <>
        <Glow color={BODY_COLORS.sun} radius={radius * 1.8} />
        <Circle r={radius} fill={mapColor(BODY_COLORS.sun)} />
        <Glow color={STARLIGHT_COLOR} radius={radius} opacity={0.8} />
      </>
    );
  }
  const hasRings = bodyId === 'saturn';
  const ringProps = { planetRadius: radius, tiltDeg: aspect.ringTiltDeg };
  return (
    <G transform={`rotate(${hasRings ? -18 : 0})`}>
      {hasRings && <RingHalf half="far" {...ringProps} />}
      <PlanetDisc planetId={bodyId} radius={radius} />
      <LimbShading radius={radius} opacity={0.6 * aspect.illuminatedFraction} />
      <PhaseShading phase={aspect} radius={radius} />
      {hasRings && <RingHalf half="near" {...ringProps} />}
    </G>
  );
}
