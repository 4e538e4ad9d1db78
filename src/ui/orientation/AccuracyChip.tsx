import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { classifyHeadingAccuracy, type HeadingAccuracy } from '../../core/orientation/heading';
import type { CompassObservable } from '../../runtime/orientation/observeCompassState';
import { Chip } from '../components/Chip';
import { useLiveReading } from '../hooks/useLiveValue';
import { useLocalization } from '../hooks/useLocalization';
import { useAppNavigation } from '../navigation/routes';
import { useAppTheme } from '../theme/AppTheme';

const BAR_HEIGHTS = [4, 8.5, 13];
const FILLED_BAR_COUNTS: Record<HeadingAccuracy, number> = { good: 3, fair: 2, poor: 1 };

function AccuracyBars({ accuracy }: { readonly accuracy: HeadingAccuracy }): ReactElement {
  const { colors } = useAppTheme();
  const color = accuracy === 'poor' ? colors.warning : colors.primary;
  return (
    <Svg width={16} height={14}>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={0.5 + 6 * index}
          y={13.5 - height}
          width={3}
          height={height}
          rx={0.5}
          stroke={color}
          fill={index < FILLED_BAR_COUNTS[accuracy] ? color : 'none'}
        />
      ))}
    </Svg>
  );
}

/** The compass's accuracy, or a note that the dial shows the direction of travel. */
export function AccuracyChip({
  compass,
}: {
  readonly compass: CompassObservable;
}): ReactElement | null {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const reading = useLiveReading(
    compass,
    (state) => state && { source: state.source, errorDeg: Math.round(state.errorDeg) },
  );
  if (reading === null) {
    return null;
  }
  if (reading.source === 'course') {
    return <Chip tone="primary" icon="satellite-variant" label={t('compass.accuracy.course')} />;
  }
  const accuracy = classifyHeadingAccuracy(reading.errorDeg);
  const error = formatter.isolateText(`±${formatter.formatAngle(reading.errorDeg).text}`);
  const label = t(`compass.accuracy.${accuracy}`, { error });
  return (
    <Chip
      label={label}
      accessibilityLabel={t('compass.accuracy.spoken', { accuracy: label })}
      leading={<AccuracyBars accuracy={accuracy} />}
      tone={accuracy === 'poor' ? 'warning' : undefined}
      onPress={() => navigation.navigate('Calibration')}
    />
  );
}
