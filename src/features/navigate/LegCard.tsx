import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateWalkingTimeMs } from '../../core/guidance/walkingTime';
import type { Leg } from '../../runtime/destinations/Leg';
import { Card } from '../../ui/components/Card';
import { Reading } from '../../ui/components/Reading';
import { useBearingFormat } from '../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../ui/hooks/useLocalization';

/** A banner or the note replaces the card at the same height, so that the ring does not move. */
export const LEG_CARD_HEIGHT = 76;

interface LegCardProps {
  readonly leg: Leg;
}

/** Omits a height or a walking time that is unknown. */
export function LegCard({ leg }: LegCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  const formatBearing = useBearingFormat();
  const { distanceM, heightDifferenceM, trueBearingDeg } = leg;
  const walkingTimeMs = estimateWalkingTimeMs(distanceM, heightDifferenceM);
  const readings = [
    { label: t('navigate.direction'), quantity: formatBearing(trueBearingDeg) },
    {
      label: t('navigate.height'),
      quantity:
        heightDifferenceM === null
          ? null
          : formatter.formatLength(heightDifferenceM, { positivePrefix: '+' }),
    },
    {
      label: t('navigate.walkingTime'),
      quantity: walkingTimeMs === null ? null : formatter.formatDuration(walkingTimeMs),
    },
  ].filter(({ quantity }) => quantity !== null);
  return (
    <Card style={styles.card}>
      {readings.map((reading) => (
        <View key={reading.label} style={styles.cell}>
          <Reading {...reading} size="small" align="center" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: LEG_CARD_HEIGHT,
    paddingVertical: 12,
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 8,
  },
  cell: { flexGrow: 1, minWidth: '28%', paddingHorizontal: 4 },
});
