import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { describeDistance } from '../items/describeItem';
import { ItemBadge } from '../items/ItemBadge';
import type { OverlayItem } from '../items/overlayItems';
import { MarkerPill, type MarkerPillProps, MAXIMUM_MARKER_FONT_SCALE } from './MarkerPill';

export const MARKER_BADGE_SIZE = 32;

interface LabelTextsProps {
  readonly title: string;
  readonly caption: string | undefined;
}

export function LabelTexts({ title, caption }: LabelTextsProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAXIMUM_MARKER_FONT_SCALE };
  return (
    <View style={styles.texts}>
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
  const distance = describeDistance(item, useLocalization());
  return (
    <MarkerPill
      {...pillProps}
      itemId={item.id}
      label={distance ? `${item.name}, ${distance.spokenText}` : item.name}
      onLayout={({ nativeEvent }) => onMeasure(item.id, nativeEvent.layout)}
      style={styles.pill}
    >
      <ItemBadge item={item} size={MARKER_BADGE_SIZE} />
      <LabelTexts title={item.name} caption={distance?.text} />
    </MarkerPill>
  );
});

const styles = StyleSheet.create({
  pill: { paddingEnd: 16 },
  texts: { flexShrink: 1 },
});
