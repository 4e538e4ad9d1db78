import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../ui/components/AppText';
import { getSurfaceStyle } from '../../ui/components/Card';
import { Touchable } from '../../ui/components/Touchable';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { RADII } from '../../ui/theme/metrics';

interface ToolTileProps extends PropsWithChildren {
  readonly tool: 'link' | 'measure' | 'camera' | 'gnss';
  /** Replaces the description while the tool runs in the background. */
  readonly status?: string;
  readonly onPress: () => void;
}

/** `children` is the tool's illustration. */
export function ToolTile({ tool, status, onPress, children }: ToolTileProps): ReactElement {
  const { t } = useLocalization();
  const theme = useAppTheme();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, getSurfaceStyle(theme, 'surface'), { flexBasis }]}
    >
      <View aria-hidden style={styles.illustration}>
        <Svg width="100%" height={92} viewBox="-66 -50 132 100">
          {children}
        </Svg>
      </View>
      <AppText variant="titleMedium">{t(`tools.${tool}.title`)}</AppText>
      <AppText variant="bodyMedium" color={status ? 'primary' : 'onSurfaceVariant'}>
        {status ?? t(`tools.${tool}.description`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADII.card, padding: 16, gap: 2 },
  illustration: { paddingBottom: 8 },
});
