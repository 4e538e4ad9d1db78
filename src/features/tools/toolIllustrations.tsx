import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { createTickPath, listTickAngles } from '../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../ui/theme/AppTheme';

// Each illustration is SVG content centred on (0, 0), at most 132 wide and 100 high.

const RULER_TICK_COUNT = 26;
const RULER_TICK_INDICES = Array.from({ length: RULER_TICK_COUNT }, (_, index) => index);

function createRulerPath(tickIndices: readonly number[], length: number): string {
  return tickIndices.map((index) => `M${index * 5 - 62.5} 30v${-length}`).join('');
}

export function LinkIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <G fill="none" stroke={colors.outline}>
        <Circle r={42} />
        <Circle r={22} />
      </G>
      <Path d="M0 -11L8 9L0 5L-8 9Z" fill={colors.primary} />
      {['translate(33 -24)', 'translate(-38 16)'].map((transform) => (
        <G key={transform} transform={transform} fill={colors.onSurface}>
          <Rect
            x={-12}
            y={-12}
            width={24}
            height={24}
            rx={8}
            fill={colors.background}
            stroke={colors.onSurface}
            strokeWidth={1.5}
          />
          <Circle cy={-3} r={2.75} />
          <Path d="M-5.5 6a5.5 4.5 0 0 1 11 0Z" />
        </G>
      ))}
    </>
  );
}

export function MeasureIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const majorTickIndices = RULER_TICK_INDICES.filter((index) => index % 5 === 0);
  return (
    <>
      <Path
        d={createRulerPath(RULER_TICK_INDICES, 10)}
        stroke={colors.outline}
        strokeWidth={1.25}
      />
      <Path d={createRulerPath(majorTickIndices, 20)} stroke={colors.onSurface} strokeWidth={1.5} />
      <Path d="M-37.5 -14H37.5" stroke={colors.primary} strokeWidth={2} />
      <Circle cx={-37.5} cy={-14} r={4.5} fill={colors.primary} />
      <Circle cx={37.5} cy={-14} r={4.5} fill={colors.primary} />
    </>
  );
}

export function CameraIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M-56 -22v-14h14M42 -36h14v14M56 28v14h-14M-42 42h-14v-14"
          stroke={colors.onSurface}
        />
        <Path d="M-46 26L-22 2L-8 13L12 -4L46 26" stroke={colors.outline} />
      </G>
      <Path
        d="M12 -7C7 -13 4.5 -17 4.5 -21.5a7.5 7.5 0 0 1 15 0C19.5 -17 17 -13 12 -7Z"
        fill={colors.primary}
      />
      <Circle cx={12} cy={-21.5} r={2.75} fill={colors.surface} />
    </>
  );
}

export function GnssIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <G fill="none" stroke={colors.outline}>
        <Path d={createTickPath(listTickAngles(10, 30), 44, 3)} strokeOpacity={0.6} />
        <Path d={createTickPath(listTickAngles(30), 44, 6)} strokeWidth={1.25} />
        <Circle r={22} />
      </G>
      <Circle cx={10} cy={-28} r={4.5} fill={colors.primary} />
      <Path d="M10 0l5 9h-10ZM-26 4l6 6-6 6-6-6ZM11 22h8v8h-8Z" fill={colors.primary} />
      <Circle cx={-18} cy={-10} r={4.5} fill={colors.onSurface} />
      <Path d="M31 -8l5 9h-10Z" fill={colors.onSurface} />
    </>
  );
}
