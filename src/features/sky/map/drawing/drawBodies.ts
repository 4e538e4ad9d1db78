import type { SolarSystemBody } from '../../../../core/astronomy/SkyObject';
import type { ProjectedSymbol } from '../../../../core/projection/sky/SkyFrame';
import { BODY_COLORS, MOON_SHADOW_COLOR } from '../../glyphs/glyphColors';
import { createSunlitPath } from '../../glyphs/MoonShape';
import { drawGlow, type DrawingContext, drawSvgPath, drawTransformed } from './DrawingContext';

type BodySymbol = ProjectedSymbol<SolarSystemBody>;

const GLOW_RADIUS_RATIO = 3.4;
const SUN_GLOW_RADIUS_RATIO = 7;
const RING_TILT_DEG = -18;
/** A waxing Moon is lit on the right, which is 90° from the top. */
const WAXING_LIMB_ANGLE_DEG = 90;
const WAXING_LONGITUDE_DEG = 90;

const BELT_COLOR = '#B9825A';
const RING_COLOR = '#BFA877';
/** The top and bottom of each of Jupiter's belts, in radii from the centre. */
const JUPITER_BELTS = [
  [-0.72, -0.6],
  [-0.38, -0.14],
  [0.14, 0.38],
  [0.6, 0.7],
];

function createBeltPath([top, bottom]: number[], radius: number): string {
  const [topX, bottomX] = [top, bottom].map((height) => radius * Math.sqrt(1 - height * height));
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${-topX} ${top * radius}H${topX}${arc} ${bottomX} ${bottom * radius}H${-bottomX}${arc} ${-topX} ${top * radius}Z`;
}

/** The SVG path of Jupiter's belts on a disc around (0, 0). */
function createBeltsPath(radius: number): string {
  return JUPITER_BELTS.map((belt) => createBeltPath(belt, radius)).join('');
}

function drawMoon(context: DrawingContext, moon: BodySymbol, illuminatedFraction: number): void {
  const { canvas, frame, paints, mapColor } = context;
  const color = mapColor(BODY_COLORS.moon);
  const sunlitPath = createSunlitPath(
    { longitudeDeg: WAXING_LONGITUDE_DEG, illuminatedFraction },
    moon.radius,
  );
  const rotationDeg = frame.moonLimbAngleDeg - WAXING_LIMB_ANGLE_DEG;
  drawGlow(context, moon, moon.radius * (1 + GLOW_RADIUS_RATIO * illuminatedFraction), color);
  canvas.drawCircle(moon.x, moon.y, moon.radius, paints.getFill(mapColor(MOON_SHADOW_COLOR)));
  drawTransformed(canvas, { origin: moon, rotationDeg }, () =>
    drawSvgPath(canvas, sunlitPath, paints.getFill(color)),
  );
}

function drawSunOrPlanet(context: DrawingContext, body: BodySymbol): void {
  const { canvas, paints, mapColor } = context;
  const { object, x, y, radius } = body;
  const color = mapColor(BODY_COLORS[object.id]);
  drawGlow(
    context,
    body,
    radius * (object.id === 'sun' ? SUN_GLOW_RADIUS_RATIO : GLOW_RADIUS_RATIO),
    color,
  );
  canvas.drawCircle(x, y, radius, paints.getFill(color));
  if (object.id === 'jupiter') {
    drawTransformed(canvas, { origin: body }, () =>
      drawSvgPath(canvas, createBeltsPath(radius), paints.getFill(mapColor(BELT_COLOR))),
    );
  }
  if (object.id === 'saturn') {
    const ring = { x: -2 * radius, y: -0.6 * radius, width: 4 * radius, height: 1.2 * radius };
    drawTransformed(canvas, { origin: body, rotationDeg: RING_TILT_DEG }, () =>
      canvas.drawOval(ring, paints.getStroke(mapColor(RING_COLOR), 1.4)),
    );
  }
}

/** The Moon is drawn last, since it passes in front of every other body. */
export function drawBodies(context: DrawingContext, moonIlluminatedFraction: number): void {
  const { bodies } = context.frame;
  const moon = bodies.find(({ object }) => object.id === 'moon');
  bodies.filter((body) => body !== moon).forEach((body) => drawSunOrPlanet(context, body));
  if (moon !== undefined) {
    drawMoon(context, moon, moonIlluminatedFraction);
  }
}
