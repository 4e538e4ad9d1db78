import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { type AppTheme, useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { RADII } from '../theme/metrics';

/** A container's fill. Night fills are nearly black, so they also get a border. */
export function getSurfaceStyle({ colors, isNight }: AppTheme, fill: ColorToken): ViewStyle {
  return {
    backgroundColor: colors[fill],
    borderColor: colors.outlineVariant,
    borderWidth: isNight ? 1 : 0,
  };
}

interface CardProps extends ViewProps {
  readonly fill?: ColorToken;
}

export function Card({ fill = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const theme = useAppTheme();
  return <View {...viewProps} style={[styles.card, getSurfaceStyle(theme, fill), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
});
