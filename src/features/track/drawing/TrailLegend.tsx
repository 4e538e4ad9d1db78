import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { isSamePosition } from '../../../core/track/elevators';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { LINE_STYLE_NAMES, LINE_STYLES } from './lineStyles';
import type { TrailScene } from './TrailScene';

const SAMPLE_SCALE = 0.62;
/** Coarse, to limit the vertex count. Simplification keeps every change of line style. */
const STYLE_SCAN_TOLERANCE_M = 1000;

/** Explains the line styles that the trail has. */
export function TrailLegend({ simplifier }: Pick<TrailScene, 'simplifier'>): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  const drawnStyles = simplifier
    .getPolylines(STYLE_SCAN_TOLERANCE_M)
    .filter(
      ({ style, points }) =>
        style !== 'gap' || !isSamePosition(points[0], points[points.length - 1]),
    )
    .map(({ style }) => style);
  return (
    <View aria-hidden style={styles.legend}>
      {LINE_STYLE_NAMES.filter((name) => drawnStyles.includes(name)).map((name) => {
        const { color, widthDp, dashDp } = LINE_STYLES[name];
        return (
          <View key={name} style={styles.entry}>
            <Svg width={20} height={4}>
              <Line
                x1={2}
                y1={2}
                x2={18}
                y2={2}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeWidth={widthDp * SAMPLE_SCALE}
                strokeDasharray={dashDp?.map((lengthDp) => lengthDp * SAMPLE_SCALE)}
              />
            </Svg>
            <AppText
              variant="labelMedium"
              weight={400}
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.3}
            >
              {t(`track.legend.${name}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 16,
    minHeight: 32,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
