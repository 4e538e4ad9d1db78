import { Canvas, Picture } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { SkyFrameInputs } from '../../core/projection/sky/SkyFrame';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { useSceneColor } from './glyphs/glyphColors';
import { useSkyRenderer } from './map/useRenderedSky';

export const SKYLINE_HEIGHT = 36;
const LABEL_MARGIN = 8;
const FAR_HILL_COLOR = '#12293A';
const FAR_HILL_PATH = 'M0 11Q30 8 62 18T130 24T200 23T275 19T360 10V37H0Z';
const NEAR_HILL_PATH = 'M0 21Q45 19 90 27T190 30T280 26T360 21V37H0Z';
/** The x and y of each conifer's tip. */
const TREE_TIPS = [
  [14, 5],
  [23, 1],
  [32, 8],
  [112, 16],
  [120, 13],
  [128, 18],
  [306, 8],
  [316, 2],
  [325, 7],
  [335, 0],
  [345, 6],
];
const TREE_PATH = TREE_TIPS.map(
  ([x, y]) => `M${x} ${y}l3 7h-1.5l3.5 7h-2l4 9h-14l4 -9h-2l3.5 -7h-1.5Z`,
).join('');

export type SkyStillView = Omit<SkyFrameInputs, 'satellites' | 'selection' | 'northBearingDeg'>;

/** One frame of the sky map, which covers its parent. `view` must be memoized. */
export function SkyStill({ view }: { readonly view: SkyStillView }): ReactElement {
  const renderer = useSkyRenderer();
  const sky = useMemo(() => {
    const { width, height } = view.size;
    return renderer?.renderFrame(
      { ...view, satellites: [], selection: null, northBearingDeg: 0 },
      {
        left: LABEL_MARGIN,
        top: LABEL_MARGIN,
        right: width - LABEL_MARGIN,
        bottom: height - SKYLINE_HEIGHT / 2,
      },
    );
  }, [renderer, view]);
  return (
    <View aria-hidden style={styles.still}>
      <Canvas style={StyleSheet.absoluteFill}>{sky && <Picture picture={sky.picture} />}</Canvas>
    </View>
  );
}

/** Decorative hills in the colour of a card, along the bottom of the parent. */
export function Skyline(): ReactElement {
  const { colors } = useAppTheme();
  const mapColor = useSceneColor();
  return (
    <View aria-hidden style={styles.skyline}>
      <Svg
        width="100%"
        height={SKYLINE_HEIGHT}
        viewBox={`0 0 360 ${SKYLINE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={FAR_HILL_PATH} fill={mapColor(FAR_HILL_COLOR)} />
        <Path d={NEAR_HILL_PATH} fill={colors.surface} />
        <Path d={TREE_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  skyline: { position: 'absolute', bottom: -1, width: '100%', pointerEvents: 'none' },
});
