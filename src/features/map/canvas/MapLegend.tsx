import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeScaleBar, type ScaleBarLayout } from '../../../core/map/scaleBar';
import { computeMetresPerDp, type MapCamera } from '../../../core/map/viewport';
import type { Observable } from '../../../core/state/Observable';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useAppTheme } from '../../../ui/theme/AppTheme';

const MAXIMUM_BAR_WIDTH = 96;

interface ScaleBarProps {
  readonly layout: ScaleBarLayout;
  readonly hasBackdrop?: boolean;
}

export function ScaleBar({
  layout: { value, unitName, widthDp },
  hasBackdrop,
}: ScaleBarProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { colors } = useAppTheme();
  const distance = formatter.formatQuantity(value, unitName);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance: distance.spokenText })}
      style={[styles.scale, hasBackdrop && { backgroundColor: colors.surface }]}
    >
      <AppText variant="labelMedium" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        {distance.text}
      </AppText>
      <View style={[styles.bar, { width: widthDp, borderColor: colors.onSurfaceVariant }]} />
    </View>
  );
}

interface MapLegendProps {
  readonly liveCamera: Observable<MapCamera>;
  readonly attribution: string;
  /** Replaces the attribution with room for the longitude labels. */
  readonly hasGraticule: boolean;
}

/** The scale bar and, in the opposite corner, the attribution of the tiles. */
export function MapLegend({ liveCamera, attribution, hasGraticule }: MapLegendProps): ReactElement {
  const { units } = useLocalization();
  const { colors } = useAppTheme();
  const metresPerDp = computeMetresPerDp(useObservable(liveCamera));
  return (
    <View style={[styles.legend, hasGraticule && styles.aboveLabels]}>
      <ScaleBar
        layout={computeScaleBar(metresPerDp, MAXIMUM_BAR_WIDTH, units)}
        hasBackdrop={!hasGraticule}
      />
      {!hasGraticule && attribution !== '' && (
        <AppText
          variant="labelMedium"
          weight={400}
          script="latin"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
          style={[styles.attribution, { backgroundColor: colors.surface }]}
        >
          {isolateLeftToRight(attribution)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 10,
    paddingHorizontal: 12,
    direction: 'ltr',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'none',
  },
  aboveLabels: { bottom: 32 },
  scale: {
    alignItems: 'center',
    marginStart: -4,
    paddingHorizontal: 5,
    paddingBottom: 4,
    borderRadius: 5,
  },
  bar: { height: 6, borderWidth: 1.25, borderTopWidth: 0 },
  attribution: {
    flexShrink: 1,
    fontSize: 11,
    paddingHorizontal: 5,
    borderRadius: 5,
    overflow: 'hidden',
  },
});
