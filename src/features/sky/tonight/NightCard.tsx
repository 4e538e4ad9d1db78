import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NaturalObject } from '../../../core/astronomy/ephemeris';
import type { Night } from '../../../core/astronomy/night';
import { getBody } from '../../../core/astronomy/SkyObject';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AltitudeChart, CHART_CARD_PADDING } from '../AltitudeChart';
import type { SkyViewProps } from '../ObserverGate';
import { useSkyFormatter } from '../useSkyFormatter';
import { describeNightEnds } from './describeNight';

const CHART_HEIGHT = 88;

interface NightCardProps extends SkyViewProps {
  readonly night: Night;
  /** Empty for a night without darkness, whose chart has the Sun and the Moon. */
  readonly objects: readonly NaturalObject[];
}

export function NightCard({ night, objects, observer, nowMs }: NightCardProps): ReactElement {
  const { t } = useLocalization();
  const captions = describeNightEnds(night, t, useSkyFormatter(observer));
  return (
    <Card accessible role="group" aria-label={captions.join(', ')} style={styles.card}>
      <View style={styles.captions}>
        {captions.map((caption) => (
          <AppText
            key={caption}
            variant="labelMedium"
            color="onSurfaceVariant"
            style={styles.caption}
          >
            {caption}
          </AppText>
        ))}
      </View>
      <AltitudeChart
        objects={objects.length > 0 ? objects : [getBody('sun'), getBody('moon')]}
        interval={night}
        height={CHART_HEIGHT}
        variant="overview"
        observer={observer}
        nowMs={nowMs}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12, paddingHorizontal: CHART_CARD_PADDING, paddingVertical: 10, gap: 6 },
  captions: {
    direction: 'ltr',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  caption: { flexShrink: 1 },
});
