import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { type AppTheme, useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { RADII } from '../theme/metrics';

/** Translucent, so that it takes the hue of the fill below it. */
const LIGHT_BORDER_COLOR = '#0A0F0E38';

/** A container's fill. Light and night fills are close to the background, so they get a border. */
export function getSurfaceStyle({ colors, name }: AppTheme, fill: ColorToken): ViewStyle {
  return {
    backgroundColor: colors[fill],
    borderColor: name === 'light' ? LIGHT_BORDER_COLOR : colors.outlineVariant,
    borderWidth: name === 'dark' ? 0 : 1,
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
