import type { ReactElement } from 'react';
import { Circle, G, Path, Polygon, Rect } from 'react-native-svg';

import type { FriendColour } from '../../runtime/destinations/Destination';
import { createTickPath, listTickAngles } from '../instruments/polarGeometry';
import { getPinColors, useAppTheme } from '../theme/AppTheme';
import { ArrowShape, Illustration } from './Illustration';

const AREA_CORNERS = [
  [84, 44],
  [216, 44],
  [252, 128],
  [48, 128],
];
const RULER_TICK_PATH = Array.from(
  { length: 26 },
  (_, index) => `M${50 + 8 * index} 153v${index % 5 === 0 ? 18 : 9}`,
).join('');

/** An area on the floor with its dimension lines, above a ruler. */
export function MeasurementIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <Polygon
        points={AREA_CORNERS.join(' ')}
        fill={colors.primaryContainer}
        stroke={colors.primary}
        strokeWidth={3}
      />
      <Path
        d="M117 44L99 128M150 44V128M183 44L201 128M74 67H226M62 95H238"
        stroke={colors.primary}
        strokeOpacity={0.25}
        strokeWidth={1}
      />
      <Path
        d="M84 22H216M84 16V28M216 16V28M236 35L272 119M230.5 37.4L241.5 32.6M266.5 121.4L277.5 116.6"
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <G fill={colors.background} stroke={colors.onSurface} strokeWidth={3}>
        {AREA_CORNERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={7} />
        ))}
      </G>
      <G stroke={colors.outline}>
        <Rect x={34} y={152} width={232} height={36} rx={8} fill={colors.surface} />
        <Path d={RULER_TICK_PATH} strokeWidth={1.5} />
      </G>
    </Illustration>
  );
}

interface FriendShapeProps {
  readonly colour: FriendColour;
  /** An SVG transform that positions the centre. */
  readonly transform: string;
}

function FriendShape({ colour, transform }: FriendShapeProps): ReactElement {
  const { fill, outline, glyph } = getPinColors(colour, useAppTheme());
  return (
    <G transform={transform} fill={glyph}>
      <Rect
        x={-20}
        y={-20}
        width={40}
        height={40}
        rx={12}
        fill={fill}
        stroke={outline}
        strokeWidth={1.5}
      />
      <Circle cy={-5} r={5.5} />
      <Path d="M-10 11C-10 0 10 0 10 11Z" />
    </G>
  );
}

/** A phone whose signal reaches three friends. */
export function GroupIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <G transform="translate(150 100)">
        <G stroke={colors.primary} strokeWidth={1.5} fill={colors.primary} fillOpacity={0.05}>
          <Circle r={98} strokeOpacity={0.2} />
          <Circle r={72} strokeOpacity={0.45} />
        </G>
        <Rect
          x={-28}
          y={-52}
          width={56}
          height={104}
          rx={13}
          fill={colors.surface}
          stroke={colors.onSurface}
        />
        <Path d="M-6-44H6M-9 45H9" stroke={colors.outline} strokeWidth={2.5} />
        <ArrowShape transform="rotate(58)" />
        <FriendShape colour="pink" transform="translate(84 -52) scale(1.1)" />
        <FriendShape colour="blue" transform="translate(-96 -18)" />
        <FriendShape colour="orange" transform="translate(76 62) scale(0.9)" />
      </G>
    </Illustration>
  );
}

const WATCH_MINOR_TICK_PATH = createTickPath(listTickAngles(6, 30), 50, 3);
const WATCH_MAJOR_TICK_PATH = createTickPath(listTickAngles(30), 50, 7);

/** A watch that shows the guidance arrow. */
export function WatchIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <G transform="translate(150 100)">
        <G fill={colors.surfaceVariant} stroke={colors.outline}>
          <Path d="M-36-48L-29-88Q-27-97-18-97H18Q27-97 29-88L36-48V48L29 88Q27 97 18 97H-18Q-27 97-29 88L-36 48Z" />
          <Rect x={58} y={-11} width={13} height={22} rx={4} />
          <Circle r={63} fill={colors.surface} stroke={colors.onSurface} />
        </G>
        <Circle r={55} fill={colors.background} />
        <Path d={WATCH_MINOR_TICK_PATH} stroke={colors.outline} strokeWidth={1} />
        <Path d={WATCH_MAJOR_TICK_PATH} stroke={colors.onSurfaceVariant} strokeWidth={1.5} />
        <ArrowShape transform="rotate(40) scale(1.6)" />
        <G stroke={colors.primary} strokeWidth={2.5}>
          <Path d="M-84-22Q-91 0-84 22M84-22Q91 0 84 22" />
          <Path d="M-99-32Q-109 0-99 32M99-32Q109 0 99 32" strokeOpacity={0.5} />
          <Path d="M-114-42Q-127 0-114 42M114-42Q127 0 114 42" strokeOpacity={0.2} />
        </G>
      </G>
    </Illustration>
  );
}
