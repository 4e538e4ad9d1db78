import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalization } from '../hooks/useLocalization';
import { Icon } from './Icon';

export function Spinner({ size = 24 }: { readonly size?: number }): ReactElement {
  const { t } = useLocalization();
  return useReducedMotion() ? (
    <Icon name="progress-clock" size={size} color="primary" />
  ) : (
    <ActivityIndicator size={size} aria-label={t('common.loading')} />
  );
}
