import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/AppTheme';

/** In the night theme, keeps only the red channel of the earlier siblings that it covers. */
export function NightFilter(): ReactElement | null {
  const { colors, isNight } = useAppTheme();
  return isNight ? <View style={[styles.filter, { backgroundColor: colors.outline }]} /> : null;
}

const styles = StyleSheet.create({
  filter: { position: 'absolute', inset: 0, mixBlendMode: 'multiply', pointerEvents: 'none' },
});
