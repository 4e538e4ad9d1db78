import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import { MS_PER_SECOND } from '../../../core/units/time';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Formatter } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Reading } from '../../../ui/components/Reading';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useIsCompactLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { formatSkyObjectName } from '../model/skyNames';
import { useSkyFormatter } from '../useSkyFormatter';
import { PassPlot } from './PassPlot';

const PLOT_SIZES = { regular: 316, compact: 256 };

interface NextPassProps {
  readonly pass: SatellitePass;
  readonly observer: Observer;
}

/** The two largest units, or only the seconds in the last minute. */
function formatCountdown(durationMs: number, { formatQuantity }: Formatter): Quantity[] {
  const secondCount = Math.max(0, Math.ceil(durationMs / MS_PER_SECOND));
  const minuteCount = Math.floor(secondCount / 60);
  if (minuteCount === 0) {
    return [formatQuantity(secondCount, 'second')];
  }
  return minuteCount < 60
    ? [formatQuantity(minuteCount, 'minute'), formatQuantity(secondCount % 60, 'second')]
    : [
        formatQuantity(Math.floor(minuteCount / 60), 'hour'),
        formatQuantity(minuteCount % 60, 'minute'),
      ];
}

/** The countdown to the start of `pass` and then to its end, above its plot and directions. */
export function NextPass({ pass, observer }: NextPassProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { formatAzimuth } = useSkyFormatter(observer);
  const isCompact = useIsCompactLayout();
  const nowMs = useUnixTimeMs(MS_PER_SECOND);
  const nextStage = nowMs < pass.start.timeMs ? 'start' : 'end';
  // The screen replaces a pass only at the next whole minute.
  const isOver = nowMs >= pass.end.timeMs;
  const readings = [
    { stage: 'start', quantity: formatAzimuth(pass.start.azimuthDeg) },
    { stage: 'peak', quantity: formatter.formatAngle(pass.peak.altitudeDeg) },
    { stage: 'end', quantity: formatAzimuth(pass.end.azimuthDeg) },
  ] as const;
  return (
    <View style={styles.container}>
      <AppText variant="titleMedium" align="center">
        {t(`skySatellites.passes.countdown.${isOver ? 'over' : nextStage}`, {
          name: formatSkyObjectName(pass.satellite, localization),
        })}
      </AppText>
      <View testID="pass-countdown" style={styles.countdown}>
        {formatCountdown(pass[nextStage].timeMs - nowMs, formatter).map((quantity, index) => (
          <Reading key={index} size={isCompact ? 'large' : 'hero'} quantity={quantity} />
        ))}
      </View>
      <PassPlot
        pass={pass}
        observer={observer}
        nowMs={Math.min(nowMs, pass.end.timeMs)}
        size={PLOT_SIZES[isCompact ? 'compact' : 'regular']}
      />
      <Card style={styles.readings}>
        {readings.map(({ stage, quantity }) => (
          <Reading
            key={stage}
            size="small"
            align="center"
            label={t(`skySatellites.passes.stages.${stage}`)}
            quantity={quantity}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 12 },
  countdown: { flexDirection: 'row', justifyContent: 'center', gap: 12 },
  readings: {
    marginTop: 4,
    padding: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 12,
  },
});
