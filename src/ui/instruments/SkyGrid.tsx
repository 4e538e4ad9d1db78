import { memo, type ReactElement } from 'react';
import { Circle, Path, Text as SvgText } from 'react-native-svg';

import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import { getFontFamily, TYPE_SCALE } from '../theme/typography';
import { CARDINALS, computePolarPoint, createTickPath, listTickAngles } from './polarGeometry';

const BEZEL_WIDTH = 10;
/** From the horizon to the edge of the drawing: the bezel and the cardinal letters. */
export const GRID_MARGIN = 30;
/** Moves the baseline so that a digit or capital is centred on its point. */
export const BASELINE_OFFSET = 4;

/** The horizon and the circles of 30° and 60° of elevation, as elements of an `Svg`. */
export const SkyGrid = memo(function SkyGrid({
  horizonRadius,
}: {
  readonly horizonRadius: number;
}): ReactElement {
  const { t } = useLocalization();
  const { colors, script } = useAppTheme();
  const bezelRadius = horizonRadius + BEZEL_WIDTH;
  return (
    <>
      <Circle r={bezelRadius} fill={colors.surface} stroke={colors.outlineVariant} />
      {[3, 2, 1].map((thirdCount) => (
        <Circle
          key={thirdCount}
          r={(horizonRadius * thirdCount) / 3}
          fill={colors.background}
          stroke={colors.outlineVariant}
        />
      ))}
      <Path
        d={createTickPath(listTickAngles(90), horizonRadius, horizonRadius)}
        stroke={colors.outlineVariant}
      />
      <Path
        d={createTickPath(listTickAngles(5, 30), bezelRadius - 2, 3)}
        stroke={colors.outline}
        strokeOpacity={0.6}
      />
      <Path
        d={createTickPath(listTickAngles(30), bezelRadius - 2, 6)}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      {CARDINALS.map((cardinal, index) => {
        const { x, y } = computePolarPoint(index * 90, bezelRadius + 11);
        return (
          <SvgText
            key={cardinal}
            x={x}
            y={y + BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={getFontFamily(script, 600)}
            fontSize={TYPE_SCALE.labelMedium.fontSize}
            fill={cardinal === 'north' ? colors.primary : colors.onSurfaceVariant}
          >
            {t(`units.cardinals.${cardinal}`)}
          </SvgText>
        );
      })}
    </>
  );
});
