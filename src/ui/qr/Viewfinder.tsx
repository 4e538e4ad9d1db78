import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../theme/AppTheme';
import { PALETTES } from '../theme/colors';

const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

/** Four corner marks that shrink to the available space. */
export function Viewfinder(): ReactElement {
  const palette = useAppTheme().isNight ? PALETTES.night : PALETTES.dark;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.frame}>
        <Svg
          viewBox="0 0 100 100"
          fill="none"
          strokeLinecap="round"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={CORNERS_PATH}
            stroke={palette.background}
            strokeOpacity={0.4}
            strokeWidth={2.6}
          />
          <Path d={CORNERS_PATH} stroke={palette.primary} strokeWidth={1.6} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1, width: 272, maxHeight: 272 },
});
