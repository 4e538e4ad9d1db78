import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../ui/components/AppText';
import { Reading } from '../../../ui/components/Reading';
import { DiscCheckMark, GuidanceDisc } from '../../../ui/guidance/GuidanceDisc';
import { useRingSize } from '../../../ui/guidance/useRingSize';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import {
  createCenteredViewBox,
  createTickPath,
  listTickAngles,
} from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { describeProgress } from './describeProgress';
import { FigureEight } from './FigureEight';

/** The top bar, the heading, the readout and the footer, with their spacing. */
const HEIGHT_WITHOUT_RING = 428;
const RING_RADIUS = 165;
const VIEW_BOX = createCenteredViewBox(2 * RING_RADIUS + 2);
const CONTENT_SIZE_RATIO = 0.82;
const TICK_ANGLES_DEG = listTickAngles(3.75);
const TRACK_PATH = createTickPath(TICK_ANGLES_DEG, RING_RADIUS, 7);

interface CalibrationProgressProps {
  /** In [0, 1]; 1 is a successful calibration. */
  readonly progress: number;
}

export function CalibrationProgress({ progress }: CalibrationProgressProps): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const size = useRingSize(HEIGHT_WITHOUT_RING);
  const contentSize = size * CONTENT_SIZE_RATIO;
  const { percentage, hint } = describeProgress(progress, localization);
  const filledAnglesDeg = TICK_ANGLES_DEG.filter((angleDeg) => angleDeg < progress * 360);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={localization.t('onboarding.calibration.progress')}
        aria-valuetext={percentage.spokenText}
        style={[styles.ring, { width: size, height: size }]}
      >
        <Svg viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
          <Path d={TRACK_PATH} stroke={colors.outline} />
          <Path
            d={createTickPath(filledAnglesDeg, RING_RADIUS, 14)}
            stroke={colors.primary}
            strokeWidth={2}
          />
        </Svg>
        {progress < 1 ? (
          <FigureEight size={contentSize} />
        ) : (
          <GuidanceDisc isFilled size={contentSize}>
            <DiscCheckMark size={contentSize} />
          </GuidanceDisc>
        )}
      </View>
      <View>
        <Reading quantity={percentage} size="large" align="center" />
        <AppText variant="titleMedium" color="primary" align="center">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 16, gap: 12 },
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
