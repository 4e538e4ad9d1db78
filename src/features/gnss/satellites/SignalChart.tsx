import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  getSatelliteSystem,
  SATELLITE_SYSTEMS,
  type SatelliteSystem,
} from '../../../core/gnss/model/SatelliteId';
import { clampToRange } from '../../../core/math/numbers';
import { computeMean } from '../../../core/math/statistics';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { countSatellites, type TrackedSatellite } from '../model/GnssState';
import { MarkerIcon } from './SatelliteMarker';

const SYSTEM_NAMES: Readonly<Record<SatelliteSystem, string>> = {
  gps: 'GPS',
  galileo: 'Galileo',
  beidou: 'BeiDou',
  glonass: 'GLONASS',
  qzss: 'QZSS',
};

const CHART_HEIGHT = 96;
const MINIMUM_BAR_HEIGHT = 4;
const AXIS_LABEL_HEIGHT = 16;
/** Four systems then fit side by side. */
const MAXIMUM_LEGEND_FONT_SCALE = 1.3;
const MINIMUM_CN0_DB_HZ = 10;
const MAXIMUM_CN0_DB_HZ = 50;
const GRID_VALUES_DB_HZ = [50, 35, 20];

function computeBarHeight(cn0DbHz: number): number {
  const fraction = (cn0DbHz - MINIMUM_CN0_DB_HZ) / (MAXIMUM_CN0_DB_HZ - MINIMUM_CN0_DB_HZ);
  return clampToRange(Math.round(fraction * CHART_HEIGHT), MINIMUM_BAR_HEIGHT, CHART_HEIGHT);
}

interface SignalChartProps {
  readonly satellites: readonly TrackedSatellite[];
}

interface BarGroupProps extends SignalChartProps {
  readonly system: SatelliteSystem;
}

function BarGroup({ system, satellites }: BarGroupProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { colors, isNight } = useAppTheme();
  const name = SYSTEM_NAMES[system];
  const counts = countSatellites(satellites);
  const strength = formatter.formatNumber(computeMean(satellites.map(({ cn0DbHz }) => cn0DbHz)));
  return (
    <View
      accessible
      role="img"
      aria-label={t('gnss.signal.description', { name, strength, ...counts })}
      style={[styles.group, { flexGrow: satellites.length }]}
    >
      <View style={styles.bars}>
        {satellites.map(({ satelliteId, cn0DbHz, isUsed }) => (
          <View
            key={satelliteId}
            style={[
              styles.bar,
              { height: computeBarHeight(cn0DbHz) },
              isUsed
                ? [{ backgroundColor: colors.primary }, isNight && styles.dimmedBar]
                : [styles.unusedBar, { borderColor: colors.onSurfaceVariant }],
            ]}
          />
        ))}
      </View>
      <AppText
        variant="labelMedium"
        script="latin"
        maxFontSizeMultiplier={MAXIMUM_LEGEND_FONT_SCALE}
      >
        {name}
      </AppText>
      <View style={styles.count}>
        <MarkerIcon system={system} variant="key" />
        <AppText
          variant="labelMedium"
          weight={400}
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAXIMUM_LEGEND_FONT_SCALE}
        >
          {t('gnss.sky.count', counts)}
        </AppText>
      </View>
    </View>
  );
}

function GridLine({ cn0DbHz }: { readonly cn0DbHz: number }): ReactElement {
  const { colors } = useAppTheme();
  const top = CHART_HEIGHT - computeBarHeight(cn0DbHz) - AXIS_LABEL_HEIGHT / 2;
  return (
    <View aria-hidden style={[styles.gridLine, { top }]}>
      <AppText
        variant="labelMedium"
        weight={400}
        color="onSurfaceVariant"
        script="latin"
        allowFontScaling={false}
      >
        {cn0DbHz}
      </AppText>
      <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />
    </View>
  );
}

/** One bar a satellite, grouped by system. It scrolls sideways when the groups do not fit. */
export const SignalChart = memo(function SignalChart({
  satellites,
}: SignalChartProps): ReactElement {
  const { t } = useLocalization();
  const groups = SATELLITE_SYSTEMS.map((system) => ({
    system,
    satellites: satellites.filter(({ satelliteId }) => getSatelliteSystem(satelliteId) === system),
  })).filter((group) => group.satellites.length > 0);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="labelLarge">
          {t('gnss.signal.title')}
        </AppText>
        <AppText variant="labelMedium" weight={400} color="onSurfaceVariant" script="latin">
          C/N0, dB-Hz
        </AppText>
      </View>
      <View style={styles.chart}>
        {GRID_VALUES_DB_HZ.map((cn0DbHz) => (
          <GridLine key={cn0DbHz} cn0DbHz={cn0DbHz} />
        ))}
        <View style={styles.axis} />
        <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.groups}>
          {groups.map((group) => (
            <BarGroup key={group.system} {...group} />
          ))}
        </ScrollView>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 13, gap: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  chart: { direction: 'ltr', flexDirection: 'row' },
  axis: { width: 22 },
  gridLine: {
    position: 'absolute',
    width: '100%',
    height: AXIS_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  rule: { flex: 1, height: 1 },
  groups: { flexGrow: 1, gap: 10 },
  group: { alignItems: 'center', gap: 3 },
  bars: {
    alignSelf: 'stretch',
    height: CHART_HEIGHT,
    marginBottom: 5,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
  bar: { flexGrow: 1, width: 4, maxWidth: 10, borderRadius: 3 },
  dimmedBar: { opacity: 0.55 },
  unusedBar: { borderWidth: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
