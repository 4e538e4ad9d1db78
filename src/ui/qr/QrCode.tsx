import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createQrMatrix, type QrMatrix } from '../../core/qr/encodeQrCode';
import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import { PALETTES } from '../theme/colors';
import { RADII } from '../theme/metrics';

interface QrCodeProps {
  readonly text: string;
  /** The side in dp, quiet zone included. */
  readonly size?: number;
}

function createModulePath(matrix: QrMatrix): string {
  return matrix
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on light in every theme, because many scanners cannot read an inverted code. */
export function QrCode({ text, size = 248 }: QrCodeProps): ReactElement {
  const { t } = useLocalization();
  const { colors, isNight } = useAppTheme();
  const matrix = useMemo(() => createQrMatrix(text), [text]);
  const path = useMemo(() => createModulePath(matrix), [matrix]);
  const backgroundColor = isNight ? colors.primary : PALETTES.light.background;
  return (
    <View
      accessible
      role="img"
      aria-label={t('camera.qr.code')}
      style={[styles.code, { width: size, height: size, backgroundColor }]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${matrix.length} ${matrix.length}`}>
        <Path d={path} fill={PALETTES.dark.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADII.field },
});
