import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { describeDistance, describePeakHeight } from '../items/describeItem';
import { ItemBadge } from '../items/ItemBadge';
import type { OverlayItem } from '../items/overlayItems';
import { MarkerPill, type MarkerPillProps, MAXIMUM_MARKER_FONT_SCALE } from './MarkerPill';

export const MARKER_BADGE_SIZE = 32;

interface LabelTextsProps {
  readonly title: string;
  readonly caption: string | undefined;
  readonly isCentered: boolean;
}

function LabelTexts({ title, caption, isCentered }: LabelTextsProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAXIMUM_MARKER_FONT_SCALE };
  return (
    <View style={[styles.texts, isCentered && styles.centeredTexts]}>
      <AppText variant="labelLarge" weight={600} {...textProps}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="labelMedium" weight={400} {...textProps}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

interface AnchoredLabelProps extends MarkerPillProps {
  readonly item: OverlayItem;
  readonly isHidden: boolean;
  readonly onMeasure: (itemId: string, size: ScreenSize) => void;
}

/** It stays mounted while out of view, so that its size is known before it enters. */
export const AnchoredLabel = memo(function AnchoredLabel({
  item,
  onMeasure,
  ...pillProps
}: AnchoredLabelProps): ReactElement {
  const localization = useLocalization();
  const isPeak = item.kind === 'peak';
  const caption = isPeak
    ? describePeakHeight(item, localization)
    : describeDistance(item, localization);
  return (
    <MarkerPill
      {...pillProps}
      itemId={item.id}
      label={caption ? `${item.name}, ${caption.spokenText}` : item.name}
      onLayout={({ nativeEvent }) => onMeasure(item.id, nativeEvent.layout)}
      style={isPeak ? styles.peakPill : styles.pill}
    >
      {!isPeak && <ItemBadge item={item} size={MARKER_BADGE_SIZE} />}
      <LabelTexts title={item.name} caption={caption?.text} isCentered={isPeak} />
    </MarkerPill>
  );
});

const styles = StyleSheet.create({
  pill: { paddingEnd: 16 },
  peakPill: {
    paddingHorizontal: 9,
    borderRadius: RADII.field,
    minWidth: MINIMUM_TOUCH_SIZE,
    justifyContent: 'center',
  },
  texts: { flexShrink: 1, paddingVertical: 3 },
  centeredTexts: { alignItems: 'center' },
});
