import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { Icon } from './Icon';

/** iOS has only a small and a large indicator. */
const MINIMUM_LARGE_SIZE = 32;

interface SpinnerProps {
  readonly size?: number;
  readonly color?: ColorToken;
}

export function Spinner({ size = 24, color = 'primary' }: SpinnerProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  return useReducedMotion() ? (
    <Icon name="progress-clock" size={size} color={color} />
  ) : (
    <ActivityIndicator
      size={size < MINIMUM_LARGE_SIZE ? 'small' : 'large'}
      color={colors[color]}
      style={{ width: size, height: size }}
      aria-label={t('common.loading')}
    />
  );
}

interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  /** In [0, 1]. */
  readonly fraction: number;
  readonly isFullWidth?: boolean;
}

export function ProgressBar({ label, fraction, isFullWidth }: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[
        styles.bar,
        isFullWidth && styles.fullWidth,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 248, height: 6, borderRadius: RADII.full },
  fullWidth: { width: '100%' },
});
