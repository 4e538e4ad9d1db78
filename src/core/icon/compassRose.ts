import { toRadians } from '../math/angles';

/** The side of an Android adaptive icon layer, in dp. */
export const CANVAS_SIZE = 108;

/** The side of the central square that a launcher shows. The iOS icon is this square. */
export const VISIBLE_SIZE = 72;
export const VISIBLE_OFFSET = (CANVAS_SIZE - VISIBLE_SIZE) / 2;
export const VISIBLE_VIEW_BOX = `${VISIBLE_OFFSET} ${VISIBLE_OFFSET} ${VISIBLE_SIZE} ${VISIBLE_SIZE}`;

export const BACKGROUND_COLOR = '#000000';

export interface IconShape {
  /** SVG path data in canvas units. */
  readonly pathData: string;
  readonly color: string;
  /** Opacity in Android's single-colour themed icon. */
  readonly monochromeOpacity: number;
}

const NORTH_ANGLE_DEG = 45;
const TICK_COUNT = 24;

/** Every launcher mask contains the circle of radius 33. */
const OUTER_RADIUS = 30.5;
const SHORT_POINT_RADIUS = 19;
const WAIST_RADIUS = 8.5;
const TICK_INNER_RADIUS = 24.5;
const TICK_OUTER_RADIUS = 28;
const TICK_HALF_WIDTH_DEG = 1.3;

type PolarPoint = readonly [radius: number, bearingDeg: number];

function formatPoint([radius, bearingDeg]: PolarPoint): string {
  const angleRad = toRadians(NORTH_ANGLE_DEG + bearingDeg);
  const x = CANVAS_SIZE / 2 + radius * Math.sin(angleRad);
  const y = CANVAS_SIZE / 2 - radius * Math.cos(angleRad);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

function formatPolygon(points: readonly PolarPoint[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** One point of the rose: a lit half and a shaded half. */
function createRosePoint(
  bearingDeg: number,
  radius: number,
  litColor: string,
  shadedColor: string,
): IconShape[] {
  const formatHalf = (waistOffsetDeg: number): string =>
    formatPolygon([
      [0, 0],
      [WAIST_RADIUS, bearingDeg + waistOffsetDeg],
      [radius, bearingDeg],
    ]);
  const opacity = bearingDeg === 0 ? 1 : 0.6;
  return [
    { pathData: formatHalf(-45), color: litColor, monochromeOpacity: opacity },
    { pathData: formatHalf(45), color: shadedColor, monochromeOpacity: opacity - 0.25 },
  ];
}

function createTick(bearingDeg: number): IconShape {
  const isCardinal = bearingDeg % 90 === 0;
  return {
    pathData: formatPolygon([
      [TICK_INNER_RADIUS, bearingDeg - TICK_HALF_WIDTH_DEG],
      [TICK_OUTER_RADIUS, bearingDeg - TICK_HALF_WIDTH_DEG],
      [TICK_OUTER_RADIUS, bearingDeg + TICK_HALF_WIDTH_DEG],
      [TICK_INNER_RADIUS, bearingDeg + TICK_HALF_WIDTH_DEG],
    ]),
    color: isCardinal ? '#F2F5F4' : '#707A80',
    monochromeOpacity: isCardinal ? 1 : 0.6,
  };
}

/** The app's mark, for the launcher icons, the iOS launch screen and About. */
export function createCompassRose(): IconShape[] {
  const tickBearingsDeg = Array.from(
    { length: TICK_COUNT },
    (_, index) => (index * 360) / TICK_COUNT,
  );
  return [
    // The north and south points replace their ticks.
    ...tickBearingsDeg.filter((bearingDeg) => bearingDeg % 180 !== 0).map(createTick),
    ...createRosePoint(90, SHORT_POINT_RADIUS, '#707A80', '#3C4449'),
    ...createRosePoint(270, SHORT_POINT_RADIUS, '#707A80', '#3C4449'),
    ...createRosePoint(180, OUTER_RADIUS, '#F2F5F4', '#A0AAAF'),
    ...createRosePoint(0, OUTER_RADIUS, '#5CEBBB', '#2FA67F'),
  ];
}
