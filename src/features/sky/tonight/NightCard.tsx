import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Night } from '../../../core/astronomy/night';
import { selectChartBodies } from '../../../core/astronomy/selectTonightObjects';
import { computeIntervalFraction } from '../../../core/astronomy/timeSearch';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { useIsLargeText, useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AltitudeChart, CHART_CARD_PADDING, useChartWidth } from '../AltitudeChart';
import type { SkyViewProps } from '../ObserverGate';
import { useSkyFormatter } from '../useSkyFormatter';

const CHART_HEIGHT = 74;
/** Half the width of "Now" and a gap. */
const NOW_LABEL_CLEARANCE = 19;

export function NightCard({
  night,
  observer,
  nowMs,
}: SkyViewProps & { readonly night: Night }): ReactElement {
  const { t } = useLocalization();
  const { formatTime } = useSkyFormatter(observer);
  const isLargeText = useIsLargeText();
  const chartWidth = useChartWidth();
  const [sunsetSize, handleSunsetLayout] = useViewSize();
  const [sunriseSize, handleSunriseLayout] = useViewSize();
  const { kind, sunsetTimeMs, sunriseTimeMs } = night;
  const captions =
    kind === 'regular'
      ? [
          sunsetTimeMs === null
            ? t('sky.night.noSunset')
            : t('sky.night.sunset', { time: formatTime(sunsetTimeMs) }),
          sunriseTimeMs === null
            ? t('sky.night.noSunrise')
            : t('sky.night.sunrise', { time: formatTime(sunriseTimeMs) }),
        ]
      : [
          t(`sky.night.${kind}`),
          t(kind === 'polarDay' ? 'sky.night.noSunset' : 'sky.night.noSunrise'),
        ];
  const nowOffset = (computeIntervalFraction(night, nowMs) - 0.5) * chartWidth;
  const captionWidth = (nowOffset < 0 ? sunsetSize : sunriseSize)?.width ?? Infinity;
  const hasNowLabel =
    !isLargeText && Math.abs(nowOffset) + NOW_LABEL_CLEARANCE < chartWidth / 2 - captionWidth;

  return (
    <Card accessible role="group" aria-label={captions.join(', ')} style={styles.card}>
      <AltitudeChart
        objects={selectChartBodies(observer, night)}
        interval={night}
        height={CHART_HEIGHT}
        observer={observer}
        nowMs={nowMs}
      />
      <View style={styles.captions}>
        {captions.map((caption, index) => (
          <AppText
            key={caption}
            onLayout={index === 0 ? handleSunsetLayout : handleSunriseLayout}
            variant="labelMedium"
            weight={400}
            color="onSurfaceVariant"
            style={styles.caption}
          >
            {caption}
          </AppText>
        ))}
        {hasNowLabel && (
          <AppText
            variant="labelMedium"
            weight={600}
            color="primary"
            align="center"
            style={[StyleSheet.absoluteFill, { transform: [{ translateX: nowOffset }] }]}
          >
            {t('sky.night.now')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12, padding: CHART_CARD_PADDING, paddingBottom: 10, gap: 6 },
  captions: {
    direction: 'ltr',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  caption: { flexShrink: 1 },
});
