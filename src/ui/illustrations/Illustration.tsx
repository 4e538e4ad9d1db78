import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useIsCompactLayout } from '../hooks/layoutHooks';
import { useAppTheme } from '../theme/AppTheme';

const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 200;
/** Keeps the actions in view on a short screen and at a large text size. */
const COMPACT_SCALE = 0.6;

/** A decorative 300 × 200 SVG canvas. Shapes default to no fill and to round strokes 2 wide. */
export function Illustration({ children }: PropsWithChildren): ReactElement {
  const scale = useIsCompactLayout() ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={CANVAS_WIDTH * scale}
        height={CANVAS_HEIGHT * scale}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** The guidance arrow, 32 high. The SVG `transform` positions its centre. */
export function ArrowShape({ transform }: { readonly transform: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform={transform}>
      <Path d="M0-19L13 13L0 7L-13 13Z" fill={colors.primary} stroke={colors.primary} />
      <Path d="M0-19L13 13L0 7Z" fill={colors.background} fillOpacity={0.25} />
    </G>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
