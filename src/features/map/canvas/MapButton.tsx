import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '../../../ui/components/IconButton';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';

/** Its outline separates it from map colours that resemble its fill. */
export function ControlSurface({
  style,
  children,
}: PropsWithChildren<{ readonly style?: StyleProp<ViewStyle> }>): ReactElement {
  const { colors, isNight } = useAppTheme();
  const borderColor = isNight ? colors.outline : colors.outlineVariant;
  return (
    <View style={[styles.surface, { backgroundColor: colors.surface, borderColor }, style]}>
      {children}
    </View>
  );
}

export function MapButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <ControlSurface>
      <IconButton {...props} />
    </ControlSurface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.full, borderWidth: 1 },
});
