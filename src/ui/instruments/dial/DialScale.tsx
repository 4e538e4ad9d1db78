import { memo, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppTheme } from '../../theme/AppTheme';
import { CARDINALS, listTickAngles } from '../polarGeometry';
import type { RotatingPartProps } from './dialGeometry';
import { DialLayer, UprightMarker } from './DialLayer';
import { DialTicks } from './DialTicks';

const LABEL_ANGLES_DEG = listTickAngles(30);
const CARDINAL_FONT_SIZES = { latin: 20, arabic: 16 };
const NUMERAL_FONT_SIZE = 12;

/** Below this radius the ring is narrow, so labels shrink and move inward to clear the ticks. */
const COMPACT_RADIUS = 156;
const REGULAR_LABELS = { radiusRatio: 0.805, fontScale: 1 };
const COMPACT_LABELS = { radiusRatio: 0.785, fontScale: 11 / 12 };

export function selectLabelMetrics(radius: number): { radiusRatio: number; fontScale: number } {
  return radius < COMPACT_RADIUS ? COMPACT_LABELS : REGULAR_LABELS;
}

interface ScaleLabelProps {
  readonly angleDeg: number;
  readonly fontScale: number;
}

function ScaleLabel({ angleDeg, fontScale }: ScaleLabelProps): ReactElement {
  const { t } = useLocalization();
  const { script } = useAppTheme();
  return angleDeg % 90 === 0 ? (
    <AppText
      weight={600}
      color={angleDeg === 0 ? 'primary' : 'onSurface'}
      allowFontScaling={false}
      style={{ fontSize: CARDINAL_FONT_SIZES[script] * fontScale }}
    >
      {t(`units.cardinals.${CARDINALS[angleDeg / 90]}`)}
    </AppText>
  ) : (
    <AppText
      script="latin"
      color="onSurfaceVariant"
      allowFontScaling={false}
      style={{ fontSize: NUMERAL_FONT_SIZE * fontScale }}
    >
      {angleDeg}
    </AppText>
  );
}

interface DialScaleProps extends RotatingPartProps {
  /** The true bearing of the scale's 0°: the declination for a magnetic scale. */
  readonly northBearingDeg?: number;
}

/** The ticks, numerals and cardinal letters. */
export const DialScale = memo(function DialScale({
  radius,
  trueHeadingDeg,
  northBearingDeg = 0,
}: DialScaleProps): ReactElement {
  const { radiusRatio, fontScale } = selectLabelMetrics(radius);
  return (
    <>
      <DialLayer trueBearingDeg={northBearingDeg} trueHeadingDeg={trueHeadingDeg}>
        <DialTicks radius={radius} />
      </DialLayer>
      {LABEL_ANGLES_DEG.map((angleDeg) => (
        <UprightMarker
          key={angleDeg}
          trueBearingDeg={northBearingDeg + angleDeg}
          trueHeadingDeg={trueHeadingDeg}
          orbitRadius={radiusRatio * radius}
        >
          <ScaleLabel angleDeg={angleDeg} fontScale={fontScale} />
        </UprightMarker>
      ))}
    </>
  );
});
