import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ZERO_PLANE_VECTOR } from '../../../core/math/planeVector';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import { PositionMarker } from '../../map/canvas/PositionMarker';
import { createSquareBounds } from '../drawing/TrailCamera';
import { createGridPath } from '../drawing/trailPaths';
import { useTrackRecorder } from '../useTrackRecorder';

const PICTURE = { width: 640, height: 176 };
const GRID_BOUNDS = createSquareBounds(ZERO_PLANE_VECTOR, PICTURE.width / 2);
const GRID_SPACING = 52;
const PICTURE_FRAME = { x: -PICTURE.width / 2, y: -PICTURE.height / 2, ...PICTURE };

function PositionPicture(): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const { x, y, width, height } = PICTURE_FRAME;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg {...PICTURE} viewBox={`${x} ${y} ${width} ${height}`} style={styles.grid}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={0.9} stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Path
          d={createGridPath(GRID_BOUNDS, GRID_SPACING / 2)}
          stroke={colors.outlineVariant}
          strokeOpacity={0.4}
        />
        <Path d={createGridPath(GRID_BOUNDS, GRID_SPACING)} stroke={colors.outlineVariant} />
        <Rect {...PICTURE_FRAME} fill={`url(#${gradientId})`} />
        <Circle r={34} fill={colors.primary} fillOpacity={0.11} />
      </Svg>
      <PositionMarker />
    </View>
  );
}

export function StartCard(): ReactElement {
  const track = useTrackRecorder();
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <PositionPicture />}
      <View style={styles.content}>
        <AppText role="heading" variant="titleLarge" align="center">
          {t('track.ready.title')}
        </AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t('track.ready.message')}
        </AppText>
        <Button
          icon="record-circle-outline"
          label={t('track.ready.start')}
          onPress={() => track.startTrack()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.sheet },
  picture: {
    height: PICTURE.height,
    marginBottom: -42,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { position: 'absolute' },
  content: { padding: 16, gap: 4 },
  button: { marginTop: 16 },
});
