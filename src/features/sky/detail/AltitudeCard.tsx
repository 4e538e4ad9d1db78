import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NaturalObject } from '../../../core/astronomy/ephemeris';
import { findCulmination, findRiseAndSet } from '../../../core/astronomy/riseAndSet';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../core/units/time';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AltitudeChart, CHART_CARD_PADDING } from '../AltitudeChart';
import type { SkyViewProps } from '../ObserverGate';
import { describeRiseAndSet, useStackedPhrases } from '../riseAndSetText';
import { useSkyFormatter } from '../useSkyFormatter';
import { PositionReadings } from './PositionReadings';

const CHART_HEIGHT = 96;
const PAST_HOUR_COUNT = 6;

/** The altitude of `object` over 24 hours, with its rise, set and culmination as text. */
export function AltitudeCard({
  object,
  observer,
  nowMs,
}: SkyViewProps & { readonly object: NaturalObject }): ReactElement {
  const { t, formatter } = useLocalization();
  const skyFormatter = useSkyFormatter(observer);
  const startTimeMs = (Math.floor(nowMs / MS_PER_HOUR) - PAST_HOUR_COUNT) * MS_PER_HOUR;
  const interval = { startTimeMs, endTimeMs: startTimeMs + MS_PER_DAY };
  const riseAndSet = findRiseAndSet(object, observer, nowMs);
  const culmination = findCulmination(object, observer, riseAndSet.riseTimeMs ?? startTimeMs);
  const title = useStackedPhrases(describeRiseAndSet(object, riseAndSet, nowMs, t, skyFormatter));
  return (
    <Card style={styles.card}>
      <PositionReadings object={object} observer={observer} />
      <View style={styles.chart}>
        <AltitudeChart
          objects={[object]}
          interval={interval}
          height={CHART_HEIGHT}
          variant="detail"
          observer={observer}
          nowMs={nowMs}
        />
      </View>
      <AppText variant="titleMedium">{title}</AppText>
      {culmination.altitudeDeg > 0 && (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {t('sky.detail.culmination', {
            angle: formatter.formatAngle(culmination.altitudeDeg).text,
            time: skyFormatter.formatNearTime(culmination.timeMs, nowMs),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12, paddingHorizontal: CHART_CARD_PADDING, paddingVertical: 12 },
  chart: { marginVertical: 10 },
});
