import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { DestinationColour } from '../../runtime/destinations/Destination';
import { getPinColors, useAppTheme } from '../theme/AppTheme';
import { ArrowShape, Illustration } from './Illustration';

/** The tip is at the origin, and the centre of the head at y = -34. */
const PIN_PATH = 'M0 0C-6-9-19-21-19-34A19 19 0 0 1 19-34C19-21 6-9 0 0Z';

const GLYPH_PATHS = {
  car: 'M-10 8V-1L-7-8H7L10-1V8H6V5H-6V8ZM-6.5-2H6.5L5-6H-5ZM-7.5 0V2.5H-4.5V0ZM4.5 0V2.5H7.5V0Z',
  tent: 'M0-10L11 8H4L0-1L-4 8H-11Z',
  flag: 'M-7-9H9L5.5-4L9 1H-4.5V10H-7Z',
  dot: 'M-6.5 0A6.5 6.5 0 1 1 6.5 0A6.5 6.5 0 1 1-6.5 0Z',
};

interface PinShapeProps {
  readonly colour: DestinationColour;
  readonly glyph: keyof typeof GLYPH_PATHS;
  /** An SVG transform that positions the tip. */
  readonly transform: string;
}

export function PinShape({ colour, glyph, transform }: PinShapeProps): ReactElement {
  const colors = getPinColors(colour, useAppTheme());
  return (
    <G transform={transform}>
      <Path d={PIN_PATH} fill={colors.fill} stroke={colors.outline} strokeWidth={1.5} />
      <Path
        d={GLYPH_PATHS[glyph]}
        transform="translate(0 -34)"
        fill={colors.glyph}
        fillRule="evenodd"
      />
    </G>
  );
}

/** Three pins on a compass card, in perspective. */
export function TargetsIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <G stroke={colors.outlineVariant} strokeWidth={1.5}>
        <Ellipse cx={150} cy={136} rx={146} ry={60} fill={colors.surface} />
        <Ellipse cx={150} cy={138} rx={88} ry={34} />
        <Ellipse cx={150} cy={140} rx={42} ry={17} fill={colors.primaryContainer} stroke="none" />
      </G>
      <Ellipse
        cx={150}
        cy={136}
        rx={136}
        ry={53}
        stroke={colors.outline}
        strokeWidth={5}
        strokeLinecap="butt"
        strokeDasharray="1.2 9.2"
      />
      <G strokeWidth={2.5} strokeDasharray="0.1 7">
        <Path d="M126 140L66 134M174 144L238 152" stroke={colors.outline} />
        <Path d="M166 119L186 98" stroke={colors.primary} />
      </G>
      <ArrowShape transform="translate(152 137) scale(1.15 0.8) rotate(35)" />
      <PinShape colour="orange" glyph="tent" transform="translate(60 133)" />
      <PinShape colour="blue" glyph="car" transform="translate(189 95) scale(1.4)" />
      <PinShape colour="violet" glyph="flag" transform="translate(245 152) scale(0.9)" />
    </Illustration>
  );
}

/** A folder with pins in it. */
export function CollectionIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <Path
        d="M62 170V62Q62 50 74 50H112L128 66H226Q238 66 238 78V170Z"
        fill={colors.surface}
        stroke={colors.outline}
      />
      <PinShape colour="pink" glyph="flag" transform="translate(112 122) rotate(-16) scale(1.2)" />
      <PinShape colour="blue" glyph="car" transform="translate(192 120) rotate(16) scale(1.2)" />
      <PinShape colour="orange" glyph="tent" transform="translate(152 100) scale(1.45)" />
      <Path
        d="M60 112H240Q253 112 251 124L242 178Q240 190 228 190H72Q60 190 58 178L49 124Q47 112 60 112Z"
        fill={colors.primaryContainer}
        stroke={colors.primary}
      />
      <Rect x={78} y={150} width={72} height={7} rx={3.5} fill={colors.primary} />
      <Rect x={78} y={164} width={44} height={6} rx={3} fill={colors.primary} fillOpacity={0.45} />
    </Illustration>
  );
}

/** A folded map with a route, and a download badge. */
export function OfflineMapIllustration(): ReactElement {
  const { colors, targetColors } = useAppTheme();
  const sheetPath = 'M34 48L110 28L186 48L262 28V160L186 180L110 160L34 180Z';
  return (
    <Illustration>
      <Path d={sheetPath} fill={colors.surface} />
      <Path d="M110 28L186 48V180L110 160Z" fill={colors.surfaceVariant} />
      <Path
        d="M34 92C58 98 78 62 110 66S140 76 152 39"
        stroke={targetColors.blue}
        strokeOpacity={0.4}
        strokeWidth={7}
        strokeLinecap="butt"
      />
      <Path
        d="M34 122L110 100L186 122L262 102M76 37L84 167M160 41L142 168M236 35L226 169"
        stroke={colors.outline}
        strokeOpacity={0.35}
      />
      <Path d={sheetPath} stroke={colors.outline} />
      <Path
        d="M62 148L110 132L144 141L151 112L186 122L212 115V96"
        stroke={colors.primary}
        strokeWidth={4.5}
      />
      <Circle
        cx={62}
        cy={148}
        r={7}
        fill={colors.background}
        stroke={colors.primary}
        strokeWidth={4}
      />
      <PinShape colour="pink" glyph="dot" transform="translate(212 90) scale(1.1)" />
      <G stroke={colors.primary}>
        <Circle cx={256} cy={162} r={25} fill={colors.primaryContainer} />
        <Path d="M256 149V167M248 160L256 168L264 160M247 175H265" strokeWidth={3} />
      </G>
    </Illustration>
  );
}

interface CarShapeProps {
  readonly fill: string;
  readonly outline: string;
  /** An SVG transform that positions the middle of the ground line. */
  readonly transform: string;
}

function CarShape({ fill, outline, transform }: CarShapeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform={transform} stroke={outline} strokeWidth={1.5}>
      <Path d="M-23-5V-13L-17-15L-11-23H6L14-15L23-12V-5Z" fill={fill} />
      <Path d="M-12-15L-9-20H-3V-15ZM0-15V-20H5L10-15Z" fill={colors.surface} stroke="none" />
      <Circle cx={-13} cy={-5} r={4.5} fill={colors.surface} />
      <Circle cx={13} cy={-5} r={4.5} fill={colors.surface} />
    </G>
  );
}

/** A section through a car park, with the trail from the street down to a car on the second level. */
export function CarParkIllustration(): ReactElement {
  const theme = useAppTheme();
  const { colors } = theme;
  const otherCarColors = { fill: colors.surfaceVariant, outline: colors.outline };
  return (
    <Illustration>
      <G stroke={colors.outlineVariant} strokeWidth={1.5} fill={colors.surface}>
        <Path d="M14 60V16H52V60M52 60V2H98V60M98 60V28H130V60" />
        <Path
          d="M24 28H44M24 44H44M63 14H90M63 29H90M63 44H90M106 44H124"
          strokeWidth={6}
          strokeLinecap="butt"
          strokeDasharray="6 4"
        />
        <Path d="M2 60H298V182Q298 198 282 198H18Q2 198 2 182Z" />
        <Path d="M76 60V122M144 60V122M2 186H298" />
      </G>
      <Path
        d="M2 60H196M298 60H268v12h-13v13h-13v12h-13v13h-13v12H176v13h-13v13h-13v12h-13v13h-13v13M2 122H128"
        stroke={colors.outline}
        strokeWidth={2.5}
      />
      <CarShape {...otherCarColors} transform="translate(39 120)" />
      <CarShape {...otherCarColors} transform="translate(200 185)" />
      <CarShape {...otherCarColors} transform="translate(260 185)" />
      <Circle cx={44} cy={164} r={31} fill={theme.targetColors.blue} fillOpacity={0.16} />
      <CarShape {...getPinColors('blue', theme)} transform="translate(44 185) scale(1.15)" />
      <Path
        d="M254 54L206 106H168L114 170H80"
        stroke={colors.primary}
        strokeWidth={4.5}
        strokeDasharray="0.1 10"
      />
      <ArrowShape transform="translate(272 35) rotate(-137) scale(0.85)" />
    </Illustration>
  );
}
