import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Inclination } from '../../../core/measure/inclination';
import { Card } from '../../../ui/components/Card';
import { InlineButton } from '../../../ui/components/InlineButton';
import { Reading } from '../../../ui/components/Reading';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { formatTilt } from '../formatMeasurement';

interface TiltCardProps {
  readonly reading: Inclination | null;
  readonly onRequestZero: () => void;
}

export function TiltCard({ reading, onRequestZero }: TiltCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  const offsets = useObservable(useRuntime().store.levelOffsets);
  const offset = reading && offsets[reading.side];
  const zeroLabel = offset
    ? t('measure.zeroing.active', {
        angle: formatTilt(Math.hypot(offset.pitchDeg, offset.rollDeg), formatter).text,
      })
    : t('measure.zeroing.action');
  const isLargeText = useIsLargeText();
  const hasShortLabels = useIsNarrowLayout();
  return (
    <Card style={[styles.card, isLargeText && styles.wrappingCard]}>
      {(['pitch', 'roll'] as const).map((axis) => (
        <View key={axis} style={isLargeText ? styles.halfCell : styles.cell}>
          <Reading
            size="small"
            align="center"
            label={t(
              hasShortLabels ? `measure.level.shortLabels.${axis}` : `measure.level.${axis}`,
            )}
            quantity={reading && formatTilt(reading[`${axis}Deg`], formatter)}
          />
        </View>
      ))}
      <InlineButton label={zeroLabel} onPress={onRequestZero} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
  wrappingCard: { paddingBottom: 4, flexWrap: 'wrap', justifyContent: 'center' },
  halfCell: { width: '50%' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
