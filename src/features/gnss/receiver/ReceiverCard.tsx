import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Reading } from '../../../ui/components/Reading';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { FixChip, formatFixAccuracy } from '../status/fixDisplay';
import { getRoverName } from '../status/streamTexts';
import { useSelectedRover, useSurveyFixSource } from '../useGnssReceiver';

/** From the antenna outward. */
const SIGNAL_ARCS = [
  { path: 'M35 48 Q55 35 75 48', opacity: 1 },
  { path: 'M22 35 Q55 12 88 35', opacity: 0.65 },
  { path: 'M8 21 Q55 -11 102 21', opacity: 0.3 },
];

interface RoverDrawingProps {
  readonly isPhone: boolean;
  readonly hasFix: boolean;
}

function RoverDrawing({ isPhone, hasFix }: RoverDrawingProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const signalColor = hasFix ? colors.primary : colors.outline;
  const outline = { stroke: colors.onSurface, strokeWidth: 2, fill: colors.background };
  return (
    <Svg width={110} height={150} aria-hidden>
      {SIGNAL_ARCS.map(({ path, opacity }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={signalColor}
          strokeOpacity={opacity}
          strokeWidth={2}
          strokeLinecap="round"
        />
      ))}
      {isPhone ? (
        <>
          <Rect x={33} y={56} width={44} height={80} rx={8} {...outline} />
          <Circle cx={55} cy={96} r={12} fill={signalColor} fillOpacity={0.25} />
          <Circle cx={55} cy={96} r={4} fill={signalColor} />
        </>
      ) : (
        <>
          <Path
            d="M51.5 150 V100 H58.5 V150"
            stroke={colors.outline}
            strokeWidth={1.5}
            fill={colors.surfaceVariant}
          />
          <Rect x={47} y={93} width={16} height={9} rx={2} {...outline} />
          <Path d="M20 77 L29 94 H81 L90 77 Z" strokeLinejoin="round" {...outline} />
          <Path
            d="M19 77 C19 49 91 49 91 77 Z"
            {...outline}
            fill={isNight ? colors.background : colors.onSurface}
          />
          {[46, 55, 64].map((x) => (
            <Circle key={x} cx={x} cy={86} r={2.2} fill={signalColor} />
          ))}
        </>
      )}
    </Svg>
  );
}

/** The selected rover and its current fix. */
export function ReceiverCard(): ReactElement {
  const { t, formatter } = useLocalization();
  const rover = useSelectedRover();
  const isLargeText = useIsLargeText();
  const fix = useLiveValue(useSurveyFixSource());
  const satelliteCount = fix?.usedSatelliteCount ?? null;
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="titleMedium">{getRoverName(rover, t)}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {satelliteCount === null
            ? t('gnss.accuracy')
            : t('gnss.receiver.satellites', { value: formatter.formatNumber(satelliteCount) })}
        </AppText>
        <Reading size="large" quantity={fix && formatFixAccuracy(fix, formatter)} />
        <FixChip fix={fix} />
      </View>
      {!isLargeText && <RoverDrawing isPhone={rover === 'phone'} hasFix={fix !== null} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, flexDirection: 'row', alignItems: 'flex-end' },
  texts: { flex: 1, paddingVertical: 16, alignItems: 'flex-start', gap: 4 },
});
