import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { computeScaleBar, type ScaleBarLayout } from '../../../core/map/scaleBar';
import { computeMetresPerDp, type MapCamera } from '../../../core/map/viewport';
import type { Observable } from '../../../core/state/Observable';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { MapCreditsSheet } from './MapCreditsSheet';

const MAXIMUM_BAR_WIDTH = 96;

export function ScaleBar({ layout }: { readonly layout: ScaleBarLayout }): ReactElement {
  const { value, unitName, widthDp } = layout;
  const { t, formatter } = useLocalization();
  const { colors } = useAppTheme();
  const distance = formatter.formatQuantity(value, unitName);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance: distance.spokenText })}
      style={[styles.scale, { backgroundColor: colors.surface }]}
    >
      <AppText variant="labelMedium" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        {distance.text}
      </AppText>
      <View style={[styles.bar, { width: widthDp, borderColor: colors.onSurfaceVariant }]} />
    </View>
  );
}

function Attribution({ text }: { readonly text: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <AppText
      variant="labelMedium"
      weight={400}
      script="latin"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.2}
      style={[styles.attribution, { backgroundColor: colors.surface }]}
    >
      {isolateLeftToRight(text)}
    </AppText>
  );
}

function CreditsButton({ text }: { readonly text: string }): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('map.credits.title')}
        onPress={() => setIsOpen(true)}
        style={styles.credits}
      >
        <Attribution text={text} />
      </Pressable>
      {isOpen && <MapCreditsSheet onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

interface MapLegendProps {
  readonly liveCamera: Observable<MapCamera>;
  /** Empty while no tiles are drawn. */
  readonly attribution: string;
  /** Leaves room for the longitude labels. */
  readonly hasGridLabels: boolean;
  readonly isStatic: boolean;
}

/** The scale bar and, in the opposite corner, the attribution of the tiles. */
export function MapLegend({
  liveCamera,
  attribution,
  hasGridLabels,
  isStatic,
}: MapLegendProps): ReactElement {
  const { units } = useLocalization();
  const metresPerDp = computeMetresPerDp(useObservable(liveCamera));
  const AttributionView = isStatic ? Attribution : CreditsButton;
  return (
    <View style={[styles.legend, hasGridLabels && styles.aboveLabels]}>
      <ScaleBar layout={computeScaleBar(metresPerDp, MAXIMUM_BAR_WIDTH, units)} />
      {attribution !== '' && <AttributionView text={attribution} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 8,
    paddingHorizontal: SCREEN_MARGIN,
    direction: 'ltr',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  aboveLabels: { bottom: 32 },
  scale: {
    alignItems: 'center',
    marginStart: -4,
    paddingHorizontal: 6,
    paddingBottom: 5,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  bar: { height: 5, marginTop: -2, borderWidth: 1.25, borderTopWidth: 0 },
  credits: {
    flexShrink: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    marginBottom: -8,
    paddingBottom: 8,
    justifyContent: 'flex-end',
  },
  attribution: {
    flexShrink: 1,
    fontSize: 11,
    paddingHorizontal: 8,
    borderRadius: 8,
    overflow: 'hidden',
  },
});
