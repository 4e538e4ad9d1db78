import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import type { TrailCameraControl } from './useTrailCamera';

const INDICATOR_SIZE = 48;
const POINTER_PATH = 'M0 -20L4.5 -12H-4.5Z';

export function NorthIndicator({
  upBearingDeg,
}: Pick<TrailCameraControl, 'upBearingDeg'>): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-upBearingDeg.get()}deg` }],
  }));
  return (
    <Card aria-hidden style={styles.disc}>
      <Animated.View style={[styles.pointer, rotationStyle]}>
        <Svg
          width={INDICATOR_SIZE}
          height={INDICATOR_SIZE}
          viewBox={createCenteredViewBox(INDICATOR_SIZE)}
        >
          <Path d={POINTER_PATH} fill={colors.primary} />
        </Svg>
      </Animated.View>
      <AppText variant="labelLarge" weight={600} allowFontScaling={false}>
        {t('units.cardinals.north')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: RADII.full,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pointer: { position: 'absolute' },
});
