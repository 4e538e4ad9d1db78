import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { MM_PER_INCH } from '../../../core/units/length';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { getFontFamily } from '../../../ui/theme/typography';
import { ZERO_OFFSET_DP } from './Caliper';

const MAJOR_TICK_LENGTH_DP = 40;
const LABEL_INSET_DP = 57;
const LABEL_FONT_SIZE = 16;

interface ScaleDefinition {
  readonly unitName: 'centimetre' | 'inch';
  readonly mmPerUnit: number;
  readonly edge: 'left' | 'right';
  /** The length of each minor tick between two whole units. */
  readonly minorTickLengthsDp: readonly number[];
}

const SCALES: readonly ScaleDefinition[] = [
  {
    unitName: 'centimetre',
    mmPerUnit: 10,
    edge: 'left',
    minorTickLengthsDp: [16, 16, 16, 16, 26, 16, 16, 16, 16],
  },
  {
    unitName: 'inch',
    mmPerUnit: MM_PER_INCH,
    edge: 'right',
    minorTickLengthsDp: [12, 17, 12, 23, 12, 17, 12, 30, 12, 17, 12, 23, 12, 17, 12],
  },
];

interface RulerScalesProps {
  readonly dpPerMm: number;
  readonly viewSize: ScreenSize;
}

function Scale({
  mmPerUnit,
  edge,
  minorTickLengthsDp,
  dpPerMm,
  viewSize: { width, height },
}: ScaleDefinition & RulerScalesProps): ReactElement {
  const { colors } = useAppTheme();
  const dpPerUnit = dpPerMm * mmPerUnit;
  const tickSpacingDp = dpPerUnit / (minorTickLengthsDp.length + 1);
  const unitCount = Math.ceil((height - ZERO_OFFSET_DP) / dpPerUnit);
  const unitYs = Array.from(
    { length: unitCount },
    (_, index) => ZERO_OFFSET_DP + index * dpPerUnit,
  );
  const labelYs = unitYs.slice(1).filter((y) => y + LABEL_FONT_SIZE / 2 < height);

  const computeX = (insetDp: number): number => (edge === 'left' ? insetDp : width - insetDp);
  const createTick = (y: number, lengthDp: number): string =>
    `M${computeX(0)} ${y.toFixed(2)}H${computeX(lengthDp)}`;
  const majorTicks = unitYs.map((y) => createTick(y, MAJOR_TICK_LENGTH_DP));
  const minorTicks = unitYs.flatMap((y) =>
    minorTickLengthsDp.map((length, index) => createTick(y + (index + 1) * tickSpacingDp, length)),
  );

  return (
    <G textAnchor="middle">
      <Path d={minorTicks.join('')} stroke={colors.onSurfaceVariant} strokeOpacity={0.8} />
      <Path d={majorTicks.join('')} stroke={colors.onSurface} strokeWidth={1.5} />
      {labelYs.map((y, index) => (
        <Text
          key={index}
          x={computeX(LABEL_INSET_DP)}
          y={y + 0.35 * LABEL_FONT_SIZE}
          fill={colors.onSurface}
          fontFamily={getFontFamily('latin', 500)}
          fontSize={LABEL_FONT_SIZE}
        >
          {index + 1}
        </Text>
      ))}
    </G>
  );
}

/** Centimetres on the physical left edge and inches on the right, in every layout direction. */
export const RulerScales = memo(function RulerScales(props: RulerScalesProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...props.viewSize}>
        {SCALES.map((scale) => (
          <Scale key={scale.unitName} {...scale} {...props} />
        ))}
      </Svg>
      {/* Not SVG text, which Android draws letter by letter, so that Arabic is unjoined and reversed. */}
      <View style={styles.unitRow}>
        {SCALES.map(({ unitName }) => (
          <AppText
            key={unitName}
            variant="bodyMedium"
            color="onSurfaceVariant"
            align="center"
            allowFontScaling={false}
            style={styles.unit}
          >
            {t(`units.symbols.${unitName}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  unitRow: {
    position: 'absolute',
    top: ZERO_OFFSET_DP + 9,
    width: '100%',
    direction: 'ltr',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  unit: { width: 2 * LABEL_INSET_DP },
});
