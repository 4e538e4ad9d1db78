import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PositionState } from '../../../runtime/position/PositionState';
import { Card } from '../../../ui/components/Card';
import { Reading } from '../../../ui/components/Reading';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { getSystemPosition } from '../model/getSystemPosition';
import type { RoverFix } from '../model/GnssState';
import { formatFixAccuracy } from './fixDisplay';
import { FixProgress } from './FixProgress';
import { PreciseCoordinates } from './PreciseCoordinates';

interface AccuracyCardProps {
  readonly roverFix: RoverFix | null;
  readonly positionState: PositionState;
}

/** Shows the rover's fix or, without one, the chipset's position. */
export function AccuracyCard({ roverFix, positionState }: AccuracyCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  const isLargeText = useIsLargeText();
  const fix = roverFix ?? getSystemPosition(positionState);
  return (
    <Card style={styles.card}>
      <View style={!isLargeText && styles.readings}>
        <Reading
          size="large"
          label={t(fix && !roverFix ? 'gnss.standardPosition' : 'gnss.accuracy')}
          quantity={fix && formatFixAccuracy(fix, formatter)}
        />
        {fix && (
          <View style={styles.coordinates}>
            <PreciseCoordinates position={fix} />
          </View>
        )}
      </View>
      <FixProgress currentStep={roverFix?.fixType ?? 'none'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 14, gap: 6 },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  coordinates: { paddingBottom: 4 },
});
