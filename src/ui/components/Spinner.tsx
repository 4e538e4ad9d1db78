import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import { Icon } from './Icon';

/** iOS has only a small and a large indicator. */
const MINIMUM_LARGE_SIZE = 32;

export function Spinner({ size = 24 }: { readonly size?: number }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  return useReducedMotion() ? (
    <Icon name="progress-clock" size={size} color="primary" />
  ) : (
    <ActivityIndicator
      size={size < MINIMUM_LARGE_SIZE ? 'small' : 'large'}
      color={colors.primary}
      style={{ width: size, height: size }}
      aria-label={t('common.loading')}
    />
  );
}
