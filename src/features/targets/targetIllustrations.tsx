import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '../../ui/illustrations/Illustration';
import { PinShape } from '../../ui/illustrations/placeIllustrations';
import { useAppTheme } from '../../ui/theme/AppTheme';

/** A route that runs out of a file to two pins. */
export function ImportIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <G stroke={colors.outline}>
        <Path
          d="M34 14H106L142 50V174Q142 186 130 186H34Q22 186 22 174V26Q22 14 34 14Z"
          fill={colors.surface}
        />
        <Path d="M106 14V38Q106 50 118 50H142Z" fill={colors.surfaceVariant} />
        <Path d="M44 48H82M44 70H116M44 92H98" strokeWidth={6} strokeOpacity={0.4} />
      </G>
      <Path
        d="M50 154L84 128L118 150L152 136L186 166L218 156L226 122L262 104"
        stroke={colors.primary}
        strokeWidth={4.5}
      />
      <Circle
        cx={50}
        cy={154}
        r={7}
        fill={colors.background}
        stroke={colors.primary}
        strokeWidth={4}
      />
      <PinShape colour="orange" glyph="tent" transform="translate(186 156) scale(0.95)" />
      <PinShape colour="violet" glyph="flag" transform="translate(262 96) scale(1.35)" />
    </Illustration>
  );
}

/** A print of mountains with a pin in it. */
export function PhotoIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <Rect
        x={58}
        y={44}
        width={180}
        height={132}
        rx={14}
        transform="rotate(7 150 110)"
        fill={colors.surfaceVariant}
        stroke={colors.outlineVariant}
      />
      <G transform="rotate(-5 150 110)">
        <Rect
          x={56}
          y={42}
          width={188}
          height={138}
          rx={14}
          fill={colors.surface}
          stroke={colors.outline}
        />
        <Circle cx={98} cy={80} r={13} fill={colors.primary} fillOpacity={0.45} />
        <Path
          d="M72 164L112 116L136 140L182 92L228 164Z"
          fill={colors.primaryContainer}
          stroke={colors.primary}
        />
      </G>
      <PinShape colour="pink" glyph="dot" transform="translate(180 82) scale(1.35)" />
    </Illustration>
  );
}
