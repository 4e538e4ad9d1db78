import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TiltAngles } from '../../../core/measure/inclination';
import { Card } from '../../../ui/components/Card';
import { InlineButton } from '../../../ui/components/InlineButton';
import { Reading } from '../../../ui/components/Reading';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { formatTilt } from '../formatMeasurement';

interface TiltCardProps {
  readonly reading: TiltAngles | null;
  readonly onRequestZero: () => void;
}

export function TiltCard({ reading, onRequestZero }: TiltCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  return (
    <Card style={styles.card}>
      {(['pitch', 'roll'] as const).map((axis) => (
        <View key={axis} style={styles.cell}>
          <Reading
            size="small"
            align="center"
            label={t(`measure.level.${axis}`)}
            quantity={reading && formatTilt(reading[`${axis}Deg`], formatter)}
          />
        </View>
      ))}
      <InlineButton label={t('measure.zeroing.action')} onPress={onRequestZero} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 14,
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  cell: { flexGrow: 1 },
});
